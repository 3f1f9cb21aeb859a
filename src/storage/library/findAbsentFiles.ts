import { getLocationKey, CONTAINER_ROOT_ID, type FileLocation } from '../../domain/files/fileLocation';
import { getPlayedFile, isClipCopied, type StoredClip } from '../../domain/recording/manifest';
import { getServices } from '../../services/services';
import { getSource } from '../sources/getSource';
import type { StoreAccess } from '../storeAccess';

/** A restored phone has the records but not the files, which are excluded from backups. */
export async function hasContainerCopy({ get }: StoreAccess, clip: StoredClip): Promise<boolean> {
  return (
    isClipCopied(clip) &&
    (await getServices(get).files.getFileSize(clip.location.filePath)) === clip.sizeBytes
  );
}

async function isFileAbsent(
  store: StoreAccess,
  { rootId, filePath }: FileLocation,
  sizeBytes: number,
): Promise<boolean> {
  if (rootId === CONTAINER_ROOT_ID)
    return (await getServices(store.get).files.getFileSize(filePath)) !== sizeBytes;
  const source = getSource(store, rootId);
  // Checking a hub takes one request per file, so a remote file is found absent only when it is fetched.
  return source.getLocalUri !== null && (await source.getFileSize(filePath)) !== sizeBytes;
}

/** Returns the location keys of the files that play for `clips` and are missing or have another size. */
export async function findAbsentFiles(store: StoreAccess, clips: readonly StoredClip[]): Promise<string[]> {
  const absentKeys: string[] = [];
  for (const { location, sizeBytes } of clips.map(getPlayedFile)) {
    if (await isFileAbsent(store, location, sizeBytes)) absentKeys.push(getLocationKey(location));
  }
  return absentKeys;
}
