import { readFileSync } from 'node:fs';
import { openTab, pressButtons } from '../support/companion';
import { expect, test, type Phone } from '../support/phone';
import {
  addSampleClips,
  addSampleCounts,
  chooseFile,
  openStatisticsPanel,
} from '../support/sampleData';

const SWIPE_ANIMATION_MS = 1000;

async function openScreen(phone: Phone, tabName: string, ...titles: string[]) {
  await phone.setControls({ app: 'host' });
  await phone.setControls({ app: 'companion' });
  await openTab(phone.page, tabName);
  await pressButtons(phone.page, ...titles);
}

/** Types `keys` in the chat, and returns the first candidate. */
async function composeKeys(phone: Phone, keys: string) {
  await phone.focusField('chat');
  await phone.typeKeys(keys);
  return phone.getControl('candidate-0');
}

test('counts made without Full Access reach Stats once it is granted', async ({
  phone,
  page,
}) => {
  await phone.open({ hasFullAccess: false });
  await composeKeys(phone, 'nihao ');
  await openStatisticsPanel(phone);
  await expect(page.getByTestId('statistics-today')).toHaveText(/^2\s/);
  await openScreen(phone, 'Stats');
  await expect(page.getByText('Nothing counted yet')).toBeVisible();
  await expect(page.getByText(/hands its counts/)).toBeVisible();

  await phone.setControls({ hasFullAccess: true });
  await composeKeys(phone, 'xiexie ');
  await openScreen(phone, 'Stats');

  await expect(page.getByTestId('stats-day-count')).toHaveText('4');
});

test('the keyboard saves the card only with Full Access', async ({
  phone,
  page,
}) => {
  await phone.open({ hasFullAccess: false });
  await addSampleCounts(phone);
  await openStatisticsPanel(phone);
  await phone.tap(page.getByLabel('Save card'));
  await expect(page.getByText('Saving needs Full Access')).toBeVisible();
  expect(await phone.getSystemEvents()).toEqual([]);

  await phone.setControls({ hasFullAccess: true });
  await openStatisticsPanel(phone);
  await phone.tap(page.getByLabel('Save card'));

  await expect(page.getByText('Saved to Photos')).toBeVisible();
  expect(await phone.getSystemEvents()).toEqual(['savePhoto']);
});

test('the app shares the card without photo permission, and saves it with', async ({
  phone,
  page,
}) => {
  await phone.open({ hasFullAccess: true, hasPhotoPermission: false });
  await addSampleCounts(phone);
  await openScreen(phone, 'Stats', 'Create card', 'Save to Photos');
  await pressButtons(page, 'Open Settings', 'Share');
  await phone.setControls({ hasPhotoPermission: true });
  await pressButtons(page, 'Save to Photos');

  await expect(page.getByText('Saved to Photos')).toBeVisible();
  expect(await phone.getSystemEvents()).toEqual([
    'openAppSettings',
    'shareImage',
    'savePhoto',
  ]);
});

test('clips deleted in the app leave the keyboard’s list', async ({
  phone,
  page,
}) => {
  const showClips = async () => {
    await phone.focusField('chat');
    await phone.tapControls('shortcut-clipboard');
    await phone.getControl('clipboard-panel').waitFor();
    return phone.getControl('clip-entry');
  };
  await phone.open({ hasFullAccess: true });
  await addSampleClips(phone);
  await openScreen(phone, 'Tools', 'Clipboard history', 'Delete 明天', 'Undo');
  // The swipe reveals its button where the row's own one was.
  const { x, y } = await phone.getCenter(page.getByLabel('Delete 取件码'));
  await phone.drag(page.getByText('取件码'), { x: -120, y: 0 });
  await page.waitForTimeout(SWIPE_ANIMATION_MS);
  await page.touchscreen.tap(x, y);
  await expect(page.getByText('取件码')).toBeHidden();
  await expect(await showClips()).toHaveText([
    /明天/,
    /https/,
    /Thanks/,
    /me@/,
  ]);

  await openScreen(phone, 'Tools', 'Clipboard history', 'Clear', 'Clear all');

  await expect(await showClips()).toHaveCount(0);
  expect(await phone.getSystemEvents()).toEqual([]);
});

test('a phrase is typed by its suggested code until it is deleted', async ({
  phone,
  page,
}) => {
  await phone.open();
  await openScreen(phone, 'Tools', 'User phrases', 'Add phrase');
  await page.getByRole('textbox', { name: 'Phrase' }).fill('马上就到，稍等！');
  await phone.hideKeyboard();
  await page.getByText('Initials · msjd').click();
  await pressButtons(page, 'Save');
  await expect(await composeKeys(phone, 'msjd')).toHaveText('马上就到，稍等！');

  await openScreen(phone, 'Tools', 'User phrases', 'Delete 马上');

  await expect(await composeKeys(phone, 'msjd')).not.toHaveText(/稍等/);
});

test('an added word comes first until it is forgotten', async ({
  phone,
  page,
}) => {
  await phone.open({ hasFullAccess: true });
  await openScreen(phone, 'Tools', 'Learned words', 'Add word');
  await page.getByRole('textbox', { name: 'Word' }).fill('倪浩');
  await phone.hideKeyboard();
  await pressButtons(page, 'Save');
  await expect(await composeKeys(phone, 'nihao')).toHaveText('倪浩');

  await openScreen(phone, 'Tools', 'Learned words');
  await page.getByRole('searchbox').fill('nih');
  await phone.hideKeyboard();
  await pressButtons(page, 'Delete 倪浩', 'Forget');

  await expect(await composeKeys(phone, 'nihao')).toHaveText('你好');
});

test('the list of learned words pages to its end, and clears', async ({
  phone,
  page,
}) => {
  await phone.open({ hasFullAccess: true });
  await phone.writeStorage(storage => {
    for (let index = 0; index < 150; index++) {
      storage.learnedWords.addWord({
        codeSpace: 'english',
        code: `word${index}`,
        text: `word${index}`,
      });
    }
  });
  await openScreen(phone, 'Tools', 'Learned words');
  await page.getByText('word149').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText('word0')).toBeVisible({ timeout: 1000 });
  }).toPass();

  await openScreen(phone, 'Tools', 'Learned words', 'Clear all', 'Forget all');

  await expect(page.getByText('No learned words yet')).toBeVisible();
});

test('a saved backup brings a deleted phrase back, and a cut-off copy changes nothing', async ({
  phone,
  page,
}) => {
  await phone.open();
  await phone.writeStorage(storage =>
    storage.userPhrases.savePhrase({
      id: 'address',
      code: 'dz',
      text: '中山路一号',
    }),
  );
  await openScreen(phone, 'Tools', 'Backup');
  const download = page.waitForEvent('download');
  await pressButtons(page, 'Save backup');
  const bytes = readFileSync(await (await download).path());
  await phone.writeStorage(storage =>
    storage.userPhrases.deletePhrase('address'),
  );

  await chooseFile(phone, 'Choose backup', bytes.subarray(0, -10));
  await expect(page.getByRole('alert')).toContainText('cut off');
  await chooseFile(phone, 'Choose backup', bytes);
  await pressButtons(page, 'Restore');

  await expect(page.getByText('Backup restored')).toBeVisible();
  await expect(await composeKeys(phone, 'dz')).toHaveText('中山路一号');
});
