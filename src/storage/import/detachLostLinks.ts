import { CONTAINER_ROOT_ID } from '../../domain/files/fileLocation';
import { getFileName } from '../../domain/files/filePath';
import type { ListedEvent } from '../../domain/import/listing';
import type { EventSummary } from '../../domain/recording/eventSummary';
import { getReadableProbe, isClipCopied, type StoredClip } from '../../domain/recording/manifest';
import { getEventDirectory } from '../library/containerPaths';
import { runWithLibraryLock } from '../library/libraryLock';
import { readEventManifests } from '../library/manifests';
import { storeSourceEvent } from '../library/pendingChanges';
import type { FootageSource } from '../sources/footageSource';
import type { StoreAccess } from '../storeAccess';

/** Returns a clip without a file: it shows "No video", and an import that finds the file replaces it. */
function detachClip(sourceEventId: string, clip: StoredClip): StoredClip {
  const filePath = `${getEventDirectory(sourceEventId)}/${getFileName(clip.location.filePath)}`;
  return {
    ...clip,
    location: { rootId: CONTAINER_ROOT_ID, filePath },
    sizeBytes: 0,
    probe: { status: 'damaged' },
  };
}

/**
 * Runs after `copiedEvent` was copied into the event of `summary`. A link whose file is missing, is
 * encrypted or cannot be read would otherwise keep the whole event from opening without `source`.
 */
export async function detachLostLinks(
  store: StoreAccess,
  source: FootageSource,
  copiedEvent: ListedEvent,
  summary: EventSummary,
): Promise<void> {
  const storedClips = readEventManifests(store.get, summary).flatMap((manifest) => manifest.clips);
  if (!storedClips.some((clip) => isClipCopied(clip) && getReadableProbe(clip))) return;

  const attemptedPaths = new Set(copiedEvent.flatMap(({ clips }) => clips.map((clip) => clip.filePath)));
  const lostPaths = new Set<string>();
  for (const { location } of storedClips) {
    if (location.rootId !== source.rootId) continue;
    const { filePath } = location;
    if (attemptedPaths.has(filePath) || (await source.getFileSize(filePath)) === null)
      lostPaths.add(filePath);
  }
  if (lostPaths.size === 0) return;
  // Rejects if the whole source is gone, which loses no link.
  await source.connect();

  const isLost = ({ location }: StoredClip): boolean =>
    location.rootId === source.rootId && lostPaths.has(location.filePath);
  await runWithLibraryLock(store, async () => {
    for (const manifest of readEventManifests(store.get, summary)) {
      if (!manifest.clips.some(isLost)) continue;
      const clips = manifest.clips.map((clip) => (isLost(clip) ? detachClip(manifest.id, clip) : clip));
      await storeSourceEvent(store, { ...manifest, clips }, []);
    }
  });
}
