import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type DirectoryPaths = {
  shared: string;
  sharedWithoutBackup: string;
  /** `private` is a keyword in the generated C++. */
  privateDirectory: string;
  temporary: string;
};

/** On Android a bundled file is a byte range of the APK. */
export type FileRange = {
  path: string;
  offset: number;
  length: number;
};

export interface Spec extends TurboModule {
  /** Creates the directories that are missing, where the process may write. */
  getDirectories(): DirectoryPaths;
  /** Returns null when `dict/` holds no file named `fileName`. */
  locateBundledFile(fileName: string): FileRange | null;
  /** Returns null when no file exists at the absolute `path`. */
  locateFile(path: string): FileRange | null;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FileLocationsModule');
