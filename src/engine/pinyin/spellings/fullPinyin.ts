import type { FuzzyPair } from '../../../storage/models';
import type { Spelling } from './Spelling';
import { PINYIN_SYLLABLES, splitSyllable } from './syllables';

/** Returns the sounds that `pairs` confuse with `sound`; `ian` and `uang` follow the pair `an-ang`. */
function listConfusedSounds(
  sound: string,
  pairs: readonly FuzzyPair[],
): string[] {
  return pairs.flatMap(pair => {
    const [left, right] = pair.split('-');
    const medial = /^[iu]ang?$/.test(sound) ? sound[0] : '';
    if (sound === medial + left) {
      return [medial + right];
    }
    return sound === medial + right ? [medial + left] : [];
  });
}

/** Returns how a user who confuses `pairs` pronounces `syllable`, apart from `syllable` itself. */
export function listFuzzySyllables(
  syllable: string,
  pairs: readonly FuzzyPair[],
): string[] {
  if (pairs.length === 0) {
    return [];
  }
  const [initial, final] = splitSyllable(syllable);
  const finals = [final, ...listConfusedSounds(final, pairs)];
  return [initial, ...listConfusedSounds(initial, pairs)]
    .flatMap(fuzzyInitial =>
      finals.map(fuzzyFinal => fuzzyInitial + fuzzyFinal),
    )
    .slice(1);
}

/** Returns the letters that spell `syllable`. Its ü may be written u where no other syllable has those letters, or v. */
export function listLetterSpellings(syllable: string): string[] {
  if (syllable.endsWith('ve')) {
    return [syllable, syllable.replace('v', 'u')];
  }
  return syllable[1] === 'u' && 'jqxy'.includes(syllable[0])
    ? [syllable, syllable.replace('u', 'v')]
    : [syllable];
}

/** Builds a scheme's table from the keys of each syllable, and from the keys that abbreviate it. */
export function listSpellings(
  listKeys: (syllable: string) => readonly string[],
  listAbbreviations: (syllable: string) => readonly string[],
  fuzzyPairs: readonly FuzzyPair[],
): Spelling[] {
  const spellings: Spelling[] = [];
  for (const syllable of PINYIN_SYLLABLES) {
    for (const keys of listKeys(syllable)) {
      spellings.push({ keys, syllable, kind: 'normal' });
    }
    for (const keys of listFuzzySyllables(syllable, fuzzyPairs).flatMap(
      listKeys,
    )) {
      spellings.push({ keys, syllable, kind: 'fuzzy' });
    }
    for (const keys of listAbbreviations(syllable)) {
      spellings.push({ keys, syllable, kind: 'abbreviation' });
    }
  }
  return spellings;
}

export function listFullPinyinSpellings(
  fuzzyPairs: readonly FuzzyPair[],
): Spelling[] {
  return listSpellings(
    listLetterSpellings,
    syllable =>
      syllable[1] === 'h' ? [syllable[0], syllable.slice(0, 2)] : [syllable[0]],
    fuzzyPairs,
  );
}
