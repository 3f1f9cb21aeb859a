import { getPixel, identifyCamera, type RgbaImage } from '../builders/readPictureCode';
import { FOUR_CAMERAS, writeDrive } from '../builders/writeDrive';
import { chooseLayout, dragCanvasItem, openEditor } from './support/editor';
import { exportVideo } from './support/exportedVideo';
import { openExportScreen } from './support/exportJob';
import { expect, test } from './support/fixtures';
import { importDrive, openEvent } from './support/importDrive';
import { getButton, pausePlayback, seekTo } from './support/player';
import { capturePreview, listDifferingLayers } from './support/previewComparison';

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
  await getButton(app, 'Settings').click();
  await getButton(app, /^Assist version/).click();
  await page.getByRole('textbox', { name: 'Software version' }).fill('14.2');
  await getButton(app, 'Done').click();
  await getButton(app, 'Back').click();
  await openEvent(app);
  await pausePlayback(app);
  await seekTo(app, 0, 2000);
  await getButton(app, 'Annotate').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Near miss');
  await getButton(app, 'Save').click();
  await getButton(app, 'Edit').click();
  for (const name of ['Minimap', 'Center screen', 'Vehicle data', 'Assist version'])
    await page.getByRole('switch', { name }).click();
  await getButton(app, 'Add a handle or text').click();
  await page.getByRole('textbox', { name: 'Text' }).fill('@handle');
  await getButton(app, 'Save').click();
  await dragCanvasItem(app, 'Timestamp', { x: 0.85, y: 0.5 });
  const preview = await capturePreview(app);

  await openExportScreen(app);
  const frame = await (await exportVideo(app)).readFrame(0);

  const types =
    'gear pedals signals speed steering gforce assist versionBadge minimap timestamp annotation infotainment vehicleData';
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
