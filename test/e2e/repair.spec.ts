import { readFileSync, statSync, truncateSync } from 'node:fs';
import { readClipTelemetry } from '../../src/domain/telemetry/readClipTelemetry';
import { readPictureCode } from '../builders/readPictureCode';
import { FOUR_CAMERAS, writeEvent } from '../builders/writeDrive';
import { createMemoryByteSource } from '../support/memoryByteSource';
import { verifyChecksums } from '../support/readZip';
import { holdWrites, listTemporaryFiles, openEvidence, shareEvidence } from './support/evidence';
import { openExportedVideo } from './support/exportedVideo';
import { expect, test } from './support/fixtures';
import { getEventCards, importDrive, openEvent, scanDrive } from './support/importDrive';
import { getButton, pausePlayback, readMainPicture, seekTo } from './support/player';

const TAG = { tag: '@repair' };

/** Every camera's second clip ends inside its last frame. Returns the path of the front one. */
function writeCrashEvent(driveDirectory: string) {
  const { clipPaths } = writeEvent(driveDirectory, {
    kind: 'saved',
    cameras: FOUR_CAMERAS,
    segmentDurationsMs: [3000, 3000],
    telemetry: (eventTimeMs) => ({ speedKph: eventTimeMs < 3000 ? 72 : 36 }),
    getClipOverrides: (_camera, segmentIndex) => (segmentIndex === 1 ? { damage: 'noMoov' } : undefined),
  });
  const damagedPaths = clipPaths.slice(FOUR_CAMERAS.length);
  for (const clipPath of damagedPaths) truncateSync(clipPath, statSync(clipPath).size - 2);
  return damagedPaths[0];
}

test(
  "repairs every camera's last clip with one tap, plays it, and shares both files",
  TAG,
  async ({ app, driveDirectory }) => {
    const damagedPath = writeCrashEvent(driveDirectory);
    await importDrive(app, driveDirectory);
    await openEvent(app);
    await pausePlayback(app);

    await getButton(app, 'Repair 4 damaged clips').click();

    await expect(app.page.getByText('4 clips repaired')).toBeVisible();
    await getButton(app, 'Dismiss').click();
    // Waits until the closing sheet no longer covers the timeline.
    await app.page.getByRole('slider', { name: 'Timeline' }).hover();
    await seekTo(app, 5000, 5972);
    await expect
      .poll(async () => Math.round(((await readMainPicture(app))?.eventTimeMs ?? 0) / 250))
      .toBe(20);
    await expect(app.page.getByText('Estimated timing').first()).toBeVisible();

    await openEvidence(app);
    const { contents } = await shareEvidence(app);
    expect(verifyChecksums(contents)).toHaveLength(15);
    expect(contents['originals/2026-11-15_09-00-03-front.mp4'].equals(readFileSync(damagedPath))).toBe(true);
    const repairedBytes = contents['repaired/2026-11-15_09-00-03-front-repaired.mp4'];
    const video = await openExportedVideo(app, repairedBytes);
    expect(video.frameCount).toBe(107);
    expect(readPictureCode(await video.readFrame(3000))).toMatchObject({
      camera: 'front',
      eventTimeMs: 5942,
    });
    const track = await readClipTelemetry(createMemoryByteSource(repairedBytes), 0);
    expect([track.length, track[106].speedKph]).toEqual([107, 36]);
  },
);

test(
  'repairs a directory without a readable clip from the import summary',
  TAG,
  async ({ app, driveDirectory }) => {
    writeEvent(driveDirectory, {
      cameras: FOUR_CAMERAS,
      getClipOverrides: () => ({ damage: 'noMoov', hasInBandParameterSets: true }),
    });
    await scanDrive(app, driveDirectory);
    await getButton(app, 'Copy to phone').click();

    await getButton(app, 'Repair clips').click();

    await expect(app.page.getByText(/4 clips repaired/)).toBeVisible();
    await getButton(app, 'Go to library').click();
    await expect(getEventCards(app, /0:04/)).toBeVisible();
  },
);

test(
  'leaves no file after a cancellation or a kill, and offers the repair again',
  TAG,
  async ({ app, driveDirectory }) => {
    writeCrashEvent(driveDirectory);
    await importDrive(app, driveDirectory);
    await openEvent(app);

    const releaseWrites = holdWrites(app, 'temporary/repair');
    await getButton(app, 'Repair 4 damaged clips').click();
    await expect.poll(() => listTemporaryFiles(app)).toHaveLength(1);
    await getButton(app, 'Cancel').click();
    releaseWrites();
    await expect(getButton(app, 'Repair clips')).toBeVisible();
    expect(listTemporaryFiles(app)).toEqual([]);

    const releaseKilledWrites = holdWrites(app, 'temporary/repair');
    await getButton(app, 'Repair clips').click();
    await expect.poll(() => listTemporaryFiles(app)).toHaveLength(1);
    await app.relaunch();
    await expect.poll(() => listTemporaryFiles(app)).toEqual([]);
    releaseKilledWrites();
    await openEvent(app, { tab: 'Saved' });
    await expect(getButton(app, 'Repair 4 damaged clips')).toBeVisible();
  },
);
