import type { ArchiveEntry } from '../../services/ArchiveReader';
import { ImportError } from '../ImportError';
import type { ImportServices } from '../ImportServices';
import {
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_UNPACKED_BYTES,
  MAX_YAML_LENGTH,
} from '../limits';
import { TextFile } from '../TextFile';
import { ArchivePathIndex } from './ArchivePathIndex';
import {
  getFileName,
  isMetadataPath,
  isOutsideArchive,
  normalizePath,
} from './archivePaths';
import type { ConfigNode } from './config/ConfigNode';
import { parseYaml } from './config/parseYaml';

type ArchiveServices = Pick<ImportServices, 'fileSystem' | 'archiveReader'>;

const DISK_FULL_MESSAGE = /ENOSPC|no space/i;

function validateEntries(entries: readonly ArchiveEntry[]): void {
  if (entries.length > MAX_ARCHIVE_ENTRY_COUNT) {
    throw new ImportError('tooManyArchiveEntries');
  }
  const unsafeEntry = entries.find(({ path }) =>
    isOutsideArchive(normalizePath(path)),
  );
  if (unsafeEntry !== undefined) {
    throw new ImportError('unsafePath', unsafeEntry.path);
  }
  if (entries.reduce((sum, { size }) => sum + size, 0) > MAX_UNPACKED_BYTES) {
    throw new ImportError('unpackedTooLarge');
  }
}

/** A validated ZIP file. An entry is extracted only when it is opened, so scripts and images never reach the disk. */
export class SchemeArchive {
  readonly pathIndex: ArchivePathIndex;
  private readonly entries: ReadonlyMap<string, ArchiveEntry>;
  private readonly files = new Map<string, TextFile>();
  private readonly configs = new Map<string, ConfigNode>();
  private extractionCount = 0;

  private constructor(
    private readonly services: ArchiveServices,
    private readonly archivePath: string,
    private readonly outputDirectory: string,
    entries: readonly ArchiveEntry[],
  ) {
    this.entries = new Map(
      entries
        .map(entry => [normalizePath(entry.path), entry] as const)
        .filter(([path, entry]) => !entry.isDirectory && !isMetadataPath(path)),
    );
    this.pathIndex = new ArchivePathIndex(this.entries.keys());
  }

  static async open(
    services: ArchiveServices,
    archivePath: string,
    outputDirectory: string,
  ): Promise<SchemeArchive> {
    const entries = await services.archiveReader
      .listEntries(archivePath)
      .catch(() => {
        throw new ImportError('archiveUnreadable');
      });
    validateEntries(entries);
    return new SchemeArchive(services, archivePath, outputDirectory, entries);
  }

  getSize(path: string): number {
    return this.getEntry(path).size;
  }

  async openFile(path: string): Promise<TextFile> {
    const file = this.files.get(path) ?? (await this.extractFile(path));
    this.files.set(path, file);
    return file;
  }

  /** Parses each file once. */
  async readConfig(path: string): Promise<ConfigNode> {
    let config = this.configs.get(path);
    if (config === undefined) {
      if (this.getSize(path) > MAX_YAML_LENGTH) {
        throw new ImportError('configTooComplex', getFileName(path));
      }
      const file = await this.openFile(path);
      config = parseYaml(await file.readLeadingLines(() => false), file.name);
      this.configs.set(path, config);
    }
    return config;
  }

  private getEntry(path: string): ArchiveEntry {
    const entry = this.entries.get(path);
    if (entry === undefined) {
      throw new ImportError('missingFile', path);
    }
    return entry;
  }

  /** Each entry gets an empty directory, in which it is found whatever name the extraction gave it. */
  private async extractFile(path: string): Promise<TextFile> {
    const { fileSystem, archiveReader } = this.services;
    const entry = this.getEntry(path);
    let filePath = `${this.outputDirectory}/${this.extractionCount++}`;
    await fileSystem.createDirectory(filePath);
    try {
      await archiveReader.extractEntries(
        this.archivePath,
        [entry.path],
        filePath,
      );
      for (let depth = 0; depth < path.split('/').length;) {
        const [childName] = await fileSystem.listDirectory(filePath);
        filePath += `/${childName}`;
        depth += childName.split('\\').length;
      }
    } catch (error) {
      throw DISK_FULL_MESSAGE.test(String(error))
        ? error
        : new ImportError('archiveUnreadable', path);
    }
    // The limits were checked against the declared sizes.
    if ((await fileSystem.getFileSize(filePath)) !== entry.size) {
      throw new ImportError('archiveUnreadable', path);
    }
    return new TextFile(fileSystem, filePath, getFileName(path), entry.size);
  }
}
