import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import {
  MAX_CONTROL_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADIUS,
} from '../styles/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;
const SEGMENT_HEIGHT = 32;

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly {
    value: Value;
    label: string;
    /** Replaces an abbreviated `label` for screen readers. */
    accessibilityLabel?: string;
  }[];
  value: Value;
  isFullWidth?: boolean;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  isFullWidth = false,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <View style={[styles.track, { backgroundColor: colors.controlFill }]} />
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, isFullWidth && styles.stretched]}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.primaryFill },
              ]}
            >
              <AppText
                variant="label"
                tone={isSelected ? 'onPrimary' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: TRACK_PADDING },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: (MIN_TARGET_SIZE - SEGMENT_HEIGHT) / 2 - TRACK_PADDING,
    height: SEGMENT_HEIGHT + 2 * TRACK_PADDING,
    borderRadius: RADIUS.md,
  },
  target: {
    minWidth: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  stretched: { flexGrow: 1 },
  segment: {
    height: SEGMENT_HEIGHT,
    paddingHorizontal: 10,
    borderRadius: RADIUS.md - TRACK_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
