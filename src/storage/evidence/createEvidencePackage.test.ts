import { readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createPreviewArchiver } from '../../../dev/preview/files/previewArchiver';
import { buildClip } from '../../../test/builders/buildClip';
import type { EventOptions } from '../../../test/builders/writeDrive';
import { readPacketFile } from '../../../test/builders/writePacketFile';
import { createFakeVideoExporter } from '../../../test/fakeVideoExporter';
import { listFiles } from '../../../test/support/directoryContent';
import { listClipRequests, scanHub, startTestHub } from '../../../test/support/hubFixture';
import { importDrive } from '../../../test/support/importDrive';
import { injectWriteFault } from '../../../test/support/injectWriteFault';
import { runForEachStep, type Fault } from '../../../test/support/libraryFaults';
import {
  createDrive,
  createLibraryServices,
  getContainerDirectory,
  launchLibrary,
  listContainerFiles,
} from '../../../test/support/libraryFixture';
import { createMemoryByteSource } from '../../../test/support/memoryByteSource';
import { readZip, verifyChecksums } from '../../../test/support/readZip';
import type { EvidenceSelection } from '../../domain/evidence/evidenceSelection';
import type { Services } from '../../services/services';
import { createAppStore, type AppStore } from '../appStore';
import { importScannedEventsAtom } from '../import/startImport';
import { mergeEventsAtom } from '../library/editLibrary';
import { eventSummariesAtom } from '../library/eventSummaries';
import { requireOpenedEventAtom } from '../library/openedEvent';
import { repairEventAtom } from '../repair/repairEvent';
import { createEvidencePackageAtom } from './createEvidencePackage';

const DRIVING_EVENT: EventOptions = { segmentDurationsMs: [1000, 1000, 1000], telemetry: () => ({}) };

function createStore(services: Services) {
  const { files } = services;
  return createAppStore({
    ...services,
    archiver: createPreviewArchiver(files),
    videoExporter: createFakeVideoExporter(files),
  });
}

async function importEvents(
  events = [DRIVING_EVENT],
  mode: 'copy' | 'link' = 'copy',
  kind: 'drive' | 'cloud' = 'drive',
) {
  const services = createLibraryServices();
  const store = createStore(services);
  const driveDirectory = createDrive(...events);
  const summaries = await importDrive(store, driveDirectory, mode, kind);
  const findDrivePath = (name: string) =>
    path.join(
      driveDirectory,
      listFiles(driveDirectory).find((filePath) => filePath.endsWith(name))!,
    );
  return { services, store, driveDirectory, summaries, findDrivePath };
}

async function createRequest(store: AppStore, overrides: Partial<EvidenceSelection> = {}) {
  const event = await store.set(requireOpenedEventAtom, store.get(eventSummariesAtom)[0].id);
  const { durationMs, cameras } = event.timeline;
  const selection = {
    range: { startMs: 0, endMs: durationMs },
    cameras,
    hasViewingCopy: false,
    ...overrides,
  };
  return { event, selection, signal: new AbortController().signal, onProgress: () => undefined };
}

async function createPackage(store: AppStore, overrides: Partial<EvidenceSelection> = {}) {
  const result = await store.set(createEvidencePackageAtom, await createRequest(store, overrides));
  const contents = await readZip(readFileSync(path.join(getContainerDirectory(store), result.path)));
  return { ...result, contents, names: Object.keys(contents).sort() };
}

function listTemporaryFiles(store: AppStore) {
  return listContainerFiles(store).filter((filePath) => filePath.startsWith('temporary/'));
}

test.each([
  ['copy', 'drive'],
  ['link', 'drive'],
  ['link', 'cloud'],
] as const)('holds the selected originals of a %s from a %s, and their hashes', async (mode, kind) => {
  const { store, findDrivePath } = await importEvents([DRIVING_EVENT], mode, kind);

  const { contents, names } = await createPackage(store, {
    range: { startMs: 1000, endMs: 2500 },
    cameras: ['back'],
  });

  const originalNames = ['2026-11-15_09-00-01-back.mp4', '2026-11-15_09-00-02-back.mp4', 'event.json'];
  const hashedNames = [...originalNames.map((name) => `originals/${name}`), 'summary.html', 'telemetry.csv'];
  expect(names).toEqual(['SHA256SUMS.txt', ...hashedNames]);
  expect(verifyChecksums(contents)).toEqual(hashedNames);
  for (const name of originalNames) {
    expect(contents[`originals/${name}`].equals(readFileSync(findDrivePath(name)))).toBe(true);
  }
});

test('limits the telemetry to the range', async () => {
  const { store } = await importEvents();

  const { contents } = await createPackage(store, { range: { startMs: 1000, endMs: 1500 } });

  const times = contents['telemetry.csv'].toString().match(/^2026[^,]+/gm)!;
  expect([times[0], times.at(-1)]).toEqual(['2026-11-15T09:00:01.000', '2026-11-15T09:00:01.498']);
});

test('has no telemetry file for a parked car', async () => {
  const { store } = await importEvents([{ segmentDurationsMs: [1000] }]);

  expect((await createPackage(store)).names).not.toContain('telemetry.csv');
});

test('holds both files of a repaired clip', async () => {
  const getClipOverrides = (_camera, index) => (index === 2 ? ({ damage: 'noMoov' } as const) : undefined);
  const { store, summaries } = await importEvents([{ ...DRIVING_EVENT, getClipOverrides }]);
  await store.set(repairEventAtom, summaries[0].id);

  const { contents, names } = await createPackage(store, {
    range: { startMs: 2000, endMs: 3000 },
    cameras: ['front'],
  });

  expect(names.filter((name) => name.endsWith('.mp4'))).toEqual([
    'originals/2026-11-15_09-00-02-front.mp4',
    'repaired/2026-11-15_09-00-02-front-repaired.mp4',
  ]);
  expect(contents['summary.html'].toString()).toContain('their timing is estimated');
});

