import { getDayIndex } from './dateFilter';
import type { LibraryEntry } from './libraryEntry';
import type { SortOrder } from './libraryFilter';
import { isEventReviewed, type ReviewIndex } from './review';

export type DayRow = { type: 'day'; dayIndex: number; eventCount: number; unreviewedCount: number };

export type LibraryRow = DayRow | { type: 'event' | 'hero'; entry: LibraryEntry };

/** Groups sorted entries by day. The newest unreviewed event is the hero. A ranking by impact has neither. */
export function buildLibraryRows(
  entries: readonly LibraryEntry[],
  sortOrder: SortOrder,
  reviewIndex: ReviewIndex,
): LibraryRow[] {
  if (sortOrder === 'impact') return entries.map((entry) => ({ type: 'event', entry }));

  const rows: LibraryRow[] = [];
  let dayRow: DayRow | undefined;
  let isHeroPending = sortOrder === 'newest';
  for (const entry of entries) {
    const dayIndex = getDayIndex(entry.startLocalMs);
    if (dayRow?.dayIndex !== dayIndex) {
      dayRow = { type: 'day', dayIndex, eventCount: 0, unreviewedCount: 0 };
      rows.push(dayRow);
    }
    const isUnreviewed = !isEventReviewed(entry.summary, reviewIndex);
    rows.push({ type: isUnreviewed && isHeroPending ? 'hero' : 'event', entry });
    dayRow.eventCount += 1;
    if (isUnreviewed) {
      dayRow.unreviewedCount += 1;
      isHeroPending = false;
    }
  }
  return rows;
}
