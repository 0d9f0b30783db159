export type PlatformName = 'ios' | 'android';

export type ColorScheme = 'light' | 'dark';

export type Language = 'en' | 'zh-Hans' | 'zh-Hant';

/** The system preferences that every view follows. */
export interface Environment {
  colorScheme: ColorScheme;
  language: Language;
  prefersReducedMotion: boolean;
}
