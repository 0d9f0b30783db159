import type { Lexicon } from '../../lexicon/Lexicon';
import type { DecodeInput, DecodeResult, InputEngine } from '../InputEngine';
import { createSequence, readNext } from '../mixed/candidateSequences';
import { addWubiComment } from './wubiCodes';

const LOOKUP_KEY = 'z';

const NO_CANDIDATES: DecodeResult = {
  keyLabels: [LOOKUP_KEY],
  rawText: LOOKUP_KEY,
  candidates: createSequence(() => null),
  spellingChoices: [],
  shouldAutoCommit: false,
};

function isLookup(keys: string): boolean {
  return keys.startsWith(LOOKUP_KEY);
}

/** Reads the keys after a leading `z` as Pinyin, and shows the Wubi code of each candidate. */
export function addPinyinLookup(
  wubiEngine: InputEngine,
  pinyinEngine: InputEngine,
  wubiLexicon: Lexicon,
): InputEngine {
  function decodeLookup(input: DecodeInput): DecodeResult {
    const keys = input.keys.slice(1);
    if (keys === '') {
      return NO_CANDIDATES;
    }
    const touchOffsets = input.touchOffsets.slice(1);
    const result = pinyinEngine.decode({ ...input, keys, touchOffsets });
    return {
      ...result,
      keyLabels: [`${LOOKUP_KEY} `, ...result.keyLabels],
      rawText: input.keys,
      candidates: createSequence(() => {
        const candidate = readNext(result.candidates);
        return (
          candidate && {
            ...addWubiComment(wubiLexicon, candidate),
            // A word also finds its first character. Choosing that ends the lookup, since the rest is no Wubi code.
            keyCount: input.keys.length,
          }
        );
      }),
    };
  }

  return {
    acceptsKey: (key, keys) =>
      isLookup(keys)
        ? pinyinEngine.acceptsKey(key, keys.slice(1))
        : wubiEngine.acceptsKey(key, keys),
    shouldCommitBefore: (key, keys) =>
      !isLookup(keys) && wubiEngine.shouldCommitBefore(key, keys),
    decode: input =>
      isLookup(input.keys) ? decodeLookup(input) : wubiEngine.decode(input),
    learnCommit(commit) {
      const [selection] = commit.selections;
      if (isLookup(selection.keys)) {
        const selections = [{ ...selection, keys: selection.keys.slice(1) }];
        pinyinEngine.learnCommit({ ...commit, selections });
      } else {
        wubiEngine.learnCommit(commit);
      }
    },
    // A word is forgotten in every code space, and only the Pinyin engine caches learned data.
    forgetCandidate: candidate => pinyinEngine.forgetCandidate(candidate),
  };
}
