import type { KeyboardSession } from '../session/KeyboardSession';

const OPENING_MARKS = '“‘（《〈「『【〔〖［｛([{<"\'«';
const CLOSING_MARKS = '”’）》〉」』】〕〗］｝)]}>"\'»';

export function isPair(symbol: string): boolean {
  const index = OPENING_MARKS.indexOf(symbol[0]);
  return (
    symbol.length === 2 && index >= 0 && CLOSING_MARKS[index] === symbol[1]
  );
}

/** Inserts `symbol` as it is shown. A pair of quotes or brackets leaves the caret inside. */
export function typeSymbol(session: KeyboardSession, symbol: string): void {
  if (isPair(symbol)) {
    session.typePair(symbol[0], symbol[1]);
  } else if (
    session.mode.getState().scheme.kind === 'english' &&
    /^[!-@[-`{-~]$/.test(symbol)
  ) {
    // An apostrophe continues an English word, and other ASCII punctuation applies the pending correction.
    session.typeCharacter(symbol);
  } else {
    session.typeText(symbol);
  }
}
