import type { View } from 'react-native';

// Points and frames are in page coordinates, which touches and `measure` share.

export interface Point {
  x: number;
  y: number;
}

export interface Frame extends Point {
  width: number;
  height: number;
}

export function measureFrame(
  view: View | null,
  onMeasure: (frame: Frame) => void,
): void {
  view?.measure((_left, _top, width, height, x, y) =>
    onMeasure({ x, y, width, height }),
  );
}

/** Zero for a point inside the frame. */
export function getDistanceToFrame({ x, y }: Point, frame: Frame): number {
  return Math.hypot(
    Math.max(frame.x - x, 0, x - frame.x - frame.width),
    Math.max(frame.y - y, 0, y - frame.y - frame.height),
  );
}
