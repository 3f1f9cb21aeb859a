import { formatDate } from '../format/formatTime';
import { DAY_MS } from '../time/timeUnits';
import { getDayIndex } from './dateFilter';

/** Counts months from January 1970. */
export function getMonthIndex(dayIndex: number): number {
  const date = new Date(dayIndex * DAY_MS);
  return (date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth();
}

/** Returns "Sep 2026". */
export function formatMonth(monthIndex: number): string {
  return formatDate(Date.UTC(1970, monthIndex)).replace(' 1,', '');
}

/** Returns the month's day indexes in rows from Sunday to Saturday. Days of other months are null. */
export function listWeeks(monthIndex: number): (number | null)[][] {
  const firstDayMs = Date.UTC(1970, monthIndex);
  const firstDayIndex = getDayIndex(firstDayMs);
  const endDayIndex = getDayIndex(Date.UTC(1970, monthIndex + 1));
  const weeks: (number | null)[][] = [];
  for (
    let sundayIndex = firstDayIndex - new Date(firstDayMs).getUTCDay();
    sundayIndex < endDayIndex;
    sundayIndex += 7
  ) {
    const dayIndexes = Array.from({ length: 7 }, (_, weekdayIndex) => sundayIndex + weekdayIndex);
    weeks.push(
      dayIndexes.map((dayIndex) => (dayIndex >= firstDayIndex && dayIndex < endDayIndex ? dayIndex : null)),
    );
  }
  return weeks;
}

export function countByDay(localTimesMs: readonly number[]): Map<number, number> {
  const countsByDayIndex = new Map<number, number>();
  for (const localMs of localTimesMs) {
    const dayIndex = getDayIndex(localMs);
    countsByDayIndex.set(dayIndex, (countsByDayIndex.get(dayIndex) ?? 0) + 1);
  }
  return countsByDayIndex;
}
