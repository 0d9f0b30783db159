import Joi from 'joi';
import { hasAtMostGraphemes } from './hasAtMostGraphemes';
import type { LayoutKey } from './models';

export type KeyContent = Pick<LayoutKey, 'label' | 'output' | 'swipeOutput'>;

/** In graphemes. */
export const KEY_LENGTH_LIMITS = { label: 4, output: 40, swipeOutput: 4 };

/** On iOS an inserted line break presses Return, which may send a message. */
const CONTROL_CHARACTER = /[\p{Cc}\u2028\u2029]/u;

function createTextSchema(maxLength: number): Joi.StringSchema {
  return Joi.string()
    .required()
    .trim()
    .pattern(CONTROL_CHARACTER, { invert: true })
    .custom((text: string, helpers) =>
      hasAtMostGraphemes(text, maxLength) ? text : helpers.error('string.max'),
    );
}

/** Its messages are error codes: `required`, `tooLong` and `lineBreak`. */
export const keyContentSchema = Joi.object<KeyContent>({
  label: createTextSchema(KEY_LENGTH_LIMITS.label),
  output: createTextSchema(KEY_LENGTH_LIMITS.output),
  swipeOutput: createTextSchema(KEY_LENGTH_LIMITS.swipeOutput).allow(''),
}).messages({
  'string.empty': 'required',
  'string.max': 'tooLong',
  'string.pattern.invert.base': 'lineBreak',
});
