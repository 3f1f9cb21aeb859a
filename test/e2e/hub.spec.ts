import { writeDrive } from '../builders/writeDrive';
import { readClips } from '../support/directoryContent';
import { expect } from './support/fixtures';
import { downloadAllEvents, openDiscoveredHub, submitAddress, submitPassword, test } from './support/hub';
import { getEventCards, openEvent } from './support/importDrive';
import { getButton, readMainPicture } from './support/player';

const TAG = { tag: '@source-hub' };
const EVENT = { cameras: ['front', 'back'], segmentDurationsMs: [3000, 3000] } as const;

for (const protocol of ['events', 'teslausb'] as const) {
  test(
    `downloads through a dropped connection and plays, with the protocol ${protocol}`,
    TAG,
    async ({ launch, startHub, driveDirectory }) => {
      const hub = await startHub({ driveDirectory: writeDrive(driveDirectory, [EVENT]), protocol });
      let clipRequestCount = 0;
      hub.faults.beforeFile = (urlPath) =>
        urlPath.endsWith('.mp4') && ++clipRequestCount === 3 ? 'drop' : undefined;
      const app = await launch({ hubUrls: [hub.url] });

      await openDiscoveredHub(app);
      await downloadAllEvents(app);
      await expect(app.page.getByText('Already on this phone')).toBeVisible();

      expect(clipRequestCount).toBe(5);
      expect(readClips(app.containerDirectory)).toEqual(readClips(driveDirectory));
      hub.faults.isOffline = true;
      await getButton(app, 'Close').click();
      await openEvent(app, { tab: 'Sentry' });
      await expect.poll(async () => (await readMainPicture(app))?.eventTimeMs).toBeGreaterThan(3500);
    },
  );
}

test(
  'plays an event across its segments before it is downloaded',
  TAG,
  async ({ launch, startHub, driveDirectory }) => {
    const hub = await startHub({ driveDirectory: writeDrive(driveDirectory, [EVENT]), protocol: 'teslausb' });
    const app = await launch({ hubUrls: [hub.url] });

    await openDiscoveredHub(app);
    await expect(app.page.getByRole('checkbox', { name: /Motion nearby/ })).toBeVisible();
    await getButton(app, /^Play /).click();

    await expect.poll(async () => (await readMainPicture(app))?.eventTimeMs).toBeGreaterThan(3500);
    expect(readClips(`${app.containerDirectory}/events`)).toEqual({});
  },
);

test(
  'a paused queue survives a relaunch and resumes from the library',
  TAG,
  async ({ launch, startHub, driveDirectory }) => {
    const hub = await startHub({ driveDirectory: writeDrive(driveDirectory, [EVENT]), protocol: 'events' });
    hub.faults.beforeFile = (urlPath) => (urlPath.includes('09-00-03') ? 'stall' : undefined);
    const app = await launch({ hubUrls: [hub.url] });
    await openDiscoveredHub(app);
    await downloadAllEvents(app);
    await expect.poll(() => hub.requests.at(-1)).toContain('09-00-03');
    await getButton(app, /^Downloading 1 event/).click();
    await getButton(app, 'Pause').click();

    await app.relaunch();
    hub.faults.beforeFile = undefined;
    await getButton(app, /^Downloads paused/).click();
    await getButton(app, 'Resume').click();

    await expect(getEventCards(app)).toHaveCount(1);
    expect(readClips(app.containerDirectory)).toEqual(readClips(driveDirectory));
    expect(hub.requests.filter((request) => request.includes('09-00-00-'))).toHaveLength(2);
  },
);

test(
  'connects to a typed address with a password, and shows the hub in Settings',
  TAG,
  async ({ app, startHub, driveDirectory }) => {
    const hub = await startHub({
      driveDirectory: writeDrive(driveDirectory, [EVENT]),
      protocol: 'teslausb',
      password: 'secret',
    });
    const { page } = app;
    await getButton(app, /^Hub/).click();
    await expect(page.getByRole('heading', { name: 'No hub found' })).toBeVisible();
    await getButton(app, 'Enter address').click();

    await submitAddress(app, '127.0.0');
    await expect(page.getByText(/^Enter a name like/)).toBeVisible();
    await submitAddress(app, hub.url.replace('http://', ''));
    await submitPassword(app, 'wrong');
    await expect(page.getByText('Wrong user name or password.')).toBeVisible();
    await submitPassword(app, 'secret');
    await expect(page.getByRole('heading', { name: '1 event found' })).toBeVisible();

    await app.relaunch();
    await getButton(app, 'Settings').click();
    await getButton(app, /^Hubs?\b/).click();
    await expect(page.getByText(/^Last seen: Today/)).toBeVisible();
    await getButton(app, 'Remove hub').click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();
    await expect(page.getByRole('heading', { name: 'No hubs yet' })).toBeVisible();
  },
);

test(
  'says that the phone is offline, and finds the hub on Retry',
  TAG,
  async ({ launch, startHub, driveDirectory }) => {
    const hub = await startHub({ driveDirectory, protocol: 'events' });
    hub.faults.isOffline = true;
    const app = await launch({ hubUrls: [hub.url] });
    await app.setConnected(false);

    await getButton(app, /^Hub/).click();
    await expect(app.page.getByRole('heading', { name: "You're offline" })).toBeVisible();
    hub.faults.isOffline = false;
    await getButton(app, 'Retry').click();

    await expect(getButton(app, /^Dashcam hub/)).toBeVisible();
  },
);

test('offers Settings and setup help without the local-network permission', TAG, async ({ launch }) => {
  const app = await launch({ isLocalNetworkDenied: true });

  await getButton(app, /^Hub/).click();
  await expect(getButton(app, 'Open Settings')).toBeVisible();
  await getButton(app, 'Setup help').click();

  await expect(app.page.getByText('Allow local network access')).toBeVisible();
});
