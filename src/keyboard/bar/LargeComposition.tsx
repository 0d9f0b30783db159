import { useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStoreState } from '../../hooks/useStore';
import { KeyboardText } from '../components/KeyboardText';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useSurface } from '../Surface';
import { usePalette } from '../usePalette';

const TEXT_SIZE = 21;
/** The text that stays visible before the caret, in points. */
const CARET_MARGIN = 140;

/** The composition at a size where a finger can hit one letter, which puts the caret after it. */
export function LargeComposition({ testID }: { testID: string }) {
  const { view } = useSurface();
  const palette = usePalette();
  const { selectedText, keyLabels, caretIndex } = useStoreState(
    useKeyboardRuntime().session.composition,
  );
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function revealCaret(contentWidth: number) {
    const caretX = (contentWidth * caretIndex) / Math.max(keyLabels.length, 1);
    scrollRef.current?.scrollTo({
      x: Math.max(0, caretX - CARET_MARGIN),
      animated: false,
    });
  }

  const keys = keyLabels.map((label, index) => (
    <KeyboardText
      key={index}
      testID={`composition-key-${index}`}
      role="button"
      size={TEXT_SIZE}
      style={styles.key}
      suppressHighlighting
      onPress={() => view.editComposition(index + 1)}
    >
      {/* A trailing ordinary space has no width. */}
      {label.replace(/ /g, '\u00A0')}
    </KeyboardText>
  ));
  return (
    <ScrollView
      ref={scrollRef}
      testID={testID}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      onContentSizeChange={revealCaret}
      contentContainerStyle={styles.content}
      style={styles.scroll}
    >
      <KeyboardText size={TEXT_SIZE} color={palette.accentText}>
        {selectedText}
      </KeyboardText>
      {keys.slice(0, caretIndex)}
      <View style={[styles.caret, { backgroundColor: palette.accentText }]} />
      {keys.slice(caretIndex)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { alignItems: 'center', paddingHorizontal: 12 },
  key: { lineHeight: 44, paddingHorizontal: 1 },
  caret: { width: 2, height: 26, borderRadius: 1 },
});
