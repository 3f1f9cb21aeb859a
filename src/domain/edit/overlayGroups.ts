import { isTelemetryOverlayType, type OverlayItem } from './overlayItem';

/** In fractions of the frame: about one pixel. */
const TOUCH_TOLERANCE = 0.001;

function areJoined(first: OverlayItem, second: OverlayItem): boolean {
  return (
    isTelemetryOverlayType(first.type) &&
    isTelemetryOverlayType(second.type) &&
    Math.abs(first.y - second.y) < TOUCH_TOLERANCE &&
    Math.abs(first.h - second.h) < TOUCH_TOLERANCE &&
    first.x < second.x + second.w + TOUCH_TOLERANCE &&
    second.x < first.x + first.w + TOUCH_TOLERANCE
  );
}

export type OverlayGroup = [OverlayItem, ...OverlayItem[]];

/**
 * Telemetry items of one height that touch in a row form a cluster, which shares one background and
 * moves as one. Every other item is a group of its own. Groups are in the order of their first item.
 */
export function groupOverlays(items: readonly OverlayItem[]): OverlayGroup[] {
  const groups: OverlayGroup[] = [];
  const ungroupedItems = new Set(items);
  for (const firstItem of ungroupedItems) {
    const group: OverlayGroup = [firstItem];
    ungroupedItems.delete(firstItem);
    for (const member of group) {
      for (const item of ungroupedItems) {
        if (!areJoined(member, item)) continue;
        group.push(item);
        ungroupedItems.delete(item);
      }
    }
    groups.push(group);
  }
  return groups;
}
