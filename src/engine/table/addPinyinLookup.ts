import type { Lexicon } from '../../lexicon/Lexicon';
import {
  MAX_COMPOSITION_KEY_COUNT,
  type DecodeInput,
  type DecodeResult,
  type InputEngine,
} from '../InputEngine';
import { createSequence, readNext } from '../mixed/candidateSequences';
import { addWubiComment } from './wubiCodes';

const LOOKUP_KEY = 'z';
const MAX_COMMENTED_PHRASE_LENGTH = 4;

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
  /** `prefix` is the lookup key, or empty once a partial selection has consumed it. */
  function decodeLookup(input: DecodeInput, prefix: string): DecodeResult {
    const keys = input.keys.slice(prefix.length);
    if (keys === '') {
      return NO_CANDIDATES;
    }
    const touchOffsets = input.touchOffsets.slice(prefix.length);
    const result = pinyinEngine.decode({ ...input, keys, touchOffsets });
    return {
      ...result,
      keyLabels: [...Array.from(prefix, key => `${key} `), ...result.keyLabels],
      rawText: input.keys,
      candidates: createSequence(() => {
        const candidate = readNext(result.candidates);
        return (
          candidate && {
            ...addWubiComment(
              wubiLexicon,
              candidate,
              MAX_COMMENTED_PHRASE_LENGTH,
            ),
            keyCount: prefix.length + candidate.keyCount,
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
      // At the key limit the whole lookup is committed, since its last keys would be read as Wubi.
      isLookup(keys)
        ? keys.length >= MAX_COMPOSITION_KEY_COUNT
        : wubiEngine.shouldCommitBefore(key, keys),
    decode(input) {
      if (isLookup(input.selectedKeys ?? '')) {
        return decodeLookup(input, '');
      }
      return isLookup(input.keys)
        ? decodeLookup(input, LOOKUP_KEY)
        : wubiEngine.decode(input);
    },
    learnCommit(commit) {
      const [first, ...others] = commit.selections;
      if (isLookup(first.keys)) {
        const selections = [{ ...first, keys: first.keys.slice(1) }, ...others];
        pinyinEngine.learnCommit({ ...commit, selections });
      } else {
        wubiEngine.learnCommit(commit);
      }
    },
    // A word is forgotten in every code space, and only the Pinyin engine caches learned data.
    forgetCandidate: candidate => pinyinEngine.forgetCandidate(candidate),
  };
}
