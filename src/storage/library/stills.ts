import { atom } from 'jotai';
import type { FileLocation } from '../../domain/files/fileLocation';
import { getFileName } from '../../domain/files/filePath';
import { getServices } from '../../services/services';
import type { StoreAccess } from '../storeAccess';
import { getThumbnailDirectory, STREAM_CACHE_DIRECTORY } from './containerPaths';
import { summaryIndexAtom } from './eventSummaries';
import { keyedLockAtom, runWithLibraryLock } from './libraryLock';
import { requiresDownload, resolveUri } from './mediaAccess';

export type StillRequest = {
  sourceEventId: string;
  clip: { location: FileLocation; sizeBytes: number };
  clipTimeMs: number;
  maxWidth: number;
};

export async function findExistingUri({ get }: StoreAccess, path: string): Promise<string | null> {
  const { files } = getServices(get);
  return (await files.getFileSize(path)) ? files.getUri(path) : null;
}

/** Resolves to the path of a temporary JPEG file, or to null if the clip is unreachable, remote or undecodable. */
export function extractTemporaryFrame(
  store: StoreAccess,
  { clip, clipTimeMs, maxWidth }: Omit<StillRequest, 'sourceEventId'>,
  signal: AbortSignal,
): Promise<string | null> {
  const { device, frameExtractor } = getServices(store.get);
  // Requests wait here, not in the extractor, so that one whose view is unmounted is skipped.
  const extraction = store.get(keyedLockAtom)('frameExtractor', async () => {
    if (signal.aborted || requiresDownload(store, clip.location)) return null;
    const outputPath = `${STREAM_CACHE_DIRECTORY}/${device.createRandomId()}.jpg`;
    const media = { uri: await resolveUri(store, clip.location) };
    await frameExtractor.extractFrame({ media, clipTimeMs, maxWidth, outputPath });
    return outputPath;
  });
  return extraction.catch(() => null);
}

/** Resolves to the uri of `outputPath`, which is extracted unless it exists, or to null. */
export function loadStillAt(
  store: StoreAccess,
  request: StillRequest,
  outputPath: string,
  signal: AbortSignal,
): Promise<string | null> {
  const { files } = getServices(store.get);
  return store.get(keyedLockAtom)(`still/${outputPath}`, async () => {
    const cachedUri = await findExistingUri(store, outputPath);
    const temporaryPath = cachedUri ? null : await extractTemporaryFrame(store, request, signal);
    if (!temporaryPath) return cachedUri;
    return runWithLibraryLock(store, async () => {
      const isEventDeleted = !store.get(summaryIndexAtom).findSummary(request.sourceEventId);
      await (isEventDeleted ? files.deletePath(temporaryPath) : files.moveFile(temporaryPath, outputPath));
      return isEventDeleted ? null : files.getUri(outputPath);
    });
  });
}

/**
 * Resolves to the uri of a cached JPEG file. It resolves to null, and never rejects, if the clip is
 * unreachable, cannot be decoded, or would have to be downloaded.
 */
export const loadStillAtom = atom(
  null,
  (get, set, request: StillRequest, signal: AbortSignal): Promise<string | null> => {
    const { sourceEventId, clip, clipTimeMs, maxWidth } = request;
    const nameParts = [getFileName(clip.location.filePath), clip.sizeBytes, Math.round(clipTimeMs), maxWidth];
    const outputPath = `${getThumbnailDirectory(sourceEventId)}/${nameParts.join('-')}.jpg`;
    return loadStillAt({ get, set }, request, outputPath, signal).catch(() => null);
  },
);
