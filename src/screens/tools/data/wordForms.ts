import Joi from 'joi';
import { getWordCode } from '../../../engine/english/englishFormat';
import { PINYIN_SYLLABLES } from '../../../engine/pinyin/spellings/syllables';
import type { UserPhrase } from '../../../storage/models';
import type { WordUse } from '../../../storage/repositories';
import { USER_PHRASE_SCHEMAS } from '../../../storage/textSchemas';

export type PhraseForm = Omit<UserPhrase, 'id'>;
export type LearnedWordForm = Omit<WordUse, 'isSelected'>;

/** The messages of this file's schemas. */
export type WordFormError =
  | 'required'
  | 'tooLong'
  | 'lineBreak'
  | 'notLetters'
  | 'duplicate'
  | 'notChineseWord'
  | 'notEnglishWord'
  | 'notPinyin'
  | 'notWubi';

export const MAX_WORD_LENGTH = 24;

const MESSAGES = {
  'string.empty': 'required',
  'string.max': 'tooLong',
  'string.pattern.invert.base': 'lineBreak',
  'string.pattern.base': 'notLetters',
  'string.pattern.name': '{#name}',
  'any.invalid': '{#code}',
};

export function createPhraseSchema(otherPhrases: readonly PhraseForm[]) {
  return Joi.object<PhraseForm>({
    text: USER_PHRASE_SCHEMAS.text,
    code: USER_PHRASE_SCHEMAS.code.custom((code: string, helpers) => {
      const { text }: PhraseForm = helpers.state.ancestors[0];
      return otherPhrases.some(
        other => other.code === code && other.text === text,
      )
        ? helpers.error('any.invalid', { code: 'duplicate' })
        : code;
    }),
  }).messages(MESSAGES);
}

const pinyinCodeSchema = Joi.string()
  .trim()
  .lowercase()
  .custom((code: string, helpers) => {
    const { text }: LearnedWordForm = helpers.state.ancestors[0];
    const syllables = code
      .replace(/ü/g, 'v')
      .replace(/([ln])ue/g, '$1ve')
      .split(/[\s'’]+/);
    return syllables.length === Array.from(text).length &&
      syllables.every(syllable => PINYIN_SYLLABLES.includes(syllable))
      ? syllables.join(' ')
      : helpers.error('any.invalid', { code: 'notPinyin' });
  });

const wordSchema = Joi.string().trim().max(MAX_WORD_LENGTH);

export const learnedWordSchema = Joi.object<LearnedWordForm>({
  codeSpace: Joi.valid('pinyin', 'wubi86', 'english'),
  text: Joi.when('codeSpace', {
    is: 'english',
    then: wordSchema.pattern(/^[a-z]+(['’][a-z]+)*$/i, 'notEnglishWord'),
    otherwise: wordSchema.pattern(/^\p{Script=Han}+$/u, 'notChineseWord'),
  }),
  code: Joi.when('codeSpace', {
    switch: [
      { is: 'pinyin', then: pinyinCodeSchema },
      {
        is: 'wubi86',
        then: Joi.string()
          .trim()
          .lowercase()
          .pattern(/^[a-y]{4}$/, 'notWubi'),
      },
    ],
    otherwise: Joi.any().custom((_code, helpers) =>
      getWordCode(helpers.state.ancestors[0].text),
    ),
  }),
}).messages(MESSAGES);
