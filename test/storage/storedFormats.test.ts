import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { decodeBackup } from '../../src/backup/backupFormat';
import { openAppStorage } from '../../src/storage/openAppStorage';
import type { Repositories } from '../../src/storage/repositories';
import {
  createStorageFixture,
  getTotalCharacterCount,
  getWordCounts,
  SHARED_DATABASE_PATH,
  startKeyboard,
} from '../support/createStorageFixture';
import { createTestDevice } from '../support/createTestDevice';

// The fixtures are what version 1 wrote. Never regenerate them: add files for a new version.

function readFixture(fileName: string): Buffer {
  return readFileSync(join(__dirname, 'fixtures', fileName));
}

async function createVersion1Device() {
  const device = await createTestDevice();
  device.fileSystem.writeFile(
    SHARED_DATABASE_PATH,
    readFixture('shared-v1.sqlite'),
  );
  device.fileSystem.writeFile(
    '/group/noBackup/clipboard.sqlite',
    readFixture('clipboard-v1.sqlite'),
  );
  device.app.keyValueDriver
    .openKeyValueFile({
      directory: '/group',
      id: 'appSettings',
      isReadOnly: false,
    })
    .setString('settings', readFixture('settings-v1.json').toString());
  return device;
}

function readContents(storage: Repositories) {
  return {
    theme: storage.settings.getState().theme,
    fuzzyPairs: storage.schemes.listSchemes()[2].fuzzyPairs,
    swipeOutput: storage.layouts.getCustomKeys('standard')[0].swipeOutput,
    chordOutput: storage.chordMappings.listMappings('naturalCode')[0].output,
    phrase: storage.userPhrases.listPhrases()[0].text,
    presetIds: storage.ai.listPresets().map(preset => preset.id),
    wordCounts: getWordCounts(storage),
    nextWord: storage.learning.findAssociations('南墙', 1)[0].next,
    characterCount: getTotalCharacterCount(storage),
  };
}

const EXPECTED_CONTENTS = {
  theme: 'jade',
  fuzzyPairs: ['z-zh'],
  swipeOutput: '€',
  chordOutput: '好的',
  phrase: '中山路 1 号 👋',
  presetIds: ['polish', 'rewrite', 'shorten', 'friendly', 'fixGrammar', 'mine'],
  wordCounts: { 南墙: 1 },
  nextWord: '不',
  characterCount: 12,
};

test('the app opens the files of version 1', async () => {
  const app = openAppStorage((await createVersion1Device()).app);

  expect(readContents(app)).toEqual(EXPECTED_CONTENTS);
  expect(app.clipboard.listEntries()).toMatchObject([{ text: '明天见' }]);
});

test('a keyboard without Full Access reads the files of version 1', async () => {
  const keyboard = startKeyboard(await createVersion1Device(), false);

  expect(readContents(keyboard)).toEqual(EXPECTED_CONTENTS);
});

test('the app restores a backup of version 1', async () => {
  const { app } = await createStorageFixture();

  app.restoreUserData(decodeBackup(readFixture('backup-v1.json')));

  expect(readContents(app)).toEqual(EXPECTED_CONTENTS);
});
