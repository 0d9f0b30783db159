import {
  findPinyinWord,
  getPinyinLexicon,
} from '../../../engine/pinyin/pinyinLexicon';
import { createScriptConverter } from '../../../engine/script/createScriptConverter';
import { convertCostToProbability } from '../../../lexicon/format';
import type { LexiconCatalog } from '../../../lexicon/LexiconCatalog';
import type { Script } from '../../../storage/settings';
import { ImportError } from '../../ImportError';
import type { ImportTask } from '../../ImportTask';
import { isSingleCharacter } from '../../isSingleCharacter';
import { MAX_ENTRY_COUNT } from '../../limits';
import type { TextFile } from '../../TextFile';
import { RimeTable } from './RimeTable';

type VisitPhrase = (text: string, weight: number) => void;

/** A list of word frequencies that supplies a dictionary's missing weights and further phrases. */
export interface Vocabulary {
  /** Returns 0 for an unknown text. The dictionary has `text`, so `forEachOtherPhrase` will not visit it. */
  claimText(text: string): number;
  forEachOtherPhrase(task: ImportTask, visitPhrase: VisitPhrase): Promise<void>;
}

/** About the total weight of Rime's `essay`, so that thresholds such as `min_phrase_weight` keep their meaning. */
const STOCK_TOTAL_WEIGHT = 3e8;
/** A dictionary with phrases of one script gets the built-in words in that script only. */
const MIN_SCRIPT_MAJORITY = 3;

export async function readVocabulary(
  task: ImportTask,
  file: TextFile,
): Promise<Vocabulary> {
  const weights = new Map<string, number>();
  const claimedTexts = new Set<string>();
  const table = new RimeTable(file, ['text', 'weight']);
  await table.forEachRow(task, ({ text, weight }) => {
    if (weights.set(text, parseFloat(weight) || 0).size > MAX_ENTRY_COUNT) {
      throw new ImportError('dictionaryTooLarge');
    }
  });
  return {
    claimText(text) {
      const weight = weights.get(text);
      if (weight !== undefined) {
        claimedTexts.add(text);
      }
      return weight ?? 0;
    },
    forEachOtherPhrase: (phraseTask, visitPhrase) =>
      table.forEachRow(phraseTask, ({ text }) => {
        if (text !== '' && !claimedTexts.has(text)) {
          visitPhrase(text, weights.get(text) ?? 0);
        }
      }),
  };
}

/** The words and frequencies of the built-in lexicon, in either script. */
export function createBuiltinVocabulary(lexicons: LexiconCatalog): Vocabulary {
  const lexicon = getPinyinLexicon(lexicons);
  const createConverter = (script: Script) =>
    createScriptConverter(lexicons, { script, traditionalRegion: 'taiwan' });
  const toSimplified = createConverter('simplified');
  const toTraditional = createConverter('traditional');
  const visitedWordIds = new Set<number>();
  const phraseCounts = { simplified: 0, traditional: 0 };
  const convertCostToWeight = (cost: number) =>
    convertCostToProbability(cost) * STOCK_TOTAL_WEIGHT;

  function listForms(text: string): Set<string> {
    const { simplified, traditional } = phraseCounts;
    return new Set([
      ...(traditional > simplified * MIN_SCRIPT_MAJORITY ? [] : [text]),
      ...(simplified > traditional * MIN_SCRIPT_MAJORITY
        ? []
        : [toTraditional.convertWord(text)]),
    ]);
  }

  return {
    claimText(text) {
      const simplifiedText = toSimplified.convertWord(text);
      const word = findPinyinWord(lexicons, simplifiedText);
      if (word === null) {
        return 0;
      }
      visitedWordIds.add(word.wordId);
      if (!isSingleCharacter(text) && simplifiedText !== text) {
        phraseCounts.traditional += 1;
      } else if (
        !isSingleCharacter(text) &&
        toTraditional.convertWord(text) !== text
      ) {
        phraseCounts.simplified += 1;
      }
      return convertCostToWeight(word.cost);
    },
    forEachOtherPhrase: (task, visitPhrase) =>
      task.forEachIndex(lexicon.entryCount, index => {
        const text = lexicon.getText(index);
        const word = findPinyinWord(lexicons, text);
        if (
          word &&
          !isSingleCharacter(text) &&
          !visitedWordIds.has(word.wordId)
        ) {
          visitedWordIds.add(word.wordId);
          const weight = convertCostToWeight(word.cost);
          listForms(text).forEach(form => visitPhrase(form, weight));
        }
        task.reportProgress(index / lexicon.entryCount);
      }),
  };
}
