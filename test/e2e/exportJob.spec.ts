import { readPictureCode } from '../builders/readPictureCode';
import { writeDrive } from '../builders/writeDrive';
import { shareExportedVideo, startExport } from './support/exportedVideo';
import {
  getBackgroundTaskSystem,
  holdSegment,
  listContainerFiles,
  openExportScreen,
} from './support/exportJob';
import { expect, test } from './support/fixtures';
import { importDrive, openEvent } from './support/importDrive';
import { getButton } from './support/player';

// Three segments, which start at the frames 0, 30 and 60.
test.beforeEach(async ({ app, driveDirectory }) => {
  await importDrive(
    app,
    writeDrive(driveDirectory, [{ cameras: ['front'], segmentDurationsMs: [1000, 1000, 1000] }]),
  );
  await openEvent(app);
  await openExportScreen(app);
});

test('shows rising progress while locked, and ends in "Done"', { tag: '@acceptance-8' }, async ({ app }) => {
  const system = await getBackgroundTaskSystem(app);
  const heldSegment = holdSegment(app, 0);
  await startExport(app);
  await heldSegment.arrival;

  await app.setForeground(false);
  const callCountAtLock = await system.evaluate(({ calls }) => calls.length);
  heldSegment.release();

  await expect
    .poll(() => system.evaluate(({ calls }) => calls.at(-1)), { timeout: 120_000 })
    .toEqual({ name: 'finishTask', isSuccess: true, title: 'Done' });
  const calls = await system.evaluate((target) => target.calls);
  const fractions = calls.slice(callCountAtLock, -1).map((call) => call.progressFraction);
  expect(calls[0]).toEqual({ name: 'startTask', title: 'Exporting video', subtitle: 'Broadway, Oakland' });
  expect(fractions.length).toBeGreaterThan(20);
  expect(fractions).toEqual([...new Set(fractions)].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('resumes from the last segment after a kill', async ({ app }) => {
  const heldSegment = holdSegment(app, 60);
  await startExport(app);
  await heldSegment.arrival;
  const writtenPaths: string[] = [];
  app.faults.beforeWrite = (containerPath) => void writtenPaths.push(containerPath);

  await app.relaunch();
  heldSegment.fail(new Error('process ended'));
  await getButton(app, 'Past exports').click();
  await getButton(app, /^Broadway, Oakland,/).click();
  const video = await shareExportedVideo(app);

  const eventTimesMs = [];
  for (const outputTimeMs of [0, 1000, 2000])
    eventTimesMs.push(readPictureCode(await video.readFrame(outputTimeMs))?.eventTimeMs);
  expect([video.frameCount, eventTimesMs]).toEqual([90, [0, 1000, 2000]]);
  expect(writtenPaths.filter((path) => /segment-(0|30)\./.test(path))).toEqual([]);
  await expect.poll(() => listContainerFiles(app, 'temporary/export')).toEqual([]);
});

test('outlives its screen, and leaves no file when it is cancelled', async ({ app }) => {
  const heldSegment = holdSegment(app, 30);
  await startExport(app);
  await heldSegment.arrival;
  await getButton(app, 'Continue in background').click();
  await getButton(app, 'Back').click();
  await getButton(app, /^Exporting video/).click();

  await getButton(app, 'Cancel export').click();
  await app.page.getByRole('alertdialog').getByRole('button', { name: 'Cancel export' }).click();
  heldSegment.release();

  await expect(getButton(app, /^Exporting video/)).toBeHidden();
  await expect
    .poll(() => [...listContainerFiles(app, 'temporary/export'), ...listContainerFiles(app, 'exports')])
    .toEqual([]);
});

test('saves, plays, shares again and deletes a past export', async ({ app }) => {
  const { page } = app;
  await startExport(app);
  const video = await shareExportedVideo(app);
  const [savedFile] = await Promise.all([
    page.waitForEvent('download'),
    getButton(app, 'Save to Photos').click(),
  ]);
  expect(savedFile.suggestedFilename()).toMatch(/^Dashcam_[\d_-]+\.mp4$/);

  await app.relaunch();
  await getButton(app, 'Past exports').click();
  await getButton(app, /^Broadway, Oakland,/).click();
  await expect.poll(async () => readPictureCode(await page.screenshot())?.eventTimeMs).toBeGreaterThan(0);
  expect((await shareExportedVideo(app)).bytes.equals(video.bytes)).toBe(true);

  await getButton(app, 'Delete video').click();
  await getButton(app, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'No exports yet' })).toBeVisible();
  await expect.poll(() => listContainerFiles(app, 'exports')).toEqual([]);
});
