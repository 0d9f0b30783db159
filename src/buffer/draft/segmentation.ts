import { LINE_BREAK_CLASS } from '../lineBreaks';

// A delimiter pattern matches a URL (to skip it), a line break with the
// whitespace after it, or a run of marks with its closing quotes and spaces.
// No alternative can fail after a long run, so a scan is linear.
const URL =
  '(?:https?://|www\\.)[^\\s，。！？；：、…]*[^\\s，。！？；：、….,!?;:"\')”]';
const CLOSING_MARKS = '”’」』）】》)\\]"\'';

function createDelimiterPattern(marks: string): RegExp {
  const lineBreak = `([${LINE_BREAK_CLASS}]\\s*)`;
  const markRun = `([${marks}]+)[${CLOSING_MARKS}]*([ \\t\\u3000]*)`;
  // Hermes would otherwise try every alternative at every character.
  const firstCharacter = `(?=[hw${LINE_BREAK_CLASS}${marks}])`;
  return new RegExp(`${firstCharacter}(?:${URL}|${lineBreak}|${markRun})`, 'g');
}

const SENTENCE_DELIMITER = createDelimiterPattern('。！？….!?');
const CLAUSE_DELIMITER = createDelimiterPattern('。！？…，；：.!?,;:');

const FULL_WIDTH_MARK = /[。！？；]|……/;
const DIGIT_SEPARATOR = /[，：]/;
const DIGIT = /\d/;
const HAN_CHARACTER = /[\u3400-\u9FFF]/;
const GRAPHEME_EXTENDER = /[\u0300-\u036F\u20D0-\u20FF\uFE00-\uFE0F]|\u200D/;
const ABBREVIATION = /\b(?:[A-HJ-Z]|[a-z]\.[a-z]|Mrs?|Ms|Dr|Prof|St|Jr|Sr|vs)$/;
const LIST_NUMBER = /^\s*\d{1,3}$/;
const ABBREVIATION_CONTEXT_LENGTH = 8;

function isNonTerminalPeriod(textBefore: string): boolean {
  return ABBREVIATION.test(textBefore) || LIST_NUMBER.test(textBefore);
}

function isTerminator(
  text: string,
  pieceStart: number,
  match: RegExpExecArray,
): boolean {
  const marks = match[2];
  if (FULL_WIDTH_MARK.test(marks)) {
    return true;
  }
  const next = text[match.index + match[0].length];
  if (DIGIT_SEPARATOR.test(marks)) {
    return !(DIGIT.test(text.charAt(match.index - 1)) && DIGIT.test(next));
  }
  const isBeforeSpace = match[3] !== '';
  if (marks !== '.') {
    return isBeforeSpace || HAN_CHARACTER.test(next);
  }
  const contextStart = Math.max(
    pieceStart,
    match.index - ABBREVIATION_CONTEXT_LENGTH,
  );
  return (
    isBeforeSpace && !isNonTerminalPeriod(text.slice(contextStart, match.index))
  );
}

/** Splits only at offsets from `minOffset` on. The pieces join to `text`, and none is blank unless `text` is. */
function splitText(
  text: string,
  delimiter: RegExp,
  minOffset: number,
): string[] {
  const pieces: string[] = [];
  const contentEnd = text.trimEnd().length;
  const firstOffset = Math.max(
    minOffset,
    text.length - text.trimStart().length + 1,
  );
  let pieceStart = 0;
  delimiter.lastIndex = 0;
  for (let match = delimiter.exec(text); match; match = delimiter.exec(text)) {
    const isLineBreak = match[1] !== undefined;
    const offset = isLineBreak ? match.index : delimiter.lastIndex;
    const isBoundary =
      offset >= firstOffset &&
      offset > pieceStart &&
      offset < contentEnd &&
      (isLineBreak ||
        (match[2] !== undefined &&
          isTerminator(text, pieceStart, match) &&
          !GRAPHEME_EXTENDER.test(text[offset])));
    if (isBoundary) {
      pieces.push(text.slice(pieceStart, offset));
      pieceStart = offset;
    }
  }
  pieces.push(text.slice(pieceStart));
  return pieces;
}

export function splitSentences(text: string): string[] {
  return splitText(text, SENTENCE_DELIMITER, 0);
}

/**
 * Splits `text + addedText` at the clause ends that `addedText` completes.
 * A clause ends only when the next one starts, so that `3.14`, `？！` and `。”` stay whole.
 */
export function appendClauses(text: string, addedText: string): string[] {
  return splitText(text + addedText, CLAUSE_DELIMITER, text.length);
}

/** Whether a letter typed after `text` starts a new block. */
export function isClauseComplete(text: string): boolean {
  return appendClauses(text, 'a').length > 1;
}
