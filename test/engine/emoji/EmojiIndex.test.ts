import { readBundledFile } from '../../../scripts/support/bundledFiles';
import { EMOJI_CATEGORIES } from '../../../src/engine/emoji/emojiFormat';
import { EmojiIndex } from '../../../src/engine/emoji/EmojiIndex';
import { LexiconCatalog } from '../../../src/lexicon/LexiconCatalog';

const lexicons = new LexiconCatalog({
  mapBundledFile: readBundledFile,
  mapFile: readBundledFile,
});
const index = new EmojiIndex(lexicons, 15.1);

test('the categories hold the 1,898 emoji of Unicode 15.1 that are not components or skin tone variants', () => {
  const emoji = EMOJI_CATEGORIES.flatMap(name => index.listCategory(name));
  expect(new Set(emoji).size).toBe(1898);
  expect(emoji[0]).toBe('😀');
});

test('an emoji that the system cannot draw is neither listed nor found', () => {
  const olderIndex = new EmojiIndex(lexicons, 13);
  expect(index.searchEmoji('melting', 5)).toEqual(['🫠']);
  expect(olderIndex.searchEmoji('melting', 5)).toEqual([]);
  expect(olderIndex.listCategory('smileys')).not.toContain('🫠');
});

test.each([
  ['Cat', '🐈'],
  ['pizz', '🍕'],
  ['red heart', '❤️'],
  ['up thumb', '👍'],
  ['熊猫', '🐼'],
  ['熊貓', '🐼'],
  ['中国', '🇨🇳'],
  ['日蛋糕', '🎂'],
])('a search for %s finds %s first', (query, expected) => {
  expect(index.searchEmoji(query, 10)[0]).toBe(expected);
});

test.each(['', '  ', 'qqqq'])('a search for "%s" finds nothing', query => {
  expect(index.searchEmoji(query, 10)).toEqual([]);
});

test.each([
  ['👋', 5, '👋🏿'],
  ['👩‍💻', 1, '👩🏻‍💻'],
  ['👋', 0, '👋'],
  ['🐼', 3, '🐼'],
])('%s with skin tone %d is %s', (emoji, skinTone, expected) => {
  expect(index.applySkinTone(emoji, skinTone)).toBe(expected);
});

test('a skin tone that the system cannot draw is not applied', () => {
  expect(new EmojiIndex(lexicons, 13).applySkinTone('🤝', 3)).toBe('🤝');
});
