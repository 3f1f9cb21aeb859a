import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import type { BackgroundTaskSystem } from '../../../dev/preview/export/previewBackgroundTask';
import type { App } from './launchApp';

/** From the player or the editor. */
export async function openExportScreen({ page }: App) {
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  await page.getByRole('button', { name: 'Export video' }).waitFor();
}

/** Holds back the first write of the segment that starts at `startFrameIndex`, until `release` is called. */
export function holdSegment(app: App, startFrameIndex: number) {
  const arrival = Promise.withResolvers();
  const gate = Promise.withResolvers();
  app.faults.beforeWrite = async (containerPath) => {
    if (!containerPath.includes(`segment-${startFrameIndex}.`)) return;
    app.faults.beforeWrite = undefined;
    arrival.resolve();
    await gate.promise;
  };
  return { arrival: arrival.promise, release: gate.resolve, fail: gate.reject };
}

export function getBackgroundTaskSystem({ page }: App) {
  return page.evaluateHandle(() => window.backgroundTaskSystem as BackgroundTaskSystem);
}

export function listContainerFiles({ containerDirectory }: App, directoryPath: string) {
  const directory = path.join(containerDirectory, directoryPath);
  const entries = existsSync(directory)
    ? readdirSync(directory, { recursive: true, withFileTypes: true })
    : [];
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}
