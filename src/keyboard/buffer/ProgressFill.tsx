import { useEffect, useState } from 'react';
import {
  Animated,
  Easing,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface ProgressFillProps {
  durationMs: number;
  color: string;
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent from the left, starting when it mounts. */
export function ProgressFill({ durationMs, color, style }: ProgressFillProps) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, durationMs]);
  return (
    <Animated.View
      testID="buffer-progress"
      style={[
        styles.fill,
        { backgroundColor: color, transform: [{ scaleX: progress }] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fill: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: '100%',
    opacity: 0.3,
    pointerEvents: 'none',
    transformOrigin: 'left',
  },
});
