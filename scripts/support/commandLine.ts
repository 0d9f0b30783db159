import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export interface EvaluationRow {
  expectedText: string;
  keys: string;
}

/** Runs a command; an error prints its message and exits with status 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(process.env.DEBUG ? error : error.message);
    process.exitCode = 1;
  });
}

/** npm runs scripts in the project's root; a relative path means the caller's directory. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

export function splitLines(bytes: Uint8Array): string[] {
  const lines = new TextDecoder('utf-8', { fatal: true })
    .decode(bytes)
    .split(/\r\n|\r|\n/);
  return lines.at(-1) === '' ? lines.slice(0, -1) : lines;
}

export function readEvaluationRows(path: string): EvaluationRow[] {
  const rows = splitLines(readFileSync(resolveArgumentPath(path))).flatMap(
    (line, index) => {
      if (line.trim() === '') {
        return [];
      }
      const [expectedText, keys] = line.split('\t');
      if (!expectedText || !keys) {
        throw new Error(
          `${path}:${index + 1}: expected "text<TAB>keys", found ${JSON.stringify(line)}`,
        );
      }
      return [{ expectedText, keys }];
    },
  );
  if (rows.length === 0) {
    throw new Error(`${path} holds no "text<TAB>keys" row`);
  }
  return rows;
}
