import type { TouchOffset } from '../../InputEngine';

/** The letter rows, and how far each is indented, in key pitches. */
const ROWS = [
  { keys: 'qwertyuiop', indent: 0 },
  { keys: 'asdfghjkl', indent: 0.5 },
  { keys: 'zxcvbnm', indent: 1.5 },
];

const UNKNOWN_POSITION_PENALTY = 68;
/** The penalty when the finger landed on the border of the two keys. */
const BORDER_PENALTY = 25;
/** A Gaussian touch model: the penalty for each squared key pitch that the meant key is farther than the typed one. */
const SQUARED_PITCH_PENALTY = 62;

/** A key next to another one, and where its centre lies from the other's, in key pitches. */
export interface Neighbor extends TouchOffset {
  key: string;
  keyCode: number;
}

const KEY_CENTERS = ROWS.flatMap(({ keys, indent }, y) =>
  [...keys].map((key, column) => ({ key, x: indent + column, y })),
);

const NEIGHBORS = new Map(
  KEY_CENTERS.map(center => [
    center.key,
    KEY_CENTERS.map(({ key, x, y }) => ({
      key,
      keyCode: key.charCodeAt(0),
      x: x - center.x,
      y: y - center.y,
    })).filter(
      ({ key, x, y }) =>
        key !== center.key && Math.abs(x) <= 1 && Math.abs(y) <= 1,
    ),
  ]),
);

export function getNeighbors(key: string): readonly Neighbor[] {
  return NEIGHBORS.get(key) ?? [];
}

/** The penalty for reading a touch as `neighbor` of the key that it hit. */
export function getSubstitutionPenalty(
  neighbor: Neighbor,
  touch: TouchOffset | null,
): number {
  if (touch === null) {
    return UNKNOWN_POSITION_PENALTY;
  }
  const squaredPitches =
    (neighbor.x - touch.x) ** 2 +
    (neighbor.y - touch.y) ** 2 -
    (touch.x ** 2 + touch.y ** 2);
  return Math.round(
    BORDER_PENALTY + SQUARED_PITCH_PENALTY * Math.max(0, squaredPitches),
  );
}
