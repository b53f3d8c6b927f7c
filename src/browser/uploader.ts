import { getErrorCode } from '../i18n/error-message';
import type { RootState, Runtime } from '../store/types';
import { combineSubscriptions, type Unsubscribe } from '../utils/emitter';

export const RETRY_DELAY_MS = 5000;

/** Sending the same value again would get the same refusal, and would block later values. */
const PERMANENT_ERROR_CODES = ['invalid_request', 'not_found'];

interface UploaderOptions<Value> {
  /** Returns what the hub lacks, or null. */
  selectPending: (state: RootState) => Value | null;
  upload: (value: Value) => Promise<unknown>;
  /** Must make `selectPending` stop returning `value`. */
  onSettled: (value: Value) => void;
}

/** Sends pending state while the hub is reachable, one request at a time, retrying failures. */
export function startUploader<Value>(
  { store, connection }: Runtime,
  { selectPending, upload, onSettled }: UploaderOptions<Value>,
): Unsubscribe {
  let isBusy = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendValue(value: Value): Promise<void> {
    const isSettled = await upload(value).then(
      () => true,
      error => PERMANENT_ERROR_CODES.includes(getErrorCode(error) ?? ''),
    );
    if (isStopped) {
      return;
    }
    if (isSettled) {
      onSettled(value);
      resumeUploads();
    } else {
      retryTimer = setTimeout(resumeUploads, RETRY_DELAY_MS);
    }
  }

  function resumeUploads(): void {
    isBusy = false;
    sendPending();
  }

  function sendPending(): void {
    if (isBusy || isStopped || connection.status.get() !== 'online') {
      return;
    }
    const value = selectPending(store.getState());
    if (value !== null) {
      isBusy = true;
      void sendValue(value);
    }
  }

  return combineSubscriptions(
    store.subscribe(sendPending),
    connection.status.subscribe(sendPending),
    () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  );
}
