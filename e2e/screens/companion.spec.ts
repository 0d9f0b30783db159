import type { Page } from '@playwright/test';
import { aboutStrings } from '../../src/localization/aboutStrings';
import { appearanceStrings } from '../../src/localization/appearanceStrings';
import { commonStrings } from '../../src/localization/commonStrings';
import { componentStrings } from '../../src/localization/componentStrings';
import { homeStrings } from '../../src/localization/homeStrings';
import { layoutEditorStrings } from '../../src/localization/layoutEditorStrings';
import { navigationStrings } from '../../src/localization/navigationStrings';
import { petStrings } from '../../src/localization/petStrings';
import { privacyStrings } from '../../src/localization/privacyStrings';
import { schemeNameStrings } from '../../src/localization/schemeNameStrings';
import { schemesStrings } from '../../src/localization/schemesStrings';
import { setupStrings } from '../../src/localization/setupStrings';
import { toolsStrings } from '../../src/localization/toolsStrings';
import { typingGuideStrings } from '../../src/localization/typingGuideStrings';
import type { Language } from '../../src/services/Environment';
import {
  breakClock,
  damageDatabase,
  openTab,
  pressButtons,
  waitForTransition,
} from '../support/companion';
import { test, type OpenOptions, type Phone } from '../support/phone';
import { SCREEN_VARIANTS } from '../support/screenVariants';

const LONG_SCHEME_NAME = 'Family names 家族姓名与常用地址';

interface Tour {
  phone: Phone;
  page: Page;
  language: Language;
  open(options?: OpenOptions): Promise<void>;
  save(name: string): Promise<void>;
  /** Opens the screen behind the button `title`, saves it and goes back. */
  visit(title: string, name: string): Promise<void>;
}

async function captureHome({ phone, page, language, open, save, visit }: Tour) {
  const home = homeStrings[language];
  const about = aboutStrings[language];
  await open({ keyboardEnabled: 'off', platform: 'android' });
  await save('home-android');
  await open({ keyboardEnabled: 'off', hasFullAccess: false });
  await save('home-first-run');
  await phone.setControls({ keyboardEnabled: 'on' });
  await save('home');
  await visit(setupStrings[language].fullAccess.off, 'setup-guide');
  await phone.setControls({
    hasFullAccess: true,
    isFullAccessConfirmed: false,
  });
  await page.getByRole('radio', { name: home.traditional }).click();
  await save('home-unconfirmed');
  await page.getByLabel(home.tryTyping).focus();
  await phone.typeKeys('nihao');
  await save('home-typing');
  await phone.hideKeyboard();
  await visit(typingGuideStrings[language].title, 'typing-guide');
  await visit(privacyStrings[language].title, 'privacy');
  await pressButtons(page, about.title);
  await save('about');
  await pressButtons(page, about.licences);
  await save('licences');
  await pressButtons(page, 'libime');
  await save('licence');
}

async function captureSchemes({
  phone,
  page,
  language,
  open,
  save,
  visit,
}: Tour) {
  const names = schemeNameStrings[language];
  const editor = layoutEditorStrings[language];
  await open();
  await openTab(page, navigationStrings[language].tabs.Schemes);
  await save('schemes');
  await visit(names.wubi86, 'scheme-wubi');
  await visit(names.chord, 'scheme-chord');
  await pressButtons(page, names.pinyin);
  await page.getByRole('checkbox', { name: 'z = zh' }).click();
  await save('scheme-pinyin');
  await pressButtons(page, schemesStrings[language].editKeys);
  await save('layout-editor');
  await pressButtons(page, editor.editKey('q'));
  await page.getByRole('textbox', { name: editor.output }).fill('好的');
  await page.getByLabel(editor.swipeOutput).fill('12345');
  await phone.hideKeyboard();
  await pressButtons(page, editor.apply);
  await phone.hideKeyboard();
  await save('layout-key-error');
  await page.getByLabel(editor.swipeOutput).fill('!');
  await phone.hideKeyboard();
  await pressButtons(page, editor.apply);
  await save('layout-incomplete');
  await pressButtons(page, commonStrings[language].back);
  await save('unsaved-changes');
}

async function captureImportedScheme({ page, language, open, save }: Tour) {
  const schemes = schemesStrings[language];
  await open();
  await openTab(page, navigationStrings[language].tabs.Schemes);
  const fileChooser = page.waitForEvent('filechooser');
  await pressButtons(page, schemes.import);
  await (
    await fileChooser
  ).setFiles({
    name: `${LONG_SCHEME_NAME}.txt`,
    mimeType: 'text/plain',
    buffer: Buffer.from('ab\t推\ncd\t敲\n'),
  });
  await page.getByRole('switch', { name: LONG_SCHEME_NAME }).waitFor();
  await pressButtons(page, LONG_SCHEME_NAME);
  await save('scheme-imported');
  await pressButtons(page, schemes.deleteScheme);
  await save('scheme-delete');
}

async function captureTools({ page, language, open, save, visit }: Tour) {
  const tools = toolsStrings[language];
  await open();
  await openTab(page, navigationStrings[language].tabs.Tools);
  await save('tools');
  await pressButtons(page, appearanceStrings[language].title);
  await save('appearance');
  await page
    .getByRole('radio', { name: appearanceStrings[language].themes.jade })
    .click();
  await page
    .getByRole('radio', { name: petStrings[language].names.rabbit })
    .click();
  await page.getByRole('switch').click();
  await save('appearance-changed');
  await pressButtons(page, commonStrings[language].back);
  await visit(tools.shortcutBar, 'shortcut-bar');
  await visit(tools.timedInsertion, 'timed-insertion');
  await pressButtons(
    page,
    tools.bufferTools,
    componentStrings[language].reorder(tools.bufferToolDescriptions.ai.name),
  );
  await save('buffer-tools');
  await page.evaluate(() => window.preview.fileSystem.failWritesAfter(0));
  await page.getByRole('switch').first().click();
  await save('save-failed');
}

async function captureErrors({ phone, page, language, open, save }: Tour) {
  await open();
  await breakClock(page);
  await openTab(page, navigationStrings[language].tabs.Stats);
  await save('screen-error');
  await open({ app: 'host' });
  await phone.hideKeyboard();
  await damageDatabase(page);
  await phone.setControls({ app: 'companion' });
  await save('storage-error');
}

for (const variant of SCREEN_VARIANTS) {
  const { language, colorScheme, width } = variant;
  const suffix = `${language}-${colorScheme}-${width}`;
  for (const capture of [
    captureHome,
    captureSchemes,
    captureImportedScheme,
    captureTools,
    captureErrors,
  ]) {
    test(`${capture.name} ${suffix}`, async ({ phone, page }) => {
      const save = async (name: string) => {
        await waitForTransition(page);
        await phone.saveScreenshot(`companion/${name}.${suffix}`);
      };
      await capture({
        phone,
        page,
        language,
        save,
        open: options =>
          phone.open({ app: 'companion', ...variant, ...options }),
        async visit(title, name) {
          await pressButtons(page, title);
          await save(name);
          await pressButtons(page, commonStrings[language].back);
        },
      });
    });
  }
}
