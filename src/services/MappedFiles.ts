/** Maps files read-only, outside the JavaScript heap. Both methods throw when the file cannot be mapped. */
export interface MappedFiles {
  /** Maps a file of `dict/`, such as `pinyin.lexicon`. */
  mapBundledFile(fileName: string): ArrayBuffer;
  mapFile(absolutePath: string): ArrayBuffer;
}
