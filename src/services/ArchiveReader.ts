export interface ArchiveEntry {
  path: string;
  /** The uncompressed size in bytes that the archive declares. It may be false. */
  size: number;
  isDirectory: boolean;
}

export interface ArchiveReader {
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  extractEntries(
    archivePath: string,
    entryPaths: readonly string[],
    outputDirectory: string,
  ): Promise<void>;
}
