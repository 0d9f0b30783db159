// Paths inside an archive use slashes and are relative to its root, whose directory is the empty string.

const NON_ASCII_RUN = /[^ -~]+/g;
/** Latin-1 letters and the replacement character, which a GBK name turns into. */
const MISREAD_CHARACTER = /[\u0080-\u00ff\ufffd]/;
const METADATA_PATH = /(?:^|\/)(?:__MACOSX\/|\._|\.git\/)/;
const ESCAPING_PATH = /^(?:\/|[a-z]:)|(?:^|\/)\.\.(?:\/|$)/i;

/** Windows tools write backslashes, and some tools a leading `./`. */
export function normalizePath(path: string): string {
  return path.replace(/\\/g, '/').replace(/^(?:\.\/)+/, '');
}

export function leavesArchive(path: string): boolean {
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
export function getPathOutline(path: string): string {
  return path.replace(NON_ASCII_RUN, '*').toLowerCase();
}

/** For two paths with one outline: false when they are plainly different Chinese names. */
export function isSameOrMisread(entryPath: string, path: string): boolean {
  const foldPath = (text: string) => text.normalize('NFC').toLowerCase();
  return (
    foldPath(entryPath) === foldPath(path) || MISREAD_CHARACTER.test(entryPath)
  );
}
