import { findDatePreset, resolveDateFilter, type DateFilter } from '../library/dateFilter';
import type { LibraryEntry } from '../library/libraryEntry';
import { getReasonType } from '../library/libraryFilter';
import type { ReasonType } from '../recording/reason';
import { toLocalMs } from '../time/localTimestamp';
import { isTimeInRange } from '../time/timeRange';
import { getFallbackTriggerTimeMs } from './recapClip';

export type RecapEntry = LibraryEntry & { triggerLocalMs: number };

/** A null `reasonType` allows every reason. */
export type RecapFilter = { dates: DateFilter; reasonType: ReasonType | null };

/** Returns the events in the order of their triggers, oldest first. */
export function toRecapEntries(entries: readonly LibraryEntry[]): RecapEntry[] {
  return entries
    .map((entry) => {
      const { triggerLocalTime, durationMs } = entry.summary;
      const triggerLocalMs = triggerLocalTime
        ? toLocalMs(triggerLocalTime)
        : entry.startLocalMs + getFallbackTriggerTimeMs(durationMs);
      return { ...entry, triggerLocalMs };
    })
    .sort((first, second) => first.triggerLocalMs - second.triggerLocalMs);
}

/** Its date range is the shortest that holds the newest event, however long ago that was. */
export function getDefaultRecapFilter(entries: readonly RecapEntry[], currentLocalMs: number): RecapFilter {
  return {
    dates: findDatePreset(entries.at(-1)?.triggerLocalMs ?? currentLocalMs, currentLocalMs),
    reasonType: null,
  };
}

export function filterRecapEntries(
  entries: readonly RecapEntry[],
  { dates, reasonType }: RecapFilter,
  currentLocalMs: number,
): RecapEntry[] {
  const dateRange = resolveDateFilter(dates, currentLocalMs);
  return entries.filter(
    (entry) =>
      isTimeInRange(entry.triggerLocalMs, dateRange) &&
      (reasonType === null || getReasonType(entry) === reasonType),
  );
}

/**
 * The index of the event that follows an unplayable one, or -1. An absent source also rules out the
 * other events that are linked to the same kind of source.
 */
export function findNextPlayableIndex(
  entries: readonly RecapEntry[],
  currentIndex: number,
  isSourceAbsent: boolean,
): number {
  const absentKind = isSourceAbsent ? entries[currentIndex]?.summary.storageKind : undefined;
  return entries.findIndex(
    ({ summary }, index) => index > currentIndex && summary.storageKind !== absentKind,
  );
}
