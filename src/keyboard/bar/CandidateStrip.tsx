import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentRef,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useStore, useStoreState } from '../../hooks/useStore';
import type { CandidateItem } from '../../session/sessionState';
import { MIN_TARGET_SIZE } from '../../styles/keyboardMetrics';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { usePalette } from '../usePalette';
import { CandidateButton, estimateCandidateWidth } from './CandidateButton';

const PAGE_SIZE = 20;
/** Further candidates are in the panel, whose list is virtualised. */
const MAX_CANDIDATE_COUNT = 100;
const MIN_TEXT_SIZE = 14;

/** The estimated left edge of each candidate. */
function listOffsets(
  candidates: readonly CandidateItem[],
  size: number,
): number[] {
  let right = 0;
  return candidates.slice(0, MAX_CANDIDATE_COUNT).map(candidate => {
    const left = right;
    right += estimateCandidateWidth(candidate, size);
    return left;
  });
}

/** Mounts only the candidates in view until the user scrolls, since each key replaces them all. */
export function CandidateStrip({ textSize }: { textSize: number }) {
  const { session, services } = useKeyboardRuntime();
  const palette = usePalette();
  const width = useStore(services.host, state => state.width);
  const {
    candidates,
    hasMoreCandidates,
    highlightedIndex,
    candidateKind,
    keyLabels,
  } = useStoreState(session.composition);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollX = useRef(0);
  // A conversion's list grows while it is scrolled; its key labels identify it.
  const list = candidateKind === 'conversion' ? keyLabels : candidates;
  const [scrolledList, setScrolledList] = useState<unknown>(null);
  const offsets = listOffsets(candidates, textSize);
  const highlightX =
    highlightedIndex > 0
      ? Math.max(0, (offsets[highlightedIndex] ?? 0) - width / 3)
      : 0;

  useEffect(() => {
    if (scrollX.current !== highlightX) {
      scrollRef.current?.scrollTo({ x: highlightX, animated: false });
    }
  }, [list, highlightX]);

  // A row that is not full cannot scroll, so scrolling would never load the rest.
  const hasFreeSpace =
    hasMoreCandidates &&
    (offsets[offsets.length - 1] ?? 0) + 2 * MIN_TARGET_SIZE < width;
  useLayoutEffect(() => {
    if (hasFreeSpace) {
      session.loadCandidates(Math.ceil(width / MIN_TARGET_SIZE) + 1);
    }
  }, [session, hasFreeSpace, width, list]);

  function handleScroll({
    nativeEvent: { contentOffset, contentSize },
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollX.current = contentOffset.x;
    if (contentOffset.x > 0) {
      setScrolledList(list);
      if (contentOffset.x + 2 * width > contentSize.width) {
        session.loadCandidates(
          Math.min(candidates.length + PAGE_SIZE, MAX_CANDIDATE_COUNT),
        );
      }
    }
  }

  function getTextSize(candidate: CandidateItem): number {
    const fittingSize =
      (textSize * (width - MIN_TARGET_SIZE - 12)) /
      estimateCandidateWidth(candidate, textSize);
    return Math.max(MIN_TEXT_SIZE, Math.min(textSize, Math.floor(fittingSize)));
  }

  const mountedCount =
    scrolledList === list
      ? offsets.length
      : offsets.filter(offset => offset < highlightX + width + MIN_TARGET_SIZE)
          .length;
  return (
    <ScrollView
      ref={scrollRef}
      testID="candidates"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={32}
      onScroll={handleScroll}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {candidates.slice(0, mountedCount).map((candidate, index) => (
        <CandidateButton
          key={index}
          {...candidate}
          index={index}
          size={getTextSize(candidate)}
          highlightColor={index === highlightedIndex ? palette.key : null}
          style={
            candidateKind === 'conversion'
              ? styles.underComposition
              : styles.centered
          }
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1 },
  content: { paddingLeft: 4 },
  underComposition: { paddingTop: 17, paddingBottom: 1 },
  centered: { paddingVertical: 8 },
});
