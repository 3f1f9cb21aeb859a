import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createMemoryKeyValueStore } from '../../../dev/node/memoryKeyValueStore';
import type { EventOptions } from '../../../test/builders/writeDrive';
import {
  createExportFixture,
  listExportFiles,
  QUALITY,
  readFakeFrames,
  readJobFrames,
  waitForJob,
} from '../../../test/support/exportFixture';
import { createTestStore } from '../../../test/support/testServices';
import { createSingleCameraProject } from '../../domain/edit/createProject';
import { entitlementAtom } from '../pro/entitlement';
import { describeExportAtom } from './describeExport';
import {
  deleteExportAtom,
  renderRequestToFileAtom,
  resumeExportAtom,
  startExportAtom,
} from './exportActions';
import { exportJobsAtom } from './exportJobs';

const WATERMARK_TEXT = 'Dashcam Video Viewer';

test('renders every frame of the event into one file and leaves no other', async () => {
  const { store, services, request } = await createExportFixture();

  const frames = await readJobFrames(store, services, await store.set(startExportAtom, request, QUALITY));

  expect(frames).toHaveLength(90);
  expect(frames[45].sources).toEqual(['front@500', 'left_repeater@500', 'back@500', 'right_repeater@500']);
  expect(listExportFiles(services)).toEqual(['video']);
});

test('plays the parts of a request back to back', async () => {
  const { store, services, eventId, timeline } = await createExportFixture();
  const parts = (['back', 'front'] as const).map((camera) => ({
    eventId,
    project: createSingleCameraProject(timeline, {
      camera,
      range: { startMs: 200, endMs: 700 },
      label: camera,
    }),
  }));

  const frames = await readJobFrames(
    store,
    services,
    await store.set(startExportAtom, { title: 'Recap', parts }, QUALITY),
  );

  expect([0, 14, 15, 29].map((index) => frames[index].sources[0])).toEqual([
    'back@200',
    'back@667',
    'front@200',
    'front@667',
  ]);
  expect(frames.filter(({ texts }) => texts.includes(WATERMARK_TEXT))).toHaveLength(30);
});

test('downloads only the trimmed segments of a cloud event', async () => {
  const event = { segmentDurationsMs: [2000, 2000, 2000], triggerEventTimeMs: 0 };
  const { store, services, eventId, timeline } = await createExportFixture({
    event,
    importMode: 'link',
    sourceKind: 'cloud',
  });
  const { startMs } = timeline.segments[2];
  const range = { startMs: startMs + 500, endMs: startMs + 1500 };
  const project = createSingleCameraProject(timeline, { camera: 'back', range, label: 'Back' });
  const copyFile = jest.spyOn(services.externalStorage, 'copyFile');

  const jobId = await store.set(startExportAtom, { title: '', parts: [{ eventId, project }] }, QUALITY);

  const frames = await readJobFrames(store, services, jobId);
  expect([frames.length, frames[0].sources]).toEqual([30, ['back@500']]);
  expect(copyFile.mock.calls.filter(([sourceUri]) => !sourceUri.includes('_09-00-04-'))).toEqual([]);
});

describe('of a cloud event', () => {
  /** Exports the back camera of the second of three segments, and returns the downloaded cameras. */
  async function exportBackCamera(getClipOverrides?: EventOptions['getClipOverrides']) {
    const event = { segmentDurationsMs: [4000, 4000, 4000], triggerEventTimeMs: 0, getClipOverrides };
    const fixture = await createExportFixture({ event, importMode: 'link', sourceKind: 'cloud' });
    const { store, services, eventId, timeline } = fixture;
    const [, { startMs }, { startMs: endMs }] = timeline.segments;
    const range = { startMs, endMs: endMs - 1000 };
    const project = createSingleCameraProject(timeline, { camera: 'back', range, label: 'Back' });
    const copyFile = jest.spyOn(services.externalStorage, 'copyFile');
    const jobId = await store.set(startExportAtom, { title: '', parts: [{ eventId, project }] }, QUALITY);
    const frames = await readJobFrames(store, services, jobId);
    const cameras = copyFile.mock.calls.map(([sourceUri]) => /([a-z_]+)\.mp4$/.exec(sourceUri)?.[1]);
    return { frames, cameras: [...new Set(cameras)].sort() };
  }

  test('downloads only the camera that is shown', async () => {
    expect((await exportBackCamera()).cameras).toEqual(['back']);
  });

  test('takes the duration from the other cameras if the shown one is truncated', async () => {
    const { frames } = await exportBackCamera((camera) =>
      camera === 'back' ? { durationMs: 1000 } : undefined,
    );

    expect([frames.length, frames[89].texts[0]]).toEqual([90, 'No video']);
  });
});

test('a failed job that is tried again after the purchase has no watermark', async () => {
  const { store, services, videoExporter, request } = await createExportFixture();
  videoExporter.beforeRender = () => Promise.reject(new Error('-11847'));
  const jobId = await store.set(startExportAtom, request, QUALITY);
  await waitForJob(store, jobId);
  videoExporter.beforeRender = () => undefined;

  store.set(entitlementAtom, { source: 'purchase', verifiedAt: 0 });
  store.set(resumeExportAtom, jobId);

  const frames = await readJobFrames(store, services, jobId);
  expect(frames.flatMap(({ texts }) => texts)).not.toContain(WATERMARK_TEXT);
});

