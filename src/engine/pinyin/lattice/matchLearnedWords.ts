import { NOT_FOUND } from '../../../lexicon/format';
import type { Edge } from '../graph/graphTypes';
import type { LearnedWords, RecentWord } from '../learning/LearnedWords';
import type { Beam } from './Beam';
import { UNPRUNED, isInitialState, type Arc, type Match } from './latticeTypes';
import { MIN_WORD_COST, WORD_BONUS } from './WordScorer';

/** The states after which a learned word is scored. */
const MAX_STATE_COUNT = 3;
/** An arc that gains less would only take the room of another beside the lexicon's arc for the same word. */
const MIN_GAIN = 8;

function scoreLearnedWord(
  learnedWords: LearnedWords,
  match: Match,
  word: RecentWord,
  beam: Beam,
  leadingArcs: Arc[],
): void {
  const { states, penalty } = match;
  const isLeading = isInitialState(states[0]);
  for (
    let index = 0;
    index < states.length && index < MAX_STATE_COUNT;
    index++
  ) {
    const previous = states[index];
    const pathCost = previous.cost + penalty - WORD_BONUS;
    if (!isLeading && pathCost + MIN_WORD_COST >= beam.maxCost) {
      return;
    }
    const { cost, gain, isBackoff } = learnedWords.scoreWord(previous, word);
    const arc = {
      cost: pathCost + cost,
      previous,
      wordId: word.wordId,
      isBackoff,
      match,
      word,
    };
    if (arc.cost < beam.maxCost && gain >= MIN_GAIN) {
      beam.addArc(arc);
    }
    if (isLeading) {
      leadingArcs.push(arc);
    }
  }
}

/**
 * Extends `prefix`, a match in the trie of learned words, by `edge`. Adds the words to `beam`, the matches that can
 * go on to `prefixes`, and the arcs from the first key to `leadingArcs` whether or not the beam has room for them.
 */
export function matchLearnedWords(
  learnedWords: LearnedWords,
  prefix: Match,
  edge: Edge,
  beam: Beam,
  prefixes: Match[],
  leadingArcs: Arc[],
): void {
  const { states } = prefix;
  const penalty = prefix.penalty + edge.penalty;
  const minCost =
    prefix.minCost === UNPRUNED && edge.isExact
      ? UNPRUNED
      : states[0].cost + penalty + MIN_WORD_COST;
  if (minCost >= beam.maxCost) {
    return;
  }
  for (const { start, end } of edge.syllables) {
    for (let syllableId = start; syllableId < end; syllableId++) {
      const node = learnedWords.findChild(prefix.node, syllableId);
      if (node === NOT_FOUND) {
        continue;
      }
      const match = {
        node,
        nodeEnd: node + 1,
        states,
        penalty,
        minCost,
        previous: prefix,
        edge,
      };
      if (learnedWords.hasChildren(node)) {
        prefixes.push(match);
      }
      for (const word of learnedWords.getWords(node)) {
        scoreLearnedWord(learnedWords, match, word, beam, leadingArcs);
      }
    }
  }
}
