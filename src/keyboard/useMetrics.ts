import { useMemo } from 'react';
import { useStore } from '../hooks/useStore';
import {
  getKeyboardMetrics,
  type KeyboardMetrics,
} from '../styles/keyboardMetrics';
import { useKeyboardRuntime } from './KeyboardRuntime';
import { useSetting } from './useSetting';

export function useMetrics(): KeyboardMetrics {
  const { host } = useKeyboardRuntime().services;
  const width = useStore(host, state => state.width);
  const isLandscape = useStore(host, state => state.isLandscape);
  const isTablet = useStore(host, state => state.isTablet);
  const keyboardHeight = useSetting('keyboardHeight');
  const oneHandedSide = useSetting('oneHandedSide');
  return useMemo(
    () =>
      getKeyboardMetrics({
        width,
        isLandscape,
        isTablet,
        keyboardHeight,
        oneHandedSide,
      }),
    [width, isLandscape, isTablet, keyboardHeight, oneHandedSide],
  );
}
