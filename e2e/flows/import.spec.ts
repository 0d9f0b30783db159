import type { Page } from '@playwright/test';
import { openTab, pressButtons } from '../support/companion';
import {
  RIME_ARCHIVE,
  WORD_LIST,
  chooseImportFile,
  createLargeWordList,
} from '../support/importFiles';
import { expect, test } from '../support/phone';

function listImportFiles(page: Page) {
  return page.evaluate(() =>
    window.preview.fileSystem
      .listFiles()
      .filter(path => /\/imported\/|\/tmp\//.test(path)),
  );
}

const FIRST_E_ROW = 4 * 26 ** 4;
const WHEEL_DELTA = 2000;
const MAX_ROWS_PER_WHEEL = 60;

/** The index of the row at the top of the list, from its code: a number in base 26, written in letters. */
async function readTopRow(page: Page): Promise<number> {
  const text = await page.getByTestId('dictionary-entries').evaluate(list => {
    const { top } = list.getBoundingClientRect();
    const topEntry = [
      ...list.querySelectorAll('[data-testid=dictionary-entry]'),
    ].find(entry => {
      const frame = entry.getBoundingClientRect();
      return frame.bottom > top + 20 && frame.top <= top + 22;
    });
    return topEntry?.textContent ?? '';
  });
  const letters = /^.([a-z]{5})$/.exec(text)?.[1];
  return letters
    ? Array.from(letters).reduce(
        (row, letter) => row * 26 + letter.charCodeAt(0) - 97,
        0,
      )
    : NaN;
}

/** Fails when a turn of the wheel stalls, reverses or skips rows. */
async function scrollByRows(page: Page, rowCount: number) {
  const direction = Math.sign(rowCount);
  const startRow = await readTopRow(page);
  for (let row = startRow; (row - startRow) * direction < Math.abs(rowCount);) {
    const previousRow = row;
    await page.mouse.wheel(0, direction * WHEEL_DELTA);
    await expect(async () => {
      row = await readTopRow(page);
      expect((row - previousRow) * direction).toBeGreaterThan(
        MAX_ROWS_PER_WHEEL / 2,
      );
      expect((row - previousRow) * direction).toBeLessThan(MAX_ROWS_PER_WHEEL);
    }).toPass({ timeout: 15_000 });
  }
}

test.beforeEach(async ({ phone, page }) => {
  await phone.open({ app: 'companion' });
  await openTab(page, 'Schemes');
});

test('a text dictionary reports its skipped lines and types after a restart', async ({
  phone,
  page,
}) => {
  await chooseImportFile(page, 'Import', WORD_LIST);
  await expect(page.getByText('95 entries · 5 lines skipped')).toBeVisible();
  await pressButtons(page, 'See report');
  await expect(page.getByText('My phrases.txt, line 96')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await pressButtons(page, 'Use now');

  await phone.reload();
  const field = await phone.focusField('chat');
  await phone.typeKeys('tq ');

  await expect(field).toHaveValue('推敲一下');
});

test('a chosen schema of an archive types with its extra key', async ({
  phone,
  page,
}) => {
  await chooseImportFile(page, 'Import', RIME_ARCHIVE);
  await page.getByRole('checkbox', { name: '青竹拼音' }).click();
  await page.getByRole('checkbox', { name: '青竹双拼' }).click();
  await pressButtons(page, 'Import 1 scheme', 'Use now');

  const field = await phone.focusField('chat');
  await phone.typeKeys('nihk m; ');

  await expect(field).toHaveValue('你好明');
});

test('a rejected file shows the expected format and adds nothing', async ({
  page,
}) => {
  await chooseImportFile(page, 'Import', {
    name: 'words.txt',
    content: '你好\t500',
  });

  await expect(page.getByText('code ⇥ text ⇥ weight')).toBeVisible();
  expect(await listImportFiles(page)).toEqual([]);
});

test('cancelling leaves no scheme and no file', async ({ page }) => {
  await chooseImportFile(page, 'Import', createLargeWordList(2_000_000));
  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(
    page.getByRole('button', { name: 'Import', exact: true }),
  ).toBeEnabled();
  await expect(page.getByText('A very large dictionary')).toHaveCount(0);
  expect(await listImportFiles(page)).toEqual([]);
});

test('deleting the current scheme frees its files and the keyboard falls back', async ({
  phone,
  page,
}) => {
  await chooseImportFile(page, 'Import', WORD_LIST);
  await pressButtons(page, 'Use now', 'My phrases', 'Delete scheme');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect.poll(() => listImportFiles(page)).toEqual([]);

  const field = await phone.focusField('chat');
  await phone.typeKeys('nihao ');

  await expect(field).toHaveValue('你好');
});

test('the built-in dictionary is searched by code and by text of either script', async ({
  page,
}) => {
  await pressButtons(page, 'Full Pinyin', 'Dictionary');
  const firstEntry = page.getByTestId('dictionary-entry').first();

  await page.getByRole('searchbox').fill('nihao');
  await expect(firstEntry).toHaveText('你好ni hao');
  await page.getByRole('searchbox').fill('頭髮');
  await expect(firstEntry).toHaveText('头发tou fa');
});

test('two million rows import while another tab is open, and scroll both ways', async ({
  page,
}) => {
  test.setTimeout(600_000);
  await chooseImportFile(page, 'Import', createLargeWordList(2_000_000));
  await page.getByRole('progressbar').waitFor();
  await openTab(page, 'Home');
  await openTab(page, 'Schemes');
  await page
    .getByRole('button', { name: 'Use now' })
    .click({ timeout: 400_000 });
  await pressButtons(page, 'A very large dictionary', 'Dictionary');
  await page.getByRole('button', { name: 'E', exact: true }).click();

  await expect.poll(() => readTopRow(page)).toBe(FIRST_E_ROW);
  await page.getByTestId('dictionary-entries').hover();

  // Both distances exceed the rows that the list holds at first.
  await scrollByRows(page, -400);
  await scrollByRows(page, 1000);
});
