import { useStore } from '../hooks/useStore';
import type { Settings } from '../storage/settings';
import { useKeyboardRuntime } from './KeyboardRuntime';

export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  const { storage } = useKeyboardRuntime();
  return useStore(storage.settings, settings => settings[name]);
}
