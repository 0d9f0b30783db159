import type { AccessibilityProps } from 'react-native';

type NamedActions = Record<string, { label: string; run(): void }>;

/** Offers a view's gestures to a screen reader. The action named `activate` is its double tap. */
export function getActionProps(actions: NamedActions): AccessibilityProps {
  return {
    accessible: true,
    accessibilityActions: Object.entries(actions).map(([name, { label }]) => ({
      name,
      label,
    })),
    onAccessibilityAction: event => actions[event.nativeEvent.actionName].run(),
    onAccessibilityTap: actions.activate.run,
  };
}
