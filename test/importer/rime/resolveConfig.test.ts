import fc from 'fast-check';
import { ImportError } from '../../../src/importer/ImportError';
import {
  isList,
  isMap,
  type ConfigNode,
} from '../../../src/importer/rime/config/ConfigNode';
import { parseYaml } from '../../../src/importer/rime/config/parseYaml';
import { resolveConfig } from '../../../src/importer/rime/config/resolveConfig';

function toPlainValue(node: ConfigNode): unknown {
  if (isMap(node)) {
    return Object.fromEntries(
      [...node].map(([key, child]) => [key, toPlainValue(child)]),
    );
  }
  return isList(node) ? node.map(toPlainValue) : node;
}

/** Resolves the first of `files`, whose keys are file ids. */
async function resolveFiles(files: Record<string, string>) {
  const nodes = new Map(
    Object.entries(files).map(([id, yaml]) => [
      id,
      parseYaml(yaml.split('\n'), `${id}.yaml`),
    ]),
  );
  return resolveConfig(Object.keys(files)[0], async id => nodes.get(id));
}

async function resolveValue(files: Record<string, string>) {
  return toPlainValue((await resolveFiles(files)).root);
}

test('keeps scalars as written, takes the last duplicate key and drops control characters', async () => {
  expect(
    await resolveValue({
      a: 'v: 1.10\nd: 2020-01-02\nk: 1\nk: "x\u0001y"\nl: [\n  no\n]',
    }),
  ).toEqual({
    v: '1.10',
    d: '2020-01-02',
    k: 'xy',
    l: ['no'],
  });
});

test('names the line of a syntax error', async () => {
  await expect(resolveFiles({ a: 'x:\n  y: 1\n\tz: 2' })).rejects.toMatchObject(
    {
      failure: { code: 'invalidYaml', subject: 'a.yaml', lineNumber: 3 },
    },
  );
});

test.each(['b:/x', 'b.yaml:/x', 'b:x', 'b:/x?', '/own', 'own'])(
  'includes %s',
  async reference => {
    expect(
      await resolveValue({
        a: `own: [1]\ny: {__include: "${reference}"}`,
        b: 'x: [1]',
      }),
    ).toMatchObject({ y: ['1'] });
  },
);

test('merges the keys beside a root include into the included maps, and replaces lists', async () => {
  expect(
    await resolveValue({
      a: '__include: b:/\nm: {y: 3, l: [4]}',
      b: 'm: {x: 1, y: 2, l: [1, 2]}',
    }),
  ).toEqual({
    m: { x: '1', y: '3', l: ['4'] },
  });
});

test('appends to an included list and leaves its source unchanged', async () => {
  expect(
    await resolveValue({ a: 'x: [1]\ny: {__include: x, __append: [2]}' }),
  ).toEqual({ x: ['1'], y: ['1', '2'] });
});

test('builds a list from a list of patches', async () => {
  expect(
    await resolveValue({
      a: 'l: {__patch: ["b:/p", "b:/absent?", "b:/q"]}',
      b: 'p: {__append: [1]}\nq: {__append: [2]}',
    }),
  ).toEqual({ l: ['1', '2'] });
});

test.each([
  ['m/l/+: [c]', ['a', 'b', 'c']],
  ['m/l: [c]', ['c']],
  ['m/l/=: [c]', ['c']],
  ['m/l/@0: c', ['c', 'b']],
  ['m/l/@last: c', ['a', 'c']],
  ['m/l/@next: c', ['a', 'b', 'c']],
  ['m/l/@before 0: c', ['c', 'a', 'b']],
  ['m/l/@after 0: c', ['a', 'c', 'b']],
  ['m/+: {l: [c]}', ['c']],
])('applies the patch %s from the custom file', async (patch, expectedList) => {
  expect(
    await resolveValue({
      'a.schema': 'm: {k: v, l: [a, b]}',
      'a.custom': `patch:\n  ${patch}`,
    }),
  ).toEqual({
    m: { k: 'v', l: expectedList },
  });
});

test('ignores the custom file when the root has its own patch', async () => {
  expect(
    await resolveValue({
      'a.schema': 'x: 1\n__patch: {y: 2}',
      'a.custom': 'patch: {x: 9}',
    }),
  ).toEqual({ x: '1', y: '2' });
});

test('applies the custom file of an included file', async () => {
  expect(
    await resolveValue({
      a: 'x: {__include: "b:/y"}',
      b: 'y: 1',
      'b.custom': 'patch: {y: 2}',
    }),
  ).toEqual({ x: '2' });
});

test('lists missing references, except optional ones', async () => {
  const { missingReferences } = await resolveFiles({
    a: 'speller: {algebra: {__include: "b:/x"}}\ny: {__include: /z}\nw: {__include: "c:/x?"}',
  });

  expect(missingReferences).toEqual([
    { name: 'b.yaml', affectsSpelling: true },
    { name: '/z', affectsSpelling: false },
  ]);
});

test.each([
  [{ a: 'x: {__include: y}\ny: {__include: x}' }],
  [{ a: '__include: b:/', b: '__include: a:/' }],
  [{ a: 'x: {y: {__include: /x}}' }],
])('refuses the cycle in %j', async files => {
  await expect(resolveFiles(files)).rejects.toMatchObject({
    failure: { code: 'includeCycle' },
  });
});

function writeLevels(
  writeLevel: (previous: string, level: number) => string,
  levelCount = 40,
) {
  const levels = Array.from(
    { length: levelCount },
    (_, index) => `n${index + 1}: ${writeLevel(`n${index}`, index + 1)}`,
  );
  return ['n0: &n0 [x]', ...levels].join('\n');
}

test.each([
  [
    'aliases that double',
    writeLevels((previous, level) => `&n${level} [*${previous}, *${previous}]`),
  ],
  ['an alias inside its own anchor', 'x: &x [*x]'],
  [
    'lists that double',
    writeLevels(
      previous =>
        `{__include: ${previous}, __append: {__include: ${previous}}}`,
    ),
  ],
  [
    'merges that double',
    `${writeLevels(previous => `{a: {__include: ${previous}}, b: {__include: ${previous}}}`)}\nz: {__include: n40, a: {__include: n39}}`,
  ],
])('refuses %s', async (_, yaml) => {
  await expect(resolveFiles({ a: yaml })).rejects.toMatchObject({
    failure: { code: 'configTooComplex' },
  });
});

test('arbitrary references resolve or get a typed refusal', async () => {
  const key = fc.constantFrom(
    'x',
    'y',
    '__include',
    '__patch',
    '__append',
    '__merge',
    '__proto__',
    'x/+',
    'x/@next',
    'y/@before last/x',
    'patch',
  );
  const reference = fc.constantFrom(
    'x',
    '/y/x',
    'a:/',
    'b:/',
    'b:/x?',
    'a.custom:/patch',
    'c:/x',
    ':',
    '?',
    'x/@0',
    '',
  );
  const { map } = fc.letrec(tie => ({
    node: fc.oneof(
      { maxDepth: 3 },
      reference,
      fc.constant(null),
      fc.array(tie('node'), { maxLength: 3 }),
      tie('map'),
    ),
    map: fc.dictionary(key, tie('node'), { maxKeys: 4 }),
  }));
  const file = map.map(value => JSON.stringify(value));
  await fc.assert(
    fc.asyncProperty(file, file, file, async (a, b, custom) => {
      const error = await resolveFiles({ a, b, 'a.custom': custom }).then(
        () => null,
        thrown => thrown,
      );

      expect(error === null || error instanceof ImportError).toBe(true);
    }),
    { seed: 6, numRuns: 1000 },
  );
});
