import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { DEFAULT_SCHEME_OPTIONS } from '../../src/storage/builtinSchemes';
import type { Scheme } from '../../src/storage/models';
import { createImportFixture } from '../support/createImportFixture';

// Files that an earlier build wrote. When a format changes, add a fixture beside this one and keep both opening.
const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/imported-v1');

const SCHEME: Scheme = {
  ...DEFAULT_SCHEME_OPTIONS,
  id: 'scheme',
  name: 'Stored',
  kind: 'imported',
  source: 'imported',
  importDetails: {
    importedAt: 0,
    engineKind: 'phonetic',
    dictionaryId: 'dictionary',
    entryCount: 3,
    extraKeys: '',
  },
};

async function installFixture() {
  const phone = await createImportFixture();
  for (const id of readdirSync(FIXTURE_DIRECTORY)) {
    for (const fileName of readdirSync(join(FIXTURE_DIRECTORY, id))) {
      phone.fileSystem.writeFile(
        `/group/imported/${id}/${fileName}`,
        readFileSync(join(FIXTURE_DIRECTORY, id, fileName)),
      );
    }
  }
  phone.services.schemes.addSchemes([SCHEME]);
  phone.selectScheme(SCHEME);
  return phone;
}

test('the keyboard types with a stored scheme’s dictionary, spellings, options and phrases', async () => {
  const phone = await installFixture();

  phone.typeKeys('tq nihk');

  expect(phone.textProxy.getText()).toBe('推敲');
  expect(phone.getCompositionText()).toBe('ni hao');
  expect(phone.getCandidateTexts(1)).toEqual(['你好']);
});

test('the stored entry database has its version and its rows in source order', async () => {
  const { services } = await installFixture();

  const database = services.databaseDriver.openDatabase({
    directory: '/group/imported/dictionary',
    fileName: 'entries.sqlite',
    isReadOnly: true,
  });

  expect(database.execute('PRAGMA user_version')).toEqual([
    { user_version: 1 },
  ]);
  expect(database.execute('SELECT code, text, weight FROM DictEntry')).toEqual([
    { code: 'ni', text: '你', weight: 9 },
    { code: 'hao', text: '好', weight: 2.5 },
    { code: 'ni hao', text: '你好', weight: 0 },
  ]);
});
