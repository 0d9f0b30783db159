import type { Lexicon } from '../../../lexicon/Lexicon';
import type { LanguageModel } from '../LanguageModel';
import type { Beam } from './Beam';
import type { Match } from './latticeTypes';
import { WORD_BONUS, estimateMinWordCost, type WordScorer } from './WordScorer';

/** The entries of one node that are scored, when a match has one node and when it has several. */
const SINGLE_NODE_ENTRY_COUNT = 16;
const SIBLING_NODE_ENTRY_COUNT = 2;

/** Scores an imported lexicon: each entry's own cost, adjusted by the language model where that knows the word. */
export class EntryScorer implements WordScorer {
  constructor(
    private readonly lexicon: Lexicon,
    private readonly model: LanguageModel,
  ) {}

  scoreWords(match: Match, beam: Beam): void {
    const { nodeEntryStarts, nodeEntryCounts, entryCosts } =
      this.lexicon.sections;
    const maxCount =
      match.nodeEnd - match.node === 1
        ? SINGLE_NODE_ENTRY_COUNT
        : SIBLING_NODE_ENTRY_COUNT;
    const pathCost = match.states[0].cost + match.penalty;
    for (let node = match.node; node < match.nodeEnd; node++) {
      const start = nodeEntryStarts[node];
      const end = start + Math.min(nodeEntryCounts[node], maxCount);
      for (
        let entry = start;
        entry < end &&
        pathCost + estimateMinWordCost(entryCosts[entry]) < beam.maxCost;
        entry++
      ) {
        this.scoreEntry(match, entry, beam);
      }
    }
  }

  private scoreEntry(match: Match, entry: number, beam: Beam): void {
    const entryCost = this.lexicon.getCost(entry);
    const wordId = this.lexicon.getWordId(entry);
    const minWordCost = estimateMinWordCost(entryCost);
    for (const state of match.states) {
      const pathCost = state.cost + match.penalty - WORD_BONUS;
      if (pathCost + minWordCost >= beam.maxCost) {
        return;
      }
      const contextCost = this.model.getContextCost(state, wordId);
      const cost = pathCost + Math.max(0, entryCost + contextCost);
      if (cost < beam.maxCost) {
        const isBackoff = contextCost === this.model.getBackoffCost(state);
        beam.addArc({
          cost,
          previous: state,
          wordId,
          isBackoff,
          match,
          word: entry,
        });
      }
    }
  }
}
