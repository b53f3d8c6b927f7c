import { useCallback } from 'react';
import { useToast } from '../../../components';
import { getErrorMessage } from '../../../i18n/error-message';

export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return useCallback(
    error => showToast(getErrorMessage(error), 'danger'),
    [showToast],
  );
}
