import { useEnvironment } from '../hooks/useEnvironment';
import type { KeyboardPalette } from '../styles/KeyboardPalette';
import { KEYBOARD_THEMES } from '../styles/keyboardThemes';
import { useSetting } from './useSetting';

export function usePalette(): KeyboardPalette {
  return KEYBOARD_THEMES[useSetting('theme')][useEnvironment().colorScheme];
}
