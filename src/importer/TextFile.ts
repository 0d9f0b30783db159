import { utf8toString } from '@exodus/bytes/utf8.js';
import type { FileSystem } from '../services/FileSystem';
import { ImportError } from './ImportError';
import type { ImportTask } from './ImportTask';

/** Also the maximum length of a line, which must fit one chunk. */
const CHUNK_BYTE_COUNT = 64 * 1024;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const BYTE_ORDER_MARK = /^\ufeff/;

/** The length of the whole lines in `bytes`. A final carriage return may be the first half of CRLF, so it is excluded. */
function countCompleteLineBytes(bytes: Uint8Array): number {
  return (
    Math.max(
      bytes.lastIndexOf(LINE_FEED),
      bytes.lastIndexOf(CARRIAGE_RETURN, -2),
    ) + 1
  );
}

/** UTF-16 and UTF-32 may be well-formed as UTF-8, with a NUL beside every line end. An isolated NUL invalidates only its line. */
function hasWideCodeUnits(lines: readonly string[]): boolean {
  return lines.filter(line => line.includes('\0')).length > lines.length / 2;
}

/** A UTF-8 file that is read in chunks. Lines end with LF, CRLF or CR. */
export class TextFile {
  constructor(
    private readonly fileSystem: FileSystem,
    private readonly path: string,
    /** What messages call the file. */
    readonly name: string,
    readonly size: number,
  ) {}

  async forEachLine(
    task: ImportTask,
    visitLine: (line: string, lineNumber: number) => void,
  ): Promise<void> {
    let lineCount = 0;
    for (let offset = 0; offset < this.size;) {
      task.assertNotCancelled();
      const { lines, byteCount } = await this.readChunk(offset, lineCount);
      await task.forEachIndex(lines.length, index =>
        visitLine(lines[index], ++lineCount),
      );
      offset += byteCount;
      task.reportProgress(offset / this.size);
    }
  }

  /** Reads whole chunks from the start, until `shouldStop` returns true or the file ends. */
  async readLeadingLines(
    shouldStop: (lines: readonly string[], byteCount: number) => boolean,
  ): Promise<string[]> {
    let lines: string[] = [];
    let offset = 0;
    while (offset < this.size && !shouldStop(lines, offset)) {
      const chunk = await this.readChunk(offset, lines.length);
      lines = lines.concat(chunk.lines);
      offset += chunk.byteCount;
    }
    return lines;
  }

  private async readChunk(offset: number, precedingLineCount: number) {
    const bytes = await this.fileSystem.readBytes(
      this.path,
      offset,
      CHUNK_BYTE_COUNT,
    );
    const isLastChunk = offset + bytes.length >= this.size;
    const byteCount = isLastChunk
      ? bytes.length
      : countCompleteLineBytes(bytes);
    if (byteCount === 0) {
      throw new ImportError('lineTooLong', this.name, {
        lineNumber: precedingLineCount + 1,
      });
    }
    const lines = this.decodeBytes(bytes.subarray(0, byteCount))
      .replace(BYTE_ORDER_MARK, '')
      .replace(/\r\n?/g, '\n')
      .split('\n');
    if (lines[lines.length - 1] === '') {
      lines.pop();
    }
    if (offset === 0 && hasWideCodeUnits(lines)) {
      throw new ImportError('notUtf8', this.name);
    }
    return { lines, byteCount };
  }

  private decodeBytes(bytes: Uint8Array): string {
    try {
      return utf8toString(bytes);
    } catch {
      throw new ImportError('notUtf8', this.name);
    }
  }
}
