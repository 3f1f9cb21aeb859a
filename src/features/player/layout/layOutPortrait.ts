import type { Rect } from '../../../domain/math/geometry';
import { spacing } from '../../../ui/tokens';
import type { TileGrid } from './cameraSlots';
import {
  chooseTileGrid,
  getGridHeight,
  getSafeArea,
  getTelemetryRowHeight,
  getTimelineHeight,
  HEIGHTS,
  layOutTiles,
  TILE_SHAPE,
  type PlayerLayout,
  type PlayerLayoutInput,
} from './playerLayout';
import { insetSides, splitBottom, splitTop } from './rectSplits';

const MAX_MAIN_FRACTION_WITH_PANEL = 0.55;
const MIN_PANEL_HEIGHT = 170;
/** In a wider window the tiles flatten further, so that they never outgrow the main video. */
const MAX_PHONE_WIDTH = 440;

type StageHeights = { main: number; grid: number; row: number };

/** Where `stage` is too low, the tiles flatten, then the optional row goes, and last the main video shrinks. */
function shareStageHeight(stage: Rect, aspectRatio: number, grid: TileGrid, rowHeight: number): StageHeights {
  if (grid.cameras.length === 0) return { main: stage.height - rowHeight, grid: 0, row: rowHeight };
  const minGridHeight = getGridHeight(grid, Math.min(stage.width, MAX_PHONE_WIDTH), TILE_SHAPE.flattest);
  const main = Math.min(stage.width / aspectRatio, stage.height - minGridHeight);
  const row = stage.height - main - rowHeight >= minGridHeight ? rowHeight : 0;
  const maxGridHeight = getGridHeight(grid, stage.width, TILE_SHAPE.tallest);
  return { main, row, grid: Math.min(stage.height - main - row, maxGridHeight) };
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

  const telemetryRowHeight = getTelemetryRowHeight(input);
  const rowHeight = isDirecting
    ? HEIGHTS.directorHint
    : telemetryRowHeight && telemetryRowHeight + spacing.card;
  const grid = chooseTileGrid(input, { width: stage.width, height: stage.height - rowHeight });
  const heights = shareStageHeight(stage, aspectRatio, grid, rowHeight);

  if (isMapOpen || isAnalysisOpen) {
    const maxMainHeight = aboveTransport.height * MAX_MAIN_FRACTION_WITH_PANEL;
    const mainHeight = Math.min(heights.main, stage.width / aspectRatio, maxMainHeight);
    // The speed card scrubs, and replaces the timeline.
    const hasTimeline = !(isAnalysisOpen && hasTelemetry) && stage.height - mainHeight >= MIN_PANEL_HEIGHT;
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
      tiles: layOutTiles(grid, gridArea, true),
      directorHint: heights.row ? hint : undefined,
    };
  }
  const [gridArea, belowGrid] = splitTop(belowMain, Math.max(heights.grid - spacing.video, 0), spacing.card);
  const telemetryRow = heights.row ? insetSides(belowGrid, spacing.card) : undefined;
  return { ...videos, tiles: layOutTiles(grid, gridArea, false), telemetryRow };
}
