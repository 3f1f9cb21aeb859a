import { writeDrive } from '../builders/writeDrive';
import { expect, test } from './support/fixtures';
import { importDrive } from './support/importDrive';

test('the preview keeps the records that it moved out of local storage', async ({ app, driveDirectory }) => {
  const events = Array.from({ length: 55 }, (_, minute) => ({
    startLocalTime: `2026-11-15T09:${String(minute).padStart(2, '0')}:00`,
    segmentDurationsMs: [100],
    cameras: ['front'] as const,
  }));
  await importDrive(app, writeDrive(driveDirectory, events), 'link');
  await expect.poll(() => app.page.evaluate(() => localStorage.length)).toBeLessThan(55);

  await app.relaunch();

  await expect(app.page.getByRole('tab', { name: /^Sentry, 55\b/ })).toBeVisible();
});
