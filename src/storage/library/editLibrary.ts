import { atom, type Getter } from 'jotai';
import { StorageError } from '../../domain/files/storageError';
import type { EventSummary } from '../../domain/recording/eventSummary';
import { canMergeEvents, groupSplitParts, sortByStartTime } from '../../domain/recording/mergeRules';
import { combineSummaries, summarizeSourceEvent } from '../../domain/recording/summarizeEvent';
import { summaryIndexAtom, summaryRecords } from './eventSummaries';
import { runWithLibraryLock } from './libraryLock';
import { readEventManifests } from './manifests';
import { deleteSourceEvents } from './pendingChanges';
import { saveCombinedSummary } from './updateSummaries';

function findSummaries(get: Getter, eventIds: readonly string[]): EventSummary[] {
  const { findSummary } = get(summaryIndexAtom);
  return [...new Set(eventIds.flatMap((id) => findSummary(id) ?? []))];
}

/** Resolves to the id of the merged event. Rejects unless `canMergeEvents` allows the merge. */
export const mergeEventsAtom = atom(null, (get, set, eventIds: readonly string[]) =>
  runWithLibraryLock({ get, set }, async () => {
    const summaries = sortByStartTime(findSummaries(get, eventIds));
    if (!canMergeEvents(summaries)) throw new RangeError(`eventIds ${eventIds.join(', ')} are not adjacent`);
    return saveCombinedSummary({ get, set }, summaries).id;
  }),
);

export const splitEventAtom = atom(null, (get, set, eventId: string) =>
  runWithLibraryLock({ get, set }, async () => {
    const [summary] = findSummaries(get, [eventId]);
    const manifests = summary ? readEventManifests(get, summary) : [];
    if (manifests.length !== summary?.mergedFrom.length) {
      throw new StorageError('notFound', `eventId ${eventId} has an absent or corrupt record`);
    }
    const parts = groupSplitParts(manifests.map(summarizeSourceEvent)).map(combineSummaries);
    // The first part replaces the merged record, so it is written last.
    set(summaryRecords.saveRecordsAtom, parts.reverse());
  }),
);

/** Removes the events' records, copied footage, and cached data. Sources are not touched. */
export const deleteEventsAtom = atom(null, (get, set, eventIds: readonly string[]) =>
  runWithLibraryLock({ get, set }, () =>
    deleteSourceEvents(
      { get, set },
      findSummaries(get, eventIds).flatMap((summary) => summary.mergedFrom),
    ),
  ),
);
