import { getCenter, type PositionedKey } from '../layout/keyGeometry';
import type { Key } from '../layout/Layout';

const EDGE_MARGIN = 8;
const CHARACTER_ITEM_WIDTH = 38;
const WORD_ITEM_WIDTH = 54;

export interface AlternatesMenu {
  /** From left to right. */
  options: readonly string[];
  /** The option nearest to the key, selected until the finger moves. */
  defaultIndex: number;
  left: number;
  itemWidth: number;
}

export function isLetterKey(key: Key): boolean {
  return key.type === 'character' && /^[a-z]$/.test(key.output);
}

/** What a long press offers, the hinted symbol first. */
export function listAlternates(key: Key, isShifted: boolean): string[] {
  const options = [...new Set([key.swipeOutput, ...key.alternates])].filter(
    option => option !== '',
  );
  if (!isShifted || !isLetterKey(key)) {
    return options;
  }
  // The uppercase of ß is two letters.
  return options.map(option =>
    option.length === 1 && option.toUpperCase().length === 1
      ? option.toUpperCase()
      : option,
  );
}

/** The menu starts above the key and extends toward the keyboard's centre. */
export function positionAlternates(
  key: PositionedKey,
  options: readonly string[],
  keysWidth: number,
): AlternatesMenu {
  const preferredWidth = options.some(option => option.length > 1)
    ? WORD_ITEM_WIDTH
    : CHARACTER_ITEM_WIDTH;
  const itemWidth = Math.min(
    preferredWidth,
    (keysWidth - 2 * EDGE_MARGIN) / options.length,
  );
  const centerX = getCenter(key.frame).x;
  const extendsLeft = centerX > keysWidth / 2;
  const defaultIndex = extendsLeft ? options.length - 1 : 0;
  const maxLeft = keysWidth - EDGE_MARGIN - itemWidth * options.length;
  return {
    options: extendsLeft ? [...options].reverse() : options,
    defaultIndex,
    itemWidth,
    left: Math.max(
      EDGE_MARGIN,
      Math.min(centerX - (defaultIndex + 0.5) * itemWidth, maxLeft),
    ),
  };
}

export function getAlternateIndex(
  { options, left, itemWidth }: AlternatesMenu,
  x: number,
): number {
  return Math.max(
    0,
    Math.min(Math.floor((x - left) / itemWidth), options.length - 1),
  );
}
