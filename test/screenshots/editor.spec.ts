import path from 'node:path';
import { BUILD_DIRECTORY, SAMPLE_DRIVE_DIRECTORY } from '../../dev/paths';
import { getLayoutName, LAYOUT_IDS } from '../../src/domain/edit/layout';
import { buildClip } from '../builders/buildClip';
import {
  chooseLayout,
  dragCanvasItem,
  getCanvas,
  getCanvasItem,
  openEditor,
  seekFilmstrip,
  selectTool,
  startCanvasDrag,
} from '../e2e/support/editor';
import { test } from '../e2e/support/fixtures';
import { importDrive } from '../e2e/support/importDrive';
import type { App } from '../e2e/support/launchApp';
import { getButton } from '../e2e/support/player';
import { captureScreen, SCREENSHOT_LAUNCH_OPTIONS } from './support/screenshots';

const SAVED_EVENT = { tab: 'Saved', name: 'Honk' } as const;
const VIDEO_SEEK_MS = 900;

async function captureCanvas(app: App, name: string) {
  await app.page.waitForTimeout(VIDEO_SEEK_MS);
  await getCanvas(app).screenshot({ path: path.join(BUILD_DIRECTORY, 'screenshots', `${name}.png`) });
}

function pressButton(app: App, name: string) {
  return getButton(app, name).click();
}

async function switchOnOverlays(app: App, names: string[]) {
  await pressButton(app, 'Add overlay');
  for (const name of names) await app.page.getByRole('switch', { name, exact: true }).last().click();
  await pressButton(app, 'Close Overlays');
}

test('editor tools', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  const { page } = app;
  await importDrive(app, SAMPLE_DRIVE_DIRECTORY);
  await openEditor(app, SAVED_EVENT);
  await seekFilmstrip(app, 0.73);
  await captureScreen(app, 'editor');

  await selectTool(app, 'Layout');
  await captureScreen(app, 'editor-layout');
  await page.getByRole('radio', { name: 'Portrait' }).click();
  await captureScreen(app, 'editor-layout-portrait', ['phone']);
  await pressButton(app, 'Done');

  await selectTool(app, 'Trim');
  await seekFilmstrip(app, 0.1);
  await pressButton(app, 'Start here');
  await seekFilmstrip(app, 0.9);
  await pressButton(app, 'End here');
  await captureScreen(app, 'editor-trim', ['phone']);

  await selectTool(app, 'Hyperlapse');
  await captureScreen(app, 'editor-hyperlapse-empty', ['phone']);
  await seekFilmstrip(app, 0.3);
  await pressButton(app, 'Add speed range');
  await captureScreen(app, 'editor-hyperlapse');

  await selectTool(app, 'Overlays');
  await seekFilmstrip(app, 0.73);
  await pressButton(app, 'Add overlay');
  await captureScreen(app, 'editor-overlay-list', ['phone']);
  await pressButton(app, 'Add a handle or text');
  await page.getByRole('textbox', { name: 'Text' }).fill('@yourhandle');
  await captureScreen(app, 'editor-text', ['phone']);
  await pressButton(app, 'Save');
  await pressButton(app, 'Close Overlays');
  await getCanvasItem(app, 'Telemetry').click();
  await captureScreen(app, 'editor-portrait');
  await startCanvasDrag(app, { x: 0.5, y: 0.15 }, { x: 0.51, y: 0.18 });
  await captureScreen(app, 'editor-drag', ['phone']);
  await page.mouse.up();
  await page.getByRole('switch', { name: 'Safe-area guides' }).click();
  await getCanvasItem(app, 'Front camera').click();
  await captureScreen(app, 'editor-guides-and-crop', ['phone']);
  await page.getByRole('switch', { name: 'Safe-area guides' }).click();

  await selectTool(app, 'Privacy');
  await captureScreen(app, 'editor-privacy-empty', ['phone']);
  await pressButton(app, 'Add mask');
  await pressButton(app, 'Front');
  await page.getByRole('switch', { name: 'Hide speed and location' }).click();
  await seekFilmstrip(app, 0.84);
  await dragCanvasItem(app, 'Mask 1 on Front', { x: 0.6, y: 0.5 });
  await captureScreen(app, 'editor-privacy');

  await selectTool(app, 'Templates');
  await pressButton(app, 'Save as template');
  await page.getByRole('textbox', { name: 'Name' }).fill('Near misses for the neighborhood group');
  await pressButton(app, 'Save');
  await captureScreen(app, 'editor-templates');
});

test('editor overlays', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  await importDrive(app, SAMPLE_DRIVE_DIRECTORY);
  await openEditor(app, SAVED_EVENT);
  await seekFilmstrip(app, 0.3);
  await switchOnOverlays(app, ['Minimap', 'Center screen', 'Vehicle data']);
  await captureScreen(app, 'editor-every-overlay');
  await pressButton(app, 'Choose fields');
  await captureScreen(app, 'editor-vehicle-data-free', ['phone']);
  await pressButton(app, 'Close Vehicle data');
  await pressButton(app, 'Switch to portrait');
  await getCanvasItem(app, 'Watermark').click();
  await captureScreen(app, 'editor-every-overlay-portrait', ['phone']);
});

for (const [carName, card] of [
  ['six-cameras', SAVED_EVENT],
  ['four-cameras', { tab: 'Recent' }],
] as const) {
  test(`editor layouts with ${carName}`, async ({ launch }) => {
    const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
    await importDrive(app, SAMPLE_DRIVE_DIRECTORY);
    await openEditor(app, card);
    await seekFilmstrip(app, 0.3);
    await app.setViewport('tablet');
    for (const orientation of ['Landscape', 'Portrait'] as const) {
      for (const layoutId of LAYOUT_IDS) {
        await chooseLayout(app, getLayoutName(layoutId), orientation);
        await captureCanvas(app, `layout-${carName}-${orientation.toLowerCase()}-${layoutId}`);
      }
    }
  });
}

test('editor without telemetry', async ({ launch }) => {
  const app = await launch({ ...SCREENSHOT_LAUNCH_OPTIONS, ownedSource: 'purchase' });
  await importDrive(app, SAMPLE_DRIVE_DIRECTORY);
  await openEditor(app, { tab: 'Sentry' });
  await captureScreen(app, 'editor-no-telemetry', ['phone', 'tablet']);
  await switchOnOverlays(app, ['Vehicle data']);
  await pressButton(app, 'Choose fields');
  await captureScreen(app, 'editor-vehicle-data-pro', ['phone']);
});

test('editor with a vertical video from Photos', async ({ launch }) => {
  const app = await launch(SCREENSHOT_LAUNCH_OPTIONS);
  const file = {
    name: 'holiday.mp4',
    buffer: buildClip({ durationMs: 8_000, rotationDeg: 90 }),
    mimeType: 'video/mp4',
  };
  await getButton(app, /^Photos/).click();
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    pressButton(app, 'Choose videos'),
  ]);
  await fileChooser.setFiles(file);
  await openEditor(app);
  await selectTool(app, 'Layout');
  await captureScreen(app, 'editor-photos-video', ['phone']);
});
