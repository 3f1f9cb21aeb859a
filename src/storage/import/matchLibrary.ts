import type { FileLocation } from '../../domain/files/fileLocation';
import type { ListedEvent, ListedSourceEvent } from '../../domain/import/listing';
import { countMatchingClips, isListedAs, sortByMatch } from '../../domain/import/reimportRules';
import type { EventSummary } from '../../domain/recording/eventSummary';
import { getClipKey, isClipCopied, type Manifest, type StoredClip } from '../../domain/recording/manifest';
import { getRootKind } from '../../domain/recording/sourceRootId';
import { summaryIndexAtom } from '../library/eventSummaries';
import { hasContainerCopy } from '../library/findAbsentFiles';
import { runWithLibraryLock } from '../library/libraryLock';
import { readManifest, readManifestsByBaseId } from '../library/manifests';
import { storeSourceEvent } from '../library/pendingChanges';
import type { FootageSource } from '../sources/footageSource';
import { getSource } from '../sources/getSource';
import type { StoreAccess } from '../storeAccess';

/** Resolves to the summaries of the matching events whose copied footage is missing. */
export type MatchLibrary = (listedEvent: ListedEvent) => Promise<EventSummary[]>;

/** For one scan. A link whose file is unreachable is moved to the listed file of the same name and size. */
export function createLibraryMatcher(store: StoreAccess, source: FootageSource): MatchLibrary {
  const connectionsByRootId = new Map([[source.rootId, Promise.resolve()]]);

  async function isReachable({ rootId, filePath }: FileLocation): Promise<boolean> {
    try {
      const linkedSource = getSource(store, rootId);
      if (!connectionsByRootId.has(rootId)) connectionsByRootId.set(rootId, linkedSource.connect());
      await connectionsByRootId.get(rootId);
      // A connected hub is trusted: checking a file takes a request.
      return linkedSource.kind === 'hub' || (await linkedSource.getFileSize(filePath)) !== null;
    } catch {
      return false;
    }
  }

  async function relinkClips(manifest: Manifest, listed: ListedSourceEvent): Promise<void> {
    const listedClips = new Map(listed.clips.map((clip) => [getClipKey(clip), clip]));
    const newLocations = new Map<string, FileLocation>();
    for (const clip of manifest.clips) {
      const { rootId, filePath } = clip.location;
      const listedClip = listedClips.get(getClipKey(clip));
      if (!listedClip || !isListedAs(clip, listedClip) || getRootKind(rootId) !== source.kind) continue;
      const isCurrent = rootId === source.rootId && filePath === listedClip.filePath;
      if (isCurrent || (await isReachable(clip.location))) continue;
      newLocations.set(getClipKey(clip), { rootId: source.rootId, filePath: listedClip.filePath });
    }
    if (newLocations.size === 0) return;
    const relinkClip = (clip: StoredClip): StoredClip =>
      isClipCopied(clip) ? clip : { ...clip, location: newLocations.get(getClipKey(clip)) ?? clip.location };
    await runWithLibraryLock(store, async () => {
      const current = readManifest(store.get, manifest.id);
      if (current) await storeSourceEvent(store, { ...current, clips: current.clips.map(relinkClip) }, []);
    });
  }

  return async (listedEvent) => {
    const idsWithoutFootage: string[] = [];
    for (const listed of listedEvent) {
      const [manifest] = sortByMatch(readManifestsByBaseId(store.get, listed.id), listed.clips);
      if (!manifest || countMatchingClips(manifest, listed.clips) === 0) continue;
      await relinkClips(manifest, listed);
      const copiedClip = manifest.clips.find((clip) => isClipCopied(clip) && clip.sizeBytes > 0);
      if (copiedClip && !(await hasContainerCopy(store, copiedClip))) idsWithoutFootage.push(manifest.id);
    }
    return idsWithoutFootage.flatMap((id) => store.get(summaryIndexAtom).findSummary(id) ?? []);
  };
}
