import type { TransferOptions } from '../../domain/files/fileLocation';
import { throwIfCancelled } from '../../domain/files/transfer';
import type { EventSummary } from '../../domain/recording/eventSummary';
import type { StoredClip } from '../../domain/recording/manifest';
import { readNeighborFormat, type NeighborFormat } from '../../domain/repair/readNeighborFormat';
import { toLocalMs } from '../../domain/time/localTimestamp';
import { getServices } from '../../services/services';
import { eventSummariesAtom } from '../library/eventSummaries';
import { readEventManifests } from '../library/manifests';
import { probeUri, requiresDownload, resolveUri } from '../library/mediaAccess';
import type { StoreAccess } from '../storeAccess';

/** An older clip may come from another car or firmware, and its parameter sets would give a corrupt picture. */
const MAX_NEIGHBOR_DISTANCE_MS = 24 * 3_600_000;
const MAX_ATTEMPT_COUNT = 3;

/** Cars with four and with six cameras encode differently, and one library can hold the footage of both. */
function hasPillarCameras(clips: readonly StoredClip[]): boolean {
  return clips.some(({ camera }) => camera === 'leftPillar' || camera === 'rightPillar');
}

/** Returns the same camera's other clips, nearest first: the event's own, then those of other events. */
function listNeighbors(store: StoreAccess, summary: EventSummary, damagedClip: StoredClip): StoredClip[] {
  const getDistanceMs = (timestamp: string): number =>
    Math.abs(toLocalMs(timestamp) - toLocalMs(damagedClip.segmentTimestamp));
  const readClips = (listedSummary: EventSummary): StoredClip[] =>
    readEventManifests(store.get, listedSummary).flatMap((manifest) => manifest.clips);
  const selectNeighbors = (clips: StoredClip[]): StoredClip[] =>
    clips
      .filter(({ camera, probe }) => camera === damagedClip.camera && (probe?.status ?? 'ok') === 'ok')
      .sort(
        (first, second) => getDistanceMs(first.segmentTimestamp) - getDistanceMs(second.segmentTimestamp),
      );

  const ownClips = readClips(summary);
  const otherClips = store
    .get(eventSummariesAtom)
    .filter(({ id, kind }) => id !== summary.id && kind !== 'imported')
    .filter(({ lastSegmentLocalTime }) => getDistanceMs(lastSegmentLocalTime) <= MAX_NEIGHBOR_DISTANCE_MS)
    .map(readClips)
    .filter((clips) => hasPillarCameras(clips) === hasPillarCameras(ownClips))
    .flat();
  return [
    ...selectNeighbors(ownClips),
    ...selectNeighbors(otherClips).filter((clip) => !requiresDownload(store, clip.location)),
  ];
}

async function readClipFormat(
  store: StoreAccess,
  clip: StoredClip,
  options: TransferOptions,
): Promise<NeighborFormat | null> {
  const { files } = getServices(store.get);
  const uri = await resolveUri(store, clip.location, clip.sizeBytes, options);
  const probe = clip.probe ?? (await probeUri(files, uri));
  return probe.status === 'ok' ? readNeighborFormat(() => files.openByteSource(uri), probe.frameRate) : null;
}

/** Returns null if no neighbor can be read. Rejects only if `options.signal` aborts. */
export async function findNeighborFormat(
  store: StoreAccess,
  summary: EventSummary,
  damagedClip: StoredClip,
  options: TransferOptions,
): Promise<NeighborFormat | null> {
  for (const clip of listNeighbors(store, summary, damagedClip).slice(0, MAX_ATTEMPT_COUNT)) {
    const format = await readClipFormat(store, clip, options).catch(() => null);
    throwIfCancelled(options.signal);
    if (format) return format;
  }
  return null;
}
