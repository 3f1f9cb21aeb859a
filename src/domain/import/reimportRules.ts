import { getClipKey, isClipCopied, type Manifest, type StoredClip } from '../recording/manifest';
import type { ListedClip, ListedSourceEvent } from './listing';

export type ImportMode = 'copy' | 'link';

/** `partial`: the source has clips that the library lacks. `linked`: all are there, not all are copied. */
export type ImportStatus = 'new' | 'partial' | 'linked' | 'copied';

export function indexClips(manifest: Manifest | null): Map<string, StoredClip> {
  return new Map(manifest?.clips.map((clip) => [getClipKey(clip), clip]));
}

/** An unprobed clip counts as readable unless it is empty, so that it is never overwritten. */
function isPresumedReadable({ probe, sizeBytes }: StoredClip): boolean {
  return probe === null ? sizeBytes > 0 : probe.status === 'ok';
}

function hasSameLocation(first: StoredClip, second: StoredClip): boolean {
  return (
    first.location.rootId === second.location.rootId && first.location.filePath === second.location.filePath
  );
}

/** Whether the answer of `isDifferentRecording` depends on the probe of `incomingClip`. */
export function canBeDifferentRecording(storedClip: StoredClip, incomingClip: StoredClip): boolean {
  // A linked file that changed in place was still being written when it was listed.
  return (
    storedClip.sizeBytes !== incomingClip.sizeBytes &&
    isPresumedReadable(storedClip) &&
    !hasSameLocation(storedClip, incomingClip)
  );
}

/** Two readable clips with one name and two sizes come from two cars, or from the two passes of a clock change. */
export function isDifferentRecording(storedClip: StoredClip, incomingClip: StoredClip): boolean {
  return canBeDifferentRecording(storedClip, incomingClip) && isPresumedReadable(incomingClip);
}

/** A Saved and a Sentry directory with one name are two events, unless one is a copy of the other. */
export function isDifferentDirectory(manifest: Manifest, { category, clips }: ListedSourceEvent): boolean {
  if (category === null || category === manifest.kind) return false;
  const storedTimestamps = new Set(manifest.clips.map((clip) => clip.segmentTimestamp));
  return !clips.some((clip) => storedTimestamps.has(clip.segmentTimestamp));
}

/** Whether `incomingClip` replaces `storedClip`, which is the same recording and still has its file. */
export function shouldReplaceClip(storedClip: StoredClip, incomingClip: StoredClip): boolean {
  if (isDifferentRecording(storedClip, incomingClip)) return false;
  if (storedClip.probe?.status !== 'ok' && incomingClip.probe?.status === 'ok') return true;
  if (storedClip.sizeBytes === incomingClip.sizeBytes) return !isClipCopied(storedClip);
  if (hasSameLocation(storedClip, incomingClip)) return true;
  // Of two damaged files, the larger one has more to repair.
  return (
    !isPresumedReadable(storedClip) &&
    !storedClip.repairedCopy &&
    incomingClip.sizeBytes > storedClip.sizeBytes
  );
}

/** A listing without sizes is matched by name. */
export function isListedAs(storedClip: StoredClip, listedClip: ListedClip): boolean {
  return listedClip.sizeBytes === null || listedClip.sizeBytes === storedClip.sizeBytes;
}

export function countMatchingClips(manifest: Manifest, listedClips: readonly ListedClip[]): number {
  const storedClips = indexClips(manifest);
  return listedClips.filter((listedClip) => {
    const storedClip = storedClips.get(getClipKey(listedClip));
    return storedClip && isListedAs(storedClip, listedClip);
  }).length;
}

/** Returns the stored recordings with the same names, the one with the most clips in common first. */
export function sortByMatch(manifests: readonly Manifest[], listedClips: readonly ListedClip[]): Manifest[] {
  return [...manifests].sort(
    (first, second) => countMatchingClips(second, listedClips) - countMatchingClips(first, listedClips),
  );
}

export function getImportStatus({ clips }: ListedSourceEvent, manifests: readonly Manifest[]): ImportStatus {
  const [manifest] = sortByMatch(manifests, clips);
  const matchCount = manifest ? countMatchingClips(manifest, clips) : 0;
  if (!manifest || matchCount === 0) return 'new';
  if (matchCount < clips.length) return 'partial';
  return manifest.clips.every(isClipCopied) ? 'copied' : 'linked';
}

export function combineImportStatuses(statuses: readonly ImportStatus[]): ImportStatus {
  if (statuses.every((status) => status === 'new')) return 'new';
  if (statuses.some((status) => status === 'new' || status === 'partial')) return 'partial';
  return statuses.includes('linked') ? 'linked' : 'copied';
}
