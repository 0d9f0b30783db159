import { useEffect, useRef, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';
import type { CancelTimer } from '../../services/Scheduler';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useFeedback } from '../useFeedback';
import type { BlockDrag } from './BlockDrag';
import { useSingleTouch } from './useSingleTouch';
import type { Point } from './viewFrames';

const DRAG_DELAY_MS = 300;
const TAP_SLOP = 10;
const SCROLL_INTERVAL_MS = 16;

interface DragGestureOptions {
  drag: BlockDrag;
  index: number;
  onTap(point: Point): void;
  onDrop(targetIndex: number): void;
}

interface Touch {
  origin: Point;
  point: Point;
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
    scrollRepeatedly(current);
  }

  function followTouch({ origin, point }: Touch) {
    translation.setValue({
      x: point.x - origin.x,
      y: point.y - origin.y + drag.getScrollDistance(),
    });
    drag.moveDrag(point);
  }

  function scrollRepeatedly(current: Touch) {
    current.cancelTimer = scheduler.startTimer(() => {
      if (current.hasMoved && drag.scrollAtEdge(current.point)) {
        followTouch(current);
      }
      scrollRepeatedly(current);
    }, SCROLL_INTERVAL_MS);
  }

  function handleStart(origin: Point) {
    const started: Touch = {
      origin,
      point: origin,
      phase: 'undecided',
      hasMoved: false,
      cancelTimer: scheduler.startTimer(
        () => startDrag(started),
        DRAG_DELAY_MS,
      ),
    };
    touch.current = started;
  }

  function handleMove(point: Point) {
    const { current } = touch;
    if (current === null) {
      return;
    }
    current.point = point;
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
      followTouch(current);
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
    ...useSingleTouch({
      onStart: handleStart,
      onMove: handleMove,
      onRelease: handleRelease,
      onCancel: endTouch,
    }),
    onResponderTerminationRequest: () => touch.current?.phase !== 'dragging',
  };
  return { translation, responderProps };
}
