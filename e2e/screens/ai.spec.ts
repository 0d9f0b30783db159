import { aiStrings } from '../../src/localization/aiStrings';
import { commonStrings } from '../../src/localization/commonStrings';
import { getLanguageName } from '../../src/localization/languageNameStrings';
import { navigationStrings } from '../../src/localization/navigationStrings';
import { presetStrings } from '../../src/localization/presetStrings';
import { toolErrorStrings } from '../../src/localization/toolErrorStrings';
import { translationStrings } from '../../src/localization/translationStrings';
import { openPreparedPhone } from '../support/buffer';
import { openTab, pressButtons, waitForTransition } from '../support/companion';
import { test, type Phone } from '../support/phone';
import { SCREEN_VARIANTS } from '../support/screenVariants';

type Variant = (typeof SCREEN_VARIANTS)[number];
type Save = (name: string) => Promise<void>;

async function captureFirstRun(phone: Phone, variant: Variant, save: Save) {
  const { page } = phone;
  const { language } = variant;
  const strings = aiStrings[language];
  const common = commonStrings[language];
  await openPreparedPhone(phone, { ...variant, app: 'companion' });
  await openTab(page, strings.title);
  await save('ai-empty');
  await pressButtons(page, presetStrings[language].polish.name);
  await save('preset');
  await pressButtons(page, common.back, strings.addProvider);
  await save('provider-empty');
  await page.getByLabel(strings.baseUrl).fill('https://a.example/x@b.example');
  await pressButtons(page, common.save);
  await phone.hideKeyboard();
  await save('provider-errors');
  await phone.open({ ...variant, app: 'companion', hasFullAccess: false });
  await openTab(page, strings.title);
  await save('ai-no-full-access');
}

async function captureProvider(phone: Phone, variant: Variant, save: Save) {
  const { page } = phone;
  const strings = aiStrings[variant.language];
  await openPreparedPhone(phone, {
    ...variant,
    app: 'companion',
    provider: 'unconsented',
  });
  await openTab(page, strings.title);
  await save('ai-unconsented');
  await pressButtons(page, strings.test);
  await save('consent');
  await pressButtons(page, strings.allowAndTest);
  await page.getByText(strings.testPassed).waitFor();
  await save('test-passed');
  await phone.setControls({ httpMode: 'hang' });
  await pressButtons(page, strings.test);
  await save('test-waiting');
  await phone.setControls({ httpMode: '401' });
  await pressButtons(
    page,
    commonStrings[variant.language].cancel,
    strings.test,
  );
  await page
    .getByText(toolErrorStrings[variant.language].keyRefused.title)
    .waitFor();
  await save('test-failed');
  await pressButtons(page, 'Example AI');
  await page.getByLabel(strings.baseUrl).fill('https://other.example/v1');
  await phone.hideKeyboard();
  await save('provider-host-changed');
}

async function captureTranslation(phone: Phone, variant: Variant, save: Save) {
  const { page } = phone;
  const { language } = variant;
  const strings = translationStrings[language];
  const getName = (tag: string) => getLanguageName(tag, language);
  await openPreparedPhone(phone, {
    ...variant,
    app: 'companion',
    translatorMode: 'failed',
  });
  await openTab(page, navigationStrings[language].tabs.Tools);
  await pressButtons(page, strings.title, strings.download(getName('ko')));
  await phone.setControls({ translatorMode: 'slow' });
  await pressButtons(page, strings.download(getName('zh-Hant')));
  await save('translation');
  await page.getByText(strings.states.unsupported).scrollIntoViewIfNeeded();
  await save('translation-unsupported-language');
  await pressButtons(page, strings.remove(getName('ja')));
  await save('translation-remove');
  await phone.setControls({ translatorMode: 'deviceUnsupported' });
  await pressButtons(page, strings.openSettings);
  await save('translation-device-unsupported');
}

for (const variant of SCREEN_VARIANTS) {
  const directory = `ai/${variant.language}-${variant.colorScheme}-${variant.width}`;
  for (const capture of [
    captureFirstRun,
    captureProvider,
    captureTranslation,
  ]) {
    test(`${directory} ${capture.name}`, async ({ phone, page }) => {
      await capture(phone, variant, async name => {
        await waitForTransition(page);
        await phone.saveScreenshot(`${directory}/${name}`);
      });
    });
  }
}
