import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { barStrings } from '../../localization/barStrings';
import { KeyboardButton } from '../components/KeyboardButton';
import { KeyboardText } from '../components/KeyboardText';
import { PanelFrame } from '../components/PanelFrame';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useSurface, useViewState } from '../Surface';
import { usePalette } from '../usePalette';

/** The learned candidates of the composition. A tap asks whether to forget one. */
export function LearnedWordPanel() {
  const { composition } = useKeyboardRuntime().session;
  const { view } = useSurface();
  const palette = usePalette();
  const strings = useStrings(barStrings);
  const candidates = useStore(composition, state => state.candidates);
  const forgetIndex = useViewState(state => state.forgetIndex);
  return (
    <PanelFrame testID="learned-word-panel">
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
      >
        <KeyboardText
          size={13}
          color={palette.secondaryText}
          style={styles.instruction}
        >
          {strings.chooseWordToForget}
        </KeyboardText>
        <View style={styles.words}>
          {candidates.map(
            ({ text, isLearned }, index) =>
              isLearned && (
                <KeyboardButton
                  key={index}
                  testID={`learned-word-${index}`}
                  label={text}
                  icon="close-circle"
                  variant={index === forgetIndex ? 'primary' : 'fill'}
                  isSelected={index === forgetIndex}
                  style={styles.word}
                  onPress={() => view.setForgetIndex(index)}
                />
              ),
          )}
        </View>
      </ScrollView>
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: 9 },
  instruction: { marginHorizontal: 4, marginVertical: 5 },
  words: { flexDirection: 'row', flexWrap: 'wrap' },
  word: { maxWidth: '100%' },
});
