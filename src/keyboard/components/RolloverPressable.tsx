import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type Ref,
} from 'react';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';
import type { CancelTimer } from '../../services/Scheduler';
import { PRESSED_OPACITY } from '../../styles/keyboardMetrics';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import type { Point } from '../layout/keyGeometry';
import { useSurface } from '../Surface';
import { LONG_PRESS_DELAY_MS } from '../touch/KeyTouch';
import { useFeedback } from '../useFeedback';
import {
  getAccessibilityProps,
  type LabelledAction,
} from './getAccessibilityProps';

const MAX_PRESS_DISTANCE = 24;
const PRESSED_STYLE = { opacity: PRESSED_OPACITY };

interface RolloverPressableProps extends ViewProps {
  ref?: Ref<ComponentRef<typeof View>>;
  onPress(): void;
  longPress?: LabelledAction;
}

/**
 * A button that is pressed between keys, such as a candidate. While a `Pressable` is held it swallows every other
 * finger; here a finger that lands on a key completes the press and then types that key.
 */
export function RolloverPressable({
  onPress,
  longPress,
  style,
  ...viewProps
}: RolloverPressableProps) {
  const { scheduler, platform } = useKeyboardRuntime().services;
  const { responder } = useSurface();
  const feedback = useFeedback();
  const [isPressed, setIsPressed] = useState(false);
  const press = useRef<{ origin: Point; cancelLongPress?: CancelTimer } | null>(
    null,
  );
  useEffect(() => () => press.current?.cancelLongPress?.(), []);

  function cancelPress() {
    press.current?.cancelLongPress?.();
    press.current = null;
    setIsPressed(false);
  }

  function completePress() {
    if (press.current !== null) {
      cancelPress();
      feedback.playKeyPress('character');
      onPress();
    }
  }

  function handleLongPress() {
    cancelPress();
    feedback.playHaptic('selection');
    longPress?.run();
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent) {
    // Android sends a further finger to the first finger's view, wherever it lands.
    if (nativeEvent.touches.length > 1) {
      return;
    }
    press.current = {
      origin: { x: nativeEvent.pageX, y: nativeEvent.pageY },
      cancelLongPress:
        longPress && scheduler.startTimer(handleLongPress, LONG_PRESS_DELAY_MS),
    };
    setIsPressed(true);
  }

  function handleStart(event: GestureResponderEvent) {
    if (event.nativeEvent.touches.length > 1) {
      completePress();
      responder.tapAtTouchDown(event);
    }
  }

  function handleMove({
    nativeEvent: { pageX, pageY },
  }: GestureResponderEvent) {
    const origin = press.current?.origin;
    if (
      origin &&
      Math.hypot(pageX - origin.x, pageY - origin.y) > MAX_PRESS_DISTANCE
    ) {
      cancelPress();
    }
  }

  function handleRelease(event: GestureResponderEvent) {
    // The touch must not also press a view that replaces this one.
    event.preventDefault();
    completePress();
  }

  return (
    <View
      accessible
      role="button"
      {...getAccessibilityProps(
        platform,
        onPress,
        longPress ? [longPress] : [],
      )}
      {...viewProps}
      style={[style, isPressed && PRESSED_STYLE]}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleGrant}
      onResponderStart={handleStart}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
      onResponderTerminate={cancelPress}
    />
  );
}
