import type { DisplayFormat } from '../format/displayFormat';
import { formatClockTime, formatMonthAndDay } from '../format/formatTime';
import { resolveDateFilter, type DateFilter } from '../library/dateFilter';
import type { TimeRange } from '../time/timeRange';
import { DAY_MS, HOUR_MS } from '../time/timeUnits';
import type { RecapEntry } from './recapEntries';

const LABEL_COUNT = 5;
const MAX_CLOCK_LABEL_SPAN_MS = 2 * DAY_MS;

/** Returns the finite span of local time that the recap's strip covers. `entries` is oldest first. */
export function getRecapSpan(
  entries: readonly RecapEntry[],
  dates: DateFilter,
  currentLocalMs: number,
): TimeRange {
  const { startMs, endMs } = resolveDateFilter(dates, currentLocalMs);
  if (Number.isFinite(endMs)) return { startMs, endMs };
  const firstLocalMs = entries[0]?.triggerLocalMs ?? currentLocalMs;
  const lastLocalMs = entries.at(-1)?.triggerLocalMs ?? currentLocalMs;
  if (Number.isFinite(startMs)) return { startMs, endMs: Math.max(currentLocalMs, lastLocalMs) };
  return {
    startMs: Math.floor(firstLocalMs / DAY_MS) * DAY_MS,
    endMs: (Math.floor(lastLocalMs / DAY_MS) + 1) * DAY_MS,
  };
}

/** Returns evenly spaced labels from the start of `span` to its end. */
export function formatSpanLabels(
  { startMs, endMs }: TimeRange,
  format: DisplayFormat,
  currentLocalMs: number,
): string[] {
  return Array.from({ length: LABEL_COUNT }, (_, index) => {
    const localMs = startMs + ((endMs - startMs) * index) / (LABEL_COUNT - 1);
    if (localMs === currentLocalMs) return 'Now';
    if (endMs - startMs > MAX_CLOCK_LABEL_SPAN_MS) return formatMonthAndDay(Math.min(localMs, endMs - 1));
    return formatClockTime(Math.round(localMs / HOUR_MS) * HOUR_MS, format).replace(':00 ', ' ');
  });
}
