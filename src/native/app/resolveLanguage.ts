import type { Locale } from 'react-native-localize';
import type { Language } from '../../services/Environment';

const TRADITIONAL_REGIONS = ['TW', 'HK', 'MO'];

type PreferredLocale = Pick<
  Locale,
  'languageCode' | 'scriptCode' | 'countryCode'
>;

/** `findBestLanguageTag` matches no script for `zh-TW` or `zh-CN`, which is how some Android versions report Chinese. */
export function resolveLanguage(locales: readonly PreferredLocale[]): Language {
  const locale = locales.find(
    ({ languageCode }) => languageCode === 'zh' || languageCode === 'en',
  );
  if (locale?.languageCode !== 'zh') {
    return 'en';
  }
  const isTraditional = locale.scriptCode
    ? locale.scriptCode === 'Hant'
    : TRADITIONAL_REGIONS.includes(locale.countryCode);
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}
