import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/findChromium';
import './dev/node20Polyfills.js';

export default defineConfig({
  globalSetup: './test/e2e/support/buildPreviewOnce.ts',
  outputDir: 'build/testResults',
  fullyParallel: true,
  forbidOnly: true,
  // One browser that decodes six videos keeps about two cores busy.
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'test/screenshots', testMatch: '*.spec.ts' },
  ],
});
