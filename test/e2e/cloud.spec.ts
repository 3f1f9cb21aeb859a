import path from 'node:path';
import { StorageError } from '../../src/domain/files/storageError';
import { writeDrive, writeEvent } from '../builders/writeDrive';
import { readClips } from '../support/directoryContent';
import { expect, test } from './support/fixtures';
import { openEvent } from './support/importDrive';
import type { App } from './support/launchApp';
import { getButton, pausePlayback, readMainPicture } from './support/player';

const TAG = { tag: '@source-cloud' };
const CAMERAS = ['front', 'back'] as const;

async function chooseCloudDirectory(app: App, directory: string) {
  await getButton(app, /^Cloud drive/).click();
  await getButton(app, 'Choose folder').click();
  await app.chooseDirectory(directory);
  await expect(app.page.getByRole('heading', { name: '1 event found' })).toBeVisible();
}

test('downloads an event byte for byte and plays it', TAG, async ({ app, driveDirectory }) => {
  await chooseCloudDirectory(app, writeDrive(driveDirectory, [{ cameras: CAMERAS }]));

  await getButton(app, 'Select all').click();
  await getButton(app, 'Download').click();
  await openEvent(app);

  await expect.poll(async () => (await readMainPicture(app))?.eventTimeMs).toBeGreaterThan(500);
  expect(readClips(app.containerDirectory)).toEqual(readClips(driveDirectory));
});

test('streams only the watched segment and the next', TAG, async ({ app, driveDirectory }) => {
  const fetchedClipNames: string[] = [];
  app.faults.beforeCopy = (sourcePath) =>
    void (sourcePath.endsWith('.mp4') && fetchedClipNames.push(path.basename(sourcePath)));
  writeDrive(driveDirectory, [
    { cameras: ['front'], segmentDurationsMs: [60_000, 60_000, 5000], triggerEventTimeMs: 0 },
  ]);
  await chooseCloudDirectory(app, driveDirectory);
  await getButton(app, 'Select all').click();
  await getButton(app, 'Stream').click();
  await expect(app.page.getByRole('heading', { name: 'Library' })).toBeVisible();
  expect(fetchedClipNames).toEqual([]);

  await openEvent(app);
  await expect.poll(async () => (await readMainPicture(app))?.eventTimeMs).toBeGreaterThan(500);
  await pausePlayback(app);

  await expect
    .poll(() => fetchedClipNames)
    .toEqual(['2026-11-15_09-00-00-front.mp4', '2026-11-15_09-01-00-front.mp4']);
});

test(
  'remembers the directory, finds new events, and reports revoked access',
  TAG,
  async ({ app, driveDirectory }) => {
    await chooseCloudDirectory(app, writeDrive(driveDirectory, [{ cameras: CAMERAS }]));
    writeEvent(driveDirectory, { cameras: CAMERAS, startLocalTime: '2026-11-15T12:00:00' });

    await app.relaunch();
    await getButton(app, /^Cloud drive/).click();
    await expect(app.page.getByRole('heading', { name: '2 events found' })).toBeVisible();

    app.faults.beforeList = () => Promise.reject(new StorageError('accessDenied', 'access was revoked'));
    await getButton(app, 'Scan again').click();
    await expect(getButton(app, 'Choose the folder again')).toBeVisible();
  },
);

test(
  'a streamed event says that the cloud is unreachable, and plays after a retry',
  TAG,
  async ({ app, driveDirectory }) => {
    await chooseCloudDirectory(app, writeDrive(driveDirectory, [{ cameras: CAMERAS }]));
    app.faults.beforeCopy = (sourcePath) => {
      if (sourcePath.endsWith('.mp4')) throw new StorageError('sourceUnavailable', 'the phone is offline');
    };

    await getButton(app, /^Play /).click();
    const retryButton = getButton(app, /^(Retry|Try again)$/);
    await expect(retryButton).toBeVisible();
    app.faults.beforeCopy = undefined;
    await retryButton.click();

    await expect.poll(async () => (await readMainPicture(app))?.eventTimeMs).toBeGreaterThan(500);
  },
);
