import { createRef } from 'react';
import type { ScrollView, View } from 'react-native';

/** The visible part of the block list. */
export class ListViewport {
  readonly scrollRef = createRef<ScrollView>();
  readonly contentRef = createRef<View>();
  scrollOffset = 0;
  height = 0;

  scrollTo(offset: number): void {
    this.scrollRef.current?.scrollTo({
      y: Math.max(0, offset),
      animated: false,
    });
  }
}
