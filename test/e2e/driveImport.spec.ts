import { renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { StorageError } from '../../src/domain/files/storageError';
import { writeDrive } from '../builders/writeDrive';
import { listContainerClips } from './support/containerClips';
import { expect, test } from './support/fixtures';
import { getEventCards, importDrive, openEvent, scanDrive } from './support/importDrive';
import type { App } from './support/launchApp';
import { getButton } from './support/player';

// They are imported newest first, so this clip is in the middle of the second event.
const EVENTS = ['11', '10', '09'].map((hour) => ({ startLocalTime: `2026-11-15T${hour}:00:00` }));
const SECOND_EVENT_CLIP_NAME = '2026-11-15_10-00-00-left_repeater.mp4';

const getHeading = (app: App, name: string | RegExp) => app.page.getByRole('heading', { name });

async function copyWithFault(app: App, driveDirectory: string, injectFault: () => void | Promise<void>) {
  app.faults.beforeCopy = (sourcePath) =>
    sourcePath.endsWith(SECOND_EVENT_CLIP_NAME) ? injectFault() : undefined;
  await scanDrive(app, writeDrive(driveDirectory, EVENTS));
  await getButton(app, 'Copy to phone').click();
}

async function expectRetryToFinish(app: App) {
  await expect(
    app.page.getByText('1 of 3 events is in your library.').filter({ visible: true }),
  ).toBeVisible();
  expect(listContainerClips(app)).toHaveLength(6);
  delete app.faults.beforeCopy;
  await getButton(app, 'Continue').click();
  await expect(getEventCards(app)).toHaveCount(3);
  expect(listContainerClips(app)).toHaveLength(18);
}

test('imports only the checked events, and lists them as imported afterwards', async ({
  app,
  driveDirectory,
}) => {
  const { page } = app;
  await scanDrive(app, writeDrive(driveDirectory, EVENTS));
  await expect(getHeading(app, '3 events found')).toBeVisible();
  await page.getByRole('checkbox', { name: /10:00/ }).click();
  await getButton(app, 'Copy to phone').click();
  await expect(getEventCards(app)).toHaveCount(2);

  await getButton(app, 'Import').click();

  await expect(page.getByText('Already on this phone')).toHaveCount(2);
  await expect(page.getByRole('checkbox', { name: /10:00/ })).toBeChecked();
  await expect(page.getByText('1 event selected')).toBeVisible();
});

test('cancelling keeps the finished event, and Continue copies the rest', async ({ app, driveDirectory }) => {
  const copyDelay = Promise.withResolvers<undefined>();
  await copyWithFault(app, driveDirectory, () => copyDelay.promise);
  await expect(getHeading(app, 'Copying 2 of 3 events')).toBeVisible();

  await getButton(app, 'Cancel').click();

  await expect(getHeading(app, 'Import stopped')).toBeVisible();
  copyDelay.resolve(undefined);
  await expectRetryToFinish(app);
});

test('an import goes on while the library is open', async ({ app, driveDirectory }) => {
  const copyDelay = Promise.withResolvers<undefined>();
  await copyWithFault(app, driveDirectory, () => copyDelay.promise);

  await getButton(app, 'Close').click();

  await expect(app.page.getByRole('button', { name: /^Copying 2 of 3 events/ })).toBeVisible();
  await expect(getEventCards(app)).toHaveCount(1);
  copyDelay.resolve(undefined);
  await expect(getEventCards(app)).toHaveCount(3);
  await expect(app.page.getByRole('progressbar')).toBeHidden();
});

test('a disk that fills up midway is named, and Continue copies the rest', async ({
  app,
  driveDirectory,
}) => {
  await copyWithFault(app, driveDirectory, () => {
    throw new StorageError('diskFull', 'no space is left for destinationUri');
  });

  await expect(getHeading(app, 'This phone is out of storage')).toBeVisible();
  await expectRetryToFinish(app);
});

test('a drive that is unplugged midway is named, and Continue copies the rest', async ({
  app,
  driveDirectory,
}) => {
  await copyWithFault(app, driveDirectory, () => renameSync(driveDirectory, `${driveDirectory}-unplugged`));

  await expect(getHeading(app, 'The drive was unplugged')).toBeVisible();
  renameSync(`${driveDirectory}-unplugged`, driveDirectory);
  await expectRetryToFinish(app);
});

test('a drive that does not fit is watched in place, and an event is copied later', async ({
  app,
  driveDirectory,
}) => {
  const { page } = app;
  app.faults.capacity = { availableBytes: 1_000, totalBytes: 64e9 };
  await scanDrive(app, writeDrive(driveDirectory, EVENTS));
  await expect(page.getByText(/^Not enough space to copy/)).toBeVisible();
  await expect(getButton(app, 'Copy to phone')).toBeDisabled();

  await getButton(app, 'Watch from drive').click();
  await expect(getEventCards(app, 'On drive')).toHaveCount(3);
  expect(listContainerClips(app)).toEqual([]);

  delete app.faults.capacity;
  await getButton(app, 'Select events').click();
  await getEventCards(app, '11:00').click();
  await getButton(app, 'Copy to phone').click();
  await expect(getEventCards(app, 'On drive')).toHaveCount(2);
  expect(listContainerClips(app)).toHaveLength(6);
});

test('a linked event says which drive to connect, and opens once it is back', async ({
  app,
  driveDirectory,
}) => {
  await importDrive(app, writeDrive(driveDirectory, EVENTS), 'link');
  renameSync(driveDirectory, `${driveDirectory}-unplugged`);

  await openEvent(app);
  await expect(getHeading(app, 'Connect the drive')).toBeVisible();
  await expect(app.page.getByText(`This event is on “${path.basename(driveDirectory)}”`)).toBeVisible();

  renameSync(`${driveDirectory}-unplugged`, driveDirectory);
  await getButton(app, 'Try again').click();
  await expect(app.page.getByTestId('camera-front')).toBeVisible();
});

test('encrypted clips are counted and explained, with or without other events', async ({
  app,
  driveDirectory,
}) => {
  writeDrive(driveDirectory, [{ getClipOverrides: () => ({ damage: 'encrypted' }) }]);
  renameSync(path.join(driveDirectory, 'TeslaCam'), path.join(driveDirectory, 'EncryptedClips'));
  await scanDrive(app, driveDirectory);
  await expect(getHeading(app, '6 encrypted clips')).toBeVisible();

  writeDrive(driveDirectory, [EVENTS[0]]);
  await getButton(app, 'Scan again').click();
  await expect(getHeading(app, '1 event found')).toBeVisible();
  await app.page.getByRole('button', { name: /^6 encrypted clips/ }).click();
  await expect(app.page.getByRole('dialog')).toContainText('dashcam.tesla.com');
});

test('the summary says why an event was not imported', async ({ app, driveDirectory }) => {
  await scanDrive(
    app,
    writeDrive(driveDirectory, [EVENTS[0], { ...EVENTS[1], getClipOverrides: () => ({ damage: 'noMoov' }) }]),
  );
  await getButton(app, 'Copy to phone').click();

  await expect(getHeading(app, '1 event copied')).toBeVisible();
  await expect(app.page.getByText(/^6 clips damaged/)).toBeVisible();
  await expect(getButton(app, 'Repair clips')).toBeVisible();
  await getButton(app, 'Go to library').click();
  await expect(getEventCards(app)).toHaveCount(1);
});

test('an unreadable directory and one without footage have their own states', async ({
  app,
  driveDirectory,
}) => {
  writeFileSync(path.join(driveDirectory, 'holiday.mp4'), 'not a dashcam clip');
  await scanDrive(app, driveDirectory);
  await expect(getHeading(app, 'No dashcam footage here')).toBeVisible();

  app.faults.beforeList = () => {
    throw new StorageError('inputOutput', 'directoryUri cannot be listed');
  };
  await getButton(app, 'Scan again').click();
  await expect(getHeading(app, "This folder can't be read")).toBeVisible();
});

test('the source tabs replace each other, and hide Photos while its permission is denied', async ({
  launch,
}) => {
  const app = await launch({ photoPermission: 'denied' });
  const { page } = app;
  await expect(page.getByRole('link', { name: /Open Settings/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Photos/ })).toBeHidden();

  await page.getByRole('button', { name: /^Cloud drive/ }).click();
  await page.getByRole('tab', { name: 'USB' }).click();
  await expect(getButton(app, 'Choose drive or folder')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText(['USB', 'Hub', 'Cloud']);

  await getButton(app, 'Close').click();
  await expect(page.getByText('No clips yet.')).toBeVisible();
});
