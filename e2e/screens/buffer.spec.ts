import { getBlocks, importText, openPreparedPhone } from '../support/buffer';
import { test, type Phone } from '../support/phone';
import { SCREEN_VARIANTS } from '../support/screenVariants';

const CLIPS = [
  'https://example.com/meeting/2027-01-11?room=3',
  'Thanks for the update. I will read the draft tonight and send my notes before the meeting on Monday morning.',
  '上海市徐汇区示例路 100 号 3 楼',
];

type Save = (name: string) => Promise<void>;

async function draftMessage(phone: Phone) {
  await phone.tapControls('buffer-toggle');
  await phone.getControl('buffer-panel').waitFor();
  await phone.typeKeys(
    'laoshininhao ,mingtianxiawusandiankaihui ,didianbubian \n',
  );
}

async function captureDrafting(phone: Phone, save: Save) {
  await phone.tapControls('buffer-toggle');
  await save('empty');
  await phone.tapControls('buffer-toggle');
  await draftMessage(phone);
  await phone.typeKeys('\nxiexie ');
  await save('typed');
  await phone.sendTouch('touchStart', [
    await phone.getCenter(phone.getControl('buffer-send')),
  ]);
  await save('holding');
  await phone.sendTouch('touchCancel');
  await phone.hideKeyboard();
  await phone.focusField('chat');
  await draftMessage(phone);
  await phone.tapControls('buffer-edit');
  await phone.tap(phone.getControl('buffer-block-check').first());
  await phone.tap(getBlocks(phone).nth(1));
  await save('editing');
  const start = await phone.getCenter(getBlocks(phone).first());
  await phone.sendTouch('touchStart', [start]);
  await phone.sendTouch('touchMove', [{ x: start.x + 120, y: start.y + 30 }]);
  await save('dragging');
  await phone.sendTouch('touchEnd');
  await phone.tapControls('buffer-done');
  await importText(phone, `${CLIPS[1]}\n${CLIPS[0]}`);
  await save('imported');
  await importText(phone, '今天下午三点开会吧。'.repeat(100));
  await phone.getControl('buffer-earlier').scrollIntoViewIfNeeded();
  await save('long');
  await importText(phone, '字'.repeat(20_000));
  await save('limit');
}

async function captureTranslation(phone: Phone, save: Save) {
  await phone.tapControls('shortcut-translate');
  await save('translate-empty');
  await phone.tapControls('buffer-toggle');
  await draftMessage(phone);
  await phone.tapControls('buffer-tool-translate');
  await save('translate');
  await phone.tapControls('pair-target');
  await save('translate-languages');
  await phone.tapControls('language-fr');
  await save('translate-not-downloaded');
  await phone.setControls({ translatorMode: 'deviceUnsupported' });
  await phone.tapControls('pair-target', 'language-en');
  await save('translate-device-unsupported');
  await phone.setControls({ translatorMode: 'failed' });
  await phone.tapControls('panel-close', 'buffer-tool-translate', 'tool-run');
  await save('translate-failed');
  await phone.setControls({ translatorMode: 'ready' });
  await phone.tapControls('tool-retry');
  await save('result');
}

async function captureAi(phone: Phone, save: Save) {
  await draftMessage(phone);
  await phone.tapControls('buffer-tool-ai');
  await save('presets');
  await phone.tapControls('preset-polish');
  await save('consent');
  await phone.setControls({ httpMode: 'hang' });
  await phone.tapControls('consent-allow');
  await save('progress');
  await phone.setControls({ httpMode: '401' });
  await phone.tapControls('tool-cancel', 'buffer-tool-ai', 'preset-polish');
  await phone.getControl('tool-retry').waitFor();
  await save('key-refused');
  await phone.tapControls('panel-close', 'buffer-tool-clipboard');
  await phone.tap(phone.getControl('clip-delete').nth(1));
  await save('clipboard');
  await phone.tapControls('clip-clear');
  await save('clipboard-clear');
  await phone.tapControls('clip-confirm-clear');
  await save('clipboard-empty');
}

async function captureWithoutFullAccess(phone: Phone, save: Save) {
  await draftMessage(phone);
  await save('countdown');
  await phone.tapControls('buffer-tool-ai');
  await save('ai-no-full-access');
  await phone.tapControls('buffer-tool-clipboard');
  await save('clipboard-no-full-access');
}

const TOURS = [
  { capture: captureDrafting, setup: {} },
  { capture: captureTranslation, setup: {} },
  { capture: captureAi, setup: { provider: 'unconsented', clips: CLIPS } },
  {
    capture: captureWithoutFullAccess,
    setup: {
      hasFullAccess: false,
      clips: CLIPS,
      settings: { timedInsert: true, timedIntervalSec: 8 },
    },
  },
] as const;

for (const variant of SCREEN_VARIANTS) {
  const directory = `buffer/${variant.language}-${variant.colorScheme}-${variant.width}`;
  for (const { capture, setup } of TOURS) {
    test(`${directory} ${capture.name}`, async ({ phone, page }) => {
      await openPreparedPhone(phone, { ...variant, ...setup });
      await capture(phone, async name => {
        await page.waitForTimeout(300);
        await phone.saveScreenshot(`${directory}/${name}`, phone.keyboard);
      });
    });
  }
}
