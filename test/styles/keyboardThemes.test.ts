import type { KeyboardPalette } from '../../src/styles/KeyboardPalette';
import { KEYBOARD_THEMES } from '../../src/styles/keyboardThemes';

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

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors: [string, string]): number {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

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
