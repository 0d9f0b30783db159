import type { ListFuzzySyllables } from './fuzzySyllables';
import type { Spelling } from './Spelling';
import { PINYIN_SYLLABLES } from './syllables';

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
  listFuzzySyllables: ListFuzzySyllables,
): Spelling[] {
  const spellings: Spelling[] = [];
  for (const syllable of PINYIN_SYLLABLES) {
    for (const keys of listKeys(syllable)) {
      spellings.push({ keys, syllable, kind: 'normal' });
    }
    for (const keys of listFuzzySyllables(syllable).flatMap(listKeys)) {
      spellings.push({ keys, syllable, kind: 'fuzzy' });
    }
    for (const keys of listAbbreviations(syllable)) {
      spellings.push({ keys, syllable, kind: 'abbreviation' });
    }
  }
  return spellings;
}

export function listFullPinyinSpellings(
  listFuzzySyllables: ListFuzzySyllables,
): Spelling[] {
  return listSpellings(
    listLetterSpellings,
    syllable =>
      syllable[1] === 'h' ? [syllable[0], syllable.slice(0, 2)] : [syllable[0]],
    listFuzzySyllables,
  );
}
