import { writeDrive } from '../builders/writeDrive';
import { closeSettings, enableSync, openSettings, pairApps, signIn, test } from './support/backend';
import { openEditor } from './support/editor';
import { exportVideo } from './support/exportedVideo';
import { openExportScreen } from './support/exportJob';
import { expect } from './support/fixtures';
import { importDrive, openEvent } from './support/importDrive';
import type { App } from './support/launchApp';
import { getButton, pausePlayback, seekTo } from './support/player';
import { capturePreview, listDifferingLayers } from './support/previewComparison';

const MAX_SYNC_DELAY_MS = 60_000;

test(
  'an annotation made offline is pinned and drawn, and reaches a second device within a minute of being online',
  { tag: '@acceptance-6' },
  async ({ backend, launch, driveDirectory }) => {
    writeDrive(driveDirectory, [{ cameras: ['front'], segmentDurationsMs: [12_000], eventJson: null }]);
    const [phone, secondPhone] = [
      await launch({ backendUrl: backend.backendUrl }),
      await launch({ backendUrl: backend.backendUrl }),
    ];
    for (const app of [phone, secondPhone]) {
      await importDrive(app, driveDirectory);
      await openSettings(app, 'Linked devices');
      await enableSync(app);
    }
    await pairApps(phone, secondPhone);
    for (const app of [phone, secondPhone]) {
      await closeSettings(app);
      await openEvent(app);
      await pausePlayback(app);
    }

    async function expectAnnotation(app: App, timeout?: number) {
      const overlay = app.page.getByRole('img', { name: 'Annotation: Near miss' });
      await expect(getButton(app, 'Near miss at 0:05')).toBeVisible({ timeout });
      await seekTo(app, 6_500, 12_000);
      await expect(overlay).toBeVisible();
      await seekTo(app, 8_500, 12_000);
      await expect(overlay).toBeHidden();
    }

    await phone.setConnected(false);
    await getButton(phone, 'Annotate').click();
    for (const [name, text] of Object.entries({ Name: 'Near miss', Start: '0:05', End: '0:08' })) {
      await phone.page.getByRole('textbox', { name, exact: true }).fill(text);
    }
    await getButton(phone, 'Save').click();
    await expect(phone.page.getByText('New annotation')).not.toBeAttached();
    await expectAnnotation(phone);
    await expect(getButton(secondPhone, 'Near miss at 0:05')).toBeHidden();

    await phone.setConnected(true);

    await expectAnnotation(secondPhone, MAX_SYNC_DELAY_MS);
  },
);

test('signing in with the mailed code fills the vehicle-data overlay in an export', async ({
  backend,
  launch,
  driveDirectory,
}) => {
  const app = await launch({
    backendUrl: backend.backendUrl,
    ownedSource: 'purchase',
    viewport: 'tablet',
    deviceScaleFactor: 2,
  });
  const overlay = app.page.getByTestId('editor-canvas').getByTestId('layer-overlay-vehicleData-content');
  // The development backend has snapshots for this time, because the sample drive has an event then.
  const event = { startLocalTime: '2026-09-14T16:42:00', utcOffsetMinutes: -420 };
  await importDrive(
    app,
    writeDrive(driveDirectory, [
      { ...event, cameras: ['front'], segmentDurationsMs: [1_000], telemetry: () => ({ speedKph: 47 }) },
    ]),
  );

  await openEditor(app);
  await app.page.getByRole('switch', { name: 'Vehicle data' }).click();
  await expect(overlay).toContainText('—');
  const signedOutPreview = await capturePreview(app);

  await app.relaunch();
  await openSettings(app, 'Vehicle data');
  await signIn(app, backend);
  await closeSettings(app);
  await openEditor(app);

  await expect(overlay).toContainText('72%');
  await expect(overlay).toContainText('346 km');
  await expect(overlay).not.toContainText('—');
  const signedInPreview = await capturePreview(app);
  await openExportScreen(app);
  const frame = await (await exportVideo(app)).readFrame(0);

  expect(listDifferingLayers(signedInPreview, frame)).toEqual([]);
  expect(listDifferingLayers(signedOutPreview, frame).map(({ id }) => id)).toContain(
    'layer-overlay-vehicleData-content',
  );
});

test('sends nothing to the backend while Settings is browsed without sync or sign-in', async ({
  backend,
  launch,
}) => {
  const app = await launch({ backendUrl: backend.backendUrl });
  const requestUrls: string[] = [];
  app.page.on(
    'request',
    (request) => request.url().startsWith(backend.backendUrl) && requestUrls.push(request.url()),
  );
  await app.relaunch();

  for (const rowTitle of ['Vehicle data', 'Linked devices', 'About and privacy']) {
    await openSettings(app, rowTitle);
    await closeSettings(app);
  }
  expect(requestUrls).toEqual([]);

  await openSettings(app);
  await enableSync(app);
  expect(requestUrls[0]).toBe(`${backend.backendUrl}/v1/devices`);
});
