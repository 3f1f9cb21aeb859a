import { z } from 'zod';

export const CAMERAS = [
  'front',
  'back',
  'leftPillar',
  'rightPillar',
  'leftRepeater',
  'rightRepeater',
] as const;

export const cameraSchema = z.enum(CAMERAS);

export type Camera = z.infer<typeof cameraSchema>;

export const CAMERA_LABELS: Record<Camera, string> = {
  front: 'Front',
  back: 'Back',
  leftPillar: 'Left pillar',
  rightPillar: 'Right pillar',
  leftRepeater: 'Left repeater',
  rightRepeater: 'Right repeater',
};
