// Timestamps are milliseconds since the Unix epoch.

/** A built-in scheme's id equals its kind. */
export type BuiltinSchemeId =
  | 'pinyin'
  | 't9'
  | 'doublePinyin'
  | 'wubi86'
  | 'wubiPinyin'
  | 'english'
  | 'chord';

type SchemeKind = BuiltinSchemeId | 'imported';

export const FUZZY_PAIRS = [
  'z-zh',
  'c-ch',
  's-sh',
  'n-l',
  'f-h',
  'r-l',
  'an-ang',
  'en-eng',
  'in-ing',
] as const;

export type FuzzyPair = (typeof FUZZY_PAIRS)[number];

/** A layout's id equals its kind. */
export const LAYOUT_IDS = ['standard', 't9', 'orthogonal'] as const;
export type LayoutId = (typeof LAYOUT_IDS)[number];

export interface ImportDetails {
  importedAt: number;
  /** `phonetic` runs on the sentence decoder, `table` on the code-table engine. */
  engineKind: 'phonetic' | 'table';
  /** Names the dictionary's directory. Schemes of one archive may share it. Null when the built-in lexicon is used instead. */
  dictionaryId: string | null;
  entryCount: number;
  /** Keys outside a-z that the scheme's alphabet needs on the layout. */
  extraKeys: string;
}

export interface SchemeOptions {
  active: boolean;
  autoCommitUnique: boolean;
  zLookup: boolean;
  correctsTypos: boolean;
  fuzzyPairs: readonly FuzzyPair[];
  layoutId: LayoutId;
}

export interface Scheme extends SchemeOptions {
  id: string;
  /** Views show a built-in scheme's localized name instead. */
  name: string;
  kind: SchemeKind;
  source: 'builtin' | 'imported';
  importDetails: ImportDetails | null;
}

/** The user's replacement for the character key at `row` and `col` of a bundled layout's letter page. */
export interface LayoutKey {
  row: number;
  col: number;
  label: string;
  output: string;
  swipeOutput: string;
}

export interface ChordMapping {
  id: string;
  /** Sorted. */
  keys: readonly string[];
  output: string;
  /** The chord scheme that this mapping extends or overrides. */
  schemeId: string;
}

export interface UserPhrase {
  id: string;
  /** Lowercase letters without separators. */
  code: string;
  text: string;
}

export interface LearnedWord {
  /** The family of codes: `pinyin` (every Pinyin scheme), `wubi86`, `english`, `selections` (keys as typed), or an imported dictionary's id. */
  codeSpace: string;
  /** Syllables separated by spaces, or a table code. */
  code: string;
  text: string;
  count: number;
  lastUsed: number;
  /** When the user last preferred this word to the first candidate; 0 for never. */
  lastSelected: number;
}

export interface LearnedAssociation {
  previous: string;
  next: string;
  count: number;
  lastUsed: number;
}

export interface ClipEntry {
  id: string;
  text: string;
  createdAt: number;
}

export type TranslationModelState =
  'unsupported' | 'notDownloaded' | 'downloading' | 'ready' | 'failed';

export interface TranslationModel {
  language: string;
  state: TranslationModelState;
}

export interface AiProvider {
  id: string;
  name: string;
  baseUrl: string;
  model: string;
  /** The keychain alias of the API key. */
  keyRef: string;
  consentedHost: string | null;
  consentedAt: number | null;
}

export interface AiPreset {
  id: string;
  /** Null in a starter preset that the user has not edited; the localized text applies. */
  name: string | null;
  instruction: string | null;
}

export const STARTER_PRESET_IDS = [
  'polish',
  'rewrite',
  'shorten',
  'formal',
  'friendly',
  'fixGrammar',
] as const;

export interface DailyStat {
  /** The local date, `YYYY-MM-DD`. */
  date: string;
  characterCount: number;
  schemeCounts: Record<string, number>;
}
