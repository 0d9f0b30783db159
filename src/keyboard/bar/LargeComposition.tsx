import { useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { CompositionText } from './CompositionText';

/** The text that stays visible before the caret, in points. */
const CARET_MARGIN = 140;

/** The composition at a size where a finger can hit one letter. A long one scrolls to its caret. */
export function LargeComposition({ testID }: { testID: string }) {
  const { composition } = useKeyboardRuntime().session;
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function revealCaret(contentWidth: number) {
    const { caretIndex, keyLabels } = composition.getState();
    const caretX = (contentWidth * caretIndex) / Math.max(keyLabels.length, 1);
    scrollRef.current?.scrollTo({
      x: Math.max(0, caretX - CARET_MARGIN),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      onContentSizeChange={revealCaret}
      contentContainerStyle={styles.content}
      style={styles.scroll}
    >
      <CompositionText isLarge testID={testID} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { alignItems: 'center', paddingHorizontal: 12 },
});
