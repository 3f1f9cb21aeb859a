import type { FileFault } from '../../../dev/fakeHub';
import { createMemoryKeyValueStore } from '../../../dev/node/memoryKeyValueStore';
import { createFakeDevice } from '../../../test/fakeDevice';
import hubFixture from '../../../test/fixtures/storedFormats/hub.v1.json';
import downloadFixture from '../../../test/fixtures/storedFormats/hubDownload.v1.json';
import pausedFixture from '../../../test/fixtures/storedFormats/hubDownloadsPaused.v1.json';
import { readClips } from '../../../test/support/directoryContent';
import { listClipRequests, scanHub, startTestHub } from '../../../test/support/hubFixture';
import { injectFault, runForEachStep } from '../../../test/support/libraryFaults';
import {
  createDrive,
  createLibraryServices,
  describeLibrary,
  getContainerDirectory,
  launchLibrary,
  listContainerFiles,
  listReferencedFiles,
} from '../../../test/support/libraryFixture';
import type { HubProtocolName } from '../../domain/hub/hubProtocols';
import { createAppStore } from '../appStore';
import {
  cancelDownloadsAtom,
  downloadQueueAtom,
  enqueueDownloadsAtom,
  pauseDownloadsAtom,
  resumeDownloadsAtom,
  retryDownloadsAtom,
} from './downloadQueue';
import { savedHubsAtom } from './savedHubs';
import { startDownloadQueue } from './startDownloadQueue';

const driveDirectory = createDrive({}, { kind: 'saved', startLocalTime: '2026-11-15T07:00:00' });
const COMPLETE_LIBRARY = ['event-2026-11-15_09-00-05 4000', 'event-2026-11-15_07-00-05 4000'];

/** `onSecondClip` is called when the hub is asked for the second of the four clips. */
async function setUpQueue(onSecondClip: () => FileFault | undefined, protocol: HubProtocolName = 'events') {
  const hub = await startTestHub({ driveDirectory, protocol });
  hub.faults.beforeFile = (urlPath) =>
    urlPath.endsWith('.mp4') && listClipRequests(hub).length === 2 ? onSecondClip() : undefined;
  const device = createFakeDevice();
  const services = createLibraryServices({ device });
  const store = await launchLibrary(services);
  const { events } = await scanHub(store, hub);
  return {
    hub,
    device,
    services,
    store,
    events,
    listErrorCodes: () => [...store.get(downloadQueueAtom).errorCodesById.values()],
  };
}

test.each(['events', 'teslausb'] as const)(
  'a dropped connection repeats only the current file with the protocol %s',
  async (protocol) => {
    const { hub, store, events } = await setUpQueue(() => 'drop', protocol);

    await store.set(enqueueDownloadsAtom, events);

    expect(listClipRequests(hub)).toHaveLength(5);
    expect(readClips(getContainerDirectory(store))).toEqual(readClips(driveDirectory));
    expect(listContainerFiles(store)).toEqual(listReferencedFiles(store));
    expect(store.get(downloadQueueAtom)).toMatchObject({
      downloads: [],
      outcome: { importedEventIds: { length: 2 } },
    });
  },
);

test('a pause survives a relaunch, and resuming repeats only the current file', async () => {
  const { hub, services, store, events } = await setUpQueue(() => {
    store.set(pauseDownloadsAtom);
    return 'stall';
  });
  await store.set(enqueueDownloadsAtom, events);

  const relaunchedStore = await launchLibrary(services);
  await relaunchedStore.set(retryDownloadsAtom);
  expect(relaunchedStore.get(downloadQueueAtom)).toMatchObject({ isPaused: true, downloads: { length: 2 } });

  await relaunchedStore.set(resumeDownloadsAtom);
  expect([describeLibrary(relaunchedStore), listClipRequests(hub).length]).toEqual([COMPLETE_LIBRARY, 5]);
});

