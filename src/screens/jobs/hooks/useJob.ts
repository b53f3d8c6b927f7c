import { useGetJobQuery } from '../../../api/generated/endpoints';
import { getErrorCode } from '../../../i18n/error-message';
import { pickNewerJob } from '../../../jobs/jobs-slice';
import type { AgentJob } from '../../../jobs/types';
import { useAppSelector } from '../../../store/hooks';

interface JobResult {
  job: AgentJob | undefined;
  isGone: boolean;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Also finds a job that is too old to be in the cached list. */
export function useJob(jobId: string): JobResult {
  const cachedJob = useAppSelector(state => state.jobs.byId[jobId]);
  const { currentData, error, refetch } = useGetJobQuery({ jobId });
  const isGone = getErrorCode(error) === 'not_found';
  const job = isGone ? undefined : pickNewerJob(cachedJob, currentData);
  return { job, isGone, error, refetch };
}
