import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { readPictureCode } from '../builders/readPictureCode';
import { writeDrive } from '../builders/writeDrive';
import { listContainerClips } from './support/containerClips';
import { exportVideo } from './support/exportedVideo';
import { expect, test } from './support/fixtures';
import { getEventCards, importDrive, openEvent, readEventCardNames } from './support/importDrive';
import type { App } from './support/launchApp';
import { getButton, pausePlayback, readMainPicture, readTimecodeMs, seekTo } from './support/player';
import { chooseRecapOption } from './support/recap';

const EVENT_DURATION_MS = 40_000;
const TRIGGER_TIME_MS = 25_000;

// Each impact's pictures count from their own multiple of 100 s, so a picture identifies its event.
const IMPACTS = [
  {
    startLocalTime: '2026-11-14T21:10:00',
    startEventTimeMs: 100_000,
    eventJson: { camera: '5', reason: 'sentry_aware_accel_0.31' },
  },
  {
    startLocalTime: '2026-11-14T22:10:00',
    startEventTimeMs: 200_000,
    eventJson: { camera: '5', reason: 'sentry_aware_accel_0.62' },
  },
  {
    startLocalTime: '2026-11-14T23:10:00',
    startEventTimeMs: 300_000,
    eventJson: { camera: '6', reason: 'sentry_aware_accel_0.88' },
  },
  {
    startLocalTime: '2026-11-02T12:10:00',
    startEventTimeMs: 400_000,
    eventJson: { camera: '5', reason: 'sentry_aware_accel_0.99' },
  },
].map((event) => ({
  ...event,
  cameras: ['leftRepeater', 'rightRepeater'],
  segmentDurationsMs: [EVENT_DURATION_MS],
  triggerEventTimeMs: TRIGGER_TIME_MS,
}));

const MOTION_EVENTS = Array.from({ length: 76 }, (_, index) => ({
  startLocalTime: new Date(Date.UTC(2026, 10, 14, 0, index * 20)).toISOString().slice(0, 19),
  cameras: ['leftRepeater'],
  segmentDurationsMs: [1_000],
  eventJson: { camera: '5' },
}));

async function decodeJpeg({ page }: App, bytes: Buffer) {
  const dataUrl = await page.evaluate(async (base64) => {
    const bitmap = await createImageBitmap(new Blob([Uint8Array.fromBase64(base64)]));
    const canvas = Object.assign(document.createElement('canvas'), {
      width: bitmap.width,
      height: bitmap.height,
    });
    canvas.getContext('2d')!.drawImage(bitmap, 0, 0);
    return canvas.toDataURL();
  }, bytes.toString('base64'));
  return PNG.sync.read(Buffer.from(dataUrl.split(',')[1], 'base64'));
}

async function chooseMenuItem(app: App, name: string) {
  await getButton(app, 'More').click();
  await app.page.getByRole('dialog').getByRole('button', { name }).click();
}

test(
  'finds who hit the left side among 80 Sentry events',
  { tag: '@triage' },
  async ({ launch, driveDirectory }) => {
    const app = await launch({ launchTime: '2026-11-15T09:00:00-08:00' });
    const { page } = app;
    await importDrive(app, writeDrive(driveDirectory, [...IMPACTS, ...MOTION_EVENTS]));
    await expect(page.getByRole('tab', { name: 'Sentry, 80 events' })).toBeVisible();

    await test.step('filter by days, reason and side, and sort by impact', async () => {
      await getButton(app, 'Filter and sort').click();
      await page.getByRole('radio', { name: 'Strongest impact' }).click();
      for (const name of ['Choose days', /^Nov 13, 2026/, /^Nov 15, 2026/, 'Impact', 'Left']) {
        await page.getByRole('checkbox', { name, exact: true }).click();
      }
      await getButton(app, 'Show 2 events').click();
      await expect
        .poll(() => readEventCardNames(app))
        .toEqual([expect.stringContaining('Impact 0.62'), expect.stringContaining('Impact 0.31')]);
    });

    await test.step('step through the events, each opening shortly before its trigger', async () => {
      await openEvent(app);
      await pausePlayback(app);
      await getButton(app, 'Next event').click();
      await expect(page.getByText(/9:10/).filter({ visible: true })).toBeVisible();
      await pausePlayback(app);
      expect(await readTimecodeMs(app)).toBeGreaterThanOrEqual(TRIGGER_TIME_MS - 10_000);
      await expect(getButton(app, 'Next event')).toBeDisabled();
      await chooseMenuItem(app, 'Previous event');
      await expect(page.getByText(/10:10/).filter({ visible: true })).toBeVisible();
    });

    await test.step('star the hit and share its frame at full resolution', async () => {
      await pausePlayback(app);
      await seekTo(app, TRIGGER_TIME_MS, EVENT_DURATION_MS);
      await expect.poll(async () => (await readMainPicture(app))?.camera).toBe('leftRepeater');
      await chooseMenuItem(app, 'Star');
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        chooseMenuItem(app, 'Share frame'),
      ]);
      const frame = await decodeJpeg(app, readFileSync(await download.path()));
      expect(frame).toMatchObject({ width: 368, height: 240 });
      expect(readPictureCode(frame)).toMatchObject({
        camera: 'leftRepeater',
        eventTimeMs: expect.closeTo(225_000, -3),
      });
      await getButton(app, 'Back').click();
    });

    await test.step('delete the reviewed events, which spares the starred one', async () => {
      await getButton(app, 'Delete reviewed').click();
      await expect(page.getByRole('alertdialog')).toContainText(
        'Delete 1 reviewed event?1 starred event will be kept.',
      );
      await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
      await expect(getEventCards(app)).toHaveCount(1);
      await expect(getEventCards(app, /Impact 0\.62.*Starred$/)).toBeVisible();
      await expect.poll(() => listContainerClips(app)).toHaveLength(82);
    });

    await test.step('export the impacts of the last day from the left camera as one video', async () => {
      await getButton(app, 'Recap').click();
      await chooseRecapOption(app, 'Reason', 'Impact');
      await chooseRecapOption(app, 'Camera', 'Left repeater');
      await chooseRecapOption(app, 'Length', '10 seconds');
      await expect(page.getByText('2 events · 20 seconds')).toBeVisible();
      await getButton(app, 'Export recap').click();

      const video = await exportVideo(app);
      expect(video.durationMs).toBeCloseTo(20_000, -2);
      for (const [outputTimeMs, pictureTimeMs] of [
        [0, 220_000],
        [9_900, 229_900],
        [10_000, 320_000],
        [15_000, 325_000],
      ]) {
        expect(readPictureCode(await video.readFrame(outputTimeMs))).toMatchObject({
          camera: 'leftRepeater',
          eventTimeMs: expect.closeTo(pictureTimeMs, -2),
        });
      }
    });
  },
);
