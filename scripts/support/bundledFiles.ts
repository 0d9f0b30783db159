import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const DICTIONARY_DIRECTORY = join(__dirname, '../../dict');

const buffers = new Map<string, ArrayBuffer>();

export function listBundledFiles(): string[] {
  return readdirSync(DICTIONARY_DIRECTORY).filter(name =>
    name.endsWith('.lexicon'),
  );
}

/** Reads a file of `dict/` once a process. */
export function readBundledFile(fileName: string): ArrayBuffer {
  const buffer =
    buffers.get(fileName) ??
    new Uint8Array(readFileSync(join(DICTIONARY_DIRECTORY, fileName))).buffer;
  buffers.set(fileName, buffer);
  return buffer;
}
