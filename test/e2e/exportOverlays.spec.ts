import { PNG } from 'pngjs';
import type { Rect } from '../../src/domain/math/geometry';
import { getPixel, identifyCamera, type RgbaImage } from '../builders/readPictureCode';
import { FOUR_CAMERAS, writeDrive } from '../builders/writeDrive';
import { chooseLayout, dragCanvasItem, getCanvas, measureOnCanvas, openEditor } from './support/editor';
import { exportVideo } from './support/exportedVideo';
import { openExportScreen } from './support/exportJob';
import { expect, test } from './support/fixtures';
import { importDrive, openEvent } from './support/importDrive';
import type { App } from './support/launchApp';
import { getButton, pausePlayback, seekTo } from './support/player';

const CELL_PIXELS = 12;
const SAMPLES_PER_CELL_SIDE = 16;

/** Out of 255. The two pictures differ in resolution, text rasterization and compression. */
const MAX_CELL_DIFFERENCE = 45;

/** Returns the mean brightness of each 12 x 12 cell of a 720p frame that lies in `rect`, a fraction of `image`. */
function measureCells(image: RgbaImage, rect: Rect) {
  const [frameWidth, frameHeight] = image.width > image.height ? [1280, 720] : [720, 1280];
  const columnCount = Math.floor((rect.width * frameWidth) / CELL_PIXELS);
  const rowCount = Math.floor((rect.height * frameHeight) / CELL_PIXELS);
  const sums = Array<number>(columnCount * rowCount).fill(0);
  for (let row = 0; row < rowCount * SAMPLES_PER_CELL_SIDE; row += 1) {
    for (let column = 0; column < columnCount * SAMPLES_PER_CELL_SIDE; column += 1) {
      const x = rect.x + (rect.width * (column + 0.5)) / (columnCount * SAMPLES_PER_CELL_SIDE);
      const y = rect.y + (rect.height * (row + 0.5)) / (rowCount * SAMPLES_PER_CELL_SIDE);
      const [red, green, blue] = getPixel(image, x * image.width, y * image.height);
      const cellIndex =
        Math.floor(row / SAMPLES_PER_CELL_SIDE) * columnCount + Math.floor(column / SAMPLES_PER_CELL_SIDE);
      sums[cellIndex] += 0.25 * red + 0.65 * green + 0.1 * blue;
    }
  }
  return sums.map((sum) => sum / SAMPLES_PER_CELL_SIDE ** 2);
}

/** Returns the editor's picture, and the rectangle of each layer that draws something in it. */
async function capturePreview(app: App) {
  const { page } = app;
  await expect(
    getCanvas(app).getByTestId(/^layer-(overlay-speed-content|interior-instruments)$/),
  ).toBeVisible();
  await expect(page.getByText('1 event copied')).toBeHidden();
  // Removes the selection frame and the focus ring.
  await page.keyboard.press('Escape');
  await page.evaluate(() => (document.activeElement as HTMLElement).blur());
  await expect(getCanvas(app).locator('video').first()).toHaveJSProperty('readyState', 4);
  const layers = [];
  for (const locator of await getCanvas(app)
    .getByTestId(/^layer-/)
    .filter({ has: app.page.locator('path, text') })
    .all()) {
    layers.push({
      id: (await locator.getAttribute('data-testid'))!,
      rect: await measureOnCanvas(app, locator),
    });
  }
  return { layers, image: PNG.sync.read(await getCanvas(app).screenshot()) };
}

function listDifferingLayers(
  { layers, image }: Awaited<ReturnType<typeof capturePreview>>,
  frame: RgbaImage,
) {
  return layers.flatMap(({ id, rect }) => {
    const frameCells = measureCells(frame, rect);
    const differences = measureCells(image, rect).map((value, index) => Math.abs(value - frameCells[index]));
    const difference = differences.reduce((maximum, value) => Math.max(maximum, value), 0);
    return difference > MAX_CELL_DIFFERENCE ? [{ id, difference }] : [];
  });
}

