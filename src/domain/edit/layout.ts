import { z } from 'zod';
import type { Size } from '../math/geometry';
import type { Camera } from '../recording/camera';

export const LAYOUT_IDS = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const;

export const layoutIdSchema = z.literal(LAYOUT_IDS);
export const orientationSchema = z.enum(['portrait', 'landscape']);

export type LayoutId = z.infer<typeof layoutIdSchema>;
export type Orientation = z.infer<typeof orientationSchema>;

export const LAYOUT = {
  single: 1,
  backInset: 2,
  repeaterInsets: 3,
  sideBySide: 4,
  threeAcross: 5,
  frontOverThree: 6,
  fourGrid: 7,
  sixGrid: 8,
  interior: 9,
} as const satisfies Record<string, LayoutId>;

/** The frame in which the design's pixel sizes apply. */
export const REFERENCE_FRAME_SIZES: Record<Orientation, Size> = {
  landscape: { width: 1920, height: 1080 },
  portrait: { width: 1080, height: 1920 },
};

/** `slotCameras` lists the preferred cameras of each slot. The first slot is the primary one. */
const LAYOUTS: Record<LayoutId, { name: string; slotCameras: Camera[][] }> = {
  1: { name: 'Single', slotCameras: [['front']] },
  2: { name: 'Front + back inset', slotCameras: [['front'], ['back', 'leftRepeater']] },
  3: { name: 'Front + repeater insets', slotCameras: [['front'], ['leftRepeater'], ['rightRepeater']] },
  4: { name: 'Side by side', slotCameras: [['front'], ['back', 'leftRepeater']] },
  5: {
    name: 'Three across',
    slotCameras: [['front'], ['leftPillar', 'leftRepeater'], ['rightPillar', 'rightRepeater']],
  },
  6: { name: 'Front over three', slotCameras: [['front'], ['leftRepeater'], ['back'], ['rightRepeater']] },
  7: { name: 'Four grid', slotCameras: [['front'], ['back'], ['leftRepeater'], ['rightRepeater']] },
  8: {
    name: 'Six grid',
    slotCameras: [['front'], ['leftPillar'], ['rightPillar'], ['leftRepeater'], ['back'], ['rightRepeater']],
  },
  9: { name: 'Interior', slotCameras: [['front'], ['back']] },
};

export function getLayoutName(layoutId: LayoutId): string {
  return LAYOUTS[layoutId].name;
}

/** With one camera, every layout but Interior would equal Single. */
export function isLayoutAvailable(layoutId: LayoutId, cameraCount: number): boolean {
  return cameraCount > 1 || layoutId === LAYOUT.single || layoutId === LAYOUT.interior;
}

/**
 * Returns the camera of each slot. `chosenCameras` applies if the event has all of them. Otherwise a
 * slot whose preferred cameras are absent is left out, so that no slot is permanently empty.
 */
export function resolveSlotCameras(
  layoutId: LayoutId,
  chosenCameras: readonly Camera[] | null,
  eventCameras: readonly Camera[],
): readonly Camera[] {
  const { slotCameras } = LAYOUTS[layoutId];
  const isAvailable = (camera: Camera): boolean => eventCameras.includes(camera);
  if (chosenCameras?.every(isAvailable)) return [...new Set(chosenCameras)].slice(0, slotCameras.length);
  const cameras = slotCameras.flatMap((candidates) => candidates.find(isAvailable) ?? []);
  return cameras.length > 0 ? cameras : eventCameras.slice(0, 1);
}

/** Puts `camera` into the slot, and swaps it with that slot's camera if it is already visible. */
export function assignSlotCamera(cameras: readonly Camera[], slotIndex: number, camera: Camera): Camera[] {
  const replacedCamera = cameras[slotIndex] ?? camera;
  return cameras.map((current, index) => {
    if (index === slotIndex) return camera;
    return current === camera ? replacedCamera : current;
  });
}
