/** Prediction turns on above the first delay and off below the second, so that it does not flap. */
const SLOW_ECHO_MS = 60;
const FAST_ECHO_MS = 45;
const SMOOTHING_FACTOR = 1 / 4;

/** Measures the time from a key to the first output that follows it. */
export class EchoTimer {
  isSlow = false;
  private smoothedDelayMs: number | null = null;
  private probe: { endOffset: number; sentAtMs: number } | null = null;

  handleInput(endOffset: number): void {
    this.probe ??= { endOffset, sentAtMs: Date.now() };
  }

  handleOutput(inputOffset: number): void {
    if (!this.probe || inputOffset < this.probe.endOffset) {
      return;
    }
    const delayMs = Date.now() - this.probe.sentAtMs;
    const previousMs = this.smoothedDelayMs ?? delayMs;
    this.smoothedDelayMs =
      previousMs + (delayMs - previousMs) * SMOOTHING_FACTOR;
    this.isSlow =
      this.smoothedDelayMs > (this.isSlow ? FAST_ECHO_MS : SLOW_ECHO_MS);
    this.probe = null;
  }

  /** Abandons the measurement if its key, which ends by `inputOffset`, had no echo. */
  cancel(inputOffset = Infinity): void {
    if (this.probe && this.probe.endOffset <= inputOffset) {
      this.probe = null;
    }
  }
}
