import type { Language } from '../services/Environment';
import type { BuiltinSchemeId, Scheme } from '../storage/models';
import { defineStrings } from './defineStrings';

export const schemeNameStrings = defineStrings<Record<BuiltinSchemeId, string>>(
  {
    en: {
      pinyin: 'Full Pinyin',
      t9: 'Nine-key Pinyin',
      doublePinyin: 'Ziranma',
      wubi86: 'Wubi 86',
      wubiPinyin: 'Wubi + Pinyin',
      english: 'English',
      chord: 'Slide chords',
    },
    'zh-Hans': {
      pinyin: '全拼',
      t9: '九键拼音',
      doublePinyin: '自然码双拼',
      wubi86: '五笔 86',
      wubiPinyin: '五笔拼音',
      english: '英文',
      chord: '滑动并击',
    },
    'zh-Hant': {
      pinyin: '全拼',
      t9: '九鍵拼音',
      doublePinyin: '自然碼雙拼',
      wubi86: '五筆 86',
      wubiPinyin: '五筆拼音',
      english: '英文',
      chord: '滑動並擊',
    },
  },
);

export function getSchemeName(scheme: Scheme, language: Language): string {
  return scheme.kind === 'imported'
    ? scheme.name
    : schemeNameStrings[language][scheme.kind];
}
