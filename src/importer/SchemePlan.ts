import type { ImportedOptions } from '../engine/imported/ImportedOptions';
import type { ImportDetails } from '../storage/models';
import type { AddEntry } from './DictEntry';
import type { Omission } from './ImportResult';
import type { ImportTask } from './ImportTask';
import type { LineReport } from './LineReport';
import type { AlgebraRule } from './rime/algebra/parseRules';

interface EntrySource {
  /** The size of its files, which apportions the progress. */
  byteCount: number;
  readEntries(
    task: ImportTask,
    lineReport: LineReport,
    addEntry: AddEntry,
  ): Promise<void>;
}

export interface DictionarySource extends EntrySource {
  /** Equal for sources with the same entries. */
  key: string;
  /** Whether weights order the entries of one code; otherwise they keep the order of their rows. */
  sortsByWeight: boolean;
}

export interface PhraseSource extends EntrySource {
  /** Whether the phrases precede the dictionary's first candidate. */
  isLeading: boolean;
}

/** The built-in lexicon, spelled without tones or with the tone digits 1 to 5. */
export type FallbackDictionary = 'pinyin' | 'tonalPinyin';

export interface TableRanking {
  /** Rime's `single_char_filter`. */
  putsCharactersFirst: boolean;
  /** Rime's `enable_charset_filter`, which hides the characters of the CJK extensions. */
  putsRareCharactersLast: boolean;
}

/** A validated scheme that has not been compiled yet. */
export interface SchemePlan {
  name: string;
  engineKind: ImportDetails['engineKind'];
  dictionary: DictionarySource | FallbackDictionary;
  phraseSources: readonly PhraseSource[];
  algebra: readonly AlgebraRule[];
  /** `alphabet` and `initials` are upper bounds: a key that no code uses is dropped. */
  options: ImportedOptions;
  autoCommitUnique: boolean;
  ranking: TableRanking;
  omissions: readonly Omission[];
}
