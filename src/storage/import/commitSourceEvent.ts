import { CONTAINER_ROOT_ID } from '../../domain/files/fileLocation';
import { getFileName } from '../../domain/files/filePath';
import { indexClips } from '../../domain/import/reimportRules';
import { getClipKey, isClipCopied, type Manifest, type StoredClip } from '../../domain/recording/manifest';
import { getServices } from '../../services/services';
import { getEventDirectory, listCacheDirectories } from '../library/containerPaths';
import { runWithLibraryLock } from '../library/libraryLock';
import { readManifest } from '../library/manifests';
import { storeSourceEvent, type FileMove } from '../library/pendingChanges';
import type { StoreAccess } from '../storeAccess';

/** What an import adds to a source event. Its container paths are staged files, and `clips` can be empty. */
export type SourceEventAddition = Manifest & {
  /** It omits what was already stored, so it is discarded if the user has deleted the source event since. */
  isIncremental?: boolean;
};

/** Adds `addition` to the stored source event with its id, or creates that. */
export function commitSourceEvent(
  store: StoreAccess,
  { isIncremental = false, ...addition }: SourceEventAddition,
  precedingSourceId: string | null,
): Promise<void> {
  const { files } = getServices(store.get);
  const eventDirectory = getEventDirectory(addition.id);
  const moves: FileMove[] = [];

  /** A file keeps its name. It gets a subdirectory if another file has that name, so that none is overwritten. */
  async function planMove(stagedPath: string): Promise<string> {
    const fileName = getFileName(stagedPath);
    const sizeBytes = await files.getFileSize(stagedPath);
    const existingBytes = await files.getFileSize(`${eventDirectory}/${fileName}`);
    const isNameTaken = existingBytes !== null && existingBytes !== sizeBytes;
    const destinationPath = `${eventDirectory}/${isNameTaken ? `${sizeBytes}/` : ''}${fileName}`;
    moves.push({ sourcePath: stagedPath, destinationPath });
    return destinationPath;
  }

  async function planClipMove(clip: StoredClip): Promise<StoredClip> {
    if (!isClipCopied(clip)) return clip;
    return {
      ...clip,
      location: { rootId: CONTAINER_ROOT_ID, filePath: await planMove(clip.location.filePath) },
    };
  }

  return runWithLibraryLock(store, async () => {
    const stored = readManifest(store.get, addition.id);
    if (isIncremental && !stored) return;
    const clipsByKey = indexClips(stored);
    for (const clip of addition.clips) clipsByKey.set(getClipKey(clip), await planClipMove(clip));
    if (clipsByKey.size === 0) return;
    const { eventJsonPath, thumbnailPath } = addition;
    const manifest: Manifest = {
      ...addition,
      origin: stored?.origin ?? addition.origin,
      info: addition.info ?? stored?.info ?? null,
      eventJsonPath: eventJsonPath ? await planMove(eventJsonPath) : (stored?.eventJsonPath ?? null),
      thumbnailPath: thumbnailPath ? await planMove(thumbnailPath) : (stored?.thumbnailPath ?? null),
      clips: [...clipsByKey.values()],
    };
    const storedClips = indexClips(stored);
    const hasOtherContent = addition.clips.some(
      (clip) => storedClips.get(getClipKey(clip))?.sizeBytes !== clip.sizeBytes,
    );
    if (stored && hasOtherContent) {
      for (const directory of listCacheDirectories(addition.id)) await files.deletePath(directory);
    }
    await storeSourceEvent(store, manifest, moves, precedingSourceId);
  });
}
