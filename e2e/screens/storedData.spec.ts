import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { backupStrings } from '../../src/localization/backupStrings';
import { clipboardHistoryStrings } from '../../src/localization/clipboardHistoryStrings';
import { commonStrings } from '../../src/localization/commonStrings';
import { statisticsStrings } from '../../src/localization/statisticsStrings';
import { toolsStrings } from '../../src/localization/toolsStrings';
import { userWordStrings } from '../../src/localization/userWordStrings';
import type { Language } from '../../src/services/Environment';
import { THEME_IDS } from '../../src/storage/settings';
import { pressButtons, waitForTransition } from '../support/companion';
import { test, type OpenOptions, type Phone } from '../support/phone';
import {
  addSampleClips,
  addSampleCounts,
  addSampleWords,
  chooseFile,
  openStatisticsPanel,
} from '../support/sampleData';

const VARIANTS = [
  { language: 'en', colorScheme: 'light', width: 390, height: 844 },
  { language: 'en', colorScheme: 'dark', width: 320, height: 568 },
  { language: 'zh-Hans', colorScheme: 'dark', width: 390, height: 844 },
  { language: 'zh-Hans', colorScheme: 'light', width: 320, height: 568 },
  { language: 'zh-Hant', colorScheme: 'light', width: 844, height: 390 },
] satisfies OpenOptions[];

const TOOLS_TAB_INDEX = 2;
const STATS_TAB_INDEX = 4;

interface Tour {
  phone: Phone;
  page: Page;
  language: Language;
  /** Restarts the app, then opens a tab and presses buttons. */
  open(
    options: OpenOptions,
    tabIndex: number,
    ...titles: string[]
  ): Promise<void>;
  save(name: string): Promise<void>;
}

async function captureStats({ phone, page, language, open, save }: Tour) {
  const strings = statisticsStrings[language];
  await open({ hasFullAccess: false }, STATS_TAB_INDEX);
  await save('stats-empty');
  await addSampleCounts(phone);
  await open(
    { hasFullAccess: true, hasPhotoPermission: false },
    STATS_TAB_INDEX,
  );
  await save('stats');
  await page.getByRole('radio', { name: strings.dayCount(30) }).click();
  await page
    .getByTestId(/^stats-bar/)
    .nth(12)
    .click();
  await save('stats-30');
  await page.getByText(strings.privacyNote).scrollIntoViewIfNeeded();
  await save('stats-end');
  await pressButtons(page, strings.createCard);
  await save('card');
  await pressButtons(page, strings.saveToPhotos);
  await page.getByText(strings.permissionDeniedTitle).waitFor();
  await save('card-denied');
}

async function capturePanel({ phone, language, open, save }: Tour) {
  const strings = statisticsStrings[language];
  await open({ hasFullAccess: false }, STATS_TAB_INDEX);
  await openStatisticsPanel(phone);
  await save('panel-empty');
  await addSampleCounts(phone, 12);
  await openStatisticsPanel(phone);
  await phone.tap(phone.keyboard.getByLabel(strings.saveCard));
  await save('panel-no-access');
  await phone.setControls({ hasFullAccess: true });
  await openStatisticsPanel(phone);
  await save('panel');
}

async function captureClipboard({ phone, page, language, open, save }: Tour) {
  const title = toolsStrings[language].clipboardHistory;
  await open({}, TOOLS_TAB_INDEX, title);
  await save('clipboard-empty');
  await addSampleClips(phone);
  await open({}, TOOLS_TAB_INDEX, title);
  await phone.drag(page.getByText('明天的会议'), { x: -110, y: 0 });
  await save('clipboard');
  await pressButtons(page, 'Thanks');
  await save('clipboard-entry');
  await page.evaluate(() =>
    window.preview.fileSystem.writeFile(
      '/group/noBackup/clipboard.sqlite',
      new Uint8Array(9000).fill(1),
    ),
  );
  await open({}, TOOLS_TAB_INDEX, title);
  await page
    .getByText(clipboardHistoryStrings[language].damagedTitle)
    .waitFor();
  await save('clipboard-damaged');
}

async function captureWords({ phone, page, language, open, save }: Tour) {
  const { userPhrases, learnedWords } = toolsStrings[language];
  const strings = userWordStrings[language];
  const common = commonStrings[language];
  await open({ hasFullAccess: false }, TOOLS_TAB_INDEX, userPhrases);
  await save('phrases-empty');
  await pressButtons(page, common.back, learnedWords);
  await save('words-empty');
  await addSampleWords(phone);
  await open({ hasFullAccess: true }, TOOLS_TAB_INDEX, userPhrases);
  await save('phrases');
  await pressButtons(page, strings.addPhrase);
  await page.getByRole('textbox', { name: strings.phrase }).fill('马上就到');
  await phone.hideKeyboard();
  await pressButtons(page, common.save);
  await phone.hideKeyboard();
  await save('phrase-form');
  await open({}, TOOLS_TAB_INDEX, learnedWords);
  await save('words');
  await page.getByRole('searchbox').fill('zzz');
  await phone.hideKeyboard();
  await save('words-no-match');
  await pressButtons(page, strings.addWord);
  await page.getByRole('textbox', { name: strings.word }).fill('单雄信');
  await save('word-form');
}

async function captureBackup({ phone, page, language, open, save }: Tour) {
  const strings = backupStrings[language];
  await open({ hasFullAccess: false }, TOOLS_TAB_INDEX, strings.title);
  await save('backup');
  await phone.setControls({ hasFullAccess: true });
  await chooseFile(phone, strings.restoreAction, 'hello');
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await save('backup-rejected');
  await chooseFile(
    phone,
    strings.restoreAction,
    readFileSync('test/storage/fixtures/backup-v1.json'),
  );
  await save('backup-confirm');
}

for (const variant of VARIANTS) {
  const { language, colorScheme, width } = variant;
  const suffix = `${language}-${colorScheme}-${width}`;
  for (const capture of [
    captureStats,
    capturePanel,
    captureClipboard,
    captureWords,
    captureBackup,
  ]) {
    test(`${capture.name} ${suffix}`, async ({ phone, page }) => {
      await capture({
        phone,
        page,
        language,
        async open(options, tabIndex, ...titles) {
          await phone.open({ app: 'companion', ...variant, ...options });
          await page.getByRole('tab').nth(tabIndex).click();
          await pressButtons(page, ...titles);
        },
        async save(name) {
          await waitForTransition(page);
          await phone.saveScreenshot(`storedData/${name}.${suffix}`);
        },
      });
    });
  }
}

test('the statistics panel in each theme', async ({ phone }) => {
  await phone.open({ hasFullAccess: true });
  await addSampleCounts(phone);
  for (const [index, theme] of THEME_IDS.entries()) {
    await phone.setControls({ colorScheme: index % 2 ? 'dark' : 'light' });
    await phone.writeStorage(
      (storage, id) => storage.settings.updateSettings({ theme: id }),
      theme,
    );
    await openStatisticsPanel(phone);
    await phone.getControl('statistics-panel').waitFor();
    await phone.saveScreenshot(
      `storedData/panel-theme.${theme}`,
      phone.keyboard,
    );
  }
});
