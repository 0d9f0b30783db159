import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { keyStrings } from '../../localization/keyStrings';
import {
  DISABLED_OPACITY,
  type KeyboardMetrics,
} from '../../styles/keyboardMetrics';
import type { KeyboardPalette } from '../../styles/KeyboardPalette';
import { getAccessibilityProps } from '../components/getAccessibilityProps';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import type { PositionedKey } from '../layout/keyGeometry';
import { useSurface } from '../Surface';
import type { KeyEvent } from '../touch/KeyEvent';
import {
  getKeyAppearance,
  type KeyAppearance,
  type KeyState,
} from './keyAppearance';
import { KeyFace } from './KeyFace';
import { listKeyGestures } from './listKeyGestures';

/** While a chord is held, its keys are `held` and the keys that complete no chord are `unreachable`. */
export type ChordRole = 'held' | 'unreachable' | 'none';

interface KeyCapProps {
  positionedKey: PositionedKey;
  state: KeyState;
  hint: string;
  chordRole: ChordRole;
  metrics: KeyboardMetrics;
  palette: KeyboardPalette;
}

function getFillColor(
  fill: KeyAppearance['fill'],
  isPressed: boolean,
  palette: KeyboardPalette,
): string {
  if (fill === 'accent') {
    return palette.accentFill;
  }
  return (fill === 'key') === isPressed ? palette.functionKey : palette.key;
}

export const KeyCap = memo(function KeyCapView({
  positionedKey: key,
  state,
  hint,
  chordRole,
  metrics,
  palette,
}: KeyCapProps) {
  const { platform } = useKeyboardRuntime().services;
  const { tracker, actions } = useSurface();
  const strings = useStrings(keyStrings);
  const isPressed = useStore(tracker.state, touches =>
    touches.pressedKeyIds.includes(key.id),
  );
  const isHeldInChord = chordRole === 'held';
  const appearance = useMemo(
    (): KeyAppearance => ({
      ...getKeyAppearance(key, state, strings),
      ...(isHeldInChord && { fill: 'accent' }),
    }),
    [key, state, strings, isHeldInChord],
  );
  const accessibilityProps = useMemo(() => {
    function runEvent(event: KeyEvent) {
      actions.handleEvent({ type: 'touchDown', key });
      actions.handleEvent(event);
    }
    return getAccessibilityProps(
      platform,
      () => runEvent({ type: 'tap', key }),
      listKeyGestures(key, state, strings).map(([label, event]) => ({
        label,
        run: () => runEvent(event),
      })),
    );
  }, [platform, actions, key, state, strings]);

  // The globe's system control carries its own accessibility.
  const isAccessible = key.type !== 'globe';
  return (
    <View
      testID={`key-${key.id}`}
      accessible={isAccessible}
      aria-hidden={!isAccessible}
      accessibilityRole="keyboardkey"
      aria-label={appearance.accessibilityLabel}
      {...accessibilityProps}
      // A key receives touches only while a screen reader runs, which may send a synthesized tap.
      onStartShouldSetResponder={() => true}
      onResponderRelease={accessibilityProps.onAccessibilityTap}
      style={[
        styles.cap,
        key.frame,
        {
          borderRadius: metrics.keyRadius,
          backgroundColor: getFillColor(appearance.fill, isPressed, palette),
          borderBottomColor: palette.keyShadow,
        },
        chordRole === 'unreachable' && styles.unreachable,
        isPressed && appearance.fill === 'accent' && styles.pressedAccent,
      ]}
    >
      <KeyFace
        appearance={appearance}
        hint={hint}
        frame={key.frame}
        metrics={metrics}
        palette={palette}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  cap: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 1,
  },
  unreachable: { opacity: DISABLED_OPACITY },
  pressedAccent: { opacity: 0.75 },
});
