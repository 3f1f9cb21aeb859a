import type { EventSummary } from '../../src/domain/recording/eventSummary';

/** An event of one segment. Store it with `store.set(summaryRecords.saveRecordsAtom, [summary])`. */
export function buildEventSummary(overrides: Partial<EventSummary> = {}): EventSummary {
  const { startLocalTime = '2026-11-15T09:00:00', durationMs = 60_000, sizeBytes = 1_000_000 } = overrides;
  const id = overrides.id ?? `event-${startLocalTime.replace(/\D/g, '')}`;
  return {
    id,
    kind: 'saved',
    mergedFrom: [id],
    startLocalTime,
    durationMs,
    isDurationEstimated: false,
    lastSegmentLocalTime: startLocalTime,
    lastSegmentDurationMs: durationMs,
    sizeBytes,
    copiedBytes: (overrides.storageKind ?? 'device') === 'device' ? sizeBytes : 0,
    storageKind: 'device',
    cameraCount: 6,
    city: null,
    street: null,
    lat: null,
    lon: null,
    reason: null,
    triggerCamera: null,
    triggerLocalTime: null,
    ...overrides,
  };
}
