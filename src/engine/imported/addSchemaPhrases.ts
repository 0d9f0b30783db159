import type { Lexicon } from '../../lexicon/Lexicon';
import type { Candidate, InputEngine } from '../InputEngine';
import {
  createLiteralCandidate,
  prependCandidates,
  readNext,
} from '../mixed/candidateSequences';
import { overrideEngine } from '../mixed/overrideEngine';
import { LEADING_PHRASE_COST } from './importedFiles';

/** Offers the phrases of files such as `custom_phrase.txt` when the keys equal their code. */
export function addSchemaPhrases(
  engine: InputEngine,
  phrases: Lexicon,
): InputEngine {
  function listPhrases(keys: string, isLeading: boolean): Candidate[] {
    const { start, end } = phrases.findEntries(keys);
    return Array.from({ length: end - start }, (_, index) => start + index)
      .filter(
        index => (phrases.getCost(index) === LEADING_PHRASE_COST) === isLeading,
      )
      .map(index => createLiteralCandidate(phrases.getText(index), keys));
  }

  function isPhrasePrefix(keys: string): boolean {
    const { start, end } = phrases.findPrefixEntries(keys);
    return start < end;
  }

  return overrideEngine(engine, {
    acceptsKey: (key, keys) =>
      engine.acceptsKey(key, keys) ||
      (keys !== '' && isPhrasePrefix(keys + key)),
    shouldCommitBefore: (key, keys) =>
      engine.shouldCommitBefore(key, keys) && !isPhrasePrefix(keys + key),
    decode(input) {
      const result = engine.decode(input);
      if (!isPhrasePrefix(input.keys)) {
        return result;
      }
      const first = readNext(result.candidates);
      const isFullMatch = first?.keyCount === input.keys.length;
      const firstCandidates = first === null ? [] : [first];
      const followingPhrases = listPhrases(input.keys, false);
      const leading = [
        ...listPhrases(input.keys, true),
        ...(isFullMatch
          ? [...firstCandidates, ...followingPhrases]
          : [...followingPhrases, ...firstCandidates]),
      ];
      return {
        ...result,
        candidates: prependCandidates(leading, result.candidates),
        shouldAutoCommit: false,
      };
    },
  });
}
