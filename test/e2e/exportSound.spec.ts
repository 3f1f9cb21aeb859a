import { buildClip } from '../builders/buildClip';
import { readPictureCode } from '../builders/readPictureCode';
import { openEditor, seekFilmstrip, selectTool } from './support/editor';
import { exportVideo, openExportedVideo } from './support/exportedVideo';
import { openExportScreen } from './support/exportJob';
import { expect, test } from './support/fixtures';
import type { App } from './support/launchApp';
import { getButton, readTimecodeMs } from './support/player';

const PORTRAIT_VIDEO = buildClip({ durationMs: 4000, hasAudio: true, rotationDeg: 90 });

async function editPhotosVideo(app: App) {
  const { page } = app;
  await getButton(app, /^Photos/).click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(app, 'Choose videos').click(),
  ]);
  await fileChooser.setFiles({ name: 'video.mp4', mimeType: 'video/mp4', buffer: PORTRAIT_VIDEO });
  await openEditor(app, { tab: 'Imported' });
}

test('keeps the sound of a trimmed, rotated Photos video', { tag: '@source-photos' }, async ({ app }) => {
  await editPhotosVideo(app);
  await selectTool(app, 'Trim');
  await seekFilmstrip(app, 0.5);
  await expect.poll(() => readTimecodeMs(app)).toBeGreaterThanOrEqual(1990);
  await getButton(app, 'Start here').click();

  await openExportScreen(app);
  const video = await exportVideo(app);

  const code = readPictureCode(await video.readFrame(0));
  expect([video.width, video.height, video.durationMs]).toEqual([720, 1280, 2000]);
  expect(code).toMatchObject({ rotationDeg: 90, eventTimeMs: expect.closeTo(2000, -2) });
  expect(video.audio!.durationMs).toBeCloseTo(2000, -2);
  // The packets from the one before the trim on, each 2 s earlier than in the original.
  const originalPackets = (await openExportedVideo(app, PORTRAIT_VIDEO)).audio!.packets;
  const { packets } = video.audio!;
  expect(packets[0].timestamp).toBeLessThan(0);
  expect(packets.map(({ data, timestamp }) => [data, timestamp])).toEqual(
    originalPackets
      .slice(-packets.length)
      .map(({ data, timestamp }) => [data, expect.closeTo(timestamp - 2, 2)]),
  );
});

test('says first that a hyperlapse has no sound', { tag: '@source-photos' }, async ({ app }) => {
  await editPhotosVideo(app);
  await selectTool(app, 'Hyperlapse');
  await getButton(app, 'Add speed range').click();

  await openExportScreen(app);
  await expect(app.page.getByText('This video will have no sound')).toBeVisible();
  const video = await exportVideo(app);

  expect([video.durationMs, video.audio]).toEqual([500, null]);
});
