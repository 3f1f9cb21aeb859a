import { formatDate, formatMonthAndDay } from '../format/formatTime';
import type { TimeRange } from '../time/timeRange';
import { DAY_MS } from '../time/timeUnits';

const DATE_PRESETS = {
  lastDay: { label: 'Last 24 hours', durationMs: DAY_MS },
  lastWeek: { label: 'Last 7 days', durationMs: 7 * DAY_MS },
  lastMonth: { label: 'Last 30 days', durationMs: 30 * DAY_MS },
  allTime: { label: 'All time', durationMs: Infinity },
} as const;

export type DatePreset = keyof typeof DATE_PRESETS;

/** Shortest first. */
export const DATE_PRESET_NAMES = Object.keys(DATE_PRESETS) as DatePreset[];

/** Both days are included. A day index counts days from 1970-01-01 on the car's wall clock. */
export type DayRange = { firstDayIndex: number; lastDayIndex: number };

export type DateFilter = DatePreset | DayRange;

export function getDayIndex(localMs: number): number {
  return Math.floor(localMs / DAY_MS);
}

/** Returns local milliseconds. A preset has no end, because the car's clock can be ahead of the phone's. */
export function resolveDateFilter(filter: DateFilter, currentLocalMs: number): TimeRange {
  return typeof filter === 'string'
    ? { startMs: currentLocalMs - DATE_PRESETS[filter].durationMs, endMs: Infinity }
    : { startMs: filter.firstDayIndex * DAY_MS, endMs: (filter.lastDayIndex + 1) * DAY_MS };
}

/** Returns the shortest preset that includes `localMs`. */
export function findDatePreset(localMs: number, currentLocalMs: number): DatePreset {
  return (
    DATE_PRESET_NAMES.find((name) => localMs >= currentLocalMs - DATE_PRESETS[name].durationMs) ?? 'allTime'
  );
}

/** The first tap selects one day, the second extends it to a range, and the third starts again. */
export function selectDay(filter: DateFilter, dayIndex: number): DayRange {
  const isSingleDay = typeof filter !== 'string' && filter.firstDayIndex === filter.lastDayIndex;
  const anchorDayIndex = isSingleDay ? filter.firstDayIndex : dayIndex;
  return {
    firstDayIndex: Math.min(anchorDayIndex, dayIndex),
    lastDayIndex: Math.max(anchorDayIndex, dayIndex),
  };
}

export function formatDateFilter(filter: DateFilter): string {
  if (typeof filter === 'string') return DATE_PRESETS[filter].label;
  const [firstMs, lastMs] = [filter.firstDayIndex * DAY_MS, filter.lastDayIndex * DAY_MS];
  if (firstMs === lastMs) return formatMonthAndDay(firstMs);
  const formatDay =
    new Date(firstMs).getUTCFullYear() === new Date(lastMs).getUTCFullYear() ? formatMonthAndDay : formatDate;
  return `${formatDay(firstMs)} to ${formatDay(lastMs)}`;
}
