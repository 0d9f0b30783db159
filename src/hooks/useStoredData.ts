import { useCallback, useMemo } from 'react';
import { useToast } from '../components/ToastProvider';
import { componentStrings } from '../localization/componentStrings';
import type { AppStorage } from '../storage/repositories';
import { useAppDispatch, useAppSelector } from '../store/createAppStore';
import { reloadStoredData } from '../store/storedDataSlice';
import { useAppStorage } from './useAppRuntime';
import { useStrings } from './useStrings';

/**
 * Returns the result of `readData`, and reads again after each write, navigation and return to the foreground.
 * `readData` must keep its identity between renders.
 */
export function useStoredData<Data>(
  readData: (storage: AppStorage) => Data,
): Data {
  const storage = useAppStorage();
  const revision = useAppSelector(state => state.storedData.revision);
  return useMemo(
    () => ({ revision, data: readData(storage) }),
    [readData, revision, storage],
  ).data;
}

export function useReloadStoredData(): () => void {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(reloadStoredData()), [dispatch]);
}

/** The returned function runs a synchronous write. When the write throws, it tells the user and returns false. */
export function useStorageWrite(): (
  writeData: (storage: AppStorage) => void,
) => boolean {
  const storage = useAppStorage();
  const reloadData = useReloadStoredData();
  const showToast = useToast();
  const { saveFailed } = useStrings(componentStrings);
  return useCallback(
    writeData => {
      try {
        writeData(storage);
        return true;
      } catch {
        showToast({ message: saveFailed, tone: 'error' });
        return false;
      } finally {
        reloadData();
      }
    },
    [reloadData, saveFailed, showToast, storage],
  );
}
