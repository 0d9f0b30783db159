import { getImportFailure } from '../../../src/importer/ImportError';
import { importFile } from '../../../src/importer/importFile';
import { ImportTask } from '../../../src/importer/ImportTask';
import type { SchemaChoice } from '../../../src/importer/rime/listSchemas';
import { createImportFixture } from '../../support/createImportFixture';
import {
  SHARED_DICTIONARY_FILES,
  createZip,
  writePhoneticSchema,
  writeSchema,
  writeTable,
  type ArchiveFiles,
} from '../../support/rimeArchives';

const FILES = {
  'demo.schema.yaml': writeSchema(),
  'demo.dict.yaml': writeTable(['你好\twqvb']),
};

let phone: Awaited<ReturnType<typeof createImportFixture>>;

beforeEach(async () => {
  phone = await createImportFixture();
});

async function listChoices(files: ArchiveFiles) {
  let offeredChoices: readonly SchemaChoice[] = [];
  const file = phone.pickFile('demo.zip', createZip(files));
  await importFile(
    ImportTask.start(phone.scheduler),
    phone.services,
    file,
    async choices => {
      offeredChoices = choices;
      return [];
    },
  ).catch(getImportFailure);
  return offeredChoices.map(({ id, isListed, failure }) => [
    id,
    isListed,
    failure?.code,
  ]);
}

