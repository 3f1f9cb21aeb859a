import { buildClip } from '../builders/buildClip';
import { readClips } from '../support/directoryContent';
import { exportVideo } from './support/exportedVideo';
import { expect, test } from './support/fixtures';
import { openEvent } from './support/importDrive';
import type { App } from './support/launchApp';
import { getButton, pausePlayback, readMainPicture } from './support/player';

const TAG = { tag: '@source-photos' };

async function importVideo(app: App, name: string, buffer: Buffer) {
  await getButton(app, /^Photos/).click();
  const fileChooser = app.page.waitForEvent('filechooser');
  await getButton(app, 'Choose videos').click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'video/mp4' });
}

test('imports a rotated video, plays it with sound, and exports it with sound', TAG, async ({ app }) => {
  const video = buildClip({ durationMs: 3000, rotationDeg: 90, hasAudio: true });
  await importVideo(app, 'holiday.mp4', video);
  await openEvent(app);

  await expect.poll(() => readMainPicture(app)).toMatchObject({ rotationDeg: 90 });
  expect(
    await app.page.locator('video').evaluateAll((elements) => elements.some((element) => !element.muted)),
  ).toBe(true);
  expect(readClips(app.containerDirectory)).toEqual({ 'holiday.mp4': video.toString('base64') });

  await pausePlayback(app);
  await getButton(app, 'Export').click();
  expect((await exportVideo(app)).audio).toBeTruthy();
});

test('a dashcam clip from Photos keeps its telemetry', TAG, async ({ app }) => {
  await importVideo(app, 'IMG_0042.mp4', buildClip({ telemetry: () => ({ speedKph: 87 }) }));

  await openEvent(app);

  await expect(app.page.getByLabel(/87/).first()).toBeVisible();
});

test('says why a file that is no video was left out', TAG, async ({ app }) => {
  await importVideo(app, 'notes.mp4', Buffer.from('not a video'));

  await expect(app.page.getByRole('heading', { name: 'Nothing was imported' })).toBeVisible();
  await expect(app.page.getByText(/couldn't be read/)).toBeVisible();
});

test('a denied permission hides the source and links to Settings', TAG, async ({ launch }) => {
  const app = await launch({ photoPermission: 'denied' });

  await getButton(app, /^Cloud drive/).click();

  await expect(app.page.getByRole('link', { name: /Open Settings/ })).toBeVisible();
  await expect(app.page.getByRole('tablist', { name: 'Import from' }).getByRole('tab')).toHaveCount(3);
});
