import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../hooks/useStore';
import { MIN_TARGET_SIZE } from '../../styles/keyboardMetrics';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useMode } from '../Surface';
import { useMetrics } from '../useMetrics';
import { BarLayer } from './BarLayer';
import { BufferToggle } from './BufferToggle';
import { CandidateBar } from './CandidateBar';
import { DismissButton, ExpandButton } from './candidateControls';
import { PetButton } from './PetButton';
import { ShortcutBar } from './ShortcutBar';

const BAR_PADDING = 2;
const ONE_BUTTON_INSET = BAR_PADDING + MIN_TARGET_SIZE;
const TWO_BUTTON_INSET = ONE_BUTTON_INSET + MIN_TARGET_SIZE;

/** The shortcuts or the candidates. Every part stays mounted, so the start and the end of a word only move layers. */
export const TypingBar = memo(function TypingBarView({
  showsSuggestions,
}: {
  showsSuggestions: boolean;
}) {
  const { session, services } = useKeyboardRuntime();
  const { barHeight, candidateSize } = useMetrics();
  const width = useStore(services.host, state => state.width);
  const isComposing = useMode(mode => mode.isComposing);
  const hasCandidates = useStore(
    session.composition,
    state => state.candidates.length > 0,
  );
  const isSuggesting = !isComposing && hasCandidates && showsSuggestions;
  const fullWidth = useMemo(() => ({ left: 0, width }), [width]);
  return (
    <View style={styles.clip}>
      <BarLayer
        isVisible={!isComposing && !isSuggesting}
        barHeight={barHeight}
        style={styles.shortcuts}
      >
        <PetButton />
        <ShortcutBar />
      </BarLayer>
      <BarLayer
        isVisible={isComposing || isSuggesting}
        barHeight={barHeight}
        style={fullWidth}
      >
        <CandidateBar
          textSize={candidateSize}
          rightInset={isSuggesting ? TWO_BUTTON_INSET : ONE_BUTTON_INSET}
        />
      </BarLayer>
      <BarLayer
        isVisible={isComposing && hasCandidates}
        barHeight={barHeight}
        style={styles.lastButton}
      >
        <ExpandButton />
      </BarLayer>
      <BarLayer
        isVisible={isSuggesting}
        barHeight={barHeight}
        style={styles.secondLastButton}
      >
        <DismissButton />
      </BarLayer>
      <BarLayer
        isVisible={!isComposing}
        barHeight={barHeight}
        style={styles.lastButton}
      >
        <BufferToggle />
      </BarLayer>
    </View>
  );
});

const styles = StyleSheet.create({
  clip: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  shortcuts: { left: BAR_PADDING, right: ONE_BUTTON_INSET },
  lastButton: { right: BAR_PADDING },
  secondLastButton: { right: ONE_BUTTON_INSET },
});
