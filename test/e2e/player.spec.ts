import { renameSync } from 'node:fs';
import { CAMERAS } from '../../src/domain/recording/camera';
import { writeDrive, type EventOptions } from '../builders/writeDrive';
import { expect, test } from './support/fixtures';
import { importDrive, openEvent } from './support/importDrive';
import type { App } from './support/launchApp';
import {
  expectPicturesAtTimecode,
  getButton,
  openPausedEvent,
  pausePlayback,
  playUntil,
  readMainPicture,
  readPictures,
  readTimecodeMs,
  seekTo,
} from './support/player';

const DURATION_MS = 120_000;
const LONG_EVENT: EventOptions = { segmentDurationsMs: [60_000, 60_000], triggerEventTimeMs: 0 };

/** Returns infinity unless one screenshot shows all six cameras. */
async function measureSpreadMs(app: App) {
  const timesMs = (await readPictures(app)).map((picture) => picture.eventTimeMs);
  return timesMs.length === 6 ? Math.max(...timesMs) - Math.min(...timesMs) : Infinity;
}

test(
  'shows a camera fullscreen and returns in sync',
  { tag: '@acceptance-2' },
  async ({ app, driveDirectory }) => {
    await openPausedEvent(app, driveDirectory, {
      ...LONG_EVENT,
      getClipOverrides: (camera) => ({ lateStartMs: camera === 'leftRepeater' ? 600 : 0 }),
    });
    await playUntil(app, 1_000);

    await getButton(app, 'Left repeater camera').click();
    await expect
      .poll(async () => (await readPictures(app)).map(({ camera }) => camera))
      .toEqual(['leftRepeater']);
    const fullscreenTimeMs = (await readMainPicture(app))!.eventTimeMs;
    await expect
      .poll(async () => (await readMainPicture(app))?.eventTimeMs)
      .toBeGreaterThan(fullscreenTimeMs + 1_500);
    await getButton(app, 'Left repeater camera, fullscreen').click();

    await expect.poll(() => measureSpreadMs(app)).toBeLessThanOrEqual(50);
    await expect(getButton(app, 'Pause')).toBeVisible();
    expect((await readMainPicture(app))?.camera).toBe('front');
  },
);

test('moves speed and steering with the video', { tag: '@acceptance-3' }, async ({ app, driveDirectory }) => {
  await openPausedEvent(app, driveDirectory, {
    ...LONG_EVENT,
    kind: 'saved',
    telemetry: (eventTimeMs) =>
      eventTimeMs < 30_000
        ? { speedKph: 50, steeringDeg: 0 }
        : { speedKph: 30, steeringDeg: 90, blinkerR: true },
  });

  await seekTo(app, 28_000, DURATION_MS);
  await expectPicturesAtTimecode(app, CAMERAS);
  await expect(app.page.getByLabel('Speed 50 km/h')).toBeVisible();
  await expect(app.page.getByLabel('Steering straight')).toBeVisible();

  await getButton(app, 'Play').click();

  await expect(app.page.getByLabel('Speed 30 km/h')).toBeVisible();
  await expect(app.page.getByLabel('Steering 90° right')).toBeVisible();
  await expect.poll(async () => (await readMainPicture(app))?.eventTimeMs).toBeGreaterThanOrEqual(30_000);
});

test('opens ten seconds before the trigger, on the trigger camera', async ({ app, driveDirectory }) => {
  await openPausedEvent(app, driveDirectory, {
    ...LONG_EVENT,
    triggerEventTimeMs: 75_000,
    eventJson: { camera: '6' },
  });

  await expectPicturesAtTimecode(app, CAMERAS);
  expect(await readTimecodeMs(app)).toBeGreaterThanOrEqual(65_000);
  expect(await readTimecodeMs(app)).toBeLessThan(75_000);
  expect((await readMainPicture(app))?.camera).toBe('rightRepeater');
  await expect(app.page.getByText('No telemetry in this clip')).toBeVisible();
});

