import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { SPACING } from '../styles/metrics';

export function Separator() {
  const colors = useColors();
  return <View style={[styles.line, { backgroundColor: colors.separator }]} />;
}

const styles = StyleSheet.create({
  line: { height: 1, marginHorizontal: SPACING.lg },
});
