import { expect, test } from './support/fixtures';
import { openEvent } from './support/importDrive';
import type { App } from './support/launchApp';
import {
  dragFingers,
  getButton,
  getTimelinePoint,
  openPausedEvent,
  pausePlayback,
  playUntil,
  readMainPicture,
  seekTo,
} from './support/player';

const DURATION_MS = 30_000;

function readBandNames(app: App) {
  return app.page.getByTestId('director-band').evaluateAll((bands) => bands.map((band) => band.ariaLabel));
}

async function createBackAndFrontCuts(app: App, driveDirectory: string) {
  await openPausedEvent(app, driveDirectory, { segmentDurationsMs: [15_000, 15_000], triggerEventTimeMs: 0 });
  await getButton(app, 'Director').click();
  await seekTo(app, 10_100, DURATION_MS);
  await getButton(app, 'Cut to Back').click();
  await seekTo(app, 20_100, DURATION_MS);
  await getButton(app, 'Cut to Front').click();
}

test(
  'shows two bands, and keeps them after a relaunch',
  { tag: '@acceptance-5' },
  async ({ app, driveDirectory }) => {
    await createBackAndFrontCuts(app, driveDirectory);
    await expect.poll(() => readBandNames(app)).toEqual(['Back · 0:10 to 0:20', 'Front · 0:20 to 0:30']);

    await app.relaunch();
    await openEvent(app);
    await pausePlayback(app);

    for (const [eventTimeMs, expectedCamera] of [
      [9_800, 'front'],
      [10_400, 'back'],
      [19_800, 'back'],
      [20_400, 'front'],
    ] as const) {
      await seekTo(app, eventTimeMs, DURATION_MS);
      await expect.poll(async () => (await readMainPicture(app))?.camera).toBe(expectedCamera);
    }
  },
);

test('has a decoded picture in the main view in every frame across a cut', async ({
  app,
  driveDirectory,
}) => {
  await createBackAndFrontCuts(app, driveDirectory);
  await getButton(app, 'Done').click();
  // The map replaces the tiles, so the next camera is not on screen before its cut.
  await getButton(app, 'Map').click();
  await seekTo(app, 7_500, DURATION_MS);
  await playUntil(app, 8_000);

  const mainCameras = await app.page.evaluate(async () => {
    const cameras: string[] = [];
    while (cameras.filter((camera) => camera === 'camera-back').length < 5) {
      await new Promise(requestAnimationFrame);
      const mainView = [...document.querySelectorAll('[data-testid^=camera-]')].find(
        (view) => view.clientWidth > 300,
      );
      const topLayer = mainView?.firstElementChild?.firstElementChild?.lastElementChild;
      cameras.push(
        topLayer?.querySelector('video')?.videoWidth ? mainView!.getAttribute('data-testid')! : 'black',
      );
    }
    return [...new Set(cameras)];
  });

  expect(mainCameras.filter((camera) => camera !== 'camera-front')).toEqual(['camera-back']);
});

test('moves a boundary, deletes a band by a long press and undoes both', async ({ app, driveDirectory }) => {
  await createBackAndFrontCuts(app, driveDirectory);
  const getBandPoint = async (eventTimeMs: number) => {
    const { x, y } = await getTimelinePoint(app, eventTimeMs / DURATION_MS);
    return { x, y: y + 50 };
  };

  await dragFingers(app, [[await getBandPoint(20_100), await getBandPoint(24_500)]]);
  await expect.poll(() => readBandNames(app)).toEqual(['Back · 0:10 to 0:24', 'Front · 0:24 to 0:30']);

  const { x, y } = await getBandPoint(15_000);
  await app.page.mouse.move(x, y);
  await app.page.mouse.down();
  await expect.poll(() => readBandNames(app)).toEqual(['Front · 0:24 to 0:30']);
  await app.page.mouse.up();

  await getButton(app, 'Undo').click();
  await getButton(app, 'Undo').click();
  await expect.poll(() => readBandNames(app)).toEqual(['Back · 0:10 to 0:20', 'Front · 0:20 to 0:30']);
});
