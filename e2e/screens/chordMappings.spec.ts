import { chordStrings } from '../../src/localization/chordStrings';
import { commonStrings } from '../../src/localization/commonStrings';
import { navigationStrings } from '../../src/localization/navigationStrings';
import { schemeNameStrings } from '../../src/localization/schemeNameStrings';
import { openTab, pressButtons, waitForTransition } from '../support/companion';
import { test } from '../support/phone';
import { SCREEN_VARIANTS } from '../support/screenVariants';

for (const variant of SCREEN_VARIANTS) {
  const { language } = variant;
  const suffix = `${language}-${variant.colorScheme}-${variant.width}`;
  const strings = chordStrings[language];

  test(`chord mappings ${suffix}`, async ({ phone, page }) => {
    async function save(name: string) {
      await waitForTransition(page);
      await phone.saveScreenshot(`chords/${name}.${suffix}`);
    }
    const toggleKey = (name: string) =>
      page.getByRole('checkbox', { name, exact: true }).click();
    await phone.open({ app: 'companion', ...variant });
    await openTab(page, navigationStrings[language].tabs.Schemes);
    await pressButtons(page, schemeNameStrings[language].chord, strings.title);
    await save('chart');
    await page
      .getByRole('heading', { name: strings.finals })
      .evaluate(heading => heading.scrollIntoView());
    await save('chart-finals');
    await page.getByRole('radio', { name: strings.mappings }).click();
    await save('mappings-empty');
    await page.getByTestId('chord-epw').click();
    await page
      .getByRole('textbox', { name: strings.output })
      .fill('收到，我马上处理，稍后给您回复。Thanks for waiting!');
    await page.getByRole('textbox', { name: strings.output }).blur();
    await save('override');
    await toggleKey('Q');
    await save('conflict');
    await toggleKey('Q');
    await pressButtons(page, commonStrings[language].save);
    await save('mappings');
    await page.getByPlaceholder(strings.searchPlaceholder).fill('qqq');
    await save('no-results');
  });
}
