import type { Locator } from '@playwright/test';
import type { TelemetryScript } from '../builders/buildClip';
import { writeDrive, type EventOptions } from '../builders/writeDrive';
import { expect, test } from './support/fixtures';
import { importDrive, openEvent } from './support/importDrive';
import type { App } from './support/launchApp';
import { getButton, pausePlayback, readMainPicture, readTimecodeMs, seekTo } from './support/player';
import { addAnnotation, openPanel } from './support/study';

const DURATION_MS = 40_000;

/** Drives east at 40 km/h with a gap from 0:24 to 0:30, and brakes hard at 0:12, 0.8 s after the release. */
const getEastboundSample: TelemetryScript = (timeMs) => {
  if (timeMs > 24_000 && timeMs < 30_000) return null;
  const isBraking = timeMs >= 12_000 && timeMs < 13_000;
  return {
    speedKph: 40,
    lat: 37.8,
    lon: -122.27 + timeMs * 1.26e-7,
    headingDeg: 90,
    accelPct: timeMs < 11_200 ? 20 : 0,
    brake: isBraking,
    ay: isBraking ? 5.886 : 0,
    assistState: timeMs >= 30_000 ? 'autosteer' : 'off',
  };
};

async function openPausedEvent(app: App, driveDirectory: string, options: EventOptions) {
  const defaults: EventOptions = {
    kind: 'saved',
    cameras: ['front', 'back'],
    segmentDurationsMs: [DURATION_MS],
    triggerEventTimeMs: 1000,
  };
  writeDrive(driveDirectory, [
    { ...defaults, getClipOverrides: () => ({ frameRate: 20, isFrameRateVariable: false }), ...options },
  ]);
  await importDrive(app, driveDirectory);
  await openEvent(app);
  await pausePlayback(app);
}

async function expectPictureNear(app: App, eventTimeMs: number, toleranceMs: number) {
  await expect
    .poll(async () => Math.abs(((await readMainPicture(app))?.eventTimeMs ?? Infinity) - eventTimeMs))
    .toBeLessThanOrEqual(toleranceMs);
}

async function tapAtFraction(app: App, locator: Locator, fraction: number) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  await app.page.mouse.click(x + width * fraction, y + height / 2);
}

test('says that a clip has no telemetry', { tag: '@acceptance-4' }, async ({ app, driveDirectory }) => {
  await openPausedEvent(app, driveDirectory, { kind: 'sentry' });
  const panel = await openPanel(app, 'Analysis');

  await expect(panel.getByText('No telemetry in this clip')).toBeVisible();
  await expect(panel.getByText('Smoothness')).toBeHidden();
});

test('analyzes a drive beside the video, and seeks from a marker and the chart', async ({
  app,
  driveDirectory,
}) => {
  await openPausedEvent(app, driveDirectory, { telemetry: getEastboundSample });
  await expect(getButton(app, 'Hard braking at 0:12')).toBeVisible();
  const panel = await openPanel(app, 'Analysis');
  await expect(panel.getByLabel('Distance, 0.4 km')).toBeAttached();
  await expect(panel.getByLabel('Autosteer, 29% of the time')).toBeAttached();

  await getButton(app, 'Hard braking at 0:12, 40 to 40 km/h in 1.0 s, Reaction time 0.80 s').click();
  await expectPictureNear(app, 12_000, 0);
  await expect(panel.getByText('0.60', { exact: true })).toBeVisible();

  await tapAtFraction(app, panel.getByRole('slider', { name: 'Speed chart' }), 27 / 40);
  await expectPictureNear(app, 27_000, 250);
  await expect(panel.getByText('—', { exact: true })).toBeVisible();
});

