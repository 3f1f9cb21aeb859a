import type { Rect, Size } from '../math/geometry';
import { constrainToUnitRect, mapRect, normalizeRect } from '../math/rect';
import { getWidgetSize, layOutCluster, VEHICLE_DATA_ROW_HEIGHT } from '../overlay/widgetSizes';
import { LAYOUT, type Orientation } from './layout';
import {
  DESIGN_FRAME_SIZES,
  getAnchor,
  getAnchorPositions,
  getHorizontalLimits,
  STACK_GAP,
  type Anchor,
} from './overlayAnchors';
import {
  isAppWatermark,
  isTelemetryOverlayType,
  setOverlayRect,
  showsOnlySpeedOrLocation,
  TELEMETRY_OVERLAY_TYPES,
  type OverlayItem,
  type OverlayType,
} from './overlayItem';
import type { ProjectStyle } from './projectStyle';

/** In design points. */
const INTERIOR_SCREEN_RECTS: Record<Orientation, Rect> = {
  landscape: { x: 538, y: 430, width: 374, height: 230 },
  portrait: { x: 152, y: 440, width: 156, height: 96 },
};

const PORTRAIT_CLUSTER_SCALE = 1.15;
const PORTRAIT_TEXT_SCALE = 0.9;
const PORTRAIT_SCALES: Partial<Record<OverlayType, number>> = { minimap: 0.55, infotainment: 0.43 };

/** An annotation grows downwards, and Pro removes the app's watermark, so both end their stacks. */
function getStackOrder(item: OverlayItem): number {
  return item.type === 'annotation' ? 2 : Number(isAppWatermark(item));
}

/** Positions the items that the user has not moved. Items at the same anchor are stacked. */
export function arrangeOverlays<Style extends ProjectStyle & { isSpeedAndLocationHidden?: boolean }>(
  style: Style,
): Style {
  const { orientation, layoutId } = style;
  const frameSize = DESIGN_FRAME_SIZES[orientation];
  const { left, right } = getHorizontalLimits(orientation);
  const isPortrait = orientation === 'portrait';
  const items = style.overlays
    .filter(
      ({ type, isAutoPositioned }) =>
        isAutoPositioned && !(style.isSpeedAndLocationHidden && showsOnlySpeedOrLocation(type)),
    )
    .sort((first, second) => getStackOrder(first) - getStackOrder(second));
  const hasVehicleData = items.some(({ type }) => type === 'vehicleData');
  const nextYByAnchor = getAnchorPositions(style, hasVehicleData);

  function appendToStack(anchor: Anchor, size: Size, scale = 1): Rect {
    const width = size.width * scale;
    const height = size.height * scale;
    const isTop = anchor.startsWith('top');
    const y = nextYByAnchor[anchor] - (isTop ? 0 : height);
    nextYByAnchor[anchor] += (isTop ? 1 : -1) * (height + STACK_GAP);
    if (anchor.endsWith('Left')) return { x: left, y, width, height };
    const centeredX = anchor.endsWith('Center') ? (frameSize.width - width) / 2 : Infinity;
    return { x: Math.min(centeredX, right - width), y, width, height };
  }

  const clusterTypes = TELEMETRY_OVERLAY_TYPES.filter((type) => items.some((item) => item.type === type));
  const cluster = layOutCluster(clusterTypes, isPortrait ? 'compact' : 'full');
  const clusterRect =
    clusterTypes.length > 0 && appendToStack('topCenter', cluster, isPortrait ? PORTRAIT_CLUSTER_SCALE : 1);

  function allocateRect(item: OverlayItem): Rect {
    const { type } = item;
    const widgetRect = isTelemetryOverlayType(type) && cluster.rects[type];
    if (widgetRect && clusterRect) return mapRect(widgetRect, { ...cluster, x: 0, y: 0 }, clusterRect);
    const anchor = getAnchor(style, type === 'watermark' && !isAppWatermark(item) ? 'handle' : type);
    if (type === 'vehicleData') {
      const height = VEHICLE_DATA_ROW_HEIGHT;
      return isPortrait
        ? appendToStack(anchor, { width: right - left, height })
        : { x: 0, y: frameSize.height - height, width: frameSize.width, height };
    }
    if (type === 'infotainment' && layoutId === LAYOUT.interior) {
      const screenRect = INTERIOR_SCREEN_RECTS[orientation];
      return {
        ...screenRect,
        y: screenRect.y - (hasVehicleData && !isPortrait ? VEHICLE_DATA_ROW_HEIGHT : 0),
      };
    }
    return appendToStack(
      anchor,
      getWidgetSize(item),
      isPortrait ? (PORTRAIT_SCALES[type] ?? PORTRAIT_TEXT_SCALE) : 1,
    );
  }

  const arrangedItems = new Map<OverlayItem, OverlayItem>();
  for (const item of items) {
    const arrangedItem = setOverlayRect(
      item,
      constrainToUnitRect(normalizeRect(allocateRect(item), frameSize)),
    );
    if (isTelemetryOverlayType(item.type)) arrangedItem.fields = isPortrait ? [] : ['caption'];
    arrangedItems.set(item, arrangedItem);
  }
  return { ...style, overlays: style.overlays.map((item) => arrangedItems.get(item) ?? item) };
}
