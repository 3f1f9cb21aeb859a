import { atom } from 'jotai';
import { getFileName } from '../../domain/files/filePath';
import { StorageError } from '../../domain/files/storageError';
import { getClipKey, type StoredClip } from '../../domain/recording/manifest';
import { getServices } from '../../services/services';
import { getEventDirectory, listCacheDirectories } from './containerPaths';
import { runWithLibraryLock } from './libraryLock';
import { readManifest } from './manifests';
import { probeUri } from './mediaAccess';
import { storeSourceEvent } from './pendingChanges';

export type ClipReference = Pick<StoredClip, 'segmentTimestamp' | 'camera'> & { sourceEventId: string };

/**
 * Moves the container file `repairedPath` into the event, where it plays instead of the damaged clip. The
 * original stays untouched. An event without a readable clip joins the library.
 */
export const attachRepairedClipAtom = atom(null, (get, set, reference: ClipReference, repairedPath: string) =>
  runWithLibraryLock({ get, set }, async () => {
    const { files } = getServices(get);
    const { sourceEventId } = reference;
    const manifest = readManifest(get, sourceEventId);
    const damagedClip = manifest?.clips.find((clip) => getClipKey(clip) === getClipKey(reference));
    if (!manifest || damagedClip?.probe?.status !== 'damaged') {
      throw new StorageError('notFound', `reference ${JSON.stringify(reference)} names no damaged clip`);
    }
    const probe = await probeUri(files, files.getUri(repairedPath));
    if (probe.status !== 'ok') {
      throw new StorageError('inputOutput', `repairedPath ${repairedPath} has the status ${probe.status}`);
    }
    const sizeBytes = (await files.getFileSize(repairedPath)) ?? 0;
    const fileName = getFileName(damagedClip.location.filePath).replace(/\.mp4$/i, '-repaired.mp4');
    const filePath = `${getEventDirectory(sourceEventId)}/${fileName}`;
    const clips = manifest.clips.map((clip) =>
      clip === damagedClip ? { ...clip, repairedCopy: { filePath, sizeBytes, probe } } : clip,
    );
    for (const directory of listCacheDirectories(sourceEventId)) await files.deletePath(directory);
    await storeSourceEvent({ get, set }, { ...manifest, clips }, [
      { sourcePath: repairedPath, destinationPath: filePath },
    ]);
  }),
);
