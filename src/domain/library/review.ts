import type { EventSummary } from '../recording/eventSummary';

export type ReviewState = { isReviewed: boolean; isStarred: boolean };

/** Ids of source events, so that the state survives merge and split. */
export type ReviewIndex = { reviewedIds: ReadonlySet<string>; starredIds: ReadonlySet<string> };

/** A merged event is reviewed once all of its parts are. */
export function isEventReviewed(summary: EventSummary, { reviewedIds }: ReviewIndex): boolean {
  return summary.mergedFrom.every((id) => reviewedIds.has(id));
}

/** A merged event is starred if any of its parts is. */
export function isEventStarred(summary: EventSummary, { starredIds }: ReviewIndex): boolean {
  return summary.mergedFrom.some((id) => starredIds.has(id));
}

/** Splits the reviewed events into those that "Delete reviewed" removes and the starred ones that it keeps. */
export function partitionReviewedEvents(
  summaries: readonly EventSummary[],
  reviewIndex: ReviewIndex,
): { deletableEvents: EventSummary[]; starredEvents: EventSummary[] } {
  const reviewedEvents = summaries.filter((summary) => isEventReviewed(summary, reviewIndex));
  return {
    deletableEvents: reviewedEvents.filter((summary) => !isEventStarred(summary, reviewIndex)),
    starredEvents: reviewedEvents.filter((summary) => isEventStarred(summary, reviewIndex)),
  };
}
