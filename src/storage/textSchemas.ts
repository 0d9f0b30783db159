import Joi from 'joi';
import { hasAtMostGraphemes } from './hasAtMostGraphemes';
import { MAX_PHRASE_CODE_LENGTH, MAX_PHRASE_TEXT_LENGTH } from './limits';

// Rules that the app's forms and the backup reader share. The keyboard bundle must not import this file.

/** On iOS an inserted line break presses Return, which may send a message. */
export const CONTROL_CHARACTER = /[\p{Cc}\u2028\u2029]/u;

/** Reports `string.max` past `maxLength` graphemes. */
export function createTextSchema(maxLength: number): Joi.StringSchema {
  return Joi.string()
    .trim()
    .custom((text: string, helpers) =>
      hasAtMostGraphemes(text, maxLength)
        ? text
        : helpers.error('string.max', { limit: maxLength }),
    );
}

/** Text that a key or a candidate inserts. Reports `string.pattern.invert.base` for a control character. */
export function createLineSchema(maxLength: number): Joi.StringSchema {
  return createTextSchema(maxLength).pattern(CONTROL_CHARACTER, {
    invert: true,
  });
}

export const USER_PHRASE_SCHEMAS = {
  text: createLineSchema(MAX_PHRASE_TEXT_LENGTH),
  code: Joi.string()
    .trim()
    .lowercase()
    .max(MAX_PHRASE_CODE_LENGTH)
    .pattern(/^[a-z]+$/),
};
