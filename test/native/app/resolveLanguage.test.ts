import { resolveLanguage } from '../../../src/native/app/resolveLanguage';

function parseLocale(tag: string) {
  const { language, script, region } = new Intl.Locale(tag);
  return { languageCode: language, scriptCode: script, countryCode: region! };
}

test.each([
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-Hant-US'], 'zh-Hant'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-TW'], 'zh-Hant'],
  [['en-US', 'zh-CN'], 'en'],
  [['ja-JP', 'zh-HK'], 'zh-Hant'],
  [['fr-FR'], 'en'],
  [[], 'en'],
])('%j gives %s', (tags, expected) => {
  expect(resolveLanguage(tags.map(parseLocale))).toBe(expected);
});
