import type { Unsubscribe } from '../../services/device';
import { getServices } from '../../services/services';
import type { AppStore } from '../appStore';
import { retryDownloadsAtom, runBetweenDownloads } from './downloadQueue';
import { DOWNLOAD_STAGING_DIRECTORY, getStagingDirectory, queuedDownloadsAtom } from './downloadRecords';

/** Deletes the staged files of downloads that were cancelled just before a kill. */
export function deleteAbandonedDownloads(store: AppStore): Promise<void> {
  const { files } = getServices(store.get);
  return runBetweenDownloads(store, async () => {
    for (const { name } of await files.listDirectory(DOWNLOAD_STAGING_DIRECTORY)) {
      const isQueued = store.get(queuedDownloadsAtom).some(({ id }) => id === name);
      if (!isQueued) await files.deletePath(getStagingDirectory(name));
    }
  });
}

/** Continues the queue now, and whenever the app returns to the foreground or joins a network. */
export function startDownloadQueue(store: AppStore): Unsubscribe {
  const { device } = getServices(store.get);
  const retryIf = (condition: boolean): void => {
    if (condition) void store.set(retryDownloadsAtom);
  };
  deleteAbandonedDownloads(store).catch((error: unknown) =>
    console.warn('deleteAbandonedDownloads failed', error),
  );
  // A hub's own Wi-Fi can be reported as no connection, so launch does not wait for one.
  void store.set(retryDownloadsAtom);
  const unsubscribeFunctions = [
    device.subscribeToForeground(retryIf),
    device.subscribeToConnectivity(retryIf),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
