import { StyleSheet } from 'react-native';
import { SPACING } from '../styles/metrics';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }) {
  return (
    <AppText
      role="heading"
      variant="label"
      tone="secondary"
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
