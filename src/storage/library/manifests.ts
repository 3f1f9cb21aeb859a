import type { Getter } from 'jotai';
import { z } from 'zod';
import type { EventSummary } from '../../domain/recording/eventSummary';
import { manifestSchema, type Manifest } from '../../domain/recording/manifest';
import { getServices } from '../../services/services';
import { readRecord, removeRecord, writeRecord, type ReadResult } from '../records/recordFormat';
import { summaryIndexAtom } from './eventSummaries';

// Not a record collection, which would keep every manifest that was ever read in memory. Each write is
// followed by a write of the event's summary, and that notifies the atoms.
const MANIFEST_FORMAT = { name: 'eventManifest', schema: z.compile(manifestSchema) };

function getManifestKey(sourceEventId: string): string {
  return `${MANIFEST_FORMAT.name}/${sourceEventId}`;
}

export function readManifestResult(get: Getter, sourceEventId: string): ReadResult<Manifest> {
  return readRecord(getServices(get).keyValueStore, MANIFEST_FORMAT, getManifestKey(sourceEventId));
}

/** Returns null if the record is absent or corrupt. */
export function readManifest(get: Getter, sourceEventId: string): Manifest | null {
  const result = readManifestResult(get, sourceEventId);
  return result.status === 'ok' ? result.value : null;
}

/** Leaves out the absent and corrupt ones. */
export function readManifests(get: Getter, sourceEventIds: readonly string[]): Manifest[] {
  return sourceEventIds.map((id) => readManifest(get, id)).filter((manifest) => manifest !== null);
}

/** Returns the event's source events in order, without those whose record is corrupt. */
export function readEventManifests(get: Getter, summary: EventSummary): Manifest[] {
  return readManifests(get, summary.mergedFrom);
}

/** Returns every stored recording whose names give `baseId`. */
export function readManifestsByBaseId(get: Getter, baseId: string): Manifest[] {
  return readManifests(get, get(summaryIndexAtom).listRecordingIds(baseId));
}

export function writeManifest(get: Getter, manifest: Manifest): void {
  writeRecord(getServices(get).keyValueStore, MANIFEST_FORMAT, getManifestKey(manifest.id), manifest);
}

export function removeManifest(get: Getter, sourceEventId: string): void {
  removeRecord(getServices(get).keyValueStore, MANIFEST_FORMAT, getManifestKey(sourceEventId));
}
