import { getClipPreview } from '../../src/clipboard/getClipPreview';

test('line breaks and indentation become single spaces', () => {
  expect(getClipPreview('\n  first\r\n\tsecond ')).toBe('first second');
});

test('a long clip is cut between graphemes', () => {
  expect(getClipPreview('👋🏿'.repeat(5000))).toMatch(/^(👋🏿){90,100}…$/u);
});
