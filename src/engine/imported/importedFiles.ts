import type { Directories } from '../../services/Directories';

// Each imported dictionary and each imported scheme has a directory, named by its id. docs/importing.md lists the files.

export const DICTIONARY_FILE_NAME = 'dictionary.lexicon';
export const OPTIONS_FILE_NAME = 'options.lexicon';
export const SPELLINGS_FILE_NAME = 'spellings.lexicon';
export const PHRASES_FILE_NAME = 'phrases.lexicon';

/** The cost in the phrases file of a phrase that precedes the dictionary's first candidate; others follow it. */
export const LEADING_PHRASE_COST = 0;
export const FOLLOWING_PHRASE_COST = 1;

/** In a table dictionary, an entry of at least this cost is a rare character that follows the completions. */
export const RARE_ENTRY_COST = 3e9;

export function getImportsDirectory(directories: Directories): string {
  return `${directories.shared}/imported`;
}

export function getImportedPath(
  directories: Directories,
  id: string,
  fileName: string,
): string {
  return `${getImportsDirectory(directories)}/${id}/${fileName}`;
}
