import { NOT_FOUND, ROOT_NODE } from '../../lexicon/format';
import type { Lexicon } from '../../lexicon/Lexicon';
import type { TouchOffset } from '../InputEngine';
import { OFFENSIVE_WORD_ID } from './englishFormat';
import { EDIT_COSTS, FIRST_LETTER_CODE, getEditCosts } from './editCosts';

/** Words of up to this length get one edit; longer ones get two. */
const MAX_SINGLE_EDIT_LENGTH = 4;
const MAX_TOTAL_EDIT_COST = 105;
/** Corrections that are this much worse than the best one are not worth showing. */
const RESULT_COST_MARGIN = 30;

/** Returns the edit cost of each entry that is mistyped as `code`, which holds only the letters a to z. */
export function searchCorrections(
  lexicon: Lexicon,
  code: string,
  touchOffsets: readonly (TouchOffset | null)[],
  initialCostLimit: number,
): Map<number, number> {
  const { nodeChildStarts, nodeSymbols, nodeBestCosts } = lexicon.sections;
  const keyCosts = getEditCosts(code, touchOffsets);
  const editCosts = new Map<number, number>();
  let costLimit = initialCostLimit;

  function collectEntries(node: number, editCost: number): void {
    const { start, end } = lexicon.getNodeEntries(node);
    for (let index = start; index < end; index++) {
      const cost = lexicon.getCost(index) + editCost;
      if (
        cost <= costLimit &&
        editCost < (editCosts.get(index) ?? Infinity) &&
        lexicon.getWordId(index) !== OFFENSIVE_WORD_ID
      ) {
        editCosts.set(index, editCost);
        costLimit = Math.min(costLimit, cost + RESULT_COST_MARGIN);
      }
    }
  }

  /** Matches the keys from `index` on, below `node`, with exactly `editCount` further edits. */
  function searchNode(
    node: number,
    index: number,
    editCost: number,
    editCount: number,
  ): void {
    if (
      node === NOT_FOUND ||
      editCost > MAX_TOTAL_EDIT_COST ||
      editCost + nodeBestCosts[node] + editCount * EDIT_COSTS.minimum >
        costLimit
    ) {
      return;
    }
    if (index < code.length) {
      const child = lexicon.findChild(node, code.charCodeAt(index));
      searchNode(child, index + 1, editCost, editCount);
    } else if (editCount === 0) {
      collectEntries(node, editCost);
    }
    if (editCount > 0) {
      const surcharge = index === 0 ? EDIT_COSTS.firstLetterSurcharge : 0;
      searchEdits(node, index, editCost + surcharge, editCount - 1);
    }
  }

  function searchEdits(
    node: number,
    index: number,
    editCost: number,
    editCount: number,
  ): void {
    const costs = index < code.length ? keyCosts[index] : null;
    const typedSymbol = code.charCodeAt(index);
    const nodeLimit = costLimit - editCost - EDIT_COSTS.minimum;
    const childEnd = nodeChildStarts[node + 1];
    for (let child = nodeChildStarts[node]; child < childEnd; child++) {
      if (nodeBestCosts[child] > nodeLimit) {
        continue;
      }
      const symbol = nodeSymbols[child];
      const omissionCost =
        symbol === nodeSymbols[node]
          ? EDIT_COSTS.omittedDouble
          : EDIT_COSTS.omitted;
      searchNode(child, index, editCost + omissionCost, editCount);
      if (costs === null || symbol === typedSymbol) {
        continue;
      }
      const substitutionCost = costs.substitutions[symbol - FIRST_LETTER_CODE];
      searchNode(child, index + 1, editCost + substitutionCost, editCount);
      if (symbol === code.charCodeAt(index + 1)) {
        const swapped = lexicon.findChild(child, typedSymbol);
        searchNode(swapped, index + 2, editCost + EDIT_COSTS.swap, editCount);
      }
    }
    if (costs !== null) {
      searchNode(node, index + 1, editCost + costs.extra, editCount);
    }
  }

  // One edit first: its results lower the limit that prunes the much larger search for two.
  searchNode(ROOT_NODE, 0, 0, 1);
  if (code.length > MAX_SINGLE_EDIT_LENGTH) {
    searchNode(ROOT_NODE, 0, 0, 2);
  }
  return editCosts;
}
