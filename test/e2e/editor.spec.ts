import { getPixel, readPictureCodes, type RgbaImage } from '../builders/readPictureCode';
import { writeDrive } from '../builders/writeDrive';
import {
  chooseLayout,
  closeEditor,
  dragCanvasItem,
  getCanvas,
  getCanvasItem,
  measureOnCanvas,
  openEditor,
  seekFilmstrip,
  selectTool,
  startCanvasDrag,
} from './support/editor';
import { exportVideo } from './support/exportedVideo';
import { expect, test } from './support/fixtures';
import { importDrive } from './support/importDrive';
import type { App } from './support/launchApp';
import { getButton, pausePlayback, performPinch, readTimecodeMs, seekTo } from './support/player';

const MASK_RGB = [0x15, 0x17, 0x1a];
const MAX_CHANNEL_ERROR = 12;

async function openTestEvent(app: App, driveDirectory: string, durationMs: number) {
  writeDrive(driveDirectory, [
    { kind: 'saved', segmentDurationsMs: [durationMs], telemetry: () => ({ speedKph: 88 }) },
  ]);
  await importDrive(app, driveDirectory);
  await openEditor(app);
  await expect(getCanvasItem(app, 'Telemetry')).toBeVisible();
}

async function measureItems(app: App, names: string[]) {
  const rects = [];
  for (const name of names) rects.push(await measureOnCanvas(app, getCanvasItem(app, name)));
  return rects;
}

function matchRect(rect: object) {
  return Object.fromEntries(Object.entries(rect).map(([key, value]) => [key, expect.closeTo(value, 2)]));
}

async function readCanvasCodes(app: App) {
  return readPictureCodes(await getCanvas(app).screenshot());
}

function isMasked(image: RgbaImage, x: number, y: number) {
  const pixel = getPixel(image, x * image.width, y * image.height);
  return pixel.every((value, channel) => Math.abs(value - MASK_RGB[channel]) <= MAX_CHANNEL_ERROR);
}

test(
  'a template gives another clip the same layout and overlay positions',
  { tag: '@acceptance-12' },
  async ({ app, driveDirectory }) => {
    const { page } = app;
    const event = { kind: 'saved', segmentDurationsMs: [4_000], telemetry: () => ({}) } as const;
    writeDrive(driveDirectory, [
      { ...event, startLocalTime: '2026-11-15T09:00:00' },
      { ...event, startLocalTime: '2026-11-15T10:00:00' },
    ]);
    await importDrive(app, driveDirectory);
    await openEditor(app, { name: /9:00 AM/ });
    await chooseLayout(app, 'Side by side', 'Portrait');
    await dragCanvasItem(app, 'Timestamp', { x: 0.3, y: 0.35 });
    await dragCanvasItem(app, 'Telemetry', { x: 0.5, y: 0.7 });
    const itemNames = ['Timestamp', 'Telemetry', 'Watermark', 'Front camera', 'Back camera'];
    const expectedRects = await measureItems(app, itemNames);
    await selectTool(app, 'Templates');
    await getButton(app, 'Save as template').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('My reel');
    await getButton(app, 'Save').click();

    await app.relaunch();
    await openEditor(app, { tab: 'Saved', name: /10:00 AM/ });
    await expect(getCanvasItem(app, 'Left repeater camera')).toBeVisible();
    await selectTool(app, 'Templates');
    await page.getByRole('radio', { name: /^My reel/ }).click();
    await getButton(app, 'Done').click();

    expect(expectedRects[0].y + expectedRects[0].height / 2).toBeCloseTo(0.35, 1);
    await expect.poll(() => measureItems(app, itemNames)).toEqual(expectedRects.map(matchRect));
    await expect(getCanvasItem(app, 'Left repeater camera')).toBeHidden();
  },
);

test(
  'a mask follows its subject through keyframes and a layout change into the exported file',
  { tag: '@privacy-mask' },
  async ({ app, driveDirectory }) => {
    const { page } = app;
    await openTestEvent(app, driveDirectory, 4_000);
    await chooseLayout(app, 'Single');
    await selectTool(app, 'Privacy');
    await page.getByRole('switch', { name: 'Hide speed and location' }).click();
    await seekFilmstrip(app, 0.25);
    await expect.poll(() => readTimecodeMs(app)).toBeGreaterThan(950);
    await getButton(app, 'Add mask').click();
    await dragCanvasItem(app, 'Mask 1 on Front', { x: 0.4, y: 0.8 });
    await getButton(app, 'Start here').click();
    await seekFilmstrip(app, 0.75);
    await expect.poll(() => readTimecodeMs(app)).toBeGreaterThan(2_950);
    await dragCanvasItem(app, 'Mask 1 on Front', { x: 0.7, y: 0.8 });

    // The front camera moves to the left half, where the middle 58 % of its width stay visible.
    await chooseLayout(app, 'Side by side');
    await expect(page.getByTestId('layer-overlay-speed-content')).toBeHidden();
    await selectTool(app, 'Export');
    const video = await exportVideo(app);

    const probeXs = [0.1, 0.25, 0.45, 0.75];
    const readCoverage = async (outputTimeMs: number) => {
      const image = await video.readFrame(outputTimeMs);
      return probeXs.map((x) => isMasked(image, x, 0.76));
    };
    expect(await readCoverage(850)).toEqual([false, false, false, false]);
    expect(await readCoverage(1_050)).toEqual([true, true, false, false]);
    expect(await readCoverage(2_000)).toEqual([false, true, false, false]);
    expect(await readCoverage(3_950)).toEqual([false, false, true, false]);
  },
);

