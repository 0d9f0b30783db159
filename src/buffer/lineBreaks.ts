/** The body of a character class: every code point that a host may treat as Return. */
export const LINE_BREAK_CLASS = '\\n\\r\\v\\f\\u0085\\u2028\\u2029';

const LINE_BREAK = new RegExp(`[${LINE_BREAK_CLASS}]`);
const LINE_BREAK_RUN = new RegExp(`[${LINE_BREAK_CLASS}]+`, 'g');
// `\s` omits U+0085.
const WHITESPACE = /[\s\u0085]/;

interface InsertionText {
  /** What the field receives. It is empty, or no line break follows its last visible character. */
  text: string;
  /** The trailing line breaks, which belong to the next block. */
  trailingBreaks: string;
}

/** On iOS an inserted line break is Return, so only a plain multi-line field receives one, and never last. */
export function prepareInsertion(
  source: string,
  isMultiline: boolean,
): InsertionText {
  let end = source.length;
  for (let index = end - 1; WHITESPACE.test(source.charAt(index)); index--) {
    if (LINE_BREAK.test(source[index])) {
      end = index;
    }
  }
  const text = source.slice(0, end);
  return {
    text: isMultiline ? text : text.replace(LINE_BREAK_RUN, ' '),
    trailingBreaks: source.slice(end),
  };
}

/** Replaces each line break by a visible mark of the same length, so that offsets stay valid. */
export function markLineBreaks(text: string): string {
  return text
    .replace(/\r\n/g, '↵\u200B')
    .replace(LINE_BREAK_RUN, run => '↵'.repeat(run.length));
}
