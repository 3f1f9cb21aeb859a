import { renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { EventOptions } from '../../../test/builders/writeDrive';
import { listFiles, readClips } from '../../../test/support/directoryContent';
import { importDrive } from '../../../test/support/importDrive';
import { injectWriteFault } from '../../../test/support/injectWriteFault';
import { runForEachStep, type Fault } from '../../../test/support/libraryFaults';
import {
  createDrive,
  createLibraryServices,
  describeLibrary,
  getContainerDirectory,
  launchLibrary,
  listContainerFiles,
  listReferencedFiles,
} from '../../../test/support/libraryFixture';
import { createAppStore, type AppStore } from '../appStore';
import { getCurrentEventAtom } from '../library/eventAccess';
import { openEventAtom } from '../library/openedEvent';
import { loadEventTrackAtom } from '../telemetry/eventTelemetry';
import { getDamagedClipsAtom, getRepairStateAtom, repairEventAtom } from './repairEvent';

const EVENT_ID = 'event-2026-11-15_09-00-03';
const CRASH_EVENT: EventOptions = {
  segmentDurationsMs: [1000, 1000],
  telemetry: () => ({ speedKph: 36 }),
  getClipOverrides: (_camera, segmentIndex) => (segmentIndex === 1 ? { damage: 'noMoov' } : undefined),
};
const UNPLAYABLE_EVENT: EventOptions = {
  segmentDurationsMs: [2000],
  getClipOverrides: () => ({ damage: 'noMoov' }),
};

async function importEvents(events: EventOptions[], mode: 'copy' | 'link' = 'copy') {
  const services = createLibraryServices();
  const store = createAppStore(services);
  const driveDirectory = createDrive(...events);
  await importDrive(store, driveDirectory, mode);
  await store.set(openEventAtom, EVENT_ID);
  return { services, store, driveDirectory };
}

async function repairEvent(store: AppStore) {
  await store.set(repairEventAtom, EVENT_ID);
  return store.get(getRepairStateAtom(EVENT_ID));
}

test("adds every camera's last segment to the event, with its telemetry", async () => {
  const { store } = await importEvents([CRASH_EVENT]);

  expect(await repairEvent(store)).toEqual({ status: 'finished', repairedCount: 2, unrepairableReasons: [] });

  const { timeline } = store.get(getCurrentEventAtom(EVENT_ID))!;
  expect(timeline.durationMs).toBeCloseTo(2000, -1);
  expect(await store.set(loadEventTrackAtom, timeline)).toHaveLength(72);
  expect(store.get(getDamagedClipsAtom(EVENT_ID))).toEqual([]);
});

test('leaves the originals untouched', async () => {
  const { store, driveDirectory } = await importEvents([CRASH_EVENT]);

  await repairEvent(store);

  expect(readClips(getContainerDirectory(store))).toMatchObject(readClips(driveDirectory));
});

test('repairs a linked event without writing to its drive', async () => {
  const { store, driveDirectory } = await importEvents([CRASH_EVENT], 'link');
  const expectedClips = readClips(driveDirectory);

  expect(await repairEvent(store)).toMatchObject({ repairedCount: 2 });

  expect(readClips(driveDirectory)).toEqual(expectedClips);
});

test('fails if the drive of a linked event is absent', async () => {
  const { store, driveDirectory } = await importEvents([CRASH_EVENT], 'link');
  renameSync(driveDirectory, `${driveDirectory}-unplugged`);

  const state = await repairEvent(store);

  renameSync(`${driveDirectory}-unplugged`, driveDirectory);
  expect(state).toEqual({ status: 'failed', errorCode: 'sourceUnavailable' });
});

test.each([
  ['2026-11-14T09:00:00', { repairedCount: 2 }],
  ['2026-11-14T08:59:59', { repairedCount: 0, unrepairableReasons: ['noParameterSets', 'noParameterSets'] }],
])('takes parameter sets from another event within 24 hours (%s)', async (startLocalTime, expectedState) => {
  const { store } = await importEvents([UNPLAYABLE_EVENT, { startLocalTime }]);

  expect(await repairEvent(store)).toMatchObject(expectedState);
});

test('does not take parameter sets from a car with other cameras', async () => {
  const otherEvent: EventOptions = {
    startLocalTime: '2026-11-15T08:00:00',
    cameras: ['front', 'leftPillar'],
  };
  const { store } = await importEvents([UNPLAYABLE_EVENT, otherEvent]);

  expect(await repairEvent(store)).toMatchObject({ repairedCount: 0 });
});

test('does not take parameter sets from another camera', async () => {
  const getClipOverrides = (camera) => (camera === 'back' ? ({ damage: 'noMoov' } as const) : undefined);
  const { store } = await importEvents([{ ...UNPLAYABLE_EVENT, getClipOverrides }]);

  expect(await repairEvent(store)).toMatchObject({ unrepairableReasons: ['noParameterSets'] });
});

test('puts an event without a readable clip into the library', async () => {
  const getClipOverrides = () => ({ damage: 'noMoov', hasInBandParameterSets: true }) as const;
  const { store } = await importEvents([{ ...UNPLAYABLE_EVENT, getClipOverrides }]);

  await repairEvent(store);

  expect(describeLibrary(store)).toEqual([`${EVENT_ID} 2000`]);
});

test('repairs the other clips if one holds no frame', async () => {
  const driveDirectory = createDrive(CRASH_EVENT);
  const clipPath = listFiles(driveDirectory).find((filePath) => filePath.endsWith('09-00-01-back.mp4'))!;
  writeFileSync(path.join(driveDirectory, clipPath), Buffer.alloc(5000));
  const store = await launchLibrary();
  await importDrive(store, driveDirectory);

  expect(await repairEvent(store)).toMatchObject({ repairedCount: 1, unrepairableReasons: ['noFrames'] });
});

test('does not offer to repair an empty clip', async () => {
  const getClipOverrides = (camera) => (camera === 'back' ? ({ damage: 'empty' } as const) : undefined);
  const { store } = await importEvents([{ ...CRASH_EVENT, getClipOverrides }]);

  expect(store.get(getDamagedClipsAtom(EVENT_ID))).toEqual([]);
});

describe.each(['kill', 'diskFull', 'cancel'] as const)('after a %s at each step', (faultName) => {
  test('a launch finds no orphan, and the repair can be completed', async () => {
    const stepCount = await runForEachStep(async (stepIndex) => {
      const { services } = await importEvents([CRASH_EVENT]);
      const cancelRepair = () => faultyStore.get(getRepairStateAtom(EVENT_ID)).controller.abort();
      const fault: Fault = faultName === 'cancel' ? { action: cancelRepair } : faultName;
      const injection = injectWriteFault(services, fault, stepIndex);
      const faultyStore = createAppStore(injection.services);

      await repairEvent(faultyStore);

      const stagedFiles = listContainerFiles(faultyStore).filter((filePath) =>
        filePath.startsWith('temporary'),
      );
      expect(faultName === 'kill' ? [] : stagedFiles).toEqual([]);
      const store = await launchLibrary(services);
      expect(listContainerFiles(store)).toEqual(listReferencedFiles(store));
      await repairEvent(store);
      expect(listReferencedFiles(store).filter((filePath) => filePath.includes('repaired'))).toHaveLength(2);
      return injection.hasOccurred();
    });

    expect(stepCount).toBeGreaterThan(15);
  });
});
