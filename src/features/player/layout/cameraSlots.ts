import type { Camera } from '../../../domain/recording/camera';

// In car order, row by row.
const SIX_CAMERAS: Camera[] = ['leftPillar', 'front', 'rightPillar', 'leftRepeater', 'back', 'rightRepeater'];
const FOUR_CAMERAS: Camera[] = ['front', 'back', 'leftRepeater', 'rightRepeater'];
const THREE_CAMERAS: Camera[] = ['leftRepeater', 'front', 'rightRepeater'];

const SINGLE_ROW_ORDER: Camera[] = [
  'leftRepeater',
  'leftPillar',
  'front',
  'back',
  'rightPillar',
  'rightRepeater',
];

/** Returns the cameras of the smallest car that has `recordedCameras`. One without a clip shows "No video". */
export function getCarCameras(recordedCameras: readonly Camera[]): readonly Camera[] {
  if (recordedCameras.length <= 1) return recordedCameras;
  const hasEveryRecordedCamera = (cameras: Camera[]): boolean =>
    recordedCameras.every((camera) => cameras.includes(camera));
  return [THREE_CAMERAS, FOUR_CAMERAS].find(hasEveryRecordedCamera) ?? SIX_CAMERAS;
}

export type TileGrid = { cameras: readonly Camera[]; columnCount: number };

type TileGridOptions = {
  /** A `strip` is under the main video, a `block` beside it, and a `row` under a very wide one. */
  shape: 'strip' | 'block' | 'row';
  /** Four cameras in a strip otherwise leave out the main one. */
  isMainTileRequired: boolean;
};

/** The tile of `mainCamera`, if there is one, shows the car diagram. */
export function getTileGrid(
  carCameras: readonly Camera[],
  mainCamera: Camera,
  { shape, isMainTileRequired }: TileGridOptions,
): TileGrid {
  const cameraCount = carCameras.length;
  if (cameraCount <= 1) return { cameras: [], columnCount: 1 };
  if (shape === 'block') return { cameras: carCameras, columnCount: cameraCount === 4 ? 2 : 3 };
  if (shape === 'strip' && cameraCount !== 4) return { cameras: carCameras, columnCount: 3 };
  const rowCameras = SINGLE_ROW_ORDER.filter((camera) => carCameras.includes(camera));
  if (shape === 'row' || isMainTileRequired) return { cameras: rowCameras, columnCount: cameraCount };
  // The front camera takes the tile of the main one, so that the other tiles stay where they are.
  const rearCameras = rowCameras.filter((camera) => camera !== 'front');
  return { cameras: rearCameras.map((camera) => (camera === mainCamera ? 'front' : camera)), columnCount: 3 };
}

/** Returns the camera `offset` positions from `camera`, in the order of the tiles and wrapping around. */
export function getAdjacentCamera(carCameras: readonly Camera[], camera: Camera, offset: 1 | -1): Camera {
  const index = (carCameras.indexOf(camera) + offset + carCameras.length) % carCameras.length;
  return carCameras[index] ?? camera;
}
