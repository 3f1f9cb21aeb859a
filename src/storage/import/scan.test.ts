import { cpSync, mkdirSync, renameSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createNodeExternalStorage } from '../../../dev/node/nodeExternalStorage';
import { buildEncryptedFile } from '../../../test/builders/buildClip';
import { writeEvent } from '../../../test/builders/writeDrive';
import { importDrive, scanDirectory } from '../../../test/support/importDrive';
import {
  createDrive,
  createLibraryServices,
  launchLibrary,
  recordFileReads,
  TWO_CAMERAS,
} from '../../../test/support/libraryFixture';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { StorageError } from '../../domain/files/storageError';
import { deleteEventsAtom } from '../library/editLibrary';
import { getScanAtom, pickDirectoryAtom, rescanAtom } from './scan';
import { loadScanPreviewAtom } from './scanPreviews';

const LATER_EVENT = { kind: 'saved', startLocalTime: '2026-11-15T12:00:00' } as const;

test('lists a drive newest first, reading event.json and no clip', async () => {
  const { services, readFileNames } = recordFileReads(createLibraryServices());

  const scan = await scanDirectory(await launchLibrary(services), createDrive({}, LATER_EVENT));

  expect(scan.events).toMatchObject([
    { kind: 'saved', startLocalTime: '2026-11-15T12:00:00', importStatus: 'new', info: { city: 'Oakland' } },
    { kind: 'sentry', startLocalTime: '2026-11-15T09:00:00' },
  ]);
  expect(readFileNames).toEqual(['event.json', 'event.json']);
});

test('lists a cloud directory without reading a file, and a preview fetches no clip', async () => {
  const { services, readFileNames } = recordFileReads(createLibraryServices());
  const store = await launchLibrary(services);

  const { events } = await scanDirectory(store, createDrive({}, { kind: 'recent' }), 'cloud');
  expect(readFileNames).toEqual([]);

  const previews = await Promise.all(
    events.map((event) => store.set(loadScanPreviewAtom, event, new AbortController().signal)),
  );
  expect(previews.map(({ info }) => info?.city)).toEqual(['Oakland', undefined]);
  expect(new Set(readFileNames)).toEqual(new Set(['event.json', 'thumb.png']));
});

test('shows the first event before the scan ends', async () => {
  const store = await launchLibrary();
  const eventCounts: number[] = [];
  store.sub(getScanAtom('drive'), () => {
    const { status, events } = store.get(getScanAtom('drive'));
    if (status === 'scanning') eventCounts.push(events.length);
  });

  await scanDirectory(store, createDrive({}, LATER_EVENT));

  expect(eventCounts).toContain(1);
});

test.each([
  ['sentry_aware_object_detection', 'sentry'],
  ['user_interaction_honk', 'saved'],
])('a picked event directory with the reason %s is %s', async (reason, kind) => {
  const { directory } = writeEvent(createTemporaryDirectory(), {
    cameras: TWO_CAMERAS,
    eventJson: { reason },
  });

  expect((await scanDirectory(await launchLibrary(), directory)).events).toMatchObject([{ kind }]);
});

test('counts encrypted clips outside EncryptedClips and lists no event for them', async () => {
  const drive = createTemporaryDirectory();
  const { directory } = writeEvent(drive, {
    cameras: TWO_CAMERAS,
    getClipOverrides: () => ({ damage: 'encrypted' }),
  });
  writeFileSync(path.join(directory, 'event.json'), buildEncryptedFile());

  expect(await scanDirectory(await launchLibrary(), drive)).toMatchObject({
    events: [],
    encryptedClipCount: 2,
  });
});

test('lists decrypted clips beside an encrypted event.json', async () => {
  const drive = createTemporaryDirectory();
  writeFileSync(
    path.join(writeEvent(drive, { cameras: TWO_CAMERAS }).directory, 'event.json'),
    buildEncryptedFile(),
  );

  expect(await scanDirectory(await launchLibrary(), drive)).toMatchObject({
    events: [{ info: null }],
    encryptedClipCount: 0,
  });
});

test('lists an event once if a backup holds it twice', async () => {
  const drive = createDrive({});
  cpSync(path.join(drive, 'TeslaCam'), path.join(drive, 'copy'), { recursive: true });

  expect((await scanDirectory(await launchLibrary(), drive)).events).toHaveLength(1);
});

test('ends in a cycle of symbolic links', async () => {
  const drive = createDrive({});
  symlinkSync(drive, path.join(drive, 'cycle'));

  expect(await scanDirectory(await launchLibrary(), drive)).toMatchObject({
    status: 'completed',
    events: [{ kind: 'sentry' }],
  });
});

test('counts an unreadable directory and lists the rest', async () => {
  const drive = createDrive({});
  mkdirSync(path.join(drive, 'private'));
  const nodeStorage = createNodeExternalStorage(() => drive);
  const listDirectory = (uri: string) =>
    uri.endsWith('/private')
      ? Promise.reject(new StorageError('accessDenied', uri))
      : nodeStorage.listDirectory(uri);
  const store = await launchLibrary(
    createLibraryServices({ externalStorage: { ...nodeStorage, listDirectory } }),
  );

  expect(await scanDirectory(store, drive)).toMatchObject({
    status: 'completed',
    unreadableDirectoryCount: 1,
    events: [{ kind: 'sentry' }],
  });
});

test('fails if the drive starts to list as empty midway, as an unplugged one does on Android', async () => {
  const nodeStorage = createNodeExternalStorage(() => null);
  let listingCount = 0;
  const listDirectory = async (uri: string) => (++listingCount > 2 ? [] : nodeStorage.listDirectory(uri));
  const store = await launchLibrary(
    createLibraryServices({ externalStorage: { ...nodeStorage, listDirectory } }),
  );

  expect(await scanDirectory(store, createDrive({}))).toMatchObject({
    status: 'failed',
    errorCode: 'sourceUnavailable',
  });
});

test('fails a rescan after the drive is unplugged', async () => {
  const store = await launchLibrary();
  const drive = createDrive({});
  await scanDirectory(store, drive);
  renameSync(drive, path.join(createTemporaryDirectory(), 'unplugged'));

  await store.set(rescanAtom, 'drive');

  expect(store.get(getScanAtom('drive'))).toMatchObject({ status: 'failed', errorCode: 'sourceUnavailable' });
});

test('remembers a cloud directory across launches and finds its new events', async () => {
  const directory = createDrive({});
  const services = createLibraryServices({ externalStorage: createNodeExternalStorage(() => directory) });
  await (await launchLibrary(services)).set(pickDirectoryAtom, 'cloud');
  writeEvent(directory, LATER_EVENT);

  const store = await launchLibrary(services);
  await store.set(rescanAtom, 'cloud');

  expect(store.get(getScanAtom('cloud')).events).toHaveLength(2);
});

test('the import status follows the library', async () => {
  const store = await launchLibrary();
  const drive = createDrive({});
  const getStatus = () => store.get(getScanAtom('drive')).events[0].importStatus;

  await importDrive(store, drive, 'link');
  expect(getStatus()).toBe('linked');
  const [{ id }] = await importDrive(store, drive, 'copy');
  expect(getStatus()).toBe('copied');
  writeEvent(drive, { cameras: ['leftRepeater'] });
  await store.set(rescanAtom, 'drive');
  expect(getStatus()).toBe('partial');
  await store.set(deleteEventsAtom, [id]);
  expect(getStatus()).toBe('new');
});
