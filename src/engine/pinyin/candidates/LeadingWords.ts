import type { Lexicon } from '../../../lexicon/Lexicon';
import { MinHeap } from '../../../lexicon/MinHeap';
import type { LanguageModel } from '../LanguageModel';
import {
  isExactMatch,
  type Arc,
  type Column,
  type Match,
} from '../lattice/latticeTypes';
import { BOUNDARY_WORD_ID } from '../modelFormat';

/** Where no word is spelled exactly, a reading is listed when its penalty is within this of the least one. */
const PENALTY_MARGIN = 20;

interface QueueItem {
  arc: Arc;
  /** The end of the entries that follow `arc.entry` in its node; 0 when the arc comes from the lattice. */
  entryEnd: number;
}

/** The words that the keys up to one column spell, best first. They are ranked on demand and kept for later keys. */
export class LeadingWords {
  /** The least penalty among the words; `Infinity` when there are none. */
  readonly minPenalty: number;
  private readonly rankedArcs: Arc[] = [];
  private readonly queue = new MinHeap<QueueItem>(
    (left, right) => left.arc.cost - right.arc.cost,
  );

  constructor(
    { leadingMatches, leadingArcs }: Column,
    private readonly lexicon: Lexicon,
    model: LanguageModel,
  ) {
    const { nodeEntryStarts, nodeEntryCounts, entryCosts } = lexicon.sections;
    const matches = [...leadingMatches, ...leadingArcs.map(arc => arc.match)];
    this.minPenalty = matches.reduce(
      (penalty, match) => Math.min(penalty, match.penalty),
      Infinity,
    );
    const isListed = (match: Match) =>
      match.penalty <= this.minPenalty + PENALTY_MARGIN || isExactMatch(match);

    for (const arc of leadingArcs) {
      if (isListed(arc.match)) {
        this.queue.push({ arc, entryEnd: 0 });
      }
    }
    for (const match of leadingMatches.filter(isListed)) {
      const [previous] = match.states;
      // The start of a text says little about a word that is typed by itself.
      const contextCost =
        previous.wordId === BOUNDARY_WORD_ID
          ? 0
          : model.getBackoffCost(previous);
      for (let node = match.node; node < match.nodeEnd; node++) {
        const entry = nodeEntryStarts[node];
        if (nodeEntryCounts[node] > 0) {
          const cost = entryCosts[entry] + match.penalty + contextCost;
          this.queue.push({
            arc: { cost, previous, match, entry, word: null },
            entryEnd: entry + nodeEntryCounts[node],
          });
        }
      }
    }
  }

  /** Returns the arc at `rank`, or null past the last one. A word may occur twice. */
  getArc(rank: number): Arc | null {
    const { rankedArcs, queue, lexicon } = this;
    while (rankedArcs.length <= rank) {
      const item = queue.pop();
      if (item === undefined) {
        return null;
      }
      const { arc, entryEnd } = item;
      rankedArcs.push(arc);
      const entry = arc.entry + 1;
      if (entry < entryEnd) {
        const cost =
          arc.cost + lexicon.getCost(entry) - lexicon.getCost(arc.entry);
        queue.push({
          arc: {
            cost,
            previous: arc.previous,
            match: arc.match,
            entry,
            word: null,
          },
          entryEnd,
        });
      }
    }
    return rankedArcs[rank];
  }
}
