import { Pressable, StyleSheet, type PressableProps } from 'react-native';
import { CONTROL_RADIUS, MIN_TARGET_SIZE } from '../../styles/keyboardMetrics';
import { KeyboardText } from '../components/KeyboardText';
import { usePalette } from '../usePalette';

/** Every emoji has this size: the system caches a bitmap for each emoji and size, which counts against the keyboard's memory. */
const EMOJI_SIZE = 27;

interface EmojiCellProps extends Omit<PressableProps, 'style' | 'children'> {
  emoji: string;
  width?: number;
  isSelected?: boolean;
}

export function EmojiCell({
  emoji,
  width = MIN_TARGET_SIZE,
  isSelected = false,
  ...pressableProps
}: EmojiCellProps) {
  const { accentTint } = usePalette();
  return (
    <Pressable
      android_disableSound
      role="button"
      aria-label={emoji}
      {...pressableProps}
      style={({ pressed }) => [
        styles.cell,
        { width },
        (pressed || isSelected) && { backgroundColor: accentTint },
      ]}
    >
      <KeyboardText size={EMOJI_SIZE}>{emoji}</KeyboardText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
  },
});
