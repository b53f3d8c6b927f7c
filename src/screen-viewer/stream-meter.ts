/** Frames are counted over this interval, and a picture without a frame for as long is still. */
const FRAME_RATE_WINDOW_MS = 1000;
/** Latency from which the connection is slow. A 2 Mbit link in full motion stays below it. */
export const SLOW_LATENCY_MS = 500;
/** Latency below which a slow connection has recovered. The gap keeps the status from flickering. */
export const RECOVERED_LATENCY_MS = 350;

export interface StreamMetrics {
  /** Frames drawn in the last second. 0 means that the picture is still. */
  frameRate: number;
  latencyMs: number | null;
  isSlow: boolean;
}

/** Measures the frame rate and latency that the status chip shows. */
export class StreamMeter {
  private frameTimes: number[] = [];
  private latencyMs: number | null = null;
  private latencyTime = -Infinity;
  private isSlow = false;

  recordFrame(): void {
    this.frameTimes.push(Date.now());
  }

  recordLatency(latencyMs: number): void {
    this.latencyMs = Math.round(latencyMs);
    this.latencyTime = Date.now();
  }

  getLatencyAge(): number {
    return Date.now() - this.latencyTime;
  }

  /** `waitTimeMs` is how long an unanswered message has waited, which shows a stall before any reply can. */
  sample(waitTimeMs: number): StreamMetrics {
    const start = Date.now() - FRAME_RATE_WINDOW_MS;
    this.frameTimes = this.frameTimes.filter(time => time > start);
    const delayMs = Math.max(this.latencyMs ?? 0, waitTimeMs);
    this.isSlow =
      delayMs >= (this.isSlow ? RECOVERED_LATENCY_MS : SLOW_LATENCY_MS);
    return {
      frameRate: this.frameTimes.length,
      latencyMs: this.isSlow ? delayMs : this.latencyMs,
      isSlow: this.isSlow,
    };
  }
}
