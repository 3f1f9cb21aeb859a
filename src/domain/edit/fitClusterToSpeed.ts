import {
  constrainToUnitRect,
  createCenteredRect,
  getBoundingRect,
  getRectCenter,
  mapRect,
} from '../math/rect';
import { getClusterVariant, layOutCluster } from '../overlay/widgetSizes';
import { REFERENCE_FRAME_SIZES } from './layout';
import { groupOverlays, type OverlayGroup } from './overlayGroups';
import {
  getOverlayRect,
  isTelemetryOverlayType,
  setOverlayRect,
  TELEMETRY_OVERLAY_TYPES,
  type OverlayItem,
} from './overlayItem';
import type { Project } from './project';

/** Lays out `items` as one cluster with the center, height and variant of `group`. */
function replaceCluster(project: Project, group: OverlayGroup, items: readonly OverlayItem[]): Project {
  const frameSize = REFERENCE_FRAME_SIZES[project.orientation];
  const types = TELEMETRY_OVERLAY_TYPES.filter((type) => items.some((item) => item.type === type));
  const cluster = layOutCluster(types, getClusterVariant(group[0]));
  const oldRect = getBoundingRect(group.map(getOverlayRect));
  const width = (oldRect.height * frameSize.height * cluster.width) / (cluster.height * frameSize.width);
  const rect = constrainToUnitRect(createCenteredRect(getRectCenter(oldRect), { ...oldRect, width }));
  const overlays = project.overlays.map((item) => {
    const widgetRect = items.includes(item) && isTelemetryOverlayType(item.type) && cluster.rects[item.type];
    if (!widgetRect) return item;
    const itemRect = constrainToUnitRect(mapRect(widgetRect, { ...cluster, x: 0, y: 0 }, rect));
    return { ...setOverlayRect(item, itemRect), fields: group[0].fields, isAutoPositioned: false };
  });
  return { ...project, overlays };
}

function findMovedClusters({ overlays }: Project): OverlayGroup[] {
  const items = overlays.filter(
    ({ type, isAutoPositioned }) => isTelemetryOverlayType(type) && !isAutoPositioned,
  );
  return groupOverlays(items).filter((group) => group.length > 1);
}

/** Closes the gap of the hidden speed in a cluster that the user has moved. The speed loses its position. */
export function removeSpeedFromCluster(project: Project): Project {
  const group = findMovedClusters(project).find((items) => items.some(({ type }) => type === 'speed'));
  if (!group) return project;
  const changedProject = replaceCluster(
    project,
    group,
    group.filter(({ type }) => type !== 'speed'),
  );
  const overlays = changedProject.overlays.map((item) =>
    item.type === 'speed' ? { ...item, isAutoPositioned: true } : item,
  );
  return { ...changedProject, overlays };
}

/** Puts a speed without a position into the cluster that the user has moved, unless an unmoved one exists. */
export function insertSpeedIntoCluster(project: Project): Project {
  const [group] = findMovedClusters(project);
  const [item, ...otherItems] = project.overlays.filter(
    ({ type, isAutoPositioned }) => isTelemetryOverlayType(type) && isAutoPositioned,
  );
  if (!group || item?.type !== 'speed' || otherItems.length > 0) return project;
  return replaceCluster(project, group, [...group, item]);
}
