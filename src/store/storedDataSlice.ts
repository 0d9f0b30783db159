import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AiPreset, Scheme } from '../storage/models';
import type { AppStorage } from '../storage/repositories';
import { DEFAULT_SETTINGS, type Settings } from '../storage/settings';
import type { AppThunk } from './createAppStore';

interface StoredData {
  settings: Settings;
  schemes: readonly Scheme[];
  presets: readonly AiPreset[];
}

interface StoredDataState extends StoredData {
  /** Increases with each reload, which invalidates every `useStoredData` result. */
  revision: number;
}

const initialState: StoredDataState = {
  settings: DEFAULT_SETTINGS,
  schemes: [],
  presets: [],
  revision: 0,
};

export const storedDataSlice = createSlice({
  name: 'storedData',
  initialState,
  reducers: {
    setStoredData: (
      state,
      action: PayloadAction<StoredData>,
    ): StoredDataState => ({ ...action.payload, revision: state.revision + 1 }),
  },
});

export function readStoredData(storage: AppStorage): StoredData {
  storage.reloadSettings();
  return {
    settings: storage.settings.getState(),
    schemes: storage.schemes.listSchemes(),
    presets: storage.ai.listPresets(),
  };
}

export function reloadStoredData(): AppThunk<void> {
  return (dispatch, getState, { storage }) => {
    let data: StoredData = getState().storedData;
    try {
      data = readStoredData(storage);
    } catch {
      // The keyboard may hold the database lock. The previous values stay until the next reload.
    }
    dispatch(storedDataSlice.actions.setStoredData(data));
  };
}
