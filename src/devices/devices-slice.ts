import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Device, EventPayload } from '../api/types';

interface DevicesState {
  byId: Record<string, Device | undefined>;
  /** When the list was last known to be current, or null before the first load. */
  syncedAt: number | null;
  hasLoadFailed: boolean;
  signInNotice: EventPayload<'account:signIn'> | null;
}

const initialState: DevicesState = {
  byId: {},
  syncedAt: null,
  hasLoadFailed: false,
  signInNotice: null,
};

export const devicesSlice = createSlice({
  name: 'devices',
  initialState,
  reducers: {
    devicesLoaded(state, action: PayloadAction<Device[]>) {
      state.byId = Object.fromEntries(
        action.payload.map(device => [device.id, device]),
      );
      state.hasLoadFailed = false;
    },
    devicesLoadFailed(state) {
      state.hasLoadFailed = true;
    },
    devicesSynced(state, action: PayloadAction<number>) {
      state.syncedAt = action.payload;
    },
    deviceUpdated(state, action: PayloadAction<Device>) {
      state.byId[action.payload.id] = action.payload;
    },
    deviceRemoved(state, action: PayloadAction<string>) {
      delete state.byId[action.payload];
    },
    signInNoticeChanged(
      state,
      action: PayloadAction<DevicesState['signInNotice']>,
    ) {
      state.signInNotice = action.payload;
    },
  },
});

export const {
  devicesLoaded,
  devicesLoadFailed,
  devicesSynced,
  deviceUpdated,
  deviceRemoved,
  signInNoticeChanged,
} = devicesSlice.actions;