test('an overlay snaps to the center, is resized by a corner, and both steps can be undone', async ({
  app,
  driveDirectory,
}) => {
  await openTestEvent(app, driveDirectory, 4_000);
  const layer = app.page.getByTestId('layer-overlay-timestamp-content');
  const initialRect = await measureOnCanvas(app, layer);

  await dragCanvasItem(app, 'Timestamp', { x: 0.51, y: 0.3 });
  await expect.poll(async () => (await measureOnCanvas(app, layer)).x).toBeCloseTo(0.425, 2);
  const { x, y, width, height } = await measureOnCanvas(app, layer);
  await startCanvasDrag(
    app,
    { x: x + width + 0.01, y: y + height + 0.01 },
    { x: x + 2 * width + 0.01, y: y + 2 * height + 0.01 },
  );
  await app.page.mouse.up();
  await expect
    .poll(() => measureItems(app, ['Timestamp']))
    .toEqual([matchRect({ x, y, width: 2 * width, height: 2 * height })]);

  await getButton(app, 'Undo').click();
  await getButton(app, 'Undo').click();
  await expect.poll(() => measureOnCanvas(app, layer)).toEqual(matchRect(initialRect));
});

test('a slot takes another camera, and a pinch and a drag crop it', async ({ app, driveDirectory }) => {
  await openTestEvent(app, driveDirectory, 4_000);
  await chooseLayout(app, 'Single');
  await getCanvasItem(app, 'Front camera').click();
  await getButton(app, /^Change camera/).click();
  await app.page.getByRole('radio', { name: 'Left pillar' }).click();
  await expect.poll(async () => (await readCanvasCodes(app))[0]?.camera).toBe('leftPillar');
  const [{ bounds }] = await readCanvasCodes(app);

  await getCanvas(app).hover();
  const canvas = (await getCanvas(app).boundingBox())!;
  await performPinch(app, { x: canvas.x + canvas.width / 2, y: canvas.y + canvas.height / 2 }, 160, 240);
  await expect
    .poll(async () => (await readCanvasCodes(app))[0]?.bounds.width)
    .toBeGreaterThan(bounds.width * 1.15);
  const [zoomedCode] = await readCanvasCodes(app);
  await startCanvasDrag(app, { x: 0.5, y: 0.5 }, { x: 0.6, y: 0.5 });
  await app.page.mouse.up();

  await expect
    .poll(async () => (await readCanvasCodes(app))[0]?.bounds.x)
    .toBeGreaterThan(zoomedCode.bounds.x + 20);
});

test('a dragged trim handle and the key O set the trim, which the preview plays and the project keeps', async ({
  app,
  driveDirectory,
}) => {
  const { page } = app;
  await openTestEvent(app, driveDirectory, 20_000);
  const handle = page.getByRole('slider', { name: 'Trim start' });
  const filmstrip = (await page.getByTestId('editor-filmstrip').boundingBox())!;
  const { x, y, width, height } = (await handle.boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + filmstrip.width * 0.4, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(handle).toHaveAttribute('aria-valuetext', '0:08');
  await seekFilmstrip(app, 0.5);
  await expect.poll(() => readTimecodeMs(app)).toBeGreaterThan(9_900);
  await page.keyboard.press('o');
  await expect(page.getByLabel('Final length 0:02')).toBeVisible();

  await getButton(app, 'Play').click();
  await expect.poll(() => readTimecodeMs(app)).toBeLessThan(9_900);
  await expect(getButton(app, 'Play')).toBeVisible();
  expect(await readTimecodeMs(app)).toBeCloseTo(10_000, -2);

  await closeEditor(app);
  await openEditor(app);
  await expect(page.getByLabel('Final length 0:02')).toBeVisible();
});

test('the preview follows a director cut', async ({ app, driveDirectory }) => {
  await openTestEvent(app, driveDirectory, 20_000);
  await chooseLayout(app, 'Single');
  await getButton(app, 'Close').click();
  await pausePlayback(app);
  await seekTo(app, 10_000, 20_000);
  await getButton(app, 'Director').click();
  await getButton(app, 'Cut to Back').click();
  await getButton(app, 'Done').click();
  await getButton(app, 'Edit').click();

  await seekFilmstrip(app, 0.25);
  await expect
    .poll(async () => (await readCanvasCodes(app))[0])
    .toMatchObject({ camera: 'front', eventTimeMs: expect.closeTo(5_000, -2.5) });
  await seekFilmstrip(app, 0.75);
  await expect
    .poll(async () => (await readCanvasCodes(app))[0])
    .toMatchObject({ camera: 'back', eventTimeMs: expect.closeTo(15_000, -2.5) });
});
