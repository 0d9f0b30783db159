import { createKeyboardStorage } from '../../src/storage/createKeyboardStorage';
import { openAppStorage } from '../../src/storage/openAppStorage';
import type {
  KeyboardStorage,
  Repositories,
} from '../../src/storage/repositories';
import { createTestDevice, type TestDevice } from './createTestDevice';

export const SHARED_DATABASE_PATH = '/group/shared.sqlite';

/** Starts a new keyboard process on `device` and shows the keyboard. */
export function startKeyboard(
  device: TestDevice,
  hasFullAccess = true,
): KeyboardStorage {
  device.setFullAccess(hasFullAccess);
  const storage = createKeyboardStorage(device.keyboard);
  storage.open({ hasFullAccess });
  return storage;
}

/** A device on which the app has run once. */
export async function createStorageFixture() {
  const device = await createTestDevice();
  return { device, app: openAppStorage(device.app) };
}

/** Opens the shared database as a third process would. */
export function openSharedDatabase(device: TestDevice) {
  return device.app.databaseDriver.openDatabase({
    directory: '/group',
    fileName: 'shared.sqlite',
    isReadOnly: false,
  });
}

export function learnWord(
  storage: Repositories,
  text: string,
  code = 'ni hao',
): void {
  storage.learning.recordWord({
    codeSpace: 'pinyin',
    code,
    text,
    isSelected: false,
  });
}

/** The count of each learned Pinyin word, by text. */
export function getWordCounts(storage: Repositories): Record<string, number> {
  const words = storage.learning.listRecentWords('pinyin', Infinity);
  return Object.fromEntries(words.map(word => [word.text, word.count]));
}

export function getTotalCharacterCount(storage: Repositories): number {
  return storage.statistics
    .listDailyStats()
    .reduce((total, stat) => total + stat.characterCount, 0);
}

export function findFilesContaining(
  { fileSystem }: TestDevice,
  text: string,
): string[] {
  return fileSystem
    .listFiles()
    .filter(path => Buffer.from(fileSystem.readFile(path)).includes(text));
}
