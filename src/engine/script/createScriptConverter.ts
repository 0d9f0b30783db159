import type { LexiconCatalog } from '../../lexicon/LexiconCatalog';
import type { Settings } from '../../storage/settings';
import { ConversionTable } from './ConversionTable';
import { SCRIPT_FILE_NAME, SCRIPT_TABLE_PREFIXES } from './scriptTables';

export type ScriptSettings = Pick<Settings, 'script' | 'traditionalRegion'>;

/** Converts text of either script to the chosen one. */
export interface ScriptConverter {
  convertWord(text: string): string;
  /** The usual form of the joined words, then the other forms of a one-to-many character (發, 髮). */
  listForms(words: readonly string[]): string[];
}

export function createScriptConverter(
  lexicons: LexiconCatalog,
  { script, traditionalRegion }: ScriptSettings,
): ScriptConverter {
  const lexicon = lexicons.getBundled(SCRIPT_FILE_NAME);
  const openTable = (name: keyof typeof SCRIPT_TABLE_PREFIXES) =>
    new ConversionTable(lexicon, SCRIPT_TABLE_PREFIXES[name]);
  const toSimplified = openTable('toSimplified');
  if (script === 'simplified') {
    return {
      convertWord: text => toSimplified.convertWords([text]),
      listForms: words => listTableForms(toSimplified, words),
    };
  }

  const toTraditional = openTable('toTraditional');
  const toRegional = openTable(traditionalRegion);

  /** Text that is already Traditional keeps the characters that both scripts use: 范 in 范先生來. */
  function restoreSharedCharacters(
    text: string,
    convertedText: string,
  ): string {
    const convertedCharacters = Array.from(convertedText);
    return Array.from(text, (character, index) =>
      listTableForms(toTraditional, [character]).includes(character)
        ? character
        : convertedCharacters[index],
    ).join('');
  }

  function listForms(words: readonly string[]): string[] {
    const text = words.join('');
    const forms = listTableForms(toTraditional, words);
    if (
      forms.length === 1 &&
      forms[0] !== text &&
      toSimplified.convertWords(words) !== text
    ) {
      forms[0] = restoreSharedCharacters(text, forms[0]);
    }
    return forms.map(form => toRegional.convertWords([form]));
  }

  return { convertWord: text => listForms([text])[0], listForms };
}

function listTableForms(
  table: ConversionTable,
  words: readonly string[],
): string[] {
  return [table.convertWords(words), ...table.findOtherForms(words.join(''))];
}
