import { atom, type Atom } from 'jotai';
import { atomFamily } from 'jotai-family';
import { groupBy } from '../../domain/collections/groupBy';
import { eventSummarySchema, type EventSummary } from '../../domain/recording/eventSummary';
import { getBaseId, isVariantId } from '../../domain/recording/sourceEventId';
import { createRecordCollection } from '../records/recordCollection';

export const summaryRecords = createRecordCollection({ name: 'eventSummary', schema: eventSummarySchema });

/**
 * A merge or split writes several records. If it is interrupted, a source event is in two of them, and the
 * one with more source events applies: the merge is complete, and the split has not happened.
 */
export const summariesBySourceIdAtom = atom((get): ReadonlyMap<string, EventSummary> => {
  const summariesBySourceId = new Map<string, EventSummary>();
  for (const summary of get(summaryRecords.allRecordsAtom)) {
    for (const sourceEventId of summary.mergedFrom) {
      const otherCount = summariesBySourceId.get(sourceEventId)?.mergedFrom.length ?? 0;
      if (summary.mergedFrom.length > otherCount) summariesBySourceId.set(sourceEventId, summary);
    }
  }
  return summariesBySourceId;
});

/** Every event, with or without a readable clip, in no particular order. */
export const allSummariesAtom = atom((get) => {
  const summariesBySourceId = get(summariesBySourceIdAtom);
  return get(summaryRecords.allRecordsAtom).filter(
    (summary) => summariesBySourceId.get(summary.id) === summary,
  );
});

/** The ids of different recordings whose names collide with another's, by the id that those names give. */
export const variantIdsByBaseIdAtom = atom((get): ReadonlyMap<string, string[]> => {
  const variantIds = [...get(summariesBySourceIdAtom).keys()].filter(isVariantId);
  return groupBy(variantIds, getBaseId);
});

function compareNewestFirst(first: EventSummary, second: EventSummary): number {
  if (first.startLocalTime === second.startLocalTime) return first.id < second.id ? -1 : 1;
  return first.startLocalTime < second.startLocalTime ? 1 : -1;
}

/** The library, newest first. */
export const eventSummariesAtom = atom((get) =>
  get(allSummariesAtom)
    .filter((summary) => summary.durationMs > 0)
    .sort(compareNewestFirst),
);

/** Directories without a readable clip, newest first. They are kept for repair, and join the library after it. */
export const unplayableSummariesAtom = atom((get) =>
  get(allSummariesAtom)
    .filter((summary) => summary.durationMs === 0)
    .sort(compareNewestFirst),
);

/** Accepts the id of any source event of a merged event. */
export const getEventSummaryAtom: (id: string) => Atom<EventSummary | null> = atomFamily((id: string) =>
  atom((get) => get(summariesBySourceIdAtom).get(id) ?? null),
);
