import { findPinyinWord } from '../../engine/pinyin/pinyinLexicon';
import { PINYIN_SYLLABLES } from '../../engine/pinyin/spellings/syllables';
import { createScriptConverter } from '../../engine/script/createScriptConverter';
import { convertProbabilityToCost } from '../../lexicon/format';
import type { LexiconCatalog } from '../../lexicon/LexiconCatalog';
import type { LexiconWriter } from '../../lexicon/LexiconWriter';
import type { DictEntry } from '../DictEntry';
import { getSyllableLetters } from '../getSyllableLetters';
import { ImportError } from '../ImportError';
import type { ImportTask } from '../ImportTask';
import { isSingleCharacter } from '../isSingleCharacter';
import type { EntryDatabase } from './EntryDatabase';

/** An entry whose text the language model knows. */
interface ModelEntry extends DictEntry {
  wordId: number;
  wordCost: number;
}

/** In a Mandarin dictionary, a word that the model lacks is at least this rare. */
const MIN_UNKNOWN_WORD_COST = 165;
const MAX_WORD_COST = 215;
const MAX_READING_COST = 75;
/** Keeps an entry without a weight possible. */
const WEIGHT_SMOOTHING = 0.01;
const MIN_PINYIN_READING_SHARE = 0.8;
const STANDARD_SYLLABLES = new Set<string>(PINYIN_SYLLABLES);

function smoothWeight(weight: number): number {
  return Math.max(0, weight) + WEIGHT_SMOOTHING;
}

/**
 * Gives each entry a cost on the language model's scale. A Mandarin word that the model knows, in either script, takes
 * the model's frequency, divided among its readings by their weights. Other languages keep their own frequencies.
 */
export async function addPhoneticEntries(
  task: ImportTask,
  database: EntryDatabase,
  writer: LexiconWriter,
  lexicons: LexiconCatalog,
): Promise<void> {
  const { convertWord } = createScriptConverter(lexicons, {
    script: 'simplified',
    traditionalRegion: 'taiwan',
  });
  const modelEntries: ModelEntry[] = [];
  const weightsByWordId = new Map<number, number>();
  let readingCount = 0;
  let pinyinReadingCount = 0;

  function getOwnCost(weight: number): number {
    const probability =
      smoothWeight(weight) / smoothWeight(database.totalWeight);
    return database.totalWeight === 0
      ? MAX_WORD_COST
      : Math.min(convertProbabilityToCost(probability), MAX_WORD_COST);
  }

  function addEntry({ code, text }: DictEntry, cost: number, wordId?: number) {
    try {
      writer.addEntry(code, text, cost, wordId);
    } catch {
      // The code and the cost are valid, so the writer has run out of syllable ids.
      throw new ImportError('dictionaryTooLarge');
    }
  }

  const [readTask, modelTask] = task.splitTask([9, 1]);
  await database.forEachBatch(readTask, entries =>
    readTask.forEachIndex(entries.length, index => {
      const entry = entries[index];
      const word = findPinyinWord(lexicons, convertWord(entry.text));
      if (word === null) {
        addEntry(
          entry,
          Math.max(getOwnCost(entry.weight), MIN_UNKNOWN_WORD_COST),
        );
        return;
      }
      const { wordId, cost } = word;
      modelEntries.push({ ...entry, wordId, wordCost: cost });
      weightsByWordId.set(
        wordId,
        (weightsByWordId.get(wordId) ?? 0) + smoothWeight(entry.weight),
      );
      if (isSingleCharacter(entry.text)) {
        readingCount += 1;
        pinyinReadingCount += STANDARD_SYLLABLES.has(
          getSyllableLetters(entry.code),
        )
          ? 1
          : 0;
      }
    }),
  );

  const keepsOwnFrequencies =
    pinyinReadingCount < readingCount * MIN_PINYIN_READING_SHARE &&
    database.totalWeight > 0;
  await modelTask.forEachIndex(modelEntries.length, index => {
    const entry = modelEntries[index];
    const share =
      smoothWeight(entry.weight) / (weightsByWordId.get(entry.wordId) ?? 1);
    const cost = keepsOwnFrequencies
      ? getOwnCost(entry.weight)
      : entry.wordCost +
        Math.min(convertProbabilityToCost(share), MAX_READING_COST);
    addEntry(entry, cost, entry.wordId);
    modelTask.reportProgress(index / modelEntries.length);
  });
}
