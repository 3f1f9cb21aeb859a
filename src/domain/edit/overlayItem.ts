import { z } from 'zod';
import type { Rect } from '../math/geometry';

/** In their order within the cluster. */
export const TELEMETRY_OVERLAY_TYPES = [
  'gear',
  'pedals',
  'signals',
  'speed',
  'steering',
  'gforce',
  'assist',
] as const;

export const COMPACT_CLUSTER_TYPES = ['gear', 'pedals', 'signals', 'speed', 'steering'] as const;

export const OVERLAY_TYPES = [
  ...TELEMETRY_OVERLAY_TYPES,
  'versionBadge',
  'minimap',
  'timestamp',
  'annotation',
  'handle',
  'watermark',
  'infotainment',
  'vehicleData',
] as const;

export const VEHICLE_DATA_FIELDS = [
  'battery',
  'range',
  'power',
  'temperature',
  'odometer',
  'version',
] as const;

export const MIN_OVERLAY_OPACITY = 0.1;
export const MAX_OVERLAY_TEXT_LENGTH = 60;
export const MAX_OVERLAY_COUNT = 40;

export const fractionSchema = z.number().min(0).max(1);

/** `x`, `y`, `w` and `h` are fractions of the output frame. */
export const overlayItemSchema = z.object({
  id: z.string(),
  type: z.enum(OVERLAY_TYPES),
  x: fractionSchema,
  y: fractionSchema,
  w: fractionSchema.positive(),
  h: fractionSchema.positive(),
  /** True until the user moves or resizes the item. `arrangeOverlays` positions such items. */
  isAutoPositioned: z.boolean(),
  opacity: z.number().min(MIN_OVERLAY_OPACITY).max(1),
  /** The optional parts that are drawn: `caption` of a telemetry item, `date` and `location` of a timestamp. */
  fields: z.array(z.enum([...VEHICLE_DATA_FIELDS, 'caption', 'date', 'location'])),
  /** Of a handle or the user's own watermark. A watermark without `text` is the app's. */
  text: z.string().max(MAX_OVERLAY_TEXT_LENGTH).optional(),
});

export type OverlayItem = z.infer<typeof overlayItemSchema>;
export type OverlayType = OverlayItem['type'];
export type OverlayField = OverlayItem['fields'][number];
export type TelemetryOverlayType = (typeof TELEMETRY_OVERLAY_TYPES)[number];
export type VehicleDataField = (typeof VEHICLE_DATA_FIELDS)[number];

export function isTelemetryOverlayType(type: OverlayType): type is TelemetryOverlayType {
  return (TELEMETRY_OVERLAY_TYPES as readonly OverlayType[]).includes(type);
}

export function showsOnlySpeedOrLocation(type: OverlayType): boolean {
  return type === 'speed' || type === 'minimap';
}

export function isAppWatermark(item: OverlayItem): boolean {
  return item.type === 'watermark' && item.text === undefined;
}

export function getOverlayRect({ x, y, w, h }: OverlayItem): Rect {
  return { x, y, width: w, height: h };
}

export function setOverlayRect(item: OverlayItem, { x, y, width, height }: Rect): OverlayItem {
  return { ...item, x, y, w: width, h: height };
}
