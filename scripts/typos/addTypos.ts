import type { TouchOffset } from '../../src/engine/InputEngine';
import { getNeighbors } from '../../src/engine/pinyin/graph/substitutions';

/** The standard deviation of a touch from the centre of the meant key, in key pitches. About 4% of keys miss. */
const TOUCH_DEVIATION = 0.22;

export interface TypedKeys {
  keys: string;
  touchOffsets: (TouchOffset | null)[];
}

type AddTypo = (keys: string, random: () => number) => TypedKeys;

/** Replaces `length` keys from a random index with `edit` of them. */
function editKeys(length: number, edit: (keys: string) => string): AddTypo {
  return (keys, random) => {
    const start = Math.floor(random() * (keys.length - length + 1));
    const end = start + length;
    return {
      keys:
        keys.slice(0, start) + edit(keys.slice(start, end)) + keys.slice(end),
      touchOffsets: [],
    };
  };
}

/** Draws a Gaussian touch for each key, and types the key whose centre is nearest. */
function scatterTouches(keys: string, random: () => number): TypedKeys {
  const touches = Array.from(keys, meantKey => {
    const radius = TOUCH_DEVIATION * Math.sqrt(-2 * Math.log(1 - random()));
    const angle = 2 * Math.PI * random();
    const [nearest] = [{ key: meantKey, x: 0, y: 0 }, ...getNeighbors(meantKey)]
      .map(({ key, x, y }) => ({
        key,
        x: radius * Math.cos(angle) - x,
        y: radius * Math.sin(angle) - y,
      }))
      .sort(
        (left, right) =>
          Math.hypot(left.x, left.y) - Math.hypot(right.x, right.y),
      );
    return nearest;
  });
  return {
    keys: touches.map(({ key }) => key).join(''),
    touchOffsets: touches.map(({ x, y }) => ({ x, y })),
  };
}

/** With equal seeds, the last two type the same keys. */
export const TYPO_KINDS: Record<string, AddTypo> = {
  none: keys => ({ keys, touchOffsets: [] }),
  'one omitted key': editKeys(1, () => ''),
  'one doubled key': editKeys(1, key => key + key),
  'two swapped keys': editKeys(2, pair => [...pair].reverse().join('')),
  'scattered touches, positions known': scatterTouches,
  'scattered touches, positions unknown': (keys, random) => ({
    ...scatterTouches(keys, random),
    touchOffsets: [],
  }),
};
