import { z } from 'zod';
import { CAMERAS, cameraSchema } from '../recording/camera';
import { layoutIdSchema, orientationSchema } from './layout';
import { MAX_OVERLAY_COUNT, overlayItemSchema } from './overlayItem';

/** The part of a project that is independent of its footage, and so can be a template. */
export const projectStyleSchema = z.object({
  layoutId: layoutIdSchema,
  orientation: orientationSchema,
  /** By slot index. Null selects the layout's own cameras. */
  slotCameras: z.array(cameraSchema).min(1).max(CAMERAS.length).nullable(),
  areCameraLabelsShown: z.boolean(),
  /** Drawn in index order. */
  overlays: z.array(overlayItemSchema).max(MAX_OVERLAY_COUNT),
});

export type ProjectStyle = z.infer<typeof projectStyleSchema>;

export function extractStyle(source: ProjectStyle): ProjectStyle {
  const { layoutId, orientation, slotCameras, areCameraLabelsShown, overlays } = source;
  return { layoutId, orientation, slotCameras, areCameraLabelsShown, overlays };
}
