import type { Page } from '@playwright/test';
import { openTab, pressButtons } from '../support/companion';
import { expect, test, type Phone } from '../support/phone';

async function toggleKeys(page: Page, keys: string) {
  for (const name of keys) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
}

async function addChord(page: Page, keys: string, output: string) {
  await pressButtons(page, 'New chord');
  await toggleKeys(page, keys);
  await page.getByRole('textbox', { name: 'Output' }).fill(output);
  await pressButtons(page, 'Save');
}

/** Restarts the phone, presses two keys together on the system keyboard and returns the field. */
async function typeChord(phone: Phone, ...keyIds: string[]) {
  await phone.reload();
  await phone.writeStorage(storage => {
    storage.schemes.updateScheme('chord', { active: true });
    storage.settings.updateSettings({ currentSchemeId: 'chord' });
  });
  const field = await phone.focusField('chat');
  const centers = await Promise.all(
    keyIds.map(id => phone.getCenter(phone.getKey(id))),
  );
  await phone.sendTouch(
    'touchStart',
    centers.map((center, id) => ({ ...center, id })),
  );
  await phone.sendTouch('touchEnd');
  return field;
}

test.beforeEach(async ({ phone, page }) => {
  await phone.open({ app: 'companion' });
  await openTab(page, 'Schemes');
  await pressButtons(page, 'Slide chords', 'Chord mappings');
});

test('an added chord replaces the built-in one on the keyboard', async ({
  phone,
  page,
}) => {
  await addChord(page, 'DK', '到了');
  await expect(page.getByText('Replaces “dao”')).toBeVisible();

  await expect(await typeChord(phone, 'd', 'k')).toHaveValue('到了');
});

test('a chord edited to a syllable composes that syllable', async ({
  phone,
  page,
}) => {
  await addChord(page, 'FI', '飞');
  await page.getByTestId('chord-fi').click();
  await page.getByRole('textbox', { name: 'Output' }).fill('zhong');
  await pressButtons(page, 'Save');

  const field = await typeChord(phone, 'f', 'i');
  await phone.typeKeys(' ');

  await expect(field).toHaveValue('中');
});

test('the mirrored scheme swaps the thumbs', async ({ phone, page }) => {
  await page.getByRole('radio', { name: 'Mirrored' }).click();

  const field = await typeChord(phone, 'k', 'c');
  await phone.typeKeys(' ');

  await expect(field).toHaveValue('的');
});

test('the form explains missing input and conflicts, and saves nothing', async ({
  page,
}) => {
  await addChord(page, 'FI', '飞');
  await addChord(page, 'F', ' ');
  await expect(page.getByText('Choose at least two keys.')).toBeVisible();
  await expect(page.getByText('Enter what this chord types.')).toBeVisible();

  await toggleKeys(page, 'I');
  await expect(page.getByText('You already have a chord')).toBeVisible();
  await toggleKeys(page, 'OP');
  await expect(page.getByText('A thumb can only reach two keys')).toBeVisible();
  await page.getByRole('textbox', { name: 'Output' }).fill('好');
  await pressButtons(page, 'Save');

  await expect(page.getByTestId('chord-fiop')).toHaveCount(0);
});

test('a deleted chord can be restored', async ({ page }) => {
  await addChord(page, 'FI', '飞');
  await pressButtons(page, 'Delete 飞');
  await expect(page.getByTestId('chord-fi')).toHaveCount(0);

  await pressButtons(page, 'Undo');

  await expect(page.getByTestId('chord-fi')).toBeVisible();
});

test('the search finds a chord by syllable or by keys', async ({ page }) => {
  await page.getByRole('radio', { name: 'Mappings' }).click();
  const search = page.getByPlaceholder('Syllable, text or keys');
  for (const query of ['hao', 'k g f']) {
    await search.fill(query);
    await expect(page.getByTestId('chord-fgk')).toContainText('hao');
  }

  await search.fill('qqq');

  await expect(page.getByText('No chords found')).toBeVisible();
});
