import type { Lexicon } from '../../lexicon/Lexicon';
import { LexiconWriter } from '../../lexicon/LexiconWriter';
import { runSteps } from '../../lexicon/steps';
import type { RewriteRule } from './rewriteRules';

/** The only prefix that the keyboard's Pinyin lookup supports. */
export const REVERSE_LOOKUP_PREFIX = 'z';

/** What the keyboard needs of a schema, beside its compiled tables. `commentRules` and the later fields apply to table schemes only. */
export interface ImportedOptions {
  /** The keys that compose. */
  alphabet: string;
  /** The keys that may start a composition. */
  initials: string;
  /** Further keys that act as the separator key. */
  delimiters: string;
  preeditRules: readonly RewriteRule[];
  commentRules: readonly RewriteRule[];
  maxCodeLength: number;
  autoSelectPattern: string | null;
  offersCompletions: boolean;
  makesSentences: boolean;
  /** Whether the keys after `REVERSE_LOOKUP_PREFIX` are read as Pinyin. */
  hasReverseLookup: boolean;
}

// The keyboard can only map lexicon files, so the options are the JSON text of a lexicon's single entry.

export function compileOptions(options: ImportedOptions): Uint8Array {
  const writer = new LexiconWriter({ codeKind: 'characters' });
  writer.addEntry('options', JSON.stringify(options), 0);
  return runSteps(writer.compile());
}

export function readOptions(lexicon: Lexicon): ImportedOptions {
  return JSON.parse(lexicon.getText(0));
}
