import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../styles/metrics';

/** The tab bar already covers the bottom inset; a pushed screen reaches the edge of the display. */
export function useBottomInset(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInTab ? 0 : bottom;
}

/** The padding of a screen's scrolling content, for a list's `contentContainerStyle`. */
export function useListContentStyle() {
  const bottomInset = useBottomInset();
  return useMemo(
    () => ({
      paddingHorizontal: SPACING.md,
      paddingTop: SPACING.xs,
      paddingBottom: SPACING.xl + bottomInset,
    }),
    [bottomInset],
  );
}
