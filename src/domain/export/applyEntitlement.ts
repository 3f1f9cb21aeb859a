import { createAppWatermark } from '../edit/createProject';
import { getOverlayRect, isAppWatermark, setOverlayRect, type OverlayItem } from '../edit/overlayItem';
import type { Project } from '../edit/project';
import { constrainToUnitRect, createCenteredRect, getRectCenter } from '../math/rect';

export const PRO_OVERLAY_TYPES = ['infotainment', 'vehicleData'] as const;

export type ProOverlayType = (typeof PRO_OVERLAY_TYPES)[number];

/** Keeps the user's position and enlargement, but no reduction, distortion or transparency. */
function createRequiredWatermark(project: Project): OverlayItem {
  const defaultItem = createAppWatermark(project);
  const item = project.overlays.find(isAppWatermark) ?? defaultItem;
  const scale = Math.max(1, Math.min(item.w / defaultItem.w, item.h / defaultItem.h));
  const size = { width: defaultItem.w * scale, height: defaultItem.h * scale };
  const rect = constrainToUnitRect(createCenteredRect(getRectCenter(getOverlayRect(item)), size));
  return setOverlayRect(defaultItem, rect);
}

/**
 * Returns `project` as it may be exported, whatever it holds. A Pro export has no app watermark. A free one
 * has no Pro overlay and exactly one app watermark, which `createFrameComposer` draws above everything.
 */
export function applyEntitlement(project: Project, isPro: boolean): Project {
  const overlays = project.overlays.filter((item) => !isAppWatermark(item));
  if (isPro) return { ...project, overlays };
  const freeOverlays = overlays.filter(({ type }) => !PRO_OVERLAY_TYPES.some((proType) => proType === type));
  return { ...project, overlays: [...freeOverlays, createRequiredWatermark(project)] };
}

/** Returns the overlay types of `projects` that a free export leaves out. */
export function listProOverlayTypes(projects: readonly Project[]): ProOverlayType[] {
  return PRO_OVERLAY_TYPES.filter((proType) =>
    projects.some(({ overlays }) => overlays.some(({ type }) => type === proType)),
  );
}
