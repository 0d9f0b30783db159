import { createMappedFiles } from '../../../../dev/standIns/createMappedFiles';
import { MemoryFileSystem } from '../../../../dev/standIns/MemoryFileSystem';
import { readBundledFile } from '../../../../scripts/support/bundledFiles';
import { LexiconCatalog } from '../../../../src/lexicon/LexiconCatalog';
import {
  spellPinyin,
  suggestCodes,
} from '../../../../src/screens/tools/data/suggestCodes';
import {
  createPhraseSchema,
  learnedWordSchema,
} from '../../../../src/screens/tools/data/wordForms';

const lexicons = new LexiconCatalog(
  createMappedFiles(new MemoryFileSystem(), readBundledFile),
);

test('a phrase gets a Pinyin, an initials and a Wubi code', () => {
  expect(suggestCodes(lexicons, '你好！')).toEqual([
    { kind: 'pinyin', code: 'nihao' },
    { kind: 'initials', code: 'nh' },
    { kind: 'wubi', code: 'wqvb' },
  ]);
});

test('text without Chinese characters gets no code', () => {
  expect(suggestCodes(lexicons, 'me@example.com')).toEqual([]);
});

test.each([
  ['去银行', 'qu yin hang'],
  ['行走', 'xing zou'],
  ['重慶', 'chong qing'],
])('%s is spelled %s', (text, expected) => {
  expect(spellPinyin(lexicons, text).join(' ')).toBe(expected);
});

test.each([
  [{ text: ' ', code: 'a' }, 'required'],
  [{ text: 'a\nb', code: 'a' }, 'lineBreak'],
  [{ text: '好'.repeat(501), code: 'a' }, 'tooLong'],
  [{ text: '好', code: 'a1' }, 'notLetters'],
  [{ text: ' 地址', code: 'DZ ' }, 'duplicate'],
])('phrase form %# fails', (form, expected) => {
  const schema = createPhraseSchema([{ text: '地址', code: 'dz' }]);

  expect(schema.validate(form).error?.message).toBe(expected);
});

test.each([
  ['pinyin', '策略 ', "Ce'lue", 'ce lve'],
  ['wubi86', '你好', 'WQVB', 'wqvb'],
  ['english', 'O’Neil', '', 'oneil'],
])(
  'a %s word %s with code "%s" is stored under %s',
  (codeSpace, text, code, expected) => {
    expect(learnedWordSchema.validate({ codeSpace, text, code })).toEqual({
      value: { codeSpace, text: text.trim(), code: expected },
    });
  },
);

test.each([
  ['pinyin', '你好', 'nihao', 'notPinyin'],
  ['pinyin', '你好', 'ni', 'notPinyin'],
  ['pinyin', 'hi', 'hai', 'notChineseWord'],
  ['wubi86', '你好', 'wq', 'notWubi'],
  ['english', 'two words', '', 'notEnglishWord'],
])(
  'a %s word %s with code "%s" fails with %s',
  (codeSpace, text, code, expected) => {
    expect(
      learnedWordSchema.validate({ codeSpace, text, code }).error?.message,
    ).toBe(expected);
  },
);
