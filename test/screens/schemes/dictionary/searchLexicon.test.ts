import { Lexicon } from '../../../../src/lexicon/Lexicon';
import { LexiconWriter } from '../../../../src/lexicon/LexiconWriter';
import { runSteps } from '../../../../src/lexicon/steps';
import {
  listLetterSections,
  searchLexicon,
} from '../../../../src/screens/schemes/dictionary/searchLexicon';

function createLexicon(
  codeKind: 'syllables' | 'characters',
  rows: string[],
): Lexicon {
  const writer = new LexiconWriter({ codeKind });
  rows.forEach((row, cost) => {
    const [code, text] = row.split('\t');
    writer.addEntry(code, text, cost);
  });
  return new Lexicon(runSteps(writer.compile()).buffer, 'test');
}

function searchTexts(lexicon: Lexicon, query: string): string[] {
  return runSteps(searchLexicon(lexicon, query, [query])).map(index =>
    lexicon.getText(index),
  );
}

const TABLE = createLexicon('characters', [
  'wq\t你',
  'wqvb\t你好',
  'vb\t好',
  'vbvb\t好好',
  'aa\t问好',
]);
const PHONETIC = createLexicon('syllables', [
  'xī ān\t西安',
  'xiān\t先',
  'xiǎng\t想',
  'lǜ\t绿',
  'nei5 hou2\t你好',
]);

test('finds the codes that start with the query, in any case', () => {
  expect(searchTexts(TABLE, 'WQ')).toEqual(['你', '你好']);
});

test('lists the exact text first, then each entry that contains it, once and by rank', () => {
  expect(searchTexts(TABLE, '好')).toEqual(['好', '你好', '好好', '问好']);
});

test('does not match across two entries', () => {
  expect(searchTexts(TABLE, '好你')).toEqual([]);
});

test.each([
  ['xian', ['西安', '先', '想']],
  ['lv', ['绿']],
  ['neih', ['你好']],
  ['nei5 hou2', ['你好']],
  ["'", []],
])(
  '%s finds syllables with or without tones and spaces',
  (query, expectedTexts) => {
    expect(searchTexts(PHONETIC, query)).toEqual(expectedTexts);
  },
);

test('returns at most 1,000 matches, and never loses the exact one', () => {
  const lexicon = createLexicon('characters', [
    ...Array.from({ length: 3000 }, (_, index) => `a${index}\t的${index}`),
    'z\t的',
  ]);

  const texts = searchTexts(lexicon, '的');

  expect(texts).toHaveLength(1000);
  expect(texts[0]).toBe('的');
});

test('a letter section starts at the first entry of its letter', () => {
  expect(listLetterSections(PHONETIC)).toEqual([
    { letter: 'l', firstEntryIndex: 0 },
    { letter: 'n', firstEntryIndex: 1 },
    { letter: 'x', firstEntryIndex: 2 },
  ]);
});
