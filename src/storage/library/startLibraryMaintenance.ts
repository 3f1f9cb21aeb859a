import type { Unsubscribe } from '../../services/device';
import { getServices } from '../../services/services';
import type { AppStore } from '../appStore';
import type { StoreAccess } from '../storeAccess';
import { DIRECTORIES_DELETED_AT_LAUNCH } from './containerPaths';
import { summaryRecords } from './eventSummaries';
import { runWithLibraryLock } from './libraryLock';
import { completePendingChanges } from './pendingChanges';
import { deleteSupersededSummaries } from './updateSummaries';

/** Completes or reverts what a kill interrupted. It reads no clip, and a manifest only if it was being written. */
export function recoverLibrary(store: StoreAccess): Promise<void> {
  const { files } = getServices(store.get);
  return runWithLibraryLock(store, async () => {
    for (const directory of DIRECTORIES_DELETED_AT_LAUNCH) await files.deletePath(directory);
    deleteSupersededSummaries(store, store.get(summaryRecords.allRecordsAtom));
    await completePendingChanges(store);
  });
}

export function startLibraryMaintenance(store: AppStore): Unsubscribe {
  // The journal keeps what fails here, and the next import or launch tries again.
  recoverLibrary(store).catch((error: unknown) => console.warn('recoverLibrary failed', error));
  return () => undefined;
}
