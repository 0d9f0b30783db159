import type { ArchiveEntry } from '../../services/ArchiveReader';
import { ImportError } from '../ImportError';
import type { ImportServices } from '../ImportServices';
import {
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_UNPACKED_BYTES,
  MAX_YAML_LENGTH,
} from '../limits';
import { TextFile } from '../TextFile';
import {
  compareByDepth,
  getFileName,
  getPathPattern,
  isMetadataPath,
  isMisreadPath,
  isOutsideArchive,
  isSameOrMisreadPath,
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
  /** The files, shallowest first. */
  readonly paths: readonly string[];
  private readonly entries: ReadonlyMap<string, ArchiveEntry>;
  private readonly pathsByPattern = new Map<string, string[]>();
  /** The path that each inexactly matched entry stands for, so that one entry never stands for two. */
  private readonly pathAliases = new Map<string, string>();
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
    this.paths = [...this.entries.keys()].sort(compareByDepth);
    for (const path of this.paths) {
      const pattern = getPathPattern(path);
      const paths = this.pathsByPattern.get(pattern) ?? [];
      paths.push(path);
      this.pathsByPattern.set(pattern, paths);
    }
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

  /** Finds `name` in `directory` only. */
  findLocalPath(directory: string, name: string): string | null {
    const path = directory + normalizePath(name);
    if (this.entries.has(path)) {
      return path;
    }
    // The phone may read a Chinese entry name in another character set, so that it differs from the name in the YAML.
    const similarPaths = (
      this.pathsByPattern.get(getPathPattern(path)) ?? []
    ).filter(similarPath => isSameOrMisreadPath(similarPath, path));
    const [entryPath] = similarPaths;
    const alias = path.toLowerCase();
    if (
      similarPaths.length !== 1 ||
      (this.pathAliases.get(entryPath) ?? alias) !== alias
    ) {
      return null;
    }
    this.pathAliases.set(entryPath, alias);
    return entryPath;
  }

  /** Finds `name` in `directory`, or else in any other, since an archive may hold several packages side by side. */
  findPath(directory: string, name: string): string | null {
    return (
      this.findLocalPath(directory, name) ??
      this.paths.find(path => path === name || path.endsWith(`/${name}`)) ??
      null
    );
  }

  /** The failure for a required file `name` that `findPath` did not find. */
  createMissingFileError(name: string): ImportError {
    const pattern = getPathPattern(getFileName(name));
    const hasMisreadMatch = this.paths
      .map(getFileName)
      .some(each => isMisreadPath(each) && getPathPattern(each) === pattern);
    return new ImportError(
      hasMisreadMatch ? 'misreadFileName' : 'missingFile',
      name,
    );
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
