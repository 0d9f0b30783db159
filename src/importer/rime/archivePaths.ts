// Paths inside an archive use slashes and are relative to its root, whose directory is the empty string.

const NON_ASCII_RUN = /[^ -~]+/g;
/** What the bytes of a GBK name decode to as Latin-1, code page 437 or UTF-8. */
const MISREAD_CHARACTER = /[\u0080-\u00ff\u2500-\u25a0\ufffd]/;
const METADATA_PATH = /(?:^|\/)(?:__MACOSX\/|\._|\.git\/)/;
const ESCAPING_PATH = /^(?:\/|[a-z]:)|(?:^|\/)\.\.(?:\/|$)/i;

/** Windows tools write backslashes, and some tools a leading `./`. */
export function normalizePath(path: string): string {
  return path.replace(/\\/g, '/').replace(/^(?:\.\/)+/, '');
}

export function isOutsideArchive(path: string): boolean {
  return ESCAPING_PATH.test(path);
}

export function isMetadataPath(path: string): boolean {
  return METADATA_PATH.test(path);
}

/** Ends with a slash, unless it is the root. */
export function getDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function compareByDepth(left: string, right: string): number {
  return (
    left.split('/').length - right.split('/').length || (left < right ? -1 : 1)
  );
}

/** The part of a path that survives a wrong character set, another Unicode normalization and a change of case. */
export function getPathPattern(path: string): string {
  return path.replace(NON_ASCII_RUN, '*').toLowerCase();
}

export function isMisreadPath(entryPath: string): boolean {
  return MISREAD_CHARACTER.test(entryPath);
}

function isSameOrMisreadName(entryName: string, name: string): boolean {
  const foldName = (text: string) => text.normalize('NFC').toLowerCase();
  // GBK has two bytes a Chinese character. A replacement character stands for an unknown number of bytes.
  const gbkByteCount = name.replace(/[^ -~]/g, '..').length;
  return (
    foldName(entryName) === foldName(name) ||
    entryName.includes('\ufffd') ||
    (isMisreadPath(entryName) && entryName.length === gbkByteCount)
  );
}

/** For two paths with one `getPathPattern`: false when they are different Chinese names. */
export function isSameOrMisreadPath(entryPath: string, path: string): boolean {
  const names = path.split('/');
  return entryPath
    .split('/')
    .every((entryName, index) => isSameOrMisreadName(entryName, names[index]));
}
