import { BOUNDARY_WORD_ID } from '../../../src/engine/pinyin/modelFormat';
import { UNKNOWN_WORD_ID } from '../../../src/lexicon/format';
import { BackoffModel } from './BackoffModel';
import { BOUNDARY_MARK_IDS } from './Vocabulary';

const PLAIN_WEIGHT = 0.7;
const PUNCTUATED_WEIGHT = 0.25;
const WORD_LIST_WEIGHT = 0.05;

export interface Components {
  /** A model without punctuation. */
  plain: BackoffModel;
  /** A model that predicts punctuation, though nothing after it. */
  punctuated: BackoffModel;
  wordListProbabilities: Float64Array;
}

function mergeMark(word: number): number {
  return BOUNDARY_MARK_IDS.includes(word) ? BOUNDARY_WORD_ID : word;
}

/** `UNKNOWN_WORD_ID` as `first`, or as both `first` and `second`, shortens the history. */
function getMixedProbability(
  { plain, punctuated, wordListProbabilities }: Components,
  first: number,
  second: number,
  word: number,
): number {
  const boundaryProbability = BOUNDARY_MARK_IDS.reduce(
    (sum, mark) => sum + punctuated.getTrigramProbability(first, second, mark),
    0,
  );
  if (word === BOUNDARY_WORD_ID) {
    return boundaryProbability;
  }

  return (
    PUNCTUATED_WEIGHT * punctuated.getTrigramProbability(first, second, word) +
    (1 - boundaryProbability) *
      (PLAIN_WEIGHT * plain.getTrigramProbability(first, second, word) +
        WORD_LIST_WEIGHT * wordListProbabilities[word])
  );
}

function addNgrams(
  mixed: BackoffModel,
  { bigrams, trigrams }: BackoffModel,
): void {
  for (let index = 0; index < bigrams.count; index++) {
    mixed.bigrams.addNgram(
      bigrams.contexts[index],
      mergeMark(bigrams.words[index]),
    );
  }
  for (let index = 0; index < trigrams.count; index++) {
    const first = bigrams.contexts[trigrams.contexts[index]];
    const second = bigrams.words[trigrams.contexts[index]];
    const word = mergeMark(trigrams.words[index]);
    // The decoder looks for a trigram only where it has found its last two words as a bigram.
    mixed.bigrams.addNgram(second, word);
    mixed.trigrams.addNgram(mixed.bigrams.addNgram(first, second), word);
  }
}

/** Interpolates the components linearly over the union of their n-grams. The backoff weights are left unset. */
export function mixModels(components: Components): BackoffModel {
  const mixed = new BackoffModel(components.wordListProbabilities.length);
  const { bigrams, trigrams, unigramProbabilities } = mixed;
  addNgrams(mixed, components.plain);
  addNgrams(mixed, components.punctuated);

  for (
    let word = BOUNDARY_WORD_ID;
    word < unigramProbabilities.length;
    word++
  ) {
    if (mergeMark(word) === word) {
      unigramProbabilities[word] = getMixedProbability(
        components,
        UNKNOWN_WORD_ID,
        UNKNOWN_WORD_ID,
        word,
      );
    }
  }
  for (let index = 0; index < bigrams.count; index++) {
    bigrams.probabilities[index] = getMixedProbability(
      components,
      UNKNOWN_WORD_ID,
      bigrams.contexts[index],
      bigrams.words[index],
    );
  }
  for (let index = 0; index < trigrams.count; index++) {
    const context = trigrams.contexts[index];
    trigrams.probabilities[index] = getMixedProbability(
      components,
      bigrams.contexts[context],
      bigrams.words[context],
      trigrams.words[index],
    );
  }
  return mixed;
}
