import type { ChordMapping } from '../../storage/models';
import {
  KEYBOARD_HALVES,
  MAX_KEYS_PER_HALF,
  getChordId,
  getKeyHalf,
  getKeysInHalf,
} from './chordKeys';

export type ChordKeysError = 'tooFewKeys' | 'unplayable' | 'alreadyMapped';

/** Why `keys` cannot be saved beside the user's `otherMappings`, or null. Overriding a scheme's chord is allowed. */
export function checkChordKeys(
  keys: readonly string[],
  otherMappings: readonly Pick<ChordMapping, 'keys'>[],
): ChordKeysError | null {
  if (keys.length < 2) {
    return 'tooFewKeys';
  }
  if (
    keys.some(key => getKeyHalf(key) === null) ||
    KEYBOARD_HALVES.some(
      half => getKeysInHalf(keys, half).length > MAX_KEYS_PER_HALF,
    )
  ) {
    return 'unplayable';
  }
  const id = getChordId(keys);
  return otherMappings.some(mapping => getChordId(mapping.keys) === id)
    ? 'alreadyMapped'
    : null;
}
