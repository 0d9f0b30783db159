import type { RewriteRule } from '../../../engine/imported/rewriteRules';
import type { SpellingKind } from '../../../engine/pinyin/spellings/Spelling';
import { ImportError } from '../../ImportError';
import { MAX_RULE_COUNT, MAX_RULE_LENGTH } from '../../limits';
import { translatePattern, translateWholePattern } from './translatePattern';

export interface AlgebraRule {
  rewrite: RewriteRule;
  /** The kind of spelling that the rule adds beside the original. Null when the result replaces the original. */
  derivedKind: SpellingKind | null;
}

const DERIVED_KINDS = new Map<string, SpellingKind>([
  ['derive', 'normal'],
  ['fuzz', 'fuzzy'],
  ['abbrev', 'abbreviation'],
  ['correction', 'correction'],
]);

/** The separator is the first character that is not a small letter. */
function splitRule(rule: string): (string | undefined)[] {
  const separator = /[^a-z]/.exec(rule)?.[0];
  return separator === undefined || rule.length > MAX_RULE_LENGTH
    ? []
    : rule.split(separator);
}

function parseRule(rule: string): AlgebraRule {
  const [name = '', left = '', right, tag = ''] = splitRule(rule);
  if (name === 'erase') {
    const pattern = translateWholePattern(left, rule);
    return {
      rewrite: { operation: 'replace', pattern, replacement: '' },
      derivedKind: null,
    };
  }
  if (right === undefined) {
    throw new ImportError('invalidRule', rule);
  }
  if (name === 'xlit' && Array.from(left).length === Array.from(right).length) {
    return {
      rewrite: { operation: 'transliterate', source: left, target: right },
      derivedKind: null,
    };
  }
  if (!['xform', 'derive', 'fuzz', 'abbrev'].includes(name)) {
    throw new ImportError('invalidRule', rule);
  }
  const pattern = translatePattern(left, rule);
  const taggedKind = name === 'derive' ? DERIVED_KINDS.get(tag) : undefined;
  return {
    rewrite: { operation: 'replace', pattern, replacement: right },
    derivedKind: taggedKind ?? DERIVED_KINDS.get(name) ?? null,
  };
}

export function parseRules(rules: readonly string[]): AlgebraRule[] {
  if (rules.length > MAX_RULE_COUNT) {
    throw new ImportError('algebraTooLarge');
  }
  return rules.map(parseRule);
}
