import path from 'node:path';
import { expect } from '@playwright/test';
import { BUILD_DIRECTORY } from '../../../dev/paths';
import type { App, LaunchOptions } from '../../e2e/support/launchApp';
import { VIEWPORTS, type ViewportName } from '../../e2e/support/viewports';
import { findScreenProblems } from './findScreenProblems';

/** The afternoon of the sample drive's last day, in its time zone. */
export const SCREENSHOT_LAUNCH_OPTIONS: LaunchOptions = {
  launchTime: '2026-09-14T17:08:00-07:00',
  locale: 'en-US',
  deviceScaleFactor: 2,
};

const LAYOUT_ANIMATION_MS = 600;

/** Chromium logs each refused or aborted request, which the error states cause on purpose. */
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

function waitForVideoFrames({ page }: App) {
  return page.waitForFunction(() =>
    [...document.querySelectorAll('video')].every(
      (video) =>
        video.error ||
        !video.currentSrc ||
        video.networkState === video.NETWORK_EMPTY ||
        video.readyState >= video.HAVE_CURRENT_DATA,
    ),
  );
}

async function getConsoleProblems(app: App) {
  return (await app.page.consoleMessages())
    .filter((message) => ['warning', 'error'].includes(message.type()))
    .map((message) => message.text())
    .filter((text) => !FAILED_REQUEST_PATTERN.test(text));
}

/**
 * Writes `build/screenshots/<name>.<viewport>.png` for each viewport, then restores the phone's.
 * An accessibility or layout problem, or a console warning, fails the test when it ends.
 */
export async function captureScreen(
  app: App,
  name: string,
  viewportNames = Object.keys(VIEWPORTS) as ViewportName[],
) {
  for (const viewportName of viewportNames) {
    await app.setViewport(viewportName);
    await app.page.waitForTimeout(LAYOUT_ANIMATION_MS);
    await waitForVideoFrames(app);
    await app.page.screenshot({
      path: path.join(BUILD_DIRECTORY, 'screenshots', `${name}.${viewportName}.png`),
    });
    const problems = await app.page.evaluate(findScreenProblems, VIEWPORTS[viewportName].insets);
    expect.soft(problems, `${name}.${viewportName}`).toEqual([]);
  }
  expect.soft(await getConsoleProblems(app), `console at ${name}`).toEqual([]);
  await app.setViewport('phone');
}
