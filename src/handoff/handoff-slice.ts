import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';
import type { Schemas } from '../api/types';

export type Handoff = Schemas['Handoff'];
export type HandoffReport = Schemas['HandoffReport'];

interface HandoffState {
  /** Each device's last open item. */
  items: Handoff[];
  /** The `updatedAt` of the last dismissed item, in epoch milliseconds. It also hides older ones. */
  dismissedTime: number;
  /** This phone's last open item. */
  report: HandoffReport | null;
  /** True until the hub has `report`. */
  isReportPending: boolean;
}

const initialState: HandoffState = {
  items: [],
  dismissedTime: 0,
  report: null,
  isReportPending: false,
};

function isSameItem(first: HandoffReport, second: HandoffReport): boolean {
  return (
    first.kind === second.kind &&
    first.ref === second.ref &&
    first.deviceId === second.deviceId
  );
}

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
    /** The same item keeps its `reportId`, so it stays dismissed on the other devices. */
    reportQueued: {
      prepare: (item: Omit<HandoffReport, 'reportId'>) => ({
        payload: { ...item, reportId: uuid.v4() },
      }),
      reducer(state, { payload }: PayloadAction<HandoffReport>) {
        const { report } = state;
        state.report =
          report !== null && isSameItem(report, payload)
            ? { ...payload, reportId: report.reportId }
            : payload;
        state.isReportPending = true;
      },
    },
    reportSent(state) {
      state.isReportPending = false;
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
