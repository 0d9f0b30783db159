import { FUZZY_PAIRS, type FuzzyPair } from '../../src/storage/models';
import { importForReplay } from '../importForReplay';
import { resolveArgumentPath } from './commandLine';
import { createNodePhone, type NodePhone } from './createNodePhone';

/** The `parseArgs` options that `replay`, `eval` and `bench` share. */
export const TYPING_OPTIONS = {
  scheme: { type: 'string' },
  script: { type: 'string' },
  'auto-commit': { type: 'boolean' },
  'no-correction': { type: 'boolean' },
  fuzzy: { type: 'string' },
  learn: { type: 'boolean' },
  import: { type: 'string' },
  schema: { type: 'string' },
} as const;

export type TypingOptions = {
  [
    Name in keyof typeof TYPING_OPTIONS
  ]?: (typeof TYPING_OPTIONS)[Name]['type'] extends 'boolean'
    ? boolean
    : string;
};

const SCHEME_IDS = [
  'pinyin',
  't9',
  'doublePinyin',
  'wubi86',
  'wubiPinyin',
  'english',
] as const;

function parseChoice<Choice extends string>(
  optionName: string,
  value: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find(item => item === value);
  if (choice === undefined) {
    throw new Error(
      `--${optionName} is ${JSON.stringify(value)}; expected one of ${choices.join(', ')}`,
    );
  }
  return choice;
}

function parseFuzzyPairs(value: string | undefined): FuzzyPair[] {
  return value === undefined
    ? []
    : value
        .split(',')
        .map(pair => parseChoice('fuzzy', pair.trim(), FUZZY_PAIRS));
}

/** A fresh install, set up through the companion app's storage as `options` say. The keyboard is still hidden. */
export async function createConfiguredPhone(
  options: TypingOptions,
): Promise<NodePhone> {
  if (
    options.import === undefined
      ? options.schema !== undefined
      : options.scheme !== undefined
  ) {
    throw new Error(
      '--schema needs --import, and --scheme cannot be combined with it',
    );
  }
  const builtinSchemeId = parseChoice(
    'scheme',
    options.scheme ?? 'pinyin',
    SCHEME_IDS,
  );
  const script = parseChoice('script', options.script ?? 'simplified', [
    'simplified',
    'traditional',
  ]);
  const fuzzyPairs = parseFuzzyPairs(options.fuzzy);

  const phone = await createNodePhone();
  const { schemeId } =
    options.import === undefined
      ? { schemeId: builtinSchemeId }
      : await importForReplay(
          phone,
          resolveArgumentPath(options.import),
          options.schema,
        );
  phone.appStorage.schemes.updateScheme(schemeId, {
    active: true,
    fuzzyPairs,
    correctsTypos: !options['no-correction'],
    ...(options['auto-commit'] && { autoCommitUnique: true }),
  });
  phone.appStorage.settings.updateSettings({
    script,
    currentSchemeId: schemeId,
  });
  return phone;
}

/** Shows the keyboard; throws when it had to fall back to another scheme. */
export function showKeyboard({ host, session }: NodePhone): void {
  host.setState({ isVisible: true });
  const { failedScheme } = session.mode.getState();
  if (failedScheme) {
    throw new Error(
      `the dictionary of scheme ${failedScheme.id} cannot be opened`,
    );
  }
}
