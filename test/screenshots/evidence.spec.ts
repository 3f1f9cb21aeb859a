import { cpSync, readdirSync, truncateSync, statSync } from 'node:fs';
import path from 'node:path';
import { BUILD_DIRECTORY, SAMPLE_DRIVE_DIRECTORY } from '../../dev/paths';
import { StorageError } from '../../src/domain/files/storageError';
import { writeDrive } from '../builders/writeDrive';
import {
  dragRangeHandle,
  getCreateButton,
  holdWrites,
  openEvidence,
  shareEvidence,
} from '../e2e/support/evidence';
import { expect, test } from '../e2e/support/fixtures';
import { importDrive, openEvent, scanDrive } from '../e2e/support/importDrive';
import type { App } from '../e2e/support/launchApp';
import { getButton, pausePlayback } from '../e2e/support/player';
import { addAnnotation } from '../e2e/support/study';
import { captureScreen, SCREENSHOT_LAUNCH_OPTIONS } from './support/screenshots';

const SAVED_EVENT_PATH = 'TeslaCam/SavedClips/2026-09-14_16-42-51';

function failWrites() {
  throw new StorageError('diskFull', 'no space is left');
}

async function printSummary(app: App, name: string) {
  const { contents } = await shareEvidence(app);
  const page = await app.page.context().newPage();
  await page.setContent(contents['summary.html'].toString());
  await page.pdf({ path: path.join(BUILD_DIRECTORY, 'screenshots', `${name}.pdf`), format: 'Letter' });
  await page.setViewportSize({ width: 393, height: 852 });
  await page.screenshot({
    path: path.join(BUILD_DIRECTORY, 'screenshots', `${name}.phone.png`),
    fullPage: true,
  });
  await page.close();
}

test('evidence of a drive', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  await importDrive(app, SAMPLE_DRIVE_DIRECTORY);
  await openEvent(app, { tab: 'Saved', name: /0:50/ });
  await pausePlayback(app);
  await addAnnotation(app, { name: 'Red car pulls out', start: '0:21', end: '0:27' });
  await openEvidence(app);
  await dragRangeHandle(app, 'start', 0.2);
  await dragRangeHandle(app, 'end', -0.2);
  await captureScreen(app, 'evidence');
  await getButton(app, /^Cameras/).click();
  await app.page.getByRole('checkbox', { name: 'Left pillar' }).click();
  await captureScreen(app, 'evidence-cameras', ['phone', 'landscape']);
  await getButton(app, 'Done').click();

  app.faults.beforeWrite = failWrites;
  await getCreateButton(app).click();
  await expect(getButton(app, 'Try again')).toBeVisible();
  await captureScreen(app, 'evidence-failed', ['phone', 'small']);

  const releaseWrites = holdWrites(app, 'temporary/evidence');
  await getButton(app, 'Try again').click();
  await captureScreen(app, 'evidence-progress');
  await getButton(app, 'Cancel').click();
  releaseWrites();

  await printSummary(app, 'evidence-summary-drive');
  await captureScreen(app, 'evidence-ready');
});

test('evidence of a parked car', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  await importDrive(app, SAMPLE_DRIVE_DIRECTORY);
  await openEvent(app, { tab: 'Sentry' });
  await openEvidence(app);
  await printSummary(app, 'evidence-summary-parked');
  app.faults.capacity = { availableBytes: 1e6, totalBytes: 128e9 };
  await getButton(app, 'Change selection').click();
  await captureScreen(app, 'evidence-no-space', ['phone', 'small']);
});

test('repair', async ({ launch, driveDirectory }) => {
  const eventDirectory = path.join(driveDirectory, SAVED_EVENT_PATH);
  cpSync(path.join(SAMPLE_DRIVE_DIRECTORY, SAVED_EVENT_PATH), eventDirectory, { recursive: true });
  for (const name of readdirSync(eventDirectory).filter((fileName) => fileName.includes('16-42-30'))) {
    const clipPath = path.join(eventDirectory, name);
    truncateSync(clipPath, Math.round(statSync(clipPath).size * 0.6));
  }
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  await importDrive(app, driveDirectory);
  await openEvent(app);
  await pausePlayback(app);
  await captureScreen(app, 'repair-offer', ['phone']);
  await openEvidence(app);
  await captureScreen(app, 'repair-offer-evidence', ['phone', 'small']);
  await getButton(app, 'Close').click();

  app.faults.beforeWrite = failWrites;
  await getButton(app, 'Repair 6 damaged clips').click();
  await captureScreen(app, 'repair-failed', ['phone', 'small']);

  const releaseWrites = holdWrites(app, 'temporary/repair');
  await getButton(app, 'Try again').click();
  await captureScreen(app, 'repair-progress', ['phone']);
  releaseWrites();
  await expect(app.page.getByText('6 clips repaired')).toBeVisible();
  await captureScreen(app, 'repair-done');
});

test('repair from the import summary', async ({ launch, driveDirectory }) => {
  writeDrive(driveDirectory, [{ getClipOverrides: () => ({ damage: 'noMoov' }) }]);
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  await scanDrive(app, driveDirectory);
  await getButton(app, 'Copy to phone').click();
  await expect(getButton(app, 'Repair clips')).toBeVisible();
  await captureScreen(app, 'repair-import', ['phone', 'small']);
  await getButton(app, 'Repair clips').click();
  await expect(getButton(app, 'Try again')).toBeVisible();
  await captureScreen(app, 'repair-import-unrepairable', ['phone', 'small']);
});
