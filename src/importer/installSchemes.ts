import { getImportsDirectory } from '../engine/imported/importedFiles';
import { getPinyinLexicon } from '../engine/pinyin/pinyinLexicon';
import { getSchemeName } from '../localization/schemeNameStrings';
import { DEFAULT_SCHEME_OPTIONS } from '../storage/builtinSchemes';
import { createId } from '../storage/createId';
import type { Scheme } from '../storage/models';
import {
  compileDictionary,
  type CompiledDictionary,
} from './compile/compileDictionary';
import { compileScheme } from './compile/compileScheme';
import { getUniqueName } from './getUniqueName';
import type { ImportResult } from './ImportResult';
import type { ImportServices } from './ImportServices';
import type { ImportTask } from './ImportTask';
import { createLineReport, type LineReport } from './LineReport';
import type { SchemePlan } from './SchemePlan';

interface StagedDictionary extends CompiledDictionary {
  id: string | null;
}

/** What expanding a phonetic scheme's algebra costs, expressed as a file size for the progress. */
const SPELLING_BYTE_COUNT = 100_000;
const NINE_KEY_DIGITS = Array.from('23456789');

/** Plans with the same key share one dictionary. A table's algebra, ranking and text index are compiled into its lexicon. */
function getDictionaryKey(plan: SchemePlan): string {
  const { dictionary, engineKind, algebra, ranking, options } = plan;
  return typeof dictionary === 'string'
    ? dictionary
    : JSON.stringify([
        dictionary.key,
        engineKind === 'table' && [algebra, ranking, options.hasReverseLookup],
      ]);
}

/** True when the algebra spells every letter as its digit on a phone keypad. */
function isNineKeyScheme(
  { engineKind, options }: SchemePlan,
  extraKeys: string,
) {
  return (
    engineKind === 'phonetic' &&
    !extraKeys.includes('1') &&
    NINE_KEY_DIGITS.every(
      digit => extraKeys.includes(digit) && options.initials.includes(digit),
    )
  );
}

async function stageDictionary(
  task: ImportTask,
  services: ImportServices,
  plan: SchemePlan,
  stagingDirectory: string,
  lineReport: LineReport,
): Promise<StagedDictionary> {
  if (typeof plan.dictionary === 'string') {
    const { entryCount, syllables } = getPinyinLexicon(services.lexicons);
    return { id: null, entryCount, syllables, usedKeys: null };
  }
  const id = createId();
  const directory = `${stagingDirectory}/${id}`;
  return {
    id,
    ...(await compileDictionary(
      task,
      services,
      plan,
      plan.dictionary,
      directory,
      lineReport,
    )),
  };
}

/**
 * Compiles `plans` in `stagingDirectory`, moves the results to the shared directory, and then adds all the schemes in
 * one transaction. Until that transaction, everything written is a stray file.
 */
export async function installSchemes(
  task: ImportTask,
  services: ImportServices,
  plans: readonly SchemePlan[],
  stagingDirectory: string,
): Promise<ImportResult> {
  const { fileSystem, directories, scheduler } = services;
  const lineReport = createLineReport();
  const dictionaryKeys = plans.map(getDictionaryKey);
  const tasks = task.splitTask(
    plans.flatMap(({ dictionary, engineKind }, index) => [
      typeof dictionary === 'string' ||
      dictionaryKeys.indexOf(dictionaryKeys[index]) < index
        ? 0
        : dictionary.byteCount,
      engineKind === 'phonetic' ? SPELLING_BYTE_COUNT : 0,
    ]),
  );
  const dictionaries = new Map<string, StagedDictionary>();
  const { language } = services.environment.getState();
  const takenNames = services.schemes
    .listSchemes()
    .map(scheme => getSchemeName(scheme, language));
  const schemes: Scheme[] = [];

  for (const [index, plan] of plans.entries()) {
    const [dictionaryTask, schemeTask] = tasks.slice(2 * index);
    const dictionary =
      dictionaries.get(dictionaryKeys[index]) ??
      (await stageDictionary(
        dictionaryTask,
        services,
        plan,
        stagingDirectory,
        lineReport,
      ));
    dictionaries.set(dictionaryKeys[index], dictionary);
    const id = createId();
    const extraKeys = await compileScheme(
      schemeTask,
      fileSystem,
      plan,
      dictionary,
      `${stagingDirectory}/${id}`,
      lineReport,
    );
    const isNineKey = isNineKeyScheme(plan, extraKeys);
    const name = getUniqueName(plan.name, takenNames);
    takenNames.push(name);
    schemes.push({
      ...DEFAULT_SCHEME_OPTIONS,
      id,
      name,
      kind: 'imported',
      source: 'imported',
      autoCommitUnique: plan.autoCommitUnique,
      layoutId: isNineKey ? 't9' : 'standard',
      importDetails: {
        importedAt: scheduler.getTime(),
        engineKind: plan.engineKind,
        dictionaryId: dictionary.id,
        entryCount: dictionary.entryCount,
        extraKeys: isNineKey ? '' : extraKeys,
      },
    });
  }

  const importsDirectory = getImportsDirectory(directories);
  await fileSystem.createDirectory(importsDirectory);
  for (const id of await fileSystem.listDirectory(stagingDirectory)) {
    await fileSystem.movePath(
      `${stagingDirectory}/${id}`,
      `${importsDirectory}/${id}`,
    );
  }
  task.assertNotCancelled();
  services.schemes.addSchemes(schemes);
  return {
    schemes,
    lineReport,
    omissions: plans.flatMap(plan => plan.omissions),
  };
}
