import type { TouchOffset } from '../../engine/InputEngine';
import type { Key, Layout } from './Layout';

export interface Point {
  x: number;
  y: number;
}

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface PositionedKey extends Key {
  row: number;
  col: number;
  /** The drawn key cap. */
  frame: Frame;
  /** The cap with its share of the gaps. */
  cell: Frame;
}

interface KeysArea {
  keysWidth: number;
  keysHeight: number;
  columnGap: number;
  rowGap: number;
}

/** A row that has more columns than the layout shrinks to fit. */
export function positionKeys(
  layout: Layout,
  { keysWidth, keysHeight, columnGap, rowGap }: KeysArea,
): PositionedKey[] {
  const rowHeight = keysHeight / layout.rows.length;
  return layout.rows.flatMap((keys, row) => {
    const usedColumnCount = keys.reduce(
      (sum, key) => sum + key.offset + key.width,
      0,
    );
    const columnWidth =
      keysWidth / Math.max(layout.columnCount, usedColumnCount);
    let right = 0;
    return keys.map((key, col) => {
      const cell = {
        left: right + key.offset * columnWidth,
        top: row * rowHeight,
        width: key.width * columnWidth,
        height: key.rowSpan * rowHeight,
      };
      right = cell.left + cell.width;
      const frame = {
        left: cell.left + columnGap / 2,
        top: cell.top + rowGap / 2,
        width: cell.width - columnGap,
        height: cell.height - rowGap,
      };
      return { ...key, row, col, cell, frame };
    });
  });
}

export function getCenter({ left, top, width, height }: Frame): Point {
  return { x: left + width / 2, y: top + height / 2 };
}

/** How far `point` lies outside `frame` on each axis; 0 on an axis where it is inside. */
export function getOvershoot(frame: Frame, point: Point): Point {
  return {
    x: Math.max(frame.left - point.x, point.x - frame.left - frame.width, 0),
    y: Math.max(frame.top - point.y, point.y - frame.top - frame.height, 0),
  };
}

/** The nearest key of the nearest row, so that gaps and margins belong to a key. `keys` must not be empty. */
export function findNearestKey(
  keys: readonly PositionedKey[],
  point: Point,
): PositionedKey {
  let nearestKey = keys[0];
  let nearest = { x: Infinity, y: Infinity };
  for (const key of keys) {
    const overshoot = getOvershoot(key.cell, point);
    if (
      overshoot.y < nearest.y ||
      (overshoot.y === nearest.y && overshoot.x < nearest.x)
    ) {
      nearestKey = key;
      nearest = overshoot;
    }
  }
  return nearestKey;
}

export function getTouchOffset(
  { cell }: PositionedKey,
  point: Point,
): TouchOffset {
  const center = getCenter(cell);
  return {
    x: (point.x - center.x) / cell.width,
    y: (point.y - center.y) / cell.height,
  };
}
