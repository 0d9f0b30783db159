import { ImportError } from '../../ImportError';
import type { ImportTask } from '../../ImportTask';
import { MAX_ENTRY_COUNT } from '../../limits';
import type { TextFile } from '../../TextFile';
import { RimeTable } from './RimeTable';

type VisitPhrase = (text: string, weight: number) => void;

/** A list of word frequencies that supplies a dictionary's missing weights and further phrases. */
export interface Vocabulary {
  /** Excludes `text`, which the dictionary has, from `forEachUnusedPhrase`. Returns its weight, or 0 when unknown. */
  markTextUsed(text: string): number;
  forEachUnusedPhrase(
    task: ImportTask,
    minWeight: number,
    visitPhrase: VisitPhrase,
  ): Promise<void>;
}

export async function readVocabulary(
  task: ImportTask,
  file: TextFile,
): Promise<Vocabulary> {
  const weights = new Map<string, number>();
  const usedTexts = new Set<string>();
  const table = new RimeTable(file, ['text', 'weight']);
  await table.forEachRow(task, ({ text, weight }) => {
    if (weights.set(text, parseFloat(weight) || 0).size > MAX_ENTRY_COUNT) {
      throw new ImportError('dictionaryTooLarge');
    }
  });
  return {
    markTextUsed(text) {
      const weight = weights.get(text);
      if (weight !== undefined) {
        usedTexts.add(text);
      }
      return weight ?? 0;
    },
    forEachUnusedPhrase: (phraseTask, minWeight, visitPhrase) =>
      table.forEachRow(phraseTask, ({ text }) => {
        const weight = weights.get(text) ?? 0;
        if (text !== '' && weight >= minWeight && !usedTexts.has(text)) {
          visitPhrase(text, weight);
        }
      }),
  };
}
