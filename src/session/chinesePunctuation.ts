const FULL_WIDTH_FORMS: Record<string, string | undefined> = {
  ',': '，',
  '.': '。',
  '?': '？',
  '!': '！',
  ':': '：',
  ';': '；',
  '\\': '、',
  '(': '（',
  ')': '）',
  '[': '【',
  ']': '】',
  '<': '《',
  '>': '》',
  '^': '……',
  _: '——',
};

const QUOTE_PAIRS: Record<
  string,
  readonly [opening: string, closing: string] | undefined
> = {
  '"': ['“', '”'],
  "'": ['‘', '’'],
};

/** The half-width forms that continue a number, as in 3.14 and 12:30. */
const NUMBER_SEPARATORS: Record<string, string | undefined> = {
  '.': '.',
  '。': '.',
  ':': ':',
};

/** Returns the text that the key for `character` types in a Chinese scheme after `textBefore`. */
export function convertPunctuation(
  character: string,
  textBefore: string,
): string {
  const numberSeparator = NUMBER_SEPARATORS[character];
  if (numberSeparator !== undefined && /\d/.test(textBefore.slice(-1))) {
    return numberSeparator;
  }
  const quotePair = QUOTE_PAIRS[character];
  if (quotePair !== undefined) {
    const [opening, closing] = quotePair;
    return textBefore.lastIndexOf(opening) > textBefore.lastIndexOf(closing)
      ? closing
      : opening;
  }
  return FULL_WIDTH_FORMS[character] ?? character;
}
