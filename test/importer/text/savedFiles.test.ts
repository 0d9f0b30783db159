import { createImportFixture } from '../../support/createImportFixture';
import { createZip, writeCodeRows } from '../../support/rimeArchives';

let phone: Awaited<ReturnType<typeof createImportFixture>>;

beforeEach(async () => {
  phone = await createImportFixture();
});

async function importText(content: string) {
  const { schemes, lineReport, omissions } = await phone.importBytes(
    'words.txt',
    content,
  );
  return {
    entries: phone.listEntries(schemes[0]),
    skippedLines: lineReport.lines.map(
      ({ lineNumber, reason }) => `${lineNumber} ${reason}`,
    ),
    omissions,
  };
}

test.each([
  ['full-width commas', 'nh，你好，9\nxx，谢谢，8'],
  ['colons', 'nh: 你好\nxx: 谢谢'],
  ['full-width colons', 'nh：你好\nxx：谢谢'],
  ['arrows', 'nh → 你好\nxx → 谢谢'],
  ['ASCII arrows', 'nh => 你好\nxx => 谢谢'],
  ['the tab symbol of the error message', 'nh ⇥ 你好 ⇥ 9\nxx ⇥ 谢谢 ⇥ 8'],
  ['row numbers', '1\tnh\t你好\t9\n2\txx\t谢谢\t8'],
  ['row numbers and text first', '1\t你好\tnh\n2\t谢谢\txx'],
  ['an empty first column', ',nh,你好,9\n,xx,谢谢,8'],
  ['percentages', 'nh\t你好\t90%\nxx\t谢谢\t10%'],
  ['zero-width spaces in a code', 'nh\u200b\t你好\n\u200bxx\t谢谢'],
  ['a Markdown table', '|code|text|\n|:--|---|\n|nh|你好|\n|xx|谢谢|'],
  ['a repeated header', 'code\ttext\nnh\t你好\ncode\ttext\nxx\t谢谢'],
  ['a header after an entry', 'nh\t你好\ncode\ttext\nxx\t谢谢'],
  [
    'notes in the header',
    'Code\tText\tWeight (optional)\nnh\t你好\t1\nxx\t谢谢',
  ],
  [
    'the header of a text expander',
    'Shortcut\tReplacement\nnh\t你好\nxx\t谢谢',
  ],
  [
    'the columns of a Rime header',
    '---\nname: a\ncolumns: [text, code, stem]\n...\n你好\tnh\tnn\n谢谢\txx',
  ],
])('reads a file with %s and skips nothing', async (_, content) => {
  expect(await importText(content)).toMatchObject({
    entries: ['nh 你好', 'xx 谢谢'],
    skippedLines: [],
  });
});

test.each([
  ['a title above spaced columns', 'My words\nnh 你好\nxx 谢谢'],
  ['unknown English column names', 'Column1\tColumn2\nnh\t你好\nxx\t谢谢'],
  ['unknown Chinese column names', '甲列\t乙列\nnh\t你好\nxx\t谢谢'],
])('reports %s as a heading and imports the rest', async (_, content) => {
  expect(await importText(content)).toMatchObject({
    entries: ['nh 你好', 'xx 谢谢'],
    skippedLines: ['1 heading'],
  });
});

test.each([
  [
    'entries that are column names',
    'nh\t你好\npinyin\t拼音\nword\t词\ncode\t文字',
    ['code 文字', 'nh 你好', 'pinyin 拼音', 'word 词'],
  ],
  ['a capitalized first code', 'Nh\t你好\nxx\t谢谢', ['nh 你好', 'xx 谢谢']],
  ['numeric texts after commas', 'sj,138\nyb,100080', ['sj 138', 'yb 100080']],
  [
    'numeric texts first',
    '138\tsj\n100080\tyb\n你好\tnh',
    ['nh 你好', 'sj 138', 'yb 100080'],
  ],
  ['numeric codes', '0001\t一\t5\n0002\t丁\t4', ['0001 一', '0002 丁']],
  ['punctuation alone', ';;\t,\nnh\t你好', [';; ,', 'nh 你好']],
  ['tone marks', 'nǐ hǎo\t你好\nlǜ\t绿', ['lv 绿', 'nihao 你好']],
  ['spaced syllables first', 'ni hao 你好 5\na 啊 1', ['a 啊', 'nihao 你好']],
])('keeps every entry of a file with %s', async (_, content, entries) => {
  expect((await importText(content)).entries).toEqual(entries);
});

test('skips every line of a cell that holds line breaks', async () => {
  const cell = ['qm\t"Regards', 'Bob\tCEO', 'Tel\t555"'];

  const { entries, skippedLines } = await importText(
    [...cell, ...writeCodeRows(20)].join('\n'),
  );

  expect(entries).toHaveLength(20);
  expect(skippedLines).toEqual([
    '1 unclosedQuote',
    '2 unclosedQuote',
    '3 unclosedQuote',
  ]);
});

test.each([10, 40])(
  'keeps the %i entries after a quote that is never closed',
  async entryCount => {
    const { entries } = await importText(
      ['qm\t"Regards', ...writeCodeRows(entryCount)].join('\n'),
    );

    expect(entries).toHaveLength(entryCount);
  },
);

test('skips only the line that holds a stray NUL', async () => {
  const { skippedLines } = await importText(
    [...writeCodeRows(9), 'nh\t你\0好'].join('\n'),
  );

  expect(skippedLines).toEqual(['10 invalidText']);
});

test('names the tables that a lone Rime dictionary imports', async () => {
  const { omissions } = await importText(
    '---\nname: a\nimport_tables: [more]\n...\n你好\tnh',
  );

  expect(omissions).toEqual([
    { kind: 'missingReference', name: 'more.dict.yaml' },
  ]);
});

test.each([
  ['demo.schema.yaml', 'schema:\n  name: 五笔\n  id: demo', 'loneRimeFile'],
  ['default.custom.yaml', 'patch:\n  menu/page_size: 9', 'loneRimeFile'],
  ['a.dict.yaml', '---\nname: a\nimport_tables: [b]\n...', 'loneRimeFile'],
  ['words.txt', '{\\rtf1\\ansi\nnh\t\\u20320', 'unsupportedFormat'],
  ['words.txt', '{\n  "nh": "你好",\n  "xx": "谢谢"\n}', 'unsupportedFormat'],
  ['words.txt', '<?xml version="1.0"?>\n<plist/>', 'unsupportedFormat'],
  ['words.XLSX', createZip({ 'xl/workbook.xml': '' }), 'unsupportedFormat'],
  ['scheme.rar', 'Rar!\x1a\x07\0', 'unsupportedFormat'],
])('refuses %s with its cause (case %#)', async (name, content, code) => {
  expect(await phone.getFailure(name, content)).toMatchObject({
    code,
    subject: name,
  });
});

test('refuses a file whose text column is empty instead of typing its weights', async () => {
  expect(
    await phone.getFailure('words.txt', 'nh\t\t90\nxx\t\t40'),
  ).toMatchObject({ code: 'noEntries' });
});
