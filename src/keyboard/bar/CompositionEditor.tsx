import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../localization/commonStrings';
import { keyStrings } from '../../localization/keyStrings';
import {
  MIN_TARGET_SIZE,
  PANEL_MARGIN,
  PANEL_RADIUS,
} from '../../styles/keyboardMetrics';
import { KeyboardButton } from '../components/KeyboardButton';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useSurface } from '../Surface';
import { usePalette } from '../usePalette';
import { LargeComposition } from './LargeComposition';

export const COMPOSITION_EDITOR_HEIGHT = MIN_TARGET_SIZE + PANEL_MARGIN;

export function CompositionEditor() {
  const { session } = useKeyboardRuntime();
  const { view } = useSurface();
  const palette = usePalette();
  const strings = useStrings(keyStrings);
  const { done } = useStrings(commonStrings);

  function moveCaret(offset: number) {
    const { caretIndex, keyLabels } = session.composition.getState();
    session.setCompositionCaret(
      Math.max(0, Math.min(caretIndex + offset, keyLabels.length)),
    );
  }

  return (
    <View style={[styles.card, { backgroundColor: palette.panel }]}>
      <LargeComposition testID="composition-editor" />
      <KeyboardButton
        label={strings.caretLeft}
        icon="caret-back-outline"
        isIconOnly
        onPress={() => moveCaret(-1)}
      />
      <KeyboardButton
        label={strings.caretRight}
        icon="caret-forward-outline"
        isIconOnly
        onPress={() => moveCaret(1)}
      />
      <KeyboardButton
        testID="composition-done"
        label={done}
        icon="checkmark"
        isIconOnly
        variant="tinted"
        onPress={() => view.endCompositionEditing()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    height: MIN_TARGET_SIZE,
    flexDirection: 'row',
    marginHorizontal: PANEL_MARGIN,
    marginTop: PANEL_MARGIN,
    borderRadius: PANEL_RADIUS,
    overflow: 'hidden',
  },
});
