import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  type ComponentRef,
} from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { getChordKeys, getKeyHalf } from '../../engine/chord/chordKeys';
import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { keyStrings } from '../../localization/keyStrings';
import type { LayoutKey } from '../../storage/models';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import type { PositionedKey } from '../layout/keyGeometry';
import { useSurface } from '../Surface';
import { useMetrics } from '../useMetrics';
import { usePalette } from '../usePalette';
import { KeyCap, type ChordRole } from './KeyCap';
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
  const { tracker, responder, actions, view } = useSurface();
  const strings = useStrings(keyStrings);
  const palette = usePalette();
  const metrics = useMetrics();
  const layout = useKeyLayout(metrics, customKeys);
  const isScreenReaderEnabled = useStore(
    host,
    state => state.isScreenReaderEnabled,
  );
  const strokes = useStore(tracker.state, state => state.strokes);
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

  const chord = useMemo(
    () =>
      strokes.length === 0
        ? null
        : {
            heldKeys: getChordKeys(strokes),
            reachableKeys: actions.getChordTable().getReachableKeys(strokes),
          },
    [actions, strokes],
  );

  function getChordRole({ id }: PositionedKey): ChordRole {
    if (chord === null || getKeyHalf(id) === null) {
      return 'none';
    }
    if (chord.heldKeys.includes(id)) {
      return 'held';
    }
    return chord.reachableKeys.has(id) ? 'none' : 'unreachable';
  }

  function getHint(key: PositionedKey): string {
    // In a chord scheme a slide up is a chord, so the key shows its sound instead of a symbol.
    if (!layout.acceptsChords || getKeyHalf(key.id) === null) {
      return key.swipeOutput;
    }
    const sound = actions.getChordTable().getTapSound(key.id);
    // A blank hint keeps the label level with its neighbours.
    return sound === key.label || sound === '' ? ' ' : sound;
  }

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
        {layout.keys
          .filter(key => key !== columnKey)
          .map(key => (
            <KeyCap
              key={`${key.row}:${key.col}`}
              positionedKey={key}
              hint={getHint(key)}
              chordRole={getChordRole(key)}
              metrics={metrics}
              palette={palette}
            />
          ))}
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
