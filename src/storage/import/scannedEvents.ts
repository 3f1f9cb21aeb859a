import type { Getter } from 'jotai';
import { combineImportStatuses, getImportStatus, type ImportStatus } from '../../domain/import/reimportRules';
import type { EventSummary } from '../../domain/recording/eventSummary';
import { throttledIndexAtom } from '../library/eventSummaries';
import { readManifests } from '../library/manifests';
import type { FoundEvent } from './scanSource';

export type ScannedEvent = FoundEvent & { importStatus: ImportStatus };

// A manifest changes only together with its summary, so a status holds while the summaries are the same objects.
const memos = new WeakMap<FoundEvent, { summaries: EventSummary[]; scannedEvent: ScannedEvent }>();

/** Adds the current import status. An unchanged event keeps its identity, so its row does not render again. */
export function toScannedEvent(get: Getter, event: FoundEvent): ScannedEvent {
  const { findSummary, listRecordingIds } = get(throttledIndexAtom);
  const summaries = event.listedEvent
    .flatMap(({ id }) => listRecordingIds(id))
    .flatMap((id) => findSummary(id) ?? []);
  const memo = memos.get(event);
  if (
    memo?.summaries.length === summaries.length &&
    memo.summaries.every((summary, index) => summary === summaries[index])
  ) {
    return memo.scannedEvent;
  }
  const isInLibrary = ({ id }: { id: string }): boolean => {
    const summary = findSummary(id);
    return summary !== undefined && !event.summariesWithoutFootage.includes(summary);
  };
  const statuses = event.listedEvent.map((listed) =>
    getImportStatus(listed, readManifests(get, listRecordingIds(listed.id)).filter(isInLibrary)),
  );
  const scannedEvent = { ...event, importStatus: combineImportStatuses(statuses) };
  memos.set(event, { summaries, scannedEvent });
  return scannedEvent;
}
