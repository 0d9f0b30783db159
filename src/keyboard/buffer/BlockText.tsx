import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { markLineBreaks } from '../../buffer/lineBreaks';
import { KeyboardText } from '../components/KeyboardText';
import { usePalette } from '../usePalette';
import type { Fragment } from './textWindow';

export const BLOCK_LINE_HEIGHT = 22;
export const CARET_HEIGHT = 18;

/** Keeps the line from breaking at the caret. */
const WORD_JOINER = '\u2060';

interface BlockTextProps {
  fragment: Fragment;
  /** An offset in the block; null draws no caret. */
  caretOffset: number | null;
  caretRef?: Ref<View>;
}

export function BlockText({ fragment, caretOffset, caretRef }: BlockTextProps) {
  const palette = usePalette();
  const { block, start, end } = fragment;
  const hasCaret =
    caretOffset !== null && caretOffset >= start && caretOffset <= end;
  const splitOffset = hasCaret ? caretOffset : end;
  return (
    // Android's default strategy balances all lines, so moving the caret could rewrap them.
    <KeyboardText size={16} textBreakStrategy="simple" style={styles.text}>
      {start > 0 && '…'}
      {markLineBreaks(block.text.slice(start, splitOffset))}
      {hasCaret && (
        <>
          {WORD_JOINER}
          <View ref={caretRef} collapsable={false} style={styles.caretAnchor}>
            <View
              style={[styles.caret, { backgroundColor: palette.accentText }]}
            />
          </View>
          {WORD_JOINER}
        </>
      )}
      {markLineBreaks(block.text.slice(splitOffset, end))}
      {end < block.text.length && '…'}
    </KeyboardText>
  );
}

// An inline view stands on the baseline, so the bar overhangs a short anchor instead of raising the line.
const CARET_DESCENT = 3;

const styles = StyleSheet.create({
  // Text clips by default, which would halve a caret at the end of the longest line.
  text: {
    lineHeight: BLOCK_LINE_HEIGHT,
    userSelect: 'none',
    overflow: 'visible',
  },
  caretAnchor: { width: 1, height: CARET_HEIGHT - 2 * CARET_DESCENT },
  caret: {
    position: 'absolute',
    top: -CARET_DESCENT,
    width: 2,
    height: CARET_HEIGHT,
    borderRadius: 1,
  },
});
