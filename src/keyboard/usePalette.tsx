import { createContext, useContext, type ReactNode } from 'react';
import { useEnvironment } from '../hooks/useEnvironment';
import type { KeyboardPalette } from '../styles/KeyboardPalette';
import { KEYBOARD_THEMES } from '../styles/keyboardThemes';
import { useSetting } from './useSetting';

const PaletteContext = createContext(KEYBOARD_THEMES.sky.light);

/** One subscription to the theme, instead of one in every text view. */
export function PaletteProvider({ children }: { children: ReactNode }) {
  const theme = useSetting('theme');
  const { colorScheme } = useEnvironment();
  return (
    <PaletteContext value={KEYBOARD_THEMES[theme][colorScheme]}>
      {children}
    </PaletteContext>
  );
}

export function usePalette(): KeyboardPalette {
  return useContext(PaletteContext);
}
