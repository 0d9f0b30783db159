import type { BuiltinSchemeId, LayoutId, Scheme } from '../../storage/models';

type SchemeOptionName =
  'autoCommitUnique' | 'zLookup' | 'correctsTypos' | 'fuzzyPairs';

interface SchemeCapabilities {
  /** The options that the scheme's engine reads. */
  optionNames: readonly SchemeOptionName[];
  layoutIds: readonly LayoutId[];
}

const LETTER_LAYOUT_IDS = ['standard', 'orthogonal'] as const;

const CAPABILITIES: Record<
  BuiltinSchemeId | 'phonetic' | 'table',
  SchemeCapabilities
> = {
  pinyin: {
    optionNames: ['correctsTypos', 'fuzzyPairs'],
    layoutIds: LETTER_LAYOUT_IDS,
  },
  t9: { optionNames: ['fuzzyPairs'], layoutIds: ['t9'] },
  doublePinyin: {
    optionNames: ['correctsTypos', 'fuzzyPairs'],
    layoutIds: LETTER_LAYOUT_IDS,
  },
  wubi86: {
    optionNames: ['autoCommitUnique', 'zLookup'],
    layoutIds: LETTER_LAYOUT_IDS,
  },
  wubiPinyin: {
    optionNames: ['autoCommitUnique', 'fuzzyPairs'],
    layoutIds: LETTER_LAYOUT_IDS,
  },
  english: { optionNames: ['correctsTypos'], layoutIds: LETTER_LAYOUT_IDS },
  chord: { optionNames: ['fuzzyPairs'], layoutIds: ['orthogonal'] },
  phonetic: { optionNames: [], layoutIds: LETTER_LAYOUT_IDS },
  table: { optionNames: ['autoCommitUnique'], layoutIds: LETTER_LAYOUT_IDS },
};

export type SchemeType = keyof typeof CAPABILITIES;

export function getSchemeType({ kind, importDetails }: Scheme): SchemeType {
  return kind === 'imported' ? (importDetails?.engineKind ?? 'table') : kind;
}

export function getSchemeCapabilities(scheme: Scheme): SchemeCapabilities {
  const capabilities = CAPABILITIES[getSchemeType(scheme)];
  // An imported nine-key scheme spells with digits, which the letter layouts lack.
  return scheme.layoutId === 't9'
    ? { ...capabilities, layoutIds: ['t9'] }
    : capabilities;
}
