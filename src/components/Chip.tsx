import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../hooks/useColors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../styles/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Chip({ label, isSelected, style, onPress }: ChipProps) {
  const colors = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected ? colors.primaryFill : colors.controlFill,
        },
        style,
      ]}
    >
      <AppText variant="label" tone={isSelected ? 'onPrimary' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
