import type { Candidate, InputEngine, Selection } from '../InputEngine';
import {
  createSequence,
  prependCandidates,
  readNext,
} from '../mixed/candidateSequences';
import { isPinyinPrefix } from '../mixed/pinyinSpellings';
import { CodeTable, type CodeTableSources } from './CodeTable';
import { createTableEngine } from './createTableEngine';
import { addWubiComment } from './wubiCodes';

/** The codes of more characters would push the other candidates out of the bar. */
const MAX_COMMENTED_PHRASE_LENGTH = 2;

/** Wubi and Pinyin in one list. Exact Wubi matches lead, so that codes work as they do without Pinyin. */
export function createWubiPinyinEngine(
  sources: CodeTableSources,
  pinyinEngine: InputEngine,
): InputEngine {
  const table = new CodeTable(sources);
  const tableEngine = createTableEngine(sources);

  /** Alternates when the keys spell Pinyin; otherwise Pinyin, which can only be abbreviated, follows. Rare entries come last. */
  function mergeCandidates(
    keys: string,
    pinyinCandidates: Iterator<Candidate>,
    isPinyin: boolean,
  ): Iterator<Candidate> {
    const completions = table.completeCode(keys, sources.options.rareEntryCost);
    const allCompletions = table.completeCode(keys);
    const readPinyin = () => {
      const candidate = readNext(pinyinCandidates);
      return (
        candidate &&
        addWubiComment(sources.lexicon, candidate, MAX_COMMENTED_PHRASE_LENGTH)
      );
    };
    let isPinyinTurn = false;
    return createSequence(() => {
      isPinyinTurn = isPinyin && !isPinyinTurn;
      const candidate = isPinyinTurn
        ? (readPinyin() ?? readNext(completions))
        : (readNext(completions) ?? readPinyin());
      return candidate ?? readNext(allCompletions);
    });
  }

  function isPinyinSelection({ candidate }: Selection): boolean {
    return candidate.words.some(word => !table.hasEntry(word.code, word.text));
  }

  return {
    acceptsKey: (key, keys) => pinyinEngine.acceptsKey(key, keys),
    shouldCommitBefore: (key, keys) =>
      table.isCodeFinished(keys, key) && !isPinyinPrefix(keys + key),
    decode(input) {
      const { keys } = input;
      const matches = table.findMatches(keys);
      const isPinyin = isPinyinPrefix(keys);
      // Abbreviated Pinyin after a full code (我去帮 for `wqvb`) is never what the user meant.
      if (!isPinyin && matches.length > 0 && table.isFullCode(keys)) {
        return tableEngine.decode(input);
      }
      const result = pinyinEngine.decode(input);
      const showsSyllables =
        matches.length === 0 &&
        (isPinyin || keys.length > sources.options.maxCodeLength);
      return {
        ...result,
        keyLabels: showsSyllables ? result.keyLabels : Array.from(keys),
        candidates: prependCandidates(
          matches,
          mergeCandidates(keys, result.candidates, isPinyin),
        ),
        // `beij` is a unique Wubi code and also the start of `beijing`.
        shouldAutoCommit: !isPinyin && table.shouldAutoCommit(keys),
      };
    },
    learnCommit(commit) {
      if (commit.selections.every(isPinyinSelection)) {
        pinyinEngine.learnCommit(commit);
      } else if (commit.selections.length === 1) {
        table.learnSelections(commit.selections);
      }
    },
    forgetCandidate: candidate => pinyinEngine.forgetCandidate(candidate),
  };
}
