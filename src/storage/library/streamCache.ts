import { atom } from 'jotai';
import { sumBy } from '../../domain/collections/sumBy';
import type { TransferOptions } from '../../domain/files/fileLocation';
import { getFileName, getParentPath } from '../../domain/files/filePath';
import { StorageError } from '../../domain/files/storageError';
import { throwIfCancelled } from '../../domain/files/transfer';
import { getServices } from '../../services/services';
import { copySourceFile } from '../sources/copySourceFile';
import type { FootageSource } from '../sources/footageSource';
import type { StoreAccess } from '../storeAccess';
import { STREAM_CACHE_DIRECTORY } from './containerPaths';
import { keyedLockAtom } from './libraryLock';

/** About four minutes of a current car's six cameras. */
export const MAX_STREAM_CACHE_BYTES = 1.5e9;

type CachedFile = { cachePath: string; sizeBytes: number };

/** Ordered from the least to the most recently used. The files are deleted at launch. */
const cachedFilesAtom = atom(() => new Map<string, CachedFile>());

function getCacheKey(source: FootageSource, filePath: string): string {
  return `stream/${source.rootId}/${filePath}`;
}

async function evictFiles({ get }: StoreAccess, requiredBytes: number): Promise<void> {
  const cachedFiles = get(cachedFilesAtom);
  let excessBytes =
    sumBy([...cachedFiles.values()], (file) => file.sizeBytes) + requiredBytes - MAX_STREAM_CACHE_BYTES;
  for (const [key, { cachePath, sizeBytes }] of cachedFiles) {
    if (excessBytes <= 0) return;
    cachedFiles.delete(key);
    excessBytes -= sizeBytes;
    await getServices(get).files.deletePath(getParentPath(cachePath));
  }
}

/** Returns the container path of a remote file that was already fetched, else null. */
export function findCachedPath({ get }: StoreAccess, source: FootageSource, filePath: string): string | null {
  return get(cachedFilesAtom).get(getCacheKey(source, filePath))?.cachePath ?? null;
}

/** Returns the container path of a remote file's copy. `knownSizeBytes` saves the request for its size. */
export function fetchToCache(
  store: StoreAccess,
  source: FootageSource,
  filePath: string,
  knownSizeBytes: number | null,
  options: TransferOptions,
): Promise<string> {
  const { device, files } = getServices(store.get);
  const cachedFiles = store.get(cachedFilesAtom);
  const key = getCacheKey(source, filePath);

  async function downloadFile(): Promise<CachedFile> {
    throwIfCancelled(options.signal);
    const sizeBytes = knownSizeBytes ?? (await source.getFileSize(filePath));
    if (sizeBytes === null) throw new StorageError('notFound', `filePath ${filePath} is absent`);
    await evictFiles(store, sizeBytes);
    const cachePath = `${STREAM_CACHE_DIRECTORY}/${device.createRandomId()}/${getFileName(filePath)}`;
    await copySourceFile(files, source, { filePath, sizeBytes }, cachePath, options);
    return { cachePath, sizeBytes };
  }

  return store.get(keyedLockAtom)(key, async () => {
    const knownFile = cachedFiles.get(key);
    const isCurrent =
      knownFile !== undefined && knownFile.sizeBytes === (knownSizeBytes ?? knownFile.sizeBytes);
    const cachedFile = isCurrent ? knownFile : await downloadFile();
    cachedFiles.delete(key);
    cachedFiles.set(key, cachedFile);
    return cachedFile.cachePath;
  });
}
