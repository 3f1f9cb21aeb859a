import { readFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import { expect } from '@playwright/test';
import { readZip } from '../../support/readZip';
import type { App } from './launchApp';
import { dragFingers, getButton } from './player';

const PACKAGE_TIMEOUT_MS = 150_000;

export function getCreateButton(app: App) {
  return getButton(app, /^Create ZIP file/);
}

export async function openEvidence(app: App) {
  await getButton(app, 'More').click();
  await app.page.getByText('Share evidence').click();
  await expect(getCreateButton(app)).toBeVisible();
}

/** Drags a handle of the range by a fraction of the event's duration. */
export async function dragRangeHandle(app: App, edge: 'start' | 'end', fraction: number) {
  const handle = app.page.getByRole('slider', { name: `Evidence ${edge}` });
  await handle.hover();
  const bounds = (await handle.boundingBox())!;
  const track = (await app.page.getByRole('slider', { name: 'Timeline' }).boundingBox())!;
  const start = { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 };
  await dragFingers(app, [[start, { ...start, x: start.x + fraction * track.width }]]);
}

/** Creates the package on the open screen, and returns the file that Share hands over. */
export async function shareEvidence(app: App) {
  await getCreateButton(app).click();
  const shareButton = getButton(app, 'Share ZIP file');
  await expect(shareButton.or(getButton(app, 'Try again'))).toBeVisible({ timeout: PACKAGE_TIMEOUT_MS });
  await expect(shareButton).toBeVisible();
  const [download] = await Promise.all([app.page.waitForEvent('download'), shareButton.click()]);
  const bytes = readFileSync(await download.path());
  return { fileName: download.suggestedFilename(), bytes, contents: await readZip(bytes) };
}

/** Holds every write below `directory` until the returned function is called. */
export function holdWrites(app: App, directory: string) {
  const { promise, resolve } = Promise.withResolvers<undefined>();
  app.faults.beforeWrite = (containerPath) => (containerPath.startsWith(directory) ? promise : undefined);
  return () => resolve(undefined);
}

/** Returns the container's temporary files, without the stream cache. */
export function listTemporaryFiles({ containerDirectory }: App) {
  return globSync('temporary/{evidence,repair,shared,export}/**/*.*', { cwd: containerDirectory });
}
