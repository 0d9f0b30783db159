import type { KeyStrings } from '../../localization/keyStrings';
import type { Key } from '../layout/Layout';
import { listAlternates } from '../touch/alternates';
import type { KeyEvent } from '../touch/KeyEvent';
import type { KeyState } from './keyAppearance';

interface KeyAccessibilityAction {
  name: string;
  label?: string;
  event: KeyEvent;
}

function listGestures(
  key: Key,
  state: KeyState,
  strings: KeyStrings,
): [string, KeyEvent][] {
  switch (key.type) {
    case 'space': {
      const isComposing = state === 'composing';
      return [
        [
          isComposing ? strings.previousCandidate : strings.caretLeft,
          { type: 'spaceStep', direction: -1 },
        ],
        [
          isComposing ? strings.nextCandidate : strings.caretRight,
          { type: 'spaceStep', direction: 1 },
        ],
        [strings.openBuffer, { type: 'slideUp' }],
        [strings.closeBuffer, { type: 'slideDown' }],
        [strings.importField, { type: 'pinch' }],
      ];
    }
    case 'shift':
      return [[strings.capsLock, { type: 'capsLock' }]];
    case 'language':
      return [[strings.schemes, { type: 'longPress', key }]];
    default:
      return listAlternates(key, state === 'once').map(text => [
        strings.typeSymbol(text),
        { type: 'alternate', text },
      ]);
  }
}

/** The tap, and an action for each gesture of the key. */
export function listAccessibilityActions(
  key: Key,
  state: KeyState,
  strings: KeyStrings,
): KeyAccessibilityAction[] {
  return [
    { name: 'activate', event: { type: 'tap', key } },
    ...listGestures(key, state, strings).map(([label, event]) => ({
      name: label,
      label,
      event,
    })),
  ];
}
