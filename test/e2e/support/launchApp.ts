import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Browser } from '@playwright/test';
import { startFileServer } from '../../../dev/fileServer/startFileServer';
import { SAMPLE_DRIVE_DIRECTORY } from '../../../dev/paths';
import type { PreviewConfig } from '../../../dev/preview/previewConfig';
import { VIEWPORTS, type ViewportName } from './viewports';

export type LaunchOptions = Partial<PreviewConfig> & {
  viewport?: ViewportName;
  /** `en-CA` gives km/h with a 12-hour clock, and `en-US` gives mph. */
  locale?: string;
  timezoneId?: string;
  deviceScaleFactor?: number;
  /** The instant at launch, in ISO 8601. The clock runs on from it. */
  launchTime?: string;
};

export type App = Awaited<ReturnType<typeof launchApp>>;

const CONTAINER_ID = 'container';
const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];

/** Opens a fresh install of the app, with its own browser profile, file server and container. */
export async function launchApp(browser: Browser, previewUrl: string, options: LaunchOptions = {}) {
  const {
    viewport = 'phone',
    locale = 'en-CA',
    timezoneId = 'America/Los_Angeles',
    deviceScaleFactor,
    launchTime,
    ...config
  } = options;
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'dashcam-app-'));
  const fileServer = await startFileServer(dataDirectory);
  const context = await browser.newContext({ locale, timezoneId, deviceScaleFactor, hasTouch: true });
  const page = await context.newPage();
  const devtools = await context.newCDPSession(page);

  // Uncaught errors and requests to any host but loopback fail the test when it ends.
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && !LOOPBACK_HOSTNAMES.includes(hostname))
      problems.push(`request to ${hostname}`);
  });

  async function setViewport(viewportName: ViewportName) {
    const { insets, ...size } = VIEWPORTS[viewportName];
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(size);
  }

  const previewConfig: PreviewConfig = {
    fileServerUrl: fileServer.url,
    dataDirectoryUri: fileServer.dataDirectoryUri,
    sampleDrivePath: SAMPLE_DRIVE_DIRECTORY,
    initialPickerPath: SAMPLE_DRIVE_DIRECTORY,
    containerId: CONTAINER_ID,
    backendUrl: null,
    hubUrls: [],
    clockOffsetMs: launchTime ? Date.parse(launchTime) - Date.now() : 0,
    ...config,
  };
  await page.addInitScript(
    (injectedConfig) => Object.assign(window, { previewConfig: injectedConfig }),
    previewConfig,
  );
  await setViewport(viewport);
  await page.goto(previewUrl);

  return {
    page,
    devtools,
    problems,
    faults: fileServer.faults,
    containerDirectory: path.join(dataDirectory, CONTAINER_ID),
    setViewport,

    /** Answers the open directory picker. */
    async chooseDirectory(directoryPath: string) {
      await page.getByLabel('Folder path').fill(directoryPath);
      await page.getByRole('button', { name: 'Choose this folder' }).click();
    },

    /** Ends the process without notice and starts it again. */
    async relaunch() {
      await page.reload();
    },

    async setForeground(isInForeground: boolean) {
      await page.evaluate(
        (visibilityState) => {
          Object.defineProperty(document, 'visibilityState', { value: visibilityState, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        isInForeground ? 'visible' : 'hidden',
      );
    },

    /** Changes what the device reports. Files, the backend and hubs stay reachable. */
    async setConnected(isConnected: boolean) {
      await page.evaluate((onLine) => {
        Object.defineProperty(navigator, 'onLine', { value: onLine, configurable: true });
        window.dispatchEvent(new Event(onLine ? 'online' : 'offline'));
        (navigator as Navigator & { connection: EventTarget }).connection.dispatchEvent(new Event('change'));
      }, isConnected);
    },

    async close() {
      await context.close();
      await fileServer.close();
      rmSync(dataDirectory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
