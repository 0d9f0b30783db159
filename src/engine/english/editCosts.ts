import type { TouchOffset } from '../InputEngine';
import {
  getNeighbors,
  getSubstitutionPenalty,
} from '../pinyin/graph/substitutions';

export const FIRST_LETTER_CODE = 'a'.charCodeAt(0);

/** On the lexicon's scale: 25 for each factor of ten of probability. */
export const EDIT_COSTS = {
  minimum: 19,
  omitted: 45,
  omittedDouble: 25,
  omittedSpace: 45,
  extra: 65,
  extraAdjacent: 48,
  extraDouble: 35,
  swap: 35,
  vowel: 52,
  distant: 80,
  firstLetterSurcharge: 10,
};

/** An English word is corrected only when it is invalid, so a neighbouring key costs less than it does in Pinyin. */
const NEIGHBOR_PENALTY_SCALE = 0.6;
const LETTER_COUNT = 26;
const VOWELS = 'aeiou';

interface KeyEditCosts {
  /** The cost of each intended letter from a to z. */
  substitutions: readonly number[];
  /** The cost of the key being unintended. */
  extra: number;
}

function getSubstitutionCosts(
  typed: string,
  offset: TouchOffset | null,
): number[] {
  const costs = new Array<number>(LETTER_COUNT).fill(EDIT_COSTS.distant);
  const lowerCost = (letter: string, cost: number) => {
    const index = letter.charCodeAt(0) - FIRST_LETTER_CODE;
    costs[index] = Math.min(costs[index], cost);
  };
  if (VOWELS.includes(typed)) {
    Array.from(VOWELS).forEach(vowel => lowerCost(vowel, EDIT_COSTS.vowel));
  }
  for (const neighbor of getNeighbors(typed)) {
    lowerCost(
      neighbor.key,
      NEIGHBOR_PENALTY_SCALE * getSubstitutionPenalty(neighbor, offset),
    );
  }
  return costs;
}

function getExtraCost(code: string, index: number): number {
  if (code[index] === code[index - 1]) {
    return EDIT_COSTS.extraDouble;
  }
  const isAdjacent = getNeighbors(code[index]).some(
    ({ key }) => key === code[index - 1] || key === code[index + 1],
  );
  return isAdjacent ? EDIT_COSTS.extraAdjacent : EDIT_COSTS.extra;
}

/** One element for each letter of `code`. */
export function getEditCosts(
  code: string,
  touchOffsets: readonly (TouchOffset | null)[],
): KeyEditCosts[] {
  return Array.from(code, (letter, index) => ({
    substitutions: getSubstitutionCosts(letter, touchOffsets[index] ?? null),
    extra: getExtraCost(code, index),
  }));
}
