import { SAMPLE_DRIVE_DIRECTORY } from '../../dev/paths';
import { writeDrive } from '../builders/writeDrive';
import { openEditor } from '../e2e/support/editor';
import { expect, test } from '../e2e/support/fixtures';
import { getEventCards, importDrive, openEvent, scanDrive } from '../e2e/support/importDrive';
import type { App } from '../e2e/support/launchApp';
import { getButton, getTimelinePoint, pausePlayback } from '../e2e/support/player';
import { captureScreen, SCREENSHOT_LAUNCH_OPTIONS } from './support/screenshots';

/** The preview keeps its records in `localStorage`. The fault ends at the next launch. */
function failRecordWrites({ page }: App) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('quota exceeded', 'QuotaExceededError');
    };
  });
}

test('a failed save', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  await importDrive(app, SAMPLE_DRIVE_DIRECTORY);
  await expect(app.page.getByRole('alert')).toBeHidden();
  await getButton(app, 'Select events').click();
  await getEventCards(app, 'Impact').click();
  await failRecordWrites(app);
  await getButton(app, 'Star').click();
  await captureScreen(app, 'library-save-failed', ['phone', 'small']);

  await app.relaunch();
  await openEditor(app, { tab: 'Saved', name: 'Honk' });
  await failRecordWrites(app);
  await getButton(app, 'Switch to portrait').click();
  await captureScreen(app, 'editor-save-failed');
  await getButton(app, 'Close').click();
  await captureScreen(app, 'editor-discard', ['phone']);
});

test('a screen that throws', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  app.faults.capacity = { availableBytes: 42.6e9, totalBytes: 128e9 };
  await getButton(app, 'Settings').click();
  // The storage screen formats the free space while it renders.
  await app.page.evaluate(() => {
    Number.prototype.toFixed = new Proxy(Number.prototype.toFixed, {
      apply(toFixed, value, parameters) {
        if (value === 42.6) throw new RangeError('injected rendering error');
        return Reflect.apply(toFixed, value, parameters);
      },
    });
  });
  await getButton(app, /^Storage/).click();
  await expect(getButton(app, 'Copy details')).toBeVisible();
  // React logs the error that it caught.
  await app.page.clearConsoleMessages();
  await captureScreen(app, 'recovery');
});

test('a slow drive', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  const listing = Promise.withResolvers<undefined>();
  app.faults.beforeList = () => listing.promise;
  await scanDrive(app, SAMPLE_DRIVE_DIRECTORY);
  await captureScreen(app, 'import-scanning');
  listing.resolve(undefined);
});

test('a slow cloud folder', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  await getButton(app, /^Cloud drive/).click();
  await getButton(app, 'Choose folder').click();
  await app.chooseDirectory(SAMPLE_DRIVE_DIRECTORY);
  await getButton(app, 'Select all').click();
  await getButton(app, 'Stream').click();
  await expect(app.page.getByRole('searchbox')).toBeVisible();
  await expect(app.page.getByRole('alert')).toBeHidden();

  const [firstMinute, secondMinute] = [
    Promise.withResolvers<undefined>(),
    Promise.withResolvers<undefined>(),
  ];
  app.faults.beforeCopy = (sourcePath) =>
    (sourcePath.includes('16-42-00') ? firstMinute : secondMinute).promise;
  await openEvent(app, { tab: 'Saved', name: 'Honk' });
  await captureScreen(app, 'event-opening', ['phone']);
  firstMinute.resolve(undefined);
  await pausePlayback(app);
  const { x, y } = await getTimelinePoint(app, 0.9);
  await app.page.mouse.click(x, y);
  await expect(app.page.getByText(/^Downloading this minute/)).toBeVisible();
  await captureScreen(app, 'player-downloading', ['phone', 'landscape']);
  secondMinute.resolve(undefined);
});

test('too few decoders', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  await importDrive(app, SAMPLE_DRIVE_DIRECTORY);
  await openEvent(app, { tab: 'Saved', name: 'Honk' });
  await pausePlayback(app);
  await app.page
    .locator('video')
    .last()
    .evaluate((video) => {
      Object.defineProperty(video, 'error', { value: { message: 'Decoder init failed' } });
      video.dispatchEvent(new Event('error'));
    });
  await expect(getButton(app, 'Try all')).toBeVisible();
  await captureScreen(app, 'player-stills', ['phone', 'small']);
});

test('long street and city names', async ({ launch, driveDirectory }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  const eventJson = {
    city: 'Rancho Santa Margarita Heights',
    street: 'Doctor Martin Luther King Junior Boulevard Northeast',
  };
  const events = ['03', '09'].map((hour) => ({ startLocalTime: `2026-09-14T${hour}:20:00`, eventJson }));
  await importDrive(app, writeDrive(driveDirectory, events));
  await expect(app.page.getByRole('alert')).toBeHidden();
  await captureScreen(app, 'library-long-text');
  await openEvent(app);
  await pausePlayback(app);
  await captureScreen(app, 'player-long-text');
  await getButton(app, 'Back').click();
  await getButton(app, 'Recap').click();
  await captureScreen(app, 'recap-long-text', ['phone', 'small']);
});
