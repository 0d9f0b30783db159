import { findLowerBound } from '../../../lexicon/findLowerBound';
import { NOT_FOUND } from '../../../lexicon/format';
import { findElement, type LanguageModel } from '../LanguageModel';
import {
  BACKOFF_COST_BIAS,
  COST_BIT_COUNT,
  MAX_STORED_COST,
} from '../modelFormat';
import type { Beam } from './Beam';
import type { Match, State } from './latticeTypes';
import { WORD_BONUS, estimateMinWordCost, type WordScorer } from './WordScorer';

/**
 * Scores the built-in lexicon. The words of a match have consecutive ids, so one binary search finds all of their
 * n-grams after a state, and the other words follow in the order of their unigram costs.
 */
export class RangeScorer implements WordScorer {
  constructor(private readonly model: LanguageModel) {}

  scoreWords(match: Match, beam: Beam): void {
    const { model } = this;
    const {
      nodeWordStarts,
      wordCosts,
      wordBackoffCosts,
      bigrams,
      bigramStarts,
    } = model.sections;
    const { node, nodeEnd, states } = match;
    const firstWordId = nodeWordStarts[node];
    const endWordId = nodeWordStarts[nodeEnd];
    if (firstWordId === endWordId) {
      return;
    }
    const minUnigramCost =
      nodeEnd - node === 1
        ? wordCosts[firstWordId]
        : this.findMinUnigramCost(match);
    const minWordCost = estimateMinWordCost(minUnigramCost);
    const penalty = match.penalty - WORD_BONUS;
    const startElement = firstWordId << COST_BIT_COUNT;
    const endElement = endWordId << COST_BIT_COUNT;

    const stateCount =
      states.length < beam.capacity ? states.length : beam.capacity;
    for (let index = 0; index < stateCount; index++) {
      const state = states[index];
      const pathCost = state.cost + penalty;
      if (pathCost + minWordCost >= beam.maxCost) {
        return;
      }
      const bigramPathCost =
        state.contextIndex === NOT_FOUND
          ? pathCost
          : pathCost + model.getContextBackoffCost(state);
      const { wordId } = state;
      const listEnd = bigramStarts[wordId + 1];
      const start = findLowerBound(
        bigrams,
        bigramStarts[wordId],
        listEnd,
        startElement,
      );
      const end =
        start < listEnd && bigrams[start] < endElement
          ? this.scoreNgrams(match, state, beam, start, listEnd, endElement)
          : start;
      const unigramPathCost =
        bigramPathCost + wordBackoffCosts[wordId] - BACKOFF_COST_BIAS;
      if (unigramPathCost + minUnigramCost < beam.maxCost) {
        this.scoreUnigrams(match, state, beam, unigramPathCost, start, end);
      }
    }
  }

  private findMinUnigramCost({ node, nodeEnd }: Match): number {
    const { nodeWordStarts, wordCosts } = this.model.sections;
    let minCost = MAX_STORED_COST;
    for (; node < nodeEnd; node++) {
      // A node without words starts where the next one does, which can only lower the bound.
      const cost = wordCosts[nodeWordStarts[node]];
      if (cost < minCost) {
        minCost = cost;
      }
    }
    return minCost;
  }

  /** Scores the bigrams from `start` that are below `endElement`, and returns where they end. */
  private scoreNgrams(
    match: Match,
    state: State,
    beam: Beam,
    start: number,
    listEnd: number,
    endElement: number,
  ): number {
    const { bigrams, trigrams, trigramStarts, wordEntries, entryWordIds } =
      this.model.sections;
    const pathCost = state.cost + match.penalty - WORD_BONUS;
    let bigramPathCost = pathCost;
    let trigram = 0;
    let trigramEnd = 0;
    if (state.contextIndex !== NOT_FOUND) {
      bigramPathCost += this.model.getContextBackoffCost(state);
      trigramEnd = trigramStarts[state.contextIndex + 1];
      trigram = findLowerBound(
        trigrams,
        trigramStarts[state.contextIndex],
        trigramEnd,
        bigrams[start] & ~MAX_STORED_COST,
      );
    }
    // Every trigram has a bigram, and both lists are sorted by word.
    let trigramWordId =
      trigram < trigramEnd ? trigrams[trigram] >> COST_BIT_COUNT : NOT_FOUND;
    let bigram = start;
    for (; bigram < listEnd; bigram++) {
      const element = bigrams[bigram];
      if (element >= endElement) {
        break;
      }
      let cost = bigramPathCost + (element & MAX_STORED_COST);
      if (trigram < trigramEnd && element >> COST_BIT_COUNT === trigramWordId) {
        cost = pathCost + (trigrams[trigram++] & MAX_STORED_COST);
        trigramWordId =
          trigram < trigramEnd
            ? trigrams[trigram] >> COST_BIT_COUNT
            : NOT_FOUND;
      }
      if (cost < beam.maxCost) {
        const word = wordEntries[element >> COST_BIT_COUNT];
        beam.addArc({
          cost,
          previous: state,
          wordId: entryWordIds[word],
          isBackoff: false,
          match,
          word,
        });
      }
    }
    return bigram;
  }

  /** Scores the words of `match` that are not among the bigrams `bigramStart`..`bigramEnd`. */
  private scoreUnigrams(
    match: Match,
    state: State,
    beam: Beam,
    pathCost: number,
    bigramStart: number,
    bigramEnd: number,
  ): void {
    const { nodeWordStarts, wordCosts, wordEntries, entryWordIds, bigrams } =
      this.model.sections;
    const { nodeEnd } = match;
    let endWordId = nodeWordStarts[match.node];
    for (let node = match.node; node < nodeEnd; node++) {
      const firstWordId = endWordId;
      endWordId = nodeWordStarts[node + 1];
      for (let wordId = firstWordId; wordId < endWordId; wordId++) {
        const cost = pathCost + wordCosts[wordId];
        if (cost >= beam.maxCost) {
          break;
        }
        if (
          bigramStart === bigramEnd ||
          findElement(bigrams, bigramStart, bigramEnd, wordId) === NOT_FOUND
        ) {
          const word = wordEntries[wordId];
          beam.addArc({
            cost,
            previous: state,
            wordId: entryWordIds[word],
            isBackoff: true,
            match,
            word,
          });
        }
      }
    }
  }
}
