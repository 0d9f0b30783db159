import type { StorageServices } from '../../../src/services/Services';
import { createTestDevice } from '../../support/createTestDevice';

function openNotes({ databaseDriver }: StorageServices, directory = '/group') {
  return databaseDriver.openDatabase({
    directory,
    fileName: 'notes.sqlite',
    isReadOnly: false,
  });
}

async function createNotesFixture() {
  const device = await createTestDevice();
  const database = openNotes(device.app);
  database.execute('CREATE TABLE notes (text TEXT, time INTEGER)');
  database.execute('INSERT INTO notes VALUES (?, ?)', ['你好', 1799546066000]);
  return { device, database };
}

const COUNT_NOTES = 'SELECT count(*) AS noteCount FROM notes';

test('a connection sees the commits of another', async () => {
  const { device, database } = await createNotesFixture();
  const reader = openNotes(device.keyboard);
  reader.execute('SELECT * FROM notes');

  database.execute('INSERT INTO notes VALUES (?, ?)', ['👋', null]);

  expect(reader.execute('SELECT * FROM notes')).toStrictEqual([
    { text: '你好', time: 1799546066000 },
    { text: '👋', time: null },
  ]);
});

test('an exclusive transaction locks other connections out', async () => {
  const { device, database } = await createNotesFixture();
  const reader = openNotes(device.keyboard);
  reader.execute('PRAGMA busy_timeout = 5000');

  database.execute('BEGIN EXCLUSIVE');

  expect(() => reader.execute(COUNT_NOTES)).toThrow('database is locked');
});

test('without Full Access the keyboard reads the App Group and cannot write it', async () => {
  const { device } = await createNotesFixture();
  device.setFullAccess(false);
  const database = openNotes(device.keyboard);

  expect(database.execute(COUNT_NOTES)).toEqual([{ noteCount: 1 }]);
  expect(() => database.execute('DELETE FROM notes')).toThrow('readonly');
});

test('a full disk fails the write with the message of SQLite', async () => {
  const { device, database } = await createNotesFixture();

  device.fileSystem.setFreeSpace(0);

  expect(() => database.execute('DELETE FROM notes')).toThrow('disk is full');
});

test('the journal undoes a commit that stops at any write', async () => {
  const noteCounts = new Set<number>();
  for (let writeCount = 0; writeCount < 20; writeCount++) {
    const { device, database } = await createNotesFixture();
    device.fileSystem.failWritesAfter(writeCount);
    let expectedCount = 0;
    try {
      database.execute('DELETE FROM notes');
    } catch {
      expectedCount = 1;
    }
    database.close();
    device.fileSystem.clearFaults();

    expect(openNotes(device.app).execute(COUNT_NOTES)).toEqual([
      { noteCount: expectedCount },
    ]);
    noteCounts.add(expectedCount);
  }
  expect([...noteCounts]).toEqual([1, 0]);
});

test('a database moves with its directory', async () => {
  const { device, database } = await createNotesFixture();
  database.close();

  await device.fileSystem.movePath('/group', '/moved');

  expect(openNotes(device.app, '/moved').execute(COUNT_NOTES)).toEqual([
    { noteCount: 1 },
  ]);
});

test('a database survives a snapshot and its restore', async () => {
  const { device } = await createNotesFixture();
  const restoredDevice = await createTestDevice();

  restoredDevice.fileSystem.restoreSnapshot(device.fileSystem.takeSnapshot());

  expect(openNotes(restoredDevice.app).execute(COUNT_NOTES)).toEqual([
    { noteCount: 1 },
  ]);
});
