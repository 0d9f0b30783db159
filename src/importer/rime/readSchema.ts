import type { ImportedOptions } from '../../engine/imported/ImportedOptions';
import type { RewriteRule } from '../../engine/imported/rewriteRules';
import { SEPARATOR_KEY } from '../../engine/InputEngine';
import { DEFAULT_TABLE_OPTIONS } from '../../engine/table/TableOptions';
import { getImportFailure } from '../ImportError';
import type { Omission } from '../ImportResult';
import type { SchemePlan, FallbackDictionary } from '../SchemePlan';
import { parseRules } from './algebra/parseRules';
import { translateWholePattern } from './algebra/translatePattern';
import {
  getBoolean,
  getNumber,
  getString,
  getStrings,
  type ConfigNode,
} from './config/ConfigNode';
import type { ResolvedConfig } from './config/resolveConfig';
import { readComponents, type Components } from './readComponents';
import type { SchemeArchive } from './SchemeArchive';

/** A resolved and validated schema whose dictionary has not been opened. */
export interface Schema extends Omit<
  SchemePlan,
  'name' | 'dictionary' | 'phraseSources'
> {
  /** The directory in which its file names are looked up. */
  directory: string;
  /** The paths of the dictionary and of its packs. */
  dictionary: readonly string[] | FallbackDictionary;
  phraseFiles: readonly { path: string; isLeading: boolean }[];
}

const STOCK_DICTIONARIES = new Map<string, FallbackDictionary>([
  ['luna_pinyin', 'pinyin'],
  ['pinyin_simp', 'pinyin'],
  ['terra_pinyin', 'tonalPinyin'],
]);
/** Files that come with Rime and hold nothing that the keyboard uses. */
const UNUSED_PRESET =
  /^(?:default|symbols|punctuation|key_bindings|grammar)\.yaml$/;
/** Also comes with Rime. Its rules only add abbreviations and corrections, so a schema types without it. */
const PINYIN_PRESET = 'pinyin.yaml';

/** librime shows the keys unformatted when a rule is invalid. An unsafe rule is refused as it is everywhere. */
function readFormat(
  root: ConfigNode,
  path: string,
  omissions: Omission[],
): RewriteRule[] {
  try {
    return parseRules(getStrings(root, path)).map(rule => rule.rewrite);
  } catch (error) {
    const { code, subject } = getImportFailure(error);
    if (code !== 'invalidRule') {
      throw error;
    }
    omissions.push({ kind: 'invalidRule', name: subject });
    return [];
  }
}

function removeKeys(keys: string, removedKeys: string): string {
  return Array.from(keys)
    .filter(key => !removedKeys.includes(key))
    .join('');
}

function readSchemaOptions(
  root: ConfigNode,
  { section, engineKind, hasReverseLookup }: Components,
  omissions: Omission[],
): ImportedOptions {
  const getSpellerString = (key: string) => getString(root, `speller/${key}`);
  // Space always selects a candidate.
  const alphabet = removeKeys(
    getSpellerString('alphabet') || DEFAULT_TABLE_OPTIONS.alphabet,
    ' ',
  );
  const pattern = getSpellerString('auto_select_pattern');
  const maxCodeLength = Math.max(0, getNumber(root, 'speller/max_code_length'));
  const isTable = engineKind === 'table';
  return {
    alphabet,
    initials: removeKeys(
      getSpellerString('initials') || alphabet,
      getSpellerString('finals'),
    ),
    delimiters: removeKeys(
      getSpellerString('delimiter'),
      ` ${SEPARATOR_KEY}${alphabet}`,
    ),
    preeditRules: readFormat(root, `${section}/preedit_format`, omissions),
    commentRules: isTable
      ? readFormat(root, `${section}/comment_format`, omissions)
      : [],
    maxCodeLength,
    autoSelectPattern: pattern === '' ? null : translateWholePattern(pattern),
    offersCompletions: getBoolean(root, `${section}/enable_completion`, true),
    // With a maximum length, the key after a full code commits it, so no sentence can form.
    makesSentences:
      maxCodeLength === 0 &&
      getBoolean(root, `${section}/enable_sentence`, true),
    hasReverseLookup,
  };
}

function findDictionary(
  archive: SchemeArchive,
  directory: string,
  root: ConfigNode,
  { section, engineKind }: Components,
  omissions: Omission[],
): Schema['dictionary'] {
  const name = getString(root, `${section}/dictionary`);
  const path = archive.pathIndex.findPath(directory, `${name}.dict.yaml`);
  const fallback = STOCK_DICTIONARIES.get(name);
  if (path === null) {
    if (fallback === undefined || engineKind === 'table') {
      throw archive.pathIndex.createMissingFileError(`${name}.dict.yaml`);
    }
    omissions.push({ kind: 'stockDictionary', name });
    return fallback;
  }
  const paths = [path];
  for (const pack of getStrings(root, `${section}/packs`)) {
    const packPath = archive.pathIndex.findPath(directory, `${pack}.dict.yaml`);
    if (packPath === null) {
      omissions.push({ kind: 'missingReference', name: `${pack}.dict.yaml` });
    } else {
      paths.push(packPath);
    }
  }
  return paths;
}

/** Throws when the schema cannot type correctly. */
export function readSchema(
  archive: SchemeArchive,
  directory: string,
  { root, missingReferences }: ResolvedConfig,
): Schema {
  const references = missingReferences.filter(
    ({ name }) => !UNUSED_PRESET.test(name),
  );
  const hasEngine = getStrings(root, 'engine/translators').length > 0;
  const requiredReference = references.find(
    ({ name, affectsSpelling }) =>
      !hasEngine || (affectsSpelling && name !== PINYIN_PRESET),
  );
  if (requiredReference !== undefined) {
    throw archive.pathIndex.createMissingFileError(requiredReference.name);
  }
  const components = readComponents(root);
  const omissions: Omission[] = [
    ...references.map(({ name }) => ({
      kind: 'missingReference' as const,
      name,
    })),
    ...components.omissions,
  ];
  const grammarModel = getString(root, 'grammar/language');
  if (grammarModel !== '') {
    omissions.push({ kind: 'grammarModel', name: grammarModel });
  }
  return {
    directory,
    engineKind: components.engineKind,
    dictionary: findDictionary(archive, directory, root, components, omissions),
    // Schemas name phrase files that the user may or may not have written.
    phraseFiles: components.phraseFiles.flatMap(({ name, isLeading }) => {
      const path = archive.pathIndex.findLocalPath(directory, name);
      return path === null ? [] : [{ path, isLeading }];
    }),
    algebra: parseRules(getStrings(root, 'speller/algebra')),
    options: readSchemaOptions(root, components, omissions),
    autoCommitUnique: getBoolean(root, 'speller/auto_select'),
    ranking: components.ranking,
    omissions,
  };
}
