const AVERAGING_PERIOD_MS = 5000;
const MIN_PERIOD_MS = 500;

interface Sample {
  at: number;
  size: number;
}

/** Averages a transfer's speed over the last few seconds, so that time left doesn't jump. */
export class SpeedMeter {
  private samples: Sample[] = [];

  /** Returns bytes per second, or null until it can be told. */
  addSample(size: number, at: number): number | null {
    this.samples = this.samples.filter(
      sample => at - sample.at <= AVERAGING_PERIOD_MS && sample.size <= size,
    );
    this.samples.push({ at, size });
    const [oldest] = this.samples;
    const periodMs = at - oldest.at;
    return periodMs < MIN_PERIOD_MS
      ? null
      : ((size - oldest.size) * 1000) / periodMs;
  }
}
