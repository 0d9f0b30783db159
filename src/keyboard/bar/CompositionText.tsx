import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { barStrings } from '../../localization/barStrings';
import { KeyboardText } from '../components/KeyboardText';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useSurface } from '../Surface';
import { usePalette } from '../usePalette';

const SMALL_TEXT = { fontSize: 12, lineHeight: 16 };
const LARGE_TEXT = { fontSize: 21, lineHeight: 44, letterSpacing: 2 };

interface KeyLabelProps {
  label: string;
  index: number;
  isLarge: boolean;
}

const KeyLabel = memo(function KeyLabelView({
  label,
  index,
  isLarge,
}: KeyLabelProps) {
  const { view } = useSurface();
  const palette = usePalette();
  return (
    <KeyboardText
      testID={`composition-key-${index}`}
      color={isLarge ? palette.text : palette.secondaryText}
      style={isLarge ? LARGE_TEXT : SMALL_TEXT}
      suppressHighlighting
      onPress={() => view.editComposition(index + 1)}
    >
      {/* A trailing ordinary space has no width. */}
      {label.replace(/ /g, '\u00A0')}
    </KeyboardText>
  );
});

/** The keys typed so far. A tap on one puts the caret after it. */
export function CompositionText({
  isLarge = false,
  testID = 'composition',
}: {
  isLarge?: boolean;
  testID?: string;
}) {
  const { composition } = useKeyboardRuntime().session;
  const { view } = useSurface();
  const palette = usePalette();
  const strings = useStrings(barStrings);
  const selectedText = useStore(composition, state => state.selectedText);
  const keyLabels = useStore(composition, state => state.keyLabels);
  const caretIndex = useStore(composition, state => state.caretIndex);
  const items = keyLabels.map((label, index) => (
    <KeyLabel key={index} label={label} index={index} isLarge={isLarge} />
  ));
  if (isLarge || caretIndex < keyLabels.length) {
    items.splice(
      caretIndex,
      0,
      <View
        key="caret"
        style={[
          styles.caret,
          isLarge && styles.largeCaret,
          { backgroundColor: palette.accentText },
        ]}
      />,
    );
  }

  return (
    <View
      testID={testID}
      accessible
      role="button"
      aria-label={selectedText + keyLabels.join('')}
      accessibilityHint={strings.editComposition}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => view.editComposition(caretIndex)}
      style={styles.row}
    >
      {selectedText !== '' && (
        <KeyboardText
          color={palette.accentText}
          style={isLarge ? LARGE_TEXT : SMALL_TEXT}
        >
          {selectedText}
        </KeyboardText>
      )}
      {items}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 0 },
  caret: { width: 2, height: 12, borderRadius: 1 },
  largeCaret: { height: 26 },
});
