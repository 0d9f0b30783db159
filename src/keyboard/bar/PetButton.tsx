import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useStrings } from '../../hooks/useStrings';
import { panelStrings } from '../../localization/panelStrings';
import { petStrings } from '../../localization/petStrings';
import { MIN_TARGET_SIZE, PRESSED_OPACITY } from '../../styles/keyboardMetrics';
import { PetFigure } from '../pets/PetFigure';
import { useSurface, useViewState } from '../Surface';
import { useFeedback } from '../useFeedback';
import { useSetting } from '../useSetting';
import { useToolsState } from '../useToolsState';

const PET_SIZE = 38;

/** The status light, and the way to the schemes and quick settings. */
export const PetButton = memo(function PetButtonView() {
  const { view } = useSurface();
  const feedback = useFeedback();
  const strings = useStrings(panelStrings);
  const { names, states } = useStrings(petStrings);
  const petId = useSetting('pet');
  const isTyping = useViewState(state => state.isTyping);
  const toolStatus = useToolsState(state => state.status) ?? 'idle';
  const petState = toolStatus === 'idle' && isTyping ? 'typing' : toolStatus;
  return (
    <Pressable
      android_disableSound
      testID="pet"
      role="button"
      aria-label={`${names[petId]}, ${states[petState]}`}
      accessibilityHint={strings.settingsTitle}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      onPress={() => {
        feedback.playHaptic('key');
        view.openPanel('settings');
      }}
    >
      <PetFigure petId={petId} state={petState} size={PET_SIZE} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE + 2,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
});
