import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  FocusedInputContext,
  useFocusedInputScroll,
} from '../hooks/useFocusedInputScroll';
import { useListContentStyle } from '../hooks/useListContentStyle';
import { SPACING } from '../styles/metrics';

export function ScreenScrollView({ children }: { children: ReactNode }) {
  const contentStyle = useListContentStyle();
  const { scrollViewRef, scrollViewProps, contentRef, focusedInputRef } =
    useFocusedInputScroll<ScrollView>();
  return (
    <ScrollView
      ref={scrollViewRef}
      scrollEventThrottle={100}
      {...scrollViewProps}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[contentStyle, styles.content]}
      >
        <FocusedInputContext value={focusedInputRef}>
          {children}
        </FocusedInputContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
