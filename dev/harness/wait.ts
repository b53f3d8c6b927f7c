import { setTimeout as sleep } from 'node:timers/promises';

const DEFAULT_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 50;

type Falsy = false | null | undefined;

/** Polls `probe` and resolves to its first truthy result. */
export async function waitUntil<Result>(
  description: string,
  probe: () => Result | Falsy | Promise<Result | Falsy>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await probe();
    if (result) {
      return result;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}
