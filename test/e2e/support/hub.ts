import { FAKE_HUB_USERNAME, startFakeHub, type FakeHub, type FakeHubOptions } from '../../../dev/fakeHub';
import { test as baseTest } from './fixtures';
import type { App } from './launchApp';
import { getButton } from './player';

/** Adds `startHub`, whose hubs are closed after the test. */
export const test = baseTest.extend<{ startHub: (options: FakeHubOptions) => Promise<FakeHub> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  startHub: async ({}, use) => {
    const hubs: FakeHub[] = [];
    await use(async (options) => {
      const hub = await startFakeHub(options);
      hubs.push(hub);
      return hub;
    });
    await Promise.all(hubs.map((hub) => hub.close()));
  },
});

/** From the empty library, opens the only discovered hub. */
export async function openDiscoveredHub(app: App) {
  await getButton(app, /^Hub/).click();
  await getButton(app, /^Dashcam hub/).click();
}

export async function submitAddress(app: App, address: string) {
  await app.page.getByRole('textbox', { name: /^Address/ }).fill(address);
  await getButton(app, 'Connect').click();
}

export async function submitPassword(app: App, password: string) {
  await app.page.getByRole('textbox', { name: /^User name/ }).fill(FAKE_HUB_USERNAME);
  await app.page.getByRole('textbox', { name: /^Password/ }).fill(password);
  await getButton(app, 'Connect').click();
}

export async function downloadAllEvents(app: App) {
  await getButton(app, 'Select all').click();
  await getButton(app, 'Download').click();
}
