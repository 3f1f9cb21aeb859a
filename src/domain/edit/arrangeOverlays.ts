import type { Rect, Size } from '../math/geometry';
import { constrainToUnitRect, mapRect, normalizeRect, scaleRect } from '../math/rect';
import { getWidgetSize, layOutCluster, VEHICLE_DATA_ROW_HEIGHT } from '../overlay/widgetSizes';
import { LAYOUT, REFERENCE_FRAME_SIZES, type Orientation } from './layout';
import {
  isAppWatermark,
  isTelemetryOverlayType,
  setOverlayRect,
  TELEMETRY_OVERLAY_TYPES,
  type OverlayItem,
  type OverlayType,
} from './overlayItem';
import type { ProjectStyle } from './projectStyle';
import { getSlotRects } from './slotRects';

/** The output frame in design points. */
export const DESIGN_FRAME_SIZES: Record<Orientation, Size> = {
  landscape: { width: 1200, height: 675 },
  portrait: { width: 315, height: 560 },
};

export const MARGINS: Record<Orientation, number> = { landscape: 20, portrait: 12 };
const STACK_GAP = 8;
const PORTRAIT_TOP = 60;
const PORTRAIT_CLUSTER_SCALE = 1.15;
const CAMERA_LABEL_CLEARANCE = 30;

type Anchor = `${'top' | 'bottom'}${'Left' | 'Center' | 'Right'}`;

const ANCHORS: Record<Orientation, Partial<Record<OverlayType, Anchor>>> = {
  landscape: {
    timestamp: 'topLeft',
    versionBadge: 'topLeft',
    minimap: 'topRight',
    handle: 'bottomLeft',
    watermark: 'bottomRight',
    infotainment: 'bottomLeft',
  },
  portrait: {
    timestamp: 'bottomRight',
    versionBadge: 'bottomLeft',
    minimap: 'bottomRight',
    handle: 'bottomLeft',
    watermark: 'bottomLeft',
    infotainment: 'bottomLeft',
  },
};

const INTERIOR_ANCHORS: Record<Orientation, Partial<Record<OverlayType, Anchor>>> = {
  landscape: { timestamp: 'bottomRight', handle: 'bottomRight' },
  portrait: {},
};

const INTERIOR_SCREEN_RECTS: Record<Orientation, Rect> = {
  landscape: { x: 538, y: 430, width: 374, height: 230 },
  portrait: { x: 152, y: 440, width: 156, height: 96 },
};

const PORTRAIT_SCALES: Partial<Record<OverlayType, number>> = {
  minimap: 0.55,
  infotainment: 0.48,
  timestamp: 0.9,
};

