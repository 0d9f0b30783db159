// The layout of emoji.lexicon. Every entry's text is an emoji, and its word id is the emoji's encoded version.

export const EMOJI_FILE_NAME = 'emoji.lexicon';

/** In Unicode's order. */
export const EMOJI_CATEGORIES = [
  'smileys',
  'people',
  'nature',
  'food',
  'travel',
  'activities',
  'objects',
  'symbols',
  'flags',
] as const;
export type EmojiCategory = (typeof EMOJI_CATEGORIES)[number];

/** A code is one of these prefixes followed by its subject. */
export const EMOJI_CODE_PREFIXES = {
  /** A category's emoji, in display order. */
  category: 'C',
  /** An emoji's variants; the cost is the skin tone. */
  skinTones: 'T',
  /** A whole name or keyword, in lowercase and Simplified. */
  keyword: 'K',
  /** Only for the search: a vague keyword, a word of an English name, or the end of a Chinese name or keyword. */
  fragment: 'F',
} as const;

export function encodeEmojiVersion(version: number): number {
  return Math.round(version * 10);
}
