import { createTemporaryDatabase } from '../../../dev/backend/databases';
import { findSignInCode } from '../../../dev/backend/mailSink';
import {
  startDevelopmentBackend,
  type DevelopmentBackend,
} from '../../../dev/backend/startDevelopmentBackend';
import { expect, test as baseTest } from './fixtures';
import type { App } from './launchApp';
import { getButton } from './player';

/** `clock.offsetMs` moves the server's clock. */
type BackendFixture = DevelopmentBackend & { clock: { offsetMs: number } };

const OWNER_EMAIL = 'owner@example.com';

/** Adds the real server, on a database of its own, with a mail sink. */
export const test = baseTest.extend<{ backend: BackendFixture }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  backend: async ({}, use) => {
    const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
    const clock = { offsetMs: 0 };
    const getCurrentTime = () => new Date(Date.now() + clock.offsetMs);
    const backend = await startDevelopmentBackend({ databaseUrl, getCurrentTime });
    await use({ ...backend, clock });
    await backend.close();
    await dropDatabase();
  },
});

/** From the library, opens Settings and then the row whose name starts with `rowTitle`. */
export async function openSettings(app: App, rowTitle?: string) {
  await getButton(app, 'Settings').click();
  if (rowTitle) await getButton(app, new RegExp(`^${rowTitle}`)).click();
}

/** Returns to the library from a screen that a row of Settings opened. */
export async function closeSettings(app: App) {
  await getButton(app, 'Back').click();
  await expect(app.page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await getButton(app, 'Back').click();
}

/** On the Cloud sync screen. */
export async function enableSync({ page }: App) {
  await page.getByRole('switch', { name: 'Cloud sync' }).click();
  await expect(page.getByText('Up to date').filter({ visible: true })).toBeVisible();
}

/** Both apps show the Cloud sync screen, with sync on. */
export async function pairApps(issuingApp: App, joiningApp: App) {
  await getButton(issuingApp, 'Show a code').click();
  const code = await issuingApp.page.getByTestId('pairing-code').innerText();
  await getButton(joiningApp, 'Enter a code').click();
  await joiningApp.page.getByRole('textbox', { name: 'Pairing code' }).fill(code.toLowerCase());
  await getButton(joiningApp, 'Link devices').click();
  await expect(issuingApp.page.getByTestId('pairing-code')).toBeHidden();
  for (const app of [issuingApp, joiningApp]) await expect(getButton(app, /, Unlink$/)).toHaveCount(2);
}

/** On the Vehicle data screen. */
export async function requestSignInCode(app: App, backend: DevelopmentBackend) {
  await app.page.getByLabel('Email address').fill(OWNER_EMAIL);
  await getButton(app, 'Email me a code').click();
  await expect(app.page.getByLabel('6-digit code')).toBeVisible();
  return findSignInCode(backend.receivedMails, OWNER_EMAIL);
}

/** On the Vehicle data screen. */
export async function signIn(app: App, backend: DevelopmentBackend) {
  await app.page.getByLabel('6-digit code').fill(await requestSignInCode(app, backend));
  await expect(app.page.getByRole('heading', { name: '14 days left' })).toBeVisible();
}
