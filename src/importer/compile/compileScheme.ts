import {
  FOLLOWING_PHRASE_COST,
  LEADING_PHRASE_COST,
  OPTIONS_FILE_NAME,
  PHRASES_FILE_NAME,
  SPELLINGS_FILE_NAME,
} from '../../engine/imported/importedFiles';
import { compileOptions } from '../../engine/imported/ImportedOptions';
import { compileSpellings } from '../../engine/pinyin/spellings/compileSpellings';
import type { Spelling } from '../../engine/pinyin/spellings/Spelling';
import { Lexicon } from '../../lexicon/Lexicon';
import { LexiconWriter } from '../../lexicon/LexiconWriter';
import { sortIndexes } from '../../lexicon/sortIndexes';
import type { Steps } from '../../lexicon/steps';
import type { FileSystem } from '../../services/FileSystem';
import type { DictEntry } from '../DictEntry';
import { ImportError } from '../ImportError';
import type { ImportTask } from '../ImportTask';
import { MAX_PHRASE_COUNT } from '../limits';
import type { LineReport } from '../LineReport';
import { createSpeller } from '../rime/algebra/createSpeller';
import type { SchemePlan } from '../SchemePlan';
import type { CompiledDictionary } from './compileDictionary';
import { listUsedKeys, type UsedKeys } from './listUsedKeys';
import { writeFile } from './writeFile';

const TONE_DIGITS = ['1', '2', '3', '4', '5'];
const LETTER = /[a-z]/;
/** Capitals are typed with Shift. */
const EXTRA_KEY = /[!-@[-`{-~]/;

/** Spellings with a key outside the alphabet cannot be typed, and are dropped. */
function* listSpellings(
  plan: SchemePlan,
  syllables: readonly string[],
): Steps<Spelling[]> {
  const spellCode = createSpeller(plan.algebra);
  const suffixes = plan.dictionary === 'tonalPinyin' ? TONE_DIGITS : [''];
  const spellings: Spelling[] = [];
  for (const syllable of syllables) {
    for (const suffix of suffixes) {
      for (const [keys, kind] of yield* spellCode(syllable + suffix)) {
        if (
          Array.from(keys).every(key => plan.options.alphabet.includes(key))
        ) {
          spellings.push({ keys, syllable, kind });
        }
      }
    }
    yield;
  }
  return spellings;
}

async function compilePhrases(
  task: ImportTask,
  plan: SchemePlan,
  lineReport: LineReport,
): Promise<Uint8Array> {
  const writer = new LexiconWriter({ codeKind: 'characters' });
  for (const { readEntries, isLeading } of plan.phraseSources) {
    const entries: DictEntry[] = [];
    await readEntries(task, lineReport, entry => {
      if (entries.push(entry) > MAX_PHRASE_COUNT) {
        throw new ImportError('dictionaryTooLarge');
      }
    });
    const order = await task.runSteps(
      sortIndexes(
        entries.length,
        (left, right) => entries[right].weight - entries[left].weight,
      ),
    );
    const cost = isLeading ? LEADING_PHRASE_COST : FOLLOWING_PHRASE_COST;
    await task.forEachIndex(order.length, index => {
      const { code, text } = entries[order[index]];
      writer.addEntry(code, text, cost);
    });
  }
  return task.runSteps(writer.compile());
}

/** Letters always compose, so that a mistyped one does not end the composition. */
function keepUsedKeys(keys: string, usedKeys: ReadonlySet<string>): string {
  return [...new Set(keys)]
    .filter(key => LETTER.test(key) || usedKeys.has(key))
    .join('');
}

/** Writes the scheme's own files into `directory`, and returns the keys outside a-z that its layout needs. */
export async function compileScheme(
  task: ImportTask,
  fileSystem: FileSystem,
  plan: SchemePlan,
  dictionary: CompiledDictionary,
  directory: string,
  lineReport: LineReport,
): Promise<string> {
  const [spellingTask, saveTask] = task.splitTask([1, 1]);
  const saveFile = (fileName: string, bytes: Uint8Array) =>
    writeFile(saveTask, fileSystem, `${directory}/${fileName}`, bytes);

  async function saveSpellings(): Promise<UsedKeys> {
    const { syllables } = dictionary;
    const spellings = await spellingTask.runSteps(
      listSpellings(plan, syllables),
    );
    const bytes = await spellingTask.runSteps(compileSpellings(spellings));
    await saveFile(SPELLINGS_FILE_NAME, bytes);
    return task.runSteps(
      listUsedKeys(new Lexicon(bytes.buffer, SPELLINGS_FILE_NAME)),
    );
  }

  await fileSystem.createDirectory(directory);
  const { anywhere, atStart } = dictionary.usedKeys ?? (await saveSpellings());
  const alphabet = keepUsedKeys(plan.options.alphabet, anywhere);
  const initials = keepUsedKeys(plan.options.initials, atStart);
  if (!Array.from(initials).some(key => atStart.has(key))) {
    throw new ImportError('noTypableCode', plan.name);
  }
  await saveFile(
    PHRASES_FILE_NAME,
    await compilePhrases(saveTask, plan, lineReport),
  );
  await saveFile(
    OPTIONS_FILE_NAME,
    compileOptions({ ...plan.options, alphabet, initials }),
  );
  return Array.from(alphabet)
    .filter(key => EXTRA_KEY.test(key))
    .join('');
}
