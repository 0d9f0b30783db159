import { BUILTIN_SCHEMES } from '../../src/storage/builtinSchemes';
import { Connection } from '../../src/storage/database/Connection';
import { getDatabaseFiles } from '../../src/storage/database/databaseFiles';
import { KeyboardDatabase } from '../../src/storage/database/KeyboardDatabase';
import type { Migration } from '../../src/storage/database/migrations';
import { openAppStorage } from '../../src/storage/openAppStorage';
import { renameDamagedDatabase } from '../../src/storage/recoverDatabases';
import {
  createStorageFixture,
  getWordCounts,
  learnWord,
  openSharedDatabase,
  SHARED_DATABASE_PATH,
  startKeyboard,
} from '../support/createStorageFixture';
import type { TestDevice } from '../support/createTestDevice';

/** sqlite-wasm's default. The first page holds the header and the schema. */
const PAGE_SIZE = 8192;

async function createUsedDevice(): Promise<TestDevice> {
  const { app, device } = await createStorageFixture();
  app.schemes.updateScheme('chord', { active: true });
  app.settings.updateSettings({ theme: 'jade' });
  learnWord(app, '你好');
  app.close();
  return device;
}

function expectUserDataIntact(device: TestDevice): void {
  const app = openAppStorage(device.app);
  expect(app.schemes.listSchemes()[6]).toMatchObject({
    id: 'chord',
    active: true,
  });
  expect(app.settings.getState().theme).toBe('jade');
  expect(getWordCounts(app)).toEqual({ 你好: 1 });
  app.close();
}

function overwriteFrom(
  { fileSystem }: TestDevice,
  path: string,
  offset: number,
): void {
  fileSystem.writeFile(path, fileSystem.readFile(path).fill(0xee, offset));
}

describe('an update', () => {
  function getUpdatedFile(device: TestDevice, migration: Migration) {
    const file = getDatabaseFiles(device.app.directories).shared;
    return { ...file, migrations: [...file.migrations, migration] };
  }

  function openUpdated(device: TestDevice, migration: Migration): Connection {
    return Connection.open(
      device.app.databaseDriver,
      getUpdatedFile(device, migration),
      { isReadOnly: false, busyTimeoutMs: 0 },
    );
  }

  const ADDITIONS = [
    'ALTER TABLE schemes ADD COLUMN icon TEXT',
    'CREATE TABLE stickers (id TEXT)',
  ];

  test('whose migration fails halfway leaves the file as it was', async () => {
    const device = await createUsedDevice();
    const bytes = device.fileSystem.readFile(SHARED_DATABASE_PATH);

    expect(() =>
      openUpdated(device, [...ADDITIONS, 'INSERT INTO missing VALUES (1)']),
    ).toThrow('no such table');
    expect(
      Buffer.compare(device.fileSystem.readFile(SHARED_DATABASE_PATH), bytes),
    ).toBe(0);
    expectUserDataIntact(device);
  });

  test('that is killed at any write keeps the data and succeeds on the next start', async () => {
    let writeCount = 0;
    for (; ; writeCount++) {
      const device = await createUsedDevice();
      device.fileSystem.failWritesAfter(writeCount);
      try {
        openUpdated(device, ADDITIONS).close();
        break;
      } catch {
        device.fileSystem.clearFaults();
      }

      expectUserDataIntact(device);
      expect(
        openUpdated(device, ADDITIONS).query('SELECT id, icon FROM schemes'),
      ).toEqual([{ id: 'chord', icon: null }]);
    }
    expect(writeCount).toBeGreaterThan(5);
  });

  test.each([
    ['has no Full Access', true],
    ['cannot migrate on a full disk', false],
  ])(
    'leaves the previous version readable to a keyboard that %s',
    async (_name, isReadOnly) => {
      const device = await createUsedDevice();
      device.fileSystem.setFreeSpace(0);
      const database = new KeyboardDatabase(
        device.keyboard,
        getUpdatedFile(device, ADDITIONS),
      );

      database.open({ isReadOnly });

      expect(database.query('SELECT * FROM stickers')).toEqual([]);
      expect(database.query('SELECT id FROM schemes')).toEqual([
        { id: 'chord' },
      ]);
    },
  );
});

