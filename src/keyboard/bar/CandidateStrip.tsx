import { memo, useEffect, useRef, type ComponentRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useStore } from '../../hooks/useStore';
import { FIRST_PAGE_SIZE } from '../../session/Composer';
import type { CandidateItem } from '../../session/sessionState';
import { MIN_TARGET_SIZE } from '../../styles/keyboardMetrics';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { usePalette } from '../usePalette';
import { CandidateButton, estimateCandidateWidth } from './CandidateButton';
import { useSecondFingerSelection } from './useSecondFingerSelection';

const PAGE_SIZE = 20;
/** Further candidates are in the panel, whose list is virtualised. */
const MAX_CANDIDATE_COUNT = 100;
const ROW_PADDING = 4;
const COMPOSITION_LINE_HEIGHT = 17;
/** Suggestions have no composition above them, so the strip moves up by this much to centre them. */
export const SUGGESTION_OFFSET = 8;

function estimateRowWidth(
  candidates: readonly CandidateItem[],
  textSize: number,
): number {
  return candidates.reduce(
    (width, candidate) => width + estimateCandidateWidth(candidate, textSize),
    0,
  );
}

export const CandidateStrip = memo(function CandidateStripView({
  textSize,
}: {
  textSize: number;
}) {
  const { session, services } = useKeyboardRuntime();
  const { composition } = session;
  const palette = usePalette();
  const width =
    useStore(services.host, state => state.width) -
    MIN_TARGET_SIZE -
    ROW_PADDING;
  // The slots of the first page stay mounted when they are empty, so that a key creates no view.
  const slotCount = useStore(composition, ({ candidates }) =>
    Math.max(FIRST_PAGE_SIZE, Math.min(candidates.length, MAX_CANDIDATE_COUNT)),
  );
  const { viewportRef, slotViews } = useSecondFingerSelection();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollX = useRef(0);
  // A row that is not full cannot scroll, so scrolling would never load the rest.
  const unfilledCandidates = useStore(
    composition,
    ({ candidates, hasMoreCandidates }) =>
      hasMoreCandidates && estimateRowWidth(candidates, textSize) <= width
        ? candidates
        : null,
  );

  useEffect(() => {
    if (unfilledCandidates !== null) {
      session.loadCandidates(Math.ceil(width / MIN_TARGET_SIZE) + 1);
    }
  }, [session, unfilledCandidates, width]);

  useEffect(() => {
    let previous = composition.getState();
    return composition.subscribe(() => {
      const state = composition.getState();
      const { candidates, keyLabels, highlightedIndex } = state;
      // A conversion's list grows as it is scrolled; its key labels identify it.
      const isSameList =
        state.candidateKind === 'conversion'
          ? keyLabels === previous.keyLabels
          : candidates === previous.candidates;
      if (!isSameList || highlightedIndex !== previous.highlightedIndex) {
        const x = Math.max(
          0,
          estimateRowWidth(
            candidates.slice(0, Math.max(highlightedIndex, 0)),
            textSize,
          ) -
            width / 3,
        );
        if (x !== scrollX.current) {
          scrollRef.current?.scrollTo({ x, animated: false });
          scrollX.current = x;
        }
      }
      previous = state;
    });
  }, [composition, textSize, width]);

  function handleScroll({
    nativeEvent: { contentOffset, contentSize },
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollX.current = contentOffset.x;
    if (
      contentOffset.x > 0 &&
      contentOffset.x + 2 * width > contentSize.width
    ) {
      session.loadCandidates(
        Math.min(slotCount + PAGE_SIZE, MAX_CANDIDATE_COUNT),
      );
    }
  }

  return (
    <View ref={viewportRef} collapsable={false} style={styles.strip}>
      <ScrollView
        ref={scrollRef}
        testID="candidates"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={32}
        onScroll={handleScroll}
        contentContainerStyle={styles.content}
      >
        {Array.from({ length: slotCount }, (_, index) => (
          <CandidateButton
            key={index}
            index={index}
            size={textSize}
            fittingWidth={width - ROW_PADDING}
            highlightColor={palette.key}
            slotViews={slotViews}
            style={styles.slot}
          />
        ))}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flex: 1 },
  content: { paddingLeft: ROW_PADDING, paddingRight: 12 },
  slot: {
    paddingTop: COMPOSITION_LINE_HEIGHT,
    paddingBottom: COMPOSITION_LINE_HEIGHT - SUGGESTION_OFFSET,
  },
});
