import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createDefaultProject } from '../../src/domain/edit/createProject';
import type { ExportJob } from '../../src/domain/export/exportJob';
import type { Services } from '../../src/services/services';
import { createAppStore, type AppStore } from '../../src/storage/appStore';
import { getExportJobAtom } from '../../src/storage/export/exportJobs';
import { isQueueRunningAtom } from '../../src/storage/export/exportQueue';
import { requireOpenedEventAtom } from '../../src/storage/library/openedEvent';
import { FOUR_CAMERAS, writeDrive, type EventOptions } from '../builders/writeDrive';
import { readPacketFile } from '../builders/writePacketFile';
import { createFakeDevice } from '../fakeDevice';
import { createFakeBackgroundTask, createFakeVideoExporter, type FakeFrame } from '../fakeVideoExporter';
import { importDrive } from './importDrive';
import { createTemporaryDirectory } from './temporaryDirectory';
import { createTestServices } from './testServices';

export const QUALITY = { resolution: '720p', frameRate: 30 } as const;

type FixtureOptions = {
  event?: EventOptions;
  importMode?: 'copy' | 'link';
  sourceKind?: 'drive' | 'cloud';
  taskMode?: 'unlimited' | 'timeLimited';
  overrides?: Partial<Services>;
};

/** A library with one event, by default of three 1 s segments, and the request that exports all of it. */
export async function createExportFixture({
  event,
  importMode,
  sourceKind,
  taskMode,
  overrides,
}: FixtureOptions = {}) {
  const device = createFakeDevice();
  const backgroundTask = createFakeBackgroundTask(taskMode);
  const nodeServices = createTestServices({ device, backgroundTask, ...overrides });
  const videoExporter = createFakeVideoExporter(nodeServices.files);
  const services = { ...nodeServices, videoExporter };
  const store = createAppStore(services);

  const driveDirectory = writeDrive(createTemporaryDirectory(), [
    { cameras: FOUR_CAMERAS, segmentDurationsMs: [1000, 1000, 1000], ...event },
  ]);
  const [{ id: eventId }] = await importDrive(store, driveDirectory, importMode, sourceKind);
  const { timeline } = await store.set(requireOpenedEventAtom, eventId);
  const project = createDefaultProject(timeline);
  const request = { title: 'Broadway', parts: [{ eventId, project }] };
  return {
    store,
    services,
    device,
    backgroundTask,
    videoExporter,
    driveDirectory,
    eventId,
    timeline,
    project,
    request,
  };
}

/** Resolves to the job's state once it is neither queued nor rendering, and the queue is idle. */
export function waitForJob(store: AppStore, jobId: string) {
  return new Promise<ExportJob['state'] | undefined>((resolve) => {
    function checkJob() {
      const state = store.get(getExportJobAtom(jobId))?.state;
      if (store.get(isQueueRunningAtom) || state?.status === 'queued' || state?.status === 'rendering')
        return;
      unsubscribe();
      resolve(state);
    }
    const unsubscribe = store.sub(isQueueRunningAtom, checkJob);
    checkJob();
  });
}

export async function readFakeFrames({ files }: Services, outputPath: string) {
  const { payloads } = await readPacketFile(() => files.openByteSource(files.getUri(outputPath)));
  return payloads.map((payload) => JSON.parse(payload) as FakeFrame);
}

export async function readJobFrames(store: AppStore, services: Services, jobId: string) {
  const state = await waitForJob(store, jobId);
  if (state?.status !== 'done') throw new Error(`job has state ${JSON.stringify(state)}, expected done`);
  return readFakeFrames(services, state.outputPath);
}

/** Returns the names of the files in `exports/` and `temporary/export/`. */
export function listExportFiles({ files }: Services) {
  return readdirSync(fileURLToPath(files.getUri('')), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && /\/(exports|temporary\/export)\//.test(entry.parentPath))
    .map(({ name }) => name.replace(/^Dashcam_.*/, 'video'));
}
