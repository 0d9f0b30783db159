import type { LexiconCatalog } from '../../lexicon/LexiconCatalog';
import type { Directories } from '../../services/Directories';
import type { Scheme, UserPhrase } from '../../storage/models';
import type { LearningRepository } from '../../storage/repositories';
import { SEPARATOR_KEY, type InputEngine } from '../InputEngine';
import { overrideEngine } from '../mixed/overrideEngine';
import { createPinyinEngine } from '../pinyin/createPinyinEngine';
import { PhoneticEngine } from '../pinyin/PhoneticEngine';
import { NINE_KEY_PROFILE } from '../pinyin/searchProfiles';
import { createTableEngine } from '../table/createTableEngine';
import type { TableOptions } from '../table/TableOptions';
import { addReverseLookup } from './addReverseLookup';
import { addSchemaPhrases } from './addSchemaPhrases';
import { createFormatter } from './createFormatter';
import { createKeypadNotation } from './createKeypadNotation';
import { formatKeyLabels } from './formatKeyLabels';
import { getImportedLexicon } from './getImportedLexicon';
import {
  OPTIONS_FILE_NAME,
  PHRASES_FILE_NAME,
  RARE_ENTRY_COST,
  SPELLINGS_FILE_NAME,
  getImportedPath,
} from './importedFiles';
import { readOptions, type ImportedOptions } from './ImportedOptions';

interface ImportedEngineSources {
  scheme: Scheme;
  lexicons: LexiconCatalog;
  learning: LearningRepository;
  directories: Directories;
  userPhrases: readonly UserPhrase[];
}

function getTableOptions(
  options: ImportedOptions,
  scheme: Scheme,
): TableOptions {
  const { alphabet, initials, maxCodeLength, autoSelectPattern } = options;
  return {
    alphabet,
    initials,
    maxCodeLength,
    autoSelect: scheme.autoCommitUnique,
    autoSelectPattern:
      autoSelectPattern === null ? null : new RegExp(autoSelectPattern),
    offersCompletions: options.offersCompletions,
    makesSentences: options.makesSentences,
    rareEntryCost: RARE_ENTRY_COST,
    formatCode: createFormatter(options.commentRules),
  };
}

/** Applies the schema's initials, delimiters and preedit format. */
function addSchemaKeys(
  engine: InputEngine,
  options: ImportedOptions,
): InputEngine {
  const formatSyllable = createFormatter(options.preeditRules);
  const replaceDelimiters = (keys: string) =>
    Array.from(keys, key =>
      options.delimiters.includes(key) ? SEPARATOR_KEY : key,
    ).join('');
  return overrideEngine(engine, {
    acceptsKey: (key, keys) =>
      keys === ''
        ? options.initials.includes(key)
        : engine.acceptsKey(replaceDelimiters(key), keys),
    decode(input) {
      const keys = replaceDelimiters(input.keys);
      const result = engine.decode({ ...input, keys });
      return {
        ...result,
        rawText: input.keys,
        keyLabels: formatKeyLabels(keys, result.keyLabels, formatSyllable),
      };
    },
  });
}

/** Throws when a file of the scheme is missing or damaged. */
export function createImportedEngine({
  scheme,
  lexicons,
  learning,
  directories,
  userPhrases,
}: ImportedEngineSources): InputEngine {
  if (scheme.importDetails === null) {
    throw new RangeError(
      `createImportedEngine: scheme "${scheme.id}" has no importDetails`,
    );
  }
  const { engineKind, dictionaryId } = scheme.importDetails;
  const openFile = (fileName: string) =>
    lexicons.getImported(getImportedPath(directories, scheme.id, fileName));
  const options = readOptions(openFile(OPTIONS_FILE_NAME));
  const sources = {
    lexicon: getImportedLexicon(lexicons, directories, dictionaryId),
    learning,
    codeSpace: dictionaryId ?? 'pinyin',
  };

  function createPhoneticEngine(): InputEngine {
    const spellingTable = openFile(SPELLINGS_FILE_NAME);
    const phoneticSources = { ...sources, lexicons, spellingTable };
    return scheme.layoutId === 't9'
      ? new PhoneticEngine({
          ...phoneticSources,
          profile: NINE_KEY_PROFILE,
          notation: createKeypadNotation(sources.lexicon, spellingTable),
        })
      : addSchemaKeys(new PhoneticEngine(phoneticSources), options);
  }

  function createTableSchemeEngine(): InputEngine {
    const tableEngine = addSchemaKeys(
      createTableEngine({
        ...sources,
        userPhrases,
        options: getTableOptions(options, scheme),
      }),
      options,
    );
    if (!options.hasReverseLookup) {
      return tableEngine;
    }
    const pinyinEngine = createPinyinEngine({
      lexicons,
      learning,
      spelling: 'full',
      fuzzyPairs: [],
      correctsTypos: false,
    });
    return addReverseLookup(tableEngine, pinyinEngine, sources.lexicon);
  }

  return addSchemaPhrases(
    engineKind === 'phonetic'
      ? createPhoneticEngine()
      : createTableSchemeEngine(),
    openFile(PHRASES_FILE_NAME),
  );
}
