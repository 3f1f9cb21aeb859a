import type { Camera } from '../recording/camera';

const REAR_CAMERAS: readonly Camera[] = ['back', 'leftRepeater', 'rightRepeater'];

export function isCameraMirrored(camera: Camera, areRearCamerasMirrored: boolean): boolean {
  return areRearCamerasMirrored && REAR_CAMERAS.includes(camera);
}
