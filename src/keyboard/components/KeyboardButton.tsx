import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { KeyboardPalette } from '../../styles/KeyboardPalette';
import {
  CONTROL_RADIUS,
  DISABLED_OPACITY,
  MIN_TARGET_SIZE,
  PRESSED_OPACITY,
} from '../../styles/keyboardMetrics';
import { useFeedback } from '../useFeedback';
import { usePalette } from '../usePalette';
import { KeyboardIcon, type IconName } from './KeyboardIcon';
import { KeyboardText } from './KeyboardText';

/** `fill` is for panels; `key` is for the keyboard's background. */
type ButtonVariant = 'primary' | 'tinted' | 'fill' | 'key' | 'plain';

interface KeyboardButtonProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  /** The visible text, or the accessibility label when `isIconOnly`. */
  label: string;
  icon?: IconName;
  isIconOnly?: boolean;
  variant?: ButtonVariant;
  isSelected?: boolean;
  /** Looks disabled and still takes a press, so that the press can explain why. */
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

function getColors(variant: ButtonVariant, palette: KeyboardPalette) {
  switch (variant) {
    case 'primary':
      return { fill: palette.accentFill, content: palette.onAccentFill };
    case 'tinted':
      return { fill: palette.accentTint, content: palette.accentText };
    case 'fill':
      return { fill: palette.panelFill, content: palette.text };
    case 'key':
      return { fill: palette.key, content: palette.text };
    case 'plain':
      return { fill: undefined, content: palette.text };
  }
}

/** A 36 pt face inside a 44 pt target. */
export function KeyboardButton({
  label,
  icon,
  isIconOnly = false,
  variant = 'plain',
  isSelected,
  isDimmed = false,
  disabled,
  style,
  onPress,
  ...pressableProps
}: KeyboardButtonProps) {
  const { fill, content } = getColors(variant, usePalette());
  const feedback = useFeedback();
  const isEmphasized = variant === 'primary' || variant === 'tinted';
  return (
    <Pressable
      android_disableSound
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      {...pressableProps}
      disabled={disabled}
      onPress={() => {
        feedback.playHaptic('key');
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        (disabled || isDimmed) && styles.dimmed,
        style,
      ]}
    >
      <View
        style={[
          styles.face,
          !isIconOnly && styles.labelledFace,
          { backgroundColor: fill },
        ]}
      >
        {icon && (
          <KeyboardIcon
            name={icon}
            size={isIconOnly ? 21 : 16}
            color={content}
          />
        )}
        {!isIconOnly && (
          <KeyboardText
            size={14}
            weight={isEmphasized ? '600' : '500'}
            color={content}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </KeyboardText>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    paddingHorizontal: 3,
    paddingVertical: 4,
  },
  face: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderRadius: CONTROL_RADIUS,
  },
  labelledFace: { paddingHorizontal: 11 },
  label: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  dimmed: { opacity: DISABLED_OPACITY },
});
