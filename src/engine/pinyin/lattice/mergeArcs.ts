import { NOT_FOUND } from '../../../lexicon/format';
import type { LanguageModel } from '../LanguageModel';
import { FIRST_WORD_ID } from '../modelFormat';
import type { Beam } from './Beam';
import type { Arc, SearchResources, State } from './latticeTypes';

/** The weight of a word's affinity with the word before it, when the two form no bigram. */
const BACKOFF_AFFINITY_WEIGHT = 0.45;
/** The weights of the affinity and of the bigram with the word before that one. */
const SKIP_AFFINITY_WEIGHT = 0.12;
const SKIP_BIGRAM_WEIGHT = 0.27;

/** The terms of the model that are too slow for every word, so that only the arcs of the beam get them. */
function computeAffinityCost(
  { previous, wordId, isBackoff }: Arc,
  model: LanguageModel,
): number {
  if (wordId < FIRST_WORD_ID || previous.wordId < FIRST_WORD_ID) {
    return 0;
  }
  let cost = isBackoff
    ? BACKOFF_AFFINITY_WEIGHT *
      model.vectors.getAffinityCost(previous.wordId, wordId)
    : 0;
  const skippedId =
    previous.arcs.length > 0 ? previous.arcs[0].previous.wordId : NOT_FOUND;
  if (skippedId >= FIRST_WORD_ID) {
    cost +=
      SKIP_AFFINITY_WEIGHT * model.vectors.getAffinityCost(skippedId, wordId) +
      SKIP_BIGRAM_WEIGHT * model.getBigramContextCost(skippedId, wordId);
  }
  return cost;
}

/** Drops the arcs that the beam's best has left behind, completes the costs of the others, and sorts them again. Returns their count. */
function rescoreArcs(beam: Beam, model: LanguageModel): number {
  const { arcs } = beam;
  const maxCost = beam.getRetainedCost();
  let count = 0;
  for (
    const end = beam.arcCount;
    count < end && arcs[count].cost <= maxCost;
    count++
  ) {
    const arc = arcs[count];
    const cost = arc.cost + computeAffinityCost(arc, model);
    arc.cost = cost;
    let index = count;
    for (; index > 0 && arcs[index - 1].cost > cost; index--) {
      arcs[index] = arcs[index - 1];
    }
    arcs[index] = arc;
  }
  return count;
}

/** Groups the arcs of `beam` by the history that they lead to, best first. */
export function mergeArcs(
  beam: Beam,
  { model, profile }: SearchResources,
): State[] {
  const { arcs } = beam;
  const arcCount = rescoreArcs(beam, model);
  const states: State[] = [];
  let stateCount = 0;
  for (let arcIndex = 0; arcIndex < arcCount; arcIndex++) {
    const arc = arcs[arcIndex];
    const { wordId, cost } = arc;
    const contextIndex = arc.isBackoff
      ? NOT_FOUND
      : model.findContextIndex(arc.previous.wordId, wordId);
    let index = 0;
    while (
      index < stateCount &&
      (states[index].wordId !== wordId ||
        states[index].contextIndex !== contextIndex)
    ) {
      index++;
    }
    if (index < stateCount) {
      states[index].arcs.push(arc);
    } else if (stateCount < profile.stateCount) {
      states[stateCount++] = {
        wordId,
        contextIndex,
        cost,
        arcs: [arc],
        paths: null,
      };
    }
  }
  return states;
}
