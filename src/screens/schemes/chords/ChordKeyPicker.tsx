import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { KEYBOARD_HALVES } from '../../../engine/chord/chordKeys';
import { useColors } from '../../../hooks/useColors';
import {
  MAX_CONTROL_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
} from '../../../styles/metrics';
import { HalfKeyGrid } from './HalfKeyGrid';

interface ChordKeyPickerProps {
  keys: readonly string[];
  /** Receives the sorted keys. */
  onChange(keys: string[]): void;
}

export function ChordKeyPicker({ keys, onChange }: ChordKeyPickerProps) {
  const colors = useColors();

  function renderKey(key: string) {
    const isSelected = keys.includes(key);
    return (
      <Touchable
        role="checkbox"
        aria-label={key.toUpperCase()}
        aria-checked={isSelected}
        onPress={() =>
          onChange(
            isSelected
              ? keys.filter(other => other !== key)
              : [...keys, key].sort(),
          )
        }
        style={styles.target}
      >
        <View
          style={[
            styles.key,
            {
              backgroundColor: isSelected
                ? colors.primaryFill
                : colors.controlFill,
            },
          ]}
        >
          <AppText
            variant="heading"
            tone={isSelected ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {key.toUpperCase()}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.halves}>
      {KEYBOARD_HALVES.map(half => (
        <View key={half} style={styles.half}>
          <HalfKeyGrid half={half} renderKey={renderKey} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  halves: { flexDirection: 'row', gap: SPACING.md, marginHorizontal: -2 },
  half: { flex: 1 },
  target: { height: MIN_TARGET_SIZE + 2, padding: 2 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
});
