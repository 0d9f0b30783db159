import type { StorageServices } from '../services/Services';
import { AppActivityStore } from './activity/AppActivityStore';
import { createLearnedWordRepository } from './activity/createLearnedWordRepository';
import { createLearningRepository } from './activity/createLearningRepository';
import { createStatisticsRepository } from './activity/createStatisticsRepository';
import { AppDatabase } from './database/AppDatabase';
import { getDatabaseFiles } from './database/databaseFiles';
import type { AppStorage } from './repositories';
import { MergedSettings } from './settingsFiles/MergedSettings';
import { createAppSettingsBackend } from './settingsFiles/settingsBackends';
import { createClipboardRepository } from './tables/createClipboardRepository';
import { createTableRepositories } from './tables/createTableRepositories';
import { exportUserData, restoreUserData } from './userData';

/** Throws a `StorageError`, and writes nothing, when the shared database is damaged, newer or locked. */
export function openAppStorage(services: StorageServices): AppStorage {
  const { databaseDriver, scheduler } = services;
  const files = getDatabaseFiles(services.directories);
  const sharedDatabase = new AppDatabase(databaseDriver, files.shared);
  const clipboardDatabase = new AppDatabase(databaseDriver, files.clipboard);
  sharedDatabase.connect();
  const activity = new AppActivityStore(sharedDatabase, scheduler);
  const settings = new MergedSettings(
    createAppSettingsBackend(services),
    scheduler,
  );

  return {
    ...createTableRepositories(sharedDatabase),
    settings,
    learning: createLearningRepository(activity),
    learnedWords: createLearnedWordRepository(sharedDatabase, activity),
    statistics: createStatisticsRepository(activity, scheduler),
    clipboard: createClipboardRepository(clipboardDatabase, scheduler),
    reloadSettings: () => settings.reload(),
    exportUserData() {
      settings.reload();
      return exportUserData(sharedDatabase, settings);
    },
    restoreUserData: data => restoreUserData(sharedDatabase, settings, data),
    close() {
      sharedDatabase.close();
      clipboardDatabase.close();
    },
  };
}
