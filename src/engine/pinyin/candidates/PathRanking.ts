import type { SearchResources } from '../lattice/ColumnBuilder';
import type { Lattice } from '../lattice/Lattice';
import { countSyllables, type Column } from '../lattice/latticeTypes';
import { LeadingWords } from './LeadingWords';
import {
  createWordPath,
  listSyllableEnds,
  sumPenalties,
  type Path,
} from './paths';
import { SentenceSearch } from './SentenceSearch';

/** Stands in for the cost of ending the clause when a word is typed by itself. */
const LONE_WORD_COST = 5;
/** A word that covers every key precedes the partial words when it costs less than this more than the best path. */
const WHOLE_WORD_MARGIN = 90;
/** Among the partial words, each syllable is worth this much: a common character precedes a very rare word. */
const SYLLABLE_BONUS = 65;
/** For a word that ends where the best path has no syllable boundary, when a whole syllable follows and when none does. */
const OTHER_SPLIT_PENALTY = 15;
const DEAD_END_PENALTY = 80;
/** Keys after a word that are searched for the next syllable. */
const MAX_SYLLABLE_KEY_COUNT = 6;

/** A position in the ranked words of one column. */
interface WordCursor {
  words: LeadingWords;
  rank: number;
  keyCount: number;
  /** Added to the words' costs to compare them with those of other columns. */
  offset: number;
}

/** Orders the readings of one input: first the sentences and words that cover every key, then the partial words. */
export class PathRanking {
  /** Null when no key can be read. */
  readonly bestPath: Path | null = null;
  /** The columns that end at the last readable key. */
  readonly endColumns: Column[] = [];
  /** The number of keys that the latest path covers. */
  keyCount: number;
  private readonly sentences: SentenceSearch;
  private nextSentence: Path | null;
  private readonly cursors: WordCursor[];
  private hasPartialWords = false;
  private isBestPathPending = true;

  constructor(
    private readonly resources: SearchResources,
    private readonly lattice: Lattice,
    private readonly inputKeyCount: number,
  ) {
    this.keyCount = inputKeyCount + 1;
    while (
      this.keyCount > 1 &&
      !this.endColumns.some(({ states }) => states.length > 0)
    ) {
      this.endColumns = lattice.listEndColumns(--this.keyCount);
    }
    const isSpelledExactly = this.endColumns[0].leadingMatches.some(
      match => match.penalty === 0,
    );
    const initialsColumn =
      resources.profile.searchesInitials && !isSpelledExactly
        ? lattice.buildInitialsColumn()
        : null;
    if (initialsColumn !== null && this.keyCount === inputKeyCount) {
      this.endColumns.push(initialsColumn);
    }
    this.sentences = new SentenceSearch(
      this.endColumns,
      resources.model,
      this.keyCount,
    );
    this.nextSentence = this.sentences.findNextPath();
    this.cursors = this.endColumns
      .filter(hasLeadingWords)
      .map(column => this.createCursor(column, this.keyCount, LONE_WORD_COST));
    this.bestPath = this.findWholePath(Infinity);
  }

  findNextPath(): Path | null {
    const { bestPath } = this;
    if (this.isBestPathPending || bestPath === null) {
      this.isBestPathPending = false;
      return bestPath;
    }
    if (!this.hasPartialWords) {
      const path = this.findWholePath(bestPath.cost + WHOLE_WORD_MARGIN);
      if (path !== null) {
        return path;
      }
      this.addPartialWords(bestPath);
    }
    return this.takeWord(Infinity);
  }

  private findWholePath(maxCost: number): Path | null {
    const sentence = this.nextSentence;
    const word = this.takeWord(sentence === null ? maxCost : sentence.cost);
    if (word === null && sentence !== null) {
      this.nextSentence = this.sentences.findNextPath();
    }
    return word ?? sentence;
  }

  /** Takes the best word of all cursors, if it costs less than `maxCost`. */
  private takeWord(maxCost: number): Path | null {
    let bestCursor: WordCursor | null = null;
    let bestArc = null;
    for (const cursor of this.cursors) {
      const arc = cursor.words.getArc(cursor.rank);
      if (arc !== null && arc.cost + cursor.offset < maxCost) {
        maxCost = arc.cost + cursor.offset;
        bestCursor = cursor;
        bestArc = arc;
      }
    }
    if (bestCursor === null || bestArc === null) {
      return null;
    }
    bestCursor.rank++;
    this.keyCount = bestCursor.keyCount;
    return createWordPath(bestArc, maxCost);
  }

  private addPartialWords(bestPath: Path): void {
    const { cursors, lattice } = this;
    this.hasPartialWords = true;
    const bestPenalty = sumPenalties(bestPath);
    for (const cursor of cursors) {
      cursor.offset = -Math.min(cursor.words.minPenalty, bestPenalty);
    }
    const syllableEnds = listSyllableEnds(bestPath);
    for (let keyCount = 1; keyCount < this.keyCount; keyCount++) {
      const column = lattice.getColumn(keyCount);
      if (!hasLeadingWords(column)) {
        continue;
      }
      if (syllableEnds.includes(keyCount)) {
        const cursor = this.createCursor(column, keyCount, 0);
        cursor.offset = -Math.min(cursor.words.minPenalty, bestPenalty);
        cursors.push(cursor);
      } else if (column.leadingMatches[0]?.edge?.isExact) {
        const penalty = this.startsSyllable(keyCount)
          ? OTHER_SPLIT_PENALTY
          : DEAD_END_PENALTY;
        cursors.push(this.createCursor(column, keyCount, penalty));
      }
    }
    for (const cursor of cursors) {
      const arc = cursor.words.getArc(0);
      cursor.offset -=
        arc === null ? 0 : SYLLABLE_BONUS * countSyllables(arc.match);
    }
  }

  private startsSyllable(keyCount: number): boolean {
    const { vertices, vertexIndexes } = this.lattice.graph;
    const start = vertexIndexes[keyCount];
    const lastKeyCount = Math.min(
      keyCount + MAX_SYLLABLE_KEY_COUNT,
      this.inputKeyCount,
    );
    for (let end = keyCount + 1; end <= lastKeyCount; end++) {
      if (
        vertices[vertexIndexes[end]].edges.some(
          edge => edge.isExact && edge.start === start,
        )
      ) {
        return true;
      }
    }
    return false;
  }

  private createCursor(
    column: Column,
    keyCount: number,
    offset: number,
  ): WordCursor {
    const { lexicon, model } = this.resources;
    column.leadingWords ??= new LeadingWords(column, lexicon, model);
    return { words: column.leadingWords, rank: 0, keyCount, offset };
  }
}

function hasLeadingWords({ leadingMatches, leadingArcs }: Column): boolean {
  return leadingMatches.length > 0 || leadingArcs.length > 0;
}
