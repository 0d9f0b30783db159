import type { OpenOptions } from './phone';

/** Light and dark, English and Chinese, at 390 and 320 pt, and one landscape in Traditional Chinese. */
export const SCREEN_VARIANTS = [
  ...(['en', 'zh-Hans'] as const).flatMap(language =>
    (['light', 'dark'] as const).flatMap(colorScheme => [
      { language, colorScheme, width: 390, height: 844 },
      { language, colorScheme, width: 320, height: 568 },
    ]),
  ),
  { language: 'zh-Hant', colorScheme: 'light', width: 844, height: 390 },
] satisfies OpenOptions[];
