import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { isResultBlock, type BlockOrigin } from '../../buffer/draft/blocks';
import { useStrings } from '../../hooks/useStrings';
import { bufferStrings } from '../../localization/bufferStrings';
import { CONTROL_RADIUS } from '../../styles/keyboardMetrics';
import { KeyboardIcon, type IconName } from '../components/KeyboardIcon';
import { KeyboardText } from '../components/KeyboardText';
import { usePalette } from '../usePalette';
import { BLOCK_LINE_HEIGHT, BlockText } from './BlockText';
import type { Fragment } from './textWindow';

const MAX_LABEL_LENGTH = 200;

const ORIGIN_ICONS: Partial<Record<BlockOrigin, IconName>> = {
  imported: 'enter-outline',
  clipboard: 'clipboard-outline',
  translation: 'language-outline',
  ai: 'sparkles-outline',
};

/** What every kind of block view receives. The fragment's fields are spread so that `memo` compares them. */
export interface BlockProps extends Fragment {
  caretOffset: number | null;
  caretRef: Ref<View>;
}

interface BlockFaceProps extends BlockProps {
  /** Undefined draws no check mark. */
  isSelected?: boolean;
  /** Drawn under the text, over the whole face. */
  background?: ReactNode;
  /** Drawn over the text, in its box. */
  textOverlay?: ReactNode;
}

export function useBlockLabel({ block, start }: Fragment): string {
  const strings = useStrings(bufferStrings);
  const text = block.text.slice(start, start + MAX_LABEL_LENGTH).trim();
  return isResultBlock(block) ? `${strings.result}: ${text}` : text;
}

export function BlockFace({
  caretOffset,
  caretRef,
  isSelected,
  background,
  textOverlay,
  ...fragment
}: BlockFaceProps) {
  const palette = usePalette();
  const strings = useStrings(bufferStrings);
  const isResult = isResultBlock(fragment.block);
  const isActive = isSelected || caretOffset !== null;
  const plainFill = isActive ? palette.accentTint : palette.panelFill;
  const fill = isResult ? palette.resultFill : plainFill;
  const accent = isResult ? palette.resultText : palette.accentText;
  const originIcon = ORIGIN_ICONS[fragment.block.origin];
  return (
    <View
      style={[
        styles.face,
        { backgroundColor: fill, borderColor: isActive ? accent : fill },
      ]}
    >
      {background}
      {isSelected !== undefined && (
        <View style={styles.mark}>
          <KeyboardIcon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            color={isSelected ? accent : palette.secondaryText}
          />
        </View>
      )}
      {originIcon && (
        <View style={styles.mark}>
          <KeyboardIcon
            name={originIcon}
            size={13}
            color={isResult ? accent : palette.secondaryText}
          />
          {isResult && (
            <KeyboardText size={11} weight="700" color={accent}>
              {strings.result}
            </KeyboardText>
          )}
        </View>
      )}
      <View style={styles.text}>
        <BlockText
          fragment={fragment}
          caretOffset={caretOffset}
          caretRef={caretRef}
        />
        {textOverlay}
      </View>
    </View>
  );
}

export const BLOCK_HIT_SLOP = { top: 2, bottom: 2 };

export const blockStyles = StyleSheet.create({
  target: { maxWidth: '100%', paddingHorizontal: 3, paddingVertical: 2 },
});

const styles = StyleSheet.create({
  face: {
    minWidth: 38,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 9,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
    overflow: 'hidden',
    // The touch stays on the block's own view, whose text may unmount while the finger is down.
    pointerEvents: 'none',
  },
  mark: {
    height: BLOCK_LINE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
  },
  text: { flexShrink: 1 },
});
