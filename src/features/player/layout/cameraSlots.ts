import type { Camera } from '../../../domain/recording/camera';

// In car order, row by row.
const SIX_CAMERAS: Camera[] = ['leftPillar', 'front', 'rightPillar', 'leftRepeater', 'back', 'rightRepeater'];
const FOUR_CAMERAS: Camera[] = ['front', 'back', 'leftRepeater', 'rightRepeater'];
const THREE_CAMERAS: Camera[] = ['leftRepeater', 'front', 'rightRepeater'];
const REAR_CAMERAS: Camera[] = ['leftRepeater', 'back', 'rightRepeater'];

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

/** In car order. The tile of the main camera shows the car diagram. */
export function getTileGrid(carCameras: readonly Camera[]): TileGrid {
  return { cameras: carCameras.length > 1 ? carCameras : [], columnCount: carCameras.length === 4 ? 2 : 3 };
}

/** For the space under a very wide main video. */
export function getTileRow(carCameras: readonly Camera[]): TileGrid {
  const { cameras } = getTileGrid(carCameras);
  return {
    cameras: SINGLE_ROW_ORDER.filter((camera) => cameras.includes(camera)),
    columnCount: carCameras.length,
  };
}

/** For a four-camera car without room for two rows. The front camera takes the tile of the main one. */
export function getThreeTileRow(mainCamera: Camera): TileGrid {
  const cameras = REAR_CAMERAS.map((camera) => (camera === mainCamera ? 'front' : camera));
  return { cameras, columnCount: 3 };
}

/** Returns the camera `offset` positions from `camera`, in the order of the tiles and wrapping around. */
export function getAdjacentCamera(carCameras: readonly Camera[], camera: Camera, offset: 1 | -1): Camera {
  const index = (carCameras.indexOf(camera) + offset + carCameras.length) % carCameras.length;
  return carCameras[index] ?? camera;
}
