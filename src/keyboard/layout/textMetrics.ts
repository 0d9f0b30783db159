const FIRST_WIDE_CODE_POINT = 0x2000;
const LATIN_CHARACTER_EM = 0.62;
const THIN_CHARACTERS = " fijlrt'.,";
const THIN_CHARACTER_EM = 0.32;
/** Full-width punctuation is drawn in one half of its box. */
const LEFT_ALIGNED_PUNCTUATION = /^[，。、：；！？）》〉」』】]$/;
const RIGHT_ALIGNED_PUNCTUATION = /^[（《〈「『【]$/;

function getEmWidth(character: string): number {
  if (character.charCodeAt(0) >= FIRST_WIDE_CODE_POINT) {
    return 1;
  }
  return THIN_CHARACTERS.includes(character)
    ? THIN_CHARACTER_EM
    : LATIN_CHARACTER_EM;
}

/** An estimate in points, for decisions that cannot wait for a layout pass. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let emCount = 0;
  for (const character of text) {
    emCount += getEmWidth(character);
  }
  return emCount * fontSize;
}

/** The horizontal offset, in points, that centres a lone punctuation mark. */
export function getPunctuationOffset(text: string, fontSize: number): number {
  if (RIGHT_ALIGNED_PUNCTUATION.test(text)) {
    return -fontSize / 4;
  }
  return LEFT_ALIGNED_PUNCTUATION.test(text) ? fontSize / 4 : 0;
}
