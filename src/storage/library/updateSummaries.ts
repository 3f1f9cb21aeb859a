import type { EventSummary } from '../../domain/recording/eventSummary';
import type { Manifest } from '../../domain/recording/manifest';
import { findContinuedEvent, isRecentContinuation } from '../../domain/recording/mergeRules';
import {
  combineSummaries,
  summarizeEvent,
  summarizeSourceEvent,
} from '../../domain/recording/summarizeEvent';
import type { StoreAccess } from '../storeAccess';
import { summaryIndexAtom, summaryRecords } from './eventSummaries';
import { readEventManifests } from './manifests';

/** Deletes those of `records` that a merge replaced or an interrupted split left behind. */
export function deleteSupersededSummaries({ get, set }: StoreAccess, records: readonly EventSummary[]): void {
  const { findSummary } = get(summaryIndexAtom);
  const supersededIds = records
    .filter((summary) => findSummary(summary.id) !== summary)
    .map((summary) => summary.id);
  if (supersededIds.length > 0) set(summaryRecords.deleteRecordsAtom, supersededIds);
}

/** Replaces `summaries` with the one event that plays them in the given order. */
export function saveCombinedSummary(store: StoreAccess, summaries: readonly EventSummary[]): EventSummary {
  const combinedSummary = combineSummaries(summaries);
  store.set(summaryRecords.saveRecordsAtom, [combinedSummary]);
  const { findRecords } = store.get(summaryRecords.indexAtom);
  deleteSupersededSummaries(store, combinedSummary.mergedFrom.flatMap(findRecords));
  return combinedSummary;
}

/** Derives the summary again after a manifest changed. A source event with a corrupt record stays a member. */
export function refreshSummary({ get, set }: StoreAccess, summary: EventSummary): void {
  const { id, mergedFrom } = summary;
  const manifests = readEventManifests(get, summary);
  if (manifests.length > 0)
    set(summaryRecords.saveRecordsAtom, [{ ...summarizeEvent(manifests), id, mergedFrom }]);
}

/**
 * Brings the library up to date with `manifest`. Only a new Recent segment is merged with its neighbors, so
 * importing again never undoes a split.
 */
export function updateSummaryFor(
  store: StoreAccess,
  manifest: Manifest,
  precedingSourceId: string | null,
): void {
  const { findSummary, listSummaries } = store.get(summaryIndexAtom);
  const storedSummary = findSummary(manifest.id);
  if (storedSummary) return refreshSummary(store, storedSummary);

  const newSummary = summarizeSourceEvent(manifest);
  const neighbors = manifest.kind === 'recent' ? listSummaries() : [];
  const earlierEvent = findContinuedEvent(neighbors, newSummary, precedingSourceId);
  const laterEvent = neighbors.find((summary) => isRecentContinuation(newSummary, summary));
  saveCombinedSummary(
    store,
    [earlierEvent, newSummary, laterEvent].filter((summary) => summary !== undefined),
  );
}
