import {
  getDropIndex,
  getItemOffset,
  moveItem,
} from '../../src/components/reorderGeometry';

const HEIGHTS = [60, 100, 60, 60];

test.each([
  { index: 0, offset: 49, expected: 0 },
  { index: 0, offset: 51, expected: 1 },
  { index: 0, offset: 131, expected: 2 },
  { index: 0, offset: 9000, expected: 3 },
  { index: 3, offset: -31, expected: 2 },
  { index: 3, offset: -9000, expected: 0 },
])(
  'item $index dragged by $offset drops at $expected',
  ({ expected, ...drag }) => {
    expect(getDropIndex(drag, HEIGHTS)).toBe(expected);
  },
);

test('the passed items shift by the height of the dragged item', () => {
  const drag = { index: 1, offset: 40 };

  expect(
    HEIGHTS.map((_height, index) => getItemOffset(index, drag, HEIGHTS)),
  ).toEqual([0, 40, -100, 0]);
});

test('moveItem keeps the order of the other items', () => {
  expect(moveItem(['a', 'b', 'c', 'd'], 0, 2)).toEqual(['b', 'c', 'a', 'd']);
});
