import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { AgentJob } from './types';

interface JobsState {
  byId: Record<string, AgentJob>;
  /** The cursor of the next page of finished jobs. */
  nextCursor: string | null;
  hasLoaded: boolean;
  hasLoadFailed: boolean;
}

interface LoadedJobs {
  jobs: AgentJob[];
  nextCursor: string | null;
  /** Cached jobs that the hub no longer lists. */
  staleIds?: string[];
}

const initialState: JobsState = {
  byId: {},
  nextCursor: null,
  hasLoaded: false,
  hasLoadFailed: false,
};

/** Replies and pushes can overtake each other, so `revision` decides. */
export function pickNewerJob<Job extends AgentJob | undefined>(
  cached: AgentJob | undefined,
  job: Job,
): AgentJob | Job {
  return cached && cached.revision >= (job?.revision ?? 0) ? cached : job;
}

export const jobsSlice = createSlice({
  name: 'jobs',
  initialState,
  reducers: {
    jobsLoaded(state, { payload }: PayloadAction<LoadedJobs>) {
      payload.staleIds?.forEach(id => delete state.byId[id]);
      for (const job of payload.jobs) {
        state.byId[job.id] = pickNewerJob(state.byId[job.id], job);
      }
      state.nextCursor = payload.nextCursor;
      state.hasLoaded = true;
      state.hasLoadFailed = false;
    },
    jobsLoadFailed(state) {
      state.hasLoadFailed = true;
    },
    jobUpdated(state, { payload: job }: PayloadAction<AgentJob>) {
      state.byId[job.id] = pickNewerJob(state.byId[job.id], job);
    },
    jobRemoved(state, { payload: jobId }: PayloadAction<string>) {
      delete state.byId[jobId];
    },
  },
});

export const { jobsLoaded, jobsLoadFailed, jobUpdated, jobRemoved } =
  jobsSlice.actions;
