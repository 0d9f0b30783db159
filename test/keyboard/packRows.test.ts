import { packRows } from '../../src/keyboard/panels/packRows';

test('an item that does not fit starts the next row, so the order is kept', () => {
  expect(packRows([50, 150, 90, 50], 240, 4)).toEqual([
    [
      { index: 0, span: 1 },
      { index: 1, span: 3 },
    ],
    [
      { index: 2, span: 2 },
      { index: 3, span: 1 },
    ],
  ]);
});

test('an item wider than the row takes one row', () => {
  expect(packRows([50, 900], 240, 4)).toEqual([
    [{ index: 0, span: 1 }],
    [{ index: 1, span: 4 }],
  ]);
});
