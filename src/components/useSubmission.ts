import { useState } from 'react';
import { getErrorMessage } from '../i18n/error-message';
import { usePendingAction } from './usePendingAction';

interface Submission {
  submit: () => void;
  isSubmitting: boolean;
  /** Why the last submission failed, in the user's words. */
  error: string | undefined;
  clearError: () => void;
}

/** Runs a form's `action` once at a time, and keeps the message of its failure. */
export function useSubmission(action: () => Promise<unknown>): Submission {
  const [error, setError] = useState<string>();
  const [submit, isSubmitting] = usePendingAction(async () => {
    setError(undefined);
    await action().catch(failure => setError(getErrorMessage(failure)));
  });
  return { submit, isSubmitting, error, clearError: () => setError(undefined) };
}
