import { renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { createNodeExternalStorage } from '../../../dev/node/nodeExternalStorage';
import { buildClip } from '../../../test/builders/buildClip';
import { readClips } from '../../../test/support/directoryContent';
import { importDrive, scanDirectory } from '../../../test/support/importDrive';
import {
  createDrive,
  createLibraryServices,
  describeLibrary,
  getContainerDirectory,
  launchLibrary,
  listContainerFiles,
  listReferencedFiles,
  recordFileReads,
} from '../../../test/support/libraryFixture';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { StorageError } from '../../domain/files/storageError';
import { copyLinkedEventsAtom, reconnectEventAtom } from '../import/startImport';
import { getOpenedEventStateAtom, openEventAtom, requireOpenedEventAtom } from './openedEvent';
import { attachRepairedClipAtom } from './repairedClips';

const EVENT_ID = 'event-2026-11-15_09-00-05';
const EVENT_PATH = 'TeslaCam/SentryClips/2026-11-15_09-00-05';

function moveDrive(drive: string) {
  const movedPath = path.join(createTemporaryDirectory(), 'moved');
  renameSync(drive, movedPath);
  return movedPath;
}

test('probes a linked event on its first opening only', async () => {
  const { services, readFileNames } = recordFileReads(createLibraryServices());
  const store = await launchLibrary(services);
  await importDrive(store, createDrive({}), 'link');
  expect(describeLibrary(store)).toEqual([`${EVENT_ID} 5000`]);
  readFileNames.length = 0;

  await store.set(openEventAtom, EVENT_ID);
  await (await launchLibrary(services)).set(openEventAtom, EVENT_ID);

  expect(describeLibrary(store)).toEqual([`${EVENT_ID} 4000`]);
  expect(readFileNames).toHaveLength(2);
});

test('keeps the same event object when it is opened again', async () => {
  const store = await launchLibrary();
  await importDrive(store, createDrive({}));

  expect(await store.set(openEventAtom, EVENT_ID)).toBe(await store.set(openEventAtom, EVENT_ID));
});

test('reports an unknown id', async () => {
  const store = await launchLibrary();

  expect(await store.set(openEventAtom, 'unknown')).toEqual({ status: 'failed', reason: 'notFound' });
});

test('names the absent drive, stays listed, and opens once the drive is back', async () => {
  const store = await launchLibrary();
  const drive = createDrive({});
  await importDrive(store, drive, 'link');
  const movedPath = moveDrive(drive);

  expect(await store.set(openEventAtom, EVENT_ID)).toEqual({
    status: 'sourceAbsent',
    sourceKind: 'drive',
    sourceName: path.basename(drive),
    errorCode: 'sourceUnavailable',
  });
  renameSync(movedPath, drive);
  expect(await store.set(openEventAtom, EVENT_ID)).toMatchObject({ status: 'ready' });
});

test('reconnects when the drive is picked again at another path and level', async () => {
  let pickedPath: string | null = null;
  const store = await launchLibrary(
    createLibraryServices({ externalStorage: createNodeExternalStorage(() => pickedPath) }),
  );
  const drive = createDrive({});
  await importDrive(store, drive, 'link');
  pickedPath = path.join(moveDrive(drive), 'TeslaCam');

  expect(await store.set(reconnectEventAtom, EVENT_ID)).toMatchObject({ status: 'ready' });
});

test('shows a clip that is missing from the drive as damaged, and a missing event as absent', async () => {
  const store = await launchLibrary();
  const drive = createDrive({});
  await importDrive(store, drive, 'link');

  rmSync(path.join(drive, EVENT_PATH, '2026-11-15_09-00-00-back.mp4'));
  const { timeline } = await store.set(requireOpenedEventAtom, EVENT_ID);
  expect(timeline.segments[0].clips).toMatchObject({ front: { status: 'ok' }, back: { status: 'damaged' } });

  rmSync(path.join(drive, EVENT_PATH), { recursive: true });
  expect(await store.set(openEventAtom, EVENT_ID)).toMatchObject({
    status: 'sourceAbsent',
    errorCode: 'notFound',
  });
});

test.each([
  ['encrypted', 'encrypted'],
  ['noMoov', 'noReadableClip'],
] as const)(
  'takes a linked event out of the library if its clips turn out to be %s',
  async (damage, reason) => {
    const store = await launchLibrary();
    await importDrive(store, createDrive({ getClipOverrides: () => ({ damage }) }), 'link');

    expect(await store.set(openEventAtom, EVENT_ID)).toEqual({ status: 'failed', reason });
    expect(describeLibrary(store)).toEqual([]);
  },
);

test.each(['inputOutput', 'accessDenied'] as const)(
  'plays the rest of a linked event if reading one clip fails with %s',
  async (errorCode) => {
    const services = createLibraryServices();
    const store = await launchLibrary(services);
    await importDrive(store, createDrive({}), 'link');
    jest
      .spyOn(services.files, 'openByteSource')
      .mockRejectedValueOnce(new StorageError(errorCode, 'read failed'));

    const { timeline } = await store.set(requireOpenedEventAtom, EVENT_ID);

    const statuses = Object.values(timeline.segments[0].clips).map((clip) => clip.status);
    expect(statuses.sort()).toEqual(['damaged', 'ok']);
  },
);

test('a linked event that is copied later plays without its drive', async () => {
  const store = await launchLibrary();
  const drive = createDrive({});
  await importDrive(store, drive, 'link');

  await store.set(copyLinkedEventsAtom, [EVENT_ID]);

  expect(readClips(getContainerDirectory(store))).toEqual(readClips(moveDrive(drive)));
  expect(await store.set(openEventAtom, EVENT_ID)).toMatchObject({
    status: 'ready',
    event: { summary: { storageKind: 'device', city: 'Oakland' } },
  });
});

test('a restored phone says that the footage is missing, and importing again brings it back', async () => {
  const { keyValueStore, ...services } = createLibraryServices();
  const drive = createDrive({});
  await importDrive(await launchLibrary({ ...services, keyValueStore }), drive);
  const store = await launchLibrary(createLibraryServices({ keyValueStore }));

  expect(await store.set(openEventAtom, EVENT_ID)).toEqual({ status: 'failed', reason: 'footageMissing' });
  expect((await scanDirectory(store, drive)).events).toMatchObject([{ importStatus: 'new' }]);

  await importDrive(store, drive);
  expect(await store.set(openEventAtom, EVENT_ID)).toMatchObject({ status: 'ready' });
  expect(listContainerFiles(store)).toEqual(listReferencedFiles(store));
});

test('a repaired clip brings a directory of damaged clips into the library, and the original stays', async () => {
  const services = createLibraryServices();
  const store = await launchLibrary(services);
  const drive = createDrive({ getClipOverrides: () => ({ damage: 'noMoov' }) });
  await importDrive(store, drive);
  await store.set(openEventAtom, EVENT_ID);
  const sink = await services.files.openByteSink('temporary/repaired.mp4');
  await sink.writeBytes(0, buildClip({ durationMs: 3000 }));
  await sink.close();

  const reference = {
    sourceEventId: EVENT_ID,
    segmentTimestamp: '2026-11-15T09:00:00',
    camera: 'back',
  } as const;
  await store.set(attachRepairedClipAtom, reference, 'temporary/repaired.mp4');
  await importDrive(store, drive);

  expect(describeLibrary(store)).toEqual([`${EVENT_ID} 3000`]);
  expect(store.get(getOpenedEventStateAtom(EVENT_ID)).status).toBe('ready');
  expect(readClips(getContainerDirectory(store))).toMatchObject(readClips(drive));
  expect(listContainerFiles(store)).toEqual(listReferencedFiles(store));
});
