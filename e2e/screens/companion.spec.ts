import type { Page } from '@playwright/test';
import { aboutStrings } from '../../src/localization/aboutStrings';
import { appearanceStrings } from '../../src/localization/appearanceStrings';
import { commonStrings } from '../../src/localization/commonStrings';
import { componentStrings } from '../../src/localization/componentStrings';
import { homeStrings } from '../../src/localization/homeStrings';
import { layoutEditorStrings } from '../../src/localization/layoutEditorStrings';
import { navigationStrings } from '../../src/localization/navigationStrings';
import { privacyStrings } from '../../src/localization/privacyStrings';
import { schemeNameStrings } from '../../src/localization/schemeNameStrings';
import { schemesStrings } from '../../src/localization/schemesStrings';
import { setupStrings } from '../../src/localization/setupStrings';
import { toolsStrings } from '../../src/localization/toolsStrings';
import { typingGuideStrings } from '../../src/localization/typingGuideStrings';
import type { Language } from '../../src/services/Environment';
import { openTab, pressButtons, waitForTransition } from '../support/companion';
import { test, type OpenOptions, type Phone } from '../support/phone';
import { SCREEN_VARIANTS } from '../support/screenVariants';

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

async function captureTools({ page, language, open, save, visit }: Tour) {
  const tools = toolsStrings[language];
  await open();
  await openTab(page, navigationStrings[language].tabs.Tools);
  await save('tools');
  await visit(appearanceStrings[language].title, 'appearance');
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

async function captureStorageError({ phone, page, open, save }: Tour) {
  await open({ app: 'host' });
  await phone.hideKeyboard();
  await page.evaluate(() =>
    window.preview.fileSystem.writeFile(
      '/group/shared.sqlite',
      new Uint8Array(4096).fill(7),
    ),
  );
  await phone.setControls({ app: 'companion' });
  await save('storage-error');
}

for (const variant of SCREEN_VARIANTS) {
  const { language, colorScheme, width } = variant;
  const suffix = `${language}-${colorScheme}-${width}`;
  for (const capture of [
    captureHome,
    captureSchemes,
    captureTools,
    captureStorageError,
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
