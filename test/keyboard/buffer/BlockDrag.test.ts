import type { View } from 'react-native';
import { BlockDrag } from '../../../src/keyboard/buffer/BlockDrag';
import { ListViewport } from '../../../src/keyboard/buffer/ListViewport';

function createView(y: number, height: number): View {
  const view: Pick<View, 'measure'> = {
    measure: onMeasure => onMeasure(0, 0, 300, height, 0, y),
  };
  return view as View;
}

/** Five rows of 40 pt, of which three are visible from page y 100. */
function startDrag(scrollOffset: number): BlockDrag {
  const viewport = new ListViewport();
  const contentY = 100 - scrollOffset;
  viewport.height = 120;
  viewport.scrollOffset = scrollOffset;
  viewport.contentRef.current = createView(contentY, 200);
  const drag = new BlockDrag(viewport);
  for (let index = 0; index < 5; index += 1) {
    drag.registerView(index, createView(contentY + index * 40, 40));
  }
  drag.startDrag(2);
  return drag;
}

test.each([
  { edge: 'bottom', scrollOffset: 0, y: 215, distance: 80, targetIndex: 4 },
  { edge: 'top', scrollOffset: 50, y: 105, distance: -50, targetIndex: 0 },
])(
  'a drag at the $edge edge scrolls to that end and targets its block',
  ({ scrollOffset, y, distance, targetIndex }) => {
    const drag = startDrag(scrollOffset);
    while (drag.scrollAtEdge({ x: 10, y })) {
      drag.moveDrag({ x: 10, y });
    }
    expect(drag.getScrollDistance()).toBe(distance);
    expect(drag.endDrag()).toBe(targetIndex);
  },
);

test('a drag along the last visible row does not scroll', () => {
  expect(startDrag(0).scrollAtEdge({ x: 10, y: 200 })).toBe(false);
});
