import { emojiStrings } from '../../src/localization/emojiStrings';
import { test } from '../support/phone';
import { SCREEN_VARIANTS } from '../support/screenVariants';

for (const variant of SCREEN_VARIANTS) {
  const suffix = `${variant.language}-${variant.colorScheme}-${variant.width}`;
  const strings = emojiStrings[variant.language];

  test(`emoji ${suffix}`, async ({ phone }) => {
    const { keyboard } = phone;
    const save = (name: string) =>
      phone.saveScreenshot(`emoji/${name}.${suffix}`, keyboard);
    const pressButton = (name: string) =>
      keyboard.getByRole('button', { name, exact: true }).click();
    await phone.open(variant);
    await keyboard.getByTestId('shortcut-emoji').click();
    await save('panel');
    await keyboard.getByRole('tab', { name: strings.sections.people }).click();
    await pressButton(strings.skinTone);
    await save('skin-tones');
    await keyboard.getByRole('radio').nth(3).click();
    await pressButton(strings.searchEmoji);
    await save('search-empty');
    await phone.typeKeys('kaixin ');
    await save('search-results');
    await pressButton('😄');
    await phone.typeKeys('women ');
    await save('search-no-results');
    await pressButton(strings.endSearch);
    await save('recent');
  });
}
