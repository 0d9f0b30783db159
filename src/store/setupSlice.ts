import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SetupStatus } from '../services/SystemSetup';
import type { AppThunk } from './createAppStore';

const UNCONFIRMED_STATUS: SetupStatus = {
  keyboardEnabled: 'unconfirmed',
  keyboardSelected: 'unconfirmed',
  fullAccess: 'unconfirmed',
};

export const setupSlice = createSlice({
  name: 'setup',
  initialState: { status: UNCONFIRMED_STATUS, isLoaded: false },
  reducers: {
    setStatus(state, action: PayloadAction<SetupStatus>) {
      state.status = action.payload;
      state.isLoaded = true;
    },
  },
});

export function refreshSetupStatus(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { systemSetup }) => {
    const status = await systemSetup
      .getStatus()
      .catch(() => UNCONFIRMED_STATUS);
    dispatch(setupSlice.actions.setStatus(status));
  };
}
