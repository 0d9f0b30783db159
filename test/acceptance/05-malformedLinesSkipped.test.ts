import { importStrings } from '../../src/localization/importStrings';
import { createImportFixture } from '../support/createImportFixture';
import { writeCodeRows } from '../support/rimeArchives';

test('a dictionary of 100 lines, 5 of them malformed, imports with "5 lines skipped"', async () => {
  const phone = await createImportFixture();
  const lines = writeCodeRows(95);
  lines.splice(
    10,
    0,
    'onlyonecolumn',
    'abc\t',
    '\t缺码',
    'a b c d e f',
    'ab\t字\tmany',
  );

  const { schemes, lineReport } = await phone.importBytes(
    'words.txt',
    lines.join('\n'),
  );
  phone.selectScheme(schemes[0]);
  phone.typeKeys('aa ');

  expect(importStrings.en.skippedLineCount(lineReport.skippedCount)).toBe(
    '5 lines skipped',
  );
  expect(schemes[0].importDetails?.entryCount).toBe(95);
  expect(phone.textProxy.getText()).toBe('一');
});
