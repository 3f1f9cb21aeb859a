import type { Rect, Size } from '../../../domain/math/geometry';
import type { Camera } from '../../../domain/recording/camera';
import { spacing } from '../../../ui/tokens';
import { getThreeTileRow, getTileGrid, type TileGrid } from './cameraSlots';
import { splitIntoGrid } from './rectSplits';

export type LayoutClass = 'portrait' | 'landscape' | 'wide';

export type PlayerLayoutInput = {
  size: Size;
  insets: { top: number; right: number; bottom: number; left: number };
  carCameras: readonly Camera[];
  mainCamera: Camera;
  /** Width divided by height of the footage. */
  aspectRatio: number;
  hasTelemetry: boolean;
  areOverlaysShown: boolean;
  isMapOpen: boolean;
  isAnalysisOpen: boolean;
  isDirecting: boolean;
  isFullscreen: boolean;
};

export type Tile = { camera: Camera; rect: Rect };

/**
 * Every part has an absolute rectangle under one parent, so a rotation or a mode change moves the mounted
 * video views and never remounts them. An absent part is not shown.
 */
export type PlayerLayout = {
  main: Rect;
  tiles: Tile[];
  transport: Rect;
  header?: Rect;
  /** The toolbar, or the director's buttons. */
  toolbar?: Rect;
  timeline?: Rect;
  map?: Rect;
  analysis?: Rect;
  directorHint?: Rect;
  /** The full cluster, or the line that says there is no telemetry. */
  telemetryRow?: Rect;
  /** The part of `main` that badges use: inside the safe area and clear of the controls. */
  mainOverlay: Rect;
  /** The cluster on the main video, where there is no `telemetryRow`. */
  clusterVariant: 'full' | 'compact';
  /** The outline of the main video and its tiles, if its corners are rounded. */
  roundedFrame?: Rect;
  /** Darkens the picture behind the controls. */
  scrim?: Rect;
};

export const HEIGHTS = {
  header: 48,
  toolbar: 56,
  transport: 60,
  timeline: 84,
  timelineWithoutCurve: 64,
  compactTimeline: 52,
  directorTimeline: 114,
  compactDirectorTimeline: 64,
  directorHint: 34,
  cluster: 68,
  telemetryNotice: 28,
} as const;

/** Tile height divided by width. */
export const TILE_SHAPE = { flattest: 0.45, preferred: 0.6, tallest: 0.8 } as const;

/** A touch target, with the gaps around it. */
const MIN_TILE_ROW_HEIGHT = 52;
const MIN_WIDE_SIZE: Size = { width: 780, height: 560 };
const MIN_LANDSCAPE_WIDTH = 560;
const MIN_SINGLE_COLUMN_HEIGHT = 640;

export function getLayoutClass({ width, height }: Size): LayoutClass {
  if (width < height * 0.9 || width < MIN_LANDSCAPE_WIDTH) return 'portrait';
  if (width >= MIN_WIDE_SIZE.width && height >= MIN_WIDE_SIZE.height) return 'wide';
  // Two panes would leave most of a nearly square window empty.
  return height >= MIN_SINGLE_COLUMN_HEIGHT ? 'portrait' : 'landscape';
}

export function getSafeArea({ size, insets }: PlayerLayoutInput): Rect {
  return {
    x: insets.left,
    y: insets.top,
    width: size.width - insets.left - insets.right,
    height: size.height - insets.top - Math.max(insets.bottom, 4),
  };
}

export function getTimelineHeight({ isDirecting, hasTelemetry }: PlayerLayoutInput): number {
  if (isDirecting) return HEIGHTS.directorTimeline;
  return hasTelemetry ? HEIGHTS.timeline : HEIGHTS.timelineWithoutCurve;
}

/** Returns 0 if there is no such row. */
export function getTelemetryRowHeight({
  areOverlaysShown,
  isDirecting,
  hasTelemetry,
}: PlayerLayoutInput): number {
  if (!areOverlaysShown || isDirecting) return 0;
  return hasTelemetry ? HEIGHTS.cluster : HEIGHTS.telemetryNotice;
}

/** Returns the height of the grid at `width`, with tiles of `tileShape`. Two columns are as high as three. */
export function getGridHeight({ cameras, columnCount }: TileGrid, width: number, tileShape: number): number {
  const rowHeight = Math.max((width / Math.max(columnCount, 3)) * tileShape, MIN_TILE_ROW_HEIGHT);
  return Math.ceil(cameras.length / columnCount) * rowHeight;
}

/** Returns the grid for `area`, which the main video and the tiles under it share. */
export function chooseTileGrid(input: PlayerLayoutInput, area: Size): TileGrid {
  const grid = getTileGrid(input.carCameras);
  const neededHeight = area.width / input.aspectRatio + getGridHeight(grid, area.width, TILE_SHAPE.preferred);
  // Director mode needs a tile for every camera.
  const isRowBetter = grid.cameras.length === 4 && !input.isDirecting && neededHeight > area.height;
  return isRowBetter ? getThreeTileRow(input.mainCamera) : grid;
}

export function layOutTiles({ cameras, columnCount }: TileGrid, area: Rect, isDirecting: boolean): Tile[] {
  const rects = splitIntoGrid(area, cameras.length, columnCount, isDirecting ? spacing.panel : spacing.video);
  return cameras.map((camera, index) => ({ camera, rect: rects[index] as Rect }));
}
