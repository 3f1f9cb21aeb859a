import * as fc from 'fast-check';
import type { Rect } from '../../../domain/math/geometry';
import { expandRect, intersectRects } from '../../../domain/math/rect';
import { CAMERAS, type Camera } from '../../../domain/recording/camera';
import { getAdjacentCamera, getCarCameras } from './cameraSlots';
import { layOutPlayer } from './layOutPlayer';
import { getLayoutClass, type PlayerLayoutInput } from './playerLayout';

const FOUR_CAMERAS: Camera[] = ['front', 'back', 'leftRepeater', 'rightRepeater'];

const PHONE_INPUT: PlayerLayoutInput = {
  size: { width: 393, height: 852 },
  insets: { top: 59, right: 0, bottom: 34, left: 0 },
  carCameras: getCarCameras(CAMERAS),
  mainCamera: 'front',
  aspectRatio: 1448 / 938,
  hasTelemetry: true,
  areOverlaysShown: true,
  isMapOpen: false,
  isAnalysisOpen: false,
  isDirecting: false,
  isFullscreen: false,
};

test.each<[Camera[], number]>([
  [['front'], 1],
  [['front', 'leftRepeater', 'rightRepeater'], 3],
  [['front', 'back'], 4],
  [['front', 'leftPillar'], 6],
])('takes %j for a car with %d cameras', (recordedCameras, expectedCount) => {
  expect(getCarCameras(recordedCameras)).toHaveLength(expectedCount);
});

test('wraps around from the first camera to the last', () => {
  expect(getAdjacentCamera(FOUR_CAMERAS, 'front', -1)).toBe('rightRepeater');
});

test('keeps the main video where it is when a panel opens', () => {
  expect(layOutPlayer({ ...PHONE_INPUT, isAnalysisOpen: true }).main).toEqual(layOutPlayer(PHONE_INPUT).main);
});

test('moves the cluster onto the video on a low screen', () => {
  expect(layOutPlayer(PHONE_INPUT).telemetryRow).toBeDefined();
  expect(layOutPlayer({ ...PHONE_INPUT, size: { width: 360, height: 640 } }).telemetryRow).toBeUndefined();
});

test('gives the tile of the main camera to the front one in a row of three', () => {
  const { tiles } = layOutPlayer({
    ...PHONE_INPUT,
    carCameras: FOUR_CAMERAS,
    aspectRatio: 4 / 3,
    mainCamera: 'back',
  });

  expect(tiles.map((tile) => tile.camera)).toEqual(['leftRepeater', 'front', 'rightRepeater']);
});

test('keeps all parts on screen, apart and large enough at every size and in every mode', () => {
  const sizes = fc.oneof(
    fc.record({ width: fc.integer({ min: 320, max: 480 }), height: fc.integer({ min: 600, max: 960 }) }),
    fc.record({ width: fc.integer({ min: 640, max: 960 }), height: fc.integer({ min: 360, max: 480 }) }),
    fc.record({ width: fc.integer({ min: 600, max: 2000 }), height: fc.integer({ min: 600, max: 1400 }) }),
  );
  const inputs = fc.record({
    size: sizes,
    carCameras: fc.constantFrom(
      getCarCameras(CAMERAS),
      FOUR_CAMERAS,
      getCarCameras(['front', 'leftRepeater']),
      ['front' as const],
    ),
    aspectRatio: fc.constantFrom(1448 / 938, 4 / 3),
    hasTelemetry: fc.boolean(),
    areOverlaysShown: fc.boolean(),
    mode: fc.constantFrom({}, { isMapOpen: true }, { isAnalysisOpen: true }, { isDirecting: true }),
  });
  const property = fc.property(inputs, ({ mode, ...input }) => {
    const layout = layOutPlayer({
      ...PHONE_INPUT,
      insets: { top: 24, right: 0, bottom: 0, left: 0 },
      ...input,
      ...mode,
    });
    const { main, header, transport, toolbar, timeline, map, analysis, directorHint, telemetryRow } = layout;
    const tileRects = layout.tiles.map((tile) => tile.rect);
    const rects = [
      main,
      header,
      transport,
      toolbar,
      timeline,
      map,
      analysis,
      directorHint,
      telemetryRow,
      ...tileRects,
    ]
      .filter((rect): rect is Rect => rect !== undefined)
      .map((rect) => expandRect(rect, -0.01));

    for (const rect of rects) {
      expect(
        Math.min(
          rect.x,
          rect.y - 24,
          input.size.width - rect.x - rect.width,
          input.size.height - rect.y - rect.height,
        ),
      ).toBeGreaterThan(0);
      expect(rects.filter((other) => other !== rect && intersectRects(rect, other))).toEqual([]);
    }
    expect(tileRects.filter((rect) => Math.min(rect.width, rect.height) < 44)).toEqual([]);
    expect(Math.min(main.width, main.height)).toBeGreaterThan(130);
  });
  fc.assert(property, { seed: 1, numRuns: 1_000 });
});

test.each([
  [779, 639, 'landscape'],
  [779, 640, 'portrait'],
  [780, 560, 'wide'],
])('a %i by %i area has the %s layout', (width, height, expectedClass) => {
  expect(getLayoutClass({ width, height })).toBe(expectedClass);
});
