import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../hooks/useColors';
import { RADIUS, SPACING } from '../styles/metrics';
import { AppText } from './AppText';

interface CardProps {
  title?: string;
  /** False for rows, which bring their own padding. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, isPadded = true, style, children }: CardProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors.card, boxShadow: colors.cardShadow },
        style,
      ]}
    >
      {title !== undefined && (
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.lg },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});
