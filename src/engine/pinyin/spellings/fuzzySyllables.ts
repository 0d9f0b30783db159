import type { FuzzyPair } from '../../../storage/models';
import { splitSyllable } from './syllables';

/** Returns how a user who confuses some sounds pronounces `syllable`, apart from `syllable` itself. */
export type ListFuzzySyllables = (syllable: string) => readonly string[];

export function createFuzzySyllableLister(
  pairs: readonly FuzzyPair[],
): ListFuzzySyllables {
  const confusedSounds = new Map<string, string[]>();
  const addConfusion = (sound: string, confusedSound: string) =>
    confusedSounds.set(sound, [
      ...(confusedSounds.get(sound) ?? [sound]),
      confusedSound,
    ]);
  for (const pair of pairs) {
    const [left, right] = pair.split('-');
    for (const medial of pair === 'an-ang' ? ['', 'i', 'u'] : ['']) {
      addConfusion(medial + left, medial + right);
      addConfusion(medial + right, medial + left);
    }
  }

  return syllable => {
    if (pairs.length === 0) {
      return [];
    }
    const { initial, final } = splitSyllable(syllable);
    const finals = confusedSounds.get(final) ?? [final];
    return (confusedSounds.get(initial) ?? [initial])
      .flatMap(fuzzyInitial =>
        finals.map(fuzzyFinal => fuzzyInitial + fuzzyFinal),
      )
      .slice(1);
  };
}
