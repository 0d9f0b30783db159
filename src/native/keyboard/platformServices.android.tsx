import { Pressable, StyleSheet } from 'react-native';
import { KeyboardText } from '../../keyboard/components/KeyboardText';
import type { HapticKind } from '../../services/Feedback';
import type {
  GlobeControlProps,
  PasteControlProps,
} from '../../services/SystemControls';
import { CONTROL_RADIUS, PRESSED_OPACITY } from '../../styles/keyboardMetrics';
import NativeInputMethod from '../specs/NativeInputMethodAndroid';
import NativeKeyboardHost from '../specs/NativeKeyboardHost';

export { backgroundScheduler as scheduler } from '../common/backgroundScheduler';

/** Without an Activity, react-native-haptic-feedback ignores the system's touch feedback setting. */
export function playHaptic(kind: HapticKind): void {
  NativeInputMethod.playHaptic(kind);
}

export function GlobeControl({ accessibilityLabel, style }: GlobeControlProps) {
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      style={style}
      onPress={() => NativeKeyboardHost.switchToNextKeyboard()}
      onLongPress={() => NativeInputMethod.showKeyboardPicker()}
    />
  );
}

export function PasteControl({
  label,
  backgroundColor,
  foregroundColor,
  style,
  onPaste,
}: PasteControlProps) {
  return (
    <Pressable
      accessibilityRole="button"
      style={({ pressed }) => [
        styles.pasteButton,
        { backgroundColor },
        style,
        pressed && styles.pressed,
      ]}
      onPress={() => NativeInputMethod.readClipboardText().then(onPaste)}
    >
      <KeyboardText color={foregroundColor} weight="600" numberOfLines={1}>
        {label}
      </KeyboardText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pasteButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
