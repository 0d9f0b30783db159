import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { SPACING } from '../styles/metrics';
import { AppText } from './AppText';

export function LoadingState({ label }: { label: string }) {
  const colors = useColors();
  return (
    <View aria-busy style={styles.container}>
      <ActivityIndicator color={colors.primaryText} />
      <AppText tone="secondary" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xl },
});
