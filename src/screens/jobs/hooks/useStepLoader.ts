import { useEffect, useMemo } from 'react';
import { hubApi } from '../../../api/generated/endpoints';
import { StepLoader } from '../../../jobs/step-loader';
import { useIsOnline, useRuntime } from '../../../store/hooks';

/** Returns a loader that follows the job's pushes and catches up after each reconnect. */
export function useStepLoader(jobId: string): StepLoader {
  const { socket, store } = useRuntime();
  const isOnline = useIsOnline();
  const loader = useMemo(
    () =>
      new StepLoader(query =>
        store
          .dispatch(
            hubApi.endpoints.listJobSteps.initiate(
              { jobId, ...query },
              { subscribe: false, forceRefetch: true },
            ),
          )
          .unwrap(),
      ),
    [jobId, store],
  );
  useEffect(() => {
    if (isOnline) {
      void loader.synchronize();
      return socket.on('job:step', step => {
        if (step.jobId === jobId) {
          loader.receiveStep(step);
        }
      });
    }
  }, [isOnline, jobId, loader, socket]);
  return loader;
}
