import { NOT_FOUND, type UintArray } from '../../lexicon/format';
import type { LexiconCatalog } from '../../lexicon/LexiconCatalog';
import { LanguageModel } from './LanguageModel';
import { COST_BIT_COUNT, FIRST_WORD_ID, MAX_STORED_COST } from './modelFormat';
import { getPinyinLexicon } from './pinyinLexicon';

/** Returns the ids of the `limit` cheapest words in a list of n-gram elements. */
function selectBestWords(elements: UintArray, limit: number): number[] {
  const getCost = (element: number) => element & MAX_STORED_COST;
  const best: number[] = [];
  let maxCost = MAX_STORED_COST;
  for (let index = 0; index < elements.length; index++) {
    const element = elements[index];
    if (
      (element & MAX_STORED_COST) < maxCost &&
      element >> COST_BIT_COUNT >= FIRST_WORD_ID
    ) {
      best.push(element);
      if (best.length > limit) {
        best.sort((left, right) => getCost(left) - getCost(right));
        maxCost = getCost(best[limit]);
        best.length = limit;
      }
    }
  }
  return best.map(element => element >> COST_BIT_COUNT);
}

/** Returns the likeliest words after `context`, in Simplified characters; none after punctuation or unknown text. */
export function predictNextWords(
  lexicons: LexiconCatalog,
  context: string,
  limit: number,
): string[] {
  const model = new LanguageModel(getPinyinLexicon(lexicons));
  const history = model.findHistory(context);
  const { wordId, contextIndex } = history;
  if (wordId < FIRST_WORD_ID) {
    return [];
  }
  const { bigrams, bigramStarts, trigrams, trigramStarts } = model.sections;
  const lists = [
    bigrams.subarray(bigramStarts[wordId], bigramStarts[wordId + 1]),
  ];
  if (contextIndex !== NOT_FOUND) {
    lists.push(
      trigrams.subarray(
        trigramStarts[contextIndex],
        trigramStarts[contextIndex + 1],
      ),
    );
  }
  // A word with two readings has two ids, so more ids than `limit` are needed.
  const texts = lists
    .flatMap(elements => selectBestWords(elements, limit * 2))
    .map(id => ({ id, cost: model.getCost(history, id) }))
    .sort((left, right) => left.cost - right.cost)
    .map(({ id }) => model.getWordText(id));
  return [...new Set(texts)].slice(0, limit);
}
