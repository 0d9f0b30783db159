import fc from 'fast-check';
import { splitSentences } from '../../src/buffer/draft/segmentation';
import { splitGraphemes } from '../../src/text/graphemes';
import {
  createBufferFixture,
  getBlockTexts,
} from '../support/createBufferFixture';

test.each([
  [['你好，世界。', '再见！']],
  [['他说：“好。”', '然后走了……', '真的吗？！']],
  [['It works. ', 'Does it? ', 'Yes!']],
  [['Pi is 3.14 and it costs 1,000.50 today. ', 'Fine.']],
  [['See https://a.example/x?y=1.5&z=a!b. ', 'Then reply.']],
  [['打开https://a.example/s?关键词。', '再回复']],
  [['Ask Dr. Li, e.g. at 3 p.m. on Monday.']],
  [['So am I. ', 'Good.']],
  [['Plan:', '\n1. Eat. ', '\r\n\r\n2. Sleep.\n']],
  [['\n  First. ', 'Second.  ']],
  [['好的!', '明天见']],
])('imported text splits into %j', sentences => {
  expect(splitSentences(sentences.join(''))).toEqual(sentences);
});

test.each([
  [['王老师您好，', '会议改到三点；', '地点不变']],
  [['Hello, ', 'world. ', 'Bye']],
  [['真的？！”', '对']],
  [['3.14 or 1,000 at 12:30']],
  [['下午3：30，', '好']],
  [['https://a.example/x?y=1,2']],
])('typed text forms the blocks %j', clauses => {
  const { buffer, typeText } = createBufferFixture();

  typeText(clauses.join(''));

  expect(getBlockTexts(buffer)).toEqual(clauses);
});

test('sentences join to the text, split no grapheme and are never blank', () => {
  const tokens = [
    ...'a好3。！.?!”" ,\n\r\u2028',
    '\u0301',
    '\uFE0F',
    '👩‍👩‍👧',
    '🇮🇳',
    'https://',
    '\r\n',
  ];
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...tokens), { size: 'medium' }),
      parts => {
        const text = `${parts.join('')}a`;
        const sentences = splitSentences(text);

        expect(sentences.flatMap(splitGraphemes)).toEqual(splitGraphemes(text));
        expect(sentences.filter(sentence => sentence.trim() === '')).toEqual(
          [],
        );
      },
    ),
    { seed: 5, numRuns: 3000 },
  );
});
