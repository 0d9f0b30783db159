import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useColors } from '../hooks/useColors';
import { useEnvironment } from '../hooks/useEnvironment';
import { MIN_TARGET_SIZE } from '../styles/metrics';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 2;
const THUMB_SIZE = 26;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const TRANSITION_MS = 160;

export interface SwitchProps {
  label: string;
  value: boolean;
  isDisabled?: boolean;
  onValueChange(value: boolean): void;
}

/** The system switches differ in size and colour between iOS and Android; this one does not. */
export function Switch({
  label,
  value,
  isDisabled,
  onValueChange,
}: SwitchProps) {
  const colors = useColors();
  const { prefersReducedMotion } = useEnvironment();
  const thumbStyle = {
    backgroundColor: colors.onPrimaryFill,
    boxShadow: colors.thumbShadow,
    transform: [{ translateX: value ? THUMB_OFFSET : 0 }],
    transitionProperty: 'transform',
    transitionDuration: prefersReducedMotion ? 0 : TRANSITION_MS,
  } as const;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <View
        style={[
          styles.track,
          { backgroundColor: value ? colors.primaryFill : colors.switchTrack },
        ]}
      >
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
  },
});
