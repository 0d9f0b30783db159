import type { Scheduler } from '../../services/Scheduler';
import type {
  GlobeControlProps,
  PasteControlProps,
} from '../../services/SystemControls';
import GlobeButton from '../specs/GlobeButtonNativeComponent';
import PasteButton from '../specs/PasteButtonNativeComponent';

export { playLibraryHaptic as playHaptic } from '../common/playLibraryHaptic';

/** react-native-background-timer needs `UIApplication`, which an extension lacks. */
export const scheduler: Scheduler = {
  getTime: Date.now,
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

/** UIKit handles the touch. Becoming the responder keeps the views behind the control from handling it too. */
const claimTouch = () => true;

export function GlobeControl({ accessibilityLabel, style }: GlobeControlProps) {
  return (
    <GlobeButton
      label={accessibilityLabel}
      style={style}
      onStartShouldSetResponder={claimTouch}
    />
  );
}

export function PasteControl({
  backgroundColor,
  foregroundColor,
  style,
  onPaste,
}: PasteControlProps) {
  return (
    <PasteButton
      fillColor={backgroundColor}
      labelColor={foregroundColor}
      style={style}
      onStartShouldSetResponder={claimTouch}
      onPasteText={event => onPaste(event.nativeEvent.text)}
    />
  );
}
