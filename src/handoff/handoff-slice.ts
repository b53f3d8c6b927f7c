import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Schemas } from '../api/types';

export type Handoff = Schemas['Handoff'];
export type HandoffReport = Schemas['HandoffReport'];

interface HandoffState {
  /** Each device's last open item. */
  items: Handoff[];
  /** The `updatedAt` of the last dismissed item, in epoch milliseconds. It also hides older ones. */
  dismissedTime: number;
  /** This phone's item, until the hub has it. */
  pendingReport: HandoffReport | null;
}

const initialState: HandoffState = {
  items: [],
  dismissedTime: 0,
  pendingReport: null,
};

export const handoffSlice = createSlice({
  name: 'handoff',
  initialState,
  reducers: {
    handoffsLoaded(state, action: PayloadAction<Handoff[]>) {
      state.items = action.payload;
    },
    handoffReceived(state, { payload }: PayloadAction<Handoff>) {
      state.items = [
        payload,
        ...state.items.filter(
          item => item.fromDeviceId !== payload.fromDeviceId,
        ),
      ];
    },
    handoffDismissed(state, action: PayloadAction<Handoff>) {
      state.dismissedTime = Date.parse(action.payload.updatedAt);
    },
    reportQueued(state, action: PayloadAction<HandoffReport>) {
      state.pendingReport = action.payload;
    },
    reportSent(state) {
      state.pendingReport = null;
    },
  },
});

export const {
  handoffsLoaded,
  handoffReceived,
  handoffDismissed,
  reportQueued,
  reportSent,
} = handoffSlice.actions;
