import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { barStrings } from '../../localization/barStrings';
import { KeyboardButton } from '../components/KeyboardButton';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useSurface, useViewState } from '../Surface';
import { LargeComposition } from './LargeComposition';

/** The bar above the candidate panel. */
export function ExpandedHeader() {
  const { composition } = useKeyboardRuntime().session;
  const { view } = useSurface();
  const strings = useStrings(barStrings);
  const showsLearnedWords = useViewState(state => state.showsLearnedWords);
  const hasLearnedCandidate = useStore(composition, state =>
    state.candidates.some(candidate => candidate.isLearned),
  );
  return (
    <>
      <LargeComposition testID="composition" />
      {hasLearnedCandidate && (
        <KeyboardButton
          testID="candidates-forget"
          label={strings.forgetWords}
          icon="trash-outline"
          variant={showsLearnedWords ? 'primary' : 'key'}
          isSelected={showsLearnedWords}
          onPress={() => view.toggleLearnedWords()}
        />
      )}
      <KeyboardButton
        testID="candidates-collapse"
        label={strings.hideCandidates}
        icon="chevron-up"
        isIconOnly
        onPress={() => view.closePanel()}
      />
    </>
  );
}
