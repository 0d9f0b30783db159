import { useEffect, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import type { Draft } from '../../buffer/draft/blocks';
import {
  clampWindowStart,
  followCaret,
  getFragments,
  WINDOW_LENGTH,
} from './textWindow';

const CARET_MARGIN = 14;

interface WindowState {
  draft: Draft;
  start: number;
  /** What the list scrolls to: the caret after an edit, an edge after paging, nothing after an insertion. */
  anchor: 'caret' | 'top' | 'bottom' | null;
}

function createWindow(
  draft: Draft,
  start: number,
  anchor: WindowState['anchor'],
): WindowState {
  const target = anchor === 'caret' ? followCaret(draft, start) : start;
  return { draft, start: clampWindowStart(draft, target), anchor };
}

/** Chooses the drawn part of the draft and keeps the caret in view. `hasHistory` is false after an insertion. */
export function useTextWindow(draft: Draft, hasHistory: boolean) {
  const [state, setState] = useState(() => createWindow(draft, 0, 'caret'));
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const caretRef = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  if (draft !== state.draft) {
    const isInsertion = !hasHistory && draft.blocks !== state.draft.blocks;
    setState(createWindow(draft, state.start, isInsertion ? null : 'caret'));
  }

  function scrollToAnchor() {
    const scrollTo = (y: number) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
    if (state.anchor === 'top') {
      scrollTo(0);
    } else if (state.anchor === 'bottom') {
      scrollRef.current?.scrollToEnd({ animated: false });
    } else if (state.anchor === 'caret' && contentRef.current !== null) {
      caretRef.current?.measureLayout(contentRef.current, (_x, y, _w, size) => {
        const { top, height } = viewport.current;
        if (y - CARET_MARGIN < top) {
          scrollTo(y - CARET_MARGIN);
        } else if (height > 0 && y + size + CARET_MARGIN > top + height) {
          scrollTo(y + size + CARET_MARGIN - height);
        }
      });
    }
  }
  useEffect(scrollToAnchor, [state]);

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll(event) {
      viewport.current.top = event.nativeEvent.contentOffset.y;
    },
    onLayout(event) {
      viewport.current.height = event.nativeEvent.layout.height;
      scrollToAnchor();
    },
  };

  const fragments = getFragments(state.draft, state.start);
  const first = fragments.at(0);
  const last = fragments.at(-1);
  return {
    fragments,
    hasEarlierText: first !== undefined && (first.index > 0 || first.start > 0),
    hasLaterText:
      last !== undefined &&
      (last.index < draft.blocks.length - 1 ||
        last.end < last.block.text.length),
    showEarlierText: () =>
      setState(createWindow(draft, state.start - WINDOW_LENGTH, 'bottom')),
    showLaterText: () =>
      setState(createWindow(draft, state.start + WINDOW_LENGTH, 'top')),
    scrollRef,
    contentRef,
    caretRef,
    scrollProps,
  };
}
