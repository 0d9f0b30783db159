import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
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

const COMMENT_SIZE = 11;
const COMMENT_GAP = 3;
const HORIZONTAL_PADDING = 10;

interface CandidateButtonProps extends CandidateItem {
  index: number;
  size: number;
  /** Null unless the candidate is highlighted. */
  highlightColor: string | null;
  style: StyleProp<ViewStyle>;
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

export const CandidateButton = memo(function CandidateButtonView({
  index,
  text,
  comment,
  isLearned,
  size,
  highlightColor,
  style,
}: CandidateButtonProps) {
  const { session } = useKeyboardRuntime();
  const { view } = useSurface();
  const palette = usePalette();
  const strings = useStrings(barStrings);

  function selectCandidate() {
    if (index > 0 && session.mode.getState().isComposing) {
      view.offerHint('spaceCandidates');
    }
    session.selectCandidate(index);
  }

  return (
    <RolloverPressable
      testID={`candidate-${index}`}
      aria-label={`${text} ${comment}`.trim()}
      aria-selected={highlightColor !== null}
      onPress={selectCandidate}
      longPress={
        isLearned
          ? { label: strings.forget, run: () => view.setForgetIndex(index) }
          : undefined
      }
      style={style}
    >
      <View
        style={[
          styles.face,
          highlightColor !== null && { backgroundColor: highlightColor },
        ]}
      >
        <KeyboardText
          size={size}
          color={highlightColor === null ? palette.text : palette.accentText}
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
      </View>
    </RolloverPressable>
  );
});

const styles = StyleSheet.create({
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
