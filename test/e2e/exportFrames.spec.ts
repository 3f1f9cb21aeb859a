import { readFileSync, writeFileSync } from 'node:fs';
import type { Camera } from '../../src/domain/recording/camera';
import { readPictureCode, readPictureCodes } from '../builders/readPictureCode';
import { FOUR_CAMERAS, writeDrive, writeEvent } from '../builders/writeDrive';
import { chooseLayout, openEditor, seekFilmstrip, selectTool } from './support/editor';
import { exportVideo, type ExportedVideo } from './support/exportedVideo';
import { openExportScreen } from './support/exportJob';
import { expect, test } from './support/fixtures';
import { importDrive, openEvent } from './support/importDrive';
import type { App } from './support/launchApp';
import { getButton, pausePlayback, readTimecodeMs, seekTo } from './support/player';

const OUTPUT_FRAME_MS = 1000 / 30;

/** The longest interval between two frames of a test clip. */
const MAX_SOURCE_FRAME_MS = 33;

/** Expects the largest picture to be the last frame that `camera` recorded at or before `eventTimeMs`. */
async function expectFrame(video: ExportedVideo, outputTimeMs: number, camera: Camera, eventTimeMs: number) {
  const code = readPictureCode(await video.readFrame(outputTimeMs));
  const message = `frame at outputTimeMs ${outputTimeMs}`;
  expect(code?.camera, message).toBe(camera);
  expect(code!.eventTimeMs, message).toBeLessThanOrEqual(eventTimeMs + 1);
  expect(code!.eventTimeMs, message).toBeGreaterThan(eventTimeMs - MAX_SOURCE_FRAME_MS);
}

async function seekEditor(app: App, eventTimeMs: number, durationMs: number) {
  await seekFilmstrip(app, eventTimeMs / durationMs);
  await expect.poll(async () => Math.abs((await readTimecodeMs(app)) - eventTimeMs)).toBeLessThanOrEqual(10);
}

test('switches angles at the director cuts', { tag: '@acceptance-5' }, async ({ app, driveDirectory }) => {
  await importDrive(
    app,
    writeDrive(driveDirectory, [{ cameras: ['front', 'back'], segmentDurationsMs: [22_000] }]),
  );
  await openEvent(app);
  await pausePlayback(app);
  await getButton(app, 'Director').click();
  await seekTo(app, 10_005, 22_000);
  await getButton(app, 'Cut to Back').click();
  await seekTo(app, 20_005, 22_000);
  await getButton(app, 'Cut to Front').click();
  const bands = app.page.getByTestId('director-band');
  await expect(bands).toHaveCount(2);
  await expect(bands.first()).toHaveAccessibleName('Back · 0:10 to 0:20');
  await getButton(app, 'Done').click();
  await getButton(app, 'Edit').click();
  await chooseLayout(app, 'Single');

  await openExportScreen(app);
  const video = await exportVideo(app);

  expect(video.frameCount).toBe(660);
  await expectFrame(video, 10_000 - OUTPUT_FRAME_MS, 'front', 10_000 - OUTPUT_FRAME_MS);
  await expectFrame(video, 10_000 + OUTPUT_FRAME_MS, 'back', 10_000 + OUTPUT_FRAME_MS);
  await expectFrame(video, 20_000 - OUTPUT_FRAME_MS, 'back', 20_000 - OUTPUT_FRAME_MS);
  await expectFrame(video, 20_000 + OUTPUT_FRAME_MS, 'front', 20_000 + OUTPUT_FRAME_MS);
});

test(
  'is 26.25 s shorter with 0:10 to 0:40 at 8x',
  { tag: '@acceptance-9' },
  async ({ app, driveDirectory }) => {
    await importDrive(
      app,
      writeDrive(driveDirectory, [{ cameras: ['front'], segmentDurationsMs: [21_000, 21_000] }]),
    );
    await openEditor(app);
    await selectTool(app, 'Hyperlapse');
    await seekEditor(app, 10_000, 42_000);
    await getButton(app, 'Add speed range').click();
    await seekEditor(app, 40_000, 42_000);
    await app.page.getByLabel('End here').click();
    await app.page.getByRole('radio', { name: '8×', exact: true }).click();

    await openExportScreen(app);
    const video = await exportVideo(app);

    expect(Math.abs(42_000 - video.durationMs - 26_250)).toBeLessThanOrEqual(OUTPUT_FRAME_MS);
    await expectFrame(video, 9000, 'front', 9000);
    await expectFrame(video, 11_000, 'front', 18_000);
    await expectFrame(video, 13_000, 'front', 34_000);
    await expectFrame(video, 15_000, 'front', 41_250);
  },
);

test('keeps cameras in step across clips, a late start and a damaged camera', async ({
  app,
  driveDirectory,
}) => {
  const overridesByClip = {
    'back/0': { lateStartMs: 500 },
    'leftRepeater/1': { damage: 'noMoov' },
    'rightRepeater/1': { durationMs: 1000 },
  } as const;
  const event = {
    cameras: FOUR_CAMERAS,
    segmentDurationsMs: [2000, 2000],
    getClipOverrides: (camera: Camera, segmentIndex: number) => overridesByClip[`${camera}/${segmentIndex}`],
  };
  await importDrive(app, writeDrive(driveDirectory, [event]), 'link');
  await openEvent(app);

  await openExportScreen(app);
  const video = await exportVideo(app, { frameRate: 60 });

  const readTimes = async (outputTimeMs: number) =>
    Object.fromEntries(
      readPictureCodes(await video.readFrame(outputTimeMs)).map(({ camera, eventTimeMs }) => [
        camera,
        Math.ceil(eventTimeMs / 50) * 50,
      ]),
    );
  expect([video.frameCount, video.durationMs]).toEqual([240, 4000]);
  expect(await readTimes(200)).toEqual({ front: 200, back: 500, leftRepeater: 200, rightRepeater: 200 });
  expect(await readTimes(1950)).toEqual({ front: 1950, back: 1950, leftRepeater: 1950, rightRepeater: 1950 });
  expect(await readTimes(2000)).toEqual({ front: 2000, back: 2000, rightRepeater: 2000 });
  expect(await readTimes(3500)).toEqual({ front: 3500, back: 3500 });
  expect(video.bytes.toString('latin1')).not.toMatch(/udta|loci|©xyz|BBBi/);
});

test('shows "No video" for a camera whose pictures cannot be decoded', async ({ app, driveDirectory }) => {
  const { clipPaths } = writeEvent(driveDirectory, {
    cameras: FOUR_CAMERAS,
    segmentDurationsMs: [2000, 2000],
    triggerEventTimeMs: 0,
  });
  const damagedPath = clipPaths.findLast((clipPath) => clipPath.endsWith('-back.mp4'))!;
  const bytes = readFileSync(damagedPath);
  writeFileSync(damagedPath, bytes.fill(0, bytes.indexOf('mdat') + 16, bytes.indexOf('moov') - 4));
  await importDrive(app, driveDirectory);
  await openEvent(app);

  await openExportScreen(app);
  const video = await exportVideo(app);

  const readCameras = async (outputTimeMs: number) =>
    readPictureCodes(await video.readFrame(outputTimeMs))
      .map(({ camera }) => camera)
      .sort();
  expect(video.frameCount).toBe(120);
  expect(await readCameras(1000)).toEqual(['back', 'front', 'leftRepeater', 'rightRepeater']);
  expect(await readCameras(3000)).toEqual(['front', 'leftRepeater', 'rightRepeater']);
});
