import fc from 'fast-check';
import { BackupError } from '../../src/backup/BackupError';
import { exportBackup, pickBackup } from '../../src/backup/backupFiles';
import { decodeBackup, encodeBackup } from '../../src/backup/backupFormat';
import { openAppStorage } from '../../src/storage/openAppStorage';
import { addSampleUserData } from '../support/addSampleUserData';
import {
  createStorageFixture,
  getTotalCharacterCount,
  getWordCounts,
  learnWord,
} from '../support/createStorageFixture';

const PICKED_PATH = '/app/tmp/picked';

/** A device whose document picker saves to, and picks, `userFile.bytes`. */
async function createBackupFixture(userFile = { bytes: new Uint8Array() }) {
  const { app, device } = await createStorageFixture();
  const { fileSystem } = device;
  const documentPicker = {
    async pickFile() {
      fileSystem.writeFile(PICKED_PATH, userFile.bytes);
      return { name: 'backup.json', path: PICKED_PATH };
    },
    async exportFile(path: string) {
      userFile.bytes = fileSystem.readFile(path);
      return true;
    },
  };
  return {
    app,
    device,
    userFile,
    services: { ...device.app, fileSystem, documentPicker },
  };
}

let sampleText: string;

beforeAll(async () => {
  const { app } = await createStorageFixture();
  addSampleUserData(app);
  sampleText = Buffer.from(encodeBackup(app.exportUserData(), 1)).toString();
});

function decodeText(text: string) {
  return decodeBackup(Buffer.from(text));
}

test('a backup restores the same data on another device', async () => {
  const source = await createBackupFixture();
  addSampleUserData(source.app);
  source.app.restoreUserData({
    ...source.app.exportUserData(),
    learnedAssociations: Array.from({ length: 9000 }, (_, index) => ({
      previous: '我',
      next: `词${index}`,
      count: 1,
      lastUsed: index,
    })),
  });
  await exportBackup(source.services, source.app);
  const target = await createBackupFixture(source.userFile);

  target.app.restoreUserData((await pickBackup(target.services))!);

  expect(target.app.exportUserData()).toEqual(source.app.exportUserData());
  expect(await source.device.fileSystem.listDirectory('/app/tmp')).toEqual([]);
  expect(await target.device.fileSystem.listDirectory('/app/tmp')).toEqual([]);
});

test('a backup holds neither the AI provider nor the clipboard history', async () => {
  const { app, services, userFile } = await createBackupFixture();
  app.clipboard.addEntry('secret clip');
  app.ai.saveProvider({
    id: 'secret',
    name: 'secret',
    baseUrl: 'https://secret.example',
    model: 'secret',
    keyRef: 'secret',
    consentedHost: null,
    consentedAt: null,
  });

  expect(await exportBackup(services, app)).toMatch(
    /^tuiqiao-backup-\d{4}-\d\d-\d\d\.json$/,
  );
  expect(Buffer.from(userFile.bytes).toString()).not.toContain('secret');
});

test('restoring twice adds nothing, and keeps what the device learned since', async () => {
  const { app } = await createStorageFixture();
  learnWord(app, '你好');
  app.userPhrases.savePhrase({
    id: 'newer',
    code: 'yx',
    text: 'me@example.com',
  });

  app.restoreUserData(decodeText(sampleText));
  app.restoreUserData(decodeText(sampleText));

  expect(getWordCounts(app)).toEqual({ 你好: 1, 南墙: 1 });
  expect(getTotalCharacterCount(app)).toBe(12);
  expect(app.userPhrases.listPhrases().map(({ code }) => code)).toEqual([
    'dz',
    'yx',
  ]);
  expect(app.chordMappings.listMappings()).toHaveLength(1);
});

test('a restore brings back words that were cleared after the backup', async () => {
  const { app, device } = await createStorageFixture();
  device.scheduler.advanceTime(1000);
  app.learnedWords.clearWords();

  app.restoreUserData(decodeText(sampleText));
  learnWord(app, '你好');

  expect(getWordCounts(app)).toEqual({ 你好: 1, 南墙: 1 });
});

test('a backup without an active built-in scheme leaves one active', async () => {
  const { app } = await createStorageFixture();

  app.restoreUserData(
    decodeText(sampleText.replaceAll('"active":true', '"active":false')),
  );

  expect(app.schemes.listSchemes().filter(({ active }) => active)).toHaveLength(
    1,
  );
});

