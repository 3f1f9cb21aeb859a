import { cpSync } from 'node:fs';
import { SAMPLE_DRIVE_DIRECTORY } from '../../dev/paths';
import { StorageError } from '../../src/domain/files/storageError';
import { writeDrive } from '../builders/writeDrive';
import { expect, test } from '../e2e/support/fixtures';
import { IMPORT_TIMEOUT_MS, scanDrive } from '../e2e/support/importDrive';
import { captureScreen, SCREENSHOT_LAUNCH_OPTIONS } from './support/screenshots';

const CAPACITY = { availableBytes: 42.6e9, totalBytes: 128e9 };

test('drive import', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  const { page } = app;
  app.faults.capacity = CAPACITY;
  await scanDrive(app, SAMPLE_DRIVE_DIRECTORY);
  await page.getByRole('checkbox', { name: /Door handle/ }).click();
  await captureScreen(app, 'import-drive');

  const unplugging = Promise.withResolvers<undefined>();
  app.faults.beforeCopy = async (sourcePath) => {
    if (!sourcePath.includes('SentryClips')) return;
    await unplugging.promise;
    throw new StorageError('sourceUnavailable', `sourcePath ${sourcePath} is absent`);
  };
  await page.getByRole('button', { name: 'Copy to phone' }).click();
  await expect(page.getByText(/^Copying [2-5] of 5/).filter({ visible: true })).toBeVisible();
  await captureScreen(app, 'import-copying', ['phone']);
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await captureScreen(app, 'library-importing', ['phone']);

  unplugging.resolve(undefined);
  await page.getByRole('button', { name: /^The drive was unplugged/ }).click();
  await captureScreen(app, 'import-unplugged', ['phone']);
  await page.getByRole('button', { name: 'Not now' }).click();

  app.faults.capacity = { ...CAPACITY, availableBytes: 1e6 };
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await captureScreen(app, 'import-too-large', ['phone', 'small']);

  await app.relaunch();
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await captureScreen(app, 'import-introduction');
});

test('drive with encrypted and damaged clips', async ({ launch, driveDirectory }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  const { page } = app;
  app.faults.capacity = CAPACITY;
  await scanDrive(app, driveDirectory);
  await captureScreen(app, 'import-no-footage', ['phone']);

  cpSync(
    `${SAMPLE_DRIVE_DIRECTORY}/TeslaCam/RecentClips`,
    `${driveDirectory}/TeslaCam/EncryptedClips/RecentClips`,
    { recursive: true },
  );
  await page.getByRole('button', { name: 'Scan again' }).click();
  await captureScreen(app, 'import-encrypted', ['phone']);

  cpSync(SAMPLE_DRIVE_DIRECTORY, driveDirectory, { recursive: true });
  writeDrive(driveDirectory, [
    { startLocalTime: '2026-09-12T08:00:00', getClipOverrides: () => ({ damage: 'noMoov' }) },
    {
      startLocalTime: '2026-09-12T09:00:00',
      getClipOverrides: (camera) => (camera === 'back' ? { damage: 'noMoov' } : undefined),
    },
    ...[1, 2, 3].map((day) => ({ startLocalTime: `2026-09-0${day}T09:00:00` })),
  ]);
  await page.getByRole('button', { name: 'Scan again' }).click();
  await captureScreen(app, 'import-drive-encrypted', ['phone']);
  await page.getByRole('button', { name: 'Copy to phone' }).click();
  await expect(page.getByRole('button', { name: 'Go to library' })).toBeVisible({
    timeout: IMPORT_TIMEOUT_MS,
  });
  await captureScreen(app, 'import-summary', ['phone', 'landscape']);
});
