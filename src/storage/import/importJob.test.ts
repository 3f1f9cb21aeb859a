import { renameSync } from 'node:fs';
import path from 'node:path';
import { readClips } from '../../../test/support/directoryContent';
import { importDrive, scanDirectory } from '../../../test/support/importDrive';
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
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { StorageError } from '../../domain/files/storageError';
import { createAppStore } from '../appStore';
import { eventSummariesAtom } from '../library/eventSummaries';
import { cancelImportAtom, importJobAtom, retryImportAtom } from './importJob';
import { importScannedEventsAtom } from './startImport';

const EVENTS = [
  { startLocalTime: '2026-11-15T12:00:00' },
  { kind: 'recent', segmentDurationsMs: [2000, 2000] },
] as const;
const COMPLETE_LIBRARY = ['event-2026-11-15_12-00-05 4000', 'recent-2026-11-15_09-00-00 4000'];

/** Returns a store whose copies first call `beforeCopy` with the file's name. */
async function launchWithCopyHook(beforeCopy: (fileName: string) => void) {
  const services = createLibraryServices();
  const { copyFile } = services.externalStorage;
  services.externalStorage.copyFile = async (sourceUri, ...otherArguments) => {
    beforeCopy(path.basename(sourceUri));
    return copyFile(sourceUri, ...otherArguments);
  };
  return { services, store: await launchLibrary(services) };
}

test('a cancel keeps the finished event, and a retry continues after it', async () => {
  const copiedNames: string[] = [];
  const { store } = await launchWithCopyHook((fileName) => {
    if (copiedNames.push(fileName) === 6) store.set(cancelImportAtom);
  });

  await importDrive(store, createDrive(...EVENTS));
  expect(store.get(importJobAtom)).toMatchObject({
    status: 'cancelled',
    finishedEventCount: 1,
    eventCount: 2,
  });
  expect(describeLibrary(store)).toEqual([COMPLETE_LIBRARY[0]]);
  expect(listContainerFiles(store)).toEqual(listReferencedFiles(store));

  await store.set(retryImportAtom);
  const job = store.get(importJobAtom);
  expect(job).toMatchObject({ status: 'completed', transferredBytes: job?.totalBytes });
  expect(describeLibrary(store)).toEqual(COMPLETE_LIBRARY);
  expect(copiedNames.filter((name) => name.includes('12-00-00'))).toHaveLength(2);
});

test('estimates the remaining time from the bytes copied so far', async () => {
  let monotonicMs = 0;
  const { services } = await launchWithCopyHook(() => (monotonicMs += 10_000));
  const store = await launchLibrary({
    ...services,
    clock: { getEpochMs: () => 0, getMonotonicMs: () => monotonicMs },
  });
  const estimatesMs: number[] = [];
  store.sub(importJobAtom, () => estimatesMs.push(store.get(importJobAtom)?.remainingMs ?? 0));

  await importDrive(
    store,
    createDrive({ kind: 'recent', cameras: ['front'], segmentDurationsMs: [4000, 4000, 4000] }),
  );

  expect([...new Set(estimatesMs.map((estimateMs) => Math.round(estimateMs / 10_000)))]).toEqual([0, 2, 1]);
});

test('keeps the screen awake only while it runs', async () => {
  let wakeLockCount = 0;
  const countsWhileCopying = new Set<number>();
  const { services, store } = await launchWithCopyHook(() => countsWhileCopying.add(wakeLockCount));
  services.device.keepScreenAwake = () => {
    wakeLockCount += 1;
    return () => (wakeLockCount -= 1);
  };

  await importDrive(store, createDrive({}));

  expect([[...countsWhileCopying], wakeLockCount]).toEqual([[1], 0]);
});

test('stops copying before the disk is completely full, and can still link', async () => {
  const services = createLibraryServices();
  services.files.getCapacity = async () => ({ availableBytes: 50e6, totalBytes: 64e9 });
  const store = await launchLibrary(services);

  await importDrive(store, createDrive({}));

  expect(store.get(importJobAtom)).toMatchObject({ status: 'failed', errorCode: 'diskFull' });
  expect(await importDrive(store, createDrive({}), 'link')).toHaveLength(1);
});

test('leaves out a clip on a bad sector and imports the rest', async () => {
  const { store } = await launchWithCopyHook((fileName) => {
    if (fileName.endsWith('back.mp4')) throw new StorageError('inputOutput', 'read failed');
  });

  expect(await importDrive(store, createDrive({}))).toMatchObject([{ cameraCount: 1 }]);
  expect(store.get(importJobAtom)).toMatchObject({ status: 'completed', unreadableClipCount: 1 });
});

test('refuses a second import while one is running', async () => {
  const store = await launchLibrary();
  const { events } = await scanDirectory(store, createDrive({}));

  const firstImport = store.set(importScannedEventsAtom, events, 'copy');

  await expect(store.set(importScannedEventsAtom, events, 'link')).rejects.toThrow('another one is running');
  await firstImport;
});

test.each(['kill', 'diskFull', 'unplug'] as const)(
  '%s at any step leaves only complete events and no orphan',
  async (faultName) => {
    const drive = createDrive(...EVENTS);
    const unpluggedPath = path.join(createTemporaryDirectory(), 'unplugged');
    const fault = faultName === 'unplug' ? { action: () => renameSync(drive, unpluggedPath) } : faultName;

    const stepCount = await runForEachStep(async (stepIndex) => {
      const services = createLibraryServices();
      const { events } = await scanDirectory(createAppStore(services), drive);
      const faulty = injectFault(services, fault, stepIndex);
      const faultyStore = createAppStore(faulty.services);
      await faultyStore.set(importScannedEventsAtom, events, 'copy');
      if (faultName === 'unplug' && faulty.hasOccurred()) renameSync(unpluggedPath, drive);

      const store = await launchLibrary(services);
      const summaries = store.get(eventSummariesAtom);
      expect(summaries.map(({ id }) => id)).toEqual(
        expect.arrayContaining(faultyStore.get(importJobAtom)!.importedEventIds),
      );
      expect(
        summaries.filter(({ kind, cameraCount, city }) => cameraCount !== 2 || (kind === 'sentry' && !city)),
      ).toEqual([]);
      expect(listContainerFiles(store)).toEqual(listReferencedFiles(store));

      await importDrive(store, drive);
      expect(describeLibrary(store)).toEqual(COMPLETE_LIBRARY);
      expect(readClips(getContainerDirectory(store))).toEqual(readClips(drive));
      return faulty.hasOccurred();
    });

    expect(stepCount).toBeGreaterThan(40);
  },
);

test('a kill at any step of replacing a damaged clip keeps one of the two files', async () => {
  const damagedDrive = createDrive({
    getClipOverrides: (camera) => (camera === 'back' ? { damage: 'noMoov' } : undefined),
  });
  const drive = createDrive({});

  await runForEachStep(async (stepIndex) => {
    const services = createLibraryServices();
    await importDrive(createAppStore(services), damagedDrive);
    const { events } = await scanDirectory(createAppStore(services), drive);
    const faulty = injectFault(services, 'kill', stepIndex);
    await createAppStore(faulty.services).set(importScannedEventsAtom, events, 'copy');

    const store = await launchLibrary(services);
    expect([readClips(damagedDrive), readClips(drive)]).toContainEqual(
      readClips(getContainerDirectory(store)),
    );
    expect(listContainerFiles(store)).toEqual(listReferencedFiles(store));
    return faulty.hasOccurred();
  });
});
