import type { KeyStrings } from '../../localization/keyStrings';
import type {
  ModeState,
  ReturnBehavior,
  ShiftState,
} from '../../session/sessionState';
import type { IconName } from '../components/KeyboardIcon';
import type { Key } from '../layout/Layout';
import { isLetterKey } from '../touch/alternates';
import { isSeparatorKey } from './isSeparatorKey';

const NEUTRAL_RETURN_BEHAVIORS: readonly ReturnBehavior[] = [
  'newline',
  'confirm',
  'endBlock',
];

/** The part of the session's mode that one key shows. A primitive, so that a key re-renders only when it changes. */
export type KeyState =
  | ShiftState
  | ReturnBehavior
  | 'separator'
  | 'composing'
  | 'english'
  | 'default';

export interface KeyAppearance {
  fill: 'key' | 'function' | 'accent';
  accessibilityLabel: string;
  label?: string;
  labelStyle?: 'character' | 'function' | 'caption';
  /** A smaller text after the label. */
  suffix?: string;
  icon?: IconName;
  isUnderlined?: boolean;
}

export function getKeyState(key: Key, mode: ModeState): KeyState {
  if (isSeparatorKey(key, mode)) {
    return 'separator';
  }
  switch (key.type) {
    case 'character':
      return isLetterKey(key) && mode.shift !== 'off' ? 'once' : 'default';
    case 'shift':
      return mode.shift;
    case 'return':
      return mode.returnBehavior;
    case 'space':
      return mode.isComposing ? 'composing' : 'default';
    case 'language':
      return mode.scheme.kind === 'english' ? 'english' : 'default';
    default:
      return 'default';
  }
}

function describeTextKey(
  label: string,
  accessibilityLabel = label,
): KeyAppearance {
  return {
    fill: 'function',
    labelStyle: 'function',
    label,
    accessibilityLabel,
  };
}

function describeIconKey(
  icon: IconName,
  accessibilityLabel: string,
): KeyAppearance {
  return { fill: 'function', icon, accessibilityLabel };
}

function describeShiftKey(state: KeyState, strings: KeyStrings): KeyAppearance {
  if (state === 'off') {
    return describeIconKey('arrow-up', strings.shift);
  }
  const isLocked = state === 'locked';
  return {
    fill: 'accent',
    icon: 'arrow-up',
    isUnderlined: isLocked,
    accessibilityLabel: isLocked ? strings.capsLockOn : strings.shiftOn,
  };
}

export function getKeyAppearance(
  key: Key,
  state: KeyState,
  strings: KeyStrings,
): KeyAppearance {
  if (state === 'separator') {
    return {
      ...describeTextKey(strings.separator),
      fill: key.type === 'shift' ? 'function' : 'key',
    };
  }
  switch (key.type) {
    case 'character':
    case 'text': {
      const label = state === 'once' ? key.label.toUpperCase() : key.label;
      return {
        fill: 'key',
        labelStyle: 'character',
        label,
        accessibilityLabel: label,
      };
    }
    case 'space':
      return state === 'composing'
        ? {
            fill: 'key',
            labelStyle: 'caption',
            label: strings.select,
            accessibilityLabel: strings.select,
          }
        : {
            fill: 'key',
            labelStyle: 'caption',
            label: key.label || strings.space,
            accessibilityLabel: strings.space,
          };
    case 'return': {
      const behavior = state as ReturnBehavior;
      return {
        ...describeTextKey(strings.returnLabels[behavior]),
        fill: NEUTRAL_RETURN_BEHAVIORS.includes(behavior)
          ? 'function'
          : 'accent',
      };
    }
    case 'shift':
      return describeShiftKey(state, strings);
    case 'language':
      return state === 'english'
        ? { ...describeTextKey('英', strings.switchToChinese), suffix: '/中' }
        : { ...describeTextKey('中', strings.switchToEnglish), suffix: '/英' };
    case 'symbols':
      return {
        ...describeTextKey(strings.symbolsLabel, strings.symbols),
        fill: key.output === '' ? 'function' : 'key',
      };
    case 'clear':
      return describeTextKey(strings.clear);
    case 'letters':
      return describeTextKey('ABC', strings.letters);
    case 'numbers':
      return describeTextKey('123', strings.numbers);
    case 'numberPad':
      return key.label === ''
        ? describeIconKey('keypad-outline', strings.numberPad)
        : describeTextKey(key.label, strings.numberPad);
    case 'delete':
      return describeIconKey('backspace-outline', strings.delete);
    case 'globe':
      return describeIconKey('globe-outline', strings.nextKeyboard);
    case 'emoji':
      return describeIconKey('happy-outline', strings.emoji);
    case 'spellings':
      return { fill: 'function', accessibilityLabel: '' };
  }
}
