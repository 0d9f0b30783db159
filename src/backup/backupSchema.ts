import Joi from 'joi';
import { createChordSchema } from '../engine/chord/createChordSchema';
import { BUILTIN_SCHEMES } from '../storage/builtinSchemes';
import { keyContentSchema } from '../storage/keyContentSchema';
import {
  MAX_LEARNED_ROW_COUNT,
  MAX_PRESET_INSTRUCTION_LENGTH,
  MAX_PRESET_NAME_LENGTH,
} from '../storage/limits';
import { FUZZY_PAIRS, LAYOUT_IDS, STARTER_PRESET_IDS } from '../storage/models';
import {
  isValidSetting,
  SETTING_NAMES,
} from '../storage/settingsFiles/isValidSetting';
import {
  createLineSchema,
  createTextSchema,
  USER_PHRASE_SCHEMAS,
} from '../storage/textSchemas';
import type { UserData } from '../storage/userData';
import {
  isDailyCount,
  isLearnedAssociation,
  isLearnedWord,
  MAX_TIMESTAMP,
} from './activityRows';

export const BACKUP_FORMAT = 'tuiqiao-backup';
export const BACKUP_VERSION = 1;

const MAX_ID_LENGTH = 100;
const MAX_GRID_INDEX = 20;
/** Far above what the app's forms are used for; it bounds the time that an invalid file takes. */
const MAX_ENTRY_COUNT = 20_000;
const MAX_DAILY_COUNT_ROWS = 500_000;

export interface Backup extends UserData {
  format: typeof BACKUP_FORMAT;
  version: typeof BACKUP_VERSION;
  createdAt: number;
}

function createCheckSchema<Value>(
  schema: Joi.Schema,
  isValid: (value: Value) => boolean,
): Joi.Schema {
  return schema.custom((value, helpers) =>
    isValid(value) ? value : helpers.error('any.invalid'),
  );
}

function createListSchema(
  itemSchema: Joi.Schema,
  maxLength = MAX_ENTRY_COUNT,
): Joi.ArraySchema {
  return Joi.array().max(maxLength).items(itemSchema.optional());
}

function createRowsSchema(
  isRow: (row: unknown) => boolean,
  maxLength: number,
): Joi.Schema {
  return createCheckSchema<unknown[]>(Joi.array().max(maxLength), rows =>
    rows.every(isRow),
  );
}

const idSchema = createLineSchema(MAX_ID_LENGTH);
const gridIndexSchema = Joi.number().integer().min(0).max(MAX_GRID_INDEX);

const settingsSchema = Joi.object(
  Object.fromEntries(
    SETTING_NAMES.map(name => [
      name,
      createCheckSchema(Joi.any().optional(), value =>
        isValidSetting(name, value),
      ),
    ]),
  ),
);

const schemeSchema = Joi.object({
  id: Joi.valid(...BUILTIN_SCHEMES.map(scheme => scheme.id)),
  active: Joi.boolean(),
  autoCommitUnique: Joi.boolean(),
  zLookup: Joi.boolean(),
  correctsTypos: Joi.boolean(),
  fuzzyPairs: createListSchema(Joi.valid(...FUZZY_PAIRS), FUZZY_PAIRS.length),
  layoutId: Joi.valid(...LAYOUT_IDS),
});

const layoutSchema = Joi.object({
  id: Joi.valid(...LAYOUT_IDS),
  keys: createListSchema(
    keyContentSchema.append({ row: gridIndexSchema, col: gridIndexSchema }),
    MAX_GRID_INDEX ** 2,
  ),
});

const chordMappingSchema = createChordSchema([]).append({ schemeId: idSchema });

function createPresetTextSchema(maxLength: number): Joi.Schema {
  return createTextSchema(maxLength).when('id', {
    is: Joi.valid(...STARTER_PRESET_IDS),
    then: Joi.allow(null),
  });
}

const presetSchema = Joi.object({
  id: idSchema,
  name: createPresetTextSchema(MAX_PRESET_NAME_LENGTH),
  instruction: createPresetTextSchema(MAX_PRESET_INSTRUCTION_LENGTH),
});

export const backupSchema = Joi.object<Backup>({
  format: Joi.valid(BACKUP_FORMAT),
  version: Joi.valid(BACKUP_VERSION),
  createdAt: Joi.number().integer().min(0).max(MAX_TIMESTAMP),
  settings: settingsSchema,
  builtinSchemes: createListSchema(schemeSchema, BUILTIN_SCHEMES.length),
  layouts: createListSchema(layoutSchema, LAYOUT_IDS.length),
  chordMappings: createListSchema(chordMappingSchema),
  userPhrases: createListSchema(Joi.object(USER_PHRASE_SCHEMAS)),
  presets: createListSchema(presetSchema),
  learnedWords: createRowsSchema(isLearnedWord, MAX_LEARNED_ROW_COUNT),
  learnedAssociations: createRowsSchema(
    isLearnedAssociation,
    MAX_LEARNED_ROW_COUNT,
  ),
  dailyCounts: createRowsSchema(isDailyCount, MAX_DAILY_COUNT_ROWS),
}).preferences({ presence: 'required' });
