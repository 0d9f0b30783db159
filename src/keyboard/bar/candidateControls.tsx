import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../hooks/useStrings';
import { barStrings } from '../../localization/barStrings';
import { KeyboardButton } from '../components/KeyboardButton';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useSurface } from '../Surface';
import { usePalette } from '../usePalette';

function Divider() {
  const { secondaryText } = usePalette();
  return <View style={[styles.divider, { backgroundColor: secondaryText }]} />;
}

export const ExpandButton = memo(function ExpandButtonView() {
  const { view } = useSurface();
  const strings = useStrings(barStrings);

  function expandCandidates() {
    view.offerHint('forgetWord');
    view.openPanel('candidates');
  }

  return (
    <View style={styles.belowComposition}>
      <Divider />
      <KeyboardButton
        testID="candidates-expand"
        label={strings.showCandidates}
        icon="chevron-down"
        isIconOnly
        onPress={expandCandidates}
      />
    </View>
  );
});

export const DismissButton = memo(function DismissButtonView() {
  const { session } = useKeyboardRuntime();
  const strings = useStrings(barStrings);
  return (
    <>
      <Divider />
      <KeyboardButton
        testID="suggestions-dismiss"
        label={strings.dismissSuggestions}
        icon="close"
        isIconOnly
        onPress={() => session.dismissSuggestions()}
      />
    </>
  );
});

const styles = StyleSheet.create({
  belowComposition: { top: 7, flexDirection: 'row', alignItems: 'center' },
  divider: { width: 1, height: 20, opacity: 0.3 },
});