test(
  'plays and shows the route without tiles while offline',
  { tag: '@acceptance-11' },
  async ({ app, driveDirectory }) => {
    const { page } = app;
    writeDrive(driveDirectory, [
      {
        kind: 'saved',
        cameras: ['front', 'back'],
        segmentDurationsMs: [DURATION_MS],
        triggerEventTimeMs: 1000,
        telemetry: getEastboundSample,
      },
    ]);
    await importDrive(app, driveDirectory);
    await app.setConnected(false);
    const requestedHosts = new Set<string>();
    page.on('request', (request) => requestedHosts.add(new URL(request.url()).hostname));

    await openEvent(app);
    const panel = await openPanel(app, 'Map');
    await expect(panel.getByText('Offline')).toBeVisible();
    await expect(panel.getByText('0.4 km · heading E')).toBeVisible();
    await expect(panel.getByTestId('map-scale')).toHaveText('100 m');
    // Two lines, because the gap is not bridged.
    await expect(panel.getByTestId('map-route')).toHaveAttribute('d', /^M[^M]+M[^M]+$/);

    const getCarX = async () => (await panel.getByTestId('map-car').boundingBox())!.x;
    const firstCarX = await getCarX();
    const firstTimeMs = await readTimecodeMs(app);
    await expect
      .poll(async () => (await readMainPicture(app))?.eventTimeMs)
      .toBeGreaterThan(firstTimeMs + 1000);
    expect(await getCarX()).toBeGreaterThan(firstCarX);
    expect([...requestedHosts].filter((host) => host !== '127.0.0.1' && host !== '')).toEqual([]);
  },
);

test('seeks to the tapped point of the route, and extends the trail to it', async ({
  app,
  driveDirectory,
}) => {
  await openPausedEvent(app, driveDirectory, { telemetry: getEastboundSample });
  const panel = await openPanel(app, 'Map');
  const routeBounds = (await panel.getByTestId('map-route').boundingBox())!;

  await tapAtFraction(app, panel.getByTestId('map-route'), 0.5);

  await expectPictureNear(app, 20_000, 400);
  const trailBounds = (await panel.getByTestId('map-trail').boundingBox())!;
  expect(trailBounds.width / routeBounds.width).toBeCloseTo(0.5, 1);
});

test('shows where a parked car stood', async ({ app, driveDirectory }) => {
  await openPausedEvent(app, driveDirectory, { kind: 'sentry' });
  const panel = await openPanel(app, 'Map');

  await expect(panel).toContainText('Parked here');
  await expect(panel).toContainText('37.8000° N, 122.2700° W');
  await expect(panel.getByTestId('map-car')).toBeVisible();
});

test(
  'pins an annotation, draws it during its range and keeps it',
  { tag: '@acceptance-6' },
  async ({ app, driveDirectory }) => {
    const label = app.page.getByRole('img', { name: 'Annotation: Near miss' }).getByText('Near miss');
    await openPausedEvent(app, driveDirectory, {});
    await addAnnotation(app, { name: 'Near miss', start: '0:05', end: '0:08' });
    await expect(getButton(app, 'Near miss at 0:05')).toBeVisible();

    for (const [eventTimeMs, isDrawn] of [
      [4500, false],
      [7500, true],
      [8500, false],
    ] as const) {
      await seekTo(app, eventTimeMs, DURATION_MS);
      await expect(label).toBeVisible({ visible: isDrawn });
    }

    await app.relaunch();
    await openEvent(app, { tab: 'Saved' });
    await expect(getButton(app, 'Near miss at 0:05')).toBeVisible();
  },
);

test('edits and deletes an annotation from its pin, and undoes the delete', async ({
  app,
  driveDirectory,
}) => {
  await openPausedEvent(app, driveDirectory, {});
  await addAnnotation(app, { name: 'Near miss', start: '15', end: '18' });

  await getButton(app, 'Near miss at 0:15').click();
  await app.page.getByRole('textbox', { name: 'Name' }).fill('危ない 🚲');
  await getButton(app, 'Start one second later').click();
  await getButton(app, 'Save').click();
  await expect(app.page.getByTestId('marker-annotation')).toHaveText(['危ない 🚲']);

  await getButton(app, '危ない 🚲 at 0:16').click();
  await getButton(app, 'Delete').click();
  await expect(app.page.getByTestId('marker-annotation')).toHaveCount(0);

  await expect(app.page.getByText('Edit annotation')).toBeHidden();
  await getButton(app, 'Undo').click();
  await expect(getButton(app, '危ない 🚲 at 0:16')).toBeVisible();
});