test('keeps the event.json of each part of a merged event', async () => {
  const { store, summaries } = await importEvents([
    { segmentDurationsMs: [2000] },
    { segmentDurationsMs: [2000], startLocalTime: '2026-11-15T09:00:02' },
  ]);
  await store.set(
    mergeEventsAtom,
    summaries.map(({ id }) => id),
  );

  const { names } = await createPackage(store, { cameras: ['front'] });

  expect(names.filter((name) => name.startsWith('originals/'))).toEqual([
    'originals/event-2026-11-15_09-00-03/2026-11-15_09-00-00-front.mp4',
    'originals/event-2026-11-15_09-00-03/event.json',
    'originals/event-2026-11-15_09-00-05/2026-11-15_09-00-02-front.mp4',
    'originals/event-2026-11-15_09-00-05/event.json',
  ]);
});

test("downloads only the selected segments of a hub's event", async () => {
  const driveDirectory = createDrive({ ...DRIVING_EVENT, triggerEventTimeMs: 0 });
  const hub = await startTestHub({ protocol: 'teslausb', driveDirectory });
  const store = createStore(createLibraryServices());
  await store.set(importScannedEventsAtom, (await scanHub(store, hub)).events, 'link');
  const { durationMs, segments } = (await createRequest(store)).event.timeline;

  const { contents, clipCount } = await createPackage(store, {
    range: { startMs: segments[2].startMs, endMs: durationMs },
  });

  expect([clipCount, verifyChecksums(contents).length]).toEqual([2, 5]);
  expect(listClipRequests(hub).filter((request) => request.includes('09-00-01-'))).toEqual([]);
});

test('hashes the viewing copy too', async () => {
  const { store } = await importEvents();

  const { contents } = await createPackage(store, { hasViewingCopy: true });

  expect(verifyChecksums(contents)).toContain('viewing-copy.mp4');
});

test('the viewing copy shows the camera names and the running clock, and no watermark', async () => {
  const { store } = await importEvents();

  const { contents } = await createPackage(store, { hasViewingCopy: true });

  const { payloads } = await readPacketFile(async () => createMemoryByteSource(contents['viewing-copy.mp4']));
  expect([0, 89].map((index) => JSON.parse(payloads[index]).texts)).toEqual([
    ['Front', 'Back', expect.stringMatching(/9:00:00/), 'Nov 15, 2026'],
    ['Front', 'Back', expect.stringMatching(/9:00:02/), 'Nov 15, 2026'],
  ]);
});

test('leaves out a linked clip that is gone or replaced, and says so', async () => {
  const { store, findDrivePath } = await importEvents([DRIVING_EVENT], 'link');
  await createRequest(store);
  rmSync(findDrivePath('09-00-00-back.mp4'));
  writeFileSync(findDrivePath('09-00-01-back.mp4'), buildClip());

  const { clipCount, missingFileCount, contents } = await createPackage(store);

  expect([clipCount, missingFileCount]).toEqual([4, 2]);
  expect(contents['summary.html'].toString()).toContain('no longer holds them: 2.');
});

test('fails if the drive is unplugged during the copy', async () => {
  const { services, store, driveDirectory } = await importEvents([DRIVING_EVENT], 'link');
  const request = await createRequest(store);
  const unplugDrive = () => renameSync(driveDirectory, `${driveDirectory}-unplugged`);
  const faultyStore = createStore(injectWriteFault(services, { action: unplugDrive }, 5).services);

  const error = await faultyStore.set(createEvidencePackageAtom, request).catch((reason) => reason);

  renameSync(`${driveDirectory}-unplugged`, driveDirectory);
  expect([error.code, listTemporaryFiles(store)]).toEqual(['sourceUnavailable', []]);
});

test('refuses to start without room for the files and their archive', async () => {
  const { services, store } = await importEvents();
  const { sizeBytes } = await createPackage(store);
  jest
    .spyOn(services.files, 'getCapacity')
    .mockResolvedValue({ availableBytes: 2 * sizeBytes - 1, totalBytes: 1e9 });

  await expect(createPackage(store)).rejects.toMatchObject({ code: 'diskFull' });
});

test('reports progress that never decreases', async () => {
  const { store } = await importEvents();
  const fractions: number[] = [];
  const request = await createRequest(store, { hasViewingCopy: true });

  await store.set(createEvidencePackageAtom, {
    ...request,
    onProgress: ({ progressFraction }) => fractions.push(progressFraction),
  });

  expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
});

test.each([
  ['kill', expect.anything()],
  ['diskFull', 'diskFull'],
  ['cancel', 'cancelled'],
] as const)('leaves no temporary file after a %s at each step', async (faultName, expectedCode) => {
  const { services, store } = await importEvents([{ ...DRIVING_EVENT, segmentDurationsMs: [1000] }]);
  const request = await createRequest(store);
  await createPackage(store);

  const stepCount = await runForEachStep(async (stepIndex) => {
    await launchLibrary(services);
    const controller = new AbortController();
    const fault: Fault = faultName === 'cancel' ? { action: () => controller.abort() } : faultName;
    const injection = injectWriteFault(services, fault, stepIndex);

    const result = await createStore(injection.services)
      .set(createEvidencePackageAtom, { ...request, signal: controller.signal })
      .catch((error) => expect(error.code ?? error.message).toEqual(expectedCode));

    if (faultName === 'kill') await launchLibrary(services);
    expect(listTemporaryFiles(store)).toEqual(result && faultName !== 'kill' ? [result.path] : []);
    return injection.hasOccurred();
  });

  expect(stepCount).toBeGreaterThan(15);
});
