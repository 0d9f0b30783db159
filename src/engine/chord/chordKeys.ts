export type KeyboardHalf = 'left' | 'right';

/** What one thumb contributes to a chord. The keys are equal after a tap or a slide back. */
export interface ThumbStroke {
  startKey: string;
  endKey: string;
}

/** The character keys of the orthogonal layout. Delete takes the last position of the right half. */
export const CHORD_KEY_ROWS: readonly Record<KeyboardHalf, string>[] = [
  { left: 'qwert', right: 'yuiop' },
  { left: 'asdfg', right: "hjkl'" },
  { left: 'zxcvb', right: 'nm,.' },
];

export const KEYBOARD_HALVES: readonly KeyboardHalf[] = ['left', 'right'];

/** A thumb contributes the key that it lands on and the key that it ends on. */
export const MAX_KEYS_PER_HALF = 2;

export function getKeyHalf(key: string): KeyboardHalf | null {
  return (
    KEYBOARD_HALVES.find(half =>
      CHORD_KEY_ROWS.some(row => key.length === 1 && row[half].includes(key)),
    ) ?? null
  );
}

/** In the order of the layout. */
export function getKeysInHalf(
  keys: readonly string[],
  half: KeyboardHalf,
): string[] {
  return CHORD_KEY_ROWS.flatMap(row => Array.from(row[half])).filter(key =>
    keys.includes(key),
  );
}

/** The sorted set of the strokes' keys. */
export function getChordKeys(strokes: readonly ThumbStroke[]): string[] {
  const keys = strokes.flatMap(stroke => [stroke.startKey, stroke.endKey]);
  return [...new Set(keys)].sort();
}

/** Equal for equal sets of keys. */
export function getChordId(keys: Iterable<string>): string {
  return [...keys].sort().join('');
}

/** The key at the same position of the other half; the empty string opposite Delete. */
export function getMirroredKey(key: string): string {
  const row = CHORD_KEY_ROWS.find(({ left, right }) =>
    (left + right).includes(key),
  );
  if (row === undefined) {
    throw new RangeError(`getMirroredKey: key "${key}" is not on the layout`);
  }
  const rowKeys = row.left + row.right;
  return rowKeys.charAt(2 * row.left.length - 1 - rowKeys.indexOf(key));
}