/** Overwrites the uncompressed size that the last entry declares in the central directory. */
function declareSize(zip: Uint8Array, size: number): Uint8Array {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

test('imports from a wrapper directory with Chinese names and macOS metadata', async () => {
  const zip = createZip({
    '__MACOSX/五笔方案/._五笔.schema.yaml': new Uint8Array([0, 5, 22, 7]),
    '五笔方案/五笔.schema.yaml': writeSchema({ dictionary: '码表' }),
    '五笔方案/码表.dict.yaml': FILES['demo.dict.yaml'],
  });

  const { schemes } = await phone.importBytes('五笔方案.zip', zip);

  expect(phone.listEntries(schemes[0])).toEqual(['wqvb 你好']);
});

test.each([
  ['backslashes', 'rime\\demo.schema.yaml', 'rime\\码表.dict.yaml'],
  ['a leading dot', './demo.schema.yaml', './码表.dict.yaml'],
  ['a GBK name read as Latin-1', 'demo.schema.yaml', 'Âë±í.dict.yaml'],
  ['packages side by side', 'schema/demo.schema.yaml', 'tables/码表.dict.yaml'],
])(
  'finds the dictionary among entries with %s',
  async (_, schemaPath, tablePath) => {
    const { schemes } = await phone.importArchive({
      [schemaPath]: writeSchema({ dictionary: '码表' }),
      [tablePath]: FILES['demo.dict.yaml'],
    });

    expect(phone.listEntries(schemes[0])).toEqual(['wqvb 你好']);
  },
);

test('recognizes an archive whatever its name', async () => {
  expect(await phone.getFailure('download', createZip(FILES))).toBeNull();
});

test('offers schema_list first, with the reason why a schema cannot be imported', async () => {
  expect(await listChoices(SHARED_DICTIONARY_FILES)).toEqual([
    ['full', true, undefined],
    ['short', true, undefined],
    ['digits', true, 'noDictionary'],
    ['aux', false, undefined],
  ]);
});

test('takes schema_list from default.custom.yaml when default.yaml is absent', async () => {
  const [first] = await listChoices({
    ...FILES,
    'longer.schema.yaml': writeSchema(),
    'default.custom.yaml': 'patch:\n  schema_list:\n    - schema: longer',
  });

  expect(first).toEqual(['longer', true, undefined]);
});

test('without a list, offers one copy of each schema, shortest id first', async () => {
  expect(
    await listChoices({
      ...FILES,
      'mac/demo.schema.yaml': 'broken: [',
      'a_long_id.schema.yaml': writeSchema(),
    }),
  ).toEqual([
    ['demo', true, undefined],
    ['a_long_id', true, undefined],
  ]);
});

test('does not apply a custom file from a directory of templates', async () => {
  const { schemes } = await phone.importArchive({
    ...FILES,
    'custom/demo.custom.yaml': 'patch: {schema/name: Template}',
  });

  expect(schemes[0].name).toBe('Demo');
});

test('stores the dictionary of two schemas once', async () => {
  await phone.importArchive(SHARED_DICTIONARY_FILES, ['full', 'short']);

  expect(phone.listImportedSchemes()).toHaveLength(2);
  expect(
    phone.listImportFiles().filter(path => path.endsWith('dictionary.lexicon')),
  ).toHaveLength(1);
});

test('names what it skipped, and passes over missing stock presets', async () => {
  const { omissions } = await phone.importArchive({
    'demo.schema.yaml': writePhoneticSchema({
      dictionary: 'luna_pinyin',
      translators: [
        'punct_translator',
        'script_translator',
        'lua_translator@*date',
        'history_translator',
      ],
      speller: { algebra: { __patch: ['pinyin:/abbreviation'] } },
      translator: { preedit_format: ['xlit/ab/c/'] },
      more: 'grammar: {language: big}\nmenu: {__include: "default:/menu"}\npunctuator: {import_preset: symbols}',
    }),
  });

  expect(omissions.map(({ kind, name }) => `${kind} ${name}`).sort()).toEqual([
    'component history_translator',
    'grammarModel big',
    'invalidRule xlit/ab/c/',
    'lua date',
    'missingReference pinyin.yaml',
    'stockDictionary luna_pinyin',
  ]);
});

test.each<[string, ArchiveFiles, string, string]>([
  [
    'no schema',
    { 'demo.schema.yaml.bak': '', 'words.txt': 'nh\t你好' },
    'noSchema',
    '',
  ],
  [
    'no dictionary',
    { 'demo.schema.yaml': writeSchema() },
    'missingFile',
    'demo.dict.yaml',
  ],
  [
    'a missing table',
    { ...FILES, 'demo.dict.yaml': writeTable([], 'import_tables: [more]') },
    'missingFile',
    'more.dict.yaml',
  ],
  [
    'a missing base schema',
    { 'demo.schema.yaml': '__include: base.schema:/' },
    'missingFile',
    'base.schema.yaml',
  ],
  [
    'missing algebra',
    {
      ...FILES,
      'demo.schema.yaml': writeSchema({
        speller: { algebra: { __include: 'rules:/' } },
      }),
    },
    'missingFile',
    'rules.yaml',
  ],
  [
    'an empty dictionary',
    { ...FILES, 'demo.dict.yaml': writeTable([]) },
    'emptyDictionary',
    'Demo',
  ],
  [
    'a table without a header',
    { ...FILES, 'demo.dict.yaml': '你好\twqvb' },
    'invalidTableHeader',
    'demo.dict.yaml',
  ],
  [
    'a table in UTF-16',
    { ...FILES, 'demo.dict.yaml': Buffer.from('\ufeff...', 'utf16le') },
    'notUtf8',
    'demo.dict.yaml',
  ],
  [
    'codes outside the alphabet',
    { ...FILES, 'demo.dict.yaml': writeTable(['你\t123']) },
    'noTypableCode',
    'Demo',
  ],
  [
    'a chord schema',
    {
      ...FILES,
      'demo.schema.yaml': writeSchema({ translators: ['chord_composer'] }),
    },
    'chordSchema',
    '',
  ],
  [
    'a parent path',
    { ...FILES, 'a/../../x.png': '' },
    'unsafePath',
    'a/../../x.png',
  ],
  [
    'a parent path with backslashes',
    { ...FILES, '..\\x.png': '' },
    'unsafePath',
    '..\\x.png',
  ],
  ['an absolute path', { ...FILES, '/x.png': '' }, 'unsafePath', '/x.png'],
  [
    '5,001 entries',
    Object.fromEntries(
      Array.from({ length: 5001 }, (_, index) => [`${index}.png`, '']),
    ),
    'tooManyArchiveEntries',
    '',
  ],
])(
  'refuses an archive with %s and leaves nothing',
  async (_, files, code, subject) => {
    expect(await phone.getFailure('demo.zip', createZip(files))).toMatchObject({
      code,
      subject,
    });
    expect(phone.listImportedSchemes()).toEqual([]);
    expect(phone.listImportFiles()).toEqual([]);
  },
);

test.each([
  [
    'declares over 300 MB',
    declareSize(createZip(FILES), 300_000_001),
    'unpackedTooLarge',
  ],
  [
    'declares a false size',
    declareSize(createZip(FILES), 10),
    'archiveUnreadable',
  ],
  ['is truncated', createZip(FILES).slice(0, 100), 'archiveUnreadable'],
])('refuses an archive that %s', async (_, zip, code) => {
  expect(await phone.getFailure('demo.zip', zip)).toMatchObject({ code });
});

test('refuses a file of 50 MB', async () => {
  expect(
    await phone.getFailure('demo.zip', new Uint8Array(50_000_000)),
  ).toMatchObject({ code: 'fileTooLarge' });
});
