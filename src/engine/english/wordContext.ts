/** Longer than any word with its punctuation and the word before it. Bounds the pattern matching. */
const CONTEXT_LENGTH = 96;

/** Han characters and full-width punctuation end a token as a space does. */
const TOKEN_SEPARATOR = /[\s\u2014\u2e80-\uffff]/;
const WORD_TOKEN =
  /^([("'‘“[]*)([A-Za-z]+(?:['’][A-Za-z]+)*)([.,!?;:)"'’”\]]*)$/;
const WORD_CONTINUATION = /^['’]?[\w@\u00c0-\u024f]/;
const SENTENCE_START = /(?:^|\n|[.!?]["'’”)]*\s|[。！？])\s*["'‘“(]*$/;
const ABBREVIATION_END = /(?:^|\W)(?:[a-z]\.[a-z]|etc|vs|\.\.)\.\s+$/i;

interface WordContext {
  /** The last word before the caret. Empty after a space, and inside an address, a number or a code. */
  word: string;
  /** The punctuation between `word` and the caret. */
  punctuation: string;
  /** The word before it, when only a space lies between the two; else empty. */
  previousWord: string;
  isAfterSpace: boolean;
}

export function parseWordContext(textBefore: string): WordContext {
  const text = textBefore.slice(-CONTEXT_LENGTH);
  const tokens = text.split(TOKEN_SEPARATOR);
  const token = tokens[tokens.length - 1];
  const [, opening = '', word = '', punctuation = ''] =
    WORD_TOKEN.exec(token) ?? [];
  const followsSpace = text.endsWith(` ${token}`);
  const [, , previousWord = '', previousPunctuation] =
    (followsSpace && WORD_TOKEN.exec(tokens[tokens.length - 2])) || [];
  return {
    word,
    punctuation,
    previousWord:
      opening === '' && previousPunctuation === ''
        ? previousWord.replace('’', "'")
        : '',
    isAfterSpace: followsSpace && token === '',
  };
}

export function isWordContinued(textAfter: string): boolean {
  return WORD_CONTINUATION.test(textAfter);
}

export function isSentenceStart(textBefore: string): boolean {
  const text = textBefore.slice(-CONTEXT_LENGTH);
  return SENTENCE_START.test(text) && !ABBREVIATION_END.test(text);
}
