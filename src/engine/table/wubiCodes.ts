import type { Lexicon } from '../../lexicon/Lexicon';
import type { LexiconCatalog } from '../../lexicon/LexiconCatalog';
import type { Candidate } from '../InputEngine';
import { createPhraseEncoder } from './encodePhrase';

export const WUBI_FILE_NAME = 'wubi86.lexicon';
export const WUBI_CODE_LENGTH = 4;
/** The lexicon's rare characters start at this cost. */
export const WUBI_RARE_ENTRY_COST = 500;

const encodeWubiPhrase = createPhraseEncoder([
  { minLength: 2, maxLength: 2, formula: 'AaAbBaBb' },
  { minLength: 3, maxLength: 3, formula: 'AaBaCaCb' },
  { minLength: 4, maxLength: Infinity, formula: 'AaBaCaZa' },
]);

export function getWubiLexicon(lexicons: LexiconCatalog): Lexicon {
  return lexicons.getBundled(WUBI_FILE_NAME);
}

/** The longest code of `text`, since a short code may take keys that the full code lacks (我 is `q` and `trnt`). */
function findFullCode(lexicon: Lexicon, text: string): string | null {
  let fullCode: string | null = null;
  for (const entryIndex of lexicon.findEntriesByText(text)) {
    const code = lexicon.getCode(entryIndex);
    if (code.length > (fullCode?.length ?? 0)) {
      fullCode = code;
    }
  }
  return fullCode;
}

function findCharacterCodes(lexicon: Lexicon, text: string): string[] | null {
  const codes = Array.from(text, character => findFullCode(lexicon, character));
  return codes.every(code => code !== null) ? codes : null;
}

/** A character's full code, or a phrase's code by the Wubi rules. Null when a character has no code. */
export function getWubiCode(
  lexicons: LexiconCatalog,
  text: string,
): string | null {
  const codes = findCharacterCodes(getWubiLexicon(lexicons), text);
  if (codes === null) {
    return null;
  }
  return codes.length === 1 ? codes[0] : encodeWubiPhrase(codes);
}

/** Shows the candidate's code. A phrase of at most `maxPhraseLength` that the table lacks shows each character's. */
export function addWubiComment(
  lexicon: Lexicon,
  candidate: Candidate,
  maxPhraseLength: number,
): Candidate {
  const { text } = candidate;
  const isShort = text.length <= maxPhraseLength;
  const comment =
    findFullCode(lexicon, text) ??
    (isShort ? findCharacterCodes(lexicon, text)?.join(' ') : null);
  return { ...candidate, comment: comment ?? '' };
}
