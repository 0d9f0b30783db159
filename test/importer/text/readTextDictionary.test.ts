import fc from 'fast-check';
import { getImportFailureMessage } from '../../../src/localization/importFailureStrings';
import { createImportFixture } from '../../support/createImportFixture';
import { writeCodeRows } from '../../support/rimeArchives';

// Some tests run hundreds of imports.
jest.setTimeout(60_000);

let phone: Awaited<ReturnType<typeof createImportFixture>>;

beforeEach(async () => {
  phone = await createImportFixture();
});

async function importEntries(content: string | Uint8Array) {
  const { schemes } = await phone.importBytes('words.txt', content);
  return phone.listEntries(schemes[0]);
}

test.each([
  ['the documented format', 'nh\t年会\t40\nnh\t你好\t90\nyx\ta@b.cn\t5\n'],
  [
    'a byte order mark, CRLF and comments',
    '\ufeff# mine\r\n\r\nnh\t年会\t40\r\nnh\t你好\t90\r\nyx\ta@b.cn\t5',
  ],
  ['CR line ends', 'nh\t年会\t40\rnh\t你好\t90\ryx\ta@b.cn\t5\r'],
  [
    'a title and column names',
    '我的词库\n编码\t词条\t权重\nnh\t年会\t40\nnh\t你好\t90\nyx\ta@b.cn\t5',
  ],
  [
    'named columns in another order',
    'No.\tWeight\tText\tCode\n1\t40\t年会\tnh\n2\t90\t你好\tnh\n3\t5\ta@b.cn\tyx',
  ],
  ['a title alone', 'My words\nnh\t年会\t40\nnh\t你好\t90\nyx\ta@b.cn\t5'],
  ['text first', '年会\tnh\t40\n你好\tnh\t90\na@b.cn\tyx\t5'],
  [
    'text, weight and spaced syllables',
    '年会\t40\tn h\n你好\t90\tn h\na@b.cn\t5\ty x',
  ],
  [
    'capitals and padding',
    ' NH \t年会\t 40 \n NH \t你好\t 90 \n YX \ta@b.cn\t 5 ',
  ],
  [
    'full-width letters and digits',
    'ｎｈ\t年会\t４０\nｎｈ\t你好\t９０\nｙｘ\ta@b.cn\t５',
  ],
  ['language tags', 'nh\t你好\tzh-CN\nnh\t年会\tzh-CN\nyx\ta@b.cn\t'],
  [
    'a further column',
    'nh\t年会\t40\tnote\nnh\t你好\t90\tnote\nyx\ta@b.cn\t5\tnote',
  ],
  ['aligned tabs', 'nh\t\t年会\t\t40\nnh\t\t你好\t\t90\nyx\t\ta@b.cn\t5'],
  ['spaces', 'nh 年会 40\nnh\u3000你好  90\nyx a@b.cn 5'],
  ['spaces, text first', "年会 n'h -2.5\n你好 n'h -0.5\na@b.cn yx 0"],
  ['several texts a code', 'nh 你好 年会\nyx a@b.cn'],
  [
    'quoted commas and empty rows',
    '"nh","年会","900"\n,,\n"nh","你好","1,200"\n"yx","a@b.cn","5"',
  ],
  ['semicolons and decimal commas', 'nh;年会;0,25\nnh;你好;0,5\nyx;a@b.cn;1'],
  ['thousands points', 'nh\t年会\t900\nnh\t你好\t1.200\nyx\ta@b.cn\t5'],
  ['positioned phrases', 'nh=2,年会\nnh=1,你好\nyx=1,a@b.cn'],
  [
    'a fcitx table',
    'KeyCode=abc\nLength=4\n[Data]\nnh 你好\nnh 年会\nyx a@b.cn',
  ],
  [
    'a Rime table',
    '---\nname: mine\n...\n年会\tnh\t40\n你好\tnh\t90\na@b.cn\tyx',
  ],
  [
    'a repeated entry',
    'nh\t你好\t1\nnh\t年会\t40\nnh\t你好\t90\nyx\ta@b.cn\t5',
  ],
])('reads a file with %s', async (_, content) => {
  expect(await importEntries(content)).toEqual([
    'nh 你好',
    'nh 年会',
    'yx a@b.cn',
  ]);
});

test('keeps text that looks like SQL, JSON, a comment or a number', async () => {
  expect(
    await importEntries(
      'a\t\'); DROP TABLE DictEntry; --\nb\t["x\\"]\nc\t#1 C#\nd\t007',
    ),
  ).toEqual([
    "a '); DROP TABLE DictEntry; --",
    'b ["x\\"]',
    'c #1 C#',
    'd 007',
  ]);
});

