import { SAMPLE_DRIVE_DIRECTORY } from '../../dev/paths';
import { getWindingDriveFields } from '../builders/buildTelemetry';
import { FOUR_CAMERAS, writeDrive } from '../builders/writeDrive';
import { expect, test } from '../e2e/support/fixtures';
import { importDrive, openEvent } from '../e2e/support/importDrive';
import type { App } from '../e2e/support/launchApp';
import { pausePlayback } from '../e2e/support/player';
import { addAnnotation, openPanel } from '../e2e/support/study';
import { captureScreen, SCREENSHOT_LAUNCH_OPTIONS } from './support/screenshots';

async function openSampleEvent(app: App, tab: 'Saved' | 'Sentry', name: string) {
  await importDrive(app, SAMPLE_DRIVE_DIRECTORY, 'link');
  await openEvent(app, { tab, name });
  await pausePlayback(app);
  await expect(app.page.getByText(/events? added/)).toBeHidden();
}

test('analysis and map of a drive', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  await openSampleEvent(app, 'Saved', 'Honk');
  await openPanel(app, 'Analysis');
  await app.page.getByRole('button', { name: /^Peak G-force/ }).click();
  await captureScreen(app, 'analysis');
  await app.page
    .getByRole('heading', { name: 'Driver assist' })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(app, 'analysis-totals', ['phone']);

  await openPanel(app, 'Map');
  await app.setConnected(false);
  await captureScreen(app, 'map-offline');
});

test('analysis and map of a parked car', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  await openSampleEvent(app, 'Sentry', 'Impact');
  await openPanel(app, 'Analysis');
  await expect(app.page.getByTestId('analysis-panel')).toContainText('No telemetry');
  await captureScreen(app, 'analysis-no-telemetry');
  await openPanel(app, 'Map');
  await captureScreen(app, 'map-parked');
});

test('analysis and map with a gap in telemetry', async ({ launch, driveDirectory }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  const telemetry = (timeMs: number) =>
    timeMs < 4000 || (timeMs > 60_000 && timeMs < 80_000) ? null : getWindingDriveFields(timeMs);
  writeDrive(driveDirectory, [
    {
      kind: 'saved',
      cameras: FOUR_CAMERAS,
      segmentDurationsMs: [60_000, 60_000, 60_000],
      triggerEventTimeMs: 135_000,
      telemetry,
    },
  ]);
  await importDrive(app, driveDirectory, 'link');
  await openEvent(app);
  await pausePlayback(app);
  await expect(app.page.getByText(/events? added/)).toBeHidden();
  await openPanel(app, 'Analysis');
  await expect(app.page.getByRole('button', { name: /^Hard braking at .* in / })).toHaveCount(3);
  await captureScreen(app, 'analysis-gaps', ['phone', 'tablet']);
  await openPanel(app, 'Map');
  await captureScreen(app, 'map-gaps', ['phone']);
});

test('annotations', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  const { page } = app;
  await openSampleEvent(app, 'Saved', 'Honk');
  await page.getByRole('button', { name: 'Annotate' }).click();
  await captureScreen(app, 'annotation-new');
  await page.getByRole('button', { name: 'Close New annotation' }).click();

  await addAnnotation(app, { name: 'White van pulls out without any signal!!', start: '0:12', end: '0:37' });
  await addAnnotation(app, { name: 'Near miss', start: '0:36', end: '0:39', color: 'Pink' });
  await captureScreen(app, 'annotation-overlay');

  await page.getByRole('button', { name: 'Annotate' }).click();
  await page.getByRole('textbox', { name: 'End' }).fill('9:00');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await captureScreen(app, 'annotation-errors', ['small', 'phone']);
  await page.getByRole('button', { name: 'Show all (2)' }).click();
  await captureScreen(app, 'annotation-list', ['phone']);
});
