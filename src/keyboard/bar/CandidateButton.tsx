import { memo, useCallback } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { barStrings } from '../../localization/barStrings';
import type { CandidateItem } from '../../session/sessionState';
import { CONTROL_RADIUS, MIN_TARGET_SIZE } from '../../styles/keyboardMetrics';
import { KeyboardText } from '../components/KeyboardText';
import { RolloverPressable } from '../components/RolloverPressable';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { estimateTextWidth } from '../layout/textMetrics';
import { useSurface } from '../Surface';
import { usePalette } from '../usePalette';
import type { SlotViews } from './useSecondFingerSelection';

const MIN_TEXT_SIZE = 14;
const COMMENT_SIZE = 11;
const COMMENT_GAP = 3;
const HORIZONTAL_PADDING = 10;

interface CandidateLabelProps {
  index: number;
  size: number;
  /** A wider text gets a smaller size. */
  fittingWidth: number;
}

interface CandidateButtonProps extends CandidateLabelProps {
  highlightColor: string;
  style: StyleProp<ViewStyle>;
  /** Receives the button's view. */
  slotViews?: SlotViews;
}

export function estimateCandidateWidth(
  { text, comment }: CandidateItem,
  size: number,
): number {
  const commentWidth =
    comment === '' ? 0 : COMMENT_GAP + estimateTextWidth(comment, COMMENT_SIZE);
  return Math.max(
    MIN_TARGET_SIZE,
    estimateTextWidth(text, size) + commentWidth + 2 * HORIZONTAL_PADDING,
  );
}

/** Subscribes to its own text, so that a key re-renders one text view for each candidate and nothing around it. */
function CandidateLabel({
  index,
  size,
  fittingWidth,
  color,
}: CandidateLabelProps & { color: string }) {
  const { composition } = useKeyboardRuntime().session;
  const palette = usePalette();
  const text = useStore(
    composition,
    state => state.candidates[index]?.text ?? '',
  );
  const comment = useStore(
    composition,
    state => state.candidates[index]?.comment ?? '',
  );
  const fittingSize = Math.floor(
    (fittingWidth - 2 * HORIZONTAL_PADDING) / estimateTextWidth(text, 1),
  );
  return (
    <>
      <KeyboardText
        size={Math.max(MIN_TEXT_SIZE, Math.min(size, fittingSize))}
        color={color}
        style={styles.text}
      >
        {text}
      </KeyboardText>
      {comment !== '' && (
        <KeyboardText
          size={COMMENT_SIZE}
          color={palette.secondaryText}
          style={styles.comment}
        >
          {comment}
        </KeyboardText>
      )}
    </>
  );
}

/** Its accessibility label is its text. Without a candidate it stays mounted, and has no width. */
export const CandidateButton = memo(function CandidateButtonView({
  highlightColor,
  style,
  slotViews,
  ...labelProps
}: CandidateButtonProps) {
  const { index } = labelProps;
  const { session } = useKeyboardRuntime();
  const { view, actions } = useSurface();
  const palette = usePalette();
  const strings = useStrings(barStrings);
  const isHighlighted = useStore(
    session.composition,
    state => state.highlightedIndex === index,
  );
  const isEmpty = useStore(
    session.composition,
    state => index >= state.candidates.length,
  );
  const isLearned = useStore(
    session.composition,
    state => state.candidates[index]?.isLearned ?? false,
  );
  const setSlotView = useCallback(
    (slotView: SlotViews[number]) => {
      if (slotViews) {
        slotViews[index] = slotView;
      }
    },
    [slotViews, index],
  );

  return (
    <RolloverPressable
      ref={setSlotView}
      testID={isEmpty ? undefined : `candidate-${index}`}
      accessible={!isEmpty}
      aria-hidden={isEmpty}
      aria-selected={isHighlighted}
      onPress={() => actions.selectCandidate(index)}
      longPress={
        isLearned
          ? { label: strings.forget, run: () => view.setForgetIndex(index) }
          : undefined
      }
      style={[style, isEmpty && styles.empty]}
    >
      <View
        style={[
          styles.face,
          isHighlighted && { backgroundColor: highlightColor },
        ]}
      >
        <CandidateLabel
          {...labelProps}
          color={isHighlighted ? palette.accentText : palette.text}
        />
      </View>
    </RolloverPressable>
  );
});

const styles = StyleSheet.create({
  empty: { width: 0, overflow: 'hidden' },
  face: {
    flexGrow: 1,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: HORIZONTAL_PADDING,
    borderRadius: CONTROL_RADIUS,
  },
  text: { flexShrink: 1 },
  comment: { marginLeft: COMMENT_GAP, marginTop: 5 },
});
