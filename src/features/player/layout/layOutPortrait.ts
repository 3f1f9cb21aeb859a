import type { Rect } from '../../../domain/math/geometry';
import { spacing } from '../../../ui/tokens';
import { getTileGrid, type TileGrid } from './cameraSlots';
import {
  getGridHeight,
  getSafeArea,
  getTelemetryRowHeight,
  getTimelineHeight,
  HEIGHTS,
  placeTiles,
  TILE_SHAPE,
  type PlayerLayout,
  type PlayerLayoutInput,
} from './playerLayout';
import { insetSides, splitBottom, splitTop } from './rectSplits';

/** An optional row is left out if the videos would have to shrink below this fraction for it. */
const MIN_VIDEO_SCALE = 0.9;
const MAX_MAIN_FRACTION_WITH_PANEL = 0.55;

type StageHeights = { main: number; grid: number; row: number };

/** Shares the height of `stage` between the main video, the tiles and one optional row. */
function shareStageHeight(stage: Rect, aspectRatio: number, grid: TileGrid, rowHeight: number): StageHeights {
  if (grid.cameras.length === 0) return { main: stage.height - rowHeight, grid: 0, row: rowHeight };
  const mainHeight = stage.width / aspectRatio;
  const videoHeight = mainHeight + getGridHeight(grid, stage.width, TILE_SHAPE.preferred);
  const row = stage.height - rowHeight >= videoHeight * MIN_VIDEO_SCALE ? rowHeight : 0;
  const main = mainHeight * Math.min((stage.height - row) / videoHeight, 1);
  return {
    main,
    row,
    grid: Math.min(stage.height - row - main, getGridHeight(grid, stage.width, TILE_SHAPE.tallest)),
  };
}

export function layOutPortrait(input: PlayerLayoutInput): PlayerLayout {
  const { isDirecting, isMapOpen, isAnalysisOpen, hasTelemetry, aspectRatio } = input;
  const [header, belowHeader] = splitTop(getSafeArea(input), HEIGHTS.header);
  const [toolbar, aboveToolbar] = splitBottom(belowHeader, HEIGHTS.toolbar, 2);
  const [transport, aboveTransport] = splitBottom(aboveToolbar, HEIGHTS.transport, 2);
  const [timeline, stage] = splitBottom(aboveTransport, getTimelineHeight(input), spacing.card);
  const controls = {
    header,
    toolbar: insetSides(toolbar, isDirecting ? spacing.screen : spacing.card),
    transport: insetSides(transport, spacing.screen),
    timeline: insetSides(timeline, spacing.screen),
    clusterVariant: 'compact',
  } as const;

  const grid = getTileGrid(input.carCameras, input.mainCamera, {
    shape: 'strip',
    isMainTileRequired: isDirecting,
  });
  const telemetryRowHeight = getTelemetryRowHeight(input);
  const rowHeight = isDirecting
    ? HEIGHTS.directorHint
    : telemetryRowHeight && telemetryRowHeight + spacing.card;
  const heights = shareStageHeight(stage, aspectRatio, grid, rowHeight);

  if (isMapOpen || isAnalysisOpen) {
    // The speed card scrubs, and takes the place of the timeline.
    const hasTimeline = !(isAnalysisOpen && hasTelemetry);
    const mainHeight = Math.min(
      heights.main,
      stage.width / aspectRatio,
      stage.height * MAX_MAIN_FRACTION_WITH_PANEL,
    );
    const [main, panelArea] = splitTop(hasTimeline ? stage : aboveTransport, mainHeight, spacing.card);
    return {
      ...controls,
      main,
      mainOverlay: main,
      tiles: [],
      timeline: hasTimeline ? controls.timeline : undefined,
      [isAnalysisOpen ? 'analysis' : 'map']: insetSides(panelArea, spacing.row),
    };
  }

  const [main, belowMain] = splitTop(stage, heights.main, spacing.video);
  const videos = { ...controls, main, mainOverlay: main };
  if (isDirecting) {
    const [hint, belowHint] = splitTop(belowMain, heights.row || spacing.panel);
    const [gridArea] = splitTop(insetSides(belowHint, spacing.row), Math.min(heights.grid, belowHint.height));
    return {
      ...videos,
      tiles: placeTiles(grid, gridArea, true),
      directorHint: heights.row ? hint : undefined,
    };
  }
  const [gridArea, belowGrid] = splitTop(belowMain, Math.max(heights.grid - spacing.video, 0), spacing.card);
  const telemetryRow = heights.row
    ? splitTop(insetSides(belowGrid, spacing.card), telemetryRowHeight)[0]
    : undefined;
  return { ...videos, tiles: placeTiles(grid, gridArea, false), telemetryRow };
}
