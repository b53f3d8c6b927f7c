import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { hubChanged } from '../auth/hub-slice';

interface ThisPhoneState {
  /** Outlives sign-out, so that the next sign-in reuses the device record. */
  deviceId: string | null;
  isReachable: boolean;
}

const initialState: ThisPhoneState = { deviceId: null, isReachable: true };

export const thisPhoneSlice = createSlice({
  name: 'thisPhone',
  initialState,
  reducers: {
    phoneRegistered(state, action: PayloadAction<string>) {
      state.deviceId = action.payload;
    },
    reachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isReachable = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(hubChanged, state => {
      state.deviceId = null;
    });
  },
});

export const { phoneRegistered, reachabilityChanged } = thisPhoneSlice.actions;
