import { DAY_MS } from '../time/timeUnits';
import type { DisplayFormat } from './displayFormat';
import { formatCount } from './formatMeasurement';

// The text is built from the UTC fields of local milliseconds, because `Intl` is slow on Hermes and
// the car's wall clock is shown as written in every time zone.
const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns "0:07" or "1:02:03", rounded down. */
export function formatTimecode(timeMs: number): string {
  const totalSeconds = Math.floor(timeMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const secondsText = padToTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${secondsText}` : `${minutes}:${secondsText}`;
}

/** Returns ".40", the suffix of a timecode. */
export function formatHundredths(timeMs: number): string {
  return `.${padToTwoDigits(Math.floor((timeMs % 1000) / 10))}`;
}

/** Like `formatTimecode`, rounded to the nearest second. */
export function formatDuration(durationMs: number): string {
  return formatTimecode(durationMs + 500);
}

export function formatRemainingTime(remainingMs: number): string {
  const seconds = Math.max(1, Math.round(remainingMs / 1000));
  const amount =
    seconds < 60 ? formatCount(seconds, 'second') : formatCount(Math.round(seconds / 60), 'minute');
  return `About ${amount} left`;
}

type ClockTimeOptions = { hasSeconds?: boolean };

/** `period` is "AM" or "PM", and null on a 24-hour clock. */
export function getClockTimeParts(
  localMs: number,
  format: DisplayFormat,
  { hasSeconds = false }: ClockTimeOptions = {},
): { digits: string; period: string | null } {
  const date = new Date(localMs);
  const hours = date.getUTCHours();
  const secondsText = hasSeconds ? `:${padToTwoDigits(date.getUTCSeconds())}` : '';
  const suffix = `:${padToTwoDigits(date.getUTCMinutes())}${secondsText}`;
  return format.hourCycle === '24'
    ? { digits: `${padToTwoDigits(hours)}${suffix}`, period: null }
    : { digits: `${hours % 12 || 12}${suffix}`, period: hours < 12 ? 'AM' : 'PM' };
}

export function formatClockTime(localMs: number, format: DisplayFormat, options?: ClockTimeOptions): string {
  const { digits, period } = getClockTimeParts(localMs, format, options);
  return period ? `${digits} ${period}` : digits;
}

/** Returns "Sep 14". */
export function formatMonthAndDay(localMs: number): string {
  const date = new Date(localMs);
  return `${MONTH_NAMES[date.getUTCMonth()]} ${date.getUTCDate()}`;
}

/** Returns "Sep 14, 2026". */
export function formatDate(localMs: number): string {
  return `${formatMonthAndDay(localMs)}, ${new Date(localMs).getUTCFullYear()}`;
}

/** Returns "Mon". */
export function formatWeekday(localMs: number): string {
  return WEEKDAY_NAMES[new Date(localMs).getUTCDay()] as string;
}

/** Returns "Today", "Yesterday", "Sep 14" in the current year, or "Sep 14, 2025". */
export function formatRelativeDay(localMs: number, currentLocalMs: number): string {
  const elapsedDays = Math.floor(currentLocalMs / DAY_MS) - Math.floor(localMs / DAY_MS);
  if (elapsedDays === 0) return 'Today';
  if (elapsedDays === 1) return 'Yesterday';
  const isCurrentYear = new Date(localMs).getUTCFullYear() === new Date(currentLocalMs).getUTCFullYear();
  return isCurrentYear ? formatMonthAndDay(localMs) : formatDate(localMs);
}

/** Returns "Today, 4:42 PM". */
export function formatDayAndTime(localMs: number, format: DisplayFormat, currentLocalMs: number): string {
  return `${formatRelativeDay(localMs, currentLocalMs)}, ${formatClockTime(localMs, format)}`;
}
