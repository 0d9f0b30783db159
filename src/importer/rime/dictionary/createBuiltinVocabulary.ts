import { convertCostToProbability } from '../../../lexicon/format';
import type { BuiltinWords } from '../../BuiltinWords';
import { isSingleCharacter } from '../../isSingleCharacter';
import type { Vocabulary } from './Vocabulary';

/** About the total weight of Rime's `essay`, so that thresholds such as `min_phrase_weight` keep their meaning. */
const STOCK_TOTAL_WEIGHT = 3e8;
/** A dictionary whose phrases are mostly of one script gets the built-in words in that script only. */
const MIN_SCRIPT_MAJORITY = 3;
const SCRIPT_SAMPLE_COUNT = 2000;

/** The words and frequencies of the built-in lexicon, in the dictionary's script. */
export function createBuiltinVocabulary(words: BuiltinWords): Vocabulary {
  const { lexicon } = words;
  const visitedWordIds = new Set<number>();
  let simplifiedCount = 0;
  let traditionalCount = 0;

  function getWeight(wordId: number): number {
    return (
      convertCostToProbability(words.getWordCost(wordId)) * STOCK_TOTAL_WEIGHT
    );
  }

  function countScript(phrase: string): void {
    if (words.convertToSimplified(phrase) !== phrase) {
      traditionalCount += 1;
    } else if (words.convertToTraditional(phrase) !== phrase) {
      simplifiedCount += 1;
    }
  }

  function listForms(text: string): string[] {
    if (simplifiedCount > traditionalCount * MIN_SCRIPT_MAJORITY) {
      return [text];
    }
    const traditionalText = words.convertToTraditional(text);
    return traditionalText === text ||
      traditionalCount > simplifiedCount * MIN_SCRIPT_MAJORITY
      ? [traditionalText]
      : [text, traditionalText];
  }

  return {
    markTextUsed(text) {
      const [entryIndex] = words.findReadings(text);
      if (entryIndex === undefined) {
        return 0;
      }
      if (
        !isSingleCharacter(text) &&
        simplifiedCount + traditionalCount < SCRIPT_SAMPLE_COUNT
      ) {
        countScript(text);
      }
      visitedWordIds.add(lexicon.getWordId(entryIndex));
      return getWeight(lexicon.getWordId(entryIndex));
    },
    forEachUnusedPhrase: (task, minWeight, visitPhrase) =>
      task.forEachIndex(lexicon.entryCount, index => {
        const wordId = lexicon.getWordId(index);
        const weight = getWeight(wordId);
        task.reportProgress(index / lexicon.entryCount);
        if (weight < minWeight || visitedWordIds.has(wordId)) {
          return;
        }
        visitedWordIds.add(wordId);
        const text = lexicon.getText(index);
        if (!isSingleCharacter(text)) {
          listForms(text).forEach(form => visitPhrase(form, weight));
        }
      }),
  };
}
