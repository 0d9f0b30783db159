import { getChordId } from '../../../engine/chord/chordKeys';
import {
  formatChordOutput,
  parseChordOutput,
} from '../../../engine/chord/chordOutput';
import type { Chord } from '../../../engine/chord/listSchemeChords';

/** The chords whose output contains `query`, or whose keys are its characters. Exact outputs come first. */
export function searchChords<Entry extends Chord>(
  chords: readonly Entry[],
  query: string,
): Entry[] {
  const text = query.trim().toLowerCase();
  const keysId = getChordId(text.replace(/\s/g, ''));
  const isExact = (chord: Chord) => chord.output === parseChordOutput(text);
  return [
    ...chords.filter(isExact),
    ...chords.filter(
      chord =>
        !isExact(chord) &&
        (formatChordOutput(chord.output).toLowerCase().includes(text) ||
          getChordId(chord.keys) === keysId),
    ),
  ];
}
