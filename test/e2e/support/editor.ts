import { expect, type Locator } from '@playwright/test';
import { openEvent } from './importDrive';
import type { App } from './launchApp';

type Point = { x: number; y: number };

/** From the library, opens an event and then its editor. */
export async function openEditor(app: App, card?: Parameters<typeof openEvent>[1]) {
  await openEvent(app, card);
  await app.page.getByRole('button', { name: 'Edit', exact: true }).click();
  await expect(getCanvas(app)).toBeVisible();
}

/** From the editor, returns to the library. */
export async function closeEditor({ page }: App) {
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).first().click();
}

export function getCanvas({ page }: App) {
  return page.getByTestId('editor-canvas');
}

/** An overlay, mask or camera on the canvas, such as "Telemetry", "Mask 1 on Front" or "Back camera". */
export function getCanvasItem(app: App, name: string) {
  return getCanvas(app).getByRole('button', { name, exact: true });
}

export async function selectTool({ page }: App, name: string) {
  await page.getByRole('toolbar').getByRole('button', { name, exact: true }).click();
}

/** Picks a layout and closes the panel. */
export async function chooseLayout(app: App, name: string, orientation?: 'Portrait' | 'Landscape') {
  const { page } = app;
  await selectTool(app, 'Layout');
  if (orientation) await page.getByRole('radio', { name: orientation }).click();
  await page.getByRole('radio', { name, exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();
}

/** Taps the filmstrip at a fraction of its width. */
export async function seekFilmstrip({ page }: App, fraction: number) {
  const { x, y, width, height } = (await page.getByTestId('editor-filmstrip').boundingBox())!;
  await page.mouse.click(x + width * fraction, y + height - 6);
}

/** Returns the element's rectangle in fractions of the canvas. */
export async function measureOnCanvas(app: App, locator: Locator) {
  const canvas = (await getCanvas(app).boundingBox())!;
  const box = (await locator.boundingBox())!;
  return {
    x: (box.x - canvas.x) / canvas.width,
    y: (box.y - canvas.y) / canvas.height,
    width: box.width / canvas.width,
    height: box.height / canvas.height,
  };
}

/** Presses at `start` and moves to `end`, both in fractions of the canvas, without releasing. */
export async function startCanvasDrag(app: App, start: Point, end: Point) {
  const { x, y, width, height } = (await getCanvas(app).boundingBox())!;
  await app.page.mouse.move(x + start.x * width, y + start.y * height);
  await app.page.mouse.down();
  await app.page.mouse.move(x + end.x * width, y + end.y * height, { steps: 8 });
}

/** Drags the item's center to `end`, in fractions of the canvas. */
export async function dragCanvasItem(app: App, name: string, end: Point) {
  const item = getCanvasItem(app, name);
  await item.hover();
  const rect = await measureOnCanvas(app, item);
  await startCanvasDrag(app, { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 }, end);
  await app.page.mouse.up();
  await expect.poll(() => measureOnCanvas(app, item)).not.toEqual(rect);
}