test('tells text first from code first when both are ASCII', async () => {
  expect(await importEntries('Best regards\tbr\nme@b.cn\tem')).toEqual([
    'br Best regards',
    'em me@b.cn',
  ]);
});

test('reports each skipped line with its number and reason', async () => {
  const content = [
    '# mine',
    ...writeCodeRows(40),
    'abc\t',
    '\t字',
    'abc',
    '编\t码',
    'ab\t字\tmany',
    'ab\t字\t1\tx',
    'ab\t\t7',
    'ab\t"字',
  ];

  const { lineReport } = await phone.importBytes(
    'words.txt',
    content.join('\n'),
  );

  expect(
    lineReport.lines.map(line => `${line.lineNumber} ${line.reason}`),
  ).toEqual([
    '42 missingText',
    '43 missingCode',
    '44 missingSeparator',
    '45 invalidCode',
    '46 invalidWeight',
    '47 tooManyColumns',
    '48 missingText',
    '49 unclosedQuote',
  ]);
});

test('counts lines correctly when CRLF and characters straddle the chunks', async () => {
  const content = [...writeCodeRows(40_000, 4), 'broken'].join('\r\n');

  const { schemes, lineReport } = await phone.importBytes('words.txt', content);

  expect(schemes[0].importDetails?.entryCount).toBe(40_000);
  expect(lineReport.lines).toMatchObject([{ lineNumber: 40_001 }]);
});

test.each([
  [20, undefined],
  [21, 'tooManyMalformedLines'],
])(
  '%i malformed lines of 100 give the failure %s',
  async (malformedCount, expectedCode) => {
    const lines = [
      ...Array(malformedCount).fill('broken'),
      ...writeCodeRows(100 - malformedCount),
      '',
      '# end',
    ];

    expect((await phone.getFailure('words.txt', lines.join('\n')))?.code).toBe(
      expectedCode,
    );
  },
);

test.each([
  '你好\t500\n谢谢\t400',
  '你好\n谢谢',
  '# nothing',
  'code\tweight\nnh\t5',
  '',
])('rejects %j and shows the expected format', async content => {
  const failure = await phone.getFailure('words.txt', content);

  expect(failure?.code).toBe('noEntries');
  expect(getImportFailureMessage(failure!, 'en')).toContain(
    'code ⇥ text ⇥ weight',
  );
});

test.each([
  ['UTF-16', Buffer.from('\ufeffnh\t你好', 'utf16le')],
  ['UTF-16 without a byte order mark', Buffer.from('ok\tokay', 'utf16le')],
  ['GB18030', Buffer.from('6e6809c4e3bac3', 'hex')],
])('rejects %s and says to save the file as UTF-8', async (_, bytes) => {
  const failure = await phone.getFailure('words.txt', bytes);

  expect(getImportFailureMessage(failure!, 'en')).toBe(
    'words.txt isn’t UTF-8 text. Save the file as UTF-8 and import it again.',
  );
});

test('rejects a line of more than 64 KiB', async () => {
  expect(
    await phone.getFailure('words.txt', `nh\t你好\n${'a'.repeat(70_000)}`),
  ).toMatchObject({
    code: 'lineTooLong',
    lineNumber: 2,
  });
});

test('arbitrary rows import or get a refusal that names the input', async () => {
  const token = fc.constantFrom(
    'nh',
    'A',
    '你',
    '𠮷',
    '7',
    '-1e9',
    '\t',
    '\t',
    ' ',
    ',',
    ';',
    '=',
    '"',
    '#',
    '\n',
    '\r',
    '\\',
    '\u0007',
    '...',
  );
  await fc.assert(
    fc.asyncProperty(fc.array(token, { maxLength: 60 }), async tokens => {
      const failure = await phone.getFailure('words.txt', tokens.join(''));

      expect([undefined, 'noEntries', 'tooManyMalformedLines']).toContain(
        failure?.code,
      );
    }),
    { seed: 6, numRuns: 300 },
  );
});

test('any well-formed entry survives the import unchanged', async () => {
  const entry = fc.tuple(
    fc.stringMatching(/^[a-z]{1,8}$/),
    fc.fullUnicodeString({ maxLength: 8 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(entry, { minLength: 1 }), async entries => {
      const rows = entries.map(([code, text]) => [
        code,
        `字${text.replace(/\p{Cc}/gu, '')}字`,
      ]);

      const imported = await importEntries(
        rows.map(row => row.join('\t')).join('\n'),
      );

      expect(new Set(imported)).toEqual(
        new Set(rows.map(row => row.join(' '))),
      );
    }),
    { seed: 6, numRuns: 50 },
  );
});
