import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import {
  KEYBOARD_HALVES,
  getKeysInHalf,
} from '../../../engine/chord/chordKeys';
import { useColors } from '../../../hooks/useColors';
import { MAX_CONTROL_FONT_SCALE, RADIUS } from '../../../styles/metrics';

export const HALF_ACCENTS = { left: 'blue', right: 'violet' } as const;

/** One cap for each thumb that takes part, in the colour of its half. */
export function ChordKeyCaps({ keys }: { keys: readonly string[] }) {
  const colors = useColors();
  return (
    <View style={styles.caps}>
      {KEYBOARD_HALVES.map(half => {
        const halfKeys = getKeysInHalf(keys, half);
        const { text, tint } = colors.accents[HALF_ACCENTS[half]];
        return (
          halfKeys.length > 0 && (
            <View key={half} style={[styles.cap, { backgroundColor: tint }]}>
              <AppText
                variant="label"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                style={{ color: text }}
              >
                {halfKeys.join(' – ').toUpperCase()}
              </AppText>
            </View>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  caps: { flexDirection: 'row', gap: 4 },
  cap: {
    minWidth: 50,
    minHeight: 30,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
});
