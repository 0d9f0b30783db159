import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useStore } from '../../hooks/useStore';
import { MIN_TARGET_SIZE } from '../../styles/keyboardMetrics';
import { KeyboardText } from '../components/KeyboardText';
import { RolloverPressable } from '../components/RolloverPressable';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { getPunctuationOffset } from '../layout/textMetrics';
import { useMode } from '../Surface';
import { useMetrics } from '../useMetrics';
import { usePalette } from '../usePalette';

/** Typed as character keys, so that `.` stays a decimal point after a digit. */
const PUNCTUATION = [
  { label: '，', output: ',' },
  { label: '。', output: '.' },
  { label: '？', output: '?' },
  { label: '！', output: '!' },
  { label: '、', output: '、' },
  { label: '：', output: ':' },
  { label: '；', output: ';' },
  { label: '～', output: '～' },
  { label: '…', output: '…' },
];

/** The nine-key column: the spellings to lock while composing, else punctuation. */
export function SpellingColumn({ style }: { style: StyleProp<ViewStyle> }) {
  const { session } = useKeyboardRuntime();
  const palette = usePalette();
  const { keyRadius, labelSize, functionLabelSize } = useMetrics();
  const isComposing = useMode(mode => mode.isComposing);
  const spellings = useStore(
    session.composition,
    state => state.spellingChoices,
  );
  const size = isComposing ? functionLabelSize + 1 : labelSize - 2;
  const items = isComposing
    ? spellings.map(label => ({
        label,
        select: () => session.lockSpelling(label),
      }))
    : PUNCTUATION.map(({ label, output }) => ({
        label,
        select: () => session.typeCharacter(output),
      }));

  return (
    <View
      testID="spelling-column"
      style={[
        styles.column,
        {
          borderRadius: keyRadius,
          backgroundColor: palette.functionKey,
          borderBottomColor: palette.keyShadow,
        },
        style,
      ]}
    >
      {/* The key scrolls a new list to its top. */}
      <ScrollView
        key={spellings.join()}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
      >
        {items.map(({ label, select }) => (
          <RolloverPressable
            key={label}
            testID={`spelling-${label}`}
            aria-label={label}
            style={styles.item}
            onPress={select}
          >
            <KeyboardText
              size={size}
              numberOfLines={1}
              style={{ left: getPunctuationOffset(label, size) }}
            >
              {label}
            </KeyboardText>
          </RolloverPressable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { borderBottomWidth: 1, overflow: 'hidden' },
  // The raised label lets half of the next item show, which tells that the column scrolls.
  item: {
    paddingBottom: 8,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
