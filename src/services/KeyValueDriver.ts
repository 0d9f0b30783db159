export interface KeyValueFile {
  /** Returns the current value, including one that another process wrote. */
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
}

export interface OpenKeyValueOptions {
  directory: string;
  id: string;
  isReadOnly: boolean;
}

/** MMKV. `openKeyValueFile` throws when the file cannot be opened. */
export interface KeyValueDriver {
  openKeyValueFile(options: OpenKeyValueOptions): KeyValueFile;
}
