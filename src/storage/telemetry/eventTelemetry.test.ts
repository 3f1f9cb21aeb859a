import { readdirSync, renameSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { writeDrive, type EventOptions } from '../../../test/builders/writeDrive';
import { importDrive } from '../../../test/support/importDrive';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { createTestStore } from '../../../test/support/testServices';
import { StorageError } from '../../domain/files/storageError';
import { createSilentTransfer } from '../../domain/files/transfer';
import type { EventTimeline } from '../../domain/recording/eventTimeline';
import { createAppStore, type AppStore } from '../appStore';
import { STREAM_CACHE_DIRECTORY } from '../library/containerPaths';
import { listLinkedClips, prepareEventClips } from '../library/eventAccess';
import { requireOpenedEventAtom } from '../library/openedEvent';
import { getEventTelemetryAtom, loadEventTrackAtom, type EventTelemetry } from './eventTelemetry';

const DRIVE: EventOptions = {
  cameras: ['front', 'back'],
  segmentDurationsMs: [1000, 1000, 1000, 1000],
  triggerEventTimeMs: 0,
  telemetry: (eventTimeMs) => ({ az: eventTimeMs / 1000 }),
};

async function openEvent(options = DRIVE, mode: 'copy' | 'link' = 'copy', kind: 'drive' | 'cloud' = 'drive') {
  const { store, services } = createTestStore();
  const directory = writeDrive(path.join(createTemporaryDirectory(), 'drive'), [options]);
  const [{ id }] = await importDrive(store, directory, mode, kind);
  const { timeline } = await store.set(requireOpenedEventAtom, id);
  const openByteSource = jest.spyOn(services.files, 'openByteSource');
  const countOpenedClips = () => openByteSource.mock.calls.filter(([uri]) => !uri.endsWith('.bin')).length;
  return { store, services, directory, id, timeline, countOpenedClips };
}

/** Subscribes until a state satisfies `isExpected`, and resolves to every state until then. */
function collectStates(
  store: AppStore,
  timeline: EventTimeline,
  isExpected = (state: EventTelemetry) => state.isComplete,
) {
  const telemetryAtom = getEventTelemetryAtom(timeline);
  const states = [store.get(telemetryAtom)];
  return new Promise<EventTelemetry[]>((resolve) => {
    const unsubscribe = store.sub(telemetryAtom, () => {
      states.push(store.get(telemetryAtom));
      if (!isExpected(store.get(telemetryAtom))) return;
      resolve([...states]);
      unsubscribe();
    });
  });
}

afterEach(() => jest.useRealTimers());

test('publishes the segment of the trigger first, then the whole track with its analysis', async () => {
  const { store, timeline } = await openEvent({ ...DRIVE, triggerEventTimeMs: 3000 });
  const states = await collectStates(store, timeline);

  expect(states.map(({ status, track }) => [status, track.length])).toEqual([
    ['loading', 0],
    ['ready', 36],
    ['ready', 72],
    ['ready', 144],
  ]);
  expect(states[1].track[0]).toMatchObject({ eventTimeMs: 3000, az: 3 });
  expect(states[3].analysis?.smoothnessScore).toBe(100);
});

test('releases the track when the last subscriber leaves', async () => {
  const { store, timeline } = await openEvent();
  await collectStates(store, timeline);

  expect(store.get(getEventTelemetryAtom(timeline)).track).toEqual([]);
});

test.each([
  ['with', DRIVE, 'ready', 4],
  ['without', { ...DRIVE, telemetry: undefined }, 'none', 8],
])('parses clips %s telemetry only once, also across a relaunch', async (_, options, status, clipCount) => {
  const { store, services, timeline, countOpenedClips } = await openEvent(options);
  const firstState = (await collectStates(store, timeline)).at(-1);
  const secondState = (await collectStates(createAppStore(services), timeline)).at(-1);

  expect(firstState?.status).toBe(status);
  expect(secondState).toEqual(firstState);
  expect(countOpenedClips()).toBe(clipCount);
});

test('parses a segment again whose cache file is incomplete', async () => {
  const { store, services, id, timeline, countOpenedClips } = await openEvent();
  const track = await store.set(loadEventTrackAtom, timeline);
  const cacheDirectory = fileURLToPath(services.files.getUri(`telemetry/${id}`));
  truncateSync(path.join(cacheDirectory, readdirSync(cacheDirectory)[0]), 200);

  expect(await store.set(loadEventTrackAtom, timeline)).toEqual(track);
  expect(countOpenedClips()).toBe(5);
});

test('delivers the track when the disk is too full for the cache', async () => {
  const { store, services, timeline } = await openEvent();
  jest.spyOn(services.files, 'openByteSink').mockRejectedValue(new StorageError('diskFull', 'no space'));

  expect(await store.set(loadEventTrackAtom, timeline)).toHaveLength(144);
});

test('rejects for an export if the drive is unplugged', async () => {
  const { store, directory, timeline } = await openEvent(DRIVE, 'link');
  renameSync(directory, `${directory}-unplugged`);

  await expect(store.set(loadEventTrackAtom, timeline)).rejects.toBeInstanceOf(StorageError);
});

test('does not report "none" while the drive is unplugged, and loads once it is back', async () => {
  const { store, directory, timeline } = await openEvent(DRIVE, 'link');
  renameSync(directory, `${directory}-unplugged`);
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const collecting = collectStates(store, timeline);
  while (jest.getTimerCount() === 0) await new Promise(setImmediate);
  renameSync(`${directory}-unplugged`, directory);
  jest.runOnlyPendingTimers();

  expect((await collecting).map((state) => state.status)).toEqual(['loading', 'ready', 'ready', 'ready']);
});

describe('an event linked to a cloud directory', () => {
  test('reads only the segment that is being watched', async () => {
    const { store, services, timeline } = await openEvent(DRIVE, 'link', 'cloud');
    const copyFile = jest.spyOn(services.externalStorage, 'copyFile');
    const states = await collectStates(store, timeline, (state) => state.status === 'ready');

    expect(states.at(-1)).toMatchObject({ isComplete: false, track: { length: 36 } });
    expect(copyFile).not.toHaveBeenCalled();
  });

  test('does not download a probed segment again', async () => {
    const { store, services, id, timeline: unprobedTimeline } = await openEvent(DRIVE, 'link', 'cloud');
    await prepareEventClips(store, id, listLinkedClips(unprobedTimeline.segments), createSilentTransfer());
    const { timeline } = await store.set(requireOpenedEventAtom, id);
    await services.files.deletePath(STREAM_CACHE_DIRECTORY);
    const copyFile = jest.spyOn(services.externalStorage, 'copyFile');
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
    const relaunchedStore = createAppStore(services);
    const unsubscribe = relaunchedStore.sub(getEventTelemetryAtom(timeline), () => {});
    while (jest.getTimerCount() === 0) await new Promise(setImmediate);
    unsubscribe();

    expect(copyFile).not.toHaveBeenCalled();
  });
});
