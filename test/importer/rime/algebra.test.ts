import fc from 'fast-check';
import { getImportFailure } from '../../../src/importer/ImportError';
import { createSpeller } from '../../../src/importer/rime/algebra/createSpeller';
import { parseRules } from '../../../src/importer/rime/algebra/parseRules';
import { runSteps } from '../../../src/lexicon/steps';

function spellCode(code: string, rules: string[]) {
  return Object.fromEntries(runSteps(createSpeller(parseRules(rules))(code)));
}

function getFailureCode(code: string, rules: string[]) {
  try {
    spellCode(code, rules);
    return null;
  } catch (error) {
    return getImportFailure(error).code;
  }
}

test.each([
  ['xform/a/o/', 'banana', 'bonono'],
  ['xform a/ b', 'a/', 'b'],
  ['xform|^(.)(.)|$2$1|', 'abc', 'bac'],
  ['xform/(a)/${1}4/', 'a', 'a4'],
  ['xform/^./$0$&/', 'ab', 'aab'],
  ['xform/(a)|(b)/[$1$2$3]/', 'b', '[b]'],
  ['xform/^(..)(.)/\\U$1\\E$2/', 'abcd', 'ABcd'],
  ['xform/^(.+)/\\u$1/', 'abc', 'Abc'],
  ['xform/.+/\\L$0/', 'ABC', 'abc'],
  ['xform/(?<=[jq])u(?!n)/v/', 'jujun', 'jvjun'],
  ['xform/[[:digit:]]//', 'ni3', 'ni'],
  ['xform/\\<(\\l)/\\U$1/', 'ab', 'Ab'],
  ['xlit/ǐǎ𠮷/iaj/', 'nǐǎ𠮷', 'niaj'],
])('%s turns %s into %s', (rule, code, expectedKeys) => {
  expect(spellCode(code, [rule])).toEqual({ [expectedKeys]: 'normal' });
});

test('erase needs a match of the whole spelling', () => {
  expect(spellCode('ng', ['erase/n|ng/'])).toEqual({});
  expect(spellCode('nga', ['erase/n|ng/'])).toEqual({ nga: 'normal' });
});

test('each derivation keeps the original and marks its kind', () => {
  expect(
    spellCode('zhang', [
      'derive/^zhang$/vh/',
      'fuzz/^zhang$/zang/',
      'abbrev/^zhang$/zh/',
      'derive/^zhang$/zhagn/correction',
    ]),
  ).toEqual({
    zhang: 'normal',
    vh: 'normal',
    zang: 'fuzzy',
    zh: 'abbreviation',
    zhagn: 'correction',
  });
});

test('a later rule applies to derived spellings and keeps their kind', () => {
  expect(spellCode('zha', ['abbrev/^(zh).+/$1/', 'xform/^zh/v/'])).toEqual({
    va: 'normal',
    v: 'abbreviation',
  });
});

test('the better kind counts when two rules give the same keys', () => {
  expect(spellCode('a1', ['abbrev/^(.).+/$1/', 'derive/\\d//'])).toEqual({
    a1: 'normal',
    a: 'normal',
  });
});

test.each([
  'xlit/ab/c/',
  'xform/(/a/',
  'xform/a',
  'shuffle/a/b/',
  'erase//',
  'xform',
])('refuses the invalid rule %s', rule => {
  expect(getFailureCode('a', [rule])).toBe('invalidRule');
});

test.each([
  '(a+)+$',
  '(a*)*b',
  '(?:a?b?){2,}',
  '(a|aa)+$',
  '(?=(.+)*x)',
  '.*.*.*.*.*.*x',
  `${'a?'.repeat(30)}b`,
])('refuses the pattern %s', pattern => {
  expect(getFailureCode('a', [`xform/${pattern}/x/`])).toBe('unsafePattern');
});

test.each(['^(.*)(ng?)?$', '(zh|ch|zi)+', '([a-z]{2})+', '[(+)*]+'])(
  'accepts the pattern %s',
  pattern => {
    expect(getFailureCode('a', [`xform/${pattern}/x/`])).toBeNull();
  },
);

test.each([
  ['count', Array.from('abcdefghijklmnopqrst', key => `derive/$/${key}/`)],
  ['length', Array(20).fill('xform/.+/$0$0/')],
])('refuses algebra that exceeds the limit in %s', (_, rules) => {
  expect(getFailureCode('a', rules)).toBe('algebraTooLarge');
});

test('arbitrary rules apply or get a typed refusal', () => {
  const joinTokens = (...tokens: string[]) =>
    fc
      .array(fc.constantFrom(...tokens), { maxLength: 8 })
      .map(parts => parts.join(''));
  const rule = fc
    .tuple(
      fc.constantFrom('xform', 'derive', 'abbrev', 'fuzz', 'erase', 'xlit'),
      joinTokens(
        'a',
        '.',
        '(',
        ')',
        '(a)',
        '(?<n>a)',
        '[',
        ']',
        '^',
        '$',
        '*',
        '+',
        '?',
        '|',
        '\\',
        '\\1',
        '{2}',
        '(?<=',
        '[:alpha:]',
      ),
      joinTokens(
        'a',
        '$',
        '$0',
        '$1',
        '$9',
        '${',
        '}',
        '\\',
        '\\U',
        '\\u',
        '\\E',
      ),
    )
    .map(parts => parts.join('/'));
  fc.assert(
    fc.property(fc.array(rule, { maxLength: 4 }), rules => {
      expect([
        null,
        'invalidRule',
        'unsafePattern',
        'algebraTooLarge',
      ]).toContain(getFailureCode('aaaaaaab', rules));
    }),
    { seed: 6, numRuns: 3000 },
  );
});
