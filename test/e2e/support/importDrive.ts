import { expect } from '@playwright/test';
import type { App } from './launchApp';

export type LibraryTab = 'Recent' | 'Saved' | 'Sentry' | 'Imported';

export const IMPORT_TIMEOUT_MS = 120_000;

/** From the library, empty or not, picks `directory` as the drive. */
export async function scanDrive(app: App, directory: string) {
  const { page } = app;
  const driveTile = page.getByRole('button', { name: /^USB drive/ });
  const importButton = page.getByRole('button', { name: 'Import', exact: true });
  await expect(driveTile.or(importButton)).toBeVisible();
  if (await driveTile.isVisible()) {
    await driveTile.click();
  } else {
    await importButton.click();
    await page.getByRole('button', { name: /^Choose (drive or|another) folder/ }).click();
  }
  await app.chooseDirectory(directory);
}

/** Imports every event of `directory` through the screens, and ends in the library. */
export async function importDrive(app: App, directory: string, mode: 'copy' | 'link' = 'copy') {
  const { page } = app;
  await scanDrive(app, directory);
  await page.getByRole('button', { name: mode === 'copy' ? 'Copy to phone' : 'Watch from drive' }).click();

  // An import that met damaged or encrypted clips waits on its summary.
  const libraryHeading = page.getByRole('heading', { name: 'Library', exact: true });
  const summaryButton = page.getByRole('button', { name: 'Go to library' });
  const searchField = page.getByRole('searchbox');
  const summary = page.getByText('Some footage needs your attention.').filter({ visible: true });
  await expect(searchField.or(summary)).toBeVisible({ timeout: IMPORT_TIMEOUT_MS });
  if (await summary.isVisible()) await summaryButton.click();
  await expect(libraryHeading).toBeVisible();
}

export async function selectTab(app: App, tab: LibraryTab) {
  await app.page.getByRole('tab', { name: new RegExp(`^${tab},`) }).click();
}

/**
 * The rendered cards. A card's name is like "Today, 2:14 AM, Oakland · Lakeshore Ave, Impact, Left repeater,
 * 0:12, On drive, Not reviewed". The list recycles cards, so their order in the DOM is not their order on screen.
 */
export function getEventCards(app: App, name?: string | RegExp) {
  const cards = app.page.getByTestId('event-card').filter({ visible: true });
  return name === undefined ? cards : cards.and(app.page.getByLabel(name));
}

/** Returns the names of the rendered cards in their order on screen. */
export function readEventCardNames(app: App) {
  return getEventCards(app).evaluateAll((cards) =>
    cards
      .map((card) => ({ name: card.ariaLabel ?? '', bounds: card.getBoundingClientRect() }))
      .sort(
        (first, second) =>
          Math.round(first.bounds.top - second.bounds.top) || first.bounds.left - second.bounds.left,
      )
      .map(({ name }) => name),
  );
}

/** Opens the card whose name matches, or the first one. After an import the tab is Sentry, Saved or Recent. */
export async function openEvent(app: App, { tab, name }: { tab?: LibraryTab; name?: string | RegExp } = {}) {
  if (tab) await selectTab(app, tab);
  await expect(getEventCards(app, name).first()).toBeVisible();
  await getEventCards(app, name ?? (await readEventCardNames(app))[0])
    .first()
    .click();
}
