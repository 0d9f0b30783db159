import { PINYIN_SYLLABLES } from '../../../src/engine/pinyin/spellings/syllables';
import { getZiranmaCodes } from '../../../src/engine/pinyin/spellings/ziranma';
import { createEngineFixture, decodeKeys } from './createEngineFixture';

const engine = createEngineFixture({ spelling: 'ziranma' });

test.each([
  ['aayi', '阿姨'],
  ['an', '按'],
  ['vsgo', '中国'],
  ['jntmwjuhiiufme', '今天晚上吃什么'],
  ["xi'an'", '西安'],
])('%s gives %s first', (keys, text) => {
  expect(decodeKeys(engine, keys).texts[0]).toBe(text);
});

test.each([
  ['ah', '昂'],
  ['ee', '额'],
  ['an', '安'],
  ['aj', '安'],
  ['jv', '居'],
])('%s offers %s', (keys, text) => {
  expect(decodeKeys(engine, keys).texts).toContain(text);
});

test('the composition shows full Pinyin, and Return the keys', () => {
  const { keyLabels, rawText } = decodeKeys(engine, 'vsgou');
  expect([keyLabels, rawText]).toEqual([
    ['zh', 'ong ', 'g', 'uo ', 'sh'],
    'vsgou',
  ]);
});

test('every code of every syllable offers a character with that reading', () => {
  const unreadCodes = PINYIN_SYLLABLES.flatMap(syllable =>
    getZiranmaCodes(syllable).filter(
      code =>
        !decodeKeys(engine, code, { candidateCount: 500 }).candidates.some(
          ({ words, keyCount }) => keyCount === 2 && words[0].code === syllable,
        ),
    ),
  );
  expect(unreadCodes).toEqual([]);
});
