import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useColors } from '../hooks/useColors';
import type { AppColors } from '../styles/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../styles/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

export interface ButtonAction {
  label: string;
  onPress(): void;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  icon?: IconName;
  /** For headers and rows. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  variant: ButtonVariant,
  colors: AppColors,
): { text: string; tint?: string } {
  switch (variant) {
    case 'primary':
      return { text: colors.onPrimaryFill, tint: colors.primaryFill };
    case 'secondary':
      return colors.accents.blue;
    case 'destructive':
      return colors.accents.red;
    case 'plain':
      return { text: colors.primaryText };
  }
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
  onPress,
}: ButtonProps) {
  const { text, tint } = getButtonColors(variant, useColors());
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: tint },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={text} />}
      {!isBusy && icon && <Icon name={icon} color={text} />}
      <AppText
        variant="heading"
        isCentered
        style={[styles.label, { color: text }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 46,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1, fontSize: 15 },
});
