import { listFiles } from '../../../test/support/directoryContent';
import { importDrive } from '../../../test/support/importDrive';
import { injectFault, runForEachStep } from '../../../test/support/libraryFaults';
import {
  createDrive,
  createLibraryServices,
  describeLibrary,
  launchLibrary,
  listContainerFiles,
  listReferencedFiles,
} from '../../../test/support/libraryFixture';
import { createAppStore, type AppStore } from '../appStore';
import { deleteEventsAtom, mergeEventsAtom, splitEventAtom } from './editLibrary';
import { getEventSummaryAtom, summaryRecords } from './eventSummaries';
import { requireOpenedEventAtom } from './openedEvent';

const IDS = ['event-2026-11-15_09-00-05', 'event-2026-11-15_09-00-10', 'event-2026-11-15_09-00-15'];
const SEPARATE_LIBRARY = IDS.map((id) => `${id} 4000`).reverse();
const MERGED_LIBRARY = [`${IDS[0]} 12000`];

const createAdjacentEvents = () =>
  createDrive(...['00', '05', '10'].map((seconds) => ({ startLocalTime: `2026-11-15T09:00:${seconds}` })));

test('a merge copies no file, and the event opens by the id of any part', async () => {
  const store = await launchLibrary();
  await importDrive(store, createAdjacentEvents());
  const filesBefore = listContainerFiles(store);

  expect(await store.set(mergeEventsAtom, [...IDS].reverse())).toBe(IDS[0]);

  const { timeline } = await store.set(requireOpenedEventAtom, IDS[2]);
  expect(timeline.segments.map((segment) => segment.sourceEventId)).toEqual(IDS);
  expect(describeLibrary(store)).toEqual(MERGED_LIBRARY);
  expect(listContainerFiles(store)).toEqual(filesBefore);
});

test('merges linked events that were never opened', async () => {
  const store = await launchLibrary();
  await importDrive(store, createAdjacentEvents(), 'link');

  await store.set(mergeEventsAtom, IDS);

  expect(store.get(getEventSummaryAtom(IDS[1]))).toMatchObject({ mergedFrom: IDS, storageKind: 'drive' });
});

test('refuses to merge events with a gap between them', async () => {
  const store = await launchLibrary();
  await importDrive(store, createAdjacentEvents());

  await expect(store.set(mergeEventsAtom, [IDS[0], IDS[2]])).rejects.toThrow('not adjacent');
});

test('a split restores the summaries from before the merge', async () => {
  const store = await launchLibrary();
  const summaries = await importDrive(store, createAdjacentEvents());

  await store.set(splitEventAtom, await store.set(mergeEventsAtom, IDS));

  expect(summaries.map(({ id }) => store.get(getEventSummaryAtom(id)))).toEqual(summaries);
});

test("a deletion removes the footage and caches, and keeps other records and the drive's files", async () => {
  const services = createLibraryServices();
  const store = await launchLibrary(services);
  const drive = createDrive({});
  await importDrive(store, drive);
  await services.files.writeText(`telemetry/${IDS[0]}/segment.bin`, 'cache');
  await services.files.writeText(`thumbnails/${IDS[0]}/cover.jpg`, 'cache');
  services.keyValueStore.setString('annotation/1', IDS[0]);

  await store.set(deleteEventsAtom, [IDS[0]]);

  expect(listContainerFiles(store)).toEqual([]);
  expect(services.keyValueStore.listKeys().map((key) => key.split('/')[0])).toEqual([
    'directoryRoot',
    'annotation',
  ]);
  expect(listFiles(drive)).toHaveLength(4);
});

describe.each(['kill', 'diskFull'] as const)('%s at any step', (fault) => {
  const mergeBothEvents = (store: AppStore) => store.set(mergeEventsAtom, IDS);

  test.each([
    ['a merge', false, mergeBothEvents, MERGED_LIBRARY],
    ['a split', true, (store: AppStore) => store.set(splitEventAtom, IDS[0]), SEPARATE_LIBRARY],
    ['a deletion', true, (store: AppStore) => store.set(deleteEventsAtom, [IDS[1]]), []],
  ])('of %s leaves the state from before or after it', async (_name, isMerged, runChange, changedLibrary) => {
    const drive = createAdjacentEvents();

    const stepCount = await runForEachStep(async (stepIndex) => {
      const services = createLibraryServices();
      const initialStore = createAppStore(services);
      await importDrive(initialStore, drive);
      if (isMerged) await mergeBothEvents(initialStore);
      const faulty = injectFault(services, fault, stepIndex);
      const [{ status }] = await Promise.allSettled([runChange(createAppStore(faulty.services))]);

      const store = await launchLibrary(services);
      const allowedLibraries =
        status === 'fulfilled' ? [changedLibrary] : [changedLibrary, describeLibrary(initialStore)];
      expect(allowedLibraries).toContainEqual(describeLibrary(store));
      expect(store.get(summaryRecords.allRecordsAtom)).toHaveLength(describeLibrary(store).length);
      expect(listContainerFiles(store)).toEqual(listReferencedFiles(store));
      return faulty.hasOccurred();
    });

    expect(stepCount).toBeGreaterThanOrEqual(3);
  });
});
