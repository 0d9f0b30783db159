import type { Directories } from '../../services/Directories';
import {
  CLIPBOARD_MIGRATIONS,
  MAIN_MIGRATIONS,
  type Migration,
} from './migrations';

export interface DatabaseFile {
  directory: string;
  fileName: string;
  migrations: readonly Migration[];
  /** True for a file that the app cannot reach to repair. */
  isReplacedWhenDamaged?: boolean;
}

export function getDatabaseFiles(directories: Directories) {
  return {
    shared: {
      directory: directories.shared,
      fileName: 'shared.sqlite',
      migrations: MAIN_MIGRATIONS,
    },
    /** What the keyboard records while it cannot write the shared database. */
    private: {
      directory: directories.private,
      fileName: 'private.sqlite',
      migrations: MAIN_MIGRATIONS,
      isReplacedWhenDamaged: true,
    },
    clipboard: {
      directory: directories.sharedWithoutBackup,
      fileName: 'clipboard.sqlite',
      migrations: CLIPBOARD_MIGRATIONS,
    },
  } satisfies Record<string, DatabaseFile>;
}
