import { atom } from 'jotai';
import { atomFamily } from 'jotai-family';
import { z } from 'zod';
import {
  isEventReviewed,
  isEventStarred,
  type ReviewIndex,
  type ReviewState,
} from '../../domain/library/review';
import { createRecordCollection } from '../records/recordCollection';
import { getEventSummaryAtom } from './eventSummaries';

// One record per source event. It outlives the footage, so an event that is imported again stays reviewed.
const reviewRecords = createRecordCollection({
  name: 'reviewState',
  schema: z.object({ id: z.string(), isReviewed: z.boolean(), isStarred: z.boolean() }),
});

export const reviewIndexAtom = atom((get): ReviewIndex => {
  const reviewedIds = new Set<string>();
  const starredIds = new Set<string>();
  for (const { id, isReviewed, isStarred } of get(reviewRecords.allRecordsAtom)) {
    if (isReviewed) reviewedIds.add(id);
    if (isStarred) starredIds.add(id);
  }
  return { reviewedIds, starredIds };
});

export const getReviewStateAtom = atomFamily((eventId: string) =>
  atom((get): ReviewState => {
    const summary = get(getEventSummaryAtom(eventId));
    const reviewIndex = get(reviewIndexAtom);
    return {
      isReviewed: summary !== null && isEventReviewed(summary, reviewIndex),
      isStarred: summary !== null && isEventStarred(summary, reviewIndex),
    };
  }),
);

/** Applies `changes` to every source event of the events. A failed write throws. */
export const setReviewStateAtom = atom(
  null,
  (get, set, eventIds: readonly string[], changes: Partial<ReviewState>) => {
    const { reviewedIds, starredIds } = get(reviewIndexAtom);
    const changedRecords = eventIds
      .flatMap((eventId) => get(getEventSummaryAtom(eventId))?.mergedFrom ?? [])
      .map((id) => ({ id, isReviewed: reviewedIds.has(id), isStarred: starredIds.has(id), ...changes }))
      .filter(
        ({ id, isReviewed, isStarred }) =>
          isReviewed !== reviewedIds.has(id) || isStarred !== starredIds.has(id),
      );
    if (changedRecords.length > 0) set(reviewRecords.saveRecordsAtom, changedRecords);
  },
);
