import { PINYIN_SYLLABLES } from '../pinyin/spellings/syllables';
import { getZiranmaCodes } from '../pinyin/spellings/ziranma';
import { ZERO_INITIAL, type ChordScheme } from './chordSchemes';

export interface Chord {
  /** Sorted. */
  keys: readonly string[];
  output: string;
}

/** One chord for each pair of an initial and a final that forms a syllable, in the order of the syllables. */
export function listSchemeChords({ initials, finals }: ChordScheme): Chord[] {
  const syllables = new Set(PINYIN_SYLLABLES);
  const chordsBySyllable: [string, Chord][] = [];
  for (const initial of initials) {
    const prefix = initial.sounds[0].replace(ZERO_INITIAL, '');
    for (const final of finals) {
      const sound = final.sounds.find(each => syllables.has(prefix + each));
      if (sound !== undefined) {
        const keys = Array.from(initial.keys + final.keys).sort();
        const [output] = getZiranmaCodes(prefix + sound);
        chordsBySyllable.push([prefix + sound, { keys, output }]);
      }
    }
  }
  return chordsBySyllable
    .sort(([left], [right]) => (left < right ? -1 : 1))
    .map(([, chord]) => chord);
}
