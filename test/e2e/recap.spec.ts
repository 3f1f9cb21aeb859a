import { renameSync } from 'node:fs';
import path from 'node:path';
import { FOUR_CAMERAS, writeDrive } from '../builders/writeDrive';
import { expect, test } from './support/fixtures';
import { importDrive } from './support/importDrive';
import type { App } from './support/launchApp';
import { getButton, readMainPicture } from './support/player';
import { chooseRecapOption, startRecapPaused } from './support/recap';

const LAUNCH_OPTIONS = { launchTime: '2026-11-15T17:00:00-08:00' };

// Each event's pictures count from their own multiple of 100 s, so a picture identifies its event.
const EVENTS = [
  { startLocalTime: '2026-11-15T01:00:00', eventJson: { camera: '5', reason: 'sentry_aware_accel_0.5' } },
  { startLocalTime: '2026-11-15T02:00:00', eventJson: { camera: '7' }, cameras: FOUR_CAMERAS },
  {
    startLocalTime: '2026-11-15T03:00:00',
    eventJson: { camera: '4', reason: 'sentry_locked_handle_pulled' },
  },
].map((event, index) => ({
  ...event,
  segmentDurationsMs: [30_000],
  triggerEventTimeMs: 20_000,
  startEventTimeMs: index * 100_000,
}));

async function expectPicture(app: App, camera: string, startMs: number, endMs: number) {
  await expect(async () => {
    const picture = await readMainPicture(app);
    expect(picture?.camera).toBe(camera);
    expect(picture!.eventTimeMs).toBeGreaterThanOrEqual(startMs - 50);
    expect(picture!.eventTimeMs).toBeLessThanOrEqual(endMs + 50);
  }).toPass({ timeout: 20_000 });
}

test('plays 5 s around each trigger from its camera, preloads the next event and stops at the end', async ({
  launch,
  driveDirectory,
}) => {
  const app = await launch(LAUNCH_OPTIONS);
  const { page } = app;
  await importDrive(app, writeDrive(driveDirectory, EVENTS.slice(0, 2)));

  await startRecapPaused(app, getButton(app, 'Recap'));
  await expect(page.getByText('2 events · 10 seconds')).toBeVisible();
  await expect(page.getByTestId('recap-heading')).toContainText(/1:00 AM\s*Impact/);
  await expect(page.getByTestId('recap-current')).toContainText('Left repeater');
  await expectPicture(app, 'leftRepeater', 17_500, 22_500);
  const preloadedVideo = await page.getByTestId('recap-preloaded').locator('video').elementHandle();
  await expect.poll(() => preloadedVideo!.evaluate((video) => video.currentTime)).toBeCloseTo(17.5, 1);

  await getButton(app, 'Play').click();
  await expect(page.getByText('2 of 2')).toBeVisible();
  expect(await preloadedVideo!.evaluate((video) => video.isConnected)).toBe(true);
  await expect(getButton(app, 'Play')).toBeVisible();
  await expectPicture(app, 'back', 122_300, 122_500);

  await getButton(app, 'Play').click();
  await expect(page.getByText('1 of 2')).toBeVisible();
});

test('a tap skips, and the player opens at the moment on screen', async ({ launch, driveDirectory }) => {
  const app = await launch(LAUNCH_OPTIONS);
  const { page } = app;
  await importDrive(app, writeDrive(driveDirectory, EVENTS));
  await startRecapPaused(app, getButton(app, 'Recap'));
  await expect(getButton(app, 'Open this moment')).toBeVisible();

  await startRecapPaused(app, page.getByTestId('recap-current'));
  await expect(page.getByText('2 of 3')).toBeVisible();
  await getButton(app, 'Open this moment').click();

  // Without the moment, the player would open at 0:10.
  await expect(page.getByTestId('timecode')).toBeVisible();
  expect(await page.getByTestId('timecode').innerText()).toMatch(/^0:(1[7-9]|2\d|30)/);
  await getButton(app, 'Back').click();
  await expectPicture(app, 'back', 117_500, 122_500);
});

