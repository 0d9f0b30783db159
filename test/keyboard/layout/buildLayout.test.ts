import {
  buildLayout,
  type LayoutName,
} from '../../../src/keyboard/layout/buildLayout';
import {
  findNearestKey,
  positionKeys,
} from '../../../src/keyboard/layout/keyGeometry';
import type { Layout } from '../../../src/keyboard/layout/Layout';

const LAYOUT_NAMES: LayoutName[] = [
  'standard',
  't9',
  'orthogonal',
  'numbers',
  'numberPad',
];
const KEYS_AREA = { keysWidth: 390, keysHeight: 216, columnGap: 6, rowGap: 10 };

const listRows = ({ rows }: Layout) =>
  rows.map(row => row.map(key => key.output || key.type).join(' '));

describe.each(LAYOUT_NAMES)('%s', name => {
  const keys = positionKeys(
    buildLayout(name, { variants: ['chinese', 'noGlobe'] }),
    KEYS_AREA,
  );

  test('has unique key ids', () => {
    expect(new Set(keys.map(key => key.id)).size).toBe(keys.length);
  });

  test('has no two keys that overlap', () => {
    const coveredKeys = keys.filter(
      key =>
        findNearestKey(keys, { x: key.frame.left, y: key.frame.top }) !== key,
    );

    expect(coveredKeys).toEqual([]);
  });

  test('has a globe key, Delete and Return', () => {
    expect(
      buildLayout(name)
        .rows.flat()
        .map(key => key.type),
    ).toEqual(expect.arrayContaining(['globe', 'delete', 'return']));
  });
});

test.each([
  [{ x: 2, y: 56 }, 'a'],
  [{ x: 389, y: 106 }, 'l'],
  [{ x: 57, y: 135 }, 'z'],
  [{ x: 40, y: 1 }, 'w'],
  [{ x: 195, y: 230 }, 'space'],
])('the gap at %j belongs to %s', (point, expectedId) => {
  expect(
    findNearestKey(positionKeys(buildLayout('standard'), KEYS_AREA), point).id,
  ).toBe(expectedId);
});

test('an email field has @ instead of the comma, also in a Chinese scheme', () => {
  const { rows } = buildLayout('standard', { variants: ['chinese', 'email'] });

  expect(rows[3][2]).toMatchObject({ type: 'text', label: '@', output: '@' });
});

test('a custom key with several characters inserts them literally', () => {
  const customKeys = [
    { row: 0, col: 2, label: '邮', output: 'me@a.example', swipeOutput: '' },
  ];

  expect(buildLayout('standard', { customKeys }).rows[0][2]).toMatchObject({
    type: 'text',
    label: '邮',
    output: 'me@a.example',
    alternates: [],
  });
});

test('a custom key cannot replace Delete', () => {
  const customKeys = [
    { row: 2, col: 8, label: 'x', output: 'x', swipeOutput: '' },
  ];

  expect(buildLayout('standard', { customKeys }).rows[2][8].type).toBe(
    'delete',
  );
});

test('extra keys that the layout lacks join the letter rows', () => {
  expect(
    listRows(buildLayout('standard', { extraKeys: ';,/' })).slice(1, 3),
  ).toEqual(['a s d f g h j k l ;', 'shift z x c v b n m / delete']);
});

test('many extra keys get a row of their own', () => {
  expect(
    listRows(buildLayout('standard', { extraKeys: '1234567890;' })).slice(0, 3),
  ).toEqual([
    '1 2 3 4 5 6 7 8 9 0',
    'q w e r t y u i o p',
    'a s d f g h j k l ;',
  ]);
});

test('an extra key is added when a custom key replaced it', () => {
  const customKeys = [
    { row: 3, col: 2, label: '~', output: '~', swipeOutput: '' },
  ];

  expect(
    listRows(buildLayout('standard', { customKeys, extraKeys: ',' }))[1],
  ).toBe('a s d f g h j k l ,');
});
