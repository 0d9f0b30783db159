import { del, get, set } from 'idb-keyval';
import {
  MemoryFileSystem,
  type FileSystemSnapshot,
} from '../standIns/MemoryFileSystem';

const SNAPSHOT_KEY = 'tuiqiao-disk';
const SAVE_DELAY_MS = 300;

export interface PersistentFileSystem {
  fileSystem: MemoryFileSystem;
  saveData(): Promise<void>;
  clearData(): Promise<void>;
}

/** Keeps the simulated disk, except its temporary directories, in IndexedDB across reloads. */
export async function loadPersistentFileSystem(): Promise<PersistentFileSystem> {
  const fileSystem = new MemoryFileSystem();
  const snapshot = await get<FileSystemSnapshot>(SNAPSHOT_KEY);
  if (snapshot) {
    fileSystem.restoreSnapshot(snapshot);
  }

  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  const saveData = () =>
    set(
      SNAPSHOT_KEY,
      fileSystem.takeSnapshot(path => !path.includes('/tmp/')),
    );
  const unsubscribe = fileSystem.subscribe(() => {
    clearTimeout(saveTimer);
    saveTimer = setTimeout(saveData, SAVE_DELAY_MS);
  });

  function clearData(): Promise<void> {
    unsubscribe();
    clearTimeout(saveTimer);
    return del(SNAPSHOT_KEY);
  }

  return { fileSystem, saveData, clearData };
}
