import {
  createExportFixture,
  listExportFiles,
  QUALITY,
  readJobFrames,
  waitForJob,
} from '../../../test/support/exportFixture';
import type { SegmentPlan } from '../../domain/export/segmentPlan';
import { startExportAtom } from './exportActions';
import { startExportQueue } from './startExportQueue';

const DECODE_ERROR = 'AVFoundationErrorDomain -11821: Cannot Decode';

const showsSecondBackClip = ({ sources }: SegmentPlan) =>
  sources.some(({ uri }) => uri.endsWith('-01-back.mp4'));

/** Starts a job of three segments whose renders fail with `message` where `isFailing` says so. */
async function startJob(
  isFailing: (plan: SegmentPlan) => boolean,
  { message = DECODE_ERROR, isInForeground = true } = {},
) {
  const { store, services, device, videoExporter, request } = await createExportFixture();
  startExportQueue(store);
  device.setForeground(isInForeground);
  videoExporter.beforeRender = (plan) => isFailing(plan) && Promise.reject(new Error(message));
  return { store, services, jobId: await store.set(startExportAtom, request, QUALITY) };
}

test('an undecodable clip shows "No video", and the other clips play', async () => {
  const { store, services, jobId } = await startJob(showsSecondBackClip);

  const frames = await readJobFrames(store, services, jobId);

  expect([29, 30, 59, 60].map((index) => frames[index].texts.includes('No video'))).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(frames[30].sources).toEqual(['front@0', 'left_repeater@0', 'right_repeater@0']);
  expect(listExportFiles(services)).toEqual(['video']);
});

test('no clip counts as damaged in the background', async () => {
  const { store, jobId } = await startJob(showsSecondBackClip, { isInForeground: false });

  expect(await waitForJob(store, jobId)).toEqual({ status: 'paused', reason: 'background' });
});

test('no clip counts as damaged while the decoder refuses every file', async () => {
  let renderCount = 0;
  const { store, jobId } = await startJob(({ sources }) => ++renderCount > 1 && sources.length > 0);

  expect(await waitForJob(store, jobId)).toMatchObject({ status: 'failed', reason: 'rendering' });
});

test('a clip that fails only once on its own is not damaged', async () => {
  let failureCount = 0;
  const { store, jobId } = await startJob((plan) => showsSecondBackClip(plan) && ++failureCount <= 4);

  expect(await waitForJob(store, jobId)).toMatchObject({ status: 'failed', reason: 'rendering' });
});

test.each([
  'AVFoundationErrorDomain -11839: Cannot Decode',
  'java.io.IOException: ERROR_CODE_DECODER_INIT_FAILED',
])('a clip that fails with "%s" is not damaged', async (message) => {
  const { store, jobId } = await startJob(showsSecondBackClip, { message });

  expect(await waitForJob(store, jobId)).toMatchObject({ status: 'failed', reason: 'rendering' });
});

test('a job fails if none of its clips can be decoded', async () => {
  const { store, jobId } = await startJob(({ sources }) =>
    sources.some(({ uri }) => uri.includes('/events/')),
  );

  expect(await waitForJob(store, jobId)).toEqual({
    status: 'failed',
    reason: 'rendering',
    detail: DECODE_ERROR,
  });
});
