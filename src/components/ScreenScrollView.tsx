import { createContext, useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useListContentStyle } from '../hooks/useListContentStyle';
import { SPACING } from '../styles/metrics';

/** Room for the hint or error under an input. */
const INPUT_MARGIN = 64;

/** Holds the frame of the input that has the focus. */
export const FocusedInputContext = createContext<RefObject<View | null> | null>(
  null,
);

/** A screen's scrolling content. It keeps the focused input visible when the system keyboard shortens it. */
export function ScreenScrollView({ children }: { children: ReactNode }) {
  const contentStyle = useListContentStyle();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<View>(null);
  const scrollOffset = useRef(0);

  const revealFocusedInput = (viewportHeight: number) => {
    if (contentRef.current === null) {
      return;
    }
    focusedInputRef.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + INPUT_MARGIN - viewportHeight);
        if (y > scrollOffset.current) {
          scrollViewRef.current?.scrollTo({ y });
        }
      },
    );
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => revealFocusedInput(event.nativeEvent.layout.height)}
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
