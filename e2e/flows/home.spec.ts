import {
  breakClock,
  damageDatabase,
  openTab,
  pressButtons,
} from '../support/companion';
import { expect, test } from '../support/phone';

test('the set-up status follows the system settings', async ({
  phone,
  page,
}) => {
  await phone.open({
    app: 'companion',
    keyboardEnabled: 'off',
    hasFullAccess: false,
  });
  await expect(
    page.getByText('Open Settings and tap Keyboards.'),
  ).toBeVisible();
  await pressButtons(page, 'Open Settings');
  expect(await phone.getSystemEvents()).toEqual(['openKeyboardSettings']);

  await phone.setControls({ keyboardEnabled: 'on', hasFullAccess: true });

  await expect(page.getByText('Keyboard added')).toBeVisible();
  await expect(page.getByText('Full Access is on')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Open Settings' }),
  ).toBeHidden();
});

test('Android gets its own steps and no Full Access row', async ({
  phone,
  page,
}) => {
  await phone.open({
    app: 'companion',
    platform: 'android',
    keyboardEnabled: 'off',
  });

  await expect(
    page.getByText('Open Settings and turn on Tuiqiao.'),
  ).toBeVisible();
  await expect(page.getByText(/Full Access/)).toBeHidden();
});

test('the try-it field types with the keyboard and confirms the set-up', async ({
  phone,
  page,
}) => {
  await phone.open({ app: 'companion' });
  await page.getByLabel('Try typing here').focus();

  await phone.typeKeys('nihao ');

  await expect(page.getByLabel('Try typing here')).toHaveValue('你好');
  await expect(page.getByText('You’re typing with Tuiqiao.')).toBeVisible();
});

for (const [region, expectedText] of [
  ['Taiwan', '裡面'],
  ['Hong Kong', '裏面'],
]) {
  test(`Traditional with ${region} forms reaches the keyboard after a restart`, async ({
    phone,
    page,
  }) => {
    await phone.open({ app: 'companion' });
    await page.getByRole('radio', { name: 'Traditional' }).click();
    await page.getByRole('radio', { name: region }).click();

    await phone.reload();
    await expect(page.getByRole('radio', { name: region })).toBeChecked();
    const field = await phone.focusField('chat');
    await phone.typeKeys('limian ');

    await expect(field).toHaveValue(expectedText);
  });
}

test('haptics stay off on the keyboard after a restart', async ({
  phone,
  page,
}) => {
  await phone.open({ app: 'companion' });
  await page.getByRole('switch', { name: 'Haptics' }).click();

  await phone.reload();
  await expect(page.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
  await phone.focusField('chat');

  expect(
    await page.evaluate(
      () => window.preview.keyboard.storage.settings.getState().haptics,
    ),
  ).toBe(false);
});

test('Home links to every tab', async ({ phone, page }) => {
  await phone.open({ app: 'companion' });
  for (const tabName of ['Schemes', 'Tools', 'AI', 'Stats']) {
    await openTab(page, 'Home');
    await pressButtons(page, tabName);

    await expect(
      page.getByRole('heading', { name: tabName, exact: true }),
    ).toBeVisible();
  }
});

test('About leads to the licence of a dictionary source', async ({
  phone,
  page,
}) => {
  await phone.open({ app: 'companion' });

  await pressButtons(page, 'About', 'Licences', 'libime');

  await expect(page.getByRole('dialog')).toContainText(
    'github.com/fcitx/libime',
  );
});

test('a setting that cannot be saved says so and keeps its value', async ({
  phone,
  page,
}) => {
  await phone.open({ app: 'companion' });
  await page.getByRole('switch', { name: 'Haptics' }).waitFor();
  await page.evaluate(() => window.preview.fileSystem.failWritesAfter(0));

  await page.getByRole('switch', { name: 'Haptics' }).click();

  await expect(page.getByText('Couldn’t save.')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Haptics' })).toBeChecked();
});

test('a damaged database offers to start over', async ({ phone, page }) => {
  await phone.open({ app: 'host' });
  await phone.hideKeyboard();
  await damageDatabase(page);
  await phone.setControls({ app: 'companion' });
  await expect(page.getByText('Can’t open your data')).toBeVisible();

  await pressButtons(page, 'Start over');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Start over' })
    .click();

  await expect(page.getByText('Keyboard added')).toBeVisible();
});

test('a failing screen leaves the other tabs working', async ({
  phone,
  page,
}) => {
  await phone.open({ app: 'companion' });
  await breakClock(page);

  await openTab(page, 'Stats');
  await expect(
    page.getByRole('heading', { name: 'This screen didn’t load' }),
  ).toBeVisible();
  await openTab(page, 'Tools');
  await pressButtons(page, 'Timed insertion');

  await expect(
    page.getByRole('switch', { name: 'Timed insertion' }),
  ).toBeVisible();
});

test('the try-it field stays above the keyboard on a small phone', async ({
  phone,
  page,
}) => {
  await phone.open({
    app: 'companion',
    width: 320,
    height: 568,
    hasFullAccess: false,
  });

  await page.getByLabel('Try typing here').focus();

  await expect(phone.keyboard).toBeVisible();
  await expect(page.getByLabel('Try typing here')).toBeInViewport({ ratio: 1 });
});
