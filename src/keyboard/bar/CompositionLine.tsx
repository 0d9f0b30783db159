import { memo, useRef, type ComponentRef } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { barStrings } from '../../localization/barStrings';
import type { CompositionState } from '../../session/sessionState';
import { KeyboardText } from '../components/KeyboardText';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { estimateTextWidth } from '../layout/textMetrics';
import { useMode, useSurface } from '../Surface';
import { usePalette } from '../usePalette';

/** The key boundary nearest to `widthRatio` of the line. */
function findCaretIndex(
  { selectedText, keyLabels }: CompositionState,
  widthRatio: number,
): number {
  const targetX =
    widthRatio * estimateTextWidth(selectedText + keyLabels.join(''), 1);
  let left = estimateTextWidth(selectedText, 1);
  const index = keyLabels.findIndex(label => {
    const width = estimateTextWidth(label, 1);
    left += width;
    return targetX < left - width / 2;
  });
  return index < 0 ? keyLabels.length : index;
}

function CompositionText() {
  const { composition } = useKeyboardRuntime().session;
  const palette = usePalette();
  const selectedText = useStore(composition, state => state.selectedText);
  const keys = useStore(composition, state => state.keyLabels.join(''));
  return (
    <KeyboardText
      size={12}
      color={palette.secondaryText}
      numberOfLines={1}
      style={styles.text}
    >
      {selectedText === '' ? (
        keys
      ) : (
        <>
          <KeyboardText size={12} color={palette.accentText}>
            {selectedText}
          </KeyboardText>
          {keys}
        </>
      )}
    </KeyboardText>
  );
}

/** The keys typed so far, above the candidates. A tap puts the caret there and opens the enlarged editor. */
const CompositionButton = memo(function CompositionButtonView() {
  const { composition } = useKeyboardRuntime().session;
  const { view } = useSurface();
  const strings = useStrings(barStrings);
  const lineRef = useRef<ComponentRef<typeof View>>(null);

  function handlePress({ nativeEvent: { pageX } }: GestureResponderEvent) {
    lineRef.current?.measure((_x, _y, width, _height, left) =>
      view.editComposition(
        findCaretIndex(composition.getState(), (pageX - left) / width),
      ),
    );
  }

  return (
    <View style={styles.clip}>
      <Pressable
        android_disableSound
        ref={lineRef}
        testID="composition"
        role="button"
        accessibilityHint={strings.editComposition}
        onPress={handlePress}
      >
        <CompositionText />
      </Pressable>
    </View>
  );
});

export function CompositionLine() {
  const isComposing = useMode(mode => mode.isComposing);
  return (
    <View aria-hidden={!isComposing} collapsable={false} style={styles.row}>
      <CompositionButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: 1,
    left: 14,
    right: 14,
    height: 16,
    flexDirection: 'row',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  // A composition wider than the bar shows its end.
  clip: {
    flexShrink: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  text: { lineHeight: 16 },
});
