import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { Directories } from '../../src/services/Directories';
import type { Scheduler } from '../../src/services/Scheduler';
import type { StorageServices } from '../../src/services/Services';
import { MemoryFileSystem, type WritePolicy } from './MemoryFileSystem';
import { MemoryKeyValueDriver } from './MemoryKeyValueDriver';
import { WasmDatabaseDriver } from './WasmDatabaseDriver';

const APP_GROUP_DIRECTORY = '/group';

type SimulatedServices = StorageServices & {
  databaseDriver: WasmDatabaseDriver;
};

export interface SimulatedDevice {
  fileSystem: MemoryFileSystem;
  app: SimulatedServices;
  keyboard: SimulatedServices;
  /** Without Full Access every write of the keyboard's drivers to the App Group fails. A new device has it. */
  setFullAccess(hasFullAccess: boolean): void;
}

/** Assembles the storage services of the app and of the keyboard over one disk. */
export function createSimulatedDevice(
  sqlite3: Sqlite3Static,
  scheduler: Scheduler,
  fileSystem = new MemoryFileSystem(),
): SimulatedDevice {
  let isAppGroupWritable = true;

  function createServices(
    container: string,
    canWrite: WritePolicy,
  ): SimulatedServices {
    const directories: Directories = {
      shared: APP_GROUP_DIRECTORY,
      sharedWithoutBackup: `${APP_GROUP_DIRECTORY}/noBackup`,
      private: `${container}/data`,
      temporary: `${container}/tmp`,
    };
    Object.values(directories).forEach(path =>
      fileSystem.createDirectorySync(path),
    );
    return {
      directories,
      databaseDriver: new WasmDatabaseDriver(sqlite3, fileSystem, canWrite),
      keyValueDriver: new MemoryKeyValueDriver(fileSystem, canWrite),
      scheduler,
    };
  }

  return {
    fileSystem,
    app: createServices('/app', () => true),
    keyboard: createServices(
      '/keyboard',
      path => isAppGroupWritable || !path.startsWith(`${APP_GROUP_DIRECTORY}/`),
    ),
    setFullAccess(hasFullAccess) {
      isAppGroupWritable = hasFullAccess;
    },
  };
}
