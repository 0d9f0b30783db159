import { memo, useDeferredValue, useMemo } from 'react';
import { getChordKeys, getKeyHalf } from '../../engine/chord/chordKeys';
import { useStore } from '../../hooks/useStore';
import type { ModeState } from '../../session/sessionState';
import type { KeyboardMetrics } from '../../styles/keyboardMetrics';
import type { PositionedKey } from '../layout/keyGeometry';
import { useMode, useSurface } from '../Surface';
import type { TouchLayout } from '../touch/KeyEvent';
import { usePalette } from '../usePalette';
import { getKeyState } from './keyAppearance';
import { KeyCap, type ChordRole } from './KeyCap';

interface KeyCapsProps {
  layout: TouchLayout;
  metrics: KeyboardMetrics;
}

const KeyCapList = memo(function KeyCapListView({
  layout,
  metrics,
  mode,
}: KeyCapsProps & { mode: ModeState }) {
  const { tracker, actions } = useSurface();
  const palette = usePalette();
  const strokes = useStore(tracker.state, state => state.strokes);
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

  return layout.keys
    .filter(key => key.type !== 'spellings')
    .map(key => (
      <KeyCap
        key={`${key.row}:${key.col}`}
        positionedKey={key}
        state={getKeyState(key, mode)}
        hint={getHint(key)}
        chordRole={getChordRole(key)}
        metrics={metrics}
        palette={palette}
      />
    ));
});

/** The labels follow the mode in a later render, so that the candidates of the same key press are drawn first. */
export function KeyCaps(props: KeyCapsProps) {
  const mode = useDeferredValue(useMode(state => state));
  return <KeyCapList {...props} mode={mode} />;
}
