import { test } from '../e2e/support/fixtures';
import { captureScreen, SCREENSHOT_LAUNCH_OPTIONS } from './support/screenshots';

test('Pro sheet', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  await app.page.getByRole('button', { name: 'Settings' }).click();
  await app.page.getByRole('button', { name: /Get Pro/ }).click();
  await captureScreen(app, 'pro');

  await app.page.getByRole('button', { name: 'Restore purchase' }).click();
  await captureScreen(app, 'pro-nothing-to-restore');

  await app.page.getByRole('button', { name: /^Buy Pro/ }).click();
  await captureScreen(app, 'pro-purchased');
});
