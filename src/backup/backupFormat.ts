import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import type { UserData } from '../storage/userData';
import { isRecord } from '../storage/valueChecks';
import {
  isDailyCount,
  isLearnedAssociation,
  isLearnedWord,
} from './activityRows';
import { BackupError } from './BackupError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupSchema,
  type Backup,
} from './backupSchema';

const BYTE_ORDER_MARK = /^\ufeff/;
const OPENING_BRACE = 0x7b;
const MAX_ASCII_BYTE = 0x7f;

/** Leaves out any learned row that `decodeBackup` would refuse, so that one invalid row cannot make the file unreadable. */
export function encodeBackup(data: UserData, createdAt: number): Uint8Array {
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    ...data,
    learnedWords: data.learnedWords.filter(isLearnedWord),
    learnedAssociations: data.learnedAssociations.filter(isLearnedAssociation),
    dailyCounts: data.dailyCounts.filter(isDailyCount),
  };
  return utf8fromString(JSON.stringify(backup));
}

function decodeText(bytes: Uint8Array): string {
  try {
    return utf8toString(bytes).replace(BYTE_ORDER_MARK, '');
  } catch {
    // A complete backup ends in ASCII, so a last byte outside it belongs to a character that was cut.
    const isCutOff =
      bytes[0] === OPENING_BRACE && bytes[bytes.length - 1] > MAX_ASCII_BYTE;
    throw new BackupError(isCutOff ? 'incomplete' : 'notUtf8');
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError(
      text.includes(BACKUP_FORMAT) ? 'incomplete' : 'notBackup',
    );
  }
}

/** Throws a `BackupError` unless every value of the file is valid. */
export function decodeBackup(bytes: Uint8Array): Backup {
  if (bytes.length === 0) {
    throw new BackupError('empty');
  }
  const document = parseJson(decodeText(bytes));
  if (!isRecord(document) || document.format !== BACKUP_FORMAT) {
    throw new BackupError('notBackup');
  }
  if (
    typeof document.version === 'number' &&
    document.version > BACKUP_VERSION
  ) {
    throw new BackupError('newer');
  }
  const { error, value } = backupSchema.validate(document);
  if (error) {
    throw new BackupError('invalid', error.details[0].context?.label);
  }
  return value;
}