test('keeps the entitlement that the job started with', async () => {
  const { store, services, videoExporter, request } = await createExportFixture();
  store.set(entitlementAtom, { source: 'purchase', verifiedAt: 0 });
  videoExporter.beforeRender = () => store.set(entitlementAtom, { source: 'none', verifiedAt: 1 });

  const frames = await readJobFrames(store, services, await store.set(startExportAtom, request, QUALITY));

  expect(frames.flatMap(({ texts }) => texts)).not.toContain(WATERMARK_TEXT);
});

describe('the storage check', () => {
  async function startWithAvailableBytes(availableBytes: number, importMode?: 'link') {
    const { store, services, request } = await createExportFixture({ importMode });
    services.files.getCapacity = async () => ({ availableBytes, totalBytes: 1e9 });
    return waitForJob(store, await store.set(startExportAtom, request, QUALITY));
  }

  test('allows exactly twice the estimated size', async () => {
    await expect(startWithAvailableBytes(3_750_000)).resolves.toMatchObject({ status: 'done' });
  });

  test('blocks one byte less', async () => {
    await expect(startWithAvailableBytes(3_749_999)).rejects.toMatchObject({ code: 'diskFull' });
  });

  test('also counts the copies of linked clips', async () => {
    await expect(startWithAvailableBytes(3_750_000, 'link')).rejects.toMatchObject({ code: 'diskFull' });
  });

  test('counts only the linked clips that are shown', async () => {
    const { store, eventId, timeline } = await createExportFixture({ importMode: 'link' });
    const project = createSingleCameraProject(timeline, {
      camera: 'back',
      range: { startMs: 1000, endMs: 2000 },
      label: 'Back',
    });

    const { linkedClipBytes } = await store.set(describeExportAtom, {
      title: '',
      parts: [{ eventId, project }],
    });

    expect(linkedClipBytes).toBe(timeline.segments[1].clips.back!.sizeBytes);
  });
});

test('deletes a finished export with its file', async () => {
  const { store, services, request } = await createExportFixture();
  const jobId = await store.set(startExportAtom, request, QUALITY);
  await waitForJob(store, jobId);

  await store.set(deleteExportAtom, jobId);

  expect([store.get(exportJobsAtom), listExportFiles(services)]).toEqual([[], []]);
});

describe('renderRequestToFileAtom', () => {
  const OPTIONS = { quality: QUALITY, outputPath: 'copy.mp4', onProgress: () => undefined };

  test('writes a file without a watermark, a job or temporary files', async () => {
    const { store, services, request } = await createExportFixture();

    await store.set(renderRequestToFileAtom, { ...OPTIONS, request, signal: new AbortController().signal });

    const frames = await readFakeFrames(services, 'copy.mp4');
    expect(frames).toHaveLength(90);
    expect(frames[0].texts).not.toContain(WATERMARK_TEXT);
    expect([store.get(exportJobsAtom), listExportFiles(services)]).toEqual([[], []]);
  });

  test('never renders at the same time as a job', async () => {
    const { store, videoExporter, request } = await createExportFixture();
    const { renderSegment } = videoExporter;
    const activeCounts: number[] = [];
    let activeCount = 0;
    videoExporter.renderSegment = (...parameters) => {
      activeCounts.push(++activeCount);
      return renderSegment(...parameters).finally(() => (activeCount -= 1));
    };

    const jobId = await store.set(startExportAtom, request, QUALITY);
    await store.set(renderRequestToFileAtom, { ...OPTIONS, request, signal: new AbortController().signal });
    await waitForJob(store, jobId);

    expect(activeCounts).toEqual([1, 1, 1, 1, 1, 1]);
  });

  test('rejects with `cancelled` and leaves no file', async () => {
    const { store, services, videoExporter, request } = await createExportFixture();
    const controller = new AbortController();
    videoExporter.beforeRender = () => videoExporter.plans.length === 2 && controller.abort();

    const rendering = store.set(renderRequestToFileAtom, { ...OPTIONS, request, signal: controller.signal });

    await expect(rendering).rejects.toMatchObject({ code: 'cancelled' });
    expect([await services.files.getFileSize('copy.mp4'), listExportFiles(services)]).toEqual([null, []]);
  });
});

test('opens the stored format of version 1', () => {
  const fixturePath = path.join(__dirname, '../../../test/fixtures/storedFormats/exportJob.v1.json');
  const keyValueStore = createMemoryKeyValueStore(JSON.parse(readFileSync(fixturePath, 'utf8')));

  const jobs = createTestStore({ keyValueStore }).store.get(exportJobsAtom);

  expect(jobs.map(({ request, state }) => [request.title, state.status])).toEqual([
    ['Broadway', 'paused'],
    ['Broadway', 'done'],
  ]);
});
