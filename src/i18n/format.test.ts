import {
  formatDate,
  formatDuration,
  formatRelativeTime,
  formatSize,
} from './format';

const NOW = new Date(2027, 0, 11, 12, 0).getTime();

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [312_000, '312 KB'],
  [999_600, '1 MB'],
  [2_400_000, `${(2.4).toLocaleString()} MB`],
  [38e9, '38 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatSize(byteCount)).toBe(expected);
});

test.each([
  [-5, '0 s'],
  [12_000, '12 s'],
  [59_600, '1 min'],
  [3_590_000, '1 h 0 min'],
  [7_500_000, '2 h 5 min'],
])('formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 11, 12, 5), 'just now'],
  [new Date(2027, 0, 11, 11, 48), '12 min ago'],
  [new Date(2027, 0, 11, 11, 0), '1 hour ago'],
  [new Date(2027, 0, 10, 9, 0), 'yesterday'],
  [new Date(2027, 0, 9, 23, 0), '2 days ago'],
])('describes %s as %s', (date, expected) => {
  expect(formatRelativeTime(date, NOW)).toBe(expected);
});

test('a date names its year only when that is not the current one', () => {
  expect(formatDate(new Date(2027, 0, 6), NOW)).not.toContain('2027');
  expect(formatDate(new Date(2026, 11, 18), NOW)).toContain('2026');
});
