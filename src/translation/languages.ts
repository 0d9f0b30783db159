import type { LanguagePair } from '../services/Translator';

/** The languages of the systems' on-device translation. A device may support fewer. */
export const TRANSLATION_LANGUAGES = [
  'zh-Hans',
  'zh-Hant',
  'en',
  'ja',
  'ko',
  'fr',
  'de',
  'es',
  'it',
  'pt',
  'ru',
  'ar',
  'hi',
  'id',
  'nl',
  'pl',
  'th',
  'tr',
  'uk',
  'vi',
] as const;

export type TranslationLanguage = (typeof TRANSLATION_LANGUAGES)[number];

/** Both systems report pairs only, so a language's state is that of its pair with English, or with Chinese for English. */
export function getReferencePair(language: string): LanguagePair {
  return { source: language, target: language === 'en' ? 'zh-Hans' : 'en' };
}

export function swapLanguages({ source, target }: LanguagePair): LanguagePair {
  return { source: target, target: source };
}

/** Choosing the language of the other side swaps the pair, so its sides always differ. */
export function replaceLanguage(
  pair: LanguagePair,
  side: keyof LanguagePair,
  language: string,
): LanguagePair {
  const swapped = swapLanguages(pair);
  return swapped[side] === language ? swapped : { ...pair, [side]: language };
}
