import { writeDrive } from '../builders/writeDrive';
import { listContainerClips } from './support/containerClips';
import { expect, test } from './support/fixtures';
import { getEventCards, importDrive, selectTab } from './support/importDrive';

const SENTRY_EVENTS = [
  {
    startLocalTime: '2026-11-15T09:00:00',
    eventJson: { city: 'Oakland', street: 'Grand Ave', reason: 'sentry_aware_accel_0.47' },
  },
  {
    startLocalTime: '2026-11-15T09:05:04',
    eventJson: { city: 'San José', street: 'Alum Rock Ave', reason: 'sentry_aware_object_detection' },
  },
  {
    startLocalTime: '2026-11-15T09:05:10',
    eventJson: { city: 'Berkeley', street: 'Ashby Ave', reason: 'sentry_locked_handle_pulled' },
  },
];

test(
  'a fresh install imports three Sentry events with city and reason',
  { tag: '@acceptance-1' },
  async ({ app, driveDirectory }) => {
    const { page } = app;
    await expect(page.getByText('No clips yet.')).toBeVisible();
    await expect(page.getByText('Import from USB, hub, cloud or Photos')).toBeVisible();

    await importDrive(app, writeDrive(driveDirectory, SENTRY_EVENTS));

    await expect(page.getByRole('tab', { name: 'Sentry, 3 events', selected: true })).toBeVisible();
    await expect(getEventCards(app)).toHaveCount(3);
    await expect(getEventCards(app).filter({ hasText: 'Oakland' })).toContainText('Impact');
    await expect(getEventCards(app).filter({ hasText: 'San José' })).toContainText('Motion nearby');
    await expect(getEventCards(app).filter({ hasText: 'Berkeley' })).toContainText('Door handle');

    await app.relaunch();
    await expect(getEventCards(app)).toHaveCount(3);
  },
);

test(
  'Merge is disabled for events 5 minutes apart and enabled for 2 seconds',
  { tag: '@acceptance-10' },
  async ({ app, driveDirectory }) => {
    const { page } = app;
    const mergeButton = page.getByRole('button', { name: 'Merge' });
    await importDrive(app, writeDrive(driveDirectory, SENTRY_EVENTS));

    await page.getByRole('button', { name: 'Select events' }).click();
    await getEventCards(app, 'Oakland').click();
    await getEventCards(app, 'San José').click();
    await expect(page.getByText('2 selected')).toBeVisible();
    await expect(mergeButton).toBeDisabled();
    await expect(page.getByText('Only back-to-back events can be merged.')).toBeVisible();

    await getEventCards(app, 'Oakland').click();
    await getEventCards(app, 'Berkeley').click();
    await mergeButton.click();
    await expect(getEventCards(app)).toHaveCount(2);

    await getEventCards(app, '0:08').click({ delay: 1_000 });
    await page.getByRole('button', { name: 'Split' }).click();
    await expect(getEventCards(app)).toHaveCount(3);
  },
);

test('search ignores case and accents, and points to matches in another tab', async ({
  app,
  driveDirectory,
}) => {
  const { page } = app;
  const savedEvent = {
    kind: 'saved',
    startLocalTime: '2026-11-14T09:00:00',
    eventJson: { street: 'Telegraph Ave' },
  };
  await importDrive(app, writeDrive(driveDirectory, [...SENTRY_EVENTS, savedEvent]));

  await page.getByRole('searchbox').fill('SAN JOSE');
  await expect(getEventCards(app)).toHaveText([/San José/]);

  await page.getByRole('searchbox').fill('telegraph');
  await page.getByRole('button', { name: 'Show 1 in Saved' }).click();
  await expect(getEventCards(app)).toHaveText([/Telegraph Ave/]);

  await page.getByRole('button', { name: 'Clear search' }).click();
  await selectTab(app, 'Recent');
  await expect(page.getByText('No recent footage')).toBeVisible();
});

test('Delete confirms, and removes only the selected events that are on screen', async ({
  app,
  driveDirectory,
}) => {
  const { page } = app;
  const dialog = page.getByRole('alertdialog');
  await importDrive(app, writeDrive(driveDirectory, SENTRY_EVENTS));
  await page.getByRole('button', { name: 'Select events' }).click();
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('searchbox').fill('berkeley');

  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(dialog).toContainText(/Delete 1 event\?This removes \d+ KB of footage from this phone/);
  await dialog.getByRole('button', { name: 'Cancel' }).click();
  expect(listContainerClips(app)).toHaveLength(18);

  await page.getByRole('toolbar').getByRole('button', { name: 'Delete' }).click();
  await dialog.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Show all events' }).click();
  await expect(getEventCards(app)).toHaveCount(2);
  await expect(getEventCards(app, 'Berkeley')).toHaveCount(0);
  await expect.poll(() => listContainerClips(app)).toHaveLength(12);
});

test('a corrupt record is reported and hides no other event', async ({ app, driveDirectory }) => {
  await importDrive(app, writeDrive(driveDirectory, SENTRY_EVENTS));
  await app.page.evaluate(() => {
    localStorage.setItem(
      Object.keys(localStorage).find((key) => key.includes('eventSummary/'))!,
      '{"vers',
    );
  });

  await app.relaunch();

  await expect(app.page.getByText("1 event can't be shown")).toBeVisible();
  await expect(getEventCards(app)).toHaveCount(2);
});

test('the sidebar of a wide window scrolls to the open event', async ({ launch, driveDirectory }) => {
  const app = await launch({ viewport: 'tablet' });
  const events = Array.from({ length: 15 }, (_, index) => ({
    startLocalTime: `2026-11-15T09:${10 + index}:00`,
    cameras: ['front'],
  }));
  await importDrive(app, writeDrive(driveDirectory, events));
  await getEventCards(app, '9:19').hover();
  await app.page.mouse.wheel(0, 2_000);

  await getEventCards(app, '9:11').click();

  const sidebar = app.page.getByRole('complementary', { name: 'Library' });
  await expect(sidebar.getByRole('button', { name: /9:11/ })).toBeInViewport();
  await expect(sidebar.getByRole('button', { name: /9:11/ })).toHaveAttribute('aria-selected', 'true');
});
