import path from 'node:path';
import { BUILD_DIRECTORY } from '../../../dev/paths';
import type { App, LaunchOptions } from '../../e2e/support/launchApp';
import { VIEWPORTS, type ViewportName } from '../../e2e/support/viewports';

/** The afternoon of the sample drive's last day, in its time zone. */
export const SCREENSHOT_LAUNCH_OPTIONS: LaunchOptions = {
  launchTime: '2026-09-14T17:08:00-07:00',
  locale: 'en-US',
  deviceScaleFactor: 2,
};

const LAYOUT_ANIMATION_MS = 600;

/** Writes `build/screenshots/<name>.<viewport>.png` for each viewport, then restores the phone's. */
export async function captureScreen(
  app: App,
  name: string,
  viewportNames = Object.keys(VIEWPORTS) as ViewportName[],
) {
  for (const viewportName of viewportNames) {
    await app.setViewport(viewportName);
    await app.page.waitForTimeout(LAYOUT_ANIMATION_MS);
    await app.page.screenshot({
      path: path.join(BUILD_DIRECTORY, 'screenshots', `${name}.${viewportName}.png`),
    });
  }
  await app.setViewport('phone');
}
