import path from 'node:path';
import type { Browser } from '@playwright/test';
import { BUILD_DIRECTORY, SAMPLE_DRIVE_DIRECTORY } from '../../dev/paths';
import { getCanvasItem, seekFilmstrip, selectTool } from '../e2e/support/editor';
import { expect, test } from '../e2e/support/fixtures';
import { importDrive, openEvent } from '../e2e/support/importDrive';
import type { App } from '../e2e/support/launchApp';
import { getButton, pausePlayback, seekTo } from '../e2e/support/player';
import { addAnnotation, openPanel } from '../e2e/support/study';
import { SCREENSHOT_LAUNCH_OPTIONS } from './support/screenshots';

const DRIVE_DURATION_MS = 50_000;
const PICTURE_LOADING_MS = 4_000;

async function takePicture({ page }: App) {
  await page.waitForTimeout(PICTURE_LOADING_MS);
  return (await page.screenshot()).toString('base64');
}

/** Writes `build/screenshots/readme-<name>.jpg`, which is the source of `docs/images/<name>.jpg`. */
async function writeSheet(browser: Browser, name: string, pictures: string[], width: number, radius: number) {
  const page = await browser.newPage();
  const style = `width: ${width}px; border-radius: ${radius}px; outline: 2px solid #3a3d44`;
  const images = pictures.map((picture) => `<img src="data:image/png;base64,${picture}" style="${style}">`);
  await page.setContent(
    `<main style="display: flex; gap: 32px; padding: 40px; width: max-content; background: #1d1f23">${images.join('')}</main>`,
  );
  await page
    .locator('main')
    .screenshot({ path: path.join(BUILD_DIRECTORY, 'screenshots', `readme-${name}.jpg`), quality: 88 });
  await page.close();
}

test('the pictures of the README', async ({ browser, launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  await importDrive(app, SAMPLE_DRIVE_DIRECTORY);
  await expect(app.page.getByRole('alert')).toBeHidden();
  const libraryPicture = await takePicture(app);

  await openEvent(app, { tab: 'Saved', name: 'Honk' });
  await pausePlayback(app);
  await addAnnotation(app, { name: 'Merge', start: '0:05', end: '0:08' });
  await getButton(app, 'Director').click();
  for (const [atMs, cameraLabel] of Object.entries({
    0: 'Front',
    8_000: 'Right pillar',
    15_000: 'Front',
    41_000: 'Back',
  })) {
    await seekTo(app, Number(atMs), DRIVE_DURATION_MS);
    await getButton(app, `Cut to ${cameraLabel}`).click();
  }
  await getButton(app, 'Done').click();
  await seekTo(app, 19_400, DRIVE_DURATION_MS);
  const playerPicture = await takePicture(app);

  await openPanel(app, 'Analysis');
  await getButton(app, /^Peak G-force/).click();
  const analysisPicture = await takePicture(app);
  await app.setViewport('tablet');
  await writeSheet(browser, 'tablet', [await takePicture(app)], 1520, 32);
  await app.setViewport('phone');

  await getButton(app, 'Edit').click();
  await getButton(app, 'Switch to portrait').click();
  await selectTool(app, 'Hyperlapse');
  await seekFilmstrip(app, 0.3);
  await getButton(app, 'Add speed range').click();
  await selectTool(app, 'Overlays');
  await seekFilmstrip(app, 0.74);
  await getCanvasItem(app, 'Telemetry').click();
  await writeSheet(
    browser,
    'phone',
    [libraryPicture, playerPicture, analysisPicture, await takePicture(app)],
    456,
    52,
  );
});
