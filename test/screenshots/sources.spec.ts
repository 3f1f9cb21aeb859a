import { SAMPLE_DRIVE_DIRECTORY } from '../../dev/paths';
import { expect } from '../e2e/support/fixtures';
import {
  downloadAllEvents,
  openDiscoveredHub,
  submitAddress,
  submitPassword,
  test,
} from '../e2e/support/hub';
import { getButton } from '../e2e/support/player';
import { captureScreen, SCREENSHOT_LAUNCH_OPTIONS } from './support/screenshots';

test('hub events and downloads', async ({ launch, startHub }) => {
  const hub = await startHub({ driveDirectory: SAMPLE_DRIVE_DIRECTORY, protocol: 'events' });
  const app = await launch({ ...SCREENSHOT_LAUNCH_OPTIONS, hubUrls: [hub.url] });
  await openDiscoveredHub(app);
  await app.page.getByRole('checkbox').first().click();
  await captureScreen(app, 'hub-events');

  hub.faults.beforeFile = async (urlPath) => {
    await app.page.waitForTimeout(urlPath.endsWith('.mp4') ? 400 : 0);
    return urlPath.includes('16-42-30') ? 'stall' : undefined;
  };
  await downloadAllEvents(app);
  await expect.poll(() => hub.requests.at(-1), { timeout: 30_000 }).toContain('16-42-30');
  await captureScreen(app, 'hub-downloading');
  await getButton(app, /^Downloading/).click();
  await captureScreen(app, 'hub-queue');
  await getButton(app, 'Pause').click();
  hub.faults.isOffline = true;
  await getButton(app, 'Resume').click();
  await captureScreen(app, 'hub-queue-failed');

  await getButton(app, 'Close Downloads').click();
  await getButton(app, 'Scan again').click();
  await captureScreen(app, 'hub-unreachable');
  await getButton(app, 'Choose another hub').click();
  await captureScreen(app, 'hub-picker');
});

test('hub setup', async ({ launch, startHub }) => {
  const hub = await startHub({
    driveDirectory: SAMPLE_DRIVE_DIRECTORY,
    protocol: 'teslausb',
    password: 'secret',
  });
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  await getButton(app, /^Hub/).click();
  await captureScreen(app, 'hub-not-found');
  await app.setConnected(false);
  await captureScreen(app, 'hub-offline');
  await getButton(app, 'Setup help').click();
  await captureScreen(app, 'hub-help');

  await app.relaunch();
  await getButton(app, 'Settings').click();
  await getButton(app, /^Hubs?\b/).click();
  await captureScreen(app, 'hub-settings-empty');
  await getButton(app, 'Enter address').click();
  await submitAddress(app, hub.url);
  await submitPassword(app, 'wrong');
  await captureScreen(app, 'hub-wrong-password');
  await submitPassword(app, 'secret');
  await getButton(app, /^Name and address/).click();
  await app.page
    .getByRole('textbox', { name: 'Name', exact: true })
    .fill("The hub in the glovebox of the family's second car");
  await getButton(app, 'Connect').click();
  await captureScreen(app, 'hub-settings');
});

test('hub permission, cloud and Photos', async ({ launch }) => {
  const app = await launch({ ...SCREENSHOT_LAUNCH_OPTIONS, isLocalNetworkDenied: true });
  await getButton(app, /^Hub/).click();
  await captureScreen(app, 'hub-permission-denied');
  await app.page.getByRole('tab', { name: 'Photos' }).click();
  await captureScreen(app, 'photos');
  await app.page.getByRole('tab', { name: 'Cloud' }).click();
  await captureScreen(app, 'cloud-introduction');
  await getButton(app, 'Choose folder').click();
  await app.chooseDirectory(SAMPLE_DRIVE_DIRECTORY);
  await captureScreen(app, 'cloud-events');
});
