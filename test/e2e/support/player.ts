import { expect } from '@playwright/test';
import type { Point } from '../../../src/domain/math/geometry';
import type { Camera } from '../../../src/domain/recording/camera';
import { readPictureCode, readPictureCodes } from '../../builders/readPictureCode';
import { writeDrive, type EventOptions } from '../../builders/writeDrive';
import { importDrive, openEvent } from './importDrive';
import type { App } from './launchApp';

const GESTURE_STEP_COUNT = 10;
/** One frame of 28 ms, and the 10 ms that the timecode rounds down. */
const MAX_PICTURE_OFFSET_MS = 40;

export function getButton(app: App, name: string | RegExp) {
  return app.page.getByRole('button', { name, exact: true });
}

/** Returns the time of the visible timecode, which shows hundredths of a second. */
export async function readTimecodeMs(app: App) {
  const text = await app.page.getByTestId('timecode').filter({ visible: true }).innerText();
  return Math.round(text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0) * 1000);
}

/** The player starts to play when it opens. It may also have reached the end of a short event. */
export async function pausePlayback(app: App) {
  const playButton = getButton(app, 'Play');
  await expect(app.page.locator('video').first()).toBeAttached();
  await expect(async () => {
    if (!(await playButton.isVisible())) await getButton(app, 'Pause').click({ timeout: 1_000 });
    await expect(playButton).toBeVisible({ timeout: 1_000 });
  }).toPass();
}

export async function openPausedEvent(app: App, driveDirectory: string, event: EventOptions) {
  await importDrive(app, writeDrive(driveDirectory, [event]));
  await openEvent(app);
  await pausePlayback(app);
}

/** Starts a paused player and leaves it playing. */
export async function playUntil(app: App, eventTimeMs: number) {
  await getButton(app, 'Play').click();
  await expect.poll(() => readTimecodeMs(app), { intervals: [100] }).toBeGreaterThan(eventTimeMs);
}

/** Returns the page position of a fraction of the timeline's width, on the speed curve. */
export async function getTimelinePoint(app: App, fraction: number): Promise<Point> {
  const bounds = (await app.page.getByRole('slider', { name: 'Timeline' }).last().boundingBox())!;
  return {
    x: bounds.x + Math.min(Math.max(fraction * bounds.width, 0.01), bounds.width - 1),
    y: bounds.y + 10,
  };
}

/** Taps the unzoomed timeline, which is accurate to one point of its width. */
export async function seekTo(app: App, eventTimeMs: number, durationMs: number) {
  const { x, y } = await getTimelinePoint(app, eventTimeMs / durationMs);
  await app.page.mouse.click(x, y);
  await expect
    .poll(async () => Math.abs((await readTimecodeMs(app)) - eventTimeMs))
    .toBeLessThan(durationMs / 200 + 20);
}

/** Returns the code of every picture in one screenshot, the largest first. */
export async function readPictures(app: App) {
  return readPictureCodes(await app.page.screenshot());
}

export async function readMainPicture(app: App) {
  return readPictureCode(await app.page.screenshot());
}

/** Expects exactly `cameras` on screen, each with the frame of the paused timecode. */
export async function expectPicturesAtTimecode(app: App, cameras: readonly Camera[]) {
  await expect
    .poll(async () => {
      const [eventTimeMs, pictures] = [await readTimecodeMs(app), await readPictures(app)];
      return pictures
        .map(({ camera, eventTimeMs: pictureTimeMs }) =>
          Math.abs(pictureTimeMs - eventTimeMs) <= MAX_PICTURE_OFFSET_MS
            ? camera
            : `${camera} at ${pictureTimeMs - eventTimeMs} ms`,
        )
        .sort();
    })
    .toEqual([...cameras].sort());
}

/** Moves one finger for each `[start, end]` pair at the same time. */
export async function dragFingers(app: App, paths: [Point, Point][]) {
  const getTouchPoints = (fraction: number) =>
    paths.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }));
  await app.devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  for (let step = 1; step <= GESTURE_STEP_COUNT; step += 1) {
    const touchPoints = getTouchPoints(step / GESTURE_STEP_COUNT);
    await app.devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await app.devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Moves two fingers from `startDistance` to `endDistance` apart, horizontally around `center`. */
export function performPinch(app: App, center: Point, startDistance: number, endDistance: number) {
  const getPath = (direction: number): [Point, Point] => [
    { x: center.x + (direction * startDistance) / 2, y: center.y },
    { x: center.x + (direction * endDistance) / 2, y: center.y },
  ];
  return dragFingers(app, [getPath(-1), getPath(1)]);
}
