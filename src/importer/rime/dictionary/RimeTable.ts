import { ImportError } from '../../ImportError';
import type { ImportTask } from '../../ImportTask';
import { MAX_YAML_LENGTH } from '../../limits';
import type { TextFile } from '../../TextFile';
import { getStrings, type ConfigNode } from '../config/ConfigNode';
import { parseYaml } from '../config/parseYaml';

/** The fields of a row. One that the row or its table lacks is empty. */
export interface RimeRow {
  text: string;
  code: string;
  weight: string;
  stem: string;
}

type VisitRow = (row: RimeRow, line: string, lineNumber: number) => void;

const DEFAULT_COLUMNS = ['text', 'code', 'weight'];
const HEADER_END = /^\.\.\.\s*$/;
const COMMENTS_END = '# no comment';

function getField(fields: readonly string[], index: number): string {
  return index >= 0 && index < fields.length ? fields[index] : '';
}

/** A file of tab-separated rows: a `.dict.yaml` after its header, a phrase file or a vocabulary. */
export class RimeTable {
  constructor(
    readonly file: TextFile,
    private readonly columns: readonly string[] = DEFAULT_COLUMNS,
    readonly header: ConfigNode = null,
    private readonly headerLineCount = 0,
  ) {}

  static async readHeader(file: TextFile): Promise<RimeTable> {
    const isHeaderEnd = (line: string) => HEADER_END.test(line);
    const lines = await file.readLeadingLines(
      (leadingLines, byteCount) =>
        byteCount > MAX_YAML_LENGTH || leadingLines.some(isHeaderEnd),
    );
    const endIndex = lines.findIndex(isHeaderEnd);
    const header = parseYaml(lines.slice(0, Math.max(0, endIndex)), file.name);
    const columns = getStrings(header, 'columns');
    if (endIndex < 0 || (columns.length > 0 && !columns.includes('text'))) {
      throw new ImportError('invalidTableHeader', file.name);
    }
    return new RimeTable(
      file,
      columns.length > 0 ? columns : DEFAULT_COLUMNS,
      header,
      endIndex + 1,
    );
  }

  get hasCodeColumn(): boolean {
    return this.columns.includes('code');
  }

  forEachRow(task: ImportTask, visitRow: VisitRow): Promise<void> {
    const [textIndex, codeIndex, weightIndex, stemIndex] = [
      'text',
      'code',
      'weight',
      'stem',
    ].map(name => this.columns.indexOf(name));
    let hasComments = true;
    return this.file.forEachLine(task, (paddedLine, lineNumber) => {
      const line = paddedLine.trimEnd();
      if (lineNumber <= this.headerLineCount || line === '') {
        return;
      }
      if (hasComments && line[0] === '#') {
        hasComments = line !== COMMENTS_END;
        return;
      }
      const fields = line.split('\t');
      const row = {
        text: getField(fields, textIndex),
        code: getField(fields, codeIndex).trim(),
        weight: getField(fields, weightIndex).trim(),
        stem: getField(fields, stemIndex).trim(),
      };
      visitRow(row, line, lineNumber);
    });
  }
}
