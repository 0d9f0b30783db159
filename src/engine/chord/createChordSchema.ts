import Joi from 'joi';
import { createLineSchema } from '../../storage/textSchemas';
import { checkChordKeys } from './checkChordKeys';
import { MAX_CHORD_OUTPUT_LENGTH } from './chordOutput';
import type { Chord } from './listSchemeChords';

/**
 * The rules of a user's chord beside `otherChords`, for the companion app. Its messages are error codes: a
 * `ChordKeysError`, `required`, `tooLong` or `lineBreak`.
 */
export function createChordSchema(
  otherChords: readonly Chord[],
): Joi.ObjectSchema<Chord> {
  return Joi.object<Chord>({
    keys: Joi.array()
      .required()
      .items(Joi.string())
      .unique()
      .custom((keys: string[], helpers) => {
        const error = checkChordKeys(keys, otherChords);
        return error === null ? keys : helpers.message({ custom: error });
      }),
    output: createLineSchema(MAX_CHORD_OUTPUT_LENGTH).required(),
  }).messages({
    'string.empty': 'required',
    'string.max': 'tooLong',
    'string.pattern.invert.base': 'lineBreak',
  });
}
