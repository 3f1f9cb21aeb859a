import { SAMPLE_DRIVE_DIRECTORY } from '../../dev/paths';
import { StorageError } from '../../src/domain/files/storageError';
import { openEditor } from '../e2e/support/editor';
import { shareExportedVideo, startExport } from '../e2e/support/exportedVideo';
import { getBackgroundTaskSystem, holdSegment, openExportScreen } from '../e2e/support/exportJob';
import { test } from '../e2e/support/fixtures';
import { importDrive, openEvent } from '../e2e/support/importDrive';
import { captureScreen, SCREENSHOT_LAUNCH_OPTIONS } from './support/screenshots';

test('an export from its settings to the list of past exports', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  const { page } = app;
  await importDrive(app, SAMPLE_DRIVE_DIRECTORY);
  await page.getByText('6 events copied').waitFor({ state: 'hidden' });
  await openEvent(app, { tab: 'Recent' });
  await openExportScreen(app);
  await captureScreen(app, 'export-settings');

  await page.getByRole('button', { name: 'Past exports' }).click();
  await captureScreen(app, 'export-history-empty');
  await page.getByRole('button', { name: 'Back' }).click();

  const heldSegment = holdSegment(app, 240);
  await startExport(app);
  await heldSegment.arrival;
  await captureScreen(app, 'export-progress');

  heldSegment.fail(new StorageError('diskFull', 'no space'));
  await page.getByRole('button', { name: 'Resume' }).waitFor();
  await captureScreen(app, 'export-paused');

  await page.getByRole('button', { name: 'Resume' }).click();
  await shareExportedVideo(app);
  await captureScreen(app, 'export-done');

  await page.getByRole('button', { name: 'Close' }).click();
  await openExportScreen(app);
  const system = await getBackgroundTaskSystem(app);
  await system.evaluate((target) => (target.mode = 'timeLimited'));
  const secondHeldSegment = holdSegment(app, 150);
  await startExport(app);
  await secondHeldSegment.arrival;
  await captureScreen(app, 'export-time-limited');

  app.faults.beforeWrite = (containerPath) => {
    if (containerPath.includes('segment-'))
      throw new StorageError('inputOutput', 'AVFoundationErrorDomain -11839: Cannot Decode');
  };
  secondHeldSegment.release();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(app, 'export-failed');

  await page.getByRole('button', { name: 'Close' }).click();
  app.faults.capacity = { availableBytes: 12e6, totalBytes: 128e9 };
  await openExportScreen(app);
  await captureScreen(app, 'export-low-storage');

  await page.getByRole('button', { name: 'Past exports' }).click();
  await captureScreen(app, 'export-history');
});

test('a portrait export with Pro and no access to Photos', async ({ launch }) => {
  const app = await launch({
    ...SCREENSHOT_LAUNCH_OPTIONS,
    ownedSource: 'purchase',
    photoPermission: 'denied',
  });
  await importDrive(app, SAMPLE_DRIVE_DIRECTORY);
  await openEditor(app, { tab: 'Saved' });
  await app.page.getByRole('button', { name: 'Switch to portrait' }).click();
  await app.page.getByText('6 events copied').waitFor({ state: 'hidden' });
  await openExportScreen(app);
  await captureScreen(app, 'export-settings-portrait');

  const heldSegment = holdSegment(app, 150);
  await startExport(app);
  await heldSegment.arrival;
  await captureScreen(app, 'export-progress-portrait');

  heldSegment.release();
  await shareExportedVideo(app);
  await captureScreen(app, 'export-done-portrait');
});
