import { listContents, unzip } from 'react-native-zip-archive';
import type { ArchiveReader } from '../../services/ArchiveReader';

export const archiveReader: ArchiveReader = {
  listEntries: archivePath => listContents(archivePath),
  async extractEntries(archivePath, entryPaths, outputDirectory) {
    await unzip(archivePath, outputDirectory, { entries: [...entryPaths] });
  },
};
