import type { LineReport } from './LineReport';

export type ImportFailureCode =
  | 'cancelled'
  | 'storageFailed'
  | 'fileTooLarge'
  | 'unsupportedFormat'
  | 'loneRimeFile'
  | 'notUtf8'
  | 'lineTooLong'
  | 'noEntries'
  | 'emptyDictionary'
  | 'tooManyMalformedLines'
  | 'dictionaryTooLarge'
  | 'archiveUnreadable'
  | 'unpackedTooLarge'
  | 'tooManyArchiveEntries'
  | 'unsafePath'
  | 'nestedArchive'
  | 'noSchema'
  | 'unknownSchema'
  | 'noDictionary'
  | 'chordSchema'
  | 'missingFile'
  | 'misreadFileName'
  | 'invalidYaml'
  | 'invalidTableHeader'
  | 'configTooComplex'
  | 'includeCycle'
  | 'invalidRule'
  | 'unsafePattern'
  | 'algebraTooLarge'
  | 'noTypableCode';

export interface ImportFailure {
  code: ImportFailureCode;
  /** The file, path, reference, rule or schema at fault. Empty when the failure concerns the whole input. */
  subject: string;
  lineNumber?: number;
  lineReport?: LineReport;
}

export class ImportError extends Error {
  readonly failure: ImportFailure;

  constructor(
    code: ImportFailureCode,
    subject = '',
    details: Pick<ImportFailure, 'lineNumber' | 'lineReport'> = {},
  ) {
    super(`import failed: code ${code}, subject "${subject}"`);
    this.failure = { code, subject, ...details };
  }
}

/** Every fault of the input is an `ImportError`, so any other error comes from the file system or the database. */
export function getImportFailure(error: unknown): ImportFailure {
  if (error instanceof ImportError) {
    return error.failure;
  }
  const subject = error instanceof Error ? error.message : String(error);
  return { code: 'storageFailed', subject };
}
