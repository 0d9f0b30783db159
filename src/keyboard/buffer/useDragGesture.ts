import { useEffect, useRef, useState } from 'react';
import {
  Animated,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';
import type { CancelTimer } from '../../services/Scheduler';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useFeedback } from '../useFeedback';
import type { BlockDrag } from './BlockDrag';
import { getTouchPoint, type Point } from './viewFrames';

const DRAG_DELAY_MS = 300;
const TAP_SLOP = 10;

interface DragGestureOptions {
  drag: BlockDrag;
  index: number;
  onTap(point: Point): void;
  onDrop(targetIndex: number): void;
}

interface Touch {
  origin: Point;
  phase: 'undecided' | 'dragging' | 'scrolling';
  hasMoved: boolean;
  cancelTimer: CancelTimer;
}

/** A short hold or a sideways slide starts a drag; a vertical slide is left to the list. */
export function useDragGesture({
  drag,
  index,
  onTap,
  onDrop,
}: DragGestureOptions) {
  const { scheduler } = useKeyboardRuntime().services;
  const feedback = useFeedback();
  const [translation] = useState(() => new Animated.ValueXY());
  const touch = useRef<Touch | null>(null);

  useEffect(
    () => () => {
      if (touch.current !== null) {
        touch.current.cancelTimer();
        drag.endDrag();
      }
    },
    [drag],
  );

  function startDrag(current: Touch) {
    current.phase = 'dragging';
    feedback.playHaptic('selection');
    drag.startDrag(index);
  }

  function handleGrant(event: GestureResponderEvent) {
    const started: Touch = {
      origin: getTouchPoint(event),
      phase: 'undecided',
      hasMoved: false,
      cancelTimer: scheduler.startTimer(
        () => startDrag(started),
        DRAG_DELAY_MS,
      ),
    };
    touch.current = started;
  }

  function handleMove(event: GestureResponderEvent) {
    const { current } = touch;
    if (current === null) {
      return;
    }
    const point = getTouchPoint(event);
    const x = point.x - current.origin.x;
    const y = point.y - current.origin.y;
    current.hasMoved ||= Math.hypot(x, y) > TAP_SLOP;
    if (current.phase === 'undecided' && current.hasMoved) {
      current.cancelTimer();
      if (Math.abs(x) > Math.abs(y)) {
        startDrag(current);
      } else {
        current.phase = 'scrolling';
      }
    }
    if (current.phase === 'dragging') {
      translation.setValue({ x, y });
      drag.moveDrag(point);
    }
  }

  function endTouch(): number | null {
    touch.current?.cancelTimer();
    touch.current = null;
    translation.setValue({ x: 0, y: 0 });
    return drag.endDrag();
  }

  function handleRelease() {
    const { current } = touch;
    const targetIndex = endTouch();
    if (current?.hasMoved === false) {
      onTap(current.origin);
    } else if (targetIndex !== null) {
      onDrop(targetIndex);
    }
  }

  const responderProps: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: handleGrant,
    onResponderMove: handleMove,
    onResponderRelease: handleRelease,
    onResponderTerminate: endTouch,
    onResponderTerminationRequest: () => touch.current?.phase !== 'dragging',
  };
  return { translation, responderProps };
}
