import {
  KEYBOARD_HALVES,
  getChordId,
  getChordKeys,
  getKeyHalf,
  getKeysInHalf,
  type KeyboardHalf,
  type ThumbStroke,
} from './chordKeys';
import { formatChordOutput, formatSound } from './chordOutput';
import { getChordScheme, type ChordScheme } from './chordSchemes';
import { listSchemeChords, type Chord } from './listSchemeChords';

interface ChordPreviewHalf {
  keys: readonly string[];
  /** The initial or the final; empty when the keys map to none. */
  sound: string;
}

export interface ChordPreview extends Record<KeyboardHalf, ChordPreviewHalf> {
  /** What lifting now would type: a syllable, the user's text or a single key's letter. Null for nothing. */
  result: string | null;
}

/** A chord scheme with the user's mappings laid over it. */
export class ChordTable {
  private readonly outputs = new Map<string, string>();
  private readonly userChordIds = new Set<string>();
  private readonly sounds = new Map<string, readonly string[]>();
  /** For one thumb's keys, the keys of the other thumb that complete a chord. Both are chord ids, possibly empty. */
  private readonly complementIdsByGesture = new Map<string, Set<string>>();

  constructor(scheme: ChordScheme, mappings: readonly Chord[]) {
    for (const { keys, sounds } of [...scheme.initials, ...scheme.finals]) {
      this.sounds.set(getChordId(keys), sounds);
    }
    for (const { keys, output } of [...listSchemeChords(scheme), ...mappings]) {
      this.outputs.set(getChordId(keys), output);
      const [left, right] = KEYBOARD_HALVES.map(half =>
        getChordId(getKeysInHalf(keys, half)),
      );
      this.addComplement(left, right);
      this.addComplement(right, left);
    }
    mappings.forEach(({ keys }) => this.userChordIds.add(getChordId(keys)));
  }

  /** Null when the keys type nothing. A single key is not a chord: it types its own character. */
  resolveChord(keys: readonly string[]): string | null {
    return this.outputs.get(getChordId(keys)) ?? null;
  }

  getPreview(keys: readonly string[]): ChordPreview {
    const output = this.resolveChord(keys);
    const result = output === null ? null : formatChordOutput(output);
    const isUserChord = this.userChordIds.has(getChordId(keys));
    const describeHalf = (half: KeyboardHalf): ChordPreviewHalf => {
      const halfKeys = getKeysInHalf(keys, half);
      const sound = isUserChord ? '' : this.findSound(halfKeys, result);
      return { keys: halfKeys, sound };
    };
    return {
      left: describeHalf('left'),
      right: describeHalf('right'),
      result: keys.length === 1 ? keys[0] : result,
    };
  }

  /** The held keys, and each key that a thumb can slide to or land on and still form a chord. */
  getReachableKeys(strokes: readonly ThumbStroke[]): Set<string> {
    const heldKeys = getChordKeys(strokes);
    const reachableKeys = new Set(heldKeys);
    for (const half of KEYBOARD_HALVES) {
      const stroke = strokes.find(each => getKeyHalf(each.startKey) === half);
      const otherId = getChordId(
        heldKeys.filter(key => getKeyHalf(key) !== half),
      );
      const gestureIds =
        otherId === ''
          ? this.complementIdsByGesture.keys()
          : this.complementIdsByGesture.get(otherId);
      for (const id of gestureIds ?? []) {
        if (
          stroke
            ? id.includes(stroke.startKey)
            : getKeyHalf(id.charAt(0)) === half
        ) {
          Array.from(id).forEach(key => reachableKeys.add(key));
        }
      }
    }
    return reachableKeys;
  }

  getTapSound(key: string): string {
    return this.findSound([key], null);
  }

  /** Of finals that share a gesture, the longest that ends `syllable`, or else the first. */
  private findSound(keys: readonly string[], syllable: string | null): string {
    const sounds = (this.sounds.get(getChordId(keys)) ?? []).map(formatSound);
    const [longestMatch] = sounds
      .filter(sound => syllable?.endsWith(sound))
      .sort((left, right) => right.length - left.length);
    return longestMatch ?? sounds[0] ?? '';
  }

  private addComplement(gestureId: string, complementId: string): void {
    const complementIds =
      this.complementIdsByGesture.get(gestureId) ?? new Set();
    this.complementIdsByGesture.set(gestureId, complementIds.add(complementId));
  }
}

export function createChordTable(
  chordSchemeId: string,
  mappings: readonly Chord[],
): ChordTable {
  return new ChordTable(getChordScheme(chordSchemeId), mappings);
}
