import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Schemas } from '../api/types';
import { getSyncedUrl } from './address';

/** Past this count, which takes days offline, the oldest visits are dropped. */
export const MAX_QUEUED_VISIT_COUNT = 1000;

export type Visit = Required<Schemas['HistoryVisit']>;

/** The visits that the hub has not confirmed yet, oldest first, one per URL. */
export const historyQueueSlice = createSlice({
  name: 'historyQueue',
  initialState: [] as Visit[],
  reducers: create => ({
    visitRecorded: create.preparedReducer(
      (url: string, title: string) => ({
        payload: {
          url: getSyncedUrl(url),
          title,
          visitedAt: new Date().toISOString(),
        },
      }),
      (queue, { payload: { url, ...visit } }) =>
        url === null
          ? queue
          : [
              ...queue.filter(queued => queued.url !== url),
              { url, ...visit },
            ].slice(-MAX_QUEUED_VISIT_COUNT),
    ),
    visitsRemoved: create.reducer(
      (queue, { payload: visits }: PayloadAction<Visit[]>) =>
        queue.filter(
          queued =>
            !visits.some(
              ({ url, visitedAt }) =>
                url === queued.url && visitedAt === queued.visitedAt,
            ),
        ),
    ),
  }),
});

export const { visitRecorded, visitsRemoved } = historyQueueSlice.actions;
