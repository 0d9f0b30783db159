import type { BuiltinSchemeId, Scheme, SchemeOptions } from './models';

export const DEFAULT_SCHEME_OPTIONS: SchemeOptions = {
  active: true,
  autoCommitUnique: false,
  zLookup: true,
  correctsTypos: true,
  fuzzyPairs: [],
  layoutId: 'standard',
};

function defineScheme(
  id: BuiltinSchemeId,
  name: string,
  options: Partial<SchemeOptions> = {},
): Scheme {
  return {
    ...DEFAULT_SCHEME_OPTIONS,
    ...options,
    id,
    name,
    kind: id,
    source: 'builtin',
    importDetails: null,
  };
}

/** The schemes of a fresh install, in display order. */
export const BUILTIN_SCHEMES: readonly Scheme[] = [
  defineScheme('pinyin', 'Full Pinyin'),
  defineScheme('t9', 'Nine-key Pinyin', { layoutId: 't9' }),
  defineScheme('doublePinyin', 'Ziranma', { active: false }),
  defineScheme('wubi86', 'Wubi 86'),
  defineScheme('wubiPinyin', 'Wubi + Pinyin', { active: false }),
  defineScheme('english', 'English'),
  defineScheme('chord', 'Slide chords', {
    active: false,
    layoutId: 'orthogonal',
  }),
];
