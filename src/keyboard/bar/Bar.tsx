import { StyleSheet, View } from 'react-native';
import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { barStrings } from '../../localization/barStrings';
import { KeyboardButton } from '../components/KeyboardButton';
import { KeyboardIcon } from '../components/KeyboardIcon';
import { KeyboardText } from '../components/KeyboardText';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useMode, useSurface, useViewState } from '../Surface';
import { useMetrics } from '../useMetrics';
import { usePalette } from '../usePalette';
import { ChordPreview } from './ChordPreview';
import { ExpandedHeader } from './ExpandedHeader';
import { ForgetPrompt } from './ForgetPrompt';
import { TypingBar } from './TypingBar';

function SecureFieldLabel() {
  const { host } = useKeyboardRuntime().services;
  const palette = usePalette();
  const strings = useStrings(barStrings);
  return (
    <View testID="secure-field-label" style={styles.secureLabel}>
      <KeyboardIcon
        name="lock-closed-outline"
        size={15}
        color={palette.secondaryText}
      />
      <KeyboardText
        size={13}
        color={palette.secondaryText}
        numberOfLines={1}
        style={styles.secureText}
      >
        {strings.secureField}
      </KeyboardText>
      <KeyboardButton
        label={strings.shortcuts.hide}
        icon="chevron-down"
        isIconOnly
        onPress={() => host.hideKeyboard()}
      />
    </View>
  );
}

/** The row above the keys. Its height never changes, so the keys never move. */
export function Bar({ showsSuggestions }: { showsSuggestions: boolean }) {
  const { tracker } = useSurface();
  const { barHeight } = useMetrics();
  const isSecure = useMode(mode => mode.field.isSecure);
  const isExpanded = useViewState(state => state.panel === 'candidates');
  const forgetIndex = useViewState(state => state.forgetIndex);
  const strokes = useStore(tracker.state, state => state.strokes);

  function renderContent() {
    if (isSecure) {
      return <SecureFieldLabel />;
    }
    if (forgetIndex >= 0) {
      return <ForgetPrompt index={forgetIndex} />;
    }
    return isExpanded ? (
      <ExpandedHeader />
    ) : (
      <TypingBar showsSuggestions={showsSuggestions} />
    );
  }

  return (
    <View testID="bar" style={[styles.bar, { height: barHeight }]}>
      {renderContent()}
      {strokes.length > 0 && <ChordPreview strokes={strokes} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  secureLabel: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 14,
  },
  secureText: { flex: 1 },
});
