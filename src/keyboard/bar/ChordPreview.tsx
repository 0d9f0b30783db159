import { StyleSheet, View } from 'react-native';
import { getChordKeys, type ThumbStroke } from '../../engine/chord/chordKeys';
import { useStrings } from '../../hooks/useStrings';
import { barStrings } from '../../localization/barStrings';
import { CONTROL_RADIUS } from '../../styles/keyboardMetrics';
import { KeyboardText } from '../components/KeyboardText';
import { useSurface } from '../Surface';
import { usePalette } from '../usePalette';

/** What each thumb contributes, on its own side of the result. */
export function ChordPreview({ strokes }: { strokes: readonly ThumbStroke[] }) {
  const { actions } = useSurface();
  const palette = usePalette();
  const strings = useStrings(barStrings);
  const { left, right, result } = actions
    .getChordTable()
    .getPreview(getChordKeys(strokes));

  function renderHalf({ keys, sound }: typeof left) {
    return (
      <>
        <KeyboardText size={17} weight="600">
          {sound}
        </KeyboardText>
        <KeyboardText size={12} color={palette.secondaryText}>
          {keys.join(' ').toUpperCase()}
        </KeyboardText>
      </>
    );
  }

  return (
    <View
      testID="chord-preview"
      style={[styles.bar, { backgroundColor: palette.background }]}
    >
      <View style={[styles.half, styles.leftHalf]}>{renderHalf(left)}</View>
      <View
        style={[
          styles.result,
          {
            backgroundColor: result === null ? palette.key : palette.accentFill,
          },
        ]}
      >
        <KeyboardText
          size={result === null ? 14 : 19}
          weight="600"
          color={result === null ? palette.secondaryText : palette.onAccentFill}
          numberOfLines={1}
        >
          {result ?? strings.noChord}
        </KeyboardText>
      </View>
      <View style={styles.half}>{renderHalf(right)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  half: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  leftHalf: { flexDirection: 'row-reverse' },
  result: {
    minWidth: 84,
    maxWidth: '45%',
    height: 36,
    paddingHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
  },
});
