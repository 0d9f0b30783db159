import { createContext } from 'react';
import type { LexiconCatalog } from '../lexicon/LexiconCatalog';
import type { AppServices } from '../services/Services';
import type { AppStorage } from '../storage/repositories';
import { useRequiredContext } from './useRequiredContext';

export interface AppRuntime {
  services: AppServices;
  storage: AppStorage;
  lexicons: LexiconCatalog;
}

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

function useAppRuntime(): AppRuntime {
  return useRequiredContext(AppRuntimeContext, 'AppRuntimeContext');
}

export function useAppServices(): AppServices {
  return useAppRuntime().services;
}

export function useAppStorage(): AppStorage {
  return useAppRuntime().storage;
}

export function useLexicons(): LexiconCatalog {
  return useAppRuntime().lexicons;
}
