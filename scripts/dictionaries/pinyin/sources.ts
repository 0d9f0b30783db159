import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { readVerifiedFile } from '../sourceFiles';

const MAX_OUTPUT_BYTE_COUNT = 2 ** 29;

/** The upstream tarball of a Debian source package of libime, and the archives inside it. */
export interface LibimeSource {
  fileName: string;
  sha256: string;
  dictionaryArchive: string;
  modelArchive: string;
}

export const LIBIME_2022: LibimeSource = {
  fileName: 'libime_1.0.16.orig.tar.xz',
  sha256: '3f034ae347b4110ac3dfb88d678a38d2264e6588d61f249b9007a7759751b2f9',
  dictionaryArchive: 'dict-20220810.tar.xz',
  modelArchive: 'lm_sc.arpa-20220810.tar.xz',
};

export const LIBIME_2025: LibimeSource = {
  fileName: 'libime_1.1.10+dict20250327.orig.tar.xz',
  sha256: '91cbe6fc62a51825a74377b77b12bddc429fcb4f3b6f8a8f42fc96836fee3aa0',
  dictionaryArchive: 'dict-20250327.tar.zst',
  modelArchive: 'lm_sc.arpa-20250113.tar.zst',
};

function extractMember(archive: Buffer, name: string, pattern: string): Buffer {
  const compression = name.endsWith('.zst') ? '--zstd' : '--xz';
  return execFileSync('tar', [compression, '-xO', '--wildcards', pattern], {
    input: archive,
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
  });
}

export function readLibimeSource(
  sourceDirectory: string,
  source: LibimeSource,
): { dictionary: string; model: string } {
  const path = join(sourceDirectory, source.fileName);
  const tarball = readVerifiedFile(path, source.sha256);
  const readText = (archiveName: string, pattern: string) => {
    const archive = extractMember(
      tarball,
      source.fileName,
      `*/data/${archiveName}`,
    );
    return extractMember(archive, archiveName, pattern).toString();
  };
  return {
    dictionary: readText(source.dictionaryArchive, '*dict_sc.txt'),
    model: readText(source.modelArchive, '*lm_sc.arpa'),
  };
}