test('plays across a boundary, with "No video" for damaged and truncated clips', async ({
  app,
  driveDirectory,
}) => {
  await openPausedEvent(app, driveDirectory, {
    ...LONG_EVENT,
    getClipOverrides(camera, segmentIndex) {
      if (segmentIndex === 0) return camera === 'leftPillar' ? { durationMs: 20_000 } : {};
      return camera === 'back' ? { damage: 'noMoov' } : { lateStartMs: camera === 'rightPillar' ? 500 : 0 };
    },
  });
  await seekTo(app, 58_000, DURATION_MS);
  await expect(getButton(app, 'Left pillar camera, no video')).toBeVisible();
  await expectPicturesAtTimecode(
    app,
    CAMERAS.filter((camera) => camera !== 'leftPillar'),
  );

  await playUntil(app, 61_000);
  await pausePlayback(app);

  await expect(app.page.getByTestId('camera-back')).toHaveText('No video');
  await expectPicturesAtTimecode(
    app,
    CAMERAS.filter((camera) => camera !== 'back'),
  );
});

test('keeps its players and position through rotation and resizing', async ({ app, driveDirectory }) => {
  await openPausedEvent(app, driveDirectory, LONG_EVENT);
  await seekTo(app, 40_000, DURATION_MS);
  await expectPicturesAtTimecode(app, CAMERAS);
  const eventTimeMs = await readTimecodeMs(app);
  const videos = await app.page.locator('video').elementHandles();

  for (const viewport of ['landscape', 'tablet', 'phone'] as const) {
    await app.setViewport(viewport);
    await expectPicturesAtTimecode(app, CAMERAS);
    expect(await readTimecodeMs(app)).toBe(eventTimeMs);
  }

  const connectedStates = await Promise.all(
    videos.map((video) => video.evaluate((node) => node.isConnected)),
  );
  expect(connectedStates).toEqual(Array(6).fill(true));
});

test('releases its players in the background and continues on return', async ({ app, driveDirectory }) => {
  await openPausedEvent(app, driveDirectory, LONG_EVENT);
  await playUntil(app, 1_000);

  await app.setForeground(false);
  await expect(app.page.locator('video')).toHaveCount(0);
  const eventTimeMs = await readTimecodeMs(app);
  await app.setForeground(true);

  await expect.poll(() => readTimecodeMs(app)).toBeGreaterThan(eventTimeMs + 500);
  await expect.poll(() => measureSpreadMs(app)).toBeLessThanOrEqual(50);
});

test('releases its players under another screen and restores the same frames', async ({
  app,
  driveDirectory,
}) => {
  await openPausedEvent(app, driveDirectory, LONG_EVENT);
  await seekTo(app, 70_000, DURATION_MS);
  const eventTimeMs = await readTimecodeMs(app);

  await getButton(app, 'Export').click();
  await expect(app.page.getByTestId('player').locator('video')).toHaveCount(0);
  await getButton(app, 'Close').click();

  await expectPicturesAtTimecode(app, CAMERAS);
  expect(await readTimecodeMs(app)).toBe(eventTimeMs);
});

test('says that the drive is unplugged and continues when it is back', async ({ app, driveDirectory }) => {
  await importDrive(app, writeDrive(driveDirectory, [LONG_EVENT]), 'link');
  await openEvent(app);
  await pausePlayback(app);
  await expectPicturesAtTimecode(app, CAMERAS);

  renameSync(driveDirectory, `${driveDirectory}-unplugged`);
  await seekTo(app, 90_000, DURATION_MS);
  await expect(app.page.getByText("Can't reach the footage")).toBeVisible();
  renameSync(`${driveDirectory}-unplugged`, driveDirectory);
  await getButton(app, 'Try again').click();

  await expectPicturesAtTimecode(app, CAMERAS);
  expect(await readTimecodeMs(app)).toBeGreaterThan(89_000);
});
