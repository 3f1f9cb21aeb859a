import { readFileSync, renameSync } from 'node:fs';
import { CAMERAS } from '../../src/domain/recording/camera';
import { readPictureCode } from '../builders/readPictureCode';
import { FOUR_CAMERAS, writeDrive, type EventOptions } from '../builders/writeDrive';
import { expect, test } from './support/fixtures';
import { importDrive, openEvent } from './support/importDrive';
import {
  dragFingers,
  expectPicturesAtTimecode,
  getButton,
  getTimelinePoint,
  openPausedEvent,
  pausePlayback,
  performPinch,
  readMainPicture,
  readPictures,
  readTimecodeMs,
  seekTo,
} from './support/player';

const DURATION_MS = 60_000;
const EVENT: EventOptions = { segmentDurationsMs: [30_000, 30_000], triggerEventTimeMs: 0 };
const MAIN_CENTER = { x: 196, y: 235 };

test('scrubs into another segment and steps by single frames', async ({ app, driveDirectory }) => {
  await openPausedEvent(app, driveDirectory, EVENT);

  await dragFingers(app, [[await getTimelinePoint(app, 0.1), await getTimelinePoint(app, 0.75)]]);
  await expect.poll(async () => Math.round((await readTimecodeMs(app)) / 1000)).toBe(45);
  await expectPicturesAtTimecode(app, CAMERAS);

  await app.page.keyboard.press('ArrowRight');
  const firstTimeMs = await readTimecodeMs(app);
  for (let stepCount = 0; stepCount < 9; stepCount += 1) await getButton(app, 'Next frame').click();
  await expect
    .poll(async () => Math.abs((await readTimecodeMs(app)) - firstTimeMs - 250))
    .toBeLessThanOrEqual(40);
  await expectPicturesAtTimecode(app, CAMERAS);
});

test('plays to the end at 8x', async ({ app, driveDirectory }) => {
  await openPausedEvent(app, driveDirectory, { ...EVENT, cameras: FOUR_CAMERAS });
  await seekTo(app, 25_000, DURATION_MS);

  await getButton(app, 'Playback speed, 1×').click();
  await app.page.getByRole('radio', { name: '8×' }).click();
  await getButton(app, 'Play').click();

  await expect.poll(() => readTimecodeMs(app), { timeout: 30_000 }).toBe(60_000);
  await expect(getButton(app, 'Play')).toBeVisible();
  await expectPicturesAtTimecode(app, FOUR_CAMERAS);
});

test('changes the main camera by swipe and key, and zooms it by pinch', async ({ app, driveDirectory }) => {
  await openPausedEvent(app, driveDirectory, EVENT);

  await dragFingers(app, [
    [
      { x: 300, y: 235 },
      { x: 100, y: 235 },
    ],
  ]);
  await expect.poll(async () => (await readMainPicture(app))?.camera).toBe('rightPillar');
  await app.page.keyboard.press('2');
  await expect.poll(async () => (await readMainPicture(app))?.camera).toBe('back');

  const unzoomedWidth = (await readMainPicture(app))!.bounds.width;
  await performPinch(app, MAIN_CENTER, 100, 200);
  await expect
    .poll(async () => (await readMainPicture(app))?.bounds.width)
    .toBeGreaterThan(unzoomedWidth * 1.3);
  expect((await readMainPicture(app))?.camera).toBe('back');
});

test('reaches single frames of an 11-minute event by pinching the timeline', async ({
  app,
  driveDirectory,
}) => {
  await openPausedEvent(app, driveDirectory, {
    ...EVENT,
    segmentDurationsMs: Array(11).fill(60_000),
    cameras: ['front'],
  });
  const center = await getTimelinePoint(app, 0.5);

  for (let pinchCount = 0; pinchCount < 5; pinchCount += 1) await performPinch(app, center, 30, 330);
  await app.page.mouse.click(center.x, center.y);
  await expect.poll(() => readTimecodeMs(app)).toBeGreaterThan(300_000);
  const centerTimeMs = await readTimecodeMs(app);
  await app.page.mouse.click(center.x + 10, center.y);

  await expect.poll(() => readTimecodeMs(app)).toBeGreaterThan(centerTimeMs);
  expect((await readTimecodeMs(app)) - centerTimeMs).toBeLessThanOrEqual(30);
  await expectPicturesAtTimecode(app, ['front']);
});

test('mirrors only the rear cameras', async ({ app, driveDirectory }) => {
  await openPausedEvent(app, driveDirectory, EVENT);

  await getButton(app, 'More').click();
  await getButton(app, 'Mirror rear cameras').click();

  await expect
    .poll(async () =>
      (await readPictures(app)).flatMap(({ camera, isMirrored }) => (isMirrored ? camera : [])).sort(),
    )
    .toEqual(['back', 'leftRepeater', 'rightRepeater']);
});

test('shares the frame on screen at the size of the clip', async ({ app, driveDirectory }) => {
  await openPausedEvent(app, driveDirectory, EVENT);
  await seekTo(app, 40_000, DURATION_MS);
  await app.page.keyboard.press('2');

  await getButton(app, 'More').click();
  const downloadPromise = app.page.waitForEvent('download');
  await getButton(app, 'Share frame').click();
  const download = await downloadPromise;

  const image = await app.page.evaluate(
    async (base64) => {
      const bitmap = await createImageBitmap(
        new Blob([Uint8Array.from(atob(base64), (text) => text.charCodeAt(0))]),
      );
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
      context.drawImage(bitmap, 0, 0);
      const { width, height, data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
      return { width, height, data: [...data] };
    },
    readFileSync(await download.path(), 'base64'),
  );
  const frame = readPictureCode(image)!;
  expect([image.width, image.height, frame.camera]).toEqual([368, 240, 'back']);
  expect(Math.abs(frame.eventTimeMs - (await readTimecodeMs(app)))).toBeLessThan(40);
  expect(download.suggestedFilename()).toMatch(/^2026-11-15_09-00-(39|40)\.\d{3}-back\.jpg$/);
});

test('copies a linked event while it is open, and plays it without the drive', async ({
  app,
  driveDirectory,
}) => {
  await importDrive(app, writeDrive(driveDirectory, [EVENT]), 'link');
  await openEvent(app);
  await pausePlayback(app);

  await getButton(app, 'More').click();
  await getButton(app, /^Copy to phone/).click();
  await expect(app.page.getByRole('alert').getByText('1 event copied')).toBeVisible();
  renameSync(driveDirectory, `${driveDirectory}-unplugged`);
  await seekTo(app, 45_000, DURATION_MS);

  await expectPicturesAtTimecode(app, CAMERAS);
});
