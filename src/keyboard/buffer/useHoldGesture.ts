import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import type { CancelTimer } from '../../services/Scheduler';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useFeedback } from '../useFeedback';
import { useSingleTouch } from './useSingleTouch';
import {
  getDistanceToFrame,
  measureFrame,
  type Frame,
  type Point,
} from './viewFrames';

export const HOLD_DURATION_MS = 1000;
const SLIDE_OFF_DISTANCE = 10;

interface HoldGestureOptions {
  isDisabled?: boolean;
  onTap(): void;
  onHold(): void;
  /** The finger has lifted, or the system took the touch. */
  onEnd?(): void;
}

interface Press {
  /** The frame is measured asynchronously, so either of these may arrive first. */
  frame?: Frame;
  point?: Point;
  cancelTimer: CancelTimer;
}

/**
 * A tap, or a hold of one second; sliding off cancels both. `Pressable` would turn a hold into a tap
 * once the finger drifts. The Buffer neither collapses nor inserts on its timer during the touch.
 */
export function useHoldGesture(options: HoldGestureOptions) {
  const { session, services } = useKeyboardRuntime();
  const feedback = useFeedback();
  const viewRef = useRef<View>(null);
  const press = useRef<Press | null>(null);
  const latestOptions = useRef(options);
  const [isPressed, setPressed] = useState(false);

  useEffect(() => {
    latestOptions.current = options;
  });
  useEffect(
    () => () => {
      if (press.current !== null) {
        press.current.cancelTimer();
        session.buffer.setTouching(false);
      }
    },
    [session],
  );

  function cancelPress() {
    press.current?.cancelTimer();
    press.current = null;
    setPressed(false);
  }

  function updatePress(change: Pick<Press, 'frame' | 'point'>) {
    if (press.current === null) {
      return;
    }
    press.current = { ...press.current, ...change };
    const { frame, point } = press.current;
    if (
      frame &&
      point &&
      getDistanceToFrame(point, frame) > SLIDE_OFF_DISTANCE
    ) {
      cancelPress();
    }
  }

  function startPress() {
    press.current = {
      cancelTimer: services.scheduler.startTimer(() => {
        cancelPress();
        feedback.playHaptic('success');
        latestOptions.current.onHold();
      }, HOLD_DURATION_MS),
    };
    measureFrame(viewRef.current, frame => updatePress({ frame }));
    session.buffer.setTouching(true);
    setPressed(true);
  }

  function endTouch() {
    cancelPress();
    session.buffer.setTouching(false);
    options.onEnd?.();
  }

  function handleRelease() {
    if (press.current !== null) {
      feedback.playHaptic('key');
      options.onTap();
    }
    endTouch();
  }

  const responderProps = useSingleTouch({
    isDisabled: options.isDisabled,
    onStart: startPress,
    onMove: point => updatePress({ point }),
    onRelease: handleRelease,
    onCancel: endTouch,
  });
  return { viewRef, isPressed, responderProps };
}
