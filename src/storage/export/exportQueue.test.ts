import { renameSync } from 'node:fs';
import {
  createExportFixture,
  listExportFiles,
  QUALITY,
  readJobFrames,
  waitForJob,
} from '../../../test/support/exportFixture';
import { StorageError } from '../../domain/files/storageError';
import { createAppStore } from '../appStore';
import { saveDirectorCutsAtom } from '../edit/directorCuts';
import { deleteEventsAtom } from '../library/editLibrary';
import { resumeExportAtom, startExportAtom } from './exportActions';
import { exportJobsAtom } from './exportJobs';
import { cancelExportAtom } from './exportQueue';
import { startExportQueue } from './startExportQueue';

type Fixture = Awaited<ReturnType<typeof createExportFixture>>;

/** Starts a job of three segments. `interfere` runs at the start of the second one. */
async function startJob(fixture: Fixture, interfere: () => unknown = () => undefined) {
  const { store, videoExporter, request } = fixture;
  videoExporter.beforeRender = () => videoExporter.plans.length === 2 && interfere();
  return store.set(startExportAtom, request, QUALITY);
}

test('reports rising progress to one background task for two jobs, and ends it with "Done"', async () => {
  const { store, backgroundTask, videoExporter, request } = await createExportFixture();
  const secondJobStart = Promise.withResolvers();
  videoExporter.beforeRender = () => secondJobStart.promise;
  const jobIds = [
    await store.set(startExportAtom, request, QUALITY),
    await store.set(startExportAtom, request, QUALITY),
  ];
  secondJobStart.resolve();

  const states = await Promise.all(jobIds.map((jobId) => waitForJob(store, jobId)));

  const fractions = backgroundTask.updateProgress.mock.calls.map(([fraction]) => fraction);
  expect(states).toMatchObject([{ status: 'done' }, { status: 'done' }]);
  expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
  expect(backgroundTask.startTask).toHaveBeenCalledTimes(1);
  expect(backgroundTask.finishTask.mock.calls).toEqual([[true, 'Done']]);
});

test('exports in the foreground if the system refuses the task', async () => {
  const fixture = await createExportFixture();
  fixture.backgroundTask.startTask.mockRejectedValue(new Error('refused'));

  expect(await waitForJob(fixture.store, await startJob(fixture))).toMatchObject({ status: 'done' });
});

describe('a segment that fails', () => {
  test.each([
    [2, 'done'],
    [3, 'failed'],
  ])('%i times leaves the job %s', async (failureCount, status) => {
    const { store, videoExporter, request } = await createExportFixture();
    videoExporter.beforeRender = () =>
      videoExporter.plans.length <= failureCount && Promise.reject(new Error('-11847'));

    expect(await waitForJob(store, await store.set(startExportAtom, request, QUALITY))).toMatchObject({
      status,
    });
  });

  test('validation never reaches the output, and the failure leaves no file', async () => {
    const { store, services, backgroundTask, videoExporter, request } = await createExportFixture();
    videoExporter.beforeRender = (plan) => videoExporter.plans.length > 1 && (plan.frameCount -= 1);

    const state = await waitForJob(store, await store.set(startExportAtom, request, QUALITY));

    expect(state).toEqual({
      status: 'failed',
      reason: 'rendering',
      detail: 'segment has frameCount 29, expected 30',
    });
    expect(listExportFiles(services)).toEqual([]);
    expect(backgroundTask.finishTask.mock.calls).toEqual([[false, 'Export failed']]);
  });

  test('in the background pauses the job until the app returns', async () => {
    const { store, services, device, videoExporter, request } = await createExportFixture();
    startExportQueue(store);
    device.setForeground(false);
    videoExporter.beforeRender = () => Promise.reject(new Error('-11847'));
    const jobId = await store.set(startExportAtom, request, QUALITY);
    expect(await waitForJob(store, jobId)).toEqual({ status: 'paused', reason: 'background' });

    videoExporter.beforeRender = () => undefined;
    device.setForeground(true);

    expect(await readJobFrames(store, services, jobId)).toHaveLength(90);
  });

  test('because its event was deleted says so', async () => {
    const fixture = await createExportFixture();

    const jobId = await startJob(fixture, () => fixture.store.set(deleteEventsAtom, [fixture.eventId]));

    expect(await waitForJob(fixture.store, jobId)).toMatchObject({
      status: 'failed',
      reason: 'eventUnavailable',
    });
  });
});

