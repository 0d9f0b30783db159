import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CONTROL_FONT_SCALE, SPACING } from '../styles/metrics';
import { AppText } from './AppText';
import { ScreenFrame, type ScreenContentProps } from './ScreenFrame';

interface TabScreenProps extends ScreenContentProps {
  title: string;
  action?: ReactNode;
}

export function TabScreen({ title, action, ...contentProps }: TabScreenProps) {
  const header = (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="largeTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {action}
    </View>
  );
  return <ScreenFrame {...contentProps} header={header} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
  },
  title: { flex: 1 },
});
