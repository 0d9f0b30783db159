import { useCallback } from 'react';
import type { SetupStatus } from '../services/SystemSetup';
import type { AiPreset, Scheme } from '../storage/models';
import type { Settings } from '../storage/settings';
import { useAppSelector } from '../store/createAppStore';
import { useStorageWrite } from './useStoredData';

export function useSettings(): Settings {
  return useAppSelector(state => state.storedData.settings);
}

/** The returned function returns false when the write failed. */
export function useUpdateSettings(): (patch: Partial<Settings>) => boolean {
  const writeStorage = useStorageWrite();
  return useCallback(
    patch => writeStorage(storage => storage.settings.updateSettings(patch)),
    [writeStorage],
  );
}

export function useSchemes(): readonly Scheme[] {
  return useAppSelector(state => state.storedData.schemes);
}

export function usePresets(): readonly AiPreset[] {
  return useAppSelector(state => state.storedData.presets);
}

export function useSetupStatus(): SetupStatus {
  return useAppSelector(state => state.setup.status);
}
