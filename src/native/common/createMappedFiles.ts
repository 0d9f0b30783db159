import type { MappedFiles } from '../../services/MappedFiles';
import type {
  FileRange,
  Spec as FileLocationsSpec,
} from '../specs/NativeFileLocations';
import type { Spec as MappedFileSpec } from '../specs/NativeMappedFileCxx';

export function createMappedFiles(
  locations: Pick<FileLocationsSpec, 'locateBundledFile' | 'locateFile'>,
  mapper: MappedFileSpec,
): MappedFiles {
  function mapRange(range: FileRange | null, name: string): ArrayBuffer {
    if (!range) {
      throw new Error(`MappedFiles: file ${name} does not exist`);
    }
    const { path, offset, length } = range;
    return mapper.mapFileRange(path, offset, length) as ArrayBuffer;
  }

  return {
    mapBundledFile: fileName =>
      mapRange(locations.locateBundledFile(fileName), `dict/${fileName}`),
    mapFile: path => mapRange(locations.locateFile(path), path),
  };
}
