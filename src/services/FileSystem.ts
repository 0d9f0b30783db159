/** All paths are absolute. Companion app only. */
export interface FileSystem {
  hasPath(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates the file when it is missing. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns the names of the directory's direct children. */
  listDirectory(path: string): Promise<string[]>;
  /** Creates missing parents; does nothing when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Renames a file or a directory. `targetPath` must not exist. */
  movePath(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree; does nothing when it is missing. */
  removePath(path: string): Promise<void>;
}
