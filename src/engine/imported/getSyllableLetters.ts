const PLAIN_SYLLABLE = /^[a-z]+$/;

/** Removes tone marks, tone digits and auxiliary codes: `lǜ`, `lv4` and `lv;sl` all give `lv`. */
export function getSyllableLetters(syllable: string): string {
  return PLAIN_SYLLABLE.test(syllable)
    ? syllable
    : syllable
        .normalize('NFD')
        .replace(/u\u0308/g, 'v')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[^a-z].*/, '');
}
