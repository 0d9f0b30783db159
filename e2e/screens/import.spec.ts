import { commonStrings } from '../../src/localization/commonStrings';
import { importStrings } from '../../src/localization/importStrings';
import { navigationStrings } from '../../src/localization/navigationStrings';
import { schemeNameStrings } from '../../src/localization/schemeNameStrings';
import { schemesStrings } from '../../src/localization/schemesStrings';
import type { Language } from '../../src/services/Environment';
import { openTab, pressButtons, waitForTransition } from '../support/companion';
import {
  RIME_ARCHIVE,
  WORD_LIST,
  chooseImportFile,
  createLargeWordList,
} from '../support/importFiles';
import { expect, test, type Phone } from '../support/phone';
import { SCREEN_VARIANTS } from '../support/screenVariants';

type Save = (name: string) => Promise<void>;

async function captureImport({ page }: Phone, language: Language, save: Save) {
  const strings = importStrings[language];
  const common = commonStrings[language];
  const importLabel = schemesStrings[language].import;
  async function saveReport(name: string) {
    await pressButtons(page, strings.showReport);
    await save(name);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: common.close })
      .click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  }

  await chooseImportFile(page, importLabel, RIME_ARCHIVE);
  await page.getByRole('checkbox', { name: '青竹双拼' }).click();
  await save('choice');
  await pressButtons(page, strings.importSelected(2));
  await page.getByText(strings.importedSeveral(2)).waitFor();
  await save('result-archive');
  await saveReport('report-archive');
  await chooseImportFile(page, importLabel, WORD_LIST);
  await page.getByText(strings.skippedLineCount(5)).waitFor();
  await save('result-text');
  await saveReport('report-text');
  await chooseImportFile(page, importLabel, {
    name: 'words.txt',
    content: '你好\t500\n谢谢\t400',
  });
  await page.getByText(strings.failed).waitFor();
  await save('failure');
  await chooseImportFile(page, importLabel, createLargeWordList(1_000_000));
  await expect(page.getByRole('progressbar')).toHaveAttribute(
    'aria-valuenow',
    /\d\d/,
    { timeout: 60_000 },
  );
  await save('progress');
}

async function captureDictionary(phone: Phone, language: Language, save: Save) {
  const { page } = phone;
  const { back } = commonStrings[language];
  const { dictionary, import: importLabel } = schemesStrings[language];
  async function saveSearch(name: string, query: string) {
    await page.getByRole('searchbox').fill(query);
    await phone.hideKeyboard();
    await save(name);
  }

  await pressButtons(page, schemeNameStrings[language].pinyin, dictionary);
  await save('dictionary');
  await page.getByRole('button', { name: 'F', exact: true }).click();
  await save('dictionary-letter');
  await saveSearch('dictionary-search', '输入');
  await saveSearch('dictionary-no-match', 'vvvv');
  await pressButtons(page, back, back);
  await chooseImportFile(page, importLabel, WORD_LIST);
  await pressButtons(page, importStrings[language].useScheme);
  await page.evaluate(() =>
    window.preview.fileSystem.removePath('/group/imported'),
  );
  await pressButtons(page, 'My phrases', dictionary);
  await save('dictionary-unreadable');
}

for (const variant of SCREEN_VARIANTS) {
  const { language, colorScheme, width } = variant;
  const directory = `import/${language}-${colorScheme}-${width}`;
  for (const capture of [captureImport, captureDictionary]) {
    test(`${directory} ${capture.name}`, async ({ phone, page }) => {
      await phone.open({ ...variant, app: 'companion' });
      await openTab(page, navigationStrings[language].tabs.Schemes);
      await capture(phone, language, async name => {
        await waitForTransition(page);
        await phone.saveScreenshot(`${directory}/${name}`);
      });
    });
  }
}
