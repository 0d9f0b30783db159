export interface Drag {
  index: number;
  /** The vertical distance from the touch-down point, in points. */
  offset: number;
}

/** The dragged item passes a neighbour once it has covered half of that neighbour's height. */
export function getDropIndex(drag: Drag, heights: readonly number[]): number {
  'worklet';
  const direction = drag.offset < 0 ? -1 : 1;
  let remainingDistance = Math.abs(drag.offset);
  let dropIndex = drag.index;
  while (remainingDistance > (heights[dropIndex + direction] ?? Infinity) / 2) {
    dropIndex += direction;
    remainingDistance -= heights[dropIndex];
  }
  return dropIndex;
}

/** Returns how far the item at `index` is displaced during `drag`. */
export function getItemOffset(
  index: number,
  drag: Drag,
  heights: readonly number[],
): number {
  'worklet';
  if (index === drag.index) {
    return drag.offset;
  }
  const dropIndex = getDropIndex(drag, heights);
  if (index > drag.index && index <= dropIndex) {
    return -heights[drag.index];
  }
  return index < drag.index && index >= dropIndex ? heights[drag.index] : 0;
}

export function moveItem<Item>(
  items: readonly Item[],
  sourceIndex: number,
  targetIndex: number,
): Item[] {
  const movedItems = items.filter((_item, index) => index !== sourceIndex);
  movedItems.splice(targetIndex, 0, items[sourceIndex]);
  return movedItems;
}
