import { Emitter, type Unsubscribe } from '../../src/services/Emitter';
import type { FileSystem } from '../../src/services/FileSystem';
import { MemoryFile } from './MemoryFile';

/** Structured-cloneable, so that IndexedDB can store it. */
export interface FileSystemSnapshot {
  directories: string[];
  files: Record<string, Uint8Array>;
}

/** Whether the sandbox of one process lets it write `path`. */
export type WritePolicy = (path: string) => boolean;

export class DiskFullError extends Error {}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/')) || '/';
}

function isInTree(path: string, rootPath: string): boolean {
  return path === rootPath || path.startsWith(`${rootPath}/`);
}

/** The disk of a simulated device. Like a real one, it refuses a file whose directory is missing. */
export class MemoryFileSystem implements FileSystem {
  private readonly files = new Map<string, MemoryFile>();
  private readonly directories = new Set(['/']);
  private readonly emitter = new Emitter();
  private freeByteCount = Infinity;
  private remainingWriteCount = Infinity;

  async hasPath(path: string): Promise<boolean> {
    return this.files.has(path) || this.directories.has(path);
  }

  async getFileSize(path: string): Promise<number> {
    return this.getFile(path).size;
  }

  async readBytes(path: string, offset: number, length: number) {
    return this.getFile(path).getView(offset, length).slice();
  }

  async appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    const file = this.findFile(path) ?? this.createFile(path);
    this.writeRange(file, file.size, bytes);
  }

  async listDirectory(path: string): Promise<string[]> {
    this.assertDirectory(path);
    return [...this.directories, ...this.files.keys()]
      .filter(child => child !== '/' && getParentPath(child) === path)
      .map(child => child.slice(child.lastIndexOf('/') + 1));
  }

  async createDirectory(path: string): Promise<void> {
    this.createDirectorySync(path);
  }

  async movePath(sourcePath: string, targetPath: string): Promise<void> {
    if (!(await this.hasPath(sourcePath))) {
      throw new Error(`ENOENT: sourcePath ${sourcePath} does not exist`);
    }
    if (await this.hasPath(targetPath)) {
      throw new Error(`EEXIST: targetPath ${targetPath} exists`);
    }
    this.assertDirectory(getParentPath(targetPath));
    const renamePath = (path: string) =>
      targetPath + path.slice(sourcePath.length);
    this.applyWrite(0, () => {
      for (const [path, file] of [...this.files]) {
        if (isInTree(path, sourcePath)) {
          this.files.delete(path);
          this.files.set(renamePath(path), file);
        }
      }
      for (const path of [...this.directories]) {
        if (isInTree(path, sourcePath)) {
          this.directories.delete(path);
          this.directories.add(renamePath(path));
        }
      }
    });
  }

  async removePath(path: string): Promise<void> {
    this.removePathSync(path);
  }

  createDirectorySync(path: string): void {
    if (this.files.has(path)) {
      throw new Error(`EEXIST: path ${path} is a file`);
    }
    if (!this.directories.has(path)) {
      this.createDirectorySync(getParentPath(path));
      this.applyWrite(0, () => this.directories.add(path));
    }
  }

  removePathSync(rootPath: string): void {
    const paths = [...this.files.keys(), ...this.directories];
    for (const path of paths.filter(each => isInTree(each, rootPath))) {
      this.applyWrite(-(this.findFile(path)?.size ?? 0), () => {
        this.files.delete(path);
        this.directories.delete(path);
      });
    }
  }

  /** Returns a copy that fills its own `ArrayBuffer`. */
  readFile(path: string): Uint8Array<ArrayBuffer> {
    return this.getFile(path).getView().slice();
  }

  /** Creates or replaces the file, and creates its missing parents. */
  writeFile(path: string, bytes: Uint8Array): void {
    this.createDirectorySync(getParentPath(path));
    const file = this.findFile(path) ?? this.createFile(path);
    this.applyWrite(bytes.length - file.size, () => {
      file.truncate(bytes.length);
      file.write(0, bytes);
    });
  }

  /** The paths of all files. */
  listFiles(): string[] {
    return [...this.files.keys()];
  }

  /** Like a file descriptor, the result outlives a rename or a removal. */
  findFile(path: string): MemoryFile | undefined {
    return this.files.get(path);
  }

  createFile(path: string): MemoryFile {
    this.assertDirectory(getParentPath(path));
    const file = new MemoryFile();
    this.applyWrite(0, () => this.files.set(path, file));
    return file;
  }

  writeRange(file: MemoryFile, offset: number, bytes: Uint8Array): void {
    const growth = Math.max(0, offset + bytes.length - file.size);
    this.applyWrite(growth, () => file.write(offset, bytes));
  }

  truncateFile(file: MemoryFile, size: number): void {
    this.applyWrite(Math.min(0, size - file.size), () => file.truncate(size));
  }

  /** Calls `listener` after every write, also in the middle of a database transaction. */
  subscribe(listener: () => void): Unsubscribe {
    return this.emitter.subscribe(listener);
  }

  takeSnapshot(
    includesPath: (path: string) => boolean = () => true,
  ): FileSystemSnapshot {
    const paths = this.listFiles().filter(includesPath);
    return {
      directories: [...this.directories].filter(includesPath),
      files: Object.fromEntries(paths.map(path => [path, this.readFile(path)])),
    };
  }

  /** Adds the snapshot's directories and files, replacing files of the same path. */
  restoreSnapshot({ directories, files }: FileSystemSnapshot): void {
    directories.forEach(path => this.createDirectorySync(path));
    Object.entries(files).forEach(([path, bytes]) =>
      this.writeFile(path, bytes),
    );
  }

  /** Fault: a write that would grow the files by more than `byteCount` in total throws `DiskFullError`. */
  setFreeSpace(byteCount: number): void {
    this.freeByteCount = byteCount;
  }

  /** Fault: `writeCount` more writes succeed and all later ones throw, which leaves the disk as a killed process would. */
  failWritesAfter(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }

  clearFaults(): void {
    this.freeByteCount = Infinity;
    this.remainingWriteCount = Infinity;
  }

  private applyWrite(growthByteCount: number, write: () => void): void {
    if (this.remainingWriteCount <= 0) {
      throw new Error('EIO: injected write failure');
    }
    if (growthByteCount > this.freeByteCount) {
      throw new DiskFullError('ENOSPC: no space left on device');
    }
    this.remainingWriteCount -= 1;
    this.freeByteCount -= growthByteCount;
    write();
    this.emitter.emit();
  }

  private getFile(path: string): MemoryFile {
    const file = this.findFile(path);
    if (file === undefined) {
      throw new Error(`ENOENT: file ${path} does not exist`);
    }
    return file;
  }

  private assertDirectory(path: string): void {
    if (!this.directories.has(path)) {
      throw new Error(`ENOENT: directory ${path} does not exist`);
    }
  }
}
