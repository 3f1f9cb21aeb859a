import { throwIfCancelled } from '../../domain/files/transfer';
import type { ListedSourceEvent } from '../../domain/import/listing';
import {
  canBeDifferentRecording,
  indexClips,
  isDifferentDirectory,
  isDifferentRecording,
  sortByMatch,
} from '../../domain/import/reimportRules';
import { getClipKey, type Manifest, type StoredClip } from '../../domain/recording/manifest';
import { createVariantId } from '../../domain/recording/sourceEventId';
import { getRootKind } from '../../domain/recording/sourceRootId';
import { readManifestsByBaseId } from '../library/manifests';
import { prepareLinkedClips } from '../library/probeStoredClips';
import type { StoreAccess } from '../storeAccess';
import type { FileAcquirer } from './fileAcquirer';

type Target = { id: string; stored: Manifest | null };

type ClipPair = { storedClip: StoredClip; linkedClip: StoredClip };

function listSizeConflicts(manifest: Manifest, linkedClips: readonly StoredClip[]): ClipPair[] {
  const storedClips = indexClips(manifest);
  return linkedClips.flatMap((linkedClip) => {
    const storedClip = storedClips.get(getClipKey(linkedClip));
    return storedClip && canBeDifferentRecording(storedClip, linkedClip) ? [{ storedClip, linkedClip }] : [];
  });
}

/** An unprobed link can be a damaged copy of the incoming clip. It stays unprobed if its drive is absent. */
async function probeConflictingLinks(
  store: StoreAccess,
  manifest: Manifest,
  linkedClips: readonly StoredClip[],
  signal: AbortSignal,
): Promise<void> {
  const unprobedClips = listSizeConflicts(manifest, linkedClips)
    .map(({ storedClip }) => storedClip)
    .filter(({ probe, location }) => probe === null && getRootKind(location.rootId) === 'drive')
    .map(({ location, sizeBytes }) => ({ location, sizeBytes, isProbed: false }));
  await prepareLinkedClips(store, manifest.id, unprobedClips, { signal, onProgress: () => undefined }).catch(
    () => throwIfCancelled(signal),
  );
}

async function findConflictingClip(
  acquirer: FileAcquirer,
  manifest: Manifest,
  linkedClips: readonly StoredClip[],
): Promise<StoredClip | undefined> {
  for (const { storedClip, linkedClip } of listSizeConflicts(manifest, linkedClips)) {
    const clip = await acquirer.acquireClip(linkedClip);
    if (clip && isDifferentRecording(storedClip, clip)) return clip;
  }
  return undefined;
}

/** Finds the stored source event that is the same recording, or an id that no other recording has. */
export async function chooseTarget(
  store: StoreAccess,
  acquirer: FileAcquirer,
  listed: ListedSourceEvent,
  linkedClips: readonly StoredClip[],
  signal: AbortSignal,
): Promise<Target> {
  for (const manifest of readManifestsByBaseId(store.get, listed.id))
    await probeConflictingLinks(store, manifest, linkedClips, signal);

  const manifests = readManifestsByBaseId(store.get, listed.id);
  let conflictingBytes = 0;
  for (const manifest of sortByMatch(manifests, listed.clips)) {
    const conflictingClip = isDifferentDirectory(manifest, listed)
      ? linkedClips[0]
      : await findConflictingClip(acquirer, manifest, linkedClips);
    if (!conflictingClip) return { id: manifest.id, stored: manifest };
    conflictingBytes = conflictingClip.sizeBytes;
  }
  let { id } = listed;
  while (manifests.some((manifest) => manifest.id === id)) id = createVariantId(id, conflictingBytes);
  return { id, stored: null };
}
