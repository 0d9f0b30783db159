import {
  areLayoutsEqual,
  findMissingOutputs,
  setCustomKey,
} from '../../../src/screens/schemes/layout/layoutRules';

function createKey(row: number, col: number, output: string) {
  return { row, col, output, label: output, swipeOutput: '' };
}

test('replacing a letter reports it as missing', () => {
  expect(findMissingOutputs('standard', [createKey(0, 0, '好的')])).toEqual([
    'q',
  ]);
});

test('swapping two letters leaves none missing', () => {
  expect(
    findMissingOutputs('standard', [
      createKey(0, 0, 'w'),
      createKey(0, 1, 'q'),
    ]),
  ).toEqual([]);
});

test('a word that starts with a letter does not stand in for it', () => {
  expect(findMissingOutputs('orthogonal', [createKey(0, 0, 'qq')])).toEqual([
    'q',
  ]);
});

test('nine-key needs each digit that carries letters', () => {
  expect(findMissingOutputs('t9', [createKey(0, 2, '3')])).toEqual(['2']);
});

test('a punctuation key may type anything', () => {
  expect(findMissingOutputs('orthogonal', [createKey(1, 9, '@')])).toEqual([]);
});

test('setting a key to its default content removes its entry', () => {
  const defaultKey = createKey(0, 0, 'q');

  expect(setCustomKey([createKey(0, 0, 'w')], defaultKey, defaultKey)).toEqual(
    [],
  );
});

test('layouts with the same keys in another order are equal', () => {
  const keys = [createKey(0, 0, 'w'), createKey(0, 1, 'q')];

  expect(areLayoutsEqual(keys, [...keys].reverse())).toBe(true);
});
