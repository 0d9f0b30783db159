import type { KeyboardPalette } from '../../src/styles/KeyboardPalette';
import { KEYBOARD_THEMES } from '../../src/styles/keyboardThemes';
import { getContrastRatio } from '../support/getContrastRatio';

type ColorName = keyof KeyboardPalette;

const MIN_CONTRAST_RATIO = 4.5;

const BACKGROUNDS_BY_TEXT: [ColorName, ColorName[]][] = [
  [
    'text',
    [
      'background',
      'key',
      'functionKey',
      'panel',
      'panelFill',
      'accentTint',
      'resultFill',
    ],
  ],
  ['secondaryText', ['background', 'key', 'panel', 'panelFill', 'accentTint']],
  ['accentText', ['background', 'key', 'panel', 'panelFill', 'accentTint']],
  ['onAccentFill', ['accentFill']],
  ['resultText', ['resultFill']],
  ['errorText', ['background', 'panel', 'panelFill']],
];

describe.each(Object.entries(KEYBOARD_THEMES))('%s', (_themeId, palettes) => {
  test.each(Object.entries(palettes))(
    '%s text has a contrast of at least 4.5 on its backgrounds',
    (_colorScheme, palette) => {
      const failingPairs = BACKGROUNDS_BY_TEXT.flatMap(([text, backgrounds]) =>
        backgrounds
          .filter(
            background =>
              getContrastRatio(palette[text], palette[background]) <
              MIN_CONTRAST_RATIO,
          )
          .map(background => `${text} on ${background}`),
      );

      expect(failingPairs).toEqual([]);
    },
  );
});
