import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStrings } from '../../hooks/useStrings';
import { barStrings } from '../../localization/barStrings';
import { commonStrings } from '../../localization/commonStrings';
import { KeyboardButton } from '../components/KeyboardButton';
import { KeyboardText } from '../components/KeyboardText';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useSurface } from '../Surface';

export function ForgetPrompt({ index }: { index: number }) {
  const { session } = useKeyboardRuntime();
  const { view } = useSurface();
  const strings = useStrings(barStrings);
  const { cancel } = useStrings(commonStrings);

  const question = strings.forgetQuestion(
    session.composition.getState().candidates[index].text,
  );
  useAnnouncement(question);

  function forgetCandidate() {
    view.setForgetIndex(-1);
    view.markHintSeen('forgetWord');
    session.forgetCandidate(index);
  }

  return (
    <>
      <KeyboardText
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.question}
      >
        {question}
      </KeyboardText>
      <KeyboardButton
        testID="forget-cancel"
        label={cancel}
        variant="key"
        onPress={() => view.setForgetIndex(-1)}
      />
      <KeyboardButton
        testID="forget-confirm"
        label={strings.forget}
        variant="primary"
        onPress={forgetCandidate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  question: { flex: 1, marginLeft: 14 },
});
