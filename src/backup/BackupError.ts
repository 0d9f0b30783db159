type BackupErrorCode =
  | 'empty'
  | 'tooLarge'
  | 'notUtf8'
  | 'notBackup'
  | 'incomplete'
  | 'newer'
  | 'invalid';

export class BackupError extends Error {
  /** `fieldPath` names the first invalid value, such as `userPhrases[3].code`. */
  constructor(
    readonly code: BackupErrorCode,
    readonly fieldPath = '',
  ) {
    super(`backup rejected: ${code} ${fieldPath}`.trim());
    this.name = 'BackupError';
  }
}
