import type { TouchOffset } from '../InputEngine';

export const FIRST_LETTER_CODE = 'a'.charCodeAt(0);

/** On the lexicon's scale: 25 for each factor of ten of probability. */
export const EDIT_COSTS = {
  minimum: 15,
  omitted: 45,
  omittedDouble: 25,
  omittedSpace: 45,
  extra: 65,
  extraAdjacent: 48,
  extraDouble: 35,
  swap: 35,
  /** For a touch at the centre of the next key; a touch on their common border costs `minimum`. */
  adjacent: 55,
  /** For the next key, when the position of the touch is unknown. */
  unmeasuredAdjacent: 42,
  vowel: 52,
  distant: 80,
  firstLetterSurcharge: 10,
};

const KEY_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
/** In key pitches. */
const ROW_OFFSETS = [0, 0.5, 1.5];
const MAX_ADJACENT_DISTANCE = 1.2;
const BORDER_DISTANCE = 0.5;
const VOWELS = 'aeiou';

const KEY_POSITIONS = new Map(
  KEY_ROWS.flatMap((row, y) =>
    Array.from(row, (key, x) => [key, { x: x + ROW_OFFSETS[y], y }] as const),
  ),
);
const LETTERS = [...KEY_POSITIONS.keys()].sort();

export interface KeyEditCosts {
  /** The cost of each intended letter from a to z. */
  substitutions: readonly number[];
  /** The cost of the key being unintended. */
  extra: number;
}

function measureDistance(
  typed: string,
  intended: string,
  offset = { x: 0, y: 0 },
): number {
  const from = KEY_POSITIONS.get(typed);
  const to = KEY_POSITIONS.get(intended);
  return from && to
    ? Math.hypot(from.x + offset.x - to.x, from.y + offset.y - to.y)
    : Infinity;
}

const ADJACENT_KEYS = new Map(
  LETTERS.map(key => [
    key,
    LETTERS.filter(
      other =>
        other !== key && measureDistance(key, other) <= MAX_ADJACENT_DISTANCE,
    ),
  ]),
);

function getAdjacentCost(
  typed: string,
  intended: string,
  offset: TouchOffset | null,
): number {
  if (offset === null) {
    return EDIT_COSTS.unmeasuredAdjacent;
  }
  const { minimum, adjacent, distant } = EDIT_COSTS;
  const excess = measureDistance(typed, intended, offset) - BORDER_DISTANCE;
  const cost = minimum + ((adjacent - minimum) * excess) / BORDER_DISTANCE;
  return Math.max(minimum, Math.min(cost, distant));
}

function getSubstitutionCosts(
  typed: string,
  offset: TouchOffset | null,
): number[] {
  const costs = new Array<number>(LETTERS.length).fill(EDIT_COSTS.distant);
  const lowerCost = (letter: string, cost: number) => {
    const index = letter.charCodeAt(0) - FIRST_LETTER_CODE;
    costs[index] = Math.min(costs[index], cost);
  };
  if (VOWELS.includes(typed)) {
    Array.from(VOWELS).forEach(vowel => lowerCost(vowel, EDIT_COSTS.vowel));
  }
  ADJACENT_KEYS.get(typed)?.forEach(key =>
    lowerCost(key, getAdjacentCost(typed, key, offset)),
  );
  return costs;
}

function getExtraCost(code: string, index: number): number {
  if (code[index] === code[index - 1]) {
    return EDIT_COSTS.extraDouble;
  }
  const isAdjacent = ADJACENT_KEYS.get(code[index])?.some(
    key => key === code[index - 1] || key === code[index + 1],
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
