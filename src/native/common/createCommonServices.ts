import { Platform } from 'react-native';
import NativeFileLocations from '../specs/NativeFileLocations';
import NativeHttp from '../specs/NativeHttp';
import NativeMappedFile from '../specs/NativeMappedFileCxx';
import { createHttpTransport } from './createHttpTransport';
import { createKeyValueDriver } from './createKeyValueDriver';
import { createMappedFiles } from './createMappedFiles';
import { databaseDriver } from './databaseDriver';
import { keychain } from './keychain';

/** The services that are the same in the app and in the keyboard. */
export function createCommonServices() {
  const { privateDirectory, ...otherDirectories } =
    NativeFileLocations.getDirectories();
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    directories: { ...otherDirectories, private: privateDirectory },
    databaseDriver,
    keyValueDriver: createKeyValueDriver(NativeFileLocations),
    mappedFiles: createMappedFiles(NativeFileLocations, NativeMappedFile),
    httpTransport: createHttpTransport(NativeHttp),
    keychain,
  } as const;
}
