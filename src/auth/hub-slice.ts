import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

export interface HubConfig {
  /** Normalized, without a trailing slash. */
  url: string;
  isDefault: boolean;
  version: string | null;
  lastCheckedAt: string | null;
}

const initialState: HubConfig = {
  url: '',
  isDefault: true,
  version: null,
  lastCheckedAt: null,
};

export const hubSlice = createSlice({
  name: 'hub',
  initialState,
  reducers: {
    hubChanged: (
      _state,
      action: PayloadAction<Pick<HubConfig, 'url' | 'isDefault'>>,
    ) => ({ ...initialState, ...action.payload }),
    hubChecked: (
      state,
      action: PayloadAction<Pick<HubConfig, 'version' | 'lastCheckedAt'>>,
    ) => ({ ...state, ...action.payload }),
  },
});

export const { hubChanged, hubChecked } = hubSlice.actions;
