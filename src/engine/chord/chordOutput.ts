import { PINYIN_SYLLABLES } from '../pinyin/spellings/syllables';
import { getZiranmaCodes } from '../pinyin/spellings/ziranma';

/** In graphemes. */
export const MAX_CHORD_OUTPUT_LENGTH = 100;

/** Ziranma writes both `lo` and `luo` as `lo`; the later, more common syllable names the code. */
const SYLLABLES_BY_CODE = new Map(
  PINYIN_SYLLABLES.flatMap(syllable =>
    getZiranmaCodes(syllable).map(code => [code, syllable] as const),
  ),
);

/** Whether `output` composes a syllable. Any other output is inserted as it is. */
export function isChordCode(output: string): boolean {
  return SYLLABLES_BY_CODE.has(output);
}

/** The syllable or final as people write it: `nve` is nüe. */
export function formatSound(sound: string): string {
  return sound.replace('v', 'ü');
}

/** The syllable of a code, or else `output` itself. */
export function formatChordOutput(output: string): string {
  const syllable = SYLLABLES_BY_CODE.get(output);
  return syllable === undefined ? output : formatSound(syllable);
}

/** The code of a Pinyin syllable, or else `text` itself. */
export function parseChordOutput(text: string): string {
  const syllable = text.replace('ü', 'v');
  return PINYIN_SYLLABLES.includes(syllable)
    ? getZiranmaCodes(syllable)[0]
    : text;
}
