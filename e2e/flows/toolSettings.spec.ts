import type { Locator } from '@playwright/test';
import { openTab, pressButtons } from '../support/companion';
import { expect, test, type Phone } from '../support/phone';

function listTestIds(container: Locator, prefix: string) {
  return container
    .locator(`[data-testid^="${prefix}"]`)
    .evaluateAll(
      (elements, length) =>
        elements.map(element => element.dataset.testid?.slice(length)),
      prefix.length,
    );
}

async function showKeyboardAfterRestart(phone: Phone) {
  await phone.reload();
  return phone.focusField('chat');
}

test.beforeEach(async ({ phone, page }) => {
  await phone.open({ app: 'companion' });
  await openTab(page, 'Tools');
});

test('Buffer tools follow their switches and their dragged order', async ({
  phone,
  page,
}) => {
  await pressButtons(page, 'Buffer tools');
  await page.getByRole('switch', { name: 'AI presets' }).click();
  const handle = page.getByRole('button', { name: 'Reorder Clipboard' });
  const source = await phone.getCenter(handle);
  const target = await phone.getCenter(
    page.getByRole('button', { name: 'Reorder Translate' }),
  );
  await phone.drag(handle, { x: 0, y: target.y - source.y - 20 }, 20);
  await expect(page.getByRole('switch').first()).toHaveAccessibleName(
    'Clipboard',
  );

  await showKeyboardAfterRestart(phone);
  await phone.tapControls('buffer-toggle');

  await expect
    .poll(() => listTestIds(phone.keyboard, 'buffer-tool-'))
    .toEqual(['clipboard', 'translate', 'importField']);
});

test('the shortcut bar shows the chosen actions in order', async ({
  phone,
  page,
}) => {
  await pressButtons(
    page,
    'Shortcut bar',
    'Remove Emoji',
    'Add Shorten',
    'Reorder Translate',
    'Move down',
  );

  await showKeyboardAfterRestart(phone);

  await expect
    .poll(() => listTestIds(phone.keyboard, 'shortcut-'))
    .toEqual(['preset:polish', 'translate', 'clipboard', 'preset:shorten']);
});

test('the shortcut bar takes at most eight actions', async ({ page }) => {
  await pressButtons(page, 'Shortcut bar', 'Add', 'Add', 'Add', 'Add');

  await expect(page.getByText('The bar is full.')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Add Hide keyboard' }),
  ).toBeDisabled();
});

test('timed insertion moves a typed block into the field', async ({
  phone,
  page,
}) => {
  await pressButtons(page, 'Timed insertion', 'Shorter interval');
  await page.getByRole('switch', { name: 'Timed insertion' }).click();
  await expect(page.getByText('2 s').last()).toBeVisible();

  const field = await showKeyboardAfterRestart(phone);
  await phone.tapControls('buffer-toggle');
  await expect(phone.getControl('buffer-panel')).toBeVisible();
  await phone.typeKeys('nihao ');

  await expect(field).toHaveValue('你好');
});

test('theme, height and one-handed mode change the preview and the keyboard', async ({
  phone,
  page,
}) => {
  const readBackground = (keyboard: Locator) =>
    keyboard
      .getByTestId('keyboard')
      .first()
      .evaluate(element => getComputedStyle(element).backgroundColor);
  const readKeysHeight = (keyboard: Locator) =>
    keyboard
      .getByTestId('keys')
      .first()
      .evaluate(element => element.clientHeight);
  const preview = page.locator('.foreground-app');
  await pressButtons(page, 'Appearance');
  const defaultBackground = await readBackground(preview);
  const defaultHeight = await readKeysHeight(preview);

  for (const name of ['Jade', 'Tall', 'Left', 'Fox']) {
    await page.getByRole('radio', { name }).click();
  }
  const jadeBackground = await readBackground(preview);
  await showKeyboardAfterRestart(phone);

  expect(jadeBackground).not.toBe(defaultBackground);
  expect(await readBackground(phone.keyboard)).toBe(jadeBackground);
  await expect(phone.getControl('one-handed-off')).toBeVisible();
  expect(await readKeysHeight(phone.keyboard)).toBeGreaterThan(defaultHeight);
  expect(
    await page.evaluate(
      () => window.preview.keyboard.storage.settings.getState().pet,
    ),
  ).toBe('fox');
});

test('the pinned keyboard collapses and expands', async ({ page }) => {
  const preview = page.getByTestId('keyboard-preview');

  await pressButtons(page, 'Appearance', 'Keyboard preview');
  await expect(preview).toBeHidden();
  await pressButtons(page, 'Keyboard preview');

  await expect(preview).toBeVisible();
});
