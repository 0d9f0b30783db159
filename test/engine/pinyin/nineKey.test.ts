import { createEngineFixture, decodeKeys } from './createEngineFixture';

const engine = createEngineFixture({ spelling: 'nineKey' });

test.each([
  ['3', '的'],
  ['74366', '什么'],
  ['64426', '你好'],
  ['9694482694664486', '我喜欢中国'],
  ["94'26", '西安'],
])('%s gives %s first', (keys, text) => {
  expect(decodeKeys(engine, keys).texts[0]).toBe(text);
});

test('the composition and Return give the letters of the first candidate', () => {
  const { composition, rawText } = decodeKeys(engine, '64426');
  expect([composition, rawText]).toEqual(['ni hao', 'nihao']);
});

test('an unfinished syllable shows as many letters as digits', () => {
  expect(decodeKeys(engine, '74366').composition).toBe('shen m');
});

test('a partial selection leaves the digits of the next syllable', () => {
  const { candidates } = decodeKeys(engine, '5485426', { candidateCount: 200 });
  expect(candidates.find(({ text }) => text === '九')?.keyCount).toBe(3);
  expect(
    decodeKeys(engine, '5426', { context: '九', candidateCount: 200 }).texts,
  ).toContain('键');
});

test('the spelling choices start with the current one and end with single letters', () => {
  expect(decodeKeys(engine, '64426').spellingChoices).toEqual([
    'ni',
    'mi',
    'n',
    'm',
    'o',
  ]);
});

test('a locked spelling fixes the first syllable and moves the choices to the next', () => {
  const { texts, composition, spellingChoices } = decodeKeys(engine, '64426', {
    lockedSpellings: ['mi'],
  });
  expect(texts).not.toContain('你好');
  expect(composition).toMatch(/^mi /);
  expect(spellingChoices).toEqual(
    expect.arrayContaining(['gao', 'hao', 'gan', 'ha', 'g']),
  );
});

test('a locked syllable is not split', () => {
  const { texts, spellingChoices } = decodeKeys(engine, '9426', {
    lockedSpellings: ['xian'],
    candidateCount: 2000,
  });
  expect(texts).not.toContain('西安');
  expect(spellingChoices).toEqual([]);
});

test('locked letters are initials', () => {
  expect(
    decodeKeys(engine, '25', { lockedSpellings: ['b', 'j'] }).texts,
  ).toContain('北京');
});

test('a fuzzy spelling shows the letters that were typed', () => {
  const fuzzyEngine = createEngineFixture({
    spelling: 'nineKey',
    fuzzyPairs: ['z-zh'],
  });
  const { texts, composition } = decodeKeys(fuzzyEngine, '9664486', {
    lockedSpellings: ['zong'],
  });
  expect([texts[0], composition]).toEqual(['中国', 'zong guo']);
});
