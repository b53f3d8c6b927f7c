import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

export type EndReason =
  'stopped' | 'system' | 'background' | 'systemDialog' | 'unreachable';
export type FailureReason = 'refused' | 'failed';

export interface ShareViewer {
  streamId: string;
  deviceId: string;
  name: string;
  /** Epoch milliseconds. */
  joinedAt: number;
}

/** The spec's session states, and `idle` before the first share. */
export type ShareState = { viewers: ShareViewer[] } & (
  | { state: 'idle' | 'requested' | 'live' }
  | { state: 'ended'; reason: EndReason }
  | { state: 'failed'; reason: FailureReason }
);

const initialState = { state: 'idle', viewers: [] } as ShareState;

export const shareSlice = createSlice({
  name: 'screenShare',
  initialState,
  reducers: {
    shareRequested: (): ShareState => ({ state: 'requested', viewers: [] }),
    shareStarted: (): ShareState => ({ state: 'live', viewers: [] }),
    shareEnded: (_state, action: PayloadAction<EndReason>): ShareState => ({
      state: 'ended',
      reason: action.payload,
      viewers: [],
    }),
    shareFailed: (
      _state,
      action: PayloadAction<FailureReason>,
    ): ShareState => ({ state: 'failed', reason: action.payload, viewers: [] }),
    viewerJoined(state, action: PayloadAction<ShareViewer>) {
      state.viewers.push(action.payload);
    },
    viewerLeft(state, action: PayloadAction<string>) {
      state.viewers = state.viewers.filter(
        ({ streamId }) => streamId !== action.payload,
      );
    },
  },
});

export const {
  shareRequested,
  shareStarted,
  shareEnded,
  shareFailed,
  viewerJoined,
  viewerLeft,
} = shareSlice.actions;
