import { useSetupStatus } from '../../hooks/useAppState';
import { useStoredData } from '../../hooks/useStoredData';
import type { AiProvider } from '../../storage/models';
import type { AppStorage } from '../../storage/repositories';

const readProvider = (storage: AppStorage) => storage.ai.getProvider();

export function useProvider(): AiProvider | null {
  return useStoredData(readProvider);
}

/** The app cannot always confirm Full Access, so it assumes it unless it is known to be off. */
export function useAssumedFullAccess(): boolean {
  return useSetupStatus().fullAccess !== 'off';
}
