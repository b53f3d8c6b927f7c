import { SpeedMeter } from './speed-meter';

test('bytes from before a resume are not counted', () => {
  const meter = new SpeedMeter();
  meter.addSample(4_000_000, 0);
  expect(meter.addSample(4_001_000, 1000)).toBe(1000);
});

test('a fast start is forgotten', () => {
  const meter = new SpeedMeter();
  meter.addSample(0, 0);
  meter.addSample(9_000_000, 1000);
  expect(meter.addSample(9_005_000, 6000)).toBe(1000);
});
