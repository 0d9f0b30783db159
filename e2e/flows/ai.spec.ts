import type { Page } from '@playwright/test';
import { componentStrings } from '../../src/localization/componentStrings';
import {
  draftThreeBlocks,
  openPreparedPhone,
  TEST_API_KEY,
} from '../support/buffer';
import { openTab, pressButtons } from '../support/companion';
import { expect, test } from '../support/phone';

const getInput = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input, textarea'));

test('a provider is validated, saved and tested after consent, and the keyboard uses it', async ({
  phone,
  page,
}) => {
  await openPreparedPhone(phone, { app: 'companion' });
  await openTab(page, 'AI');
  await pressButtons(page, 'Add provider');
  await getInput(page, 'Base URL').fill('http://ai.example.org');
  await pressButtons(page, 'Save');
  await expect(page.getByText('must start with https://')).toBeVisible();

  await getInput(page, 'Name').fill('Mine');
  await getInput(page, 'Base URL').fill('https://ai.example.org/v1');
  await getInput(page, 'Model').fill('my-model');
  await getInput(page, 'API key').fill(TEST_API_KEY);
  await expect(getInput(page, 'API key')).toHaveAttribute('type', 'password');
  await phone.hideKeyboard();
  await pressButtons(page, 'Save and test');
  await expect(page.getByTestId('consent-host')).toHaveText('ai.example.org');
  expect(await phone.getHttpRequests()).toEqual([]);
  await pressButtons(page, 'Allow and test');
  await expect(page.getByText('The provider answered')).toBeVisible();

  await phone.focusField('chat');
  await draftThreeBlocks(phone);
  await phone.tapControls('buffer-tool-ai', 'preset-polish');
  await expect(phone.getControl('buffer-keep-result')).toBeVisible();
  const [ping, preset] = await phone.getHttpRequests();
  expect(JSON.parse(ping.body).messages).toEqual([
    { role: 'user', content: 'ping' },
  ]);
  expect(preset.url).toBe('https://ai.example.org/v1/chat/completions');
});

test('another host needs its own key and consent', async ({ phone, page }) => {
  await openPreparedPhone(phone, { app: 'companion', provider: 'consented' });
  await openTab(page, 'AI');
  await pressButtons(page, 'Example AI');
  await getInput(page, 'Base URL').fill('https://other.example/v1');
  await phone.hideKeyboard();
  await pressButtons(page, 'Save and test');
  await expect(page.getByText(componentStrings.en.requiredField)).toBeVisible();

  await getInput(page, 'API key').fill('other-key');
  await phone.hideKeyboard();
  await pressButtons(page, 'Save and test', 'Allow and test');

  await expect
    .poll(() => phone.getHttpRequests())
    .toMatchObject([{ headers: { Authorization: 'Bearer other-key' } }]);
});

test('after Revoke the keyboard asks again', async ({ phone, page }) => {
  await openPreparedPhone(phone, { app: 'companion', provider: 'consented' });
  await openTab(page, 'AI');
  await pressButtons(page, 'Revoke');
  await phone.focusField('chat');
  await draftThreeBlocks(phone);
  await phone.tapControls('buffer-tool-ai', 'preset-polish');
  await expect(phone.getControl('consent-host')).toBeVisible();
});

test('deleting the provider deletes its key', async ({ phone, page }) => {
  await openPreparedPhone(phone, { app: 'companion', provider: 'consented' });
  await openTab(page, 'AI');
  await pressButtons(page, 'Example AI', 'Delete provider');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Bring your own AI')).toBeVisible();
  expect(
    await page.evaluate(() =>
      window.preview.appServices.keychain.getSecret('test'),
    ),
  ).toBeNull();
});

test('an added preset runs on the keyboard, and a deleted one leaves it', async ({
  phone,
  page,
}) => {
  await openPreparedPhone(phone, { app: 'companion', provider: 'consented' });
  await openTab(page, 'AI');
  await pressButtons(page, 'Add preset');
  await getInput(page, 'Name').fill('Pirate');
  await getInput(page, 'Instruction').fill('Talk like a pirate.');
  await phone.hideKeyboard();
  await pressButtons(page, 'Save', 'Polish', 'Delete preset');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await phone.focusField('chat');
  await expect(phone.getControl('shortcut-translate')).toBeInViewport();
  await expect(phone.getControl('shortcut-preset:polish')).toHaveCount(0);
  await draftThreeBlocks(phone);
  await phone.tapControls('buffer-tool-ai');
  await phone.tap(phone.keyboard.getByRole('button', { name: 'Pirate' }));
  await expect
    .poll(() => phone.getHttpRequests())
    .toMatchObject([{ body: expect.stringContaining('Talk like a pirate.') }]);
});

test('a downloaded language translates on the keyboard, and a removed one does not', async ({
  phone,
  page,
}) => {
  await openPreparedPhone(phone, {
    app: 'companion',
    translatorMode: 'notDownloaded',
  });
  await openTab(page, 'Tools');
  await pressButtons(page, 'Translation', 'Download Chinese');
  await pressButtons(
    page,
    'Download Japanese',
    'Remove Japanese',
    'Open Settings',
  );
  await expect(
    page.getByRole('button', { name: 'Download Japanese' }),
  ).toBeVisible();

  await phone.focusField('chat');
  await draftThreeBlocks(phone);
  await phone.tapControls('buffer-tool-translate', 'tool-run');
  await expect(phone.getControl('buffer-keep-result')).toBeVisible();
  await phone.tapControls(
    'buffer-tool-translate',
    'pair-target',
    'language-ja',
  );
  await expect(phone.keyboard).toContainText('Language model not downloaded');
});
