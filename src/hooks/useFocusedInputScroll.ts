import { createContext, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

/** Room for the hint or error under an input. */
const INPUT_MARGIN = 64;

/** Holds the frame of the input that has the focus. */
export const FocusedInputContext = createContext<RefObject<View | null> | null>(
  null,
);

/**
 * Keeps the focused input visible when the system keyboard shortens a scroll view.
 * `contentRef` belongs on the scroll view's only child, and `focusedInputRef` in a `FocusedInputContext` inside it.
 */
export function useFocusedInputScroll<
  Scroller extends Pick<ScrollView, 'scrollTo'>,
>() {
  const scrollViewRef = useRef<Scroller>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<View>(null);
  const scrollOffset = useRef(0);

  const revealFocusedInput = (viewportHeight: number) => {
    if (contentRef.current === null) {
      return;
    }
    focusedInputRef.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + INPUT_MARGIN - viewportHeight);
        if (y > scrollOffset.current) {
          scrollViewRef.current?.scrollTo({ y });
        }
      },
    );
  };

  const scrollViewProps = {
    keyboardShouldPersistTaps: 'handled',
    onScroll: event => {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
    onLayout: event => revealFocusedInput(event.nativeEvent.layout.height),
  } satisfies ScrollViewProps;

  return { scrollViewRef, scrollViewProps, contentRef, focusedInputRef };
}
