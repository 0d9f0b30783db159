import { createContext, useContext, useMemo, type ReactNode } from 'react';
import type { Environment } from '../services/Environment';
import type { ReadableStore } from '../services/Store';
import { useStore } from './useStore';

const EnvironmentContext = createContext<Environment>({
  colorScheme: 'light',
  language: 'en',
  prefersReducedMotion: false,
});

interface EnvironmentProviderProps {
  source: ReadableStore<Environment>;
  children: ReactNode;
}

export function EnvironmentProvider({
  source,
  children,
}: EnvironmentProviderProps) {
  const colorScheme = useStore(source, state => state.colorScheme);
  const language = useStore(source, state => state.language);
  const prefersReducedMotion = useStore(
    source,
    state => state.prefersReducedMotion,
  );
  const environment = useMemo(
    () => ({ colorScheme, language, prefersReducedMotion }),
    [colorScheme, language, prefersReducedMotion],
  );
  return (
    <EnvironmentContext value={environment}>{children}</EnvironmentContext>
  );
}

export function useEnvironment(): Environment {
  return useContext(EnvironmentContext);
}
