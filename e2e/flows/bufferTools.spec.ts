import {
  draftThreeBlocks,
  expectBlocks,
  getBlocks,
  openPreparedPhone,
} from '../support/buffer';
import { expect, test, type Phone } from '../support/phone';

const THREE_BLOCKS = ['你好，', '谢谢，', '再见'];

const getPasteControl = (phone: Phone) =>
  phone.keyboard.getByRole('button', { name: 'Paste' });

test('check 6: the history shows its 3 entries without reading the clipboard', async ({
  phone,
}) => {
  await openPreparedPhone(phone, { clips: ['一', '二', '三'] });
  await phone.tapControls('shortcut-clipboard');
  await expect(phone.getControl('clip-entry')).toHaveText(['三', '二', '一']);

  await phone.tap(phone.getControl('clip-entry').nth(1));

  await expectBlocks(phone, ['二']);
  expect(await phone.getSystemEvents()).not.toContain('readClipboard');
});

test('one entry or all are deleted after a confirmation', async ({ phone }) => {
  await openPreparedPhone(phone, { clips: ['一', '二'] });
  await phone.tapControls('shortcut-clipboard');
  await phone.tap(phone.getControl('clip-delete').first());
  await phone.tapControls('clip-confirm-delete');
  await expect(phone.getControl('clip-entry')).toHaveText(['一']);
  await phone.tapControls('clip-clear', 'clip-confirm-clear');
  await expect(phone.keyboard).toContainText('Nothing saved yet');
});

test('check 11: dismissing the keyboard empties the Buffer and keeps the history', async ({
  phone,
}) => {
  await openPreparedPhone(phone, { clipboardText: '地址' });
  await draftThreeBlocks(phone);
  await phone.tapControls('buffer-tool-clipboard');
  await phone.tap(getPasteControl(phone));
  await expectBlocks(phone, [...THREE_BLOCKS, '地址']);

  await phone.hideKeyboard();
  await phone.focusField('chat');
  await phone.tapControls('shortcut-clipboard');

  await expect(phone.getControl('clip-entry')).toHaveText(['地址']);
  await expectBlocks(phone, []);
});

test('check 7: a pair that is not downloaded says so, with no network call', async ({
  phone,
}) => {
  await openPreparedPhone(phone, { translatorMode: 'notDownloaded' });
  await draftThreeBlocks(phone);
  await phone.tapControls('buffer-tool-translate');
  await expect(
    phone.keyboard.getByText('Language model not downloaded'),
  ).toBeVisible();
  expect(await phone.getHttpRequests()).toEqual([]);
});

test('the chosen blocks are translated with the chosen pair', async ({
  phone,
}) => {
  await openPreparedPhone(phone);
  await draftThreeBlocks(phone);
  await phone.tapControls(
    'buffer-tool-translate',
    'pair-target',
    'language-ja',
  );
  await phone.tap(getBlocks(phone).nth(2));
  await phone.tapControls('tool-run');
  await expectBlocks(phone, [
    '你好，',
    '谢谢，',
    'Result: [ja] 你好，谢谢，',
    '再见',
  ]);
  await expect(phone.getField('chat')).toHaveValue('');
});

test('check 8: the host is shown first, and the request waits for the confirmation', async ({
  phone,
}) => {
  await openPreparedPhone(phone, { provider: 'unconsented' });
  await draftThreeBlocks(phone);
  await phone.tapControls('buffer-tool-ai', 'preset-polish');
  await expect(phone.getControl('consent-host')).toHaveText('api.example.com');
  await phone.tapControls('consent-cancel', 'buffer-tool-ai', 'preset-polish');
  await expect(phone.getControl('consent-host')).toBeVisible();
  expect(await phone.getHttpRequests()).toEqual([]);

  await phone.tapControls('consent-allow');

  await expectBlocks(phone, [...THREE_BLOCKS, 'Result: [AI] 你好，谢谢，再见']);
  expect(await phone.getHttpRequests()).toHaveLength(1);
});

for (const [httpMode, message] of [
  ['401', 'Provider refused the key'],
  ['429', 'Rate limited, try later'],
  ['offline', 'Provider unreachable'],
] as const) {
  test(`check 9: ${httpMode} shows "${message}" and leaves the Buffer unchanged`, async ({
    phone,
  }) => {
    await openPreparedPhone(phone, { provider: 'consented', httpMode });
    await draftThreeBlocks(phone);
    await phone.tapControls('buffer-tool-ai', 'preset-polish');
    await expect(
      phone.keyboard.getByText(message, { exact: true }),
    ).toBeVisible();
    await expectBlocks(phone, THREE_BLOCKS);
  });
}

test('Cancel ends a request that hangs and brings the keys back', async ({
  phone,
}) => {
  await openPreparedPhone(phone, { provider: 'consented', httpMode: 'hang' });
  await draftThreeBlocks(phone);
  await phone.tapControls('buffer-tool-ai', 'preset-polish', 'tool-cancel');
  await expect(phone.getKey('a')).toBeVisible();
  await expectBlocks(phone, THREE_BLOCKS);
});

test('without Full Access, AI and Paste explain themselves and translation works', async ({
  phone,
}) => {
  await openPreparedPhone(phone, {
    provider: 'consented',
    hasFullAccess: false,
  });
  await draftThreeBlocks(phone);
  await phone.tapControls('buffer-tool-ai');
  await expect(phone.keyboard).toContainText('AI needs Full Access');
  await phone.tapControls('buffer-tool-clipboard');
  await expect(getPasteControl(phone)).toBeDisabled();
  await phone.tapControls('buffer-tool-translate', 'tool-run');
  await expect(getBlocks(phone)).toHaveCount(4);
});