describe.each<[string, string, (device: TestDevice) => void]>([
  [
    'a damaged header',
    'damaged',
    device => overwriteFrom(device, SHARED_DATABASE_PATH, 0),
  ],
  [
    'damaged pages',
    'damaged',
    device => overwriteFrom(device, SHARED_DATABASE_PATH, PAGE_SIZE),
  ],
  [
    'a truncated file',
    'damaged',
    ({ fileSystem }) =>
      fileSystem.writeFile(
        SHARED_DATABASE_PATH,
        fileSystem.readFile(SHARED_DATABASE_PATH).slice(0, 3 * PAGE_SIZE),
      ),
  ],
  [
    'a newer version',
    'newer',
    device => openSharedDatabase(device).execute('PRAGMA user_version = 99'),
  ],
  [
    'a held lock',
    'locked',
    device => openSharedDatabase(device).execute('BEGIN EXCLUSIVE'),
  ],
])('a shared database with %s', (_name, reason, breakDatabase) => {
  async function createBrokenFixture() {
    const device = await createUsedDevice();
    breakDatabase(device);
    const readBytes = () =>
      Buffer.from(device.fileSystem.readFile(SHARED_DATABASE_PATH));
    const originalBytes = readBytes();
    return { device, isUnchanged: () => readBytes().equals(originalBytes) };
  }

  test('lets the keyboard type and learn with defaults, and is not overwritten', async () => {
    const { device, isUnchanged } = await createBrokenFixture();
    const keyboard = startKeyboard(device);

    learnWord(keyboard, '拟好');
    expect(keyboard.schemes.listSchemes()).toEqual(BUILTIN_SCHEMES);
    expect(keyboard.ai.listPresets()).toHaveLength(6);
    keyboard.close();

    expect(getWordCounts(startKeyboard(device))).toEqual({ 拟好: 1 });
    expect(isUnchanged()).toBe(true);
  });

  test(`fails the app with reason "${reason}", and is not overwritten`, async () => {
    const { device, isUnchanged } = await createBrokenFixture();

    expect(() => openAppStorage(device.app)).toThrow(
      expect.objectContaining({ name: 'StorageError', reason }),
    );
    expect(isUnchanged()).toBe(true);
  });
});

test('the keyboard reads the shared database again after a lock is released', async () => {
  const device = await createUsedDevice();
  const lockHolder = openSharedDatabase(device);
  lockHolder.execute('BEGIN EXCLUSIVE');
  const keyboard = startKeyboard(device);

  lockHolder.execute('COMMIT');
  device.scheduler.advanceTime(2000);

  expect(getWordCounts(keyboard)).toEqual({ 你好: 1 });
});

test('setting a damaged database aside keeps its bytes and lets the app start', async () => {
  const device = await createUsedDevice();
  const { fileSystem } = device;
  overwriteFrom(device, SHARED_DATABASE_PATH, PAGE_SIZE);
  const damagedFile = fileSystem.findFile(SHARED_DATABASE_PATH);

  await renameDamagedDatabase({ ...device.app, fileSystem });

  expect(openAppStorage(device.app).schemes.listSchemes()).toEqual(
    BUILTIN_SCHEMES,
  );
  expect(
    fileSystem.findFile(
      `/group/damaged-${device.scheduler.getTime()}-shared.sqlite`,
    ),
  ).toBe(damagedFile);
});

test('a damaged private database does not stop the shared one', async () => {
  const device = await createUsedDevice();
  startKeyboard(device, false).close();
  overwriteFrom(device, '/keyboard/data/private.sqlite', PAGE_SIZE);
  const keyboard = startKeyboard(device);

  learnWord(keyboard, '你好');
  keyboard.close();

  expect(getWordCounts(openAppStorage(device.app))).toEqual({ 你好: 2 });
});

test.each([0, PAGE_SIZE])(
  'a private database that is damaged from byte %d is replaced',
  async offset => {
    const device = await createUsedDevice();
    startKeyboard(device, false).close();
    overwriteFrom(device, '/keyboard/data/private.sqlite', offset);
    const keyboard = startKeyboard(device, false);

    learnWord(keyboard, '你好');
    keyboard.close();

    expect(getWordCounts(startKeyboard(device, false))).toEqual({ 你好: 2 });
  },
);

describe('on a full disk', () => {
  test('the keyboard keeps what it learns and stores it once there is space', async () => {
    const device = await createUsedDevice();
    const keyboard = startKeyboard(device);
    device.fileSystem.setFreeSpace(0);
    learnWord(keyboard, '你好');
    device.scheduler.advanceTime(2000);
    expect(getWordCounts(keyboard)).toEqual({ 你好: 2 });
    keyboard.close();

    device.fileSystem.clearFaults();
    keyboard.open({ hasFullAccess: true });
    keyboard.close();

    expect(getWordCounts(openAppStorage(device.app))).toEqual({ 你好: 2 });
  });

  test('the pending rows stop growing', async () => {
    const { device } = await createStorageFixture();
    const keyboard = startKeyboard(device);
    device.fileSystem.setFreeSpace(0);

    for (let index = 0; index < 2000; index++) {
      learnWord(keyboard, `word${index}`);
    }

    expect(Object.keys(getWordCounts(keyboard))).toHaveLength(500);
  });

  test('a write in the app names the reason and changes nothing', async () => {
    const device = await createUsedDevice();
    const app = openAppStorage(device.app);
    device.fileSystem.setFreeSpace(0);

    expect(() => app.learnedWords.clearWords()).toThrow(
      expect.objectContaining({ reason: 'diskFull' }),
    );
    expectUserDataIntact(device);
  });
});

test('200 show and hide cycles leave no timer or connection', async () => {
  const device = await createUsedDevice();
  const keyboard = startKeyboard(device);

  for (let cycle = 0; cycle < 200; cycle++) {
    keyboard.open({ hasFullAccess: cycle % 3 > 0 });
    learnWord(keyboard, '你好');
    keyboard.clipboard.listEntries();
    keyboard.close();
  }

  expect(device.scheduler.getTimerCount()).toBe(0);
  expect(device.keyboard.databaseDriver.getConnectionCount()).toBe(0);
  expect(getWordCounts(openAppStorage(device.app))).toEqual({ 你好: 201 });
}, 30_000);
