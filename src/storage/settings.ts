import type { ReadableStore } from '../services/Store';
import type { LanguagePair } from '../services/Translator';

export const THEME_IDS = [
  'sky',
  'paper',
  'jade',
  'ink',
  'blossom',
  'dusk',
] as const;
export type ThemeId = (typeof THEME_IDS)[number];

export const PET_IDS = [
  'light',
  'panda',
  'cat',
  'fox',
  'penguin',
  'turtle',
  'rabbit',
] as const;
export type PetId = (typeof PET_IDS)[number];

export const BUFFER_TOOL_IDS = [
  'translate',
  'ai',
  'clipboard',
  'importField',
] as const;
export type BufferToolId = (typeof BUFFER_TOOL_IDS)[number];

export const BUILTIN_SHORTCUT_ACTIONS = [
  'buffer',
  'translate',
  'clipboard',
  'importField',
  'emoji',
  'scheme',
  'script',
  'caretLeft',
  'caretRight',
  'oneHanded',
  'statistics',
  'hide',
] as const;
export type BuiltinShortcutAction = (typeof BUILTIN_SHORTCUT_ACTIONS)[number];

/** `preset:<id>` runs the AI preset with that id. */
export type ShortcutAction = BuiltinShortcutAction | `preset:${string}`;

export const MAX_SHORTCUT_COUNT = 8;
export const MIN_TIMED_INTERVAL_SEC = 1;
export const MAX_TIMED_INTERVAL_SEC = 10;

export type Script = 'simplified' | 'traditional';
type TraditionalRegion = 'taiwan' | 'hongKong';

export interface Settings {
  script: Script;
  traditionalRegion: TraditionalRegion;
  haptics: boolean;
  keySound: boolean;
  timedInsert: boolean;
  timedIntervalSec: number;
  shortcutActions: readonly ShortcutAction[];
  /** In toolbar order. */
  bufferTools: readonly { id: BufferToolId; enabled: boolean }[];
  theme: ThemeId;
  pet: PetId;
  keyboardHeight: 'small' | 'medium' | 'large';
  oneHandedSide: 'off' | 'left' | 'right';
  chordSchemeId: string;
  currentSchemeId: string;
  /** The scheme that the 中/英 key returns to from English. */
  lastChineseSchemeId: string;
  translationPair: LanguagePair;
  recentSymbols: readonly string[];
  recentEmoji: readonly string[];
  /** 0 is the default yellow; 1 to 5 are the Fitzpatrick modifiers. */
  emojiSkinTone: number;
  dismissedHints: readonly string[];
}

export const DEFAULT_SETTINGS: Settings = {
  script: 'simplified',
  traditionalRegion: 'taiwan',
  haptics: true,
  keySound: false,
  timedInsert: false,
  timedIntervalSec: 3,
  shortcutActions: ['emoji', 'translate', 'preset:polish', 'clipboard'],
  bufferTools: BUFFER_TOOL_IDS.map(id => ({ id, enabled: true })),
  theme: 'sky',
  pet: 'panda',
  keyboardHeight: 'medium',
  oneHandedSide: 'off',
  chordSchemeId: 'naturalCode',
  currentSchemeId: 'pinyin',
  lastChineseSchemeId: 'pinyin',
  translationPair: { source: 'zh-Hans', target: 'en' },
  recentSymbols: [],
  recentEmoji: [],
  emojiSkinTone: 0,
  dismissedHints: [],
};

/** The app and the keyboard write separate files; for each property the later write wins. */
export interface SettingsStore extends ReadableStore<Settings> {
  updateSettings(patch: Partial<Settings>): void;
}
