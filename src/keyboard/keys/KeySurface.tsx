import { useEffect, useLayoutEffect, useRef, type ComponentRef } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { keyStrings } from '../../localization/keyStrings';
import type { LayoutKey } from '../../storage/models';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useSurface } from '../Surface';
import { useMetrics } from '../useMetrics';
import { KeyCaps } from './KeyCaps';
import { KeyPopup } from './KeyPopup';
import { SpellingColumn } from './SpellingColumn';
import { useKeyLayout } from './useKeyLayout';

interface KeySurfaceProps {
  customKeys?: readonly LayoutKey[];
  /** The keys' page position changes with it. */
  keyboardFrame?: LayoutRectangle;
}

/** All keys under one responder. */
export function KeySurface({ customKeys, keyboardFrame }: KeySurfaceProps) {
  const { host, GlobeControl } = useKeyboardRuntime().services;
  const { tracker, responder, view } = useSurface();
  const strings = useStrings(keyStrings);
  const metrics = useMetrics();
  const layout = useKeyLayout(metrics, customKeys);
  const isScreenReaderEnabled = useStore(
    host,
    state => state.isScreenReaderEnabled,
  );
  const surfaceRef = useRef<ComponentRef<typeof View>>(null);

  useLayoutEffect(() => tracker.setLayout(layout), [tracker, layout]);
  useLayoutEffect(() => () => tracker.removeLayout(), [tracker]);
  useEffect(() => {
    // A finger that stays still would otherwise seem to move by the change of height.
    tracker.finishTouches();
    surfaceRef.current?.measure((_x, _y, _width, _height, x, y) =>
      responder.setOrigin({ x, y }),
    );
  }, [tracker, responder, keyboardFrame, metrics]);
  useEffect(() => {
    if (layout.acceptsChords) {
      view.offerHint('chord');
    }
  }, [view, layout.acceptsChords]);

  const globeKey = layout.keys.find(key => key.type === 'globe');
  const columnKey = layout.keys.find(key => key.type === 'spellings');
  return (
    <View style={{ width: metrics.keysWidth, height: metrics.keysHeight }}>
      <View
        ref={surfaceRef}
        testID="keys"
        collapsable={false}
        style={[styles.surface, !isScreenReaderEnabled && styles.singleTarget]}
        {...responder.handlers}
      >
        <KeyCaps layout={layout} metrics={metrics} />
      </View>
      {columnKey && (
        <SpellingColumn style={[styles.overlay, columnKey.frame]} />
      )}
      {globeKey && (
        <GlobeControl
          accessibilityLabel={strings.nextKeyboard}
          style={[styles.overlay, globeKey.cell]}
        />
      )}
      <KeyPopup metrics={metrics} />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  // Screen readers find only the views that can be touch targets.
  singleTarget: { pointerEvents: 'box-only' },
  overlay: { position: 'absolute' },
});
