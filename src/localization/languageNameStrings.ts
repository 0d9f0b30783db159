import type { Language } from '../services/Environment';
import type { TranslationLanguage } from '../translation/languages';
import { defineStrings } from './defineStrings';

export const languageNameStrings = defineStrings<
  Record<TranslationLanguage, string>
>({
  en: {
    'zh-Hans': 'Chinese',
    'zh-Hant': 'Trad. Chinese',
    en: 'English',
    ja: 'Japanese',
    ko: 'Korean',
    fr: 'French',
    de: 'German',
    es: 'Spanish',
    it: 'Italian',
    pt: 'Portuguese',
    ru: 'Russian',
    ar: 'Arabic',
    hi: 'Hindi',
    id: 'Indonesian',
    nl: 'Dutch',
    pl: 'Polish',
    th: 'Thai',
    tr: 'Turkish',
    uk: 'Ukrainian',
    vi: 'Vietnamese',
  },
  'zh-Hans': {
    'zh-Hans': '简体中文',
    'zh-Hant': '繁体中文',
    en: '英语',
    ja: '日语',
    ko: '韩语',
    fr: '法语',
    de: '德语',
    es: '西班牙语',
    it: '意大利语',
    pt: '葡萄牙语',
    ru: '俄语',
    ar: '阿拉伯语',
    hi: '印地语',
    id: '印尼语',
    nl: '荷兰语',
    pl: '波兰语',
    th: '泰语',
    tr: '土耳其语',
    uk: '乌克兰语',
    vi: '越南语',
  },
  'zh-Hant': {
    'zh-Hans': '簡體中文',
    'zh-Hant': '繁體中文',
    en: '英文',
    ja: '日文',
    ko: '韓文',
    fr: '法文',
    de: '德文',
    es: '西班牙文',
    it: '義大利文',
    pt: '葡萄牙文',
    ru: '俄文',
    ar: '阿拉伯文',
    hi: '印地文',
    id: '印尼文',
    nl: '荷蘭文',
    pl: '波蘭文',
    th: '泰文',
    tr: '土耳其文',
    uk: '烏克蘭文',
    vi: '越南文',
  },
});

/** Returns `tag` itself for a language that the table lacks. */
export function getLanguageName(tag: string, language: Language): string {
  const names: Partial<Record<string, string>> = languageNameStrings[language];
  return names[tag] ?? tag;
}
