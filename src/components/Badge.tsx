import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import type { Accent } from '../styles/colors';
import { RADIUS } from '../styles/metrics';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  accent?: Accent;
}

export function Badge({ label, accent = 'gray' }: BadgeProps) {
  const { text, tint } = useColors().accents[accent];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <AppText variant="label" style={[styles.label, { color: text }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.sm, paddingHorizontal: 7, paddingVertical: 1 },
  label: { fontSize: 11 },
});
