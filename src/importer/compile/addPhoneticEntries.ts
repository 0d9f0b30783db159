import {
  NOT_FOUND,
  SYLLABLE_SEPARATOR,
  convertProbabilityToCost,
} from '../../lexicon/format';
import type { Lexicon } from '../../lexicon/Lexicon';
import type { LexiconWriter } from '../../lexicon/LexiconWriter';
import type { BuiltinWords } from '../BuiltinWords';
import type { DictEntry } from '../DictEntry';
import { getSyllableLetters } from '../getSyllableLetters';
import { ImportError } from '../ImportError';
import type { ImportTask } from '../ImportTask';
import type { EntryDatabase } from './EntryDatabase';

/** An entry whose text the language model knows. */
interface ModelEntry {
  entry: DictEntry;
  wordId: number;
  /** The built-in entry with the same text and reading, or `NOT_FOUND`. */
  readingIndex: number;
}

/** A word that the model lacks is at least this rare, whatever its weight. */
const MIN_UNKNOWN_WORD_COST = 165;
const MAX_WORD_COST = 215;
/** Added for a reading that the built-in lexicon does not list for the word. */
const UNKNOWN_READING_COST = 50;
/** The most that an entry loses to a variant or a tone of the same word and reading. */
const MAX_VARIANT_COST = 50;
/** Keeps an entry without a weight possible. */
const WEIGHT_SMOOTHING = 0.01;
const MIN_MANDARIN_READING_SHARE = 0.5;
const PLAIN_CODE = /^[a-z ]+$/;

function smoothWeight(weight: number): number {
  return Math.max(0, weight) + WEIGHT_SMOOTHING;
}

function getShareCost(weight: number, fullWeight: number, maxCost: number) {
  const share = smoothWeight(weight) / smoothWeight(fullWeight);
  return Math.min(convertProbabilityToCost(share), maxCost);
}

function findReading(
  lexicon: Lexicon,
  readings: readonly number[],
  code: string,
) {
  const { start, end } = lexicon.findEntries(
    PLAIN_CODE.test(code)
      ? code
      : code
          .split(SYLLABLE_SEPARATOR)
          .map(getSyllableLetters)
          .join(SYLLABLE_SEPARATOR),
  );
  return readings.find(index => index >= start && index < end) ?? NOT_FOUND;
}

function addEntry(
  writer: LexiconWriter,
  { code, text }: DictEntry,
  cost: number,
  wordId?: number,
) {
  try {
    writer.addEntry(code, text, cost, wordId);
  } catch {
    // The code and the cost are valid, so the writer has run out of syllable ids.
    throw new ImportError('dictionaryTooLarge');
  }
}

/**
 * Gives each entry a cost on the language model's scale. In a Mandarin dictionary, a word that the model knows takes
 * the model's frequency. A dictionary of another language keeps its own, and takes only the model's context.
 */
export async function addPhoneticEntries(
  task: ImportTask,
  database: EntryDatabase,
  writer: LexiconWriter,
  builtinWords: BuiltinWords,
): Promise<void> {
  const { lexicon } = builtinWords;
  const { totalWeight } = database;
  const modelEntries: ModelEntry[] = [];
  const maxWeightsByReading = new Float64Array(lexicon.entryCount);
  let knownReadingCount = 0;

  function getOwnCost({ weight }: DictEntry): number {
    return totalWeight === 0
      ? MAX_WORD_COST
      : getShareCost(weight, totalWeight, MAX_WORD_COST);
  }

  function getModelCost({ entry, wordId, readingIndex }: ModelEntry): number {
    return readingIndex === NOT_FOUND
      ? builtinWords.getWordCost(wordId) + UNKNOWN_READING_COST
      : lexicon.getCost(readingIndex) +
          getShareCost(
            entry.weight,
            maxWeightsByReading[readingIndex],
            MAX_VARIANT_COST,
          );
  }

  function classifyEntry(entry: DictEntry): void {
    const readings = builtinWords.findReadings(entry.text);
    if (readings.length === 0) {
      addEntry(
        writer,
        entry,
        Math.max(getOwnCost(entry), MIN_UNKNOWN_WORD_COST),
      );
      return;
    }
    const readingIndex = findReading(lexicon, readings, entry.code);
    modelEntries.push({
      entry,
      wordId: lexicon.getWordId(readings[0]),
      readingIndex,
    });
    if (readingIndex !== NOT_FOUND) {
      knownReadingCount += 1;
      maxWeightsByReading[readingIndex] = Math.max(
        maxWeightsByReading[readingIndex],
        entry.weight,
      );
    }
  }

  const [readTask, modelTask] = task.splitTask([9, 1]);
  await database.forEachBatch(readTask, entries =>
    readTask.forEachIndex(entries.length, index =>
      classifyEntry(entries[index]),
    ),
  );

  const keepsOwnFrequencies =
    totalWeight > 0 &&
    knownReadingCount < modelEntries.length * MIN_MANDARIN_READING_SHARE;
  await modelTask.forEachIndex(modelEntries.length, index => {
    const modelEntry = modelEntries[index];
    const { entry, wordId } = modelEntry;
    addEntry(
      writer,
      entry,
      keepsOwnFrequencies ? getOwnCost(entry) : getModelCost(modelEntry),
      wordId,
    );
    modelTask.reportProgress(index / modelEntries.length);
  });
}
