import { addDays } from '../statistics/localDates';
import type { DailyCount } from '../storage/activity/activityTables';
import { MAX_LEARNED_TEXT_LENGTH } from '../storage/limits';
import type { LearnedAssociation, LearnedWord } from '../storage/models';
import { CONTROL_CHARACTER } from '../storage/textSchemas';
import { isIntegerBetween, isRecord } from '../storage/valueChecks';

// A backup holds up to 100,000 of these rows, too many for a joi schema each.

/** 1 January 2200. */
export const MAX_TIMESTAMP = 7_258_118_400_000;
const MAX_COUNT = 1e9;
const MAX_CODE_LENGTH = 7 * MAX_LEARNED_TEXT_LENGTH;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;

function isLine(value: unknown, maxLength = MAX_LEARNED_TEXT_LENGTH): boolean {
  return (
    typeof value === 'string' &&
    value !== '' &&
    value.length <= maxLength &&
    !CONTROL_CHARACTER.test(value)
  );
}

export function isLearnedWord(row: unknown): row is LearnedWord {
  return (
    isRecord(row) &&
    isLine(row.codeSpace) &&
    isLine(row.code, MAX_CODE_LENGTH) &&
    isLine(row.text) &&
    isIntegerBetween(row.count, 1, MAX_COUNT) &&
    isIntegerBetween(row.lastUsed, 0, MAX_TIMESTAMP) &&
    isIntegerBetween(row.lastSelected, 0, MAX_TIMESTAMP)
  );
}

export function isLearnedAssociation(row: unknown): row is LearnedAssociation {
  return (
    isRecord(row) &&
    isLine(row.previous) &&
    isLine(row.next) &&
    isIntegerBetween(row.count, 1, MAX_COUNT) &&
    isIntegerBetween(row.lastUsed, 0, MAX_TIMESTAMP)
  );
}

export function isDailyCount(row: unknown): row is DailyCount {
  return (
    isRecord(row) &&
    typeof row.date === 'string' &&
    DATE_PATTERN.test(row.date) &&
    !Number.isNaN(Date.parse(row.date)) &&
    // Date arithmetic turns an impossible date, such as 30 February, into another.
    addDays(row.date, 0) === row.date &&
    isLine(row.schemeId) &&
    isIntegerBetween(row.characterCount, 1, MAX_COUNT)
  );
}
