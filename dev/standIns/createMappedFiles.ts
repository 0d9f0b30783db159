import type { MappedFiles } from '../../src/services/MappedFiles';
import type { MemoryFileSystem } from './MemoryFileSystem';

export function createMappedFiles(
  fileSystem: MemoryFileSystem,
  readBundledFile: (fileName: string) => ArrayBuffer | undefined,
): MappedFiles {
  return {
    mapBundledFile(fileName) {
      const buffer = readBundledFile(fileName);
      if (buffer === undefined) {
        throw new Error(`mapBundledFile: dict/ has no file named ${fileName}`);
      }
      return buffer;
    },
    mapFile: absolutePath => fileSystem.readFile(absolutePath).buffer,
  };
}
