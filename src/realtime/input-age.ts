/** Input that has waited this long is dropped. The host enforces the same limit. */
export const MAX_INPUT_AGE_MS = 5000;

/** Converts times to the clock on which a host measures the age of input. */
export class HostClock {
  private readonly offsetMs: number;

  /** `hostTimeMs` is the host's time in an answer that has just arrived. */
  constructor(hostTimeMs: number) {
    this.offsetMs = hostTimeMs - Date.now();
  }

  toHostTime(localTimeMs: number): number {
    return localTimeMs + this.offsetMs;
  }
}
