import {
  createExportFixture,
  listExportFiles,
  QUALITY,
  readJobFrames,
  waitForJob,
} from '../../../test/support/exportFixture';
import { StorageError } from '../../domain/files/storageError';
import type { Services } from '../../services/services';
import { createAppStore } from '../appStore';
import { deleteExportAtom, resumeExportAtom, startExportAtom } from './exportActions';
import { deleteOrphanedFiles } from './exportCleanup';
import { exportJobsAtom } from './exportJobs';
import { startExportQueue } from './startExportQueue';

type Intercept = (functionName: string, performCall: () => Promise<unknown>) => Promise<unknown>;

/** Routes every asynchronous call of the file and exporter services, and of their open files, to `intercept`. */
function interceptServices(services: Services, intercept: Intercept): Services {
  function wrapFunctions<Service extends object>(service: Service): Service {
    const entries = Object.entries(service).map(([name, member]) => {
      if (typeof member !== 'function' || name === 'getUri' || name === 'close') return [name, member];
      const wrapResult = (result: object) => (name.startsWith('openByte') ? wrapFunctions(result) : result);
      return [
        name,
        (...parameters: unknown[]) => intercept(name, () => member(...parameters).then(wrapResult)),
      ];
    });
    return Object.fromEntries(entries);
  }
  return {
    ...services,
    files: wrapFunctions(services.files),
    externalStorage: wrapFunctions(services.externalStorage),
    videoExporter: wrapFunctions(services.videoExporter),
  };
}

/** Returns the function that closes every file, as the system does when a process ends. */
function trackOpenFiles({ files }: Services) {
  const spies = [jest.spyOn(files, 'openByteSource'), jest.spyOn(files, 'openByteSink')];
  return async () => {
    const openings = spies.flatMap((spy) => spy.mock.results.splice(0));
    await Promise.allSettled(openings.map(async ({ value }) => (await value).close()));
  };
}

/**
 * Exports a linked event once per step of the job, and `injectFault` replaces that step. After `recover` and
 * a relaunch the output must have the frames of an undisturbed job, and be the only file.
 */
async function checkEveryStep(
  injectFault: Intercept,
  recover: (store: ReturnType<typeof createAppStore>, services: Services, jobId: string) => unknown,
) {
  const event = {
    cameras: ['front'] as const,
    segmentDurationsMs: [500, 500],
    telemetry: (timeMs: number) => ({ speedKph: timeMs / 10 }),
  };
  const { services, request, ...fixture } = await createExportFixture({ event, importMode: 'link' });
  const referenceJobId = await fixture.store.set(startExportAtom, request, QUALITY);
  const expectedFrames = await readJobFrames(fixture.store, services, referenceJobId);
  await fixture.store.set(deleteExportAtom, referenceJobId);

  const closeOpenFiles = trackOpenFiles(services);
  const faultedFunctionNames = new Set<string>();
  for (let faultIndex = 0; ; faultIndex += 1) {
    let callIndex = 0;
    const store = createAppStore(
      interceptServices(services, (functionName, performCall) => {
        const hasJobStarted = store.get(exportJobsAtom).length > 0;
        if (!hasJobStarted || callIndex++ !== faultIndex) return performCall();
        faultedFunctionNames.add(functionName);
        return injectFault(functionName, performCall);
      }),
    );
    const jobId = await store.set(startExportAtom, request, QUALITY);
    await recover(store, services, jobId);
    await closeOpenFiles();
    const isFaultInjected = callIndex > faultIndex;

    const relaunchedStore = createAppStore(services);
    await deleteOrphanedFiles(relaunchedStore);
    startExportQueue(relaunchedStore);
    expect(await readJobFrames(relaunchedStore, services, jobId)).toEqual(expectedFrames);
    expect(listExportFiles(services)).toEqual(['video']);
    await relaunchedStore.set(deleteExportAtom, jobId);
    if (!isFaultInjected) break;
  }
  expect([...faultedFunctionNames]).toEqual(
    expect.arrayContaining([
      'copyFile',
      'renderSegment',
      'readRanges',
      'writeBytes',
      'moveFile',
      'deletePath',
    ]),
  );
}

test.each(['before', 'after'])('a kill %s any step resumes to the same frames', async (moment) => {
  let reportKill = () => {};
  await checkEveryStep(
    async (_functionName, performCall) => {
      if (moment === 'after') await performCall().catch(() => undefined);
      reportKill();
      return new Promise(() => undefined);
    },
    (store, _services, jobId) =>
      Promise.race([waitForJob(store, jobId), new Promise<void>((resolve) => (reportKill = resolve))]),
  );
});

test.each(['diskFull', 'inputOutput'] as const)(
  'the error %s at any step resumes to the same frames',
  async (code) => {
    await checkEveryStep(
      (functionName) => Promise.reject(new StorageError(code, `${functionName} failed`)),
      async (store, services, jobId) => {
        const state = await waitForJob(store, jobId);
        if (state?.status === 'failed') expect(listExportFiles(services)).toEqual([]);
        store.set(resumeExportAtom, jobId);
        await waitForJob(store, jobId);
      },
    );
  },
);

test('a launch deletes files without a job, and keeps the video of an unreadable record', async () => {
  const { store, services } = await createExportFixture();
  services.keyValueStore.setString('exportJob/unreadable', '{');
  await services.files.writeText('exports/unreadable/kept.mp4', 'video');
  await services.files.writeText('exports/deleted/orphan.mp4', 'video');
  await services.files.writeText('temporary/export/deleted/segment-0.mp4', 'video');

  await deleteOrphanedFiles(store);

  expect(listExportFiles(services)).toEqual(['kept.mp4']);
});
