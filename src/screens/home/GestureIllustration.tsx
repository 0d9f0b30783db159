import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../hooks/useColors';
import { useEnvironment } from '../../hooks/useEnvironment';
import { KEYBOARD_THEMES } from '../../styles/keyboardThemes';

// Coordinates are in the drawing's own units.
const WIDTH = 96;
const HEIGHT = 80;
const KEY_COLUMNS = [6, 20.4, 34.8, 49.2, 63.6, 78];
const KEY_ROWS = [26, 43];
const BOTTOM_ROW_KEYS = [
  { x: 6, width: 12 },
  { x: 20.4, width: 55.2 },
  { x: 78, width: 12 },
];
const BLOCKS = [
  { x: 6, width: 34 },
  { x: 43, width: 26 },
];

interface GestureDrawing {
  touches: readonly (readonly [x: number, y: number])[];
  /** SVG path data of the arrows. */
  arrows?: string;
  hasBlocks?: boolean;
}

const DRAWINGS = {
  openBuffer: {
    touches: [
      [35, 54],
      [61, 54],
    ],
    arrows: 'M35 42V14m-5 5 5-5 5 5M61 42V14m-5 5 5-5 5 5',
  },
  insertBlock: { touches: [[30, 16]], hasBlocks: true },
  importField: {
    touches: [
      [18, 66],
      [78, 66],
    ],
    arrows: 'M30 66h13m-5-5 5 5-5 5M66 66H53m5-5-5 5 5 5',
    hasBlocks: true,
  },
  moveCaret: {
    touches: [[48, 66]],
    arrows: 'M35 66H14m5-5-5 5 5 5M61 66h21m-5-5 5 5-5 5M44 7h8m-4 0v13m-4 0h8',
  },
  swipeSymbol: { touches: [[55, 50]], arrows: 'M55 38V14m-5 5 5-5 5 5' },
  holdKey: {
    touches: [[41, 36]],
    arrows:
      'M26 14h.1M41 14h.1M56 14h.1M21 6h40a8 8 0 0 1 0 16H21a8 8 0 0 1 0-16z',
  },
} as const satisfies Record<string, GestureDrawing>;

export type GestureName = keyof typeof DRAWINGS;

export function GestureIllustration({ gesture }: { gesture: GestureName }) {
  const colors = useColors();
  const palette = KEYBOARD_THEMES.sky[useEnvironment().colorScheme];
  const { touches, arrows, hasBlocks }: GestureDrawing = DRAWINGS[gesture];
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect width={WIDTH} height={HEIGHT} rx={12} fill={colors.page} />
        <G fill={palette.key}>
          {KEY_ROWS.flatMap(y =>
            KEY_COLUMNS.map(x => (
              <Rect
                key={`${x},${y}`}
                x={x}
                y={y}
                width={12}
                height={14}
                rx={3}
              />
            )),
          )}
          {BOTTOM_ROW_KEYS.map(key => (
            <Rect key={key.x} {...key} y={60} height={14} rx={3} />
          ))}
        </G>
        {hasBlocks &&
          BLOCKS.map(block => (
            <Rect
              key={block.x}
              {...block}
              y={8}
              height={12}
              rx={4}
              fill={colors.primaryText}
              opacity={0.4}
            />
          ))}
        {arrows !== undefined && (
          <Path
            d={arrows}
            fill="none"
            stroke={colors.primaryText}
            strokeWidth={2.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        {touches.map(([x, y]) => (
          <G key={x} fill={colors.primaryText}>
            <Circle cx={x} cy={y} r={10} opacity={0.25} />
            <Circle cx={x} cy={y} r={5.5} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
