import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import type { SystemSetup } from '../services/SystemSetup';
import type { AppStorage } from '../storage/repositories';
import { setupSlice } from './setupSlice';
import { readStoredData, storedDataSlice } from './storedDataSlice';

interface StoreDependencies {
  storage: AppStorage;
  systemSetup: SystemSetup;
}

const reducer = combineSlices(storedDataSlice, setupSlice);

/** Throws when `dependencies.storage` cannot be read. */
export function createAppStore(dependencies: StoreDependencies) {
  return configureStore({
    reducer,
    preloadedState: {
      storedData: { ...readStoredData(dependencies.storage), revision: 0 },
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: dependencies } }),
  });
}

type AppState = ReturnType<typeof reducer>;

export type AppStore = ReturnType<typeof createAppStore>;

export type AppThunk<Result> = ThunkAction<
  Result,
  AppState,
  StoreDependencies,
  UnknownAction
>;

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<AppState>();
