import { atom, type Atom } from 'jotai';
import type { StorageErrorCode } from '../../domain/files/storageError';
import { getStorageErrorCode } from '../../domain/files/transfer';
import { getServices } from '../../services/services';
import { combineOutcomes, type ImportOutcome } from '../import/importListedEvent';
import type { FoundEvent } from '../import/scanSource';
import { keyedLockAtom } from '../library/libraryLock';
import type { StoreAccess } from '../storeAccess';
import {
  downloadRecords,
  getStagingDirectory,
  isQueuePausedAtom,
  queuedDownloadsAtom,
  queuedKeysAtom,
  type QueuedDownload,
} from './downloadRecords';
import { runDownload, type DownloadProgress } from './runDownload';

/** These concern every download from the same hub, which are not tried one by one. */
const SHARED_ERROR_CODES: readonly StorageErrorCode[] = ['sourceUnavailable', 'accessDenied', 'diskFull'];

export type DownloadQueue = {
  downloads: readonly QueuedDownload[];
  isPaused: boolean;
  /** `progress` is null until the first bytes arrive. */
  active: { downloadId: string; progress: DownloadProgress | null } | null;
  /** The downloads that wait for a retry. A relaunch retries them all. */
  errorCodesById: ReadonlyMap<string, StorageErrorCode>;
  /** What has finished since the outcome was last dismissed. */
  outcome: ImportOutcome | null;
};

const activeAtom = atom<(NonNullable<DownloadQueue['active']> & { controller: AbortController }) | null>(
  null,
);
const errorCodesAtom = atom<DownloadQueue['errorCodesById']>(new Map());
const outcomeAtom = atom<ImportOutcome | null>(null);

export const downloadQueueAtom: Atom<DownloadQueue> = atom((get) => ({
  downloads: get(queuedDownloadsAtom),
  isPaused: get(isQueuePausedAtom),
  active: get(activeAtom),
  errorCodesById: get(errorCodesAtom),
  outcome: get(outcomeAtom),
}));

function findNextDownload({ get }: StoreAccess): QueuedDownload | undefined {
  return get(isQueuePausedAtom)
    ? undefined
    : get(queuedDownloadsAtom).find(({ id }) => !get(errorCodesAtom).has(id));
}

function recordFailure(
  { get, set }: StoreAccess,
  download: QueuedDownload,
  errorCode: StorageErrorCode,
): void {
  const failedDownloads = SHARED_ERROR_CODES.includes(errorCode)
    ? get(queuedDownloadsAtom).filter(({ rootId }) => rootId === download.rootId)
    : [download];
  set(
    errorCodesAtom,
    new Map([...get(errorCodesAtom), ...failedDownloads.map(({ id }) => [id, errorCode] as const)]),
  );
}

async function attemptDownload(store: StoreAccess, download: QueuedDownload): Promise<void> {
  const { get, set } = store;
  const controller = new AbortController();
  const showProgress = (progress: DownloadProgress | null): void =>
    set(activeAtom, { downloadId: download.id, progress, controller });
  showProgress(null);
  try {
    const outcome = await runDownload(store, download, controller.signal, showProgress);
    await getServices(get).files.deletePath(getStagingDirectory(download.id));
    set(downloadRecords.deleteRecordsAtom, [download.id]);
    set(outcomeAtom, combineOutcomes([get(outcomeAtom) ?? combineOutcomes([]), outcome]));
  } catch (error) {
    if (!controller.signal.aborted) recordFailure(store, download, getStorageErrorCode(error));
  } finally {
    set(activeAtom, null);
  }
}

/** Runs `task` while no download is writing to the staging directory. */
export function runBetweenDownloads({ get }: StoreAccess, task: () => Promise<void>): Promise<void> {
  return get(keyedLockAtom)('download', task);
}

/** Resolves when the queue is empty, paused or has only failed downloads. Never rejects. */
function processQueue(store: StoreAccess): Promise<void> {
  return store.get(keyedLockAtom)('downloadQueue', async () => {
    if (!findNextDownload(store)) return;
    const releaseScreen = getServices(store.get).device.keepScreenAwake();
    while (findNextDownload(store)) {
      await runBetweenDownloads(store, async () => {
        const download = findNextDownload(store);
        if (download) await attemptDownload(store, download);
      });
    }
    releaseScreen();
  });
}

/** Throws if the queue cannot be stored. The promise is that of the queue's run. */
export const enqueueDownloadsAtom = atom(null, (get, set, events: readonly FoundEvent[]): Promise<void> => {
  const { device } = getServices(get);
  const firstIndex = (get(queuedDownloadsAtom).at(-1)?.queueIndex ?? -1) + 1;
  const downloads = events
    .filter(({ key }) => !get(queuedKeysAtom).has(key))
    .map(({ key, rootId, startLocalTime, sizeBytes, listedEvent }, index) => ({
      ...{ id: device.createRandomId(), key, rootId, queueIndex: firstIndex + index },
      ...{ startLocalTime, sizeBytes, listedEvent: [...listedEvent] },
    }));
  set(downloadRecords.saveRecordsAtom, downloads);
  return set(resumeDownloadsAtom);
});

/** Stops the current file, which starts again later. The pause survives a relaunch. */
export const pauseDownloadsAtom = atom(null, (get, set) => {
  set(isQueuePausedAtom, true);
  get(activeAtom)?.controller.abort();
});

/** Tries the failed downloads again, unless the queue is paused. */
export const retryDownloadsAtom = atom(null, (get, set): Promise<void> => {
  if (get(errorCodesAtom).size > 0) set(errorCodesAtom, new Map());
  return processQueue({ get, set });
});

export const resumeDownloadsAtom = atom(null, (get, set): Promise<void> => {
  if (get(isQueuePausedAtom)) set(isQueuePausedAtom, false);
  return set(retryDownloadsAtom);
});

/** Removes the downloads and their unfinished files. */
export const cancelDownloadsAtom = atom(
  null,
  async (get, set, downloadIds: readonly string[]): Promise<void> => {
    const deleteStagedFiles = async (): Promise<void> => {
      for (const id of downloadIds) await getServices(get).files.deletePath(getStagingDirectory(id));
    };
    set(downloadRecords.deleteRecordsAtom, downloadIds);
    const active = get(activeAtom);
    if (!active || !downloadIds.includes(active.downloadId)) return deleteStagedFiles();
    active.controller.abort();
    return runBetweenDownloads({ get, set }, deleteStagedFiles);
  },
);

export const dismissDownloadOutcomeAtom = atom(null, (_get, set) => set(outcomeAtom, null));
