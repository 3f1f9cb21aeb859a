import { createMemoryKeyValueStore } from '../../../dev/node/memoryKeyValueStore';
import { buildTimeline } from '../../../test/builders/buildTimeline';
import { createTestVehicleData, signInToVehicleData } from '../../../test/fakeVehicleData';
import storedSession from '../../../test/fixtures/storedFormats/vehicleDataSession.v1.json';
import storedSnapshots from '../../../test/fixtures/storedFormats/vehicleDataSnapshots.v1.json';
import { createTestStore } from '../../../test/support/testServices';
import { createAppStore } from '../appStore';
import {
  getEventVehicleDataAtom,
  loadEventSnapshotsAtom,
  refreshEventVehicleDataAtom,
} from './eventVehicleData';
import { signedInEmailAtom, signOutAtom } from './vehicleDataSession';

const EVENT = {
  timeline: buildTimeline({
    sourceEventId: 'event',
    startLocalTime: '2026-09-14T16:42:00',
    utcOffsetMinutes: -420,
  }),
};
const stateAtom = getEventVehicleDataAtom(EVENT.timeline);

async function createSignedInApp() {
  const vehicleData = createTestVehicleData();
  const clock = { monotonicMs: 0, getEpochMs: () => 0, getMonotonicMs: () => clock.monotonicMs };
  const { store, services } = createTestStore({ vehicleData, clock });
  await signInToVehicleData(store);
  const refreshVehicleData = () => store.set(refreshEventVehicleDataAtom, EVENT.timeline);
  return { store, services, vehicleData, clock, refreshVehicleData };
}

test('sends nothing before the user signs in', async () => {
  const vehicleData = createTestVehicleData();
  const { store } = createTestStore({ vehicleData });

  expect(await store.set(loadEventSnapshotsAtom, EVENT)).toEqual([]);
  expect(store.get(stateAtom).status).toBe('signedOut');
  expect(vehicleData.listSnapshots).not.toHaveBeenCalled();
});

test("requests the event's time in the car's zone, with 10 minutes on each side", async () => {
  const { vehicleData, refreshVehicleData } = await createSignedInApp();

  await refreshVehicleData();

  expect(vehicleData.listSnapshots).toHaveBeenCalledWith({
    startEpochMs: Date.parse('2026-09-14T23:32:00Z'),
    endEpochMs: Date.parse('2026-09-14T23:53:00Z'),
  });
});

test.each([
  ['unreachable', 'retrying'],
  ['trial_ended', 'trialEnded'],
  ['sign_in_required', 'expired'],
])(
  'after a relaunch, %s gives the status %s and keeps the cached snapshots',
  async (errorCode, expectedStatus) => {
    const { services, vehicleData, refreshVehicleData } = await createSignedInApp();
    await refreshVehicleData();
    const store = createAppStore(services);
    vehicleData.failRequests(errorCode);

    expect(await store.set(loadEventSnapshotsAtom, EVENT)).toHaveLength(8);
    expect(store.get(stateAtom).status).toBe(expectedStatus);
  },
);

describe('after the trial', () => {
  const nextTimeline = buildTimeline({
    sourceEventId: 'next',
    startLocalTime: '2026-09-14T16:43:00',
    utcOffsetMinutes: -420,
  });
  const mergedTimeline = {
    ...EVENT.timeline,
    segments: [...EVENT.timeline.segments, ...nextTimeline.segments],
  };

  test.each([
    ['merge', [EVENT.timeline, nextTimeline], mergedTimeline, 14],
    ['split', [mergedTimeline], nextTimeline, 8],
  ])('a %s keeps the cached snapshots', async (_title, openedTimelines, timeline, expectedCount) => {
    const { store, vehicleData } = await createSignedInApp();
    for (const openedTimeline of openedTimelines)
      await store.set(refreshEventVehicleDataAtom, openedTimeline);
    vehicleData.failRequests('trial_ended');

    expect(await store.set(loadEventSnapshotsAtom, { timeline })).toHaveLength(expectedCount);
  });
});

test('sends no request until Retry-After has passed', async () => {
  const { store, vehicleData, clock, refreshVehicleData } = await createSignedInApp();
  vehicleData.failRequests('rate_limited', 90_000);
  expect(await refreshVehicleData()).toBe(90_000);
  vehicleData.stopFailingRequests();

  clock.monotonicMs = 89_999;
  expect(await refreshVehicleData()).toBe(1);
  expect(vehicleData.listSnapshots).toHaveBeenCalledTimes(1);

  clock.monotonicMs = 90_000;
  expect(await refreshVehicleData()).toBeNull();
  expect(store.get(stateAtom).status).toBe('ready');
});

test('signing out removes the cache, and a response that arrives afterwards is dropped', async () => {
  const { store, vehicleData, refreshVehicleData } = await createSignedInApp();
  await refreshVehicleData();
  const { snapshots } = store.get(stateAtom);
  vehicleData.listSnapshots.mockImplementationOnce(() => store.set(signOutAtom).then(() => snapshots));

  await refreshVehicleData();

  expect(store.get(stateAtom)).toEqual({ status: 'signedOut', snapshots: [] });
});

test.each([
  ['owner@example.com', 8],
  ['other@example.com', 0],
])('after a 401, signing in as %s leaves %d cached snapshots', async (email, expectedCount) => {
  const { store, vehicleData, refreshVehicleData } = await createSignedInApp();
  await refreshVehicleData();
  vehicleData.failRequests('sign_in_required');
  await refreshVehicleData();
  vehicleData.stopFailingRequests();

  await signInToVehicleData(store, email);

  expect(store.get(stateAtom).snapshots).toHaveLength(expectedCount);
});

test('opens version 1 of the stored session and snapshots', () => {
  const { store } = createTestStore({
    keyValueStore: createMemoryKeyValueStore({ ...storedSession, ...storedSnapshots }),
  });

  expect(store.get(signedInEmailAtom)).toBe('owner@example.com');
  expect(store.get(stateAtom).snapshots).toMatchObject([{ epochMs: 1789429320000, batteryPct: 72 }]);
});
