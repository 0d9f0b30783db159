import type {
  AiPreset,
  AiProvider,
  ChordMapping,
  ClipEntry,
  DailyStat,
  LayoutId,
  LayoutKey,
  LearnedAssociation,
  LearnedWord,
  Scheme,
  SchemeOptions,
  TranslationModel,
  UserPhrase,
} from './models';
import type { SettingsStore } from './settings';
import type { UserData } from './userData';

// Every method is synchronous. A write that fails throws and changes nothing, except the batched writes of
// `LearningRepository` and `StatisticsRepository`, which never throw. In the keyboard, reads never throw either:
// they return a fresh install's values when the shared database is unusable.

export interface SchemeRepository {
  /** Built-in schemes first, then imported ones by import time. */
  listSchemes(): Scheme[];
  /** Throws when no scheme would stay active. */
  updateScheme(id: string, options: Partial<SchemeOptions>): void;
  /** Adds all of `schemes` in one transaction. */
  addSchemes(schemes: readonly Scheme[]): void;
  /** Also deletes the learned words of a dictionary that no other scheme uses. Keeps one scheme active. */
  deleteScheme(id: string): void;
}

export interface LayoutRepository {
  getCustomKeys(layoutId: LayoutId): LayoutKey[];
  /** An empty `keys` resets the layout. */
  saveCustomKeys(layoutId: LayoutId, keys: readonly LayoutKey[]): void;
}

export interface ChordMappingRepository {
  /** Without `chordSchemeId`, the mappings of every chord scheme. */
  listMappings(chordSchemeId?: string): ChordMapping[];
  /** Throws when another mapping of the same chord scheme has these keys. */
  saveMapping(mapping: ChordMapping): void;
  deleteMapping(id: string): void;
}

export interface UserPhraseRepository {
  /** Ordered by code. */
  listPhrases(): UserPhrase[];
  /** Throws when another phrase has this code and text. */
  savePhrase(phrase: UserPhrase): void;
  deletePhrase(id: string): void;
}

export interface WordUse extends Pick<
  LearnedWord,
  'codeSpace' | 'code' | 'text'
> {
  /** True when the user preferred this word to the first candidate. */
  isSelected: boolean;
}

/** Reads include the writes that have not been flushed yet. */
export interface LearningRepository {
  /** Most recently used first. */
  listRecentWords(codeSpace: string, limit: number): LearnedWord[];
  /** Words with exactly this code. Indexed, so that an engine may call it on the key path. */
  findWords(codeSpace: string, code: string): LearnedWord[];
  /** Most recently used first. */
  listRecentAssociations(limit: number): LearnedAssociation[];
  /** By count, ties by most recent use. */
  findAssociations(previous: string, limit: number): LearnedAssociation[];
  recordWord(use: WordUse): void;
  recordAssociation(previous: string, next: string): void;
  /** Forgets `text` in every code space, and every association that holds it. */
  forgetWord(text: string): void;
}

export interface StatisticsRepository {
  /** Adds to today's count. */
  recordCharacters(schemeId: string, characterCount: number): void;
  /** Days that have counts, oldest first. */
  listDailyStats(): DailyStat[];
}

type AddClipResult = 'added' | 'duplicate' | 'tooLong' | 'empty';

export interface ClipboardRepository {
  /** Newest first. */
  listEntries(): ClipEntry[];
  addEntry(text: string): AddClipResult;
  /** Puts a deleted entry back at its position. */
  restoreEntry(entry: ClipEntry): void;
  deleteEntry(id: string): void;
  clearEntries(): void;
}

export interface AiRepository {
  getProvider(): AiProvider | null;
  saveProvider(provider: AiProvider): void;
  deleteProvider(): void;
  /** A fresh install holds the starter presets. */
  listPresets(): AiPreset[];
  savePreset(preset: AiPreset): void;
  deletePreset(id: string): void;
}

export interface TranslationModelRepository {
  listModels(): TranslationModel[];
  saveModel(model: TranslationModel): void;
}

export interface Repositories {
  settings: SettingsStore;
  schemes: SchemeRepository;
  layouts: LayoutRepository;
  chordMappings: ChordMappingRepository;
  userPhrases: UserPhraseRepository;
  learning: LearningRepository;
  statistics: StatisticsRepository;
  clipboard: ClipboardRepository;
  ai: AiRepository;
  translationModels: TranslationModelRepository;
}

/** The keyboard's storage. Its repositories keep their identity across `open` and `close`. */
export interface KeyboardStorage extends Repositories {
  /** Reloads the settings and opens the databases. Never throws. */
  open(options: { hasFullAccess: boolean }): void;
  /** Flushes the pending writes, cancels the flush timer and closes the databases. Never throws. */
  close(): void;
}

/** The learned words of the shared database, as the app lists and edits them. */
export interface LearnedWordRepository {
  /** Words whose text contains `searchText` or whose code starts with it, most recently used first. */
  searchWords(searchText: string, limit: number): LearnedWord[];
  countWords(): number;
  /** Records the word as if the user had selected it. */
  addWord(word: Omit<WordUse, 'isSelected'>): void;
  /** Like `forgetWord`. */
  deleteWord(text: string): void;
  /** Forgets every word and association, including those in the keyboard's private database. */
  clearWords(): void;
}

/** The companion app's storage. Each read sees the keyboard's flushed writes, and a failure throws a `StorageError`. */
export interface AppStorage extends Repositories {
  learnedWords: LearnedWordRepository;
  /** Picks up the choices that a keyboard with Full Access has made. */
  reloadSettings(): void;
  exportUserData(): UserData;
  /** Replaces settings, scheme options and layouts, and merges the rest into what the device has. */
  restoreUserData(data: UserData): void;
  /** Closes the databases. The next use opens them again. */
  close(): void;
}
