import { NOT_FOUND, UNKNOWN_WORD_ID } from '../../../lexicon/format';
import type { Lexicon } from '../../../lexicon/Lexicon';
import { MinHeap } from '../../../lexicon/MinHeap';
import {
  countSyllables,
  isExactMatch,
  isInitialState,
  type Arc,
  type Column,
  type Match,
  type SearchResources,
} from '../lattice/latticeTypes';
import { FIRST_WORD_ID } from '../modelFormat';
import { createPath, type Path } from './paths';
import type { WordReader } from './WordReader';

/** Where no word is spelled exactly, a reading is listed when its penalty is within this of the least one. */
const PENALTY_MARGIN = 20;
/** A word of several syllables that costs less than this is listed under any reading: 香港 for `xiangang`. */
const COMMON_WORD_COST = 105;

/** An arc of the lattice, the entries `entry`..`entryEnd` of one node or, when `entry` is `NOT_FOUND`, a whole match. */
interface QueueItem {
  cost: number;
  match: Match;
  arc: Arc | null;
  entry: number;
  entryEnd: number;
}

function compareCosts(left: QueueItem, right: QueueItem): number {
  return left.cost - right.cost;
}

/** The words that the keys up to one column spell, best first. They are ranked on demand and kept for later keys. */
export class LeadingWords {
  /** The least penalty among the words. */
  readonly minPenalty: number;
  /** The length of the best word; 0 when there is none. */
  readonly syllableCount: number;
  private readonly paths: Path[] = [];
  private readonly queue = new MinHeap<QueueItem>(compareCosts);
  private readonly lexicon: Lexicon;
  private readonly contextCost: number;

  constructor(
    { states, leadingMatches, leadingArcs }: Column,
    { lexicon, model }: SearchResources,
    private readonly reader: WordReader,
  ) {
    this.lexicon = lexicon;
    let minPenalty = Infinity;
    for (const { penalty } of leadingMatches) {
      minPenalty = Math.min(minPenalty, penalty);
    }
    for (const { match } of leadingArcs) {
      minPenalty = Math.min(minPenalty, match.penalty);
    }
    this.minPenalty = minPenalty;
    const history = (leadingMatches[0] ?? leadingArcs[0].match).states[0];
    // The start of a clause says little about a word that is typed by itself, so it then ranks by frequency alone.
    const hasContext = history.wordId >= FIRST_WORD_ID;
    const contextArcs = hasContext
      ? states
          .flatMap(state => state.arcs)
          .filter(arc => isInitialState(arc.previous))
      : [];
    for (const arc of leadingArcs.concat(contextArcs)) {
      if (this.isListed(arc.match)) {
        this.queue.push({
          cost: arc.cost,
          match: arc.match,
          arc,
          entry: 0,
          entryEnd: 0,
        });
      }
    }
    this.contextCost = hasContext ? model.getBackoffCost(history) : 0;
    for (const match of leadingMatches) {
      if (this.isListed(match)) {
        this.queueMatch(match);
      } else if (countSyllables(match) > 1) {
        this.queueEntries(match, COMMON_WORD_COST);
      }
    }
    const bestPath = this.getPath(0);
    this.syllableCount =
      bestPath === null ? 0 : countSyllables(bestPath.arc.match);
  }

  /** Returns the word at `rank`, or null past the last one. A word may occur twice. */
  getPath(rank: number): Path | null {
    const { paths } = this;
    while (paths.length <= rank) {
      const { queue, lexicon } = this;
      const item = queue.pop();
      if (item === undefined) {
        return null;
      }
      const { cost, match, entry } = item;
      if (entry === NOT_FOUND) {
        this.queueEntries(match, Infinity);
        continue;
      }
      const arc = item.arc ?? {
        cost,
        previous: match.states[0],
        wordId: UNKNOWN_WORD_ID,
        isBackoff: true,
        match,
        word: entry,
      };
      paths.push(createPath(null, arc, this.reader.readWord(arc), cost));
      if (++item.entry < item.entryEnd) {
        item.cost += lexicon.getCost(item.entry) - lexicon.getCost(entry);
        queue.push(item);
      }
    }
    return paths[rank];
  }

  findUnpenalizedPath(): Path | null {
    for (let rank = 0; ; rank++) {
      const path = this.getPath(rank);
      if (path === null || path.arc.match.penalty === 0) {
        return path;
      }
    }
  }

  private isListed(match: Match): boolean {
    return (
      match.penalty <= this.minPenalty + PENALTY_MARGIN || isExactMatch(match)
    );
  }

  /** Initials match hundreds of nodes, so a match's entries are queued only when its best one may be due. */
  private queueMatch(match: Match): void {
    const { nodeBestCosts } = this.lexicon.sections;
    let bestCost = Infinity;
    for (let node = match.node; node < match.nodeEnd; node++) {
      bestCost =
        nodeBestCosts[node] < bestCost ? nodeBestCosts[node] : bestCost;
    }
    const cost = bestCost + match.penalty + this.contextCost;
    this.queue.push({ cost, match, arc: null, entry: NOT_FOUND, entryEnd: 0 });
  }

  /** With a finite `maxCost`, only the best entry of each node is queued, if it costs less. */
  private queueEntries(match: Match, maxCost: number): void {
    const { nodeEntryStarts, nodeEntryCounts, entryCosts } =
      this.lexicon.sections;
    for (let node = match.node; node < match.nodeEnd; node++) {
      const entry = nodeEntryStarts[node];
      if (nodeEntryCounts[node] > 0 && entryCosts[entry] < maxCost) {
        const entryEnd =
          entry + (maxCost === Infinity ? nodeEntryCounts[node] : 1);
        this.queue.push({
          cost: entryCosts[entry] + match.penalty + this.contextCost,
          match,
          arc: null,
          entry,
          entryEnd,
        });
      }
    }
  }
}
