import { useEffect } from 'react';
import { getErrorCode } from '../i18n/error-message';
import { RETRIED_CODES, RETRY_DELAY_MS } from './transfer-context';

/** Calls `retry` after each `error` of the connection, as long as the device is listed as online. */
export function useAutomaticRetry(
  error: unknown,
  isAvailable: boolean,
  retry: () => unknown,
): void {
  useEffect(() => {
    if (isAvailable && RETRIED_CODES.includes(getErrorCode(error) ?? '')) {
      const timer = setTimeout(retry, RETRY_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [error, isAvailable, retry]);
}
