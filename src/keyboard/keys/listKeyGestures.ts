import type { KeyStrings } from '../../localization/keyStrings';
import type { Key } from '../layout/Layout';
import { listAlternates } from '../touch/alternates';
import type { KeyEvent } from '../touch/KeyEvent';
import type { KeyState } from './keyAppearance';

/** The label and the event of each gesture on the key, for screen readers. */
export function listKeyGestures(
  key: Key,
  state: KeyState,
  strings: KeyStrings,
): [label: string, event: KeyEvent][] {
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
