import { atom } from 'jotai';
import type { FileLocation } from '../../domain/files/fileLocation';
import { getFileName } from '../../domain/files/filePath';
import { getServices } from '../../services/services';
import type { StoreAccess } from '../storeAccess';
import { getThumbnailDirectory, STILL_STAGING_PATH } from './containerPaths';
import { summariesBySourceIdAtom } from './eventSummaries';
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

/** Writes the frame to `outputPath` and returns its uri, or null if that is impossible now. */
export function extractStill(
  store: StoreAccess,
  { sourceEventId, clip, clipTimeMs, maxWidth }: StillRequest,
  outputPath: string,
  signal: AbortSignal,
): Promise<string | null> {
  const { files, frameExtractor } = getServices(store.get);
  // Requests wait here, not in the extractor, so that one whose view has gone costs nothing.
  const extraction = store.get(keyedLockAtom)('still', async () => {
    const cachedUri = await findExistingUri(store, outputPath);
    if (cachedUri || signal.aborted || requiresDownload(store, clip.location)) return cachedUri;
    const media = { uri: await resolveUri(store, clip.location) };
    await frameExtractor.extractFrame({ media, clipTimeMs, maxWidth, outputPath: STILL_STAGING_PATH });
    return runWithLibraryLock(store, async () => {
      const isEventDeleted = !store.get(summariesBySourceIdAtom).has(sourceEventId);
      if (isEventDeleted) return null;
      await files.moveFile(STILL_STAGING_PATH, outputPath);
      return files.getUri(outputPath);
    });
  });
  return extraction.catch(() => null);
}

/**
 * Resolves to the uri of a cached JPEG file. It resolves to null, and never rejects, if the clip is
 * unreachable, cannot be decoded, or would have to be downloaded.
 */
export const loadStillAtom = atom(
  null,
  async (get, set, request: StillRequest, signal: AbortSignal): Promise<string | null> => {
    const { sourceEventId, clip, clipTimeMs, maxWidth } = request;
    const fileName = `${getFileName(clip.location.filePath)}-${clip.sizeBytes}-${Math.round(clipTimeMs)}-${maxWidth}.jpg`;
    const outputPath = `${getThumbnailDirectory(sourceEventId)}/${fileName}`;
    const cachedUri = await findExistingUri({ get, set }, outputPath).catch(() => null);
    return cachedUri ?? extractStill({ get, set }, request, outputPath, signal);
  },
);
