import { StyleSheet } from 'react-native';
import type { Accent } from '../styles/colors';
import { SPACING } from '../styles/metrics';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  accent?: Accent;
  title: string;
  message: string;
  action?: ButtonAction;
}

export function EmptyState({
  icon,
  accent,
  title,
  message,
  action,
}: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} accent={accent} size={64} />
      <AppText role="heading" variant="title" isCentered style={styles.spaced}>
        {title}
      </AppText>
      <AppText tone="secondary" isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={[styles.spaced, styles.button]} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 36,
  },
  button: { minWidth: 140 },
  spaced: { marginTop: SPACING.sm },
});
