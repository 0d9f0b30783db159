import type { Page } from '@playwright/test';
import { openTab, pressButtons } from '../support/companion';
import { expect, test, type Phone } from '../support/phone';

async function toggleSwitches(page: Page, ...names: string[]) {
  for (const name of names) {
    await page.getByRole('switch', { name, exact: true }).click();
  }
}

async function editKey(page: Page, label: string, output: string) {
  await pressButtons(page, `Edit key ${label}`);
  await page.getByRole('textbox', { name: 'Output' }).fill(output);
  await pressButtons(page, 'Apply');
}

async function typeAfterRestart(phone: Phone, keys: string) {
  await phone.reload();
  const field = await phone.focusField('chat');
  await phone.typeKeys(keys);
  return field;
}

test.beforeEach(async ({ phone, page }) => {
  await phone.open({ app: 'companion' });
  await openTab(page, 'Schemes');
});

test('the keyboard types with the only active scheme, which cannot be turned off', async ({
  phone,
  page,
}) => {
  await toggleSwitches(
    page,
    'Full Pinyin',
    'Nine-key Pinyin',
    'English',
    'Wubi 86',
  );

  await expect(page.getByText('Keep at least one scheme on.')).toBeVisible();
  await expect(await typeAfterRestart(phone, 'wqvb ')).toHaveValue('你好');
});

test('auto-commit inserts a unique Wubi code without Space', async ({
  phone,
  page,
}) => {
  await toggleSwitches(page, 'Full Pinyin', 'Nine-key Pinyin', 'English');
  await pressButtons(page, 'Wubi 86');
  await expect(page.getByText('Fuzzy Pinyin')).toBeHidden();

  await toggleSwitches(page, 'Auto-commit');

  await expect(await typeAfterRestart(phone, 'ltif')).toHaveValue('输入法');
});

test('a fuzzy pair changes the candidates', async ({ phone, page }) => {
  await pressButtons(page, 'Full Pinyin');
  await expect(page.getByText('Auto-commit')).toBeHidden();
  await toggleSwitches(page, 'Correct typos');

  await page.getByRole('checkbox', { name: 'f = h' }).click();

  await expect(await typeAfterRestart(phone, 'hujiansheng ')).toHaveValue(
    '福建省',
  );
});

test('the orthogonal layout lines up the columns of the keyboard', async ({
  phone,
  page,
}) => {
  await pressButtons(page, 'Full Pinyin');

  await page.getByRole('radio', { name: 'Orthogonal' }).click();

  await typeAfterRestart(phone, '');
  const topCenter = await phone.getCenter(phone.getKey('q'));
  expect((await phone.getCenter(phone.getKey('a'))).x).toBeCloseTo(topCenter.x);
});

test.describe('layout editor', () => {
  test.beforeEach(({ page }) => pressButtons(page, 'Full Pinyin', 'Edit keys'));

  test('a layout that lacks a letter cannot be saved', async ({ page }) => {
    await editKey(page, 'q', 'w');

    await expect(page.getByText('No key types q.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('an empty output is refused beside its field', async ({ page }) => {
    await editKey(page, 'q', '');

    await expect(page.getByText('Fill in this field.').first()).toBeVisible();
  });

  test('two swapped keys reach the keyboard, and a reset restores them', async ({
    phone,
    page,
  }) => {
    await editKey(page, 'w', 'q');
    await editKey(page, 'q', 'w');
    await pressButtons(page, 'Save');
    await expect(await typeAfterRestart(phone, 'qo ')).toHaveValue('我');

    await phone.setControls({ app: 'companion' });
    await openTab(page, 'Schemes');
    await pressButtons(page, 'Full Pinyin', 'Edit keys', 'Reset to default');
    await page.getByRole('button', { name: 'Reset', exact: true }).click();

    await expect(await typeAfterRestart(phone, 'wo ')).toHaveValue('我');
  });

  test('the last field of the sheet stays above the keyboard on a small phone', async ({
    phone,
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await pressButtons(page, 'Edit key q');
    const field = page.getByRole('textbox', { name: 'Swipe symbol' });

    await field.focus();

    await expect(phone.keyboard).toBeVisible();
    await expect(field).toBeInViewport({ ratio: 1 });
  });

  test('leaving with unsaved changes asks first', async ({ page }) => {
    await editKey(page, 'q', 'w');

    await pressButtons(page, 'Back', 'Keep editing');
    await expect(page.getByText('No key types q.')).toBeVisible();
    await pressButtons(page, 'Back', 'Discard');

    await expect(
      page.getByRole('heading', { name: 'Full Pinyin' }),
    ).toBeVisible();
  });
});
