import { createMemoryKeyValueStore } from '../../../dev/node/memoryKeyValueStore';
import directoryRootFixture from '../../../test/fixtures/storedFormats/directoryRoot.v1.json';
import manifestFixture from '../../../test/fixtures/storedFormats/eventManifest.v1.json';
import summaryFixture from '../../../test/fixtures/storedFormats/eventSummary.v1.json';
import pendingChangeFixture from '../../../test/fixtures/storedFormats/pendingChange.v1.json';
import { importDrive } from '../../../test/support/importDrive';
import {
  createDrive,
  createLibraryServices,
  describeLibrary,
  launchLibrary,
  listContainerFiles,
  listReferencedFiles,
  recordFileReads,
} from '../../../test/support/libraryFixture';
import { getLatestRootIdAtom } from '../import/scan';
import { getCurrentEventAtom } from './eventAccess';
import { summaryRecords } from './eventSummaries';
import { openEventAtom } from './openedEvent';

const EVENT_ID = 'event-2026-11-15_09-00-05';
const OTHER_EVENT_ID = 'event-2026-11-15_12-00-05';

async function importTwoEvents() {
  const services = createLibraryServices();
  const drive = createDrive({}, { startLocalTime: '2026-11-15T12:00:00' });
  const store = await launchLibrary(services);
  await importDrive(store, drive);
  return { services, drive, filePaths: listContainerFiles(store) };
}

test('a launch reads no clip and no manifest', async () => {
  const { services, readFileNames } = recordFileReads((await importTwoEvents()).services);
  const getString = jest.spyOn(services.keyValueStore, 'getString');

  expect(describeLibrary(await launchLibrary(services))).toHaveLength(2);

  expect(getString.mock.calls.flat().sort()).toEqual([
    `eventSummary/${EVENT_ID}`,
    `eventSummary/${OTHER_EVENT_ID}`,
  ]);
  expect(readFileNames).toEqual([]);
});

test('a launch deletes the files that were handed to the share sheet', async () => {
  const services = createLibraryServices();
  await services.files.writeText('temporary/shared/frame.jpg', 'jpeg');

  expect(listContainerFiles(await launchLibrary(services))).toEqual([]);
});

test('a corrupt summary hides one event and keeps its footage', async () => {
  const { services, filePaths } = await importTwoEvents();
  services.keyValueStore.setString(`eventSummary/${EVENT_ID}`, '{"version":1,"da');

  const store = await launchLibrary(services);

  expect([describeLibrary(store), store.get(summaryRecords.corruptIdsAtom).length]).toEqual([
    [`${OTHER_EVENT_ID} 4000`],
    1,
  ]);
  expect(listContainerFiles(store)).toEqual(filePaths);
});

test('a corrupt manifest fails one event and keeps its footage', async () => {
  const { services, filePaths } = await importTwoEvents();
  services.keyValueStore.setString(`eventManifest/${EVENT_ID}`, '{"version":1,"da');

  const store = await launchLibrary(services);

  expect(await store.set(openEventAtom, EVENT_ID)).toEqual({ status: 'failed', reason: 'corruptRecord' });
  expect(await store.set(openEventAtom, OTHER_EVENT_ID)).toMatchObject({ status: 'ready' });
  expect(listContainerFiles(store)).toEqual(filePaths);
});

test.each(['eventSummary', 'eventManifest'])(
  'importing again restores an event with a corrupt %s',
  async (formatName) => {
    const { services, drive } = await importTwoEvents();
    services.keyValueStore.setString(`${formatName}/${EVENT_ID}`, 'corrupt');
    const store = await launchLibrary(services);

    await importDrive(store, drive);

    expect(await store.set(openEventAtom, EVENT_ID)).toMatchObject({ status: 'ready' });
    expect(listContainerFiles(store)).toEqual(listReferencedFiles(store));
    expect(services.keyValueStore.getString(`quarantine/${formatName}/${EVENT_ID}/0`)).toBe('corrupt');
  },
);

test('opens the records of version 1', async () => {
  const keyValueStore = createMemoryKeyValueStore({
    ...summaryFixture,
    ...manifestFixture,
    ...directoryRootFixture,
  });

  const store = await launchLibrary(createLibraryServices({ keyValueStore }));

  expect(store.get(getLatestRootIdAtom('drive'))).toBe('drive-1');
  expect(store.get(getCurrentEventAtom(EVENT_ID))).toMatchObject({
    summary: { city: 'Oakland', storageKind: 'drive' },
    timeline: {
      triggerEventTimeMs: 2000,
      utcOffsetMinutes: 0,
      segments: [
        {
          clips: {
            front: { status: 'ok' },
            back: { status: 'ok', durationMs: 3000 },
            leftRepeater: { status: 'unprobed' },
          },
        },
      ],
    },
  });
});

test('completes the pending changes of version 1', async () => {
  const keyValueStore = createMemoryKeyValueStore({
    ...summaryFixture,
    ...manifestFixture,
    ...pendingChangeFixture,
  });
  const services = createLibraryServices({ keyValueStore });
  await services.files.writeText(`events/${OTHER_EVENT_ID}/event.json`, '{}');

  const store = await launchLibrary(services);

  expect([keyValueStore.listKeys(), listContainerFiles(store)]).toEqual([[], []]);
});
