import { atom, type Atom } from 'jotai';
import { atomFamily } from 'jotai-family';
import { z } from 'zod';
import { eventSummarySchema, type EventSummary } from '../../domain/recording/eventSummary';
import { getBaseId, isVariantId } from '../../domain/recording/sourceEventId';
import { createRecordCollection } from '../records/recordCollection';
import type { StoreAccess } from '../storeAccess';

/** A list update sorts and renders every event, so the interval grows with their number. */
const MIN_LIST_UPDATE_INTERVAL_MS = 200;
const LIST_UPDATE_INTERVAL_PER_EVENT_MS = 0.2;

const getVariantsKey = (baseId: string): string => `variants/${baseId}`;

export const summaryRecords = createRecordCollection<EventSummary>({
  name: 'eventSummary',
  // Launch validates every summary, which the compiled schema does seven times as fast.
  schema: z.compile(eventSummarySchema),
  listIndexKeys: ({ mergedFrom }) =>
    mergedFrom.concat(mergedFrom.filter(isVariantId).map((id) => getVariantsKey(getBaseId(id)))),
});

/** A live view: it answers from the current records, however long ago it was read from its atom. */
export type SummaryIndex = {
  /** Accepts the id of any source event of a merged event. */
  findSummary(sourceEventId: string): EventSummary | undefined;
  /** Returns `baseId` and the ids of the different recordings whose names also give it. */
  listRecordingIds(baseId: string): string[];
  /** Every event, with or without a readable clip, in no particular order. */
  listSummaries(): EventSummary[];
};

export const summaryIndexAtom = atom((get): SummaryIndex => {
  const { findRecords, listRecords } = get(summaryRecords.indexAtom);

  // A merge or split writes several records. If it is interrupted, a source event is in two of them, and the
  // one with more source events applies: the merge is complete, and the split has not happened.
  function findSummary(sourceEventId: string): EventSummary | undefined {
    const summaries = findRecords(sourceEventId);
    if (summaries.length < 2) return summaries[0];
    return summaries.reduce((first, second) =>
      second.mergedFrom.length > first.mergedFrom.length ? second : first,
    );
  }

  return {
    findSummary,
    listRecordingIds(baseId) {
      const sourceEventIds = findRecords(getVariantsKey(baseId)).flatMap((summary) => summary.mergedFrom);
      return [...new Set([baseId, ...sourceEventIds.filter((id) => getBaseId(id) === baseId)])];
    },
    listSummaries: () => listRecords().filter((summary) => findSummary(summary.id) === summary),
  };
});

const heldIndexAtom = atom<SummaryIndex | null>(null);

/** For atoms that visit every event. It changes after each write, or at intervals in `throttleListUpdates`. */
export const throttledIndexAtom = atom((get) => get(heldIndexAtom) ?? get(summaryIndexAtom));

export function getListUpdateIntervalMs(eventCount: number): number {
  return MIN_LIST_UPDATE_INTERVAL_MS + eventCount * LIST_UPDATE_INTERVAL_PER_EVENT_MS;
}

/** Updates the lists of events only at intervals while `operation` runs. Calls must not overlap. */
export async function throttleListUpdates(
  { get, set }: StoreAccess,
  operation: () => Promise<void>,
): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function updateLists(): void {
    set(heldIndexAtom, get(summaryIndexAtom));
    timer = setTimeout(updateLists, getListUpdateIntervalMs(get(allSummariesAtom).length));
  }
  updateLists();
  try {
    await operation();
  } finally {
    clearTimeout(timer);
    set(heldIndexAtom, null);
  }
}

/** Every event, with or without a readable clip, in no particular order. */
export const allSummariesAtom = atom((get) => get(throttledIndexAtom).listSummaries());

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
  atom((get) => get(summaryIndexAtom).findSummary(id) ?? null),
);
