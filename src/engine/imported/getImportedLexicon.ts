import type { Lexicon } from '../../lexicon/Lexicon';
import type { LexiconCatalog } from '../../lexicon/LexiconCatalog';
import type { Directories } from '../../services/Directories';
import { getPinyinLexicon } from '../pinyin/pinyinLexicon';
import { DICTIONARY_FILE_NAME, getImportedPath } from './importedFiles';

/** The built-in Pinyin lexicon stands in when `dictionaryId` is null. */
export function getImportedLexicon(
  lexicons: LexiconCatalog,
  directories: Directories,
  dictionaryId: string | null,
): Lexicon {
  return dictionaryId === null
    ? getPinyinLexicon(lexicons)
    : lexicons.getImported(
        getImportedPath(directories, dictionaryId, DICTIONARY_FILE_NAME),
      );
}
