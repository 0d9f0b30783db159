import type { LexiconCatalog } from '../../lexicon/LexiconCatalog';
import { BuiltinWords } from '../BuiltinWords';
import type { Omission } from '../ImportResult';
import type { ImportTask } from '../ImportTask';
import type { DictionarySource, PhraseSource, SchemePlan } from '../SchemePlan';
import { getBoolean, getString, getStrings } from './config/ConfigNode';
import { createBuiltinVocabulary } from './dictionary/createBuiltinVocabulary';
import { readRimeEntries } from './dictionary/readRimeEntries';
import { RimeTable } from './dictionary/RimeTable';
import { readVocabulary } from './dictionary/Vocabulary';
import type { Schema } from './readSchema';
import type { SchemeArchive } from './SchemeArchive';

const DEFAULT_VOCABULARY = 'essay';
/** What encoding the built-in words costs, expressed as a file size for the progress. */
const BUILTIN_VOCABULARY_BYTE_COUNT = 5_000_000;
const VOCABULARY_READ_SHARE = 0.1;

/** A root's `import_tables` are read; an imported table's own are not, as in librime. */
async function openTables(
  task: ImportTask,
  archive: SchemeArchive,
  directory: string,
  rootPaths: readonly string[],
): Promise<RimeTable[]> {
  const tables = new Map<string, RimeTable>();
  async function openTable(path: string): Promise<RimeTable> {
    await task.pauseIfDue();
    const table =
      tables.get(path) ??
      (await RimeTable.readHeader(await archive.openFile(path)));
    tables.set(path, table);
    return table;
  }
  for (const rootPath of rootPaths) {
    const { header } = await openTable(rootPath);
    for (const name of getStrings(header, 'import_tables')) {
      const path = archive.pathIndex.findPath(directory, `${name}.dict.yaml`);
      if (path === null) {
        throw archive.pathIndex.createMissingFileError(`${name}.dict.yaml`);
      }
      await openTable(path);
    }
  }
  return [...tables.values()];
}

function createDictionarySource(
  archive: SchemeArchive,
  lexicons: LexiconCatalog,
  schema: Schema,
  tables: readonly RimeTable[],
  omissions: Omission[],
): DictionarySource {
  const { header } = tables[0];
  const vocabularyName =
    getString(header, 'vocabulary') ||
    (getBoolean(header, 'use_preset_vocabulary') ? DEFAULT_VOCABULARY : null);
  const vocabularyPath =
    vocabularyName &&
    archive.pathIndex.findPath(schema.directory, `${vocabularyName}.txt`);
  let byteCount = tables.reduce((sum, { file }) => sum + file.size, 0);
  if (vocabularyPath) {
    byteCount += archive.getSize(vocabularyPath);
  } else if (vocabularyName) {
    byteCount += BUILTIN_VOCABULARY_BYTE_COUNT;
    omissions.push({ kind: 'stockVocabulary', name: vocabularyName });
  }

  async function openVocabulary(task: ImportTask) {
    if (vocabularyPath) {
      return readVocabulary(task, await archive.openFile(vocabularyPath));
    }
    return vocabularyName
      ? createBuiltinVocabulary(new BuiltinWords(lexicons))
      : null;
  }

  return {
    key: JSON.stringify([schema.directory, schema.dictionary]),
    byteCount,
    sortsByWeight: getString(header, 'sort') !== 'original',
    async readEntries(task, lineReport, addEntry) {
      const start = vocabularyPath ? VOCABULARY_READ_SHARE : 0;
      const vocabulary = await openVocabulary(task.createSubtask(0, start));
      const isPhonetic = schema.engineKind === 'phonetic';
      await readRimeEntries(
        task.createSubtask(start, 1),
        { header, tables, vocabulary, isPhonetic },
        lineReport,
        addEntry,
      );
    },
  };
}

function createPhraseSource(
  archive: SchemeArchive,
  { path, isLeading }: Schema['phraseFiles'][number],
): PhraseSource {
  return {
    isLeading,
    byteCount: archive.getSize(path),
    async readEntries(task, lineReport, addEntry) {
      const tables = [new RimeTable(await archive.openFile(path))];
      await readRimeEntries(
        task,
        { header: null, tables, vocabulary: null, isPhonetic: false },
        lineReport,
        addEntry,
      );
    },
  };
}

/** Extracts the schema's tables and reads their headers. */
export async function planRimeScheme(
  task: ImportTask,
  archive: SchemeArchive,
  lexicons: LexiconCatalog,
  name: string,
  schema: Schema,
): Promise<SchemePlan> {
  const omissions = [...schema.omissions];
  const dictionary =
    typeof schema.dictionary === 'string'
      ? schema.dictionary
      : createDictionarySource(
          archive,
          lexicons,
          schema,
          await openTables(task, archive, schema.directory, schema.dictionary),
          omissions,
        );
  const phraseSources = schema.phraseFiles.map(file =>
    createPhraseSource(archive, file),
  );
  return { ...schema, name, dictionary, phraseSources, omissions };
}
