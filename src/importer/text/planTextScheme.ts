import type { SchemePlan } from '../SchemePlan';
import type { TextFile } from '../TextFile';
import { readTextDictionary } from './readTextDictionary';

const PRINTABLE_KEYS = String.fromCharCode(
  ...Array.from({ length: 0x7e - 0x20 }, (_, index) => 0x21 + index),
);
const FILE_EXTENSION = /(?:\.dict)?\.[a-z]{1,4}$/i;

export function planTextScheme(file: TextFile): SchemePlan {
  return {
    name: file.name.replace(FILE_EXTENSION, '').trim() || file.name,
    engineKind: 'table',
    dictionary: {
      key: file.name,
      byteCount: file.size,
      sortsByWeight: true,
      readEntries: (task, lineReport, addEntry) =>
        readTextDictionary(task, file, lineReport, addEntry),
    },
    phraseSources: [],
    algebra: [],
    options: {
      alphabet: PRINTABLE_KEYS,
      initials: PRINTABLE_KEYS,
      delimiters: '',
      preeditRules: [],
      commentRules: [],
      maxCodeLength: 0,
      autoSelectPattern: null,
      offersCompletions: true,
      makesSentences: false,
    },
    autoCommitUnique: false,
    ranking: { putsCharactersFirst: false, putsRareCharactersLast: false },
    omissions: [],
  };
}
