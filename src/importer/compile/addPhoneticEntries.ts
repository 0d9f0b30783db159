import { getSyllableLetters } from '../../engine/imported/getSyllableLetters';
import {
  NOT_FOUND,
  SYLLABLE_SEPARATOR,
  convertProbabilityToCost,
} from '../../lexicon/format';
import type { Lexicon } from '../../lexicon/Lexicon';
import type { LexiconWriter } from '../../lexicon/LexiconWriter';
import type { Steps } from '../../lexicon/steps';
import type { BuiltinWords } from '../BuiltinWords';
import type { DictEntry } from '../DictEntry';
import { ImportError } from '../ImportError';
import type { ImportTask } from '../ImportTask';
import { createTextFilter } from './createTextFilter';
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
const SAMPLE_RUN_COUNT = 40;
const SAMPLE_RUN_LENGTH = 50;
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

/** True when most known words in a sample lack the readings of the built-in lexicon. */
function* hasNonMandarinReadings(
  database: EntryDatabase,
  words: BuiltinWords,
): Steps<boolean> {
  const stride = Math.max(
    SAMPLE_RUN_LENGTH,
    Math.ceil(database.entryCount / SAMPLE_RUN_COUNT),
  );
  let mismatchMargin = 0;
  for (let start = 0; start < database.entryCount; start += stride) {
    for (const { code, text } of database.readEntries(
      start,
      SAMPLE_RUN_LENGTH,
    )) {
      const readings = words.findReadings(text);
      if (readings.length > 0) {
        mismatchMargin +=
          findReading(words.lexicon, readings, code) === NOT_FOUND ? 1 : -1;
      }
    }
    yield;
  }
  return mismatchMargin > 0;
}

/**
 * Gives each entry a cost on the language model's scale. In a Mandarin dictionary, a word that the model knows takes
 * the model's frequency. A dictionary of another language keeps its own, and takes only the model's context.
 */
export async function addPhoneticEntries(
  task: ImportTask,
  database: EntryDatabase,
  writer: LexiconWriter,
  words: BuiltinWords,
): Promise<void> {
  const { lexicon } = words;
  const { totalWeight } = database;
  const usesDictionaryWeights =
    totalWeight > 0 &&
    (await task.runSteps(hasNonMandarinReadings(database, words)));
  const mayBeInLexicon = await task.runSteps(createTextFilter(lexicon));
  const modelEntries: ModelEntry[] = [];
  const maxWeightsByReading = new Float64Array(lexicon.entryCount);

  function getWeightCost({ weight }: DictEntry): number {
    return totalWeight === 0
      ? MAX_WORD_COST
      : getShareCost(weight, totalWeight, MAX_WORD_COST);
  }

  function getModelCost({ entry, wordId, readingIndex }: ModelEntry): number {
    return readingIndex === NOT_FOUND
      ? words.getWordCost(wordId) + UNKNOWN_READING_COST
      : lexicon.getCost(readingIndex) +
          getShareCost(
            entry.weight,
            maxWeightsByReading[readingIndex],
            MAX_VARIANT_COST,
          );
  }

  /** Defers a known word, whose cost depends on the weights of all its variants. */
  function addOrDeferEntry(entry: DictEntry): void {
    const text = words.convertToSimplified(entry.text);
    const readings = mayBeInLexicon(text)
      ? lexicon.findEntriesByText(text)
      : [];
    const wordId =
      readings.length === 0 ? undefined : lexicon.getWordId(readings[0]);
    if (usesDictionaryWeights) {
      addEntry(writer, entry, getWeightCost(entry), wordId);
    } else if (wordId === undefined) {
      addEntry(
        writer,
        entry,
        Math.max(getWeightCost(entry), MIN_UNKNOWN_WORD_COST),
      );
    } else {
      const readingIndex = findReading(lexicon, readings, entry.code);
      modelEntries.push({ entry, wordId, readingIndex });
      if (
        readingIndex !== NOT_FOUND &&
        entry.weight > maxWeightsByReading[readingIndex]
      ) {
        maxWeightsByReading[readingIndex] = entry.weight;
      }
    }
  }

  const [readTask, modelTask] = task.splitTask([9, 1]);
  await database.forEachBatch(readTask, entries =>
    readTask.forEachIndex(entries.length, index =>
      addOrDeferEntry(entries[index]),
    ),
  );
  await modelTask.forEachIndex(modelEntries.length, index => {
    const modelEntry = modelEntries[index];
    addEntry(
      writer,
      modelEntry.entry,
      getModelCost(modelEntry),
      modelEntry.wordId,
    );
    modelTask.reportProgress(index / modelEntries.length);
  });
}
