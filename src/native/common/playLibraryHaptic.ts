import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticKind } from '../../services/Feedback';

const FEEDBACK_TYPES: Record<HapticKind, HapticFeedbackTypes> = {
  key: HapticFeedbackTypes.impactLight,
  selection: HapticFeedbackTypes.selection,
  success: HapticFeedbackTypes.notificationSuccess,
  failure: HapticFeedbackTypes.notificationError,
};

export function playLibraryHaptic(kind: HapticKind): void {
  trigger(FEEDBACK_TYPES[kind], {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
}
