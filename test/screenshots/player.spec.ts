import { cpSync, readdirSync, renameSync, rmSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { SAMPLE_DRIVE_DIRECTORY } from '../../dev/paths';
import { expect, test } from '../e2e/support/fixtures';
import { importDrive, openEvent } from '../e2e/support/importDrive';
import type { App } from '../e2e/support/launchApp';
import { getButton, getTimelinePoint, pausePlayback, performPinch, seekTo } from '../e2e/support/player';
import { captureScreen, SCREENSHOT_LAUNCH_OPTIONS } from './support/screenshots';

const DRIVE_DURATION_MS = 50_000;

async function openSampleEvent(app: App, options: Parameters<typeof openEvent>[1]) {
  await importDrive(app, SAMPLE_DRIVE_DIRECTORY);
  await openEvent(app, options);
  await pausePlayback(app);
  await expect(app.page.getByRole('alert')).toBeHidden();
}

test('a drive', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  await openSampleEvent(app, { tab: 'Saved', name: 'Honk' });

  await getButton(app, 'Director').click();
  await captureScreen(app, 'director-empty', ['phone']);
  const cuts = {
    0: 'Front',
    8_000: 'Right pillar',
    15_000: 'Front',
    28_000: 'Back',
    38_000: 'Left repeater',
  };
  for (const [atMs, cameraLabel] of Object.entries(cuts)) {
    await seekTo(app, Number(atMs), DRIVE_DURATION_MS);
    await getButton(app, `Cut to ${cameraLabel}`).click();
  }
  await seekTo(app, 33_000, DRIVE_DURATION_MS);
  await captureScreen(app, 'director');
  await getButton(app, 'Done').click();

  await seekTo(app, 19_400, DRIVE_DURATION_MS);
  await captureScreen(app, 'player');
  await getButton(app, 'Analysis').click();
  await captureScreen(app, 'player-with-analysis', ['small', 'phone', 'landscape']);
  await getButton(app, 'Map').click();
  await captureScreen(app, 'player-with-map', ['small', 'phone', 'landscape']);
  await getButton(app, 'Show all cameras').click();
  await getButton(app, 'Left repeater camera').click();
  await captureScreen(app, 'player-fullscreen');
  await getButton(app, 'Exit fullscreen').click();
  await getButton(app, 'More').click();
  await captureScreen(app, 'player-menu');
  await getButton(app, /^Close /).click();
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await seekTo(app, 36_500, DRIVE_DURATION_MS);
  await performPinch(app, await getTimelinePoint(app, 0.73), 20, 170);
  await captureScreen(app, 'player-zoomed-timeline', ['phone']);
});

test('a Sentry event without telemetry', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  await openSampleEvent(app, { tab: 'Sentry' });
  await seekTo(app, 10_000, 16_000);
  await captureScreen(app, 'player-sentry');
});

test('a car with four cameras', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  await openSampleEvent(app, { tab: 'Recent' });
  await captureScreen(app, 'player-four-cameras');
  await getButton(app, 'Director').click();
  await captureScreen(app, 'director-four-cameras', ['phone']);
});

/** Copies the sample drive's longest event, and returns the paths of the copied files. */
function copySampleEvent(driveDirectory: string) {
  const eventPath = 'TeslaCam/SavedClips/2026-09-14_16-42-51';
  const eventDirectory = path.join(driveDirectory, eventPath);
  cpSync(path.join(SAMPLE_DRIVE_DIRECTORY, eventPath), eventDirectory, { recursive: true });
  return readdirSync(eventDirectory).map((fileName) => path.join(eventDirectory, fileName));
}

test('a damaged clip, and an unplugged drive', async ({ launch, driveDirectory }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  truncateSync(
    copySampleEvent(driveDirectory).find((filePath) => filePath.endsWith('42-30-back.mp4'))!,
    100_000,
  );
  await importDrive(app, driveDirectory, 'link');
  await openEvent(app);
  await pausePlayback(app);
  await seekTo(app, 33_000, DRIVE_DURATION_MS);
  await expect(app.page.getByRole('alert')).toBeHidden();
  await captureScreen(app, 'player-damaged-clip');

  renameSync(driveDirectory, `${driveDirectory}-unplugged`);
  await seekTo(app, 5_000, DRIVE_DURATION_MS);
  await expect(getButton(app, 'Try again')).toBeVisible();
  await captureScreen(app, 'player-unplugged');
});

for (const [name, keptPattern] of Object.entries({
  'three-cameras': /front|repeater|json/,
  'single-video': /front|json/,
})) {
  test(name, async ({ launch, driveDirectory }) => {
    const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
    for (const filePath of copySampleEvent(driveDirectory)) {
      if (!keptPattern.test(path.basename(filePath))) rmSync(filePath);
    }
    await importDrive(app, driveDirectory);
    await openEvent(app);
    await pausePlayback(app);
    await expect(app.page.getByRole('alert')).toBeHidden();
    await captureScreen(app, `player-${name}`);
  });
}
