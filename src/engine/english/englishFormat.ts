/** A code is `getWordCode` of the text; the cost is the word's frequency. */
export const ENGLISH_FILE_NAME = 'english.lexicon';
/** A code is a word in lowercase; its entries are the words that most often follow it. */
export const ENGLISH_BIGRAM_FILE_NAME = 'english-bigrams.lexicon';

/** The word id of an entry that is accepted as typed and never suggested. */
export const OFFENSIVE_WORD_ID = 1;

/** The letters of `text` in lowercase, so that `dont` finds "don't" and `iphone` finds "iPhone". */
export function getWordCode(text: string): string {
  return text.toLowerCase().replace(/['’]/g, '');
}
