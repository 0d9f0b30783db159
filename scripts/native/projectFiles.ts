import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Paths are relative to the repository's root, where npm runs scripts.

export const IOS_APP_DIRECTORY = 'ios/Tuiqiao';
export const IOS_KEYBOARD_DIRECTORY = 'ios/Keyboard';
export const IOS_SHARED_DIRECTORY = 'ios/Shared';
export const IOS_DIRECTORIES = [
  IOS_APP_DIRECTORY,
  IOS_KEYBOARD_DIRECTORY,
  IOS_SHARED_DIRECTORY,
];
export const ANDROID_DIRECTORY = 'android/app/src/main';
export const CPP_DIRECTORY = 'src/native/cpp';

/** Lists the files below `directories`, recursively, whose name ends with `suffix`. */
export function listFiles(directories: string[], suffix = ''): string[] {
  return directories.flatMap(directory =>
    readdirSync(directory, { withFileTypes: true }).flatMap(entry => {
      const path = `${directory}/${entry.name}`;
      if (entry.isDirectory()) {
        return listFiles([path], suffix);
      }
      return path.endsWith(suffix) && !entry.name.startsWith('.') ? [path] : [];
    }),
  );
}

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), match => match[1]);
}

/** Returns the messages whose condition is false. */
export function listViolations(
  rules: [isSatisfied: boolean, message: string][],
): string[] {
  return rules.flatMap(([isSatisfied, message]) =>
    isSatisfied ? [] : [message],
  );
}

export function runInTemporaryDirectory<Result>(
  operation: (directory: string) => Result,
): Result {
  const directory = mkdtempSync(join(tmpdir(), 'tuiqiao-native-'));
  try {
    return operation(directory);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}
