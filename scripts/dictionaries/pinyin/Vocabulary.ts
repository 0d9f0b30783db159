import { pinyin } from 'pinyin-pro';
import { FIRST_WORD_ID } from '../../../src/engine/pinyin/modelFormat';
import { PINYIN_SYLLABLES } from '../../../src/engine/pinyin/spellings/syllables';

const BOUNDARY_MARKS = ['，', '。', '？', '！'];
export const BOUNDARY_MARK_IDS = BOUNDARY_MARKS.map(
  (_, index) => FIRST_WORD_ID + index,
);

const HAN_WORD_PATTERN = /^\p{Script=Han}+$/u;
const SYLLABLES = new Set(PINYIN_SYLLABLES);

/** Numbers the texts that can be typed. These ids serve the compiler only; the file has its own. */
export class Vocabulary {
  readonly texts: string[] = [];
  /** By id: the probability of each code, given the text. */
  readonly readings: Map<string, number>[] = [];
  private readonly ids = new Map<string, number>();
  /** OpenCC keeps 麽 as a Simplified form, but the sources use it only as a variant of 么. */
  private readonly traditionalCharacters = new Set(['麽']);

  /** `traditionalTable` is OpenCC's `TSCharacters.txt`. */
  constructor(traditionalTable: string) {
    for (const line of traditionalTable.split('\n')) {
      const [character, ...simplifiedForms] = line.split(/\s/);
      if (!simplifiedForms.includes(character)) {
        this.traditionalCharacters.add(character);
      }
    }
    ['<unk>', '<boundary>', ...BOUNDARY_MARKS].forEach(text =>
      this.addText(text),
    );
  }

  findId(text: string): number | undefined {
    return this.ids.get(text);
  }

  isTraditional(text: string): boolean {
    return [...text].some(character =>
      this.traditionalCharacters.has(character),
    );
  }

  /** Adds rows of `text pin'yin [log10 probability]`. A later dictionary overrides an earlier one's probability. */
  addDictionary(dictionary: string): void {
    for (const line of dictionary.split('\n').filter(Boolean)) {
      const [text, code, logProbability = '0'] = line.split(/\s/);
      this.addReading(text, code.split("'"), 10 ** Number(logProbability));
    }
  }

  /** Adds `text` with a generated reading, unless a dictionary has it. */
  addWordWithoutReading(text: string): void {
    if (!this.ids.has(text)) {
      const syllables = pinyin(text, {
        toneType: 'none',
        type: 'array',
        v: true,
      });
      this.addReading(text, syllables, 1);
    }
  }

  private addReading(
    text: string,
    syllables: string[],
    probability: number,
  ): void {
    // Traditional characters stay, so that every character can be typed; Traditional variants of words do not.
    const isTraditionalWord = syllables.length > 1 && this.isTraditional(text);
    if (
      HAN_WORD_PATTERN.test(text) &&
      !isTraditionalWord &&
      syllables.every(syllable => SYLLABLES.has(syllable))
    ) {
      const id = this.ids.get(text) ?? this.addText(text);
      this.readings[id].set(syllables.join(' '), probability);
    }
  }

  private addText(text: string): number {
    this.ids.set(text, this.texts.length);
    this.readings.push(new Map());
    return this.texts.push(text) - 1;
  }
}
