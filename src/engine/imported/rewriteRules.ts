/** One operation of Rime's spelling algebra, validated at import. Patterns are JavaScript's syntax. */
export type RewriteRule =
  | { operation: 'replace'; pattern: string; replacement: string }
  | { operation: 'transliterate'; source: string; target: string };

export type Rewrite = (text: string) => string;

/** A rule is not applied to longer text, which bounds both its growth and the backtracking of its pattern. */
export const MAX_REWRITTEN_LENGTH = 128;

/** Boost's format syntax: `$1`, `${1}`, `\1`, `$&`, an escape, or literal text. */
const REPLACEMENT_TOKEN = /\$(\d+)|\$\{(\d+)\}|\\(\d)|\$[&$]|\\.|[^$\\]+|./g;
const CASE_OPERATOR = /^\\([ULEul])$/;
const ESCAPES = new Map([
  ['\\t', '\t'],
  ['\\n', '\n'],
  ['$$', '$'],
]);

type ReplacementPart =
  { groupIndex: number } | { caseOperator: string } | string;

function parseReplacement(replacement: string): ReplacementPart[] {
  return [...replacement.matchAll(REPLACEMENT_TOKEN)].map(match => {
    const [token] = match;
    const group = token === '$&' ? '0' : (match[1] ?? match[2] ?? match[3]);
    if (group !== undefined) {
      return { groupIndex: Number(group) };
    }
    return CASE_OPERATOR.test(token)
      ? { caseOperator: token[1] }
      : (ESCAPES.get(token) ?? token.replace(/^\\(.)$/, '$1'));
  });
}

function changeCase(text: string, operator: string): string {
  if (operator === 'U' || operator === 'u') {
    return text.toUpperCase();
  }
  return operator === 'L' || operator === 'l' ? text.toLowerCase() : text;
}

/** `\U` and `\L` hold until `\E`; `\u` and `\l` change the next character. */
function expandReplacement(
  parts: readonly ReplacementPart[],
  groups: readonly (string | undefined)[],
): string {
  let result = '';
  let runOperator = 'E';
  let nextOperator = 'E';
  for (const part of parts) {
    if (typeof part === 'string' || 'groupIndex' in part) {
      const text = changeCase(
        typeof part === 'string' ? part : (groups[part.groupIndex] ?? ''),
        runOperator,
      );
      result += changeCase(text.slice(0, 1), nextOperator) + text.slice(1);
      nextOperator = text === '' ? nextOperator : 'E';
    } else if (part.caseOperator === 'u' || part.caseOperator === 'l') {
      nextOperator = part.caseOperator;
    } else {
      runOperator = part.caseOperator;
    }
  }
  return result;
}

function compileReplacement(pattern: string, replacement: string): Rewrite {
  const expression = new RegExp(pattern, 'g');
  const parts = parseReplacement(replacement);
  return text =>
    text.replace(expression, (...values: unknown[]) => {
      // The groups are followed by the offset of the match.
      const groupCount = values.findIndex(value => typeof value === 'number');
      return expandReplacement(
        parts,
        values.slice(0, groupCount) as (string | undefined)[],
      );
    });
}

function compileTransliteration(source: string, target: string): Rewrite {
  const targets = Array.from(target);
  const mapping = new Map(
    Array.from(source, (character, index) => [character, targets[index]]),
  );
  return text =>
    Array.from(text, character => mapping.get(character) ?? character).join('');
}

export function compileRewrite(rule: RewriteRule): Rewrite {
  const rewrite =
    rule.operation === 'replace'
      ? compileReplacement(rule.pattern, rule.replacement)
      : compileTransliteration(rule.source, rule.target);
  return text => (text.length > MAX_REWRITTEN_LENGTH ? text : rewrite(text));
}
