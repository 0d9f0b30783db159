import { findLowerBound } from '../../lexicon/findLowerBound';
import {
  NOT_FOUND,
  UNKNOWN_WORD_ID,
  type Sections,
  type UintArray,
} from '../../lexicon/format';
import type { Lexicon } from '../../lexicon/Lexicon';
import {
  BACKOFF_COST_BIAS,
  BOUNDARY_WORD_ID,
  COST_BIT_COUNT,
  MAX_STORED_COST,
} from './modelFormat';
import { WordVectors } from './WordVectors';

/** Characters of the context that are searched for one word. */
const MAX_CONTEXT_WORD_LENGTH = 4;
const CLAUSE_BOUNDARY_PATTERN = /(^|[\n，。？！；：、…,.?!;:]\s*)$/;

/** What the model knows of the words so far. Two histories with equal members predict alike. */
export interface History {
  /** The last word. */
  wordId: number;
  /** The index of the last two words in `contexts`, or `NOT_FOUND` when no trigram continues them. */
  contextIndex: number;
}

/** Returns the index of `wordId` in a sorted list of n-gram elements, or `NOT_FOUND`. */
export function findElement(
  elements: UintArray,
  start: number,
  end: number,
  wordId: number,
): number {
  const index = findLowerBound(elements, start, end, wordId << COST_BIT_COUNT);
  return index < end && elements[index] >> COST_BIT_COUNT === wordId
    ? index
    : NOT_FOUND;
}

function startsWithBoundary(
  elements: UintArray,
  starts: UintArray,
  listIndex: number,
): boolean {
  const start = starts[listIndex];
  return (
    start < starts[listIndex + 1] &&
    elements[start] >> COST_BIT_COUNT === BOUNDARY_WORD_ID
  );
}

/** The backoff trigram model in the built-in Pinyin lexicon. */
export class LanguageModel {
  readonly sections: Sections;
  readonly vectors: WordVectors;

  constructor(readonly lexicon: Lexicon) {
    this.sections = lexicon.sections;
    this.vectors = new WordVectors(lexicon.sections);
  }

  findContextIndex(previousWordId: number, wordId: number): number {
    const { contexts, contextStarts } = this.sections;
    return findElement(
      contexts,
      contextStarts[wordId],
      contextStarts[wordId + 1],
      previousWordId,
    );
  }

  /** The cost of falling back from the trigrams of `history` to its bigrams. */
  getContextBackoffCost({ contextIndex }: History): number {
    return contextIndex === NOT_FOUND
      ? 0
      : (this.sections.contexts[contextIndex] & MAX_STORED_COST) -
          BACKOFF_COST_BIAS;
  }

  /** The cost of falling back from `history` to the unigrams. */
  getBackoffCost(history: History): number {
    return (
      this.getContextBackoffCost(history) +
      this.sections.wordBackoffCosts[history.wordId] -
      BACKOFF_COST_BIAS
    );
  }

  getCost(history: History, wordId: number): number {
    const { bigrams, trigrams, trigramStarts, wordCosts } = this.sections;
    const bigram = this.findBigram(history.wordId, wordId);
    if (bigram === NOT_FOUND) {
      return this.getBackoffCost(history) + wordCosts[wordId];
    }
    const { contextIndex } = history;
    const trigram =
      contextIndex === NOT_FOUND
        ? NOT_FOUND
        : findElement(
            trigrams,
            trigramStarts[contextIndex],
            trigramStarts[contextIndex + 1],
            wordId,
          );
    return trigram === NOT_FOUND
      ? this.getContextBackoffCost(history) +
          (bigrams[bigram] & MAX_STORED_COST)
      : trigrams[trigram] & MAX_STORED_COST;
  }

