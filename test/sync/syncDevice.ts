import { createKeyValueSecureStorage } from '../../dev/keyValueSecureStorage';
import { createMemoryKeyValueStore } from '../../dev/node/memoryKeyValueStore';
import type { TestBackend } from '../../server/test/testBackend';
import { createHttpBackend } from '../../src/adapters/backend/httpBackend';
import { BackendError } from '../../src/services/backendError';
import { createAppStore } from '../../src/storage/appStore';
import { annotationRecords, saveAnnotationAtom } from '../../src/storage/edit/annotations';
import { createPairingCodeAtom, redeemPairingCodeAtom } from '../../src/storage/sync/linkedDevices';
import { runSyncAtom } from '../../src/storage/sync/runSync';
import { isSyncEnabledAtom } from '../../src/storage/sync/syncState';
import { buildTimeline } from '../builders/buildTimeline';
import { createTestServices } from '../support/testServices';

type NetworkFault = 'none' | 'offline' | 'pullResponseLost' | 'pushResponseLost';

const TIMELINE = buildTimeline();

/** The app's storage and HTTP adapter, with controls for its network, clock and disk. */
export function createSyncDevice(server: TestBackend, deviceName = 'Phone') {
  const controls = {
    instanceIndex: 0,
    fault: 'none' as NetworkFault,
    clockSkewMs: 0,
    remainingWriteCount: Infinity,
  };
  const secureStorage = createKeyValueSecureStorage(createMemoryKeyValueStore());
  const httpBackends = server.servers.map(({ url }) =>
    createHttpBackend({ baseUrl: url, secureStorage, deviceName }),
  );
  const memoryStore = createMemoryKeyValueStore();
  const requestNames: string[] = [];
  const acknowledgedRecords = [];

  async function sendRequest(name: string, requestArguments: unknown[]) {
    requestNames.push(name);
    if (controls.fault === 'offline') throw new BackendError('unreachable', 'offline');
    const response = await httpBackends[controls.instanceIndex][name](...requestArguments);
    const lostResponseName = { pullResponseLost: 'pullRecords', pushResponseLost: 'pushRecords' }[
      controls.fault
    ];
    if (name === lostResponseName) throw new BackendError('unreachable', 'response lost');
    if (name === 'pushRecords') {
      acknowledgedRecords.push(
        ...requestArguments[0].filter((_, index) => response[index].status === 'accepted'),
      );
    }
    return response;
  }

  const services = createTestServices({
    backend: Object.fromEntries(
      Object.keys(httpBackends[0]).map((name) => [
        name,
        (...requestArguments) => sendRequest(name, requestArguments),
      ]),
    ),
    clock: {
      getEpochMs: () => server.clock.epochMs + controls.clockSkewMs,
      getMonotonicMs: () => performance.now(),
    },
    keyValueStore: {
      ...memoryStore,
      setString(key, value) {
        if ((controls.remainingWriteCount -= 1) < 0) throw new Error('simulated write failure');
        memoryStore.setString(key, value);
      },
    },
  });

  const device = {
    controls,
    services,
    requestNames,
    acknowledgedRecords,
    store: createAppStore(services),
    relaunch() {
      device.store = createAppStore(services);
    },
    sync: () => device.store.set(runSyncAtom),
    saveAnnotation: (id: string, name: string) =>
      device.store.set(saveAnnotationAtom, TIMELINE, id, {
        name,
        color: '#D2F65A',
        startMs: 5_000,
        endMs: 8_000,
      }),
    readAnnotations: () =>
      device.store
        .get(annotationRecords.allRecordsAtom)
        .toSorted((first, second) => first.id.localeCompare(second.id)),
    readNames: () => device.readAnnotations().flatMap(({ name, deleted }) => (deleted ? [] : [name])),
  };
  return device;
}

export type SyncDevice = ReturnType<typeof createSyncDevice>;

export async function linkDevices(devices: SyncDevice[]) {
  for (const { store } of devices) store.set(isSyncEnabledAtom, true);
  for (const device of devices.slice(1)) {
    await device.store.set(redeemPairingCodeAtom, await devices[0].store.set(createPairingCodeAtom));
  }
  await syncDevices(devices);
}

/** Two rounds: the first uploads every edit and the second distributes it. */
export async function syncDevices(devices: SyncDevice[]) {
  for (const device of [...devices, ...devices]) await device.sync();
}

/** Every device here has the same client address, so its rate limits are reset first. */
export async function createLinkedDevices(server: TestBackend, deviceNames = ['Phone', 'Tablet']) {
  await server.runSql('DELETE FROM rate_limits');
  const devices = deviceNames.map((name) => createSyncDevice(server, name));
  await linkDevices(devices);
  return devices;
}
