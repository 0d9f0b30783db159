import { ENGLISH_FILE_NAME } from '../../../engine/english/englishFormat';
import { getImportedLexicon } from '../../../engine/imported/getImportedLexicon';
import { getPinyinLexicon } from '../../../engine/pinyin/pinyinLexicon';
import { WUBI_FILE_NAME } from '../../../engine/table/wubiCodes';
import type { Lexicon } from '../../../lexicon/Lexicon';
import type { LexiconCatalog } from '../../../lexicon/LexiconCatalog';
import type { Directories } from '../../../services/Directories';
import type { Scheme } from '../../../storage/models';

/** Throws when the file is missing or damaged. */
export function openSchemeLexicon(
  { kind, importDetails }: Scheme,
  lexicons: LexiconCatalog,
  directories: Directories,
): Lexicon {
  switch (kind) {
    case 'imported':
      return getImportedLexicon(
        lexicons,
        directories,
        importDetails?.dictionaryId ?? null,
      );
    case 'wubi86':
    case 'wubiPinyin':
      return lexicons.getBundled(WUBI_FILE_NAME);
    case 'english':
      return lexicons.getBundled(ENGLISH_FILE_NAME);
    default:
      return getPinyinLexicon(lexicons);
  }
}
