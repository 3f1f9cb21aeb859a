import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { readClips } from '../../../test/support/directoryContent';
import { importDrive } from '../../../test/support/importDrive';
import {
  createDrive,
  createLibraryServices,
  launchLibrary,
  listContainerFiles,
  listReferencedFiles,
  recordFileReads,
} from '../../../test/support/libraryFixture';
import { StorageError } from '../../domain/files/storageError';
import { createSilentTransfer } from '../../domain/files/transfer';
import { getCurrentEventAtom, listLinkedClips, prepareEventClips } from './eventAccess';
import { resolveMediaAtom } from './mediaAccess';
import { openEventAtom, requireOpenedEventAtom } from './openedEvent';
import { getScreenSignalAtom, openEventForScreenAtom } from './screenSignal';
import { getSegmentFetchAtom, prepareSegmentsAtom } from './segmentPreparation';

const { signal } = new AbortController();

/** Four segments of 12 s in a cloud directory, with the trigger in the third. */
async function linkCloudEvent() {
  const { services, readFileNames } = recordFileReads(createLibraryServices());
  const store = await launchLibrary(services);
  const drive = createDrive({
    cameras: ['front'],
    segmentDurationsMs: [12_000, 12_000, 12_000, 12_000],
    triggerEventTimeMs: 25_000,
  });
  const [{ id }] = await importDrive(store, drive, 'link', 'cloud');
  const listStatuses = () =>
    store.get(getCurrentEventAtom(id))!.timeline.segments.map(({ clips }) => clips.front!.status);
  const countReadClips = () => new Set(readFileNames.filter((name) => name.endsWith('.mp4'))).size;
  return { services, store, drive, id, listStatuses, countReadClips };
}

test('opening fetches only the segment 10 s before the trigger', async () => {
  const { store, id, listStatuses, countReadClips } = await linkCloudEvent();
  expect(countReadClips()).toBe(0);

  await store.set(openEventAtom, id);

  expect(listStatuses()).toEqual(['unprobed', 'ok', 'unprobed', 'unprobed']);
  expect(countReadClips()).toBe(1);
});

test('an aborted opening fetches nothing and can be repeated', async () => {
  const { store, id, countReadClips } = await linkCloudEvent();

  expect([(await store.set(openEventAtom, id, AbortSignal.abort())).status, countReadClips()]).toEqual([
    'loading',
    0,
  ]);
  expect((await store.set(openEventAtom, id)).status).toBe('ready');
});

test.each([
  [1, 'ready', 1],
  [2, 'loading', 0],
])(
  'after %d of 2 screens close, an opening is %s with %d fetched clips',
  async (closedCount, ...expected) => {
    const { store, id, countReadClips } = await linkCloudEvent();
    const unsubscribeFunctions = [1, 2].map(() => store.sub(getScreenSignalAtom(id), jest.fn()));

    const opening = store.set(openEventForScreenAtom, id);
    unsubscribeFunctions.slice(0, closedCount).forEach((unsubscribe) => unsubscribe());

    expect([(await opening).status, countReadClips()]).toEqual(expected);
  },
);

test('fetches the watched segment and the next, with progress', async () => {
  const { store, id, listStatuses } = await linkCloudEvent();
  const fetches: unknown[] = [];
  store.sub(getSegmentFetchAtom(id), () => fetches.push(store.get(getSegmentFetchAtom(id))));

  await store.set(prepareSegmentsAtom, id, 0, signal);

  expect(listStatuses()).toEqual(['ok', 'ok', 'unprobed', 'unprobed']);
  expect(fetches.slice(-2)).toEqual([
    { status: 'fetching', segmentTimestamp: '2026-11-15T09:00:12', progressFraction: 1 },
    null,
  ]);
});

test('reports a failed fetch, and marks no clip as damaged', async () => {
  const { services, store, id, listStatuses } = await linkCloudEvent();
  services.externalStorage.copyFile = () => Promise.reject(new StorageError('sourceUnavailable', 'offline'));

  await store.set(prepareSegmentsAtom, id, 0, signal);

  expect(store.get(getSegmentFetchAtom(id))).toEqual({ status: 'failed', errorCode: 'sourceUnavailable' });
  expect(new Set(listStatuses())).toEqual(new Set(['unprobed']));
});

test('makes the duration exact when every clip is prepared', async () => {
  const { store, id } = await linkCloudEvent();
  const { segments } = (await store.set(requireOpenedEventAtom, id)).timeline;

  await prepareEventClips(store, id, listLinkedClips(segments), createSilentTransfer());

  const { summary, timeline } = store.get(getCurrentEventAtom(id))!;
  expect([timeline.durationMs, summary.isDurationEstimated]).toEqual([48_000, false]);
});

test('plays a fetched copy, which the next launch deletes', async () => {
  const { services, store, drive, id } = await linkCloudEvent();
  const { timeline } = await store.set(requireOpenedEventAtom, id);

  const { uri } = await store.set(resolveMediaAtom, timeline.segments[1].clips.front!.location);

  expect(readFileSync(fileURLToPath(uri), 'base64')).toBe(readClips(drive)['2026-11-15_09-00-12-front.mp4']);
  await launchLibrary(services);
  expect(listContainerFiles(store)).toEqual(listReferencedFiles(store));
});
