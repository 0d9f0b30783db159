import Joi from 'joi';
import type { LayoutKey } from './models';
import { createLineSchema } from './textSchemas';

export type KeyContent = Pick<LayoutKey, 'label' | 'output' | 'swipeOutput'>;

/** In graphemes. */
export const KEY_LENGTH_LIMITS = { label: 4, output: 40, swipeOutput: 4 };

/** Its messages are error codes: `required`, `tooLong` and `lineBreak`. */
export const keyContentSchema = Joi.object<KeyContent>({
  label: createLineSchema(KEY_LENGTH_LIMITS.label).required(),
  output: createLineSchema(KEY_LENGTH_LIMITS.output).required(),
  swipeOutput: createLineSchema(KEY_LENGTH_LIMITS.swipeOutput)
    .required()
    .allow(''),
}).messages({
  'string.empty': 'required',
  'string.max': 'tooLong',
  'string.pattern.invert.base': 'lineBreak',
});
