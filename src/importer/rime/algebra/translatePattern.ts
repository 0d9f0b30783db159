import { RegExpParser, type AST } from '@eslint-community/regexpp';
import { ImportError } from '../../ImportError';
import { MAX_RULE_LENGTH } from '../../limits';

/** The ways in which a pattern may try to match at one position. It allows three unbounded quantifiers in a row. */
const MAX_PATH_COUNT = 100_000;
/** What an unbounded quantifier multiplies the paths by: about the length of a long code. */
const UNBOUNDED_REPEAT_COUNT = 20;

const POSIX_CLASSES = new Map([
  ['[:alpha:]', 'A-Za-z'],
  ['[:alnum:]', 'A-Za-z0-9'],
  ['[:digit:]', '0-9'],
  ['[:lower:]', 'a-z'],
  ['[:upper:]', 'A-Z'],
  ['[:space:]', '\\s'],
  ['[:punct:]', '!-/:-@[-`{-~'],
]);
const BOOST_ESCAPES = new Map([
  ['\\A', '^'],
  ['\\z', '$'],
  ['\\Z', '$'],
  ['\\l', '[a-z]'],
  ['\\u', '[A-Z]'],
  ['\\<', '\\b(?=\\w)'],
  ['\\>', '\\b(?!\\w)'],
]);
/** An escape, or a character class, in which Boost reads a leading `]` as a literal. */
const BOOST_TOKEN =
  /\\.|\[(\^?)(\]?)((?:\[:\w+:\]|\\.|\[(?!:\w+:\])|[^[\]\\])*)\]/g;

function translateSyntax(pattern: string): string {
  return pattern.replace(
    BOOST_TOKEN,
    (token, negation: string, bracket: string, members?: string) => {
      if (members === undefined) {
        return BOOST_ESCAPES.get(token) ?? token;
      }
      const ranges = members.replace(
        /\[:\w+:\]/g,
        name => POSIX_CLASSES.get(name) ?? name,
      );
      return `[${negation}${bracket && '\\]'}${ranges}]`;
    },
  );
}

function getLiteralPrefix({ elements }: AST.Alternative): string {
  let prefix = '';
  for (const element of elements) {
    if (element.type !== 'Character') {
      break;
    }
    prefix += String.fromCharCode(element.value);
  }
  return prefix;
}

/** Alternatives exclude each other when no literal prefix starts another, as in `(zh|ch|zi)`. */
function areExclusive(alternatives: readonly AST.Alternative[]): boolean {
  const prefixes = alternatives.map(getLiteralPrefix).sort();
  return prefixes.every(
    (prefix, index) => index === 0 || !prefix.startsWith(prefixes[index - 1]),
  );
}

/** Estimates the backtracking of `node`. Repeating a part that can match in several ways is exponential. */
function countBacktrackingPaths(node: AST.Pattern | AST.Element): number {
  if (node.type === 'Quantifier') {
    const elementPathCount = countBacktrackingPaths(node.element);
    if (node.max > 1 && elementPathCount > 1) {
      return Infinity;
    }
    const repeatCount = Math.min(
      node.max - node.min + 1,
      UNBOUNDED_REPEAT_COUNT,
    );
    return repeatCount * elementPathCount;
  }
  if (!('alternatives' in node)) {
    return 1;
  }
  const pathCounts = node.alternatives.map(({ elements }) =>
    elements.reduce(
      (product, element) => product * countBacktrackingPaths(element),
      1,
    ),
  );
  return areExclusive(node.alternatives)
    ? Math.max(...pathCounts)
    : pathCounts.reduce((sum, count) => sum + count, 0);
}

function parsePattern(source: string, rule: string): AST.Pattern {
  try {
    return new RegExpParser({ ecmaVersion: 2018 }).parsePattern(source);
  } catch {
    throw new ImportError('invalidRule', rule);
  }
}

/** Converts a Boost regular expression to JavaScript's syntax. Errors name `rule`, in which the pattern stands. */
export function translatePattern(pattern: string, rule = pattern): string {
  if (pattern === '' || pattern.length > MAX_RULE_LENGTH) {
    throw new ImportError('invalidRule', rule);
  }
  const source = translateSyntax(pattern);
  if (countBacktrackingPaths(parsePattern(source, rule)) > MAX_PATH_COUNT) {
    throw new ImportError('unsafePattern', rule);
  }
  return source;
}

/** Like `translatePattern`, for a pattern that must match the whole text. */
export function translateWholePattern(pattern: string, rule = pattern): string {
  return `^(?:${translatePattern(pattern, rule)})$`;
}
