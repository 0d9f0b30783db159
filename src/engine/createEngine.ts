import type { LexiconCatalog } from '../lexicon/LexiconCatalog';
import type { Directories } from '../services/Directories';
import type { Scheme, UserPhrase } from '../storage/models';
import type { LearningRepository } from '../storage/repositories';
import { EmojiIndex } from './emoji/EmojiIndex';
import { EnglishDictionary } from './english/EnglishDictionary';
import { createImportedEngine } from './imported/createImportedEngine';
import type { InputEngine } from './InputEngine';
import {
  addMixedCandidates,
  type MixedSources,
} from './mixed/addMixedCandidates';
import { addRememberedSelections } from './mixed/addRememberedSelections';
import { UserPhraseIndex } from './mixed/UserPhraseIndex';
import { createPinyinEngine } from './pinyin/createPinyinEngine';
import { convertToDigits } from './pinyin/spellings/nineKey';
import { addScriptConversion } from './script/addScriptConversion';
import {
  createScriptConverter,
  type ScriptSettings,
} from './script/createScriptConverter';
import { addPinyinLookup } from './table/addPinyinLookup';
import type { CodeTableSources } from './table/CodeTable';
import { createTableEngine } from './table/createTableEngine';
import { createWubiPinyinEngine } from './table/createWubiPinyinEngine';
import { DEFAULT_TABLE_OPTIONS } from './table/TableOptions';
import {
  WUBI_CODE_LENGTH,
  WUBI_RARE_ENTRY_COST,
  getWubiLexicon,
} from './table/wubiCodes';

interface EngineSources {
  scheme: Scheme;
  settings: ScriptSettings;
  lexicons: LexiconCatalog;
  learning: LearningRepository;
  userPhrases: readonly UserPhrase[];
  directories: Directories;
  emojiVersion: number;
}

const MIN_FULL_PINYIN_LENGTHS: Partial<Record<Scheme['kind'], number>> = {
  pinyin: 1,
  wubiPinyin: WUBI_CODE_LENGTH + 1,
};

function isWubi({ kind }: Scheme): boolean {
  return kind === 'wubi86' || kind === 'wubiPinyin';
}

function createPinyin(
  { scheme, lexicons, learning }: EngineSources,
  spelling: 'full' | 'nineKey' | 'ziranma',
): InputEngine {
  const { fuzzyPairs } = scheme;
  // Beside Wubi, corrections would find Pinyin in every code.
  const correctsTypos = scheme.correctsTypos && !isWubi(scheme);
  return createPinyinEngine({
    lexicons,
    learning,
    spelling,
    fuzzyPairs,
    correctsTypos,
  });
}

function getWubiSources({
  scheme,
  lexicons,
  learning,
  userPhrases,
}: EngineSources): CodeTableSources {
  return {
    lexicon: getWubiLexicon(lexicons),
    learning,
    codeSpace: 'wubi86',
    userPhrases,
    options: {
      ...DEFAULT_TABLE_OPTIONS,
      maxCodeLength: WUBI_CODE_LENGTH,
      autoSelect: scheme.autoCommitUnique,
      rareEntryCost: WUBI_RARE_ENTRY_COST,
    },
  };
}

function createWubiEngine(sources: EngineSources): InputEngine {
  const wubiSources = getWubiSources(sources);
  const engine = createTableEngine(wubiSources);
  return sources.scheme.zLookup
    ? addPinyinLookup(
        engine,
        createPinyin(sources, 'full'),
        wubiSources.lexicon,
      )
    : engine;
}

/** The engine of `scheme` alone, in its dictionary's script. */
function createSchemeEngine(sources: EngineSources): InputEngine {
  switch (sources.scheme.kind) {
    case 'pinyin':
      return createPinyin(sources, 'full');
    case 't9':
      return createPinyin(sources, 'nineKey');
    case 'doublePinyin':
    case 'chord':
      return createPinyin(sources, 'ziranma');
    case 'wubi86':
      return createWubiEngine(sources);
    case 'wubiPinyin':
      return createWubiPinyinEngine(
        getWubiSources(sources),
        createPinyin(sources, 'full'),
      );
    case 'imported':
      return createImportedEngine(sources);
    case 'english':
      throw new RangeError(
        'createEngine: scheme.kind "english" has no composition; use EnglishInput',
      );
  }
}

function getMixedSources({
  scheme: { kind },
  lexicons,
  userPhrases,
  emojiVersion,
}: EngineSources): MixedSources {
  return {
    emoji: new EmojiIndex(lexicons, emojiVersion),
    phrases:
      kind === 'wubiPinyin'
        ? null
        : new UserPhraseIndex(
            userPhrases,
            kind === 't9' ? convertToDigits : undefined,
          ),
    english:
      kind === 't9' || kind === 'chord'
        ? null
        : new EnglishDictionary(lexicons),
    minFullPinyinLength: MIN_FULL_PINYIN_LENGTHS[kind] ?? Infinity,
  };
}

/** Builds the engine of a Chinese scheme. Throws when one of its dictionaries cannot be opened. */
export function createEngine(sources: EngineSources): InputEngine {
  const { scheme, settings, lexicons, learning } = sources;
  let engine = createSchemeEngine(sources);
  if (scheme.importDetails?.engineKind === 'table') {
    // An imported shape code types exactly its character.
    return engine;
  }
  // The built-in dictionaries are Simplified; an imported one may be in either script.
  if (settings.script === 'traditional' || scheme.kind === 'imported') {
    engine = addScriptConversion(
      engine,
      createScriptConverter(lexicons, settings),
    );
  }
  if (scheme.kind !== 'wubi86') {
    engine = addMixedCandidates(engine, getMixedSources(sources));
  }
  // Typists select Wubi short codes without looking, so their order is fixed.
  const minKeyCount = isWubi(scheme) ? WUBI_CODE_LENGTH : 1;
  return addRememberedSelections(engine, learning, minKeyCount);
}
