import { usePendingAction, useToast } from '../../../components';
import { getErrorMessage } from '../../../i18n/error-message';

/** Like `usePendingAction`, and reports a failure of `action` in a toast. */
export function useRequestAction(
  action: () => Promise<void>,
): ReturnType<typeof usePendingAction> {
  const showToast = useToast();
  return usePendingAction(() =>
    action().catch(error => showToast(getErrorMessage(error), 'danger')),
  );
}
