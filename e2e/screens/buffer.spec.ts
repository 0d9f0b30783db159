import {
  getBlocks,
  getControl,
  importText,
  openPreparedPhone,
  tapControls,
} from '../support/buffer';
import { test, type Phone } from '../support/phone';
import { SCREEN_VARIANTS } from '../support/screenVariants';

const CLIPS = [
  'https://example.com/meeting/2027-01-11?room=3',
  'Thanks for the update. I will read the draft tonight and send my notes before the meeting on Monday morning.',
  '上海市徐汇区示例路 100 号 3 楼',
];

type Save = (name: string) => Promise<void>;

async function draftMessage(phone: Phone) {
  await tapControls(phone, 'buffer-toggle');
  await getControl(phone, 'buffer-panel').waitFor();
  await phone.typeKeys(
    'laoshininhao ,mingtianxiawusandiankaihui ,didianbubian \n',
  );
}

async function captureDrafting(phone: Phone, save: Save) {
  await tapControls(phone, 'buffer-toggle');
  await save('empty');
  await tapControls(phone, 'buffer-toggle');
  await draftMessage(phone);
  await phone.typeKeys('\nxiexie ');
  await save('typed');
  await phone.sendTouch('touchStart', [
    await phone.getCenter(getControl(phone, 'buffer-send')),
  ]);
  await save('holding');
  await phone.sendTouch('touchCancel');
  await phone.hideKeyboard();
  await phone.focusField('chat');
  await draftMessage(phone);
  await tapControls(phone, 'buffer-edit');
  await phone.tap(getControl(phone, 'buffer-block-check').first());
  await phone.tap(getBlocks(phone).nth(1));
  await save('editing');
  const start = await phone.getCenter(getBlocks(phone).first());
  await phone.sendTouch('touchStart', [start]);
  await phone.sendTouch('touchMove', [{ x: start.x + 120, y: start.y + 30 }]);
  await save('dragging');
  await phone.sendTouch('touchEnd');
  await tapControls(phone, 'buffer-done');
  await importText(phone, `${CLIPS[1]}\n${CLIPS[0]}`);
  await save('imported');
  await importText(phone, '今天下午三点开会吧。'.repeat(100));
  await getControl(phone, 'buffer-earlier').scrollIntoViewIfNeeded();
  await save('long');
  await importText(phone, '字'.repeat(20_000));
  await save('limit');
}

async function captureTranslation(phone: Phone, save: Save) {
  await tapControls(phone, 'shortcut-translate');
  await save('translate-empty');
  await tapControls(phone, 'buffer-toggle');
  await draftMessage(phone);
  await tapControls(phone, 'buffer-tool-translate');
  await save('translate');
  await tapControls(phone, 'pair-target');
  await save('translate-languages');
  await tapControls(phone, 'language-fr');
  await save('translate-not-downloaded');
  await phone.setControls({ translatorMode: 'deviceUnsupported' });
  await tapControls(phone, 'pair-target', 'language-en');
  await save('translate-device-unsupported');
  await phone.setControls({ translatorMode: 'failed' });
  await tapControls(phone, 'panel-close', 'buffer-tool-translate', 'tool-run');
  await save('translate-failed');
  await phone.setControls({ translatorMode: 'ready' });
  await tapControls(phone, 'tool-retry');
  await save('result');
}

async function captureAi(phone: Phone, save: Save) {
  await draftMessage(phone);
  await tapControls(phone, 'buffer-tool-ai');
  await save('presets');
  await tapControls(phone, 'preset-polish');
  await save('consent');
  await phone.setControls({ httpMode: 'hang' });
  await tapControls(phone, 'consent-allow');
  await save('progress');
  await phone.setControls({ httpMode: '401' });
  await tapControls(phone, 'tool-cancel', 'buffer-tool-ai', 'preset-polish');
  await getControl(phone, 'tool-retry').waitFor();
  await save('key-refused');
  await tapControls(phone, 'panel-close', 'buffer-tool-clipboard');
  await phone.tap(getControl(phone, 'clip-delete').nth(1));
  await save('clipboard');
  await tapControls(phone, 'clip-clear');
  await save('clipboard-clear');
  await tapControls(phone, 'clip-confirm-clear');
  await save('clipboard-empty');
}

async function captureWithoutFullAccess(phone: Phone, save: Save) {
  await draftMessage(phone);
  await save('countdown');
  await tapControls(phone, 'buffer-tool-ai');
  await save('ai-no-full-access');
  await tapControls(phone, 'buffer-tool-clipboard');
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
