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
import type { PositionedKey } from '../layout/keyGeometry';
import { useMode, useSurface } from '../Surface';

import { listAccessibilityActions } from './keyAccessibility';
import {
  getKeyAppearance,
  getKeyState,
  type KeyAppearance,
} from './keyAppearance';
import { KeyFace } from './KeyFace';

/** While a chord is held, its keys are `held` and the keys that complete no chord are `unreachable`. */
export type ChordRole = 'held' | 'unreachable' | 'none';

interface KeyCapProps {
  positionedKey: PositionedKey;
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
  hint,
  chordRole,
  metrics,
  palette,
}: KeyCapProps) {
  const { tracker, actions } = useSurface();
  const strings = useStrings(keyStrings);
  const state = useMode(mode => getKeyState(key, mode));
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
  const accessibilityActions = useMemo(
    () => listAccessibilityActions(key, state, strings),
    [key, state, strings],
  );

  function runAction(actionName: string) {
    const event = accessibilityActions.find(
      action => action.name === actionName,
    )?.event;
    if (event !== undefined) {
      actions.handleEvent({ type: 'touchDown', key });
      actions.handleEvent(event);
    }
  }

  // The globe's system control carries its own accessibility.
  const isAccessible = key.type !== 'globe';
  return (
    <View
      testID={`key-${key.id}`}
      accessible={isAccessible}
      aria-hidden={!isAccessible}
      accessibilityRole="keyboardkey"
      aria-label={appearance.accessibilityLabel}
      accessibilityActions={accessibilityActions.map(({ name, label }) => ({
        name,
        label,
      }))}
      onAccessibilityAction={event => runAction(event.nativeEvent.actionName)}
      // A key receives touches only while a screen reader runs, which activates it with a synthesized tap.
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => runAction('activate')}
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
