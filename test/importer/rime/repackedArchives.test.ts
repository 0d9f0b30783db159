import { createImportFixture } from '../../support/createImportFixture';
import {
  createZip,
  writeSchema,
  writeTable,
  type ArchiveFiles,
} from '../../support/rimeArchives';

const SCHEMA = writeSchema();
const TABLE = writeTable(['你好\twqvb']);

let phone: Awaited<ReturnType<typeof createImportFixture>>;

beforeEach(async () => {
  phone = await createImportFixture();
});

test('reads YAML with a byte order mark and CRLF', async () => {
  const convertToWindows = (text: string) =>
    `\ufeff${text.replace(/\n/g, '\r\n')}`;

  const { schemes } = await phone.importArchive({
    'demo.schema.yaml': convertToWindows(SCHEMA),
    'demo.dict.yaml': convertToWindows(TABLE),
  });

  expect(phone.listEntries(schemes[0])).toEqual(['wqvb 你好']);
});

test('skips only the row that holds a stray NUL', async () => {
  const { schemes, lineReport } = await phone.importArchive({
    'demo.schema.yaml': SCHEMA,
    'demo.dict.yaml': writeTable(['你\0\twq', '好\tvb']),
  });

  expect(phone.listEntries(schemes[0])).toEqual(['vb 好']);
  expect(lineReport.lines).toMatchObject([{ reason: 'invalidText' }]);
});

test('tells GBK names apart by their length', async () => {
  const { schemes } = await phone.importArchive({
    'demo.schema.yaml': writeSchema({ dictionary: '主表' }),
    'Ö÷±í.dict.yaml': writeTable(['你\twq'], 'import_tables: [扩展表]'),
    'À©Õ¹±í.dict.yaml': TABLE,
  });

  expect(phone.listEntries(schemes[0])).toEqual(['wq 你', 'wqvb 你好']);
});

test('takes schema_list from a default.custom.yaml above the schemas', async () => {
  const { schemes } = await phone.importArchive({
    'default.custom.yaml': 'patch: {schema_list: [{schema: longer}]}',
    'wubi/longer.schema.yaml': writeSchema({ name: 'Longer' }),
    'wubi/demo.schema.yaml': SCHEMA,
    'wubi/demo.dict.yaml': TABLE,
  });

  expect(schemes[0].name).toBe('Longer');
});

test.each<[string, ArchiveFiles, string, string]>([
  [
    'another archive',
    { 'download/rime.zip': createZip({ 'demo.schema.yaml': SCHEMA }) },
    'nestedArchive',
    'rime.zip',
  ],
  [
    'two GBK names of one length',
    {
      'demo.schema.yaml': writeSchema({ dictionary: '主表' }),
      'Ö÷±í.dict.yaml': TABLE,
      '´Ê×é.dict.yaml': TABLE,
    },
    'misreadFileName',
    '主表.dict.yaml',
  ],
  [
    'one GBK name for two Chinese names',
    {
      'demo.schema.yaml': writeSchema({ dictionary: '主表' }),
      'Ö÷±í.dict.yaml': writeTable(['你\twq'], 'import_tables: [词组]'),
    },
    'misreadFileName',
    '词组.dict.yaml',
  ],
])('refuses an archive that holds %s', async (_, files, code, subject) => {
  expect(await phone.getFailure('demo.zip', createZip(files))).toMatchObject({
    code,
    subject,
  });
});
