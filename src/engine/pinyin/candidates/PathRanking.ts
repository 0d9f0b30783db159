import type { Lattice } from '../lattice/Lattice';
import {
  countSyllables,
  hasLeadingWords,
  type Column,
  type SearchResources,
} from '../lattice/latticeTypes';
import { LeadingWords } from './LeadingWords';
import { PathList } from './PathList';
import { listSyllableEnds, sumPenalties, type Path } from './paths';
import type { WordReader } from './WordReader';

/** Further sentences would push the words, with which the user can fix the first one, out of sight. */
const MAX_SENTENCE_COUNT = 5;
/** A sentence is offered when it is within a margin of the best one: so much a key, up to a limit. */
const SENTENCE_MARGIN_PER_KEY = 3.5;
const MAX_SENTENCE_MARGIN = 50;
/** A few keys are seldom a whole clause, so the cost of ending the clause is capped by their number. */
const MAX_END_COST_PER_KEY = 4;

/** Stands in for the cost of ending the clause when a word is typed by itself. */
const LONE_WORD_COST = 5;
/** A word that covers every key precedes the partial words when it costs less than this more than the best path. */
const WHOLE_WORD_MARGIN = 75;
/** Among the partial words, each syllable is worth this much: a common character precedes a very rare word. */
const SYLLABLE_BONUS = 65;
/** For a word that ends inside a syllable of the best path, when a whole syllable follows it and when none does. */
const OTHER_SPLIT_PENALTY = 15;
const DEAD_END_PENALTY = 80;

/** A position in the ranked words of one column. */
interface WordCursor {
  words: LeadingWords;
  rank: number;
  /** The word at `rank`. */
  path: Path | null;
  keyCount: number;
  /** Added to the words' costs to compare them with those of other columns. */
  offset: number;
}

/** Whether `path` is one syllable that the keys spell or start to spell. */
function isTypedSyllable(
  { previous, arc: { match } }: Path,
  completions: Column,
): boolean {
  return (
    previous === null &&
    countSyllables(match) === 1 &&
    (match.penalty === 0 || completions.leadingMatches.includes(match))
  );
}

/** Orders the readings of one input: first the sentences and words that cover every key, then the partial words. */
export class PathRanking {
  readonly bestPath: Path | null;
  readonly syllableEnds: readonly number[];
  private readonly sentences: PathList;
  private readonly cursors: WordCursor[] = [];
  private sentenceRank = 0;
  private maxSentenceCost = Infinity;
  private hasPartialWords = false;

  /** `endColumns` end after `keyCount` keys. From then on `keyCount` is that of the latest path. */
  constructor(
    private readonly resources: SearchResources,
    private readonly lattice: Lattice,
    private readonly reader: WordReader,
    endColumns: readonly Column[],
    public keyCount: number,
  ) {
    const margin = Math.min(
      keyCount * SENTENCE_MARGIN_PER_KEY,
      MAX_SENTENCE_MARGIN,
    );
    this.sentences = new PathList(reader);
    for (const column of endColumns) {
      this.addSentences(column, margin);
      if (hasLeadingWords(column)) {
        this.cursors.push(this.createCursor(column, keyCount, LONE_WORD_COST));
      }
    }
    const cheapestPath = this.takeWholePath(Infinity);
    this.bestPath =
      cheapestPath &&
      this.preferTypedSyllable(
        cheapestPath,
        lattice.getCompletionColumn(keyCount),
      );
    this.syllableEnds =
      this.bestPath === null ? [] : listSyllableEnds(this.bestPath);
    this.maxSentenceCost = (cheapestPath?.cost ?? 0) + margin;
  }

  /** Returns the paths after `bestPath`. */
  findNextPath(): Path | null {
    const { bestPath } = this;
    if (!this.hasPartialWords && bestPath !== null) {
      const path = this.takeWholePath(bestPath.cost + WHOLE_WORD_MARGIN);
      if (path !== null) {
        return path;
      }
      this.addPartialWords(sumPenalties(bestPath));
    }
    return this.takeWord(Infinity);
  }

