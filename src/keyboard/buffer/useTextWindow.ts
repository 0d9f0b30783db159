import { useEffect, useRef, useState } from 'react';
import type { ScrollViewProps, View } from 'react-native';
import type { Draft } from '../../buffer/draft/blocks';
import { ListViewport } from './ListViewport';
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
  const [viewport] = useState(() => new ListViewport());
  const caretRef = useRef<View>(null);
  const hasUserScrolled = useRef(false);

  if (draft !== state.draft) {
    const isInsertion = !hasHistory && draft.blocks !== state.draft.blocks;
    setState(createWindow(draft, state.start, isInsertion ? null : 'caret'));
  }

  function scrollToAnchor() {
    const { scrollRef, contentRef } = viewport;
    if (state.anchor === 'top') {
      viewport.scrollTo(0);
    } else if (state.anchor === 'bottom') {
      scrollRef.current?.scrollToEnd({ animated: false });
    } else if (state.anchor === 'caret' && contentRef.current !== null) {
      caretRef.current?.measureLayout(contentRef.current, (_x, y, _w, size) => {
        const { scrollOffset, height } = viewport;
        const bottom = y + size + CARET_MARGIN;
        if (y - CARET_MARGIN < scrollOffset) {
          viewport.scrollTo(y - CARET_MARGIN);
        } else if (height > 0 && bottom > scrollOffset + height) {
          viewport.scrollTo(bottom - height);
        }
      });
    }
    hasUserScrolled.current = false;
  }
  useEffect(scrollToAnchor, [state, viewport]);

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll(event) {
      viewport.scrollOffset = event.nativeEvent.contentOffset.y;
    },
    onScrollBeginDrag() {
      hasUserScrolled.current = true;
    },
    onLayout(event) {
      viewport.height = event.nativeEvent.layout.height;
      scrollToAnchor();
    },
    // Android runs a scroll command before it mounts the same frame's views, so the effect's stops at the old end.
    onContentSizeChange() {
      if (!hasUserScrolled.current) {
        scrollToAnchor();
      }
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
    viewport,
    caretRef,
    scrollProps,
  };
}
