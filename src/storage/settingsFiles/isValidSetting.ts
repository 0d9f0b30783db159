import {
  BUFFER_TOOL_IDS,
  BUILTIN_SHORTCUT_ACTIONS,
  MAX_SHORTCUT_COUNT,
  MAX_TIMED_INTERVAL_SEC,
  MIN_TIMED_INTERVAL_SEC,
  PET_IDS,
  THEME_IDS,
  type Settings,
} from '../settings';
import { isIntegerBetween, isRecord } from '../valueChecks';

// These run in the keyboard, whose bundle has no room for joi.

const MAX_STRING_LENGTH = 200;
const MAX_LIST_LENGTH = 200;
const MAX_SKIN_TONE = 5;

type Validator = (value: unknown) => boolean;

function isBoolean(value: unknown): boolean {
  return typeof value === 'boolean';
}

function isShortString(value: unknown): value is string {
  return (
    typeof value === 'string' &&
    value !== '' &&
    value.length <= MAX_STRING_LENGTH
  );
}

function allowValues(values: readonly unknown[]): Validator {
  return value => values.includes(value);
}

function allowIntegers(min: number, max: number): Validator {
  return value => isIntegerBetween(value, min, max);
}

function allowUniqueList(
  isItem: Validator,
  maxLength = MAX_LIST_LENGTH,
): Validator {
  return value =>
    Array.isArray(value) &&
    value.length <= maxLength &&
    new Set(value).size === value.length &&
    value.every(isItem);
}

function isShortcutAction(value: unknown): boolean {
  return (
    allowValues(BUILTIN_SHORTCUT_ACTIONS)(value) ||
    (isShortString(value) && value.startsWith('preset:'))
  );
}

function isBufferToolList(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.length === BUFFER_TOOL_IDS.length &&
    BUFFER_TOOL_IDS.every(id =>
      value.some(
        tool => isRecord(tool) && tool.id === id && isBoolean(tool.enabled),
      ),
    )
  );
}

const VALIDATORS: Record<keyof Settings, Validator> = {
  script: allowValues(['simplified', 'traditional']),
  traditionalRegion: allowValues(['taiwan', 'hongKong']),
  haptics: isBoolean,
  keySound: isBoolean,
  timedInsert: isBoolean,
  timedIntervalSec: allowIntegers(
    MIN_TIMED_INTERVAL_SEC,
    MAX_TIMED_INTERVAL_SEC,
  ),
  shortcutActions: allowUniqueList(isShortcutAction, MAX_SHORTCUT_COUNT),
  bufferTools: isBufferToolList,
  theme: allowValues(THEME_IDS),
  pet: allowValues(PET_IDS),
  keyboardHeight: allowValues(['small', 'medium', 'large']),
  oneHandedSide: allowValues(['off', 'left', 'right']),
  chordSchemeId: isShortString,
  currentSchemeId: isShortString,
  lastChineseSchemeId: isShortString,
  translationPair: value =>
    isRecord(value) &&
    isShortString(value.source) &&
    isShortString(value.target),
  recentSymbols: allowUniqueList(isShortString),
  recentEmoji: allowUniqueList(isShortString),
  emojiSkinTone: allowIntegers(0, MAX_SKIN_TONE),
  dismissedHints: allowUniqueList(isShortString),
};

export const SETTING_NAMES = Object.keys(VALIDATORS) as (keyof Settings)[];

export function isValidSetting(name: keyof Settings, value: unknown): boolean {
  return VALIDATORS[name](value);
}
