import type { HostState } from '../services/KeyboardHost';
import type { Settings } from '../storage/settings';

// All lengths are in points.

export const MIN_TARGET_SIZE = 44;
export const PANEL_MARGIN = 6;
export const PANEL_RADIUS = 14;
export const CONTROL_RADIUS = 11;
export const PRESSED_OPACITY = 0.55;
export const DISABLED_OPACITY = 0.4;
export const POPUP_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.28)';

export interface KeyboardMetrics {
  barHeight: number;
  /** The height of the keys' area, which panels fill too. */
  keysHeight: number;
  /** The width of the keys, which is less than the keyboard's when one-handed. */
  keysWidth: number;
  columnGap: number;
  rowGap: number;
  keyRadius: number;
  labelSize: number;
  functionLabelSize: number;
  hintSize: number;
  candidateSize: number;
}

type MetricsInput = Pick<HostState, 'width' | 'isLandscape' | 'isTablet'> &
  Pick<Settings, 'keyboardHeight' | 'oneHandedSide'>;

const PHONE_PORTRAIT = {
  barHeight: 52,
  keysHeight: 216,
  columnGap: 6,
  rowGap: 10,
  keyRadius: 7,
  labelSize: 21,
  functionLabelSize: 15,
  hintSize: 9,
  candidateSize: 19,
};
const NARROW_PHONE = {
  ...PHONE_PORTRAIT,
  keysHeight: 208,
  columnGap: 5,
  labelSize: 20,
  functionLabelSize: 13,
};
const PHONE_LANDSCAPE = {
  ...PHONE_PORTRAIT,
  barHeight: 46,
  keysHeight: 160,
  rowGap: 6,
  labelSize: 19,
  candidateSize: 18,
};
const TABLET_PORTRAIT = {
  barHeight: 58,
  keysHeight: 264,
  columnGap: 10,
  rowGap: 10,
  keyRadius: 9,
  labelSize: 24,
  functionLabelSize: 18,
  hintSize: 12,
  candidateSize: 21,
};
const TABLET_LANDSCAPE = {
  ...TABLET_PORTRAIT,
  keysHeight: 328,
  columnGap: 12,
  rowGap: 12,
  labelSize: 27,
};

const NARROW_WIDTH = 350;
const HEIGHT_SCALES = { small: 0.9, medium: 1, large: 1.12 };
const ONE_HANDED_WIDTH_RATIO = 0.84;
const MAX_ONE_HANDED_WIDTH = 430;

function getBaseMetrics(
  { isTablet, isLandscape }: MetricsInput,
  keysWidth: number,
) {
  if (isTablet && keysWidth > MAX_ONE_HANDED_WIDTH) {
    return isLandscape ? TABLET_LANDSCAPE : TABLET_PORTRAIT;
  }
  if (isLandscape && !isTablet) {
    return PHONE_LANDSCAPE;
  }
  return keysWidth < NARROW_WIDTH ? NARROW_PHONE : PHONE_PORTRAIT;
}

export function getKeyboardMetrics(input: MetricsInput): KeyboardMetrics {
  const { width, oneHandedSide, keyboardHeight } = input;
  const keysWidth =
    oneHandedSide === 'off'
      ? width
      : Math.min(
          Math.round(width * ONE_HANDED_WIDTH_RATIO),
          MAX_ONE_HANDED_WIDTH,
        );
  const base = getBaseMetrics(input, keysWidth);
  return {
    ...base,
    keysWidth,
    keysHeight: Math.round(base.keysHeight * HEIGHT_SCALES[keyboardHeight]),
  };
}
