import { useToast } from '../../../components';
import { getErrorMessage } from '../../../i18n/error-message';
import { jobUpdated } from '../../../jobs/jobs-slice';
import type { JobControl } from '../../../jobs/types';
import { useIsOnline, useRuntime } from '../../../store/hooks';

interface JobControls {
  canControl: boolean;
  /** Shows a refusal as a toast, and resolves to whether the hub accepted the control. */
  sendControl: (control: JobControl) => Promise<boolean>;
}

export function useJobControl(jobId: string): JobControls {
  const { socket, store } = useRuntime();
  const showToast = useToast();

  async function sendControl(control: JobControl): Promise<boolean> {
    try {
      const job = await socket.request('job:control', { jobId, ...control });
      store.dispatch(jobUpdated(job));
      return true;
    } catch (error) {
      showToast(getErrorMessage(error), 'danger');
      return false;
    }
  }

  return { canControl: useIsOnline(), sendControl };
}
