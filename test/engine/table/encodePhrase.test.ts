import { createPhraseEncoder } from '../../../src/engine/table/encodePhrase';

function createEncoder(formula: string, tailAnchor?: string) {
  return createPhraseEncoder(
    [{ minLength: 2, maxLength: 4, formula }],
    tailAnchor,
  );
}

test.each([
  ['AaAbBaBb', ['abcd', 'efgh'], 'abef'],
  ['AaBaCaZa', ['ab', 'cd', 'ef', 'gh'], 'aceg'],
  ['AaAzBaBbBz', ['abc', 'defg'], 'acdeg'],
  ['AaAzBaBbBz', ['a', 'de'], 'ade'],
  ['AaBaCaZa', ['ab', 'cd'], 'ac'],
  ['AaZbZb', ['abc', 'def'], 'aee'],
])('%s encodes %j as %s', (formula, codes, expected) => {
  expect(createEncoder(formula)(codes)).toBe(expected);
});

test('a tail anchor ends the part that z refers to', () => {
  expect(createEncoder('AaAzBaBbBz', "'")(["ab'cd", "ef'gh"])).toBe('abefh');
});

test('a length that no rule covers has no code', () => {
  expect(createEncoder('AaBa')(['ab'])).toBeNull();
});

test('a malformed formula is rejected', () => {
  expect(() => createEncoder('AaB')).toThrow('formula "AaB"');
});
