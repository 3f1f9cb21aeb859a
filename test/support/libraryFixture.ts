import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createLoopbackHubNetwork } from '../../dev/hub/loopbackHubNetwork';
import { listContainerPaths } from '../../src/domain/recording/manifest';
import { getServices, type Services } from '../../src/services/services';
import { createAppStore, type AppStore } from '../../src/storage/appStore';
import { deleteAbandonedDownloads } from '../../src/storage/hub/startDownloadQueue';
import { allSummariesAtom, eventSummariesAtom } from '../../src/storage/library/eventSummaries';
import { readEventManifests } from '../../src/storage/library/manifests';
import { recoverLibrary } from '../../src/storage/library/startLibraryMaintenance';
import { writeDrive, type EventOptions } from '../builders/writeDrive';
import { listFiles } from './directoryContent';
import { createTemporaryDirectory } from './temporaryDirectory';
import { createTestServices } from './testServices';

export const TWO_CAMERAS = ['front', 'back'] as const;

/** Writes a drive whose events have two cameras unless they say otherwise. */
export function createDrive(...events: EventOptions[]) {
  return writeDrive(
    createTemporaryDirectory(),
    events.map((event) => ({ cameras: TWO_CAMERAS, ...event })),
  );
}

export function createLibraryServices(overrides: Partial<Services> = {}): Services {
  const services = createTestServices(overrides);
  return { ...services, hubNetwork: overrides.hubNetwork ?? createLoopbackHubNetwork(services.files) };
}

/** Returns a new store on the same files and records, after the cleanup that a launch performs. */
export async function launchLibrary(services = createLibraryServices()) {
  const store = createAppStore(services);
  await recoverLibrary(store);
  await deleteAbandonedDownloads(store);
  return store;
}

export function getContainerDirectory(store: AppStore) {
  return fileURLToPath(getServices(store.get).files.getUri(''));
}

export function listContainerFiles(store: AppStore) {
  return listFiles(getContainerDirectory(store));
}

/** Returns the sorted paths that the library's manifests name. They equal the container's files if there is no orphan. */
export function listReferencedFiles(store: AppStore) {
  const manifests = store.get(allSummariesAtom).flatMap((summary) => readEventManifests(store.get, summary));
  return manifests.flatMap(listContainerPaths).sort();
}

/** Returns "<id> <duration in ms>" for each event, newest first. */
export function describeLibrary(store: AppStore) {
  return store.get(eventSummariesAtom).map(({ id, durationMs }) => `${id} ${durationMs}`);
}

/** Returns services that record the name of every file that is opened or copied. */
export function recordFileReads(services: Services) {
  const { files, externalStorage } = services;
  const readFileNames: string[] = [];
  const recordingServices: Services = {
    ...services,
    files: {
      ...files,
      openByteSource(uri) {
        readFileNames.push(path.basename(uri));
        return files.openByteSource(uri);
      },
    },
    externalStorage: {
      ...externalStorage,
      copyFile(sourceUri, ...otherArguments) {
        readFileNames.push(path.basename(sourceUri));
        return externalStorage.copyFile(sourceUri, ...otherArguments);
      },
    },
  };
  return { services: recordingServices, readFileNames };
}
