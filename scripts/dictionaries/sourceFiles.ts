import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const MAX_OUTPUT_BYTE_COUNT = 2 ** 26;

/** An npm package that only a builder needs, so that it stays out of package.json. */
export interface PackedSource {
  name: string;
  version: string;
  sha256: string;
}

export function verifyChecksum(
  content: Buffer | string,
  name: string,
  expectedSha256: string,
): void {
  const sha256 = createHash('sha256').update(content).digest('hex');
  if (sha256 !== expectedSha256) {
    throw new Error(
      `${name} has SHA-256 ${sha256}, expected ${expectedSha256}`,
    );
  }
}

export function readVerifiedFile(path: string, expectedSha256: string): Buffer {
  const content = readFileSync(path);
  verifyChecksum(content, path, expectedSha256);
  return content;
}

/** Reads a file of an installed package; package-lock.json holds its checksum. */
export function readPackageFile(path: string): string {
  return readFileSync(join('node_modules', path), 'utf8');
}

/** Reads a file of `source`, whose tarball is downloaded into `sourceDirectory` when it is missing. */
export function readPackedFile(
  sourceDirectory: string,
  { name, version, sha256 }: PackedSource,
  path: string,
): string {
  const tarballPath = join(sourceDirectory, `${name}-${version}.tgz`);
  if (!existsSync(tarballPath)) {
    mkdirSync(sourceDirectory, { recursive: true });
    execFileSync('npm', [
      'pack',
      '--silent',
      `${name}@${version}`,
      '--pack-destination',
      sourceDirectory,
    ]);
  }
  return execFileSync('tar', ['-xzO', `package/${path}`], {
    input: readVerifiedFile(tarballPath, sha256),
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
  }).toString();
}

/** The non-empty lines of `text` that are not `#` comments, split at `separator`. */
export function parseRows(text: string, separator: string): string[][] {
  return text
    .trim()
    .split(/\r?\n/)
    .filter(line => line !== '' && !line.startsWith('#'))
    .map(line => line.split(separator));
}
