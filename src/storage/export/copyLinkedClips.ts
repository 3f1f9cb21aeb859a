import { getLocationKey, CONTAINER_ROOT_ID, type FileLocation } from '../../domain/files/fileLocation';
import { getFileName } from '../../domain/files/filePath';
import { StorageError } from '../../domain/files/storageError';
import { getStorageErrorCode } from '../../domain/files/transfer';
import type { TimelineClip } from '../../domain/recording/eventTimeline';
import { getServices } from '../../services/services';
import { copyToContainerAtom } from '../library/mediaAccess';
import type { StoreAccess } from '../storeAccess';

type CopyOptions = { directory: string; signal: AbortSignal; onProgress: (progressFraction: number) => void };

/** Systems report a drive that is unplugged during a read as a missing file or an I/O error. */
function throwCopyError(error: unknown): never {
  const code = getStorageErrorCode(error);
  if (code === 'diskFull' || code === 'cancelled') throw error;
  throw new StorageError('sourceUnavailable', `copy of a linked clip failed with code ${code}`, {
    cause: error,
  });
}

/**
 * Copies `clips` into `directory`, because a locked phone can lose access to their source. Copies of an
 * earlier run are kept. Returns the function that gives the container uri of any clip.
 */
export async function copyLinkedClips(
  { get, set }: StoreAccess,
  clips: readonly TimelineClip[],
  { directory, signal, onProgress }: CopyOptions,
): Promise<(location: FileLocation) => string> {
  const { files } = getServices(get);
  const pathsByLocationKey = new Map<string, string>();
  for (const [index, { location, sizeBytes }] of clips.entries()) {
    const copyPath = `${directory}/${index}-${getFileName(location.filePath)}`;
    pathsByLocationKey.set(getLocationKey(location), copyPath);
    if ((await files.getFileSize(copyPath)) !== null) continue;
    const partialPath = `${directory}/partial`;
    await set(copyToContainerAtom, location, partialPath, {
      signal,
      onProgress: (copiedBytes) =>
        onProgress((index + Math.min(1, copiedBytes / Math.max(1, sizeBytes))) / clips.length),
    }).catch(throwCopyError);
    await files.moveFile(partialPath, copyPath);
  }

  return (location) => {
    const path =
      location.rootId === CONTAINER_ROOT_ID
        ? location.filePath
        : pathsByLocationKey.get(getLocationKey(location));
    if (path === undefined) throw new Error(`filePath ${location.filePath} was not copied`);
    return files.getUri(path);
  };
}
