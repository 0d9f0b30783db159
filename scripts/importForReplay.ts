import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';

import { ZipArchiveReader } from '../dev/standIns/ZipArchiveReader';
import { ImportError, getImportFailure } from '../src/importer/ImportError';
import { importFile } from '../src/importer/importFile';
import {
  groupOmissions,
  type ImportResult,
} from '../src/importer/ImportResult';
import type { ImportServices } from '../src/importer/ImportServices';
import { ImportTask } from '../src/importer/ImportTask';
import { FILE_LIMIT_BYTES } from '../src/importer/limits';
import type { LineReport } from '../src/importer/LineReport';
import { LexiconCatalog } from '../src/lexicon/LexiconCatalog';
import { getImportFailureMessage } from '../src/localization/importFailureStrings';
import { importStrings } from '../src/localization/importStrings';
import type { Scheduler } from '../src/services/Scheduler';
import type { NodePhone } from './support/createNodePhone';

const strings = importStrings.en;
const MAX_PRINTED_LINE_COUNT = 50;

/** The importer only asks for a delay of 0, for which Node's timers would idle a millisecond. */
const immediateScheduler: Scheduler = {
  getTime: Date.now,
  startTimer(callback) {
    const timer = setImmediate(callback);
    return () => clearImmediate(timer);
  },
};

export function createImportServices({
  device,
  host,
  appStorage,
  mappedFiles,
}: NodePhone): ImportServices {
  return {
    ...device.app,
    scheduler: immediateScheduler,
    environment: host,
    fileSystem: device.fileSystem,
    archiveReader: new ZipArchiveReader(device.fileSystem),
    lexicons: new LexiconCatalog(mappedFiles),
    schemes: appStorage.schemes,
  };
}

function describeLines({ skippedCount, lines }: LineReport): string[] {
  const descriptions = lines
    .slice(0, MAX_PRINTED_LINE_COUNT)
    .map(
      ({ fileName, lineNumber, reason }) =>
        `  ${strings.lineLocation(fileName, lineNumber)}: ${strings.skipReasons[reason]}`,
    );
  const remainingCount = skippedCount - descriptions.length;
  return remainingCount > 0
    ? [...descriptions, `  ${strings.moreLines(remainingCount)}`]
    : descriptions;
}

function describeResult({
  schemes,
  lineReport,
  omissions,
}: ImportResult): string[] {
  return [
    ...schemes.map(
      ({ name, importDetails }) =>
        `${strings.imported(name)}: ${strings.entryCount(importDetails?.entryCount ?? 0)}`,
    ),
    ...(lineReport.skippedCount > 0
      ? [strings.skippedLineCount(lineReport.skippedCount)]
      : []),
    ...describeLines(lineReport),
    ...groupOmissions(omissions).map(
      ({ kind, names }) =>
        `${strings.omissionKinds[kind]} (${names.join(strings.listSeparator)})`,
    ),
  ];
}

/** Prints the summary on standard error. A rejection throws an `Error` with the user's message. */
export async function importForReplay(
  phone: NodePhone,
  filePath: string,
  schemaId?: string,
): Promise<{ schemeId: string }> {
  const services = createImportServices(phone);
  const file = {
    name: basename(filePath),
    path: `${services.directories.temporary}/picked`,
  };
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    throw new Error(
      `--import ${filePath} is not a file; expected a ZIP file or a text dictionary`,
    );
  }
  try {
    // The simulated disk is memory, so an oversized file is refused before it is copied there.
    if (stats.size >= FILE_LIMIT_BYTES) {
      throw new ImportError('fileTooLarge');
    }
    phone.device.fileSystem.writeFile(file.path, readFileSync(filePath));
    const result = await importFile(
      ImportTask.start(services.scheduler),
      services,
      file,
      async choices => [schemaId ?? choices[0].id],
    );
    console.error(describeResult(result).join('\n'));
    return { schemeId: result.schemes[0].id };
  } catch (error) {
    const failure = getImportFailure(error);
    const lines = failure.lineReport ? describeLines(failure.lineReport) : [];
    throw new Error(
      [getImportFailureMessage(failure, 'en'), ...lines].join('\n'),
      { cause: error },
    );
  }
}
