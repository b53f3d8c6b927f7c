import { i18n } from './index';

/** An ISO 8601 string, epoch milliseconds or a `Date`. */
type Instant = string | number | Date;

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const SIZE_UNITS = [
  'size.byte',
  'size.kilobyte',
  'size.megabyte',
  'size.gigabyte',
  'size.terabyte',
] as const;

// Constructing a formatter is slow on Hermes, so each is created once.
const integerFormat = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: 0,
});
const decimalFormat = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: 1,
});
const timeFormat = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
});
const dayFormat = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  day: 'numeric',
});
const yearFormat = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

/** Formats with grouping, and with one decimal place below 10: "2.4", "1,204". */
export function formatNumber(value: number): string {
  return (value < 10 ? decimalFormat : integerFormat).format(value);
}

/** Formats in decimal units, as the system file browsers do: "2.4 MB". */
export function formatSize(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < SIZE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return i18n.t(SIZE_UNITS[unitIndex], { value: formatNumber(value) });
}

/** "0.8 s", "12 s", "6 min", "2 h 5 min" */
export function formatDuration(durationMs: number): string {
  if (Math.round(durationMs / 1000) < 60) {
    const value = formatNumber(Math.max(durationMs, 0) / 1000);
    return i18n.t('duration.seconds', { value });
  }
  const minutes = Math.round(durationMs / MINUTE_MS);
  return minutes < 60
    ? i18n.t('duration.minutes', { value: minutes })
    : i18n.t('duration.hours', {
        hours: Math.floor(minutes / 60),
        minutes: minutes % 60,
      });
}

/** "9:12 AM" or "09:12" */
export function formatTime(instant: Instant): string {
  return timeFormat.format(new Date(instant));
}

function countCalendarDays(from: Instant, to: Instant): number {
  const fromMidnight = new Date(from).setHours(0, 0, 0, 0);
  return Math.round(
    (new Date(to).setHours(0, 0, 0, 0) - fromMidnight) / DAY_MS,
  );
}

/** "Today, 09:12", "Yesterday", "Jan 6", "Dec 18, 2026" */
export function formatDate(instant: Instant, now = Date.now()): string {
  const date = new Date(instant);
  switch (countCalendarDays(date, now)) {
    case 0:
      return i18n.t('time.today', { time: formatTime(date) });
    case 1:
      return i18n.t('time.yesterday');
    default:
      return date.getFullYear() === new Date(now).getFullYear()
        ? dayFormat.format(date)
        : yearFormat.format(date);
  }
}

/** "just now", "12 min ago", "3 hours ago", "yesterday", "4 days ago", "Jan 6" */
export function formatRelativeTime(instant: Instant, now = Date.now()): string {
  const elapsedMs = now - new Date(instant).getTime();
  if (elapsedMs < MINUTE_MS) {
    return i18n.t('time.now');
  }
  if (elapsedMs < HOUR_MS) {
    return i18n.t('time.minutesAgo', {
      count: Math.floor(elapsedMs / MINUTE_MS),
    });
  }
  if (elapsedMs < DAY_MS) {
    return i18n.t('time.hoursAgo', { count: Math.floor(elapsedMs / HOUR_MS) });
  }
  const dayCount = countCalendarDays(instant, now);
  return dayCount < 7
    ? i18n.t('time.daysAgo', { count: dayCount })
    : formatDate(instant, now);
}
