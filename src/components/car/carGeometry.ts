import type { Point } from '../../domain/math/geometry';
import type { Camera } from '../../domain/recording/camera';

/** In the coordinates of assets/artwork/car.svg. `directionDeg` is clockwise from the car's front. */
export const CAMERA_MOUNTS: Record<Camera, Point & { directionDeg: number; angleDeg: number }> = {
  front: { x: 0, y: -17, directionDeg: 0, angleDeg: 54 },
  back: { x: 0, y: 28, directionDeg: 180, angleDeg: 54 },
  leftPillar: { x: -11, y: 0, directionDeg: -62, angleDeg: 54 },
  rightPillar: { x: 11, y: 0, directionDeg: 62, angleDeg: 54 },
  leftRepeater: { x: -12, y: -11, directionDeg: -140, angleDeg: 42 },
  rightRepeater: { x: 12, y: -11, directionDeg: 140, angleDeg: 42 },
};
