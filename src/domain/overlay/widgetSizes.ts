import type { OverlayItem, OverlayType, TelemetryOverlayType } from '../edit/overlayItem';
import type { Rect, Size } from '../math/geometry';
import { measureText } from './measureText';

// Every size is in design points. A widget is scaled to its item's height and fills its item's width.

export const APP_WATERMARK_TEXT = 'Dashcam Video Viewer';

export const PILL = { height: 28, fontSize: 13, padding: 12, iconWidth: 20 } as const;
const MINIMAP_SIZE: Size = { width: 160, height: 160 };
const INFOTAINMENT_SIZE: Size = { width: 374, height: 230 };
export const VEHICLE_DATA_ROW_HEIGHT = 45;

export type ClusterVariant = 'full' | 'compact';

const CLUSTER_HEIGHTS: Record<ClusterVariant, number> = { full: 68, compact: 38 };

/** Added to both ends of a row of telemetry widgets by its background. */
export const CLUSTER_PADDING = 8;

/** `signals` is the width of both arrows, without the speed that stands between them. */
const CLUSTER_WIDTHS: Record<ClusterVariant, Record<TelemetryOverlayType, number>> = {
  full: { gear: 38, pedals: 76, signals: 60, speed: 73, steering: 36, gforce: 40, assist: 38 },
  compact: { gear: 21, pedals: 14, signals: 38, speed: 66, steering: 29, gforce: 28, assist: 26 },
};

export function getClusterVariant({ fields }: Pick<OverlayItem, 'fields'>): ClusterVariant {
  return fields.includes('caption') ? 'full' : 'compact';
}

export type ClusterLayout = Size & { rects: Partial<Record<TelemetryOverlayType, Rect>> };

/** Lays out `types` (in the order of `TELEMETRY_OVERLAY_TYPES`) in a row, with the speed inside `signals`. */
export function layOutCluster(
  types: readonly TelemetryOverlayType[],
  variant: ClusterVariant,
): ClusterLayout {
  const widths = CLUSTER_WIDTHS[variant];
  const height = CLUSTER_HEIGHTS[variant];
  const rects: ClusterLayout['rects'] = {};
  let x = 0;
  for (const type of types) {
    if (type === 'speed' && rects.signals) {
      rects.speed = { x: rects.signals.x + widths.signals / 2, y: 0, width: widths.speed, height };
      rects.signals.width += widths.speed;
    } else {
      rects[type] = { x, y: 0, width: widths[type], height };
    }
    x += widths[type];
  }
  return { width: x, height, rects };
}

export function getPillWidth(text: string, hasIcon: boolean): number {
  return Math.ceil(measureText(text, PILL.fontSize)) + 2 * PILL.padding + (hasIcon ? PILL.iconWidth : 0);
}

type SizedItem = Pick<OverlayItem, 'fields' | 'text'> & { type: OverlayType };

export function getWidgetSize(item: SizedItem): Size {
  const { type, fields, text } = item;
  switch (type) {
    case 'minimap':
      return MINIMAP_SIZE;
    case 'infotainment':
      return INFOTAINMENT_SIZE;
    case 'vehicleData':
      return { width: 1200, height: VEHICLE_DATA_ROW_HEIGHT };
    case 'timestamp':
      return fields.includes('date') ? { width: 180, height: 66 } : { width: 104, height: PILL.height };
    case 'versionBadge':
      return { width: 92, height: PILL.height };
    case 'annotation':
      return { width: 280, height: PILL.height };
    case 'handle':
    case 'watermark':
      return { width: getPillWidth(text ?? APP_WATERMARK_TEXT, text === undefined), height: PILL.height };
    default:
      return layOutCluster([type], getClusterVariant(item));
  }
}
