import type { Scheme } from '../storage/models';
import type { LineReport } from './LineReport';

/** In the order in which a result lists them. */
const OMISSION_KINDS = [
  'stockDictionary',
  'stockVocabulary',
  'missingReference',
  'invalidRule',
  'lua',
  'component',
  'grammarModel',
] as const;

type OmissionKind = (typeof OMISSION_KINDS)[number];

/** A part of a schema that was skipped, or for which a built-in part stands in. */
export interface Omission {
  kind: OmissionKind;
  name: string;
}

export interface ImportResult {
  schemes: Scheme[];
  lineReport: LineReport;
  omissions: Omission[];
}

export function groupOmissions(omissions: readonly Omission[]) {
  return OMISSION_KINDS.map(kind => ({
    kind,
    names: [
      ...new Set(
        omissions
          .filter(omission => omission.kind === kind)
          .map(({ name }) => name),
      ),
    ],
  })).filter(({ names }) => names.length > 0);
}
