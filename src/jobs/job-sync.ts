import { hubApi } from '../api/generated/endpoints';
import type { ListJobsApiArg } from '../api/generated/endpoints';
import type { Schemas } from '../api/types';
import type { AppThunk, Runtime } from '../store/types';
import { combineSubscriptions } from '../utils/emitter';
import type { Unsubscribe } from '../utils/emitter';
import {
  jobRemoved,
  jobsLoaded,
  jobsLoadFailed,
  jobUpdated,
} from './jobs-slice';

// More than the unfinished jobs that an account may have, so those need one page.
const PAGE_SIZE = 50;

function fetchJobPage(
  query: ListJobsApiArg,
): AppThunk<Promise<Schemas['AgentJobPage']>> {
  return dispatch =>
    dispatch(
      hubApi.endpoints.listJobs.initiate(
        { ...query, limit: PAGE_SIZE },
        { subscribe: false, forceRefetch: true },
      ),
    ).unwrap();
}

/** Replaces the cached jobs with the active ones and the newest finished ones. */
export function refreshJobs(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { jobs: cache, session } = getState();
    try {
      // In this order, a job that finishes in between is in at least one page.
      const active = await dispatch(fetchJobPage({ status: 'active' }));
      const finished = await dispatch(fetchJobPage({ status: 'finished' }));
      const jobs = [...active.items, ...finished.items];
      const listedIds = new Set(jobs.map(job => job.id));
      const staleIds = Object.keys(cache.byId).filter(id => !listedIds.has(id));
      dispatch(jobsLoaded({ jobs, staleIds, nextCursor: finished.nextCursor }));
    } catch {
      if (getState().session.token === session.token) {
        dispatch(jobsLoadFailed());
      }
    }
  };
}

/** Rejects if the hub does not answer. */
export function loadOlderJobs(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const cursor = getState().jobs.nextCursor;
    if (cursor !== null) {
      const page = await dispatch(fetchJobPage({ status: 'finished', cursor }));
      dispatch(jobsLoaded({ jobs: page.items, nextCursor: page.nextCursor }));
    }
  };
}

export function startJobSync({ store, socket }: Runtime): Unsubscribe {
  return combineSubscriptions(
    socket.on('job:update', job => store.dispatch(jobUpdated(job))),
    socket.on('job:remove', ({ jobId }) => {
      store.dispatch(jobRemoved(jobId));
      // An open Job Detail asks for its job again, and learns that it is gone.
      store.dispatch(hubApi.util.invalidateTags(['jobs']));
    }),
    socket.isConnected.subscribe(isConnected => {
      if (isConnected) {
        void store.dispatch(refreshJobs());
      }
    }),
  );
}
