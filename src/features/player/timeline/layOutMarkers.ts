/** `x` is the marker's time on the timeline. `inset` is the distance from the chip's left edge to it. */
export type MarkerRequest = { x: number; inset: number; width: number };

export type MarkerPlacement = { left: number; width: number };

export const MARKER_ICON_WIDTH = 20;

const MARKER_GAP = 3;
const MAX_DISPLACEMENT = 2 * (MARKER_ICON_WIDTH + MARKER_GAP);
/** A narrower label would show less than a word. */
const MIN_LABELED_WIDTH = 52;

/**
 * Returns one placement for each marker, which must be ordered by `x`. A chip is shortened, down to its icon,
 * to end before the next one, and is pushed along by the previous one, so that every marker can be tapped.
 */
export function layOutMarkers(markers: readonly MarkerRequest[], laneWidth: number): MarkerPlacement[] {
  let freeLeft = 0;
  return markers.map(({ x, inset, width }, index) => {
    const nextMarker = markers[index + 1];
    const maxRight = nextMarker
      ? Math.min(nextMarker.x - nextMarker.inset, laneWidth - MARKER_ICON_WIDTH) - MARKER_GAP
      : laneWidth;
    // More than three markers at one time overlap, so that the offset from their time stays small.
    const minLeft = Math.min(freeLeft, x + MAX_DISPLACEMENT, laneWidth - MARKER_ICON_WIDTH);
    const left = Math.max(nextMarker ? x - inset : Math.min(x - inset, laneWidth - width), minLeft);
    const availableWidth = maxRight - left;
    const placedWidth =
      availableWidth >= Math.min(width, MIN_LABELED_WIDTH)
        ? Math.min(width, availableWidth)
        : MARKER_ICON_WIDTH;
    const placedLeft = Math.min(left, laneWidth - placedWidth);
    freeLeft = placedLeft + placedWidth + MARKER_GAP;
    return { left: placedLeft, width: placedWidth };
  });
}
