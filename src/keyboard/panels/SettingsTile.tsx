import { Pressable, StyleSheet, View, type Role } from 'react-native';
import {
  CONTROL_RADIUS,
  DISABLED_OPACITY,
  PRESSED_OPACITY,
} from '../../styles/keyboardMetrics';
import { KeyboardIcon, type IconName } from '../components/KeyboardIcon';
import { KeyboardText } from '../components/KeyboardText';
import { useFeedback } from '../useFeedback';
import { usePalette } from '../usePalette';

export interface Tile {
  id: string;
  label: string;
  role: Extract<Role, 'button' | 'radio' | 'switch'>;
  /** One of `icon` and `glyph`. */
  icon?: IconName;
  glyph?: string;
  isChecked?: boolean;
  isDimmed?: boolean;
  onPress(): void;
}

export function SettingsTile({
  id,
  label,
  role,
  icon,
  glyph,
  isChecked,
  isDimmed,
  onPress,
  width,
}: Tile & { width: number }) {
  const palette = usePalette();
  const feedback = useFeedback();
  const checkedColors =
    role === 'radio'
      ? { fill: palette.accentFill, content: palette.onAccentFill }
      : { fill: palette.accentTint, content: palette.accentText };
  const { fill, content } = isChecked
    ? checkedColors
    : { fill: palette.panelFill, content: palette.text };
  return (
    <Pressable
      android_disableSound
      testID={id}
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => {
        feedback.playHaptic('key');
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        { width },
        pressed && styles.pressed,
        isDimmed && styles.dimmed,
      ]}
    >
      <View style={[styles.face, { backgroundColor: fill }]}>
        <View style={styles.symbol}>
          {icon ? (
            <KeyboardIcon name={icon} color={content} />
          ) : (
            <KeyboardText size={18} weight="600" color={content}>
              {glyph}
            </KeyboardText>
          )}
        </View>
        <KeyboardText
          size={11}
          weight={isChecked ? '600' : '400'}
          color={content}
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </KeyboardText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { height: 66, padding: 3 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    borderRadius: CONTROL_RADIUS,
  },
  symbol: { height: 25, justifyContent: 'center' },
  label: { textAlign: 'center', lineHeight: 13 },
  pressed: { opacity: PRESSED_OPACITY },
  dimmed: { opacity: DISABLED_OPACITY },
});
