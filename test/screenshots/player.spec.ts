import { SAMPLE_DRIVE_DIRECTORY } from '../../dev/paths';
import { test } from '../e2e/support/fixtures';
import { importDrive, openEvent } from '../e2e/support/importDrive';
import type { App } from '../e2e/support/launchApp';
import { getButton, pausePlayback, seekTo } from '../e2e/support/player';
import { captureScreen, SCREENSHOT_LAUNCH_OPTIONS } from './support/screenshots';

const DRIVE_DURATION_MS = 50_000;

async function openSampleEvent(app: App, options: Parameters<typeof openEvent>[1]) {
  await importDrive(app, SAMPLE_DRIVE_DIRECTORY);
  await openEvent(app, options);
  await pausePlayback(app);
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
});

test('a Sentry event without telemetry', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  await openSampleEvent(app, { tab: 'Sentry' });
  await captureScreen(app, 'player-sentry');
});

test('a car with four cameras', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  await openSampleEvent(app, { tab: 'Recent' });
  await captureScreen(app, 'player-four-cameras');
  await getButton(app, 'Director').click();
  await captureScreen(app, 'director-four-cameras', ['phone']);
});
