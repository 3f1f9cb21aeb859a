import { expect } from '@playwright/test';
import { PNG } from 'pngjs';
import type { Rect } from '../../../src/domain/math/geometry';
import { getPixel, type RgbaImage } from '../../builders/readPictureCode';
import { getCanvas, measureOnCanvas } from './editor';
import type { App } from './launchApp';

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
export async function capturePreview(app: App) {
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

export function listDifferingLayers(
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
