import { SAMPLE_DRIVE_DIRECTORY } from '../../dev/paths';
import { writeDrive } from '../builders/writeDrive';
import { enableSync, openSettings, pairApps, requestSignInCode, signIn, test } from '../e2e/support/backend';
import { expect } from '../e2e/support/fixtures';
import { importDrive, scanDrive } from '../e2e/support/importDrive';
import type { App } from '../e2e/support/launchApp';
import { getButton } from '../e2e/support/player';
import { captureScreen, SCREENSHOT_LAUNCH_OPTIONS } from './support/screenshots';

const PHONES = ['small', 'phone'] as const;

test.beforeEach(({ backend }) => {
  backend.clock.offsetMs = Date.parse(SCREENSHOT_LAUNCH_OPTIONS.launchTime!) - Date.now();
});

async function reopenSettings(app: App, rowTitle?: string) {
  await app.relaunch();
  await openSettings(app, rowTitle);
}

test('settings, preferences, storage and privacy', async ({ backend, launch, driveDirectory }) => {
  const app = await launch({ ...SCREENSHOT_LAUNCH_OPTIONS, backendUrl: backend.backendUrl });
  await importDrive(app, SAMPLE_DRIVE_DIRECTORY);
  await scanDrive(app, writeDrive(driveDirectory, [{ getClipOverrides: () => ({ damage: 'noMoov' }) }]));
  await getButton(app, 'Copy to phone').click();
  await expect(app.page.getByText(/damaged/).first()).toBeVisible();
  await reopenSettings(app);
  await captureScreen(app, 'settings');

  await getButton(app, /^Default handles/).click();
  await app.page.getByLabel('New handle').fill('@yourhandle');
  await getButton(app, 'Add').click();
  await captureScreen(app, 'settings-handles');
  for (const [rowTitle, name] of [
    ['Temperature and clock', 'units'],
    ['Assist version', 'assist-version'],
    ['Export quality', 'export-quality'],
    ['Storage', 'storage'],
    ['About and privacy', 'about'],
  ]) {
    await reopenSettings(app, rowTitle);
    await captureScreen(app, `settings-${name}`, [...PHONES]);
  }
});

test('without a backend, with Pro', async ({ launch }) => {
  const app = await launch({ ...SCREENSHOT_LAUNCH_OPTIONS, ownedSource: 'purchase' });
  await openSettings(app);
  await captureScreen(app, 'settings-pro', ['phone']);
  await getButton(app, /^Cloud sync/).click();
  await captureScreen(app, 'sync-not-configured', ['phone']);
});

test('cloud sync', async ({ backend, launch }) => {
  const options = { ...SCREENSHOT_LAUNCH_OPTIONS, backendUrl: backend.backendUrl };
  const [app, secondApp] = [await launch(options), await launch(options)];
  for (const eachApp of [app, secondApp]) await openSettings(eachApp, 'Linked devices');
  await captureScreen(app, 'sync-off', ['phone']);
  for (const eachApp of [app, secondApp]) await enableSync(eachApp);

  await getButton(app, 'Show a code').click();
  await captureScreen(app, 'sync-show-code');
  await getButton(app, 'Close Your pairing code').click();
  await getButton(secondApp, 'Enter a code').click();
  await secondApp.page.getByRole('textbox', { name: 'Pairing code' }).fill('ABCD 1234');
  await getButton(secondApp, 'Link devices').click();
  await captureScreen(secondApp, 'sync-wrong-code', ['phone']);
  await getButton(secondApp, 'Close Enter a code').click();

  await pairApps(app, secondApp);
  await captureScreen(app, 'sync-linked');
  await secondApp.setConnected(false);
  await captureScreen(secondApp, 'sync-offline', ['phone']);

  await getButton(app, 'Delete my server data').click();
  await captureScreen(app, 'sync-delete', [...PHONES]);
  await getButton(app, 'Delete').click();
  await secondApp.setConnected(true);
  await expect(secondApp.page.getByText('This device was unlinked').last()).toBeVisible();
  await captureScreen(secondApp, 'sync-unlinked', ['phone']);
});

test('vehicle data', async ({ backend, launch }) => {
  const options = { ...SCREENSHOT_LAUNCH_OPTIONS, backendUrl: backend.backendUrl };
  const [app, secondApp] = [await launch(options), await launch(options)];
  for (const eachApp of [app, secondApp]) await openSettings(eachApp, 'Vehicle data');
  await signIn(secondApp, backend);
  await captureScreen(app, 'vehicle-data-sign-in');

  const code = await requestSignInCode(app, backend);
  await app.page.getByLabel('6-digit code').fill(code === '123456' ? '654321' : '123456');
  await captureScreen(app, 'vehicle-data-wrong-code', ['phone']);
  await app.page.getByLabel('6-digit code').fill(code);
  await getButton(app, 'Create upload key').click();
  await captureScreen(app, 'vehicle-data-signed-in');

  await app.page.route(`${backend.backendUrl}/**`, (route) => route.abort());
  await reopenSettings(app, 'Vehicle data');
  await captureScreen(app, 'vehicle-data-unreachable', ['phone']);
  await app.page.unrouteAll();

  backend.clock.offsetMs += 15 * 86_400_000;
  await reopenSettings(app, 'Vehicle data');
  await captureScreen(app, 'vehicle-data-trial-ended', ['phone']);

  await getButton(secondApp, 'Delete my server data').click();
  await getButton(secondApp, 'Delete').click();
  await expect(secondApp.page.getByLabel('Email address')).toBeVisible();
  await reopenSettings(app, 'Vehicle data');
  await captureScreen(app, 'vehicle-data-signed-out', ['phone']);
});
