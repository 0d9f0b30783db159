import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useColors } from '../hooks/useColors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../styles/metrics';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  info: { accent: 'blue', icon: 'information-circle' },
  success: { accent: 'green', icon: 'checkmark-circle' },
  warning: { accent: 'amber', icon: 'warning' },
  error: { accent: 'red', icon: 'alert-circle' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  title?: string;
  message: string;
  action?: ButtonAction;
}

export function Notice({ tone, title, message, action }: NoticeProps) {
  const { accent, icon } = TONES[tone];
  const { text, tint } = useColors().accents[accent];
  // Errors and successes answer an action; the other tones describe a standing condition.
  useAnnouncement(
    tone === 'error' || tone === 'success' ? (title ?? message) : undefined,
  );
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Icon name={icon} color={text} />
      <View style={styles.texts}>
        {title !== undefined && (
          <AppText variant="label" style={styles.text}>
            {title}
          </AppText>
        )}
        <AppText style={styles.text}>{message}</AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" style={[styles.text, { color: text }]}>
              {action.label}
            </AppText>
            <Icon name="chevron-forward" size={14} color={text} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
  },
  texts: { flex: 1 },
  text: { flexShrink: 1, fontSize: 14, lineHeight: 20 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TARGET_SIZE,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
});
