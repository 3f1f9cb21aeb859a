import type { Rect } from '../math/geometry';
import {
  constrainToUnitRect,
  createCenteredRect,
  getBoundingRect,
  getRectCenter,
  mapRect,
  normalizeRect,
  scaleRect,
} from '../math/rect';
import { getWidgetSize } from '../overlay/widgetSizes';
import { arrangeOverlays } from './arrangeOverlays';
import { createOverlayItem, getDefaultFields, getDefaultOverlayTypes } from './createProject';
import { insertSpeedIntoCluster, removeSpeedFromCluster } from './fitClusterToSpeed';
import { REFERENCE_FRAME_SIZES, type LayoutId, type Orientation } from './layout';
import { groupOverlays } from './overlayGroups';
import { getOverlayRect, MAX_OVERLAY_COUNT, setOverlayRect, type OverlayItem } from './overlayItem';
import type { Project } from './project';
import { extractStyle, type ProjectStyle } from './projectStyle';

function setOverlays(project: Project, overlays: OverlayItem[]): Project {
  return arrangeOverlays({ ...project, overlays });
}

/** Exchanges the default overlays of the old arrangement for those of the new one. The user's stay. */
function exchangeDefaultOverlays(
  project: Project,
  layoutId: LayoutId,
  orientation: Orientation,
): OverlayItem[] {
  const oldTypes = getDefaultOverlayTypes(project.layoutId, project.orientation);
  const newTypes = getDefaultOverlayTypes(layoutId, orientation);
  const keptItems = project.overlays.filter(
    ({ type, isAutoPositioned }) => !isAutoPositioned || !oldTypes.includes(type) || newTypes.includes(type),
  );
  const addedItems = newTypes
    .filter((type) => !oldTypes.includes(type) && !keptItems.some((item) => item.type === type))
    .map((type) => createOverlayItem(type, orientation));
  return [...keptItems, ...addedItems.slice(0, MAX_OVERLAY_COUNT - keptItems.length)];
}

export function setLayout(project: Project, layoutId: LayoutId): Project {
  if (layoutId === project.layoutId) return project;
  const overlays = exchangeDefaultOverlays(project, layoutId, project.orientation);
  return setOverlays({ ...project, layoutId, slotCameras: null }, overlays);
}

/** A group that the user has positioned keeps its center and its size in pixels. */
export function setOrientation(project: Project, orientation: Orientation): Project {
  if (orientation === project.orientation) return project;
  const overlays = groupOverlays(exchangeDefaultOverlays(project, project.layoutId, orientation)).flatMap(
    (group) => {
      const oldRect = getBoundingRect(group.map(getOverlayRect));
      const pixelRect = scaleRect(oldRect, REFERENCE_FRAME_SIZES[project.orientation]);
      const size = normalizeRect(pixelRect, REFERENCE_FRAME_SIZES[orientation]);
      const newRect = constrainToUnitRect(createCenteredRect(getRectCenter(oldRect), size));
      return group.map((item) => {
        if (!item.isAutoPositioned) return mapOverlay(item, oldRect, newRect);
        // Fields that the user chose stay, so that a city that was switched off does not return.
        const hasDefaultFields =
          item.fields.join() === getDefaultFields(item.type, project.orientation).join();
        return item.type === 'timestamp' && hasDefaultFields
          ? { ...item, fields: getDefaultFields(item.type, orientation) }
          : item;
      });
    },
  );
  return setOverlays(
    { ...project, orientation, areCameraLabelsShown: orientation === 'landscape' },
    overlays,
  );
}

/** The cluster and the stacks close the gaps that the hidden items leave. */
export function setSpeedAndLocationHidden(project: Project, isSpeedAndLocationHidden: boolean): Project {
  const changeCluster = isSpeedAndLocationHidden ? removeSpeedFromCluster : insertSpeedIntoCluster;
  return arrangeOverlays(changeCluster({ ...project, isSpeedAndLocationHidden }));
}

export function applyTemplate(project: Project, style: ProjectStyle): Project {
  return setSpeedAndLocationHidden({ ...project, ...extractStyle(style) }, project.isSpeedAndLocationHidden);
}

function mapOverlay(item: OverlayItem, sourceRect: Rect, targetRect: Rect): OverlayItem {
  return setOverlayRect(item, constrainToUnitRect(mapRect(getOverlayRect(item), sourceRect, targetRect)));
}

/** Moves and scales the items so that `sourceRect` becomes `targetRect`, both in fractions of the frame. */
export function transformOverlays(
  project: Project,
  ids: readonly string[],
  sourceRect: Rect,
  targetRect: Rect,
): Project {
  const constrainedRect = constrainToUnitRect(targetRect);
  const overlays = project.overlays.map((item) =>
    ids.includes(item.id)
      ? { ...mapOverlay(item, sourceRect, constrainedRect), isAutoPositioned: false }
      : item,
  );
  return setOverlays(project, overlays);
}

export function addOverlay(project: Project, item: OverlayItem): Project {
  return project.overlays.length < MAX_OVERLAY_COUNT
    ? setOverlays(project, [...project.overlays, item])
    : project;
}

export function removeOverlays(project: Project, ids: readonly string[]): Project {
  return setOverlays(
    project,
    project.overlays.filter(({ id }) => !ids.includes(id)),
  );
}

export function setOverlayOpacity(project: Project, ids: readonly string[], opacity: number): Project {
  return {
    ...project,
    overlays: project.overlays.map((item) => (ids.includes(item.id) ? { ...item, opacity } : item)),
  };
}

/** The item keeps its scale and its center, and takes the size that its new content needs. */
export function setOverlayContent(
  project: Project,
  id: string,
  content: Partial<Pick<OverlayItem, 'fields' | 'text'>>,
): Project {
  const overlays = project.overlays.map((item) => {
    if (item.id !== id) return item;
    const changedItem = { ...item, ...content };
    const oldSize = getWidgetSize(item);
    const newSize = getWidgetSize(changedItem);
    const size = {
      width: (item.w * newSize.width) / oldSize.width,
      height: (item.h * newSize.height) / oldSize.height,
    };
    return setOverlayRect(
      changedItem,
      constrainToUnitRect(createCenteredRect(getRectCenter(getOverlayRect(item)), size)),
    );
  });
  return setOverlays(project, overlays);
}
