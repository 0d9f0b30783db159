import type { Language } from '../services/Environment';

export type StringTable<Strings> = Record<Language, Strings>;

/** The English table defines the shape, so a missing or extra translation is a type error. */
export function defineStrings<Strings>(table: {
  en: Strings;
  'zh-Hans': NoInfer<Strings>;
  'zh-Hant': NoInfer<Strings>;
}): StringTable<Strings> {
  return table;
}
