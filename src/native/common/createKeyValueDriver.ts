import { createMMKV } from 'react-native-mmkv';
import type {
  KeyValueDriver,
  KeyValueFile,
  OpenKeyValueOptions,
} from '../../services/KeyValueDriver';
import type { Spec as FileLocationsSpec } from '../specs/NativeFileLocations';

function openMmkv({
  directory,
  id,
  isReadOnly,
}: OpenKeyValueOptions): KeyValueFile {
  const mmkv = createMMKV({
    id,
    path: directory,
    mode: 'multi-process',
    readOnly: isReadOnly,
  });
  return {
    getString(key) {
      mmkv.checkContentChanged();
      return mmkv.getString(key);
    },
    setString: (key, value) => mmkv.set(key, value),
  };
}

export function createKeyValueDriver(
  locations: Pick<FileLocationsSpec, 'locateFile'>,
): KeyValueDriver {
  // Each `createMMKV` call adds listeners, and the keyboard opens its files on every show.
  const filesByPath = new Map<string, KeyValueFile>();
  return {
    openKeyValueFile(options) {
      const path = `${options.directory}/${options.id}`;
      let file = filesByPath.get(path);
      if (!file) {
        // MMKV keeps its first instance of a path, so one without a file would stay empty.
        if (options.isReadOnly && !locations.locateFile(path)) {
          throw new Error(`openKeyValueFile: file ${path} does not exist`);
        }
        file = openMmkv(options);
        filesByPath.set(path, file);
      }
      return file;
    },
  };
}
