import type { ReasonType } from '../recording/reason';
import { isTimeInRange } from '../time/timeRange';
import { resolveDateFilter, type DateFilter } from './dateFilter';
import type { CarSide, LibraryEntry } from './libraryEntry';
import { isEventReviewed, isEventStarred, type ReviewIndex } from './review';
import { createSearchMatcher } from './searchText';

export const REVIEW_FILTER_LABELS = { all: 'All', unreviewed: 'To review', starred: 'Starred' } as const;

type ReviewFilter = keyof typeof REVIEW_FILTER_LABELS;

export type SortOrder = 'newest' | 'oldest' | 'impact';

/** An empty `reasonTypes` or `sides` allows every value. */
export type LibraryFilter = {
  dates: DateFilter;
  reasonTypes: readonly ReasonType[];
  sides: readonly CarSide[];
  review: ReviewFilter;
  sortOrder: SortOrder;
};

export const DEFAULT_LIBRARY_FILTER: LibraryFilter = {
  dates: 'allTime',
  reasonTypes: [],
  sides: [],
  review: 'all',
  sortOrder: 'newest',
};

export type FilterContext = { query: string; reviewIndex: ReviewIndex; currentLocalMs: number };

type EntryPredicate = (entry: LibraryEntry) => boolean;

export function createEntryPredicate(
  { dates, reasonTypes, sides, review }: LibraryFilter,
  { query, reviewIndex, currentLocalMs }: FilterContext,
): EntryPredicate {
  const dateRange = resolveDateFilter(dates, currentLocalMs);
  const matchesQuery = createSearchMatcher(query);
  return (entry) =>
    matchesQuery(entry.searchText) &&
    (dates === 'allTime' || isTimeInRange(entry.startLocalMs, dateRange)) &&
    (reasonTypes.length === 0 || reasonTypes.includes(getReasonType(entry))) &&
    (sides.length === 0 || (entry.side !== null && sides.includes(entry.side))) &&
    (review !== 'unreviewed' || !isEventReviewed(entry.summary, reviewIndex)) &&
    (review !== 'starred' || isEventStarred(entry.summary, reviewIndex));
}

/** An event without a reason counts as `other`. */
export function getReasonType(entry: LibraryEntry): ReasonType {
  return entry.reason?.type ?? 'other';
}

/** `entries` is newest first. Events without an impact strength follow those that have one. */
export function sortEntries(entries: readonly LibraryEntry[], sortOrder: SortOrder): readonly LibraryEntry[] {
  if (sortOrder === 'newest') return entries;
  if (sortOrder === 'oldest') return [...entries].reverse();
  const getStrength = (entry: LibraryEntry): number => entry.reason?.impactStrength ?? -1;
  return [...entries].sort(
    (first, second) => getStrength(second) - getStrength(first) || second.startLocalMs - first.startLocalMs,
  );
}
