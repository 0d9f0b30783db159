import { keyContentSchema } from '../../src/storage/keyContentSchema';

const CONTENT = { label: 'q', output: 'q', swipeOutput: '' };

test.each([
  [{ label: '' }, 'required'],
  [{ output: '   ' }, 'required'],
  [{ label: 'abcde' }, 'tooLong'],
  [{ output: 'a'.repeat(41) }, 'tooLong'],
  [{ output: 'a\nb' }, 'lineBreak'],
  [{ swipeOutput: 'a\u2028b' }, 'lineBreak'],
])('%j is refused as %s', (patch, expectedCode) => {
  expect(
    keyContentSchema.validate({ ...CONTENT, ...patch }).error?.message,
  ).toBe(expectedCode);
});

test('an emoji sequence counts as one character', () => {
  expect(
    keyContentSchema.validate({ ...CONTENT, label: '👨‍👩‍👧‍👦👨‍👩‍👧‍👦' }).error,
  ).toBeUndefined();
});

test('spaces that a keyboard adds around a word are removed', () => {
  expect(
    keyContentSchema.validate({ ...CONTENT, output: 'w ' }).value.output,
  ).toBe('w');
});