test('a cancel removes the running download with its files, and the next one runs', async () => {
  let cancellation: Promise<void> | undefined;
  const { store, events } = await setUpQueue(() => {
    cancellation = store.set(cancelDownloadsAtom, [store.get(downloadQueueAtom).active!.downloadId]);
    return 'stall';
  });

  await store.set(enqueueDownloadsAtom, events);
  await cancellation;

  expect(describeLibrary(store)).toEqual([COMPLETE_LIBRARY[1]]);
  expect(listContainerFiles(store)).toEqual(listReferencedFiles(store));
});

test('a hub that goes away fails all its downloads, which continue when the phone joins a network', async () => {
  const { hub, device, store, events, listErrorCodes } = await setUpQueue(() => {
    hub.faults.isOffline = true;
    return 'drop';
  });
  const stopQueue = startDownloadQueue(store);
  await store.set(enqueueDownloadsAtom, events);
  expect(listErrorCodes()).toEqual(['sourceUnavailable', 'sourceUnavailable']);

  hub.faults.isOffline = false;
  const completion = new Promise((resolve) =>
    store.sub(downloadQueueAtom, () => store.get(downloadQueueAtom).downloads.length === 0 && resolve(null)),
  );
  device.setConnected(true);
  await completion;
  stopQueue();

  expect([describeLibrary(store), listClipRequests(hub).length]).toEqual([COMPLETE_LIBRARY, 5]);
});

test.each(['oversize', 'serverError'] as const)(
  'the fault %s fails one download, and a retry completes it',
  async (fault) => {
    const { store, events, listErrorCodes } = await setUpQueue(() => fault);

    await store.set(enqueueDownloadsAtom, events);
    expect([describeLibrary(store), listErrorCodes()]).toEqual([[COMPLETE_LIBRARY[1]], ['inputOutput']]);

    await store.set(retryDownloadsAtom);
    expect(readClips(getContainerDirectory(store))).toEqual(readClips(driveDirectory));
  },
);

test('leaves out a file that is missing and reports it', async () => {
  const { store, events } = await setUpQueue(() => 'notFound', 'teslausb');

  await store.set(enqueueDownloadsAtom, events);

  expect([describeLibrary(store), store.get(downloadQueueAtom).outcome?.unreadableClipCount]).toEqual([
    COMPLETE_LIBRARY,
    1,
  ]);
});

test.each(['kill', 'diskFull', 'hubOffline'] as const)(
  'after %s at any step, the next launch completes the download',
  async (faultName) => {
    const hub = await startTestHub({ driveDirectory, protocol: 'events' });
    const fault = faultName === 'hubOffline' ? { action: () => (hub.faults.isOffline = true) } : faultName;

    const stepCount = await runForEachStep(async (stepIndex) => {
      const services = createLibraryServices();
      const { events } = await scanHub(createAppStore(services), hub);

      // The first step stores the queue, and its failure is shown to the user.
      const faulty = injectFault(services, fault, stepIndex + 1);
      await createAppStore(faulty.services).set(enqueueDownloadsAtom, events.slice(0, 1));
      hub.faults.isOffline = false;

      const store = await launchLibrary(services);
      await store.set(retryDownloadsAtom);
      expect([describeLibrary(store), store.get(downloadQueueAtom).downloads]).toEqual([
        [COMPLETE_LIBRARY[0]],
        [],
      ]);
      expect(listContainerFiles(store)).toEqual(listReferencedFiles(store));
      return faulty.hasOccurred();
    });

    expect(stepCount).toBeGreaterThan(20);
  },
);

test('opens the records of version 1', () => {
  const keyValueStore = createMemoryKeyValueStore({ ...hubFixture, ...downloadFixture, ...pausedFixture });
  const store = createAppStore(createLibraryServices({ keyValueStore }));

  expect(store.get(savedHubsAtom)).toMatchObject([{ id: 'hub-1', name: 'Garage', protocol: 'teslausb' }]);
  expect(store.get(downloadQueueAtom)).toMatchObject({
    isPaused: true,
    downloads: [{ rootId: 'hub-1', listedEvent: [{ category: 'sentry' }] }],
  });
});
