import { createSelector, createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { ErrorBody } from '../api/hub-error';
import type { RootState } from '../store/types';

/** A `removed` transfer is hidden, and stays until its partial files have been deleted. */
export type TransferStatus =
  'queued' | 'running' | 'failed' | 'done' | 'removed';

export interface TransferRequest {
  id: string;
  /** `save` downloads to the app folder, `share` to the cache, and `send` uploads. */
  kind: 'save' | 'share' | 'send';
  deviceId: string;
  /** On that device: the file to download, or the directory to send to. */
  path: string;
  name: string;
  mime: string;
  size: number;
}

export interface Transfer extends TransferRequest {
  status: TransferStatus;
  transferredSize: number;
  bytesPerSecond: number | null;
  error?: ErrorBody;
  /** The name that the file got, which differs from `name` if that was taken. */
  finalName?: string;
}

/** Older ones leave the list, and with it the cache. */
const MAX_FINISHED_COUNT = 50;

type TransferChange = Pick<Transfer, 'id'> & Partial<Transfer>;

export const transfersSlice = createSlice({
  name: 'transfers',
  initialState: [] as Transfer[],
  reducers: {
    transferAdded(state, { payload }: PayloadAction<TransferRequest>) {
      state
        .filter(({ status }) => status === 'done')
        .slice(0, -MAX_FINISHED_COUNT)
        .forEach(transfer => (transfer.status = 'removed'));
      state.push({
        ...payload,
        status: 'queued',
        transferredSize: 0,
        bytesPerSecond: null,
      });
    },
    transferChanged(state, { payload }: PayloadAction<TransferChange>) {
      const transfer = state.find(({ id }) => id === payload.id);
      if (transfer && transfer.status !== 'removed') {
        Object.assign(transfer, payload);
      }
    },
    transferDeleted: (state, { payload }: PayloadAction<string>) =>
      state.filter(({ id }) => id !== payload),
  },
});

export const { transferAdded, transferChanged, transferDeleted } =
  transfersSlice.actions;

export function isUnfinished({ status }: Transfer): boolean {
  return status === 'queued' || status === 'running' || status === 'failed';
}

export const selectVisibleTransfers = createSelector(
  [(state: RootState) => state.transfers],
  transfers => transfers.filter(({ status }) => status !== 'removed'),
);

export function selectHasUnfinishedTransfers(state: RootState): boolean {
  return state.transfers.some(isUnfinished);
}

/** How many of the listed transfers have put a file in the directory `path`. */
export function selectSentCount(
  state: RootState,
  deviceId: string,
  path: string | undefined,
): number {
  return state.transfers.filter(
    transfer =>
      transfer.kind === 'send' &&
      transfer.status === 'done' &&
      transfer.deviceId === deviceId &&
      transfer.path === path,
  ).length;
}