  /** Equals `getCost(history, BOUNDARY_WORD_ID)`, but needs no search: a boundary is first in its lists. */
  getBoundaryCost(history: History): number {
    const { bigrams, bigramStarts, trigrams, trigramStarts, wordCosts } =
      this.sections;
    const { wordId, contextIndex } = history;
    if (
      contextIndex !== NOT_FOUND &&
      startsWithBoundary(trigrams, trigramStarts, contextIndex)
    ) {
      return trigrams[trigramStarts[contextIndex]] & MAX_STORED_COST;
    }
    return startsWithBoundary(bigrams, bigramStarts, wordId)
      ? this.getContextBackoffCost(history) +
          (bigrams[bigramStarts[wordId]] & MAX_STORED_COST)
      : this.getBackoffCost(history) + wordCosts[BOUNDARY_WORD_ID];
  }

  /** Like `getContextCost`, for a history of one word. */
  getBigramContextCost(previousWordId: number, wordId: number): number {
    const { bigrams, wordCosts, wordBackoffCosts } = this.sections;
    const bigram = this.findBigram(previousWordId, wordId);
    return bigram === NOT_FOUND
      ? wordBackoffCosts[previousWordId] - BACKOFF_COST_BIAS
      : (bigrams[bigram] & MAX_STORED_COST) - wordCosts[wordId];
  }

  /** How much `history` raises the cost of `wordId` over its unigram cost; negative when it predicts the word. */
  getContextCost(history: History, wordId: number): number {
    return wordId === UNKNOWN_WORD_ID
      ? this.getBackoffCost(history)
      : this.getCost(history, wordId) - this.sections.wordCosts[wordId];
  }

  /** The unigram cost of an entry of the model's own lexicon, with its reading's share. */
  getEntryUnigramCost(entry: number): number {
    const { lexicon } = this;
    const wordId = lexicon.getWordId(entry);
    const { wordCosts, wordEntries } = this.sections;
    return (
      wordCosts[wordId] +
      lexicon.getCost(entry) -
      lexicon.getCost(wordEntries[wordId])
    );
  }

  getWordText(wordId: number): string {
    return this.lexicon.getText(this.sections.wordEntries[wordId]);
  }

  findWordId(text: string): number {
    const [entry] = this.lexicon.findEntriesByText(text);
    return entry === undefined
      ? UNKNOWN_WORD_ID
      : this.lexicon.getWordId(entry);
  }

  /** Returns the history after `context`, from its last two words. */
  findHistory(context: string): History {
    const [wordId, length] = this.findLastWord(context);
    const [previousWordId] = this.findLastWord(
      context.slice(0, context.length - length),
    );
    return {
      wordId,
      contextIndex: this.findContextIndex(previousWordId, wordId),
    };
  }

  private findBigram(previousWordId: number, wordId: number): number {
    const { bigrams, bigramStarts } = this.sections;
    return findElement(
      bigrams,
      bigramStarts[previousWordId],
      bigramStarts[previousWordId + 1],
      wordId,
    );
  }

  /** Returns the longest word that ends `text`, unless the model prefers it split in two. */
  private findLastWord(text: string): [wordId: number, length: number] {
    if (CLAUSE_BOUNDARY_PATTERN.test(text)) {
      return [BOUNDARY_WORD_ID, 0];
    }
    let lastWordId = UNKNOWN_WORD_ID;
    let lastLength = 0;
    const maxLength = Math.min(text.length, MAX_CONTEXT_WORD_LENGTH);
    for (let length = 1; length <= maxLength; length++) {
      const wordId = this.findWordId(text.slice(-length));
      const headId = this.findWordId(text.slice(-length, -lastLength));
      if (
        wordId !== UNKNOWN_WORD_ID &&
        !this.isSplitLikelier(wordId, headId, lastWordId)
      ) {
        lastWordId = wordId;
        lastLength = length;
      }
    }
    return [lastWordId, lastLength];
  }

  /** The model's corpus has 一个 as two words, so 个 predicts far better than 一个 does. */
  private isSplitLikelier(
    wordId: number,
    headId: number,
    tailId: number,
  ): boolean {
    const { wordCosts } = this.sections;
    return (
      headId !== UNKNOWN_WORD_ID &&
      wordCosts[headId] +
        this.getCost({ wordId: headId, contextIndex: NOT_FOUND }, tailId) <
        wordCosts[wordId]
    );
  }
}
