import type { KeyboardSession } from '../../src/session/KeyboardSession';

const TOKEN_PATTERN = /\{(?:Backspace|Return|Select:[^}]+)\}|[^]/gu;
const SELECT_PREFIX = '{Select:';

export function getCompositionText(session: KeyboardSession): string {
  const { selectedText, keyLabels } = session.composition.getState();
  return (selectedText + keyLabels.join('')).trimEnd();
}

export function listCandidates(
  session: KeyboardSession,
  candidateCount: number,
) {
  session.loadCandidates(candidateCount);
  return session.composition.getState().candidates.slice(0, candidateCount);
}

function selectCandidateByText(
  session: KeyboardSession,
  text: string,
): boolean {
  const index = listCandidates(session, Infinity).findIndex(
    candidate => candidate.text === text,
  );
  if (index >= 0) {
    session.selectCandidate(index);
  }
  return index >= 0;
}

/**
 * Types `sequence`: a character is a tap; `{Backspace}`, `{Return}` and `{Select:text}` are actions.
 * Returns an error message for each selection that matched no candidate.
 */
export function typeKeySequence(
  session: KeyboardSession,
  sequence: string,
  afterKey = () => {},
): string[] {
  const errors: string[] = [];
  for (const token of sequence.match(TOKEN_PATTERN) ?? []) {
    if (token === '{Backspace}') {
      session.deleteBackward();
    } else if (token === '{Return}') {
      session.pressReturn();
    } else if (!token.startsWith(SELECT_PREFIX)) {
      session.typeCharacter(token);
    } else if (
      !selectCandidateByText(session, token.slice(SELECT_PREFIX.length, -1))
    ) {
      errors.push(`${token} matches no candidate`);
    }
    afterKey();
  }
  return errors;
}
