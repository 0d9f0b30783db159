export type StorageErrorReason =
  'damaged' | 'newer' | 'locked' | 'diskFull' | 'unavailable';

export class StorageError extends Error {
  constructor(
    readonly reason: StorageErrorReason,
    message: string,
  ) {
    super(message);
    this.name = 'StorageError';
  }
}

/** Drivers report no result codes, so the reason comes from the text of `sqlite3_errstr`. */
const REASON_BY_MESSAGE: [string, StorageErrorReason][] = [
  ['database disk image is malformed', 'damaged'],
  ['malformed database schema', 'damaged'],
  ['file is not a database', 'damaged'],
  ['database is locked', 'locked'],
  ['database or disk is full', 'diskFull'],
];

export function toStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) {
    return error;
  }
  const message = error instanceof Error ? error.message : String(error);
  const match = REASON_BY_MESSAGE.find(([text]) => message.includes(text));
  return new StorageError(match?.[1] ?? 'unavailable', message);
}
