import type { StorageServices } from '../services/Services';
import { createLearningRepository } from './activity/createLearningRepository';
import { createStatisticsRepository } from './activity/createStatisticsRepository';
import { KeyboardActivityStore } from './activity/KeyboardActivityStore';
import { getDatabaseFiles } from './database/databaseFiles';
import { KeyboardDatabase } from './database/KeyboardDatabase';
import type { KeyboardStorage } from './repositories';
import { MergedSettings } from './settingsFiles/MergedSettings';
import { KeyboardSettingsBackend } from './settingsFiles/settingsBackends';
import { createClipboardRepository } from './tables/createClipboardRepository';
import { createTableRepositories } from './tables/createTableRepositories';

/** Returns closed storage, whose settings are already readable. */
export function createKeyboardStorage(
  services: StorageServices,
): KeyboardStorage {
  const { scheduler } = services;
  const files = getDatabaseFiles(services.directories);
  const sharedDatabase = new KeyboardDatabase(services, files.shared);
  const privateDatabase = new KeyboardDatabase(services, files.private);
  const clipboardDatabase = new KeyboardDatabase(services, files.clipboard);
  const activity = new KeyboardActivityStore(
    { sharedDatabase, privateDatabase },
    scheduler,
  );
  const settingsBackend = new KeyboardSettingsBackend(services);
  const settings = new MergedSettings(settingsBackend, scheduler);

  function close(): void {
    activity.close();
    sharedDatabase.close();
    privateDatabase.close();
    clipboardDatabase.close();
  }

  return {
    ...createTableRepositories(sharedDatabase),
    settings,
    learning: createLearningRepository(activity),
    statistics: createStatisticsRepository(activity, scheduler),
    clipboard: createClipboardRepository(clipboardDatabase, scheduler),
    open({ hasFullAccess }) {
      close();
      sharedDatabase.open({ isReadOnly: !hasFullAccess });
      clipboardDatabase.open({ isReadOnly: !hasFullAccess });
      privateDatabase.open({ isReadOnly: false });
      activity.open({ canMerge: hasFullAccess });
      settingsBackend.setFullAccess(hasFullAccess);
      // Last, because its listeners may read the repositories.
      settings.reload();
    },
    close,
  };
}
