import type { Page } from '@playwright/test';
import {
  SHARED_DICTIONARY_FILES,
  createZip,
  toBytes,
  writeCodeRows,
} from '../../test/support/rimeArchives';

export interface ImportedFile {
  name: string;
  content: string | Uint8Array;
}

export const WORD_LIST: ImportedFile = {
  name: 'My phrases.txt',
  content: [
    ...writeCodeRows(94),
    'tq\t推敲一下',
    'abc\t',
    '\t缺码',
    'no tab here',
    '编码\t词',
    'ab\t字\tmany',
  ].join('\n'),
};

export const RIME_ARCHIVE: ImportedFile = {
  name: '青竹方案.zip',
  content: createZip(SHARED_DICTIONARY_FILES, 'rime-main/'),
};

/** Takes long enough to import that a test can act meanwhile. */
export function createLargeWordList(rowCount: number): ImportedFile {
  return {
    name: 'A very large dictionary with a rather long file name.txt',
    content: writeCodeRows(rowCount, 5).join('\n'),
  };
}

export async function chooseImportFile(
  page: Page,
  buttonLabel: string,
  { name, content }: ImportedFile,
) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonLabel, exact: true }).click();
  await (
    await chooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(toBytes(content)),
  });
}
