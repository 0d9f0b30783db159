import { useEffect, useRef, useState, type ComponentRef } from 'react';
import type { View } from 'react-native';
import type { Point } from '../layout/keyGeometry';
import { useSurface } from '../Surface';
import { useFeedback } from '../useFeedback';

type ViewInstance = ComponentRef<typeof View>;

/** By candidate index. */
export type SlotViews = (ViewInstance | null)[];

function containsPoint(view: ViewInstance | null, { x, y }: Point): boolean {
  if (view === null) {
    return false;
  }
  const { left, right, top, bottom } = view.getBoundingClientRect();
  return x >= left && x < right && y >= top && y < bottom;
}

/**
 * While a key is down the keys are the responder, and a candidate gets no press. This finds the slot under such a
 * finger, types the keys that are down and then selects what the slot holds.
 */
export function useSecondFingerSelection() {
  const { responder, tracker, actions } = useSurface();
  const feedback = useFeedback();
  const viewportRef = useRef<ViewInstance>(null);
  const [slotViews] = useState<SlotViews>([]);

  useEffect(
    () =>
      responder.subscribeToBarTouches(pagePoint => {
        const index = containsPoint(viewportRef.current, pagePoint)
          ? slotViews.findIndex(view => containsPoint(view, pagePoint))
          : -1;
        if (index >= 0) {
          tracker.finishTouches();
          feedback.playKeyPress('character');
          actions.selectCandidate(index);
        }
      }),
    [responder, tracker, actions, feedback, slotViews],
  );

  return { viewportRef, slotViews };
}
