import type { FeatureUi } from '../types';

export type JobsParams = {
  NewJob:
    { deviceId?: string; instruction?: string; workDir?: string } | undefined;
  JobDetail: { jobId: string };
};

export const jobsUi: FeatureUi = {};
