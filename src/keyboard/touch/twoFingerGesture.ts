import type { Point } from '../layout/keyGeometry';
import type { Key } from '../layout/Layout';
import type { TwoFingerGesture } from './KeyEvent';

// In points. Both are well above the distance that a thumb rolls during a tap.
const MIN_SLIDE_DISTANCE = 36;
const MIN_PINCH_DISTANCE = 32;

interface FingerPath {
  key: Key;
  /** The position when the second finger landed. */
  origin: Point;
  position: Point;
}

function getSlideDirection({ origin, position }: FingerPath): number {
  const deltaY = position.y - origin.y;
  const isSlide =
    Math.abs(deltaY) >= MIN_SLIDE_DISTANCE &&
    Math.abs(deltaY) > Math.abs(position.x - origin.x);
  return isSlide ? Math.sign(deltaY) : 0;
}

function isPinch(first: FingerPath, second: FingerPath): boolean {
  const originalSpan = Math.abs(first.origin.x - second.origin.x);
  const span = Math.abs(first.position.x - second.position.x);
  const movesTogether =
    (first.position.x - first.origin.x) *
      (second.position.x - second.origin.x) >
    0;
  return (
    first.key.type === 'space' &&
    second.key.type === 'space' &&
    !movesTogether &&
    Math.abs(span - originalSpan) >= MIN_PINCH_DISTANCE
  );
}

export function detectTwoFingerGesture(
  first: FingerPath,
  second: FingerPath,
): TwoFingerGesture | null {
  const direction = getSlideDirection(first);
  if (direction !== 0 && direction === getSlideDirection(second)) {
    return direction < 0 ? 'slideUp' : 'slideDown';
  }
  return isPinch(first, second) ? 'pinch' : null;
}
