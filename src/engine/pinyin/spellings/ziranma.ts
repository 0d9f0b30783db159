import { labelSyllables, separateSyllables, type Notation } from '../Notation';
import { listSpellings } from './fullPinyin';
import type { ListFuzzySyllables } from './fuzzySyllables';
import type { Spelling } from './Spelling';
import { splitSyllable } from './syllables';

const INITIAL_KEYS: Readonly<Record<string, string>> = {
  zh: 'v',
  ch: 'i',
  sh: 'u',
};

// prettier-ignore
const FINAL_KEYS: Readonly<Record<string, string>> = {
  iu: 'q', ia: 'w', ua: 'w', uan: 'r', van: 'r', ue: 't', ve: 't', ing: 'y', uai: 'y', uo: 'o', un: 'p',
  iong: 's', ong: 's', iang: 'd', uang: 'd', en: 'f', eng: 'g', ang: 'h', an: 'j', ao: 'k', ai: 'l',
  ei: 'z', ie: 'x', iao: 'c', ui: 'v', ou: 'b', in: 'n', ian: 'm',
};

/** Returns the two-key Ziranma (自然码) codes of `syllable`, the usual one first. */
export function getZiranmaCodes(syllable: string): string[] {
  const { initial, final } = splitSyllable(syllable);
  const code =
    (INITIAL_KEYS[initial] ?? syllable[0]) + (FINAL_KEYS[final] ?? final[0]);
  if (syllable === 'er') {
    return [syllable];
  }
  if (initial === '' && final.length === 2) {
    return [syllable, code];
  }
  return /^[jqxy]u$/.test(syllable) ? [code, `${initial}v`] : [code];
}

export function listZiranmaSpellings(
  listFuzzySyllables: ListFuzzySyllables,
): Spelling[] {
  return listSpellings(
    getZiranmaCodes,
    syllable => [getZiranmaCodes(syllable)[0][0]],
    listFuzzySyllables,
  );
}

function labelInitialKey(key: string): string {
  return (
    Object.keys(INITIAL_KEYS).find(initial => INITIAL_KEYS[initial] === key) ??
    key
  );
}

/** Shows each code as the full Pinyin that it spells. */
export function createZiranmaNotation(
  listFuzzySyllables: ListFuzzySyllables,
): Notation {
  const labelSyllable = (syllable: string, keys: string) => {
    if (keys.length === 1) {
      return [labelInitialKey(keys)];
    }
    const typedSyllable =
      listFuzzySyllables(syllable).find(fuzzy =>
        getZiranmaCodes(fuzzy).includes(keys),
      ) ?? syllable;
    const length = typedSyllable[1] === 'h' ? 2 : 1;
    return [typedSyllable.slice(0, length), typedSyllable.slice(length)];
  };
  return {
    describeInput: ({ keys }, reading) => ({
      keyLabels: separateSyllables(
        labelSyllables(keys, reading, labelSyllable),
        keys,
        reading,
      ),
      rawText: keys,
      spellingChoices: [],
    }),
  };
}
