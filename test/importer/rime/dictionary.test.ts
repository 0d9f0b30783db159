import fc from 'fast-check';
import { createImportFixture } from '../../support/createImportFixture';
import {
  createZip,
  writePhoneticSchema,
  writeSchema,
  writeTable,
  type ArchiveFiles,
} from '../../support/rimeArchives';

// Some tests run hundreds of imports.
jest.setTimeout(60_000);

const ENCODER = `encoder:
  exclude_patterns: ['^z.*$']
  rules:
    - {length_equal: 2, formula: AaAbBaBb}
    - {length_in_range: [3, 4], formula: AaBaZa}`;

let phone: Awaited<ReturnType<typeof createImportFixture>>;

beforeEach(async () => {
  phone = await createImportFixture();
});

async function importEntries(table: string, files: ArchiveFiles = {}) {
  const { schemes } = await phone.importArchive({
    'demo.schema.yaml': writeSchema(),
    'demo.dict.yaml': table,
    ...files,
  });
  return phone.listEntries(schemes[0]);
}

function importPhoneticEntries(table: string, files: ArchiveFiles = {}) {
  return importEntries(table, {
    'demo.schema.yaml': writePhoneticSchema(),
    ...files,
  });
}

test('reads nested tables by path, each with its own columns', async () => {
  expect(
    await importEntries(
      writeTable(['甲\ta\t2'], 'import_tables: [词库/扩展]'),
      {
        '词库/扩展.dict.yaml': writeTable(
          ['3\ta\t乙', '1\ta\t丙'],
          'columns: [weight, code, text]',
        ),
      },
    ),
  ).toEqual(['a 乙', 'a 甲', 'a 丙']);
});

test('orders negative, fractional and invalid weights', async () => {
  expect(
    await importEntries(
      writeTable(['甲\ta\t-1', '乙\ta\tmany', '丙\ta\t0.25', '丁\ta\t0.5']),
    ),
  ).toEqual(['a 丁', 'a 丙', 'a 乙', 'a 甲']);
});

test('sort: original keeps the order of the rows', async () => {
  expect(
    await importEntries(writeTable(['甲\ta\t1', '乙\ta\t9'], 'sort: original')),
  ).toEqual(['a 甲', 'a 乙']);
});

test('"# no comment" makes later rows that start with # entries', async () => {
  expect(
    await importEntries(writeTable(['#\ta', '# no comment', '#\tb'])),
  ).toEqual(['b #']);
});

test('the vocabulary supplies missing weights, scaled by percentages', async () => {
  expect(
    await importEntries(
      writeTable(['甲\ta\t10%', '乙\ta', '丙\ta\t60'], 'vocabulary: words'),
      {
        'words.txt': '甲\t100\n乙\t50',
      },
    ),
  ).toEqual(['a 丙', 'a 乙', 'a 甲']);
});

test('the vocabulary adds the phrases within the length and weight limits', async () => {
  const header =
    'vocabulary: words\nmax_phrase_length: 2\nmin_phrase_weight: 10';

  expect(
    await importPhoneticEntries(
      writeTable(['你\tni', '好\thao', '好好\thao hao er'], header),
      {
        'words.txt': '你好\t10\n好你\t9\n你好好\t99\n好好\t99',
      },
    ),
  ).toEqual(['hao 好', 'hao hao er 好好', 'ni 你', 'ni hao 你好']);
});

test('built-in frequencies and words stand in for an absent essay, in both scripts', async () => {
  const entries = await importEntries(
    writeTable(
      ['曰\ta', '日\ta', '学\txu', '學\thb', '生\tsh'],
      `use_preset_vocabulary: true\nmax_phrase_length: 2\n${ENCODER}`,
    ),
  );

  expect(entries.slice(0, 2)).toEqual(['a 日', 'a 曰']);
  expect(entries).toEqual(expect.arrayContaining(['xush 学生', 'hbsh 學生']));
});

test('a phonetic row without a code combines the readings of at least 5%', async () => {
  const entries = await importPhoneticEntries(
    writeTable([
      '银行',
      '银\tyin',
      '行\txing\t60',
      '行\thang\t36',
      '行\theng\t4',
    ]),
  );

  expect(entries.filter(entry => entry.endsWith('银行'))).toEqual([
    'yin hang 银行',
    'yin xing 银行',
  ]);
});

test('a table row without a code takes stems, skips excluded codes and follows the formula', async () => {
  const rows = ['我\tq\ttr', '们\twun', '们\tzz', '我们', '我们们们'];

  expect(
    await importEntries(
      writeTable(rows, `columns: [text, code, stem]\n${ENCODER}`),
    ),
  ).toEqual(['q 我', 'trwu 我们', 'tww 我们们们', 'wun 们', 'zz 们']);
});

test('reports a row that has no text or cannot be encoded', async () => {
  const { lineReport } = await phone.importArchive({
    'demo.schema.yaml': writePhoneticSchema(),
    'demo.dict.yaml': writeTable(['你\tni', '\thao', '你们']),
  });

  expect(lineReport.lines).toMatchObject([
    { fileName: 'demo.dict.yaml', lineNumber: 8, reason: 'missingText' },
    { fileName: 'demo.dict.yaml', lineNumber: 9, reason: 'notEncodable' },
  ]);
});

test('arbitrary rows never fail a dictionary that has valid ones', async () => {
  const token = fc.constantFrom(
    'ni',
    'a',
    '你',
    '𠮷',
    '\t',
    '\t',
    ' ',
    '\n',
    '\n',
    '5%',
    '%',
    '-1',
    '1e999',
    '1e308',
    '#',
    '"',
    '...',
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(token, { maxLength: 40 }),
      fc.boolean(),
      async (tokens, isPhonetic) => {
        const failure = await phone.getFailure(
          'demo.zip',
          createZip({
            'demo.schema.yaml': isPhonetic
              ? writePhoneticSchema()
              : writeSchema(),
            'demo.dict.yaml': writeTable(
              ['你\tni\t1e308', '你\ta\t1e308', tokens.join('')],
              isPhonetic ? '' : ENCODER,
            ),
          }),
        );

        expect(failure).toBeNull();
      },
    ),
    { seed: 6, numRuns: 150 },
  );
});
