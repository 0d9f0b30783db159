import { findPinyinWord } from '../../../engine/pinyin/pinyinLexicon';
import { createScriptConverter } from '../../../engine/script/createScriptConverter';
import { getWubiCode } from '../../../engine/table/wubiCodes';
import type { LexiconCatalog } from '../../../lexicon/LexiconCatalog';
import { MAX_PHRASE_CODE_LENGTH } from '../../../storage/limits';

const HAN_CHARACTERS = /\p{Script=Han}/gu;
const MAX_WORD_LENGTH = 6;
const MAX_INITIAL_COUNT = 4;
/** Bounds the work for a long paste, which no code could spell anyway. */
const MAX_SPELLED_CHARACTER_COUNT = 64;

export interface CodeSuggestion {
  kind: 'pinyin' | 'initials' | 'wubi';
  code: string;
}

/** The dictionaries are in Simplified characters. */
function listSimplifiedCharacters(
  lexicons: LexiconCatalog,
  text: string,
): string[] {
  const characters =
    text.match(HAN_CHARACTERS)?.slice(0, MAX_SPELLED_CHARACTER_COUNT) ?? [];
  const converter = createScriptConverter(lexicons, {
    script: 'simplified',
    traditionalRegion: 'taiwan',
  });
  return Array.from(converter.convertWord(characters.join('')));
}

/**
 * The syllables of the Chinese characters in `text`, or none when one has no reading. The most probable split into
 * words decides between the readings of a character (银行 is `yin hang`, 行走 is `xing zou`).
 */
export function spellPinyin(lexicons: LexiconCatalog, text: string): string[] {
  const characters = listSimplifiedCharacters(lexicons, text);
  const bestPaths = [{ cost: 0, syllables: [] as string[] }];
  for (let end = 1; end <= characters.length; end++) {
    bestPaths[end] = { cost: Infinity, syllables: [] };
    for (let start = Math.max(0, end - MAX_WORD_LENGTH); start < end; start++) {
      const word = findPinyinWord(
        lexicons,
        characters.slice(start, end).join(''),
      );
      const { cost, syllables } = bestPaths[start];
      if (word !== null && cost + word.cost < bestPaths[end].cost) {
        bestPaths[end] = {
          cost: cost + word.cost,
          syllables: [...syllables, ...word.readings[0].split(' ')],
        };
      }
    }
  }
  return bestPaths[characters.length].syllables;
}

/** The Wubi code of the Chinese characters in `text`, or '' when there is none. */
export function spellWubi(lexicons: LexiconCatalog, text: string): string {
  const characters = text.match(HAN_CHARACTERS)?.join('');
  return (characters && getWubiCode(lexicons, characters)) ?? '';
}

export function suggestCodes(
  lexicons: LexiconCatalog,
  text: string,
): CodeSuggestion[] {
  const syllables = spellPinyin(lexicons, text);
  const initials = syllables
    .slice(0, MAX_INITIAL_COUNT)
    .map(syllable => syllable[0]);
  const suggestions: CodeSuggestion[] = [
    { kind: 'pinyin', code: syllables.join('') },
    { kind: 'initials', code: initials.length > 1 ? initials.join('') : '' },
    { kind: 'wubi', code: spellWubi(lexicons, text) },
  ];
  return suggestions.filter(
    ({ code }) => code !== '' && code.length <= MAX_PHRASE_CODE_LENGTH,
  );
}
