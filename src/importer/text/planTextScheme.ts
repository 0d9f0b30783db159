import { ImportError } from '../ImportError';
import type { ImportTask } from '../ImportTask';
import type { SchemePlan } from '../SchemePlan';
import type { TextFile } from '../TextFile';
import { detectFormat } from './detectFormat';
import { readTextDictionary } from './readTextDictionary';

const PRINTABLE_KEYS = String.fromCharCode(
  ...Array.from({ length: 0x7e - 0x20 }, (_, index) => 0x21 + index),
);
const FILE_EXTENSION = /(?:\.dict)?\.[a-z]{1,4}$/i;

const MIN_SAMPLE_LINE_COUNT = 1000;
/** The first line of RTF, XML, HTML or JSON, many of whose other lines would parse as entries. */
const MARKUP_START =
  /^(?:\{\\rtf|<\?xml|<!doctype|<html|[[{]\s*$|\[?\{\s*"|\[\s*\{)/i;
const RIME_CONFIG_KEY = /^(?:schema|schema_list|patch):\s*(?:[#{[]|$)/;

export async function planTextScheme(
  task: ImportTask,
  file: TextFile,
): Promise<SchemePlan> {
  const leadingLines = await file.readLeadingLines(
    lines => lines.length >= MIN_SAMPLE_LINE_COUNT,
  );
  if (MARKUP_START.test(leadingLines[0] ?? '')) {
    throw new ImportError('unsupportedFormat', file.name);
  }
  if (leadingLines.some(line => RIME_CONFIG_KEY.test(line))) {
    throw new ImportError('loneRimeFile', file.name);
  }
  const format = await task.runSteps(detectFormat(leadingLines, file.name));
  return {
    name: file.name.replace(FILE_EXTENSION, '').trim() || file.name,
    engineKind: 'table',
    dictionary: {
      key: file.name,
      byteCount: file.size,
      sortsByWeight: true,
      readEntries: (readTask, lineReport, addEntry) =>
        readTextDictionary(readTask, file, format, lineReport, addEntry),
    },
    phraseSources: [],
    algebra: [],
    options: {
      alphabet: PRINTABLE_KEYS,
      initials: PRINTABLE_KEYS,
      delimiters: '',
      preeditRules: [],
      commentRules: [],
      maxCodeLength: 0,
      autoSelectPattern: null,
      offersCompletions: true,
      makesSentences: false,
      hasReverseLookup: false,
    },
    autoCommitUnique: false,
    ranking: { putsCharactersFirst: false, putsRareCharactersLast: false },
    omissions: format.header.importedTables.map(name => ({
      kind: 'missingReference',
      name: `${name}.dict.yaml`,
    })),
  };
}
