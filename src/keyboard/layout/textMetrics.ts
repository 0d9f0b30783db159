const FIRST_WIDE_CODE_POINT = 0x2000;
const NARROW_CHARACTER_EM = 0.6;
/** Full-width punctuation is drawn in one half of its box. */
const LEFT_ALIGNED_PUNCTUATION = /^[，。、：；！？）》〉」』】]$/;
const RIGHT_ALIGNED_PUNCTUATION = /^[（《〈「『【]$/;

/** An estimate in points, for decisions that cannot wait for a layout pass. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let emCount = 0;
  for (const character of text) {
    emCount +=
      character.charCodeAt(0) < FIRST_WIDE_CODE_POINT ? NARROW_CHARACTER_EM : 1;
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
