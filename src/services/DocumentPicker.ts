export interface PickedFile {
  name: string;
  /** A copy under `Directories.temporary`. The caller removes it. */
  path: string;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickFile(purpose: 'scheme' | 'backup'): Promise<PickedFile | null>;
  /** Lets the user save a copy of the file at `path`. Resolves to false when the user cancels. */
  exportFile(path: string, fileName: string): Promise<boolean>;
}
