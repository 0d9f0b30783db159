import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { barStrings } from '../../localization/barStrings';
import { EdgeFade } from '../components/EdgeFade';
import { KeyboardText } from '../components/KeyboardText';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useMode } from '../Surface';
import { usePalette } from '../usePalette';
import { CandidateStrip, SUGGESTION_OFFSET } from './CandidateStrip';
import { CompositionLine } from './CompositionLine';

/** English words are long, and three of them should fit. */
const ENGLISH_SIZE_REDUCTION = 3;

interface CandidateBarProps {
  textSize: number;
  /** The width of the buttons beside the candidates. */
  rightInset: number;
}

/** The composition over its candidates, or suggestions. */
export const CandidateBar = memo(function CandidateBarView({
  textSize,
  rightInset,
}: CandidateBarProps) {
  const { session } = useKeyboardRuntime();
  const palette = usePalette();
  const strings = useStrings(barStrings);
  const isComposing = useMode(mode => mode.isComposing);
  const isEnglish = useMode(mode => mode.scheme.kind === 'english');
  const hasNoMatch = useStore(
    session.composition,
    state =>
      state.candidateKind === 'conversion' && state.candidates.length === 0,
  );
  return (
    <>
      <View
        style={[
          styles.row,
          isComposing ? styles.underComposition : styles.centered,
          { right: rightInset },
        ]}
      >
        <CandidateStrip
          textSize={isEnglish ? textSize - ENGLISH_SIZE_REDUCTION : textSize}
        />
        <EdgeFade color={palette.background} />
      </View>
      {hasNoMatch && (
        <KeyboardText
          size={14}
          color={palette.secondaryText}
          numberOfLines={1}
          style={styles.emptyText}
        >
          {strings.noCandidates}
        </KeyboardText>
      )}
      <CompositionLine />
    </>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, flexDirection: 'row' },
  underComposition: { top: 0, bottom: -SUGGESTION_OFFSET },
  centered: { top: -SUGGESTION_OFFSET, bottom: 0 },
  emptyText: { position: 'absolute', left: 14, right: 14, bottom: 8 },
});
