import type { Rect, Size } from '../math/geometry';
import { VEHICLE_DATA_ROW_HEIGHT } from '../overlay/widgetSizes';
import { LAYOUT, type LayoutId, type Orientation } from './layout';
import type { OverlayType } from './overlayItem';
import type { ProjectStyle } from './projectStyle';
import { getSlotRects, hasInsetSlots } from './slotRects';

// Distances are in design points.

export const DESIGN_FRAME_SIZES: Record<Orientation, Size> = {
  landscape: { width: 1200, height: 675 },
  portrait: { width: 315, height: 560 },
};

export const MARGINS: Record<Orientation, number> = { landscape: 20, portrait: 12 };

/**
 * Fractions of the frame. In portrait it leaves out an estimate of the header, caption and button column
 * of vertical video apps. In landscape it is the title-safe area.
 */
export const SAFE_AREAS: Record<Orientation, Rect> = {
  portrait: { x: 0.04, y: 0.1, width: 0.82, height: 0.69 },
  landscape: { x: 0.05, y: 0.05, width: 0.9, height: 0.9 },
};

export const STACK_GAP = 8;

const CAMERA_LABEL_CLEARANCE = 30;
const PORTRAIT_WATERMARK_CLEARANCE = 34;

/** Inside the safe area of vertical video apps, and above the dashboard of the interior. */
const PORTRAIT_LIMITS = { top: 60, bottom: 440, interiorBottom: 384 };

/** The top of the safe area is the horizon of a grid's first row, so the cluster lies on the road below it. */
const PORTRAIT_GRID_TOPS: Partial<Record<LayoutId, number>> = {
  [LAYOUT.threeAcross]: 138,
  [LAYOUT.fourGrid]: 161,
  [LAYOUT.sixGrid]: 119,
};

export type Anchor = `${'top' | 'bottom'}${'Left' | 'Center' | 'Right'}`;

/** `watermark` is the app's; the user's own is anchored like a handle. Other types are at `topCenter`. */
type Anchors = Partial<Record<OverlayType, Anchor>>;

const ANCHORS: Record<Orientation, Anchors> = {
  landscape: {
    timestamp: 'topLeft',
    versionBadge: 'topLeft',
    minimap: 'topRight',
    handle: 'bottomLeft',
    infotainment: 'bottomLeft',
    watermark: 'bottomRight',
  },
  portrait: {
    timestamp: 'bottomRight',
    versionBadge: 'bottomLeft',
    minimap: 'bottomRight',
    handle: 'bottomLeft',
    infotainment: 'bottomLeft',
    vehicleData: 'bottomCenter',
    watermark: 'bottomCenter',
  },
};

const LAYOUT_ANCHORS: Record<Orientation, Partial<Record<LayoutId, Anchors>>> = {
  landscape: {
    [LAYOUT.repeaterInsets]: { handle: 'bottomCenter', watermark: 'bottomCenter' },
    [LAYOUT.interior]: { timestamp: 'bottomRight', handle: 'bottomRight' },
  },
  portrait: { [LAYOUT.interior]: { vehicleData: 'topCenter', watermark: 'topCenter' } },
};

export function getAnchor({ layoutId, orientation }: ProjectStyle, type: OverlayType): Anchor {
  return LAYOUT_ANCHORS[orientation][layoutId]?.[type] ?? ANCHORS[orientation][type] ?? 'topCenter';
}

function createPositions(top: number, bottom: number): Record<Anchor, number> {
  return {
    topLeft: top,
    topCenter: top,
    topRight: top,
    bottomLeft: bottom,
    bottomCenter: bottom,
    bottomRight: bottom,
  };
}

/** In portrait, overlays stay clear of the button column of vertical video apps. */
export function getHorizontalLimits(orientation: Orientation): { left: number; right: number } {
  const { width } = DESIGN_FRAME_SIZES[orientation];
  if (orientation === 'landscape') return { left: MARGINS.landscape, right: width - MARGINS.landscape };
  const safeArea = SAFE_AREAS.portrait;
  return { left: safeArea.x * width, right: (safeArea.x + safeArea.width) * width };
}

/** Returns the first free y of each anchor: clear of insets, camera labels and the row of small cameras. */
export function getAnchorPositions(style: ProjectStyle, hasVehicleData: boolean): Record<Anchor, number> {
  const { layoutId, orientation, areCameraLabelsShown } = style;
  const frameSize = DESIGN_FRAME_SIZES[orientation];
  const margin = MARGINS[orientation];
  const slotCount = layoutId === LAYOUT.frontOverThree ? 4 : 2;
  const secondSlot = getSlotRects(layoutId, orientation, slotCount, frameSize)[1] as Rect;
  const aboveSlot = secondSlot.y - margin;
  const belowSlot = secondSlot.y + secondSlot.height + margin;
  const labelClearance = areCameraLabelsShown ? CAMERA_LABEL_CLEARANCE : 0;
  const stripHeight = hasVehicleData ? VEHICLE_DATA_ROW_HEIGHT : 0;

  if (orientation === 'landscape') {
    const positions = createPositions(margin, frameSize.height - stripHeight - margin);
    switch (layoutId) {
      case LAYOUT.single:
        return positions;
      case LAYOUT.backInset:
        return { ...positions, topRight: belowSlot };
      case LAYOUT.repeaterInsets:
      case LAYOUT.frontOverThree:
        return { ...positions, bottomLeft: aboveSlot, bottomRight: aboveSlot };
      case LAYOUT.interior:
        return { ...positions, topCenter: belowSlot };
      default:
        return { ...positions, bottomLeft: positions.bottomLeft - labelClearance };
    }
  }

  if (layoutId === LAYOUT.interior) return createPositions(belowSlot, PORTRAIT_LIMITS.interiorBottom);
  const bottomCenter = hasInsetSlots(layoutId) ? aboveSlot : PORTRAIT_LIMITS.bottom;
  const stackHeight = PORTRAIT_WATERMARK_CLEARANCE + (hasVehicleData ? stripHeight + STACK_GAP : 0);
  const bottom = Math.min(
    bottomCenter - stackHeight,
    layoutId === LAYOUT.frontOverThree ? aboveSlot : Infinity,
  );
  // Vehicle data raises the lower stacks, which then need the room below the first row.
  const top = (!hasVehicleData && PORTRAIT_GRID_TOPS[layoutId]) || PORTRAIT_LIMITS.top;
  return { ...createPositions(top, bottom), bottomCenter };
}
