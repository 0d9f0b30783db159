/** Absolute paths of existing directories, without a trailing slash. */
export interface Directories {
  /** The App Group container. An iOS keyboard without Full Access can only read it. */
  shared: string;
  /** A subdirectory of `shared` that is excluded from system backups. */
  sharedWithoutBackup: string;
  /** The calling target's own container, always writable. */
  private: string;
  temporary: string;
}
