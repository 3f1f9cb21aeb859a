import { sumBy } from '../../domain/collections/sumBy';
import { throwIfCancelled } from '../../domain/files/transfer';
import { needsProbeToGroup } from '../../domain/import/listedSegments';
import { measureListedEvent, type ListedEvent } from '../../domain/import/listing';
import type { EventSummary } from '../../domain/recording/eventSummary';
import type { LocalTimestamp } from '../../domain/time/localTimestamp';
import { deleteEventsAtom } from '../library/editLibrary';
import { summaryIndexAtom } from '../library/eventSummaries';
import { keyedLockAtom } from '../library/libraryLock';
import type { FootageSource } from '../sources/footageSource';
import type { StoreAccess } from '../storeAccess';
import { detachLostLinks } from './detachLostLinks';
import type { ImportOptions } from './fileAcquirer';
import { importSourceEvent, type ClipCounts } from './importSourceEvent';

type SkippedEvent = {
  key: string;
  startLocalTime: LocalTimestamp;
  /** `empty`: every clip has 0 bytes. `unreadable`: the files are missing or the source cannot read them. */
  reason: 'damaged' | 'empty' | 'encrypted' | 'unreadable';
  /** Set if the damaged clips were kept: the id of an element of `unplayableSummariesAtom`. */
  repairableEventId: string | null;
};

export type ImportOutcome = ClipCounts & { importedEventIds: string[]; skippedEvents: SkippedEvent[] };

export function combineOutcomes(outcomes: readonly (ClipCounts & Partial<ImportOutcome>)[]): ImportOutcome {
  return {
    importedEventIds: [...new Set(outcomes.flatMap((outcome) => outcome.importedEventIds ?? []))],
    skippedEvents: outcomes.flatMap((outcome) => outcome.skippedEvents ?? []),
    damagedClipCount: sumBy(outcomes, (outcome) => outcome.damagedClipCount),
    encryptedClipCount: sumBy(outcomes, (outcome) => outcome.encryptedClipCount),
    unreadableClipCount: sumBy(outcomes, (outcome) => outcome.unreadableClipCount),
  };
}

function describeUnplayableEvent({ id, startLocalTime, sizeBytes }: EventSummary): SkippedEvent {
  const hasData = sizeBytes > 0;
  return {
    key: id,
    startLocalTime,
    reason: hasData ? 'damaged' : 'empty',
    repairableEventId: hasData ? id : null,
  };
}

/**
 * The import pipeline of every listed source. Each source event is committed on its own, so a failure keeps
 * the finished minutes of a Recent drive, and running it again continues.
 */
export async function importListedEvent(
  store: StoreAccess,
  source: FootageSource,
  listedEvent: ListedEvent,
  options: ImportOptions,
): Promise<ImportOutcome> {
  const results: { id: string; counts: ClipCounts }[] = [];
  for (const [index, listed] of listedEvent.entries()) {
    throwIfCancelled(options.signal);
    const precedingSourceId = results.at(-1)?.id ?? null;
    const followsEncryptedClip = (results.at(-1)?.counts.encryptedClipCount ?? 0) > 0;
    const shouldProbeLinks =
      options.shouldProbeLinks || followsEncryptedClip || needsProbeToGroup(listedEvent, index);
    // An import job and the download queue can meet on the same names.
    const result = await store.get(keyedLockAtom)(`import/${listed.id}`, () =>
      importSourceEvent(store, source, listed, precedingSourceId, { ...options, shouldProbeLinks }),
    );
    results.push(result);
  }

  const { findSummary } = store.get(summaryIndexAtom);
  const summaries = [...new Set(results.flatMap(({ id }) => findSummary(id) ?? []))];
  for (const summary of summaries) {
    if (options.mode === 'copy' && summary.storageKind !== 'device')
      await detachLostLinks(store, source, listedEvent, summary);
  }
  const skippedEvents = summaries.filter((summary) => summary.durationMs === 0).map(describeUnplayableEvent);
  const emptyIds = skippedEvents.filter(({ reason }) => reason === 'empty').map(({ key }) => key);
  if (emptyIds.length > 0) await store.set(deleteEventsAtom, emptyIds);

  const outcome = combineOutcomes(results.map(({ counts }) => counts));
  if (summaries.length === 0 && outcome.encryptedClipCount + outcome.unreadableClipCount > 0) {
    const { startLocalTime } = measureListedEvent(listedEvent);
    const reason = outcome.encryptedClipCount > 0 ? 'encrypted' : 'unreadable';
    skippedEvents.push({
      key: results[0]?.id ?? startLocalTime,
      startLocalTime,
      reason,
      repairableEventId: null,
    });
  }
  const importedEventIds = summaries.filter((summary) => summary.durationMs > 0).map((summary) => summary.id);
  return { ...outcome, importedEventIds, skippedEvents };
}
