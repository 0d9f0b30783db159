import { APP_COLORS, type AppColors } from '../../src/styles/colors';
import { getContrastRatio } from '../support/getContrastRatio';

type ColorName = Exclude<keyof AppColors, 'accents'>;

const MIN_CONTRAST_RATIO = 4.5;
const SURFACES: ColorName[] = ['page', 'card', 'controlFill', 'primaryTint'];
const BACKGROUNDS_BY_TEXT: [ColorName, ColorName[]][] = [
  ['text', SURFACES],
  ['secondaryText', SURFACES],
  ['primaryText', SURFACES],
  ['successText', SURFACES],
  ['warningText', SURFACES],
  ['errorText', SURFACES],
  ['onPrimaryFill', ['primaryFill', 'errorFill']],
  ['onToast', ['toast']],
  ['toastError', ['toast']],
  ['toastAction', ['toast']],
];

describe.each(Object.entries(APP_COLORS))('%s', (_colorScheme, colors) => {
  test.each(BACKGROUNDS_BY_TEXT)('%s is legible on %j', (text, backgrounds) => {
    const ratios = backgrounds.map(background =>
      getContrastRatio(colors[text], colors[background]),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test.each(Object.entries(colors.accents))(
    'the %s tint carries its own and the body text',
    (_accent, { text, tint }) => {
      const ratios = [text, colors.text].map(color =>
        getContrastRatio(color, tint),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});
