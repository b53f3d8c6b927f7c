import { startJobSync } from '../../jobs/job-sync';
import { jobsSlice } from '../../jobs/jobs-slice';
import type { StoreFeature } from '../types';

export const jobsReducers = { jobs: jobsSlice.reducer };

export const jobsFeature: StoreFeature = {
  persistedKeys: ['jobs'],
  start: startJobSync,
};
