import { removeClipboardDatabase } from '../../src/storage/recoverDatabases';
import type { Repositories } from '../../src/storage/repositories';
import {
  createStorageFixture,
  findFilesContaining,
  startKeyboard,
} from '../support/createStorageFixture';

function listTexts(storage: Repositories): string[] {
  return storage.clipboard.listEntries().map(entry => entry.text);
}

test('only a duplicate of the newest entry is ignored', async () => {
  const { app } = await createStorageFixture();

  const results = ['a', 'a', 'b', 'a', ' \n'].map(app.clipboard.addEntry);

  expect(results).toEqual(['added', 'duplicate', 'added', 'added', 'empty']);
  expect(listTexts(app)).toEqual(['a', 'b', 'a']);
});

test('the history keeps the newest 200 entries', async () => {
  const { app } = await createStorageFixture();

  for (let index = 1; index <= 202; index++) {
    app.clipboard.addEntry(`clip ${index}`);
  }

  const texts = listTexts(app);
  expect([texts.length, texts[0], texts[199]]).toEqual([
    200,
    'clip 202',
    'clip 3',
  ]);
});

test.each([
  ['10,000 characters', '好'.repeat(10_000), 'added'],
  ['10,000 emoji', '👋🏿'.repeat(10_000), 'added'],
  ['10,001 characters', '好'.repeat(10_001), 'tooLong'],
  ['a million combining marks', `a${'\u0301'.repeat(1e6)}`, 'tooLong'],
])('%s are stored whole or not at all', async (_name, text, expected) => {
  const { app } = await createStorageFixture();

  expect(app.clipboard.addEntry(text)).toBe(expected);
  expect(listTexts(app)).toEqual(expected === 'added' ? [text] : []);
});

test('entries are stored only in the directory that system backups skip', async () => {
  const { device } = await createStorageFixture();
  const keyboard = startKeyboard(device);

  keyboard.clipboard.addEntry('door code 4711');
  keyboard.close();

  expect(findFilesContaining(device, '4711')).toEqual([
    '/group/noBackup/clipboard.sqlite',
  ]);
});

test.each(['secret', 'secret '.repeat(1400)])(
  'deleted text leaves the disk (case %#)',
  async text => {
    const { app, device } = await createStorageFixture();
    app.clipboard.addEntry('kept');
    app.clipboard.addEntry(text);

    app.clipboard.deleteEntry(app.clipboard.listEntries()[0].id);

    expect(findFilesContaining(device, 'secret')).toEqual([]);
    expect(listTexts(app)).toEqual(['kept']);
  },
);

test('cleared text leaves the disk', async () => {
  const { app, device } = await createStorageFixture();
  for (let index = 0; index < 250; index++) {
    app.clipboard.addEntry(`secret ${index} `.repeat(index + 1));
  }

  app.clipboard.clearEntries();

  expect(findFilesContaining(device, 'secret')).toEqual([]);
});

test('a keyboard without Full Access lists the history and cannot change it', async () => {
  const { app, device } = await createStorageFixture();
  app.clipboard.addEntry('saved');
  const keyboard = startKeyboard(device, false);

  expect(() => keyboard.clipboard.clearEntries()).toThrow('read-only');
  expect(listTexts(keyboard)).toEqual(['saved']);
});

test('a damaged history can be removed, and affects nothing else', async () => {
  const { app, device } = await createStorageFixture();
  const { fileSystem } = device;
  fileSystem.writeFile(
    '/group/noBackup/clipboard.sqlite',
    new Uint8Array(4096).fill(7),
  );
  expect(() => listTexts(app)).toThrow('not a database');

  app.close();
  await removeClipboardDatabase({ ...device.app, fileSystem });

  expect(listTexts(app)).toEqual([]);
  expect(app.schemes.listSchemes()).toHaveLength(7);
});

test('a restored entry returns to its position', async () => {
  const { app } = await createStorageFixture();
  ['a', 'b', 'c'].forEach(app.clipboard.addEntry);
  const entry = app.clipboard.listEntries()[1];
  app.clipboard.deleteEntry(entry.id);

  app.clipboard.restoreEntry(entry);

  expect(listTexts(app)).toEqual(['c', 'b', 'a']);
});
