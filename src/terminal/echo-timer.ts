/** Prediction turns on above the first delay and off below the second, so that it does not flap. */
const SLOW_ECHO_MS = 60;
const FAST_ECHO_MS = 45;
/** The host holds `term:inputAck` back for this long. */
const ECHO_TIMEOUT_MS = 80;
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
    this.finishProbe(inputOffset, Date.now());
  }

  /** Measures the link with a key that has no echo yet. */
  handleEchoTimeout(inputOffset: number): void {
    this.finishProbe(inputOffset, Date.now() - ECHO_TIMEOUT_MS);
  }

  cancel(): void {
    this.probe = null;
  }

  private finishProbe(inputOffset: number, endedAtMs: number): void {
    if (!this.probe || inputOffset < this.probe.endOffset) {
      return;
    }
    const delayMs = endedAtMs - this.probe.sentAtMs;
    const previousMs = this.smoothedDelayMs ?? delayMs;
    this.smoothedDelayMs =
      previousMs + (delayMs - previousMs) * SMOOTHING_FACTOR;
    this.isSlow =
      this.smoothedDelayMs > (this.isSlow ? FAST_ECHO_MS : SLOW_ECHO_MS);
    this.probe = null;
  }
}
