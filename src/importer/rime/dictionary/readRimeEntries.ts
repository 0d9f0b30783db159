import type { AddEntry } from '../../DictEntry';
import type { ImportTask } from '../../ImportTask';
import { MAX_CODE_LENGTH, MAX_TEXT_LENGTH } from '../../limits';
import {
  recordSkippedLine,
  type LineReport,
  type SkipReason,
} from '../../LineReport';
import { getNumber, type ConfigNode } from '../config/ConfigNode';
import { createRowEncoder } from './createRowEncoder';
import type { RimeRow, RimeTable } from './RimeTable';
import type { Vocabulary } from './Vocabulary';

interface RimeDictionary {
  /** The root file's header, whose encoder and phrase settings hold for all tables. */
  header: ConfigNode;
  tables: readonly RimeTable[];
  vocabulary: Vocabulary | null;
  isPhonetic: boolean;
}

/** The part of the progress that the rows take when a vocabulary's phrases follow them. */
const ROW_SHARE_WITH_VOCABULARY = 0.4;
/** How much longer a byte of rows without a code takes. */
const ENCODING_COST_FACTOR = 2;

/** Syllables keep single spaces between them; a table code has none. */
function normalizeSpaces(code: string, isPhonetic: boolean): string {
  const extraSpace = isPhonetic ? '  ' : ' ';
  return code.includes(extraSpace)
    ? code.replace(/ +/g, isPhonetic ? ' ' : '')
    : code;
}

function findSkipReason({ text, code }: RimeRow): SkipReason | null {
  if (text === '') {
    return 'missingText';
  }
  // SQLite ends a string at a NUL.
  if (text.includes('\0') || code.includes('\0')) {
    return 'invalidText';
  }
  return text.length > MAX_TEXT_LENGTH || code.length > MAX_CODE_LENGTH
    ? 'tooLong'
    : null;
}

/** As in librime, a weight that is no number counts as 0. */
function resolveWeight(
  { text, weight }: RimeRow,
  vocabulary: Vocabulary | null,
) {
  const presetWeight = vocabulary?.markTextUsed(text) ?? 0;
  if (weight === '') {
    return presetWeight;
  }
  const value = parseFloat(weight);
  if (weight.endsWith('%')) {
    // Without a preset weight the percentage still ranks the readings of one character.
    return (presetWeight || 1) * (Number.isFinite(value) ? value / 100 : 1);
  }
  return Number.isFinite(value) ? value : 0;
}

/** Streams the rows with a code, then those without, then the vocabulary's phrases. */
export async function readRimeEntries(
  task: ImportTask,
  { header, tables, vocabulary, isPhonetic }: RimeDictionary,
  lineReport: LineReport,
  addEntry: AddEntry,
): Promise<void> {
  const { characterCodes, encodeText } = createRowEncoder(header, isPhonetic);
  const rowShare = vocabulary === null ? 1 : ROW_SHARE_WITH_VOCABULARY;
  const uncodedTables = new Set(tables.filter(table => !table.hasCodeColumn));

  const addEncodedText = (text: string, weight: number) => {
    const codes = encodeText(text);
    codes.forEach(code => addEntry({ code, text, weight }));
    return codes.length > 0;
  };

  async function readTables(
    tableTask: ImportTask,
    selectedTables: readonly RimeTable[],
    readRow: (row: RimeRow, table: RimeTable) => SkipReason | null,
  ) {
    const tasks = tableTask.splitTask(
      selectedTables.map(({ file }) => file.size),
    );
    for (const [index, table] of selectedTables.entries()) {
      await table.forEachRow(tasks[index], (row, line, lineNumber) => {
        const reason = readRow(row, table);
        if (reason !== null) {
          const fileName = table.file.name;
          recordSkippedLine(lineReport, { fileName, lineNumber, reason, line });
        }
      });
    }
  }

  const codedTables = tables.filter(table => table.hasCodeColumn);
  const sumSizes = (selectedTables: readonly RimeTable[]) =>
    selectedTables.reduce((sum, { file }) => sum + file.size, 0);
  const [codedTask, uncodedTask] = task
    .createSubtask(0, rowShare)
    .splitTask([
      sumSizes(codedTables),
      (sumSizes(tables) - sumSizes(codedTables)) * ENCODING_COST_FACTOR,
    ]);
  await readTables(codedTask, codedTables, (row, table) => {
    if (row.code === '') {
      uncodedTables.add(table);
      return null;
    }
    const reason = findSkipReason(row);
    if (reason === null) {
      const { text, stem } = row;
      const code = normalizeSpaces(row.code, isPhonetic);
      const weight = resolveWeight(row, vocabulary);
      characterCodes.addRow(text, code, weight, stem);
      addEntry({ code, text, weight });
    }
    return reason;
  });
  await readTables(
    uncodedTask,
    tables.filter(table => uncodedTables.has(table)),
    row => {
      if (row.code !== '') {
        return null;
      }
      return (
        findSkipReason(row) ??
        (addEncodedText(row.text, resolveWeight(row, vocabulary))
          ? null
          : 'notEncodable')
      );
    },
  );

  const maxLength = getNumber(header, 'max_phrase_length') || Infinity;
  const minWeight = getNumber(header, 'min_phrase_weight');
  if (maxLength > 1) {
    await vocabulary?.forEachUnusedPhrase(
      task.createSubtask(rowShare, 1),
      minWeight,
      (text, weight) => {
        if (Array.from(text).length <= maxLength) {
          addEncodedText(text, weight);
        }
      },
    );
  }
}