  /**
   * Keys that spell one syllable give that syllable first, which no choice of penalties achieves: `si` with fuzzy
   * s-sh gives 四 before 是, and `zh` gives 这 before 之后.
   */
  private preferTypedSyllable(path: Path, completions: Column): Path {
    const { match } = path.arc;
    if (path.previous !== null || match.penalty === 0 || !match.edge?.isExact) {
      return path;
    }
    const [{ words }] = this.cursors;
    const typedPath =
      words.minPenalty === 0
        ? words.findUnpenalizedPath()
        : this.sentences.getPath(0);
    if (typedPath === null || !isTypedSyllable(typedPath, completions)) {
      return path;
    }
    this.sentenceRank = 0;
    this.cursors.forEach(cursor => {
      cursor.rank = 0;
      cursor.path = cursor.words.getPath(0);
    });
    return typedPath;
  }

  private addSentences({ states }: Column, margin: number): void {
    const { model } = this.resources;
    const maxEndCost = this.keyCount * MAX_END_COST_PER_KEY;
    let maxCost = this.maxSentenceCost;
    for (
      let index = 0, count = states.length;
      index < count && states[index].cost < maxCost;
      index++
    ) {
      const state = states[index];
      // In Hermes a comparison costs a fraction of a call to `Math.min`.
      const boundaryCost = model.getBoundaryCost(state);
      const endCost = boundaryCost < maxEndCost ? boundaryCost : maxEndCost;
      if (state.cost + endCost + margin < maxCost) {
        maxCost = state.cost + endCost + margin;
      }
      this.sentences.addArcs(state.arcs, endCost, maxCost);
    }
    this.maxSentenceCost = maxCost;
  }

  private takeWholePath(maxWordCost: number): Path | null {
    const sentence =
      this.sentenceRank < MAX_SENTENCE_COUNT
        ? this.sentences.getPath(this.sentenceRank)
        : null;
    if (sentence === null || sentence.cost >= this.maxSentenceCost) {
      return this.takeWord(maxWordCost);
    }
    const word = this.takeWord(sentence.cost);
    if (word === null) {
      this.sentenceRank++;
    }
    return word ?? sentence;
  }

  /** Takes the best word of all cursors, if it costs less than `maxCost`. */
  private takeWord(maxCost: number): Path | null {
    const { cursors } = this;
    let bestCursor: WordCursor | null = null;
    for (let index = 0, count = cursors.length; index < count; index++) {
      const cursor = cursors[index];
      const { path } = cursor;
      if (path !== null && path.cost + cursor.offset < maxCost) {
        maxCost = path.cost + cursor.offset;
        bestCursor = cursor;
      }
    }
    if (bestCursor === null) {
      return null;
    }
    this.keyCount = bestCursor.keyCount;
    const { path, words } = bestCursor;
    bestCursor.path = words.getPath(++bestCursor.rank);
    return path;
  }

  /** A penalty that the best path pays too does not count against a word. */
  private addPartialWords(bestPenalty: number): void {
    const { cursors, lattice } = this;
    this.hasPartialWords = true;
    for (const cursor of cursors) {
      cursor.offset = -Math.min(cursor.words.minPenalty, bestPenalty);
    }
    const endKeyCount = Math.min(this.keyCount, lattice.maxLeadingKeyCount + 1);
    for (let keyCount = 1; keyCount < endKeyCount; keyCount++) {
      const column = lattice.getColumn(keyCount);
      if (!hasLeadingWords(column)) {
        continue;
      }
      if (this.syllableEnds.includes(keyCount)) {
        const cursor = this.createCursor(column, keyCount, 0);
        cursor.offset = -Math.min(cursor.words.minPenalty, bestPenalty);
        cursors.push(cursor);
      } else if (column.leadingMatches[0]?.edge?.isExact) {
        const penalty = lattice.graph.startsExactSyllable(keyCount)
          ? OTHER_SPLIT_PENALTY
          : DEAD_END_PENALTY;
        cursors.push(this.createCursor(column, keyCount, penalty));
      }
    }
    for (const cursor of cursors) {
      cursor.offset -= SYLLABLE_BONUS * cursor.words.syllableCount;
    }
  }

  private createCursor(
    column: Column,
    keyCount: number,
    offset: number,
  ): WordCursor {
    const words = (column.leadingWords ??= new LeadingWords(
      column,
      this.resources,
      this.reader,
    ));
    return { words, rank: 0, path: words.getPath(0), keyCount, offset };
  }
}
