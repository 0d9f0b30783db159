import { StyleSheet, View } from 'react-native';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useStore } from '../../hooks/useStore';
import {
  POPUP_SHADOW,
  type KeyboardMetrics,
} from '../../styles/keyboardMetrics';
import { KeyboardText } from '../components/KeyboardText';
import { getCenter, type PositionedKey } from '../layout/keyGeometry';
import { isOutputKey } from '../layout/Layout';
import { getPunctuationOffset } from '../layout/textMetrics';
import { useMode, useSurface } from '../Surface';
import { isLetterKey } from '../touch/alternates';
import { usePalette } from '../usePalette';

const MENU_PADDING = 4;
const PREVIEW_WIDTH = 50;
const PREVIEW_LABEL_SCALE = 1.5;
/** A wider key is visible around the finger, so its own pressed colour is enough. */
const MAX_PREVIEWED_KEY_WIDTH = 56;

/** The popups of the top row must fit over the bar: nothing can be drawn above the keyboard. */
function getVerticalFrame(key: PositionedKey, { barHeight }: KeyboardMetrics) {
  const height = barHeight - 2;
  return {
    height,
    top: Math.max(key.frame.top - height - MENU_PADDING, -height),
  };
}

/** The enlarged label, the swipe symbol or the long-press menu of the key under the finger. */
export function KeyPopup({ metrics }: { metrics: KeyboardMetrics }) {
  const { tracker } = useSurface();
  const palette = usePalette();
  const { colorScheme } = useEnvironment();
  const key = useStore(tracker.state, state =>
    (state.activeKey !== null && isOutputKey(state.activeKey)) ||
    state.phase === 'swipe' ||
    state.menu !== null
      ? state.activeKey
      : null,
  );
  const isSwipe = useStore(tracker.state, state => state.phase === 'swipe');
  const menu = useStore(tracker.state, state => state.menu);
  const alternateIndex = useStore(tracker.state, state => state.alternateIndex);
  const isShifted = useMode(mode => mode.shift !== 'off');
  const isSecure = useMode(mode => mode.field.isSecure);
  if (key === null) {
    return null;
  }
  // A shadow does not show on a dark background.
  const borderColor =
    colorScheme === 'dark' ? palette.secondaryText : palette.separator;
  const popupStyle = [
    styles.popup,
    getVerticalFrame(key, metrics),
    { backgroundColor: palette.key, borderColor },
  ];

  if (menu !== null) {
    return (
      <View
        testID="key-alternates"
        style={[popupStyle, styles.menu, { left: menu.left - MENU_PADDING }]}
      >
        {menu.options.map((option, index) => {
          const isSelected = index === alternateIndex;
          const size =
            option.length > 2 ? metrics.functionLabelSize : metrics.labelSize;
          return (
            <View
              key={option}
              style={[
                styles.option,
                { width: menu.itemWidth },
                isSelected && { backgroundColor: palette.accentFill },
              ]}
            >
              <KeyboardText
                size={size}
                color={isSelected ? palette.onAccentFill : palette.text}
                style={{ left: getPunctuationOffset(option, size) }}
              >
                {option}
              </KeyboardText>
            </View>
          );
        })}
      </View>
    );
  }

  if (
    isSecure ||
    (!isSwipe &&
      (key.frame.width > MAX_PREVIEWED_KEY_WIDTH || key.label.length > 2))
  ) {
    return null;
  }
  const tapLabel =
    isShifted && isLetterKey(key) ? key.label.toUpperCase() : key.label;
  const label = isSwipe ? key.swipeOutput : tapLabel;
  const size = metrics.labelSize * (label.length > 1 ? 1 : PREVIEW_LABEL_SCALE);
  const left = Math.max(
    2,
    Math.min(
      getCenter(key.frame).x - PREVIEW_WIDTH / 2,
      metrics.keysWidth - PREVIEW_WIDTH - 2,
    ),
  );
  return (
    <View
      testID="key-preview"
      style={[
        popupStyle,
        styles.preview,
        { left },
        isSwipe && { backgroundColor: palette.accentFill },
      ]}
    >
      <KeyboardText
        size={size}
        color={isSwipe ? palette.onAccentFill : palette.text}
        numberOfLines={1}
        style={{ left: getPunctuationOffset(label, size) }}
      >
        {label}
      </KeyboardText>
    </View>
  );
}

const styles = StyleSheet.create({
  popup: {
    position: 'absolute',
    borderRadius: 12,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: POPUP_SHADOW,
    pointerEvents: 'none',
  },
  preview: {
    width: PREVIEW_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  menu: { flexDirection: 'row', padding: MENU_PADDING },
  option: { alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
});
