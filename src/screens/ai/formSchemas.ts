import Joi from 'joi';
import {
  API_KEY_PATTERN,
  isSameHost,
  type ProviderInput,
} from '../../ai/providerCredentials';
import { parseProviderUrl } from '../../ai/providerUrl';
import {
  MAX_PRESET_INSTRUCTION_LENGTH,
  MAX_PRESET_NAME_LENGTH,
} from '../../storage/limits';
import type { AiProvider } from '../../storage/models';
import { createTextSchema } from '../../storage/textSchemas';

// An error's message is a code that `useFieldErrorFormat` translates.

export const MAX_PROVIDER_NAME_LENGTH = 40;
const MAX_MODEL_LENGTH = 200;
const MAX_API_KEY_LENGTH = 4000;

export interface PresetInput {
  name: string;
  instruction: string;
}

const ERROR_CODES = {
  'string.empty': 'required',
  'string.max': 'tooLong',
  'string.pattern.base': 'invalidKey',
};

const baseUrlSchema = Joi.string()
  .trim()
  .custom((url: string, helpers) => {
    if (parseProviderUrl(url) !== null) {
      return url;
    }
    return helpers.message({
      custom: /^https:\/\//i.test(url) ? 'invalidUrl' : 'notHttps',
    });
  });

/** The key may stay empty only while the host is that of the `saved` provider. */
export function createProviderSchema(saved: AiProvider | null) {
  const savedHostUrl = Joi.string().custom((url: string, helpers) =>
    isSameHost(saved, url) ? url : helpers.error('any.invalid'),
  );
  return Joi.object<ProviderInput>({
    name: createTextSchema(MAX_PROVIDER_NAME_LENGTH),
    baseUrl: baseUrlSchema,
    model: createTextSchema(MAX_MODEL_LENGTH),
    apiKey: createTextSchema(MAX_API_KEY_LENGTH)
      .pattern(API_KEY_PATTERN)
      .when('baseUrl', { is: savedHostUrl, then: Joi.allow('') }),
  }).messages(ERROR_CODES);
}

export const presetSchema = Joi.object<PresetInput>({
  name: createTextSchema(MAX_PRESET_NAME_LENGTH),
  instruction: createTextSchema(MAX_PRESET_INSTRUCTION_LENGTH),
}).messages(ERROR_CODES);