describe('when the system ends the task', () => {
  test('the job waits for the user, then renders only what is missing', async () => {
    const fixture = await createExportFixture();
    const { store, services, device, backgroundTask, videoExporter } = fixture;
    startExportQueue(store);
    const jobId = await startJob(fixture, () => backgroundTask.stopTask('expired'));
    await waitForJob(store, jobId);
    device.setForeground(true);
    expect(await waitForJob(store, jobId)).toEqual({ status: 'paused', reason: 'stopped' });

    store.set(resumeExportAtom, jobId);

    expect(await readJobFrames(store, services, jobId)).toHaveLength(90);
    expect(videoExporter.plans).toHaveLength(4);
  });

  test('a time-limited job continues when the app returns', async () => {
    const fixture = await createExportFixture({ taskMode: 'timeLimited' });
    const { store, services, device, backgroundTask } = fixture;
    startExportQueue(store);
    device.setForeground(false);
    const jobId = await startJob(fixture, () => backgroundTask.stopTask('expired'));
    expect(await waitForJob(store, jobId)).toEqual({ status: 'paused', reason: 'background' });

    device.setForeground(true);

    expect(await readJobFrames(store, services, jobId)).toHaveLength(90);
  });

  test("the notification's Cancel cancels the job", async () => {
    const fixture = await createExportFixture();

    const jobId = await startJob(fixture, () => fixture.backgroundTask.stopTask('cancelled'));

    expect(await waitForJob(fixture.store, jobId)).toEqual({ status: 'cancelled' });
    expect(fixture.backgroundTask.finishTask.mock.calls).toEqual([[false, 'Export cancelled']]);
    expect(listExportFiles(fixture.services)).toEqual([]);
  });
});

test('a cancelled job leaves no file, and the next job runs', async () => {
  const { store, services, videoExporter, request } = await createExportFixture({ importMode: 'link' });
  const secondSegmentStart = Promise.withResolvers();
  videoExporter.beforeRender = (_plan, signal) => {
    if (videoExporter.plans.length !== 2) return;
    secondSegmentStart.resolve();
    return new Promise((resolve) => signal.addEventListener('abort', resolve));
  };
  const cancelledJobId = await store.set(startExportAtom, request, QUALITY);
  const nextJobId = await store.set(startExportAtom, request, QUALITY);
  await secondSegmentStart.promise;

  await store.set(cancelExportAtom, cancelledJobId);

  expect(await readJobFrames(store, services, nextJobId)).toHaveLength(90);
  expect(listExportFiles(services)).toEqual(['video']);
});

test('pauses on a full disk even if the job record cannot be written', async () => {
  const fixture = await createExportFixture();

  const jobId = await startJob(fixture, () => {
    fixture.services.keyValueStore.setString = () => {
      throw new Error('no space');
    };
    throw new StorageError('diskFull', 'no space');
  });

  expect(await waitForJob(fixture.store, jobId)).toEqual({ status: 'paused', reason: 'diskFull' });
});

test('renders again from the start if the cuts changed during a pause', async () => {
  const fixture = await createExportFixture();
  const { store, services, backgroundTask, timeline } = fixture;
  const jobId = await startJob(fixture, () => backgroundTask.stopTask('expired'));
  await waitForJob(store, jobId);

  store.set(saveDirectorCutsAtom, timeline, [{ atMs: 0, camera: 'back' }]);
  store.set(resumeExportAtom, jobId);

  expect((await readJobFrames(store, services, jobId))[0].sources[0]).toBe('back@0');
});

describe('a linked event', () => {
  test('does not need its drive once rendering has started', async () => {
    const fixture = await createExportFixture({ importMode: 'link' });
    const { store, services, driveDirectory } = fixture;

    const jobId = await startJob(fixture, () =>
      renameSync(`${driveDirectory}/TeslaCam`, `${driveDirectory}/absent`),
    );

    expect(await readJobFrames(store, services, jobId)).toHaveLength(90);
  });

  test('pauses if its drive is unplugged during the copy, and continues after it returns', async () => {
    const { store, services, driveDirectory, request } = await createExportFixture({ importMode: 'link' });
    const { copyFile } = services.externalStorage;
    jest.spyOn(services.externalStorage, 'copyFile').mockImplementationOnce(async (...parameters) => {
      await copyFile(...parameters);
      renameSync(driveDirectory, `${driveDirectory}-unplugged`);
    });
    const jobId = await store.set(startExportAtom, request, QUALITY);
    expect(await waitForJob(store, jobId)).toEqual({ status: 'paused', reason: 'sourceAbsent' });

    renameSync(`${driveDirectory}-unplugged`, driveDirectory);
    store.set(resumeExportAtom, jobId);

    expect(await readJobFrames(store, services, jobId)).toHaveLength(90);
    expect(listExportFiles(services)).toEqual(['video']);
  });
});

test('a job that ends the process three times at one point fails instead of resuming', async () => {
  const { store, services, videoExporter, request } = await createExportFixture();
  const killAtNextRender = () =>
    new Promise<void>((resolve) => (videoExporter.beforeRender = () => new Promise(() => resolve())));
  await Promise.all([killAtNextRender(), store.set(startExportAtom, request, QUALITY)]);
  for (let launchIndex = 0; launchIndex < 2; launchIndex += 1) {
    await Promise.all([killAtNextRender(), startExportQueue(createAppStore(services))]);
  }

  const relaunchedStore = createAppStore(services);
  startExportQueue(relaunchedStore);

  expect(relaunchedStore.get(exportJobsAtom)[0].state).toMatchObject({
    status: 'failed',
    reason: 'interrupted',
  });
});
