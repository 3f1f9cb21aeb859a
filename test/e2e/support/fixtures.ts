import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { startPreviewServer } from '../../../dev/startPreviewServer';
import { launchApp, type App, type LaunchOptions } from './launchApp';

type TestFixtures = {
  /** Each call opens another fresh install. */
  launch: (options?: LaunchOptions) => Promise<App>;
  /** A fresh install with the default options. */
  app: App;
  /** An empty directory for the test's own footage. */
  driveDirectory: string;
};

export const test = baseTest.extend<TestFixtures, { previewUrl: string }>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const server = await startPreviewServer();
      await use(server.url);
      await server.close();
    },
    { scope: 'worker' },
  ],

  launch: async ({ browser, previewUrl }, use) => {
    const apps: App[] = [];
    await use(async (options) => {
      const app = await launchApp(browser, previewUrl, options);
      apps.push(app);
      return app;
    });
    const problems = apps.flatMap((app) => app.problems);
    for (const app of apps) await app.close();
    expect(problems).toEqual([]);
  },

  app: async ({ launch }, use) => use(await launch()),

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  driveDirectory: async ({}, use) => {
    const parentDirectory = mkdtempSync(path.join(tmpdir(), 'dashcam-drive-'));
    await use(mkdtempSync(path.join(parentDirectory, 'TESLADRIVE-')));
    rmSync(parentDirectory, { recursive: true, force: true });
  },
});

export { expect };
