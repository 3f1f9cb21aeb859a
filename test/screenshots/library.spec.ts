import { SAMPLE_DRIVE_DIRECTORY } from '../../dev/paths';
import { expect, test } from '../e2e/support/fixtures';
import { getEventCards, importDrive, selectTab } from '../e2e/support/importDrive';
import { captureScreen, SCREENSHOT_LAUNCH_OPTIONS } from './support/screenshots';

test('empty library', async ({ launch }) => {
  await captureScreen(await launch(SCREENSHOT_LAUNCH_OPTIONS), 'library-empty');
  const app = await launch({ ...SCREENSHOT_LAUNCH_OPTIONS, photoPermission: 'denied' });
  await captureScreen(app, 'library-empty-photos-denied', ['phone']);
});

test('library', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  const { page } = app;
  await importDrive(app, SAMPLE_DRIVE_DIRECTORY);
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(app, 'library');

  await page.getByRole('button', { name: 'Filter and sort' }).click();
  await captureScreen(app, 'library-filter', ['phone', 'small', 'tablet']);
  await page.getByRole('checkbox', { name: 'Choose days' }).click();
  await page.getByRole('checkbox', { name: /^Sep 11/ }).click();
  await page.getByRole('checkbox', { name: /^Sep 14, 2026/ }).click();
  await page.getByRole('radio', { name: 'Strongest impact' }).click();
  await captureScreen(app, 'library-filter-days', ['phone']);
  await page.getByRole('button', { name: 'Show 3 events' }).click();
  await captureScreen(app, 'library-ranked', ['phone']);

  await page.getByRole('searchbox').fill('grand');
  await captureScreen(app, 'library-no-match', ['phone']);
  await page.getByRole('button', { name: 'Show all events' }).click();

  await page.getByRole('button', { name: 'Select events' }).click();
  await getEventCards(app, 'Impact').click();
  await getEventCards(app, 'Door handle').click();
  await captureScreen(app, 'library-selection');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await captureScreen(app, 'library-delete', ['phone']);
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Stop selecting' }).click();

  await selectTab(app, 'Imported');
  await captureScreen(app, 'library-empty-tab', ['phone']);
});
