import { cpSync, renameSync } from 'node:fs';
import { SAMPLE_DRIVE_DIRECTORY } from '../../dev/paths';
import { FOUR_CAMERAS, writeDrive } from '../builders/writeDrive';
import { expect, test } from '../e2e/support/fixtures';
import { importDrive, openEvent } from '../e2e/support/importDrive';
import { captureScreen, SCREENSHOT_LAUNCH_OPTIONS } from './support/screenshots';

const FIRST_FRAME_DELAY_MS = 2_000;

test('recap', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  const { page } = app;
  await importDrive(app, SAMPLE_DRIVE_DIRECTORY);
  await page.getByRole('button', { name: 'Recap' }).click();
  await expect(page.getByText('2 of 3')).toBeVisible();
  await captureScreen(app, 'recap-playing', ['phone']);
  await page.getByRole('button', { name: 'Pause' }).click();
  await captureScreen(app, 'recap');
  await page.getByRole('button', { name: 'Export recap' }).click();
  await expect(page.getByRole('button', { name: 'Export video' })).toBeVisible();
  await page.waitForTimeout(FIRST_FRAME_DELAY_MS);
  await captureScreen(app, 'recap-export', ['phone']);
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.getByRole('button', { name: /^Camera:/ }).click();
  await captureScreen(app, 'recap-camera', ['phone']);
  await page.getByRole('button', { name: 'Close Camera' }).click();

  await page.getByRole('button', { name: /^Time range:/ }).click();
  await page.getByRole('checkbox', { name: 'Choose days' }).click();
  await page.getByRole('checkbox', { name: /^Sep 2,/ }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen(app, 'recap-no-match', ['phone']);
});

test('recap with a missing camera', async ({ launch, driveDirectory }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  await importDrive(
    app,
    writeDrive(driveDirectory, [{ startLocalTime: '2026-09-14T03:20:00', cameras: FOUR_CAMERAS }]),
  );
  await app.page.getByRole('button', { name: 'Recap' }).click();
  await app.page.getByRole('button', { name: /^Camera:/ }).click();
  await app.page.getByRole('radio', { name: 'Left pillar' }).click();
  await captureScreen(app, 'recap-missing-camera', ['phone']);
});

test('linked events without their drive', async ({ launch, driveDirectory }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  cpSync(SAMPLE_DRIVE_DIRECTORY, driveDirectory, { recursive: true });
  await importDrive(app, driveDirectory, 'link');
  await expect(app.page.getByRole('alert')).toBeHidden();
  await captureScreen(app, 'library-linked', ['phone']);
  await openEvent(app);
  await expect(app.page.getByTestId('timecode')).toHaveText(/^0:0[1-9]/);
  await captureScreen(app, 'library-sidebar', ['tablet']);

  renameSync(driveDirectory, `${driveDirectory}-unplugged`);
  await app.relaunch();
  await openEvent(app);
  await captureScreen(app, 'event-source-absent', ['phone']);
  await app.page.getByRole('button', { name: 'Back', exact: true }).click();
  await app.page.getByRole('button', { name: 'Recap' }).click();
  await captureScreen(app, 'recap-source-absent', ['phone', 'small']);
});
