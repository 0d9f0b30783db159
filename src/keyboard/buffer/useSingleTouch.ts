import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { Point } from './viewFrames';

interface SingleTouchOptions {
  isDisabled?: boolean;
  onStart(point: Point): void;
  onMove(point: Point): void;
  onRelease(): void;
  /** The system or a scroll view took the touch. */
  onCancel(): void;
}

/**
 * Returns the props that follow the first finger and ignore the others. Fabric releases the responder when any finger
 * lifts; from then on the first finger sends only the plain touch events. `onMove` may repeat a point.
 */
export function useSingleTouch({
  isDisabled,
  onStart,
  onMove,
  onRelease,
  onCancel,
}: SingleTouchOptions): ViewProps {
  const touchId = useRef<string | null>(null);

  const findTouch = ({ nativeEvent }: GestureResponderEvent) =>
    Array.from(nativeEvent.changedTouches).find(
      touch => touch.identifier === touchId.current,
    );

  function handleGrant({ nativeEvent }: GestureResponderEvent) {
    const [{ identifier, pageX, pageY }] = nativeEvent.changedTouches;
    touchId.current = identifier;
    onStart({ x: pageX, y: pageY });
  }

  function handleMove(event: GestureResponderEvent) {
    const touch = findTouch(event);
    if (touch) {
      onMove({ x: touch.pageX, y: touch.pageY });
    }
  }

  function handleEnd(event: GestureResponderEvent) {
    if (findTouch(event)) {
      // The touch must not also press a view that replaces this one.
      event.preventDefault();
      touchId.current = null;
      onRelease();
    }
  }

  function cancelTouch() {
    if (touchId.current !== null) {
      touchId.current = null;
      onCancel();
    }
  }

  return {
    // Android sends a further finger to the first finger's view, wherever it lands.
    onStartShouldSetResponder: ({ nativeEvent }) =>
      !isDisabled && nativeEvent.touches.length === 1,
    onResponderGrant: handleGrant,
    onResponderMove: handleMove,
    onResponderRelease: handleEnd,
    onResponderTerminate: cancelTouch,
    onTouchMove: handleMove,
    onTouchEnd: handleEnd,
    onTouchCancel: cancelTouch,
  };
}
