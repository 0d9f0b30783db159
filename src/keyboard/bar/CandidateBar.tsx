import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { barStrings } from '../../localization/barStrings';
import { EdgeFade } from '../components/EdgeFade';
import { KeyboardButton } from '../components/KeyboardButton';
import { KeyboardText } from '../components/KeyboardText';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useMode, useSurface } from '../Surface';
import { usePalette } from '../usePalette';
import { CandidateStrip } from './CandidateStrip';
import { CompositionLine } from './CompositionLine';

/** English words are long, and three of them should fit. */
const ENGLISH_SIZE_REDUCTION = 3;

/** The composition over its candidates, or suggestions with a way to dismiss them. */
export const CandidateBar = memo(function CandidateBarView({
  textSize,
}: {
  textSize: number;
}) {
  const { session } = useKeyboardRuntime();
  const { view } = useSurface();
  const palette = usePalette();
  const strings = useStrings(barStrings);
  const isComposing = useMode(mode => mode.isComposing);
  const isEnglish = useMode(mode => mode.scheme.kind === 'english');
  const hasCandidates = useStore(
    session.composition,
    state => state.candidates.length > 0,
  );

  function expandCandidates() {
    view.offerHint('forgetWord');
    view.openPanel('candidates');
  }

  return (
    <>
      <CandidateStrip
        textSize={isEnglish ? textSize - ENGLISH_SIZE_REDUCTION : textSize}
      />
      <EdgeFade color={palette.background} />
      {isComposing && !hasCandidates && (
        <KeyboardText
          size={14}
          color={palette.secondaryText}
          numberOfLines={1}
          style={styles.emptyText}
        >
          {strings.noCandidates}
        </KeyboardText>
      )}
      {isComposing && <CompositionLine />}
      {hasCandidates && (
        <View style={[styles.trailing, isComposing && styles.belowComposition]}>
          <View
            style={[styles.divider, { backgroundColor: palette.secondaryText }]}
          />
          {isComposing ? (
            <KeyboardButton
              testID="candidates-expand"
              label={strings.showCandidates}
              icon="chevron-down"
              isIconOnly
              onPress={expandCandidates}
            />
          ) : (
            <KeyboardButton
              testID="suggestions-dismiss"
              label={strings.dismissSuggestions}
              icon="close"
              isIconOnly
              onPress={() => session.dismissSuggestions()}
            />
          )}
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  emptyText: { position: 'absolute', left: 14, right: 14, bottom: 8 },
  trailing: { flexDirection: 'row', alignItems: 'center' },
  belowComposition: { top: 7 },
  divider: { width: 1, height: 20, opacity: 0.3 },
});
