import type { AccessibilityProps } from 'react-native';
import type { PlatformName } from '../../services/Environment';

export interface LabelledAction {
  label: string;
  run(): void;
}

/** VoiceOver sends a double tap as `onAccessibilityTap`, and would list TalkBack's `activate` as a custom action. */
export function getAccessibilityProps(
  platform: PlatformName,
  activate: () => void,
  actions: readonly LabelledAction[],
): AccessibilityProps {
  const customActions = actions.map(({ label }) => ({ name: label, label }));
  return {
    accessibilityActions:
      platform === 'android'
        ? [{ name: 'activate' }, ...customActions]
        : customActions,
    onAccessibilityTap: activate,
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      actionName === 'activate'
        ? activate()
        : actions.find(({ label }) => label === actionName)?.run(),
  };
}
