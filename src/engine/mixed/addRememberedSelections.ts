import type { LearningRepository } from '../../storage/repositories';
import type { Candidate, DecodeResult, InputEngine } from '../InputEngine';
import { prependCandidates, readCandidates } from './candidateSequences';
import { overrideEngine } from './overrideEngine';

/** A row's code is the typed keys, and its text is the candidate as it was shown. */
const CODE_SPACE = 'selections';
const MAX_CACHED_COUNT = 300;
/** A longer input is a sentence, which is unlikely to be typed again. */
const MAX_KEY_COUNT = 20;
/** Covers English words, emoji and the other forms of the first conversion. */
const SEARCHED_CANDIDATE_COUNT = 16;

/**
 * Makes a selection lead next time where `engine` cannot rank it: an English word, an emoji, another Traditional
 * form, or Pinyin on a Wubi code. It never displaces a user phrase, nor reorders fewer than `minKeyCount` keys.
 */
export function addRememberedSelections(
  engine: InputEngine,
  learning: LearningRepository,
  minKeyCount: number,
): InputEngine {
  let textsByKeys = loadSelections();

  function loadSelections(): Map<string, string> {
    const rows = learning.listRecentWords(CODE_SPACE, MAX_CACHED_COUNT);
    return new Map(rows.reverse().map(({ code, text }) => [code, text]));
  }

  function recordSelection(keys: string, text: string): void {
    learning.recordWord({
      codeSpace: CODE_SPACE,
      code: keys,
      text,
      isSelected: true,
    });
    textsByKeys.set(keys, text);
    if (textsByKeys.size > 2 * MAX_CACHED_COUNT) {
      textsByKeys = loadSelections();
    }
  }

  function isOutranked(keys: string, text: string): boolean {
    const { candidates } = engine.decode({
      keys,
      touchOffsets: Array.from(keys, () => null),
      lockedSpellings: [],
      context: '',
    });
    const leading = readCandidates(candidates, SEARCHED_CANDIDATE_COUNT);
    return findMovableIndex(leading, keys, text) > 0;
  }

  return overrideEngine(engine, {
    decode(input) {
      const { keys } = input;
      const result = engine.decode(input);
      const text = textsByKeys.get(keys);
      return text === undefined || keys.length < minKeyCount
        ? result
        : moveToFront(result, keys, text);
    },
    learnCommit(commit) {
      engine.learnCommit(commit);
      const { selections } = commit;
      const keys = selections.map(selection => selection.keys).join('');
      if (keys.length < minKeyCount || keys.length > MAX_KEY_COUNT) {
        return;
      }
      const text = selections.map(({ candidate }) => candidate.text).join('');
      const isExplicit = selections.some(selection => selection.isExplicit);
      if (
        textsByKeys.get(keys) === text ||
        (isExplicit && (textsByKeys.has(keys) || isOutranked(keys, text)))
      ) {
        recordSelection(keys, text);
      }
    },
    forgetCandidate(candidate) {
      if (candidate.words.length > 0) {
        engine.forgetCandidate(candidate);
      }
      learning.forgetWord(candidate.text);
      textsByKeys = loadSelections();
    },
  });
}

/** The index of the candidate that converts all `keys` to `text`; -1 when there is none or a user phrase leads. */
function findMovableIndex(
  candidates: readonly Candidate[],
  keys: string,
  text: string,
): number {
  return candidates[0]?.isUserPhrase
    ? -1
    : candidates.findIndex(
        each => each.text === text && each.keyCount === keys.length,
      );
}

function moveToFront(
  result: DecodeResult,
  keys: string,
  text: string,
): DecodeResult {
  const leading = readCandidates(result.candidates, SEARCHED_CANDIDATE_COUNT);
  const index = findMovableIndex(leading, keys, text);
  if (index >= 0) {
    leading.unshift({ ...leading[index], isLearned: true });
  }
  const isEnglishFirst = index >= 0 && text.toLowerCase() === keys;
  return {
    ...result,
    keyLabels: isEnglishFirst ? Array.from(keys) : result.keyLabels,
    candidates: prependCandidates(leading, result.candidates),
  };
}
