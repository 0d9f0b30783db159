import { Lexicon } from '../../src/lexicon/Lexicon';
import {
  LexiconWriter,
  type LexiconWriterOptions,
} from '../../src/lexicon/LexiconWriter';
import { runSteps } from '../../src/lexicon/steps';

export type LexiconRow = readonly [code: string, text: string, cost: number];

export function compileLexiconFile(
  rows: readonly LexiconRow[],
  options: LexiconWriterOptions = { codeKind: 'characters' },
): ArrayBuffer {
  const writer = new LexiconWriter(options);
  for (const [code, text, cost] of rows) {
    writer.addEntry(code, text, cost);
  }
  return runSteps(writer.compile()).buffer;
}

export function compileLexicon(
  rows: readonly LexiconRow[],
  options?: LexiconWriterOptions,
): Lexicon {
  return new Lexicon(compileLexiconFile(rows, options), 'fixture.lexicon');
}