const DRIVE_EVENT = {
  kind: 'saved' as const,
  cameras: FOUR_CAMERAS,
  segmentDurationsMs: [2000],
  telemetry: (timeMs: number) => ({
    speedKph: 47,
    steeringDeg: 35,
    brake: true,
    blinkerL: true,
    ax: 2,
    lat: 37.8 + timeMs * 1e-7,
  }),
};

test('draws every overlay where the editor shows it', async ({ launch, driveDirectory }) => {
  const app = await launch({ viewport: 'tablet', deviceScaleFactor: 2, ownedSource: 'purchase' });
  const { page } = app;
  await importDrive(app, writeDrive(driveDirectory, [DRIVE_EVENT]));
  await openEvent(app);
  await pausePlayback(app);
  await seekTo(app, 0, 2000);
  await getButton(app, 'Annotate').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Near miss');
  await getButton(app, 'Save').click();
  await getButton(app, 'Edit').click();
  for (const name of ['Minimap', 'Center screen', 'Vehicle data'])
    await page.getByRole('switch', { name }).click();
  await getButton(app, 'Add a handle or text').click();
  await page.getByRole('textbox', { name: 'Text' }).fill('@handle');
  await getButton(app, 'Save').click();
  await dragCanvasItem(app, 'Timestamp', { x: 0.85, y: 0.5 });
  const preview = await capturePreview(app);

  await openExportScreen(app);
  const frame = await (await exportVideo(app)).readFrame(0);

  const types =
    'gear pedals signals speed steering gforce assist minimap timestamp annotation infotainment vehicleData';
  expect(preview.layers.map(({ id }) => id.split('-')[2])).toEqual(expect.arrayContaining(types.split(' ')));
  expect(listDifferingLayers(preview, frame)).toEqual([]);
});

test('draws the portrait interior as the editor shows it', async ({ launch, driveDirectory }) => {
  const app = await launch({ viewport: 'tablet', deviceScaleFactor: 2, ownedSource: 'purchase' });
  await importDrive(app, writeDrive(driveDirectory, [DRIVE_EVENT]));
  await openEditor(app);
  await chooseLayout(app, 'Interior', 'Portrait');
  const preview = await capturePreview(app);

  await openExportScreen(app);
  const video = await exportVideo(app);

  expect([video.width, video.height]).toEqual([720, 1280]);
  expect(preview.layers.map(({ id }) => id)).toContain('layer-interior-wheel');
  expect(listDifferingLayers(preview, await video.readFrame(0))).toEqual([]);
});

test(
  'has the watermark until Pro is bought',
  { tag: '@acceptance-7' },
  async ({ launch, driveDirectory }) => {
    const app = await launch({ deviceScaleFactor: 3 });
    await importDrive(app, writeDrive(driveDirectory, [DRIVE_EVENT]));
    await openEditor(app);
    const preview = await capturePreview(app);
    const watermark = preview.layers.find(({ id }) => id === 'layer-overlay-watermark-content')!;
    const listWatermarkCameras = (frame: RgbaImage) => {
      const { x, y, width, height } = watermark.rect;
      const pixels = Array.from({ length: 100 }, (_value, index) =>
        getPixel(frame, (x + (width * index) / 100) * frame.width, (y + height / 2) * frame.height),
      );
      return [...new Set(pixels.map(identifyCamera))];
    };

    await openExportScreen(app);
    const freeVideo = await exportVideo(app);
    await getButton(app, 'Close').click();
    await openExportScreen(app);
    await getButton(app, 'Get Pro').click();
    await getButton(app, 'Buy Pro for $14.99').click();
    await getButton(app, 'Done').click();
    const proVideo = await exportVideo(app);

    for (const outputTimeMs of [0, 1999]) {
      const freeFrame = await freeVideo.readFrame(outputTimeMs);
      expect(listDifferingLayers({ ...preview, layers: [watermark] }, freeFrame)).toEqual([]);
      expect(listWatermarkCameras(freeFrame)).toContain(null);
      expect(listWatermarkCameras(await proVideo.readFrame(outputTimeMs))).toEqual(['front']);
    }
  },
);
