import { BackoffModel } from './BackoffModel';
import { NO_NGRAM } from './NgramTable';
import type { Vocabulary } from './Vocabulary';

/** Reads a trigram model in ARPA format, without the n-grams that hold a word outside `vocabulary`. */
export function parseArpa(arpa: string, vocabulary: Vocabulary): BackoffModel {
  const model = new BackoffModel(vocabulary.texts.length);
  const { bigrams, trigrams } = model;
  for (const line of arpa.split('\n')) {
    const [logProbability, ngram, logBackoff = '0'] = line.split('\t');
    const ids = ngram?.split(' ').map(text => vocabulary.findId(text));
    if (ids === undefined || !ids.every(id => id !== undefined)) {
      continue;
    }
    const probability = 10 ** Number(logProbability);
    const backoffWeight = 10 ** Number(logBackoff);
    if (ids.length === 1) {
      model.unigramProbabilities[ids[0]] = probability;
      model.unigramBackoffWeights[ids[0]] = backoffWeight;
    } else if (ids.length === 2) {
      const index = bigrams.addNgram(ids[0], ids[1]);
      bigrams.probabilities[index] = probability;
      bigrams.backoffWeights[index] = backoffWeight;
    } else {
      const context = bigrams.findNgram(ids[0], ids[1]);
      if (context !== NO_NGRAM) {
        trigrams.probabilities[trigrams.addNgram(context, ids[2])] =
          probability;
      }
    }
  }
  return model;
}