test('the default range holds old events, and a filter without a match offers a way back', async ({
  launch,
  driveDirectory,
}) => {
  const app = await launch({ launchTime: '2027-06-01T12:00:00-07:00' });
  await importDrive(app, writeDrive(driveDirectory, EVENTS));
  await getButton(app, 'Recap').click();
  await expect(app.page.getByText('3 events · 15 seconds')).toBeVisible();

  await chooseRecapOption(app, 'Reason', 'Door handle');
  await expect(app.page.getByText('1 event · 5 seconds')).toBeVisible();
  await expectPicture(app, 'rightPillar', 217_500, 222_500);

  await getButton(app, 'Time range: All time').click();
  await app.page.getByRole('checkbox', { name: 'Last 7 days' }).click();
  await getButton(app, 'Done').click();
  await getButton(app, 'Show the newest events').click();
  await expect(app.page.getByText('3 events · 15 seconds')).toBeVisible();
});

test('a held camera that an event lacks is named, and its export asks before leaving the event out', async ({
  launch,
  driveDirectory,
}) => {
  const app = await launch(LAUNCH_OPTIONS);
  const { page } = app;
  await importDrive(app, writeDrive(driveDirectory, EVENTS.slice(0, 2)));
  await getButton(app, 'Recap').click();

  await chooseRecapOption(app, 'Camera', 'Left pillar');
  await page.getByRole('button', { name: /^Skip to 2:00/ }).click();
  await expect(page.getByRole('heading', { name: 'No left pillar video' })).toBeVisible();

  await getButton(app, 'Export recap').click();
  await expect(page.getByRole('alertdialog')).toContainText('Leave out 1 event?');
  await getButton(app, 'Export the rest').click();
  await expect(page.getByText(/^0:05 · about/)).toBeVisible();
});

test('an absent drive is named, and the recap plays once it is back', async ({ launch, driveDirectory }) => {
  const app = await launch(LAUNCH_OPTIONS);
  await importDrive(app, writeDrive(driveDirectory, EVENTS.slice(0, 2)), 'link');
  renameSync(driveDirectory, `${driveDirectory}-unplugged`);

  await getButton(app, 'Recap').click();
  await expect(app.page.getByRole('heading', { name: 'Connect the drive' })).toBeVisible();
  renameSync(`${driveDirectory}-unplugged`, driveDirectory);
  await getButton(app, 'Pause').click();
  await getButton(app, 'Try again').click();

  await expectPicture(app, 'leftRepeater', 17_500, 22_500);
  await getButton(app, 'Next event').click();
  await expectPicture(app, 'back', 117_500, 122_500);
});

test('moves on from the events of an absent drive to a copied event', async ({ launch, driveDirectory }) => {
  const app = await launch(LAUNCH_OPTIONS);
  const linkedDirectory = writeDrive(path.join(driveDirectory, 'linked'), EVENTS.slice(0, 2));
  await importDrive(app, linkedDirectory, 'link');
  await importDrive(app, writeDrive(path.join(driveDirectory, 'copied'), EVENTS.slice(2)));
  renameSync(linkedDirectory, `${linkedDirectory}-unplugged`);

  await startRecapPaused(app, getButton(app, 'Recap'));
  await expect(app.page.getByRole('heading', { name: 'Connect the drive' })).toBeVisible();
  await getButton(app, 'Play').click();

  await expectPicture(app, 'rightPillar', 217_500, 222_500);
});

test('exports linked events that were never opened', async ({ launch, driveDirectory }) => {
  const app = await launch(LAUNCH_OPTIONS);
  const events = ['01', '02', '03', '04', '05'].map((hour) => ({
    ...EVENTS[0],
    startLocalTime: `2026-11-15T${hour}:00:00`,
    cameras: ['leftRepeater'],
  }));
  await importDrive(app, writeDrive(driveDirectory, events), 'link');
  await getButton(app, 'Recap').click();

  await getButton(app, 'Export recap').click();

  await expect(app.page.getByText(/^0:25 · about/)).toBeVisible();
});