test('a restore that runs out of space at any point changes nothing', async () => {
  const { app, device } = await createStorageFixture();
  const freshData = app.exportUserData();
  let failureCount = 0;
  for (; ; failureCount++) {
    device.fileSystem.setFreeSpace(failureCount * 1000);
    try {
      app.restoreUserData(decodeText(sampleText));
      break;
    } catch {
      device.fileSystem.clearFaults();
    }
    const reopened = openAppStorage(device.app);
    expect(reopened.exportUserData()).toEqual(freshData);
    reopened.close();
  }
  expect(failureCount).toBeGreaterThan(10);
});

test('a byte order mark and CRLF line ends change nothing', () => {
  const indented = JSON.stringify(JSON.parse(sampleText), null, 2);

  expect(decodeText(`\ufeff${indented.replaceAll('\n', '\r\n')}\r\n`)).toEqual(
    decodeText(sampleText),
  );
});

test.each<[string, () => Uint8Array, string]>([
  ['an empty file', () => Buffer.alloc(0), 'empty'],
  ['a 33 MB file', () => Buffer.alloc(33 * 2 ** 20), 'tooLarge'],
  ['UTF-16', () => Buffer.from(`\ufeff${sampleText}`, 'utf16le'), 'notUtf8'],
  ['plain text', () => Buffer.from('nihao\t你好'), 'notBackup'],
  ['other JSON', () => Buffer.from('{"version":1}'), 'notBackup'],
  ['deeply nested JSON', () => Buffer.from('['.repeat(1e5)), 'notBackup'],
  ['a cut-off file', () => Buffer.from(sampleText.slice(0, 200)), 'incomplete'],
  [
    'a newer version',
    () => Buffer.from(sampleText.replace('"version":1', '"version":2')),
    'newer',
  ],
])('%s is rejected with its cause', async (_name, createBytes, code) => {
  const { services } = await createBackupFixture({
    bytes: new Uint8Array(createBytes()),
  });

  await expect(pickBackup(services)).rejects.toMatchObject({ code });
  expect(await services.fileSystem.hasPath(PICKED_PATH)).toBe(false);
});

test('a file that is cut inside a character is reported as cut off', () => {
  const bytes = Buffer.from(sampleText);

  expect(() =>
    decodeBackup(bytes.subarray(0, bytes.indexOf('南') + 1)),
  ).toThrow('incomplete');
});

test.each([
  ['"theme":"jade"', '"theme":"neon"', 'settings.theme'],
  ['"code":"dz"', '"code":"d z"', 'userPhrases[0].code'],
  ['中山路', '中山\\n路', 'userPhrases[0].text'],
  ['"output":"q"', '"output":"a\\nb"', 'layouts[0].keys[0].output'],
  ['["f","j"]', '["f"]', 'chordMappings[0].keys'],
  ['"name":"Haiku"', '"name":null', 'presets[5].name'],
  ['"count":1', '"count":-1', 'learnedWords'],
  [/"date":"[^"]+"/, '"date":"2027-02-30"', 'dailyCounts'],
])(
  'replacing %s with %s is rejected at %s',
  (original, replacement, fieldPath) => {
    expect(() => decodeText(sampleText.replace(original, replacement))).toThrow(
      expect.objectContaining({ code: 'invalid', fieldPath }),
    );
  },
);

test('a mutated backup is either rejected, or restored into data that backs up again', async () => {
  const { app } = await createStorageFixture();
  const tokens = sampleText.match(/"(?:[^"\\]|\\.)*"|[\w.]+|./gu)!;
  const replacementArbitrary = fc.oneof(
    fc.constantFrom(
      '',
      '1e999',
      '"__proto__"',
      '"constructor"',
      '"\\ud800"',
      ...tokens,
    ),
    fc.json({ maxDepth: 2 }),
    fc.fullUnicodeString().map(text => JSON.stringify(text)),
  );
  const outcomes = { rejected: 0, restored: 0 };

  fc.assert(
    fc.property(
      fc.noBias(fc.nat(tokens.length - 1)),
      replacementArbitrary,
      (index, replacement) => {
        let backup;
        try {
          backup = decodeText(
            tokens
              .map((token, each) => (each === index ? replacement : token))
              .join(''),
          );
        } catch (error) {
          outcomes.rejected += 1;
          return error instanceof BackupError;
        }
        outcomes.restored += 1;
        app.restoreUserData(backup);
        return (
          decodeBackup(encodeBackup(app.exportUserData(), 1)).version === 1
        );
      },
    ),
    { seed: 1, numRuns: 3000 },
  );

  expect(outcomes.restored).toBeGreaterThan(50);
  expect(outcomes.rejected).toBeGreaterThan(1000);
}, 60_000);
