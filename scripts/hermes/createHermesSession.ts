import { timerScheduler } from '../../dev/standIns/timerScheduler';
import { LexiconCatalog } from '../../src/lexicon/LexiconCatalog';
import type { Directories } from '../../src/services/Directories';
import type { MappedFiles } from '../../src/services/MappedFiles';
import { Store } from '../../src/services/Store';
import { createSession } from '../../src/session/createSession';
import { MemoryTextProxy } from '../../src/session/MemoryTextProxy';
import type { Scheme } from '../../src/storage/models';
import type { LearningRepository } from '../../src/storage/repositories';
import type { Settings } from '../../src/storage/settings';

/** What the keyboard would read from its storage. */
export interface StoredConfiguration {
  settings: Settings;
  schemes: Scheme[];
  directories: Directories;
}

const EMOJI_VERSION = 15;

/** The real session, not yet started, over storage that is held in memory. */
export function createHermesSession(
  configuration: StoredConfiguration,
  learning: LearningRepository,
  mappedFiles: MappedFiles,
) {
  const settings = new Store(configuration.settings);
  const textProxy = new MemoryTextProxy();
  const session = createSession({
    textProxy,
    scheduler: timerScheduler,
    directories: configuration.directories,
    lexicons: new LexiconCatalog(mappedFiles),
    getEmojiVersion: () => EMOJI_VERSION,
    storage: {
      settings: Object.assign(settings, { updateSettings: settings.setState }),
      schemes: { listSchemes: () => configuration.schemes },
      userPhrases: { listPhrases: () => [] },
      statistics: { recordCharacters() {} },
      learning,
    },
  });
  return { session, textProxy };
}
