import { DICTIONARY_FILE_NAME } from '../../engine/imported/importedFiles';
import { Lexicon } from '../../lexicon/Lexicon';
import { LexiconWriter } from '../../lexicon/LexiconWriter';
import { STEP_SIZE } from '../../lexicon/steps';
import { BuiltinWords } from '../BuiltinWords';
import { ImportError } from '../ImportError';
import type { ImportServices } from '../ImportServices';
import type { ImportTask } from '../ImportTask';
import type { LineReport } from '../LineReport';
import type { DictionarySource, SchemePlan } from '../SchemePlan';
import { addPhoneticEntries } from './addPhoneticEntries';
import { addTableEntries } from './addTableEntries';
import { EntryDatabase } from './EntryDatabase';
import { listUsedKeys, type UsedKeys } from './listUsedKeys';
import { writeFile } from './writeFile';

/** What the schemes of a dictionary need to know about it. */
export interface CompiledDictionary {
  entryCount: number;
  syllables: readonly string[];
  /** Null in a phonetic dictionary, whose keys depend on each scheme's spellings. */
  usedKeys: UsedKeys | null;
}

/** Measured shares of the time for reading the rows, adding them, compiling and saving. */
const PHASE_SHARES = [40, 25, 32, 3];
/** The writer's passes over the entries, beside those of its merge sort. */
const LINEAR_PASS_COUNT = 16;

function estimateStepCount(entryCount: number): number {
  return (entryCount / STEP_SIZE) * (Math.log2(entryCount) + LINEAR_PASS_COUNT);
}

/** Writes the entry database and the lexicon into `directory`. */
export async function compileDictionary(
  task: ImportTask,
  { fileSystem, databaseDriver, lexicons }: ImportServices,
  plan: SchemePlan,
  source: DictionarySource,
  directory: string,
  lineReport: LineReport,
): Promise<CompiledDictionary> {
  const [readTask, addTask, compileTask, saveTask] =
    task.splitTask(PHASE_SHARES);
  const isPhonetic = plan.engineKind === 'phonetic';
  const writer = new LexiconWriter({
    codeKind: isPhonetic ? 'syllables' : 'characters',
    indexesText: plan.options.hasReverseLookup,
  });
  await fileSystem.createDirectory(directory);
  const database = new EntryDatabase(databaseDriver, directory);
  try {
    await database.writeEntries(addEntry =>
      source.readEntries(readTask, lineReport, addEntry),
    );
    if (database.entryCount === 0) {
      throw new ImportError('emptyDictionary', plan.name, { lineReport });
    }
    await (isPhonetic
      ? addPhoneticEntries(
          addTask,
          database,
          writer,
          new BuiltinWords(lexicons),
        )
      : addTableEntries(addTask, database, writer, plan, source.sortsByWeight));
  } finally {
    database.close();
  }
  const bytes = await compileTask.runSteps(
    writer.compile(),
    estimateStepCount(database.entryCount),
  );
  await writeFile(
    saveTask,
    fileSystem,
    `${directory}/${DICTIONARY_FILE_NAME}`,
    bytes,
  );
  const lexicon = new Lexicon(bytes.buffer, DICTIONARY_FILE_NAME);
  return {
    entryCount: lexicon.entryCount,
    syllables: lexicon.syllables,
    usedKeys: isPhonetic ? null : await task.runSteps(listUsedKeys(lexicon)),
  };
}
