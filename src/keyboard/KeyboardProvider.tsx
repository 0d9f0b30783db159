import type { ReactNode } from 'react';
import { EnvironmentProvider } from '../hooks/useEnvironment';
import {
  KeyboardRuntimeContext,
  type KeyboardRuntime,
} from './KeyboardRuntime';
import { PaletteProvider } from './usePalette';

interface KeyboardProviderProps {
  runtime: KeyboardRuntime;
  children: ReactNode;
}

export function KeyboardProvider({ runtime, children }: KeyboardProviderProps) {
  return (
    <KeyboardRuntimeContext value={runtime}>
      <EnvironmentProvider source={runtime.services.host}>
        <PaletteProvider>{children}</PaletteProvider>
      </EnvironmentProvider>
    </KeyboardRuntimeContext>
  );
}