/** Positions the items that the user has not moved. Items at the same anchor are stacked. */
export function arrangeOverlays<Style extends ProjectStyle>(style: Style): Style {
  const { orientation, layoutId } = style;
  const frameSize = DESIGN_FRAME_SIZES[orientation];
  const isPortrait = orientation === 'portrait';
  const isInterior = layoutId === LAYOUT.interior;
  const portraitEdgeAnchor = isInterior ? 'topCenter' : 'bottomCenter';
  const items = style.overlays.filter((item) => item.isAutoPositioned);
  const stripRect = getVehicleDataRect(orientation);
  const frameBottom =
    !isPortrait && items.some(({ type }) => type === 'vehicleData') ? stripRect.y : frameSize.height;
  const nextYByAnchor = getAnchorPositions(style, frameBottom);

  function stackRect(anchor: Anchor, { width, height }: Size, scale = 1): Rect {
    const rect = {
      x: MARGINS[orientation],
      y: nextYByAnchor[anchor],
      width: width * scale,
      height: height * scale,
    };
    if (anchor.endsWith('Center')) rect.x = (frameSize.width - rect.width) / 2;
    if (anchor.endsWith('Right')) rect.x = frameSize.width - rect.width - rect.x;
    const isTop = anchor.startsWith('top');
    nextYByAnchor[anchor] += (isTop ? 1 : -1) * (rect.height + STACK_GAP);
    return isTop ? rect : { ...rect, y: rect.y - rect.height };
  }

  const clusterTypes = TELEMETRY_OVERLAY_TYPES.filter((type) => items.some((item) => item.type === type));
  const cluster = layOutCluster(clusterTypes, isPortrait ? 'compact' : 'full');
  const clusterRect =
    clusterTypes.length > 0 ? stackRect('topCenter', cluster, isPortrait ? PORTRAIT_CLUSTER_SCALE : 1) : null;

  function getItemRect(item: OverlayItem): Rect {
    const { type } = item;
    const widgetRect = isTelemetryOverlayType(type) && cluster.rects[type];
    if (widgetRect && clusterRect) return mapRect(widgetRect, { ...cluster, x: 0, y: 0 }, clusterRect);
    if (type === 'vehicleData') return isPortrait ? stackRect(portraitEdgeAnchor, stripRect) : stripRect;
    if (type === 'infotainment' && isInterior) {
      const screenRect = INTERIOR_SCREEN_RECTS[orientation];
      return { ...screenRect, y: screenRect.y + frameBottom - frameSize.height };
    }
    if (isPortrait && isAppWatermark(item)) {
      return stackRect(portraitEdgeAnchor, getWidgetSize(item), 0.9);
    }
    const anchor = (isInterior && INTERIOR_ANCHORS[orientation][type]) || ANCHORS[orientation][type];
    return stackRect(
      anchor ?? 'topCenter',
      getWidgetSize(item),
      isPortrait ? (PORTRAIT_SCALES[type] ?? 0.9) : 1,
    );
  }

  // An annotation grows downwards, so it is last in its stack. The app's watermark is last, so that
  // removing it leaves no gap.
  const getStackOrder = (item: OverlayItem): number =>
    item.type === 'annotation' ? 2 : Number(isAppWatermark(item));
  const arrangedItems = new Map<OverlayItem, OverlayItem>();
  for (const item of [...items].sort((first, second) => getStackOrder(first) - getStackOrder(second))) {
    const arrangedItem = setOverlayRect(
      item,
      constrainToUnitRect(normalizeRect(getItemRect(item), frameSize)),
    );
    if (isTelemetryOverlayType(item.type)) arrangedItem.fields = isPortrait ? [] : ['caption'];
    arrangedItems.set(item, arrangedItem);
  }
  return { ...style, overlays: style.overlays.map((item) => arrangedItems.get(item) ?? item) };
}

function getVehicleDataRect(orientation: Orientation): Rect {
  const { width, height } = DESIGN_FRAME_SIZES[orientation];
  return orientation === 'landscape'
    ? { x: 0, y: height - VEHICLE_DATA_ROW_HEIGHT, width, height: VEHICLE_DATA_ROW_HEIGHT }
    : { x: 0, y: 0, width: width - 2 * MARGINS.portrait, height: VEHICLE_DATA_ROW_HEIGHT };
}

/** Returns the first free y of each anchor: clear of insets, camera labels and the row of small cameras. */
function getAnchorPositions(style: ProjectStyle, frameBottom: number): Record<Anchor, number> {
  const { layoutId, orientation, areCameraLabelsShown } = style;
  const isPortrait = orientation === 'portrait';
  const margin = MARGINS[orientation];
  const scale = DESIGN_FRAME_SIZES[orientation].width / REFERENCE_FRAME_SIZES[orientation].width;
  const secondSlot = getSlotRects(
    layoutId,
    orientation,
    layoutId === LAYOUT.frontOverThree ? 4 : 2,
  )[1] as Rect;
  const { y: slotTop, height: slotHeight } = scaleRect(secondSlot, { width: scale, height: scale });

  let top = isPortrait ? PORTRAIT_TOP : margin;
  let bottom = frameBottom - margin;
  if (layoutId === LAYOUT.frontOverThree || layoutId === LAYOUT.repeaterInsets) bottom = slotTop - margin;
  else if (layoutId === LAYOUT.backInset && isPortrait) bottom = slotTop - margin;
  else if (layoutId === LAYOUT.interior) bottom = isPortrait ? 384 : bottom;
  else if (isPortrait) bottom = 440;
  else if (areCameraLabelsShown && layoutId >= LAYOUT.sideBySide) bottom -= CAMERA_LABEL_CLEARANCE;

  const belowSlot = slotTop + slotHeight + margin;
  if (layoutId === LAYOUT.interior && isPortrait) top = belowSlot;
  return {
    topLeft: top,
    topCenter: layoutId === LAYOUT.interior ? belowSlot : top,
    topRight: layoutId === LAYOUT.backInset ? belowSlot : top,
    bottomLeft: bottom,
    bottomCenter: frameBottom - margin - (areCameraLabelsShown ? CAMERA_LABEL_CLEARANCE : 0),
    bottomRight: bottom,
  };
}
