import {
  SEPARATOR_KEY,
  type Candidate,
  type InputEngine,
} from '../InputEngine';
import { prependCandidates } from '../mixed/candidateSequences';
import { CodeTable, type CodeTableSources } from './CodeTable';
import { makeSentence } from './makeSentence';

/** Bounds the lookups of leading codes. No shape code is longer. */
const MAX_LEADING_CODE_LENGTH = 12;

/** The engine of shape codes: Wubi, Cangjie and text dictionaries. */
export function createTableEngine(sources: CodeTableSources): InputEngine {
  const { lexicon, options } = sources;
  const table = new CodeTable(sources);

  /** Everything after the exact matches. */
  function* listFurtherCandidates(keys: string): Generator<Candidate, void> {
    yield* table.completeCode(keys);
    if (!options.makesSentences) {
      return;
    }
    const sentence = makeSentence(lexicon, keys);
    if (sentence !== null) {
      yield sentence;
    }
    const maxLength = Math.min(keys.length - 1, MAX_LEADING_CODE_LENGTH);
    for (let length = maxLength; length > 0; length--) {
      yield* table.findMatches(keys.slice(0, length));
    }
  }

  return {
    acceptsKey: (key, keys) =>
      keys === ''
        ? options.initials.includes(key)
        : options.alphabet.includes(key) ||
          (options.makesSentences && key === SEPARATOR_KEY),
    shouldCommitBefore: (key, keys) =>
      !options.makesSentences && table.isCodeFinished(keys, key),
    decode: ({ keys }) => ({
      keyLabels: Array.from(keys),
      rawText: keys,
      candidates: prependCandidates(
        table.findMatches(keys),
        listFurtherCandidates(keys),
      ),
      spellingChoices: [],
      shouldAutoCommit: table.shouldAutoCommit(keys),
    }),
    learnCommit: ({ selections }) => table.learnSelections(selections),
    forgetCandidate: candidate => table.forgetCandidate(candidate),
  };
}
