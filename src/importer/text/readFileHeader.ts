import { getStrings } from '../rime/config/ConfigNode';
import { parseYaml } from '../rime/config/parseYaml';
import { isIgnoredLine } from './isIgnoredLine';
import type { Column } from './rowFormats';
import { DELIMITERS, splitFields, type Delimiter } from './splitFields';

export interface FileHeader {
  /** Leading lines that hold the settings of a Rime or fcitx table. */
  settingsLineCount: number;
  /** A Rime table's `import_tables`. */
  importedTables: readonly string[];
  /** The columns that the settings or a row of names declare. */
  layout: { delimiter: Delimiter; columns: readonly Column[] } | null;
  namesRow: { line: string; lineNumber: number } | null;
}

const MAX_NAMES_LINE_NUMBER = 10;

const COLUMN_NAMES: readonly (readonly [Column, RegExp])[] = [
  [
    'code',
    /^(?:codes?|keys?|shortcut|abbreviation|pinyin|input|[编編简簡]?[码碼]|拼音|[输輸]入[码碼]|快捷[键鍵])$/i,
  ],
  [
    'text',
    /^(?:text|words?|phrase|output|replacement|expansion|(?:候[选選])?[词詞][条條语語组組]?|字[词詞]?|文[字本]|短[语語]|[汉漢]字|[内內]容)$/i,
  ],
  [
    'weight',
    /^(?:weight|freq(?:uency)?|count|[权權]重|[词詞字][频頻]|[频頻]率)$/i,
  ],
];
const PARENTHESIZED_SUFFIX = /\s?[(（][^(（]*[)）]$/;
const LATIN_LETTER = /[a-z]/i;

const RIME_SETTINGS_END = /^\s*\.\.\.\s*$/;
const RIME_SETTING = /^name:/;
const FCITX_SETTINGS_END = /^\s*\[(?:Data|数据)\]\s*$/;
const FCITX_SETTING = /^(?:KeyCode|键码)=/;

function countSettingsLines(
  lines: readonly string[],
  endPattern: RegExp,
  settingPattern: RegExp,
): number {
  const lineCount = lines.findIndex(line => endPattern.test(line)) + 1;
  return lines.slice(0, lineCount).some(line => settingPattern.test(line))
    ? lineCount
    : 0;
}

function getColumn(name: string): Column {
  return COLUMN_NAMES.find(([, names]) => names.test(name))?.[0] ?? 'other';
}

/** Returns null for an entry that consists of such words: `pinyin⇥拼音` names a column twice, and `code⇥文字` mixes scripts. */
function parseColumnNames(fields: readonly string[]): Column[] | null {
  const names = fields.map(field => field.replace(PARENTHESIZED_SUFFIX, ''));
  const columns = names.map(getColumn);
  const knownNames = names.filter(name => getColumn(name) !== 'other');
  const isOneScript =
    new Set(knownNames.map(name => LATIN_LETTER.test(name))).size === 1;
  const isAllNamed =
    names.length > 1 &&
    knownNames.length === names.length &&
    new Set(columns).size === columns.length;
  const hasCodeAndText = columns.includes('code') && columns.includes('text');
  return isOneScript && (isAllNamed || hasCodeAndText) ? columns : null;
}

function findNamesRow(lines: readonly string[]) {
  for (const [index, line] of lines.slice(0, MAX_NAMES_LINE_NUMBER).entries()) {
    for (const delimiter of isIgnoredLine(line) ? [] : DELIMITERS) {
      const columns = parseColumnNames(splitFields(line, delimiter));
      if (columns !== null) {
        return {
          layout: { delimiter, columns },
          namesRow: { line, lineNumber: index + 1 },
        };
      }
    }
  }
  return { layout: null, namesRow: null };
}

function readRimeHeader(
  lines: readonly string[],
  fileName: string,
): FileHeader {
  const settings = parseYaml(lines, fileName);
  const columns = getStrings(settings, 'columns').map(getColumn);
  return {
    settingsLineCount: lines.length,
    importedTables: getStrings(settings, 'import_tables'),
    layout: columns.length > 0 ? { delimiter: '\t', columns } : null,
    namesRow: null,
  };
}

/** Reads what the leading `lines` of a text dictionary declare about its rows. */
export function readFileHeader(
  lines: readonly string[],
  fileName: string,
): FileHeader {
  const rimeCount = countSettingsLines(lines, RIME_SETTINGS_END, RIME_SETTING);
  if (rimeCount > 0) {
    return readRimeHeader(lines.slice(0, rimeCount), fileName);
  }
  const settingsLineCount = countSettingsLines(
    lines,
    FCITX_SETTINGS_END,
    FCITX_SETTING,
  );
  return {
    settingsLineCount,
    importedTables: [],
    ...findNamesRow(settingsLineCount === 0 ? lines : []),
  };
}

/** False for settings, comments, and the row of column names, which joined files repeat. */
export function isDataLine(
  { settingsLineCount, namesRow }: FileHeader,
  line: string,
  lineNumber: number,
): boolean {
  return (
    lineNumber > settingsLineCount &&
    line !== namesRow?.line &&
    !isIgnoredLine(line)
  );
}
