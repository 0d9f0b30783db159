import { StyleSheet, Text, type TextProps } from 'react-native';
import { useColors } from '../hooks/useColors';
import type { AppColors } from '../styles/colors';
import { TYPOGRAPHY } from '../styles/typography';

const TONE_COLOR_NAMES = {
  text: 'text',
  secondary: 'secondaryText',
  primary: 'primaryText',
  success: 'successText',
  warning: 'warningText',
  error: 'errorText',
  onPrimary: 'onPrimaryFill',
} as const satisfies Record<string, keyof AppColors>;

export type TextTone = keyof typeof TONE_COLOR_NAMES;

export function useToneColor(tone: TextTone): string {
  return useColors()[TONE_COLOR_NAMES[tone]];
}

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  tone?: TextTone;
  isCentered?: boolean;
}

export function AppText({
  variant = 'paragraph',
  tone = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const color = useToneColor(tone);
  return (
    <Text
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
