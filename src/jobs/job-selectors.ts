import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store/types';
import type { AgentJob, JobStatus } from './types';

function needsUser(job: AgentJob): boolean {
  return job.state === 'awaiting_input';
}

/** Jobs that need the user come first, and then the newest. */
export const selectJobSections = createSelector(
  (state: RootState) => state.jobs.byId,
  byId => {
    const jobs = Object.values(byId).sort(
      (a, b) =>
        Number(needsUser(b)) - Number(needsUser(a)) ||
        Date.parse(b.createdAt) - Date.parse(a.createdAt),
    );
    return {
      active: jobs.filter(job => !job.finishedAt),
      finished: jobs.filter(job => job.finishedAt),
    };
  },
);

export function selectWaitingJobCount(state: RootState): number {
  return selectJobSections(state).active.filter(needsUser).length;
}

/** Returns the computer's current name, or its last one if it was removed. */
export function selectDeviceName(state: RootState, job: AgentJob): string {
  return state.devices.byId[job.deviceId ?? '']?.name ?? job.deviceName;
}

export function selectJobStatus(state: RootState, job: AgentJob): JobStatus {
  const device = state.devices.byId[job.deviceId ?? ''];
  return !job.finishedAt && device?.online === false ? 'offline' : job.state;
}
