import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from '../../text/graphemes';
import { BLOCK_LINE_HEIGHT, BlockText } from './BlockText';
import type { Fragment } from './textWindow';
import { measureFrame, type Frame, type Point } from './viewFrames';

interface CaretLocatorProps {
  fragment: Fragment;
  point: Point;
  onLocate(offset: number): void;
}

/** A line counts as this many points of reading order; it exceeds any line's width. */
const LINE_STRIDE = 10_000;

function listCaretOffsets({ block, start, end }: Fragment): number[] {
  const offsets = [start];
  for (const grapheme of splitGraphemes(block.text.slice(start, end))) {
    offsets.push(offsets[offsets.length - 1] + grapheme.length);
  }
  return offsets;
}

/** Negative when `caret` precedes `point` in reading order. A point in the padding counts as on the nearest line. */
function getReadingDistance(caret: Frame, point: Point, text: Frame): number {
  const lastLine = Math.round(text.height / BLOCK_LINE_HEIGHT) - 1;
  const getLine = (y: number) =>
    Math.max(
      0,
      Math.min(lastLine, Math.floor((y - text.y) / BLOCK_LINE_HEIGHT)),
    );
  const lineDifference = getLine(caret.y + caret.height / 2) - getLine(point.y);
  return lineDifference * LINE_STRIDE + caret.x - point.x;
}

/**
 * Finds the caret offset nearest to `point`. React Native reports no glyph positions, so this bisects:
 * it lays the text out invisibly with the caret at a trial offset and measures the caret.
 */
export function CaretLocator({ fragment, point, onLocate }: CaretLocatorProps) {
  const textRef = useRef<View>(null);
  const caretRef = useRef<View>(null);
  const [offsets] = useState(() => listCaretOffsets(fragment));
  const [search, setSearch] = useState({
    low: 0,
    high: offsets.length - 1,
    best: { index: 0, distance: Infinity },
  });
  const { low, high, best } = search;
  const index = Math.max(0, Math.floor((low + high) / 2));

  useEffect(() => {
    if (low > high) {
      onLocate(offsets[best.index]);
      return;
    }
    measureFrame(textRef.current, text =>
      measureFrame(caretRef.current, caret => {
        const signedDistance = getReadingDistance(caret, point, text);
        const distance = Math.abs(signedDistance);
        setSearch({
          low: signedDistance < 0 ? index + 1 : low,
          high: signedDistance < 0 ? high : index - 1,
          best: distance < best.distance ? { index, distance } : best,
        });
      }),
    );
  }, [low, high, best, index, offsets, point, onLocate]);

  return (
    <View ref={textRef} collapsable={false} aria-hidden style={styles.overlay}>
      <BlockText
        fragment={fragment}
        caretOffset={offsets[index]}
        caretRef={caretRef}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    // Room for the caret, which the visible text may lack.
    right: -2,
    opacity: 0,
    pointerEvents: 'none',
  },
});
