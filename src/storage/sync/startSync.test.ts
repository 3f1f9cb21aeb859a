import { createMemoryKeyValueStore } from '../../../dev/node/memoryKeyValueStore';
import { buildTimeline } from '../../../test/builders/buildTimeline';
import { createFakeDevice } from '../../../test/fakeDevice';
import storedSyncState from '../../../test/fixtures/storedFormats/syncState.v1.json';
import storedSyncVersions from '../../../test/fixtures/storedFormats/syncVersion.v1.json';
import { createTestStore } from '../../../test/support/testServices';
import { BackendError } from '../../services/backendError';
import { saveAnnotationAtom } from '../edit/annotations';
import { linkedDevicesAtom } from './linkedDevices';
import { startSync } from './startSync';
import { isSyncEnabledAtom } from './syncState';
import { syncStatusAtom } from './syncStatus';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

async function startApp({ isEnabled = true, storedValues = {} } = {}) {
  const device = createFakeDevice();
  const backend = {
    enableSync: jest.fn(async () => undefined),
    pullRecords: jest.fn(async () => ({
      records: [],
      cursor: 'c',
      hasMore: false,
      isRestarted: false,
      serverTime: Date.now(),
    })),
    pushRecords: jest.fn(async (records) => records.map(() => ({ status: 'accepted' }))),
  };
  const { store } = createTestStore({
    backend,
    device,
    keyValueStore: createMemoryKeyValueStore(storedValues),
  });
  const stopSync = startSync(store);
  if (isEnabled) store.set(isSyncEnabledAtom, true);
  await jest.advanceTimersByTimeAsync(0);

  return {
    backend,
    device,
    store,
    stopSync,
    addAnnotation: () =>
      store.set(saveAnnotationAtom, buildTimeline(), null, {
        name: 'Near miss',
        color: '#D2F65A',
        startMs: 0,
        endMs: 3_000,
      }),
    /** Advances the time and returns the number of pulls meanwhile. */
    async countPulls(durationMs: number) {
      backend.pullRecords.mockClear();
      await jest.advanceTimersByTimeAsync(durationMs);
      return backend.pullRecords.mock.calls.length;
    },
  };
}

test('is off on a fresh install', async () => {
  const { backend, addAnnotation, countPulls } = await startApp({ isEnabled: false });
  addAnnotation();

  expect(await countPulls(60_000)).toBe(0);
  expect(backend.enableSync).not.toHaveBeenCalled();
});

test('polls every 15 s', async () => {
  const { countPulls } = await startApp();

  expect([await countPulls(14_999), await countPulls(1), await countPulls(60_000)]).toEqual([0, 1, 4]);
});

test('pushes an edit after half a second', async () => {
  const { backend, addAnnotation, countPulls } = await startApp();
  addAnnotation();

  await countPulls(500);

  expect(backend.pushRecords.mock.calls).toMatchObject([[[{ kind: 'annotation', name: 'Near miss' }]]]);
});

test('waits while offline and sends the edit on reconnection', async () => {
  const { backend, device, store, addAnnotation, countPulls } = await startApp();
  device.setConnected(false);
  addAnnotation();
  expect(await countPulls(60_000)).toBe(0);
  expect(store.get(syncStatusAtom)).toEqual({ type: 'offline', unsentCount: 1 });

  device.setConnected(true);
  await countPulls(0);

  expect(backend.pushRecords).toHaveBeenCalledTimes(1);
});

test('syncs once on leaving the foreground, then not until the return', async () => {
  const { device, countPulls } = await startApp();

  device.setForeground(false);
  expect(await countPulls(600_000)).toBe(1);
  device.setForeground(true);
  expect(await countPulls(0)).toBe(1);
});

test('backs off after failures, and recovers within 40 s', async () => {
  const { backend, store, countPulls } = await startApp();
  const answerPull = backend.pullRecords.getMockImplementation();
  backend.pullRecords.mockRejectedValue(new BackendError('unreachable', 'timeout'));
  await countPulls(120_000);

  expect(await countPulls(200_000)).toBeLessThanOrEqual(10);
  backend.pullRecords.mockImplementation(answerPull);
  await countPulls(40_000);
  expect(store.get(syncStatusAtom).type).toBe('upToDate');
});

test('honors Retry-After, also after an edit and a return to the foreground', async () => {
  const { backend, device, addAnnotation, countPulls } = await startApp();
  backend.pullRecords.mockRejectedValueOnce(new BackendError('rate_limited', 'too many', 120_000));
  await countPulls(15_000);

  addAnnotation();
  device.setForeground(true);

  expect([await countPulls(119_999), await countPulls(1)]).toEqual([0, 1]);
});

test('stops when sync is turned off', async () => {
  const { store, addAnnotation, countPulls } = await startApp();

  store.set(isSyncEnabledAtom, false);
  addAnnotation();

  expect(await countPulls(60_000)).toBe(0);
});

test('continues from version 1 of the stored state and its pending version', async () => {
  const { backend, store } = await startApp({
    isEnabled: false,
    storedValues: { ...storedSyncState, ...storedSyncVersions },
  });

  expect(backend.pullRecords).toHaveBeenCalledWith('7c1f0e0a-3f5b-4b53-9d43-0d6f1c1f6a10:12');
  expect(backend.pushRecords.mock.calls).toMatchObject([[[{ id: 'a', name: 'Near miss' }]]]);
  expect(store.get(linkedDevicesAtom)).toMatchObject([{ name: 'iPhone 17' }]);
});
