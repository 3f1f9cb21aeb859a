import type { ImportMode } from '../../src/domain/import/reimportRules';
import { getServices } from '../../src/services/services';
import type { AppStore } from '../../src/storage/appStore';
import { getScanAtom, runScan } from '../../src/storage/import/scan';
import { importScannedEventsAtom } from '../../src/storage/import/startImport';
import { eventSummariesAtom } from '../../src/storage/library/eventSummaries';
import { saveDirectoryRoot, type DirectoryKind } from '../../src/storage/sources/directoryRoots';

/** Scans `directory` as if the user had picked it. */
export async function scanDirectory(store: AppStore, directory: string, kind: DirectoryKind = 'drive') {
  const pickedDirectory = await getServices(store.get).externalStorage.resolveDirectory(directory);
  await runScan(store, kind, saveDirectoryRoot(store, kind, pickedDirectory).id);
  return store.get(getScanAtom(kind));
}

/** Imports every event in `directory` and returns the library, newest first. */
export async function importDrive(
  store: AppStore,
  directory: string,
  mode: ImportMode = 'copy',
  kind: DirectoryKind = 'drive',
) {
  const { events } = await scanDirectory(store, directory, kind);
  await store.set(importScannedEventsAtom, events, mode);
  return store.get(eventSummariesAtom);
}
