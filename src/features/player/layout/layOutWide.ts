import { clamp } from '../../../domain/math/clamp';
import type { Rect } from '../../../domain/math/geometry';
import { spacing } from '../../../ui/tokens';
import { getTileRow } from './cameraSlots';
import {
  chooseTileGrid,
  getGridHeight,
  getSafeArea,
  getTimelineHeight,
  HEIGHTS,
  layOutTiles,
  TILE_SHAPE,
  type PlayerLayout,
  type PlayerLayoutInput,
} from './playerLayout';
import { insetSides, splitBottom, splitLeft, splitTop } from './rectSplits';

const HEADER_HEIGHT = 64;
const TRANSPORT_WIDTH = 390;
const MAX_TOOLBAR_WIDTH = 440;
const PANEL_WIDTH = { minimum: 314, maximum: 420, fraction: 0.36 };
const MAP_HEIGHT_FRACTION = 1 / 3;
/** A video column that is wider than this, relative to its height, has one row of tiles. */
const MIN_SINGLE_ROW_SHAPE = 1.3;
const MIN_FULL_CLUSTER_WIDTH = 420;

function layOutPanels(
  column: Rect,
  { isMapOpen, isAnalysisOpen, hasTelemetry }: PlayerLayoutInput,
): Partial<PlayerLayout> {
  if (!isMapOpen) return isAnalysisOpen ? { analysis: column } : {};
  if (!isAnalysisOpen) return { map: column };
  const [map, analysis] = splitTop(
    column,
    column.height * (hasTelemetry ? MAP_HEIGHT_FRACTION : 0.5),
    spacing.panel,
  );
  return { map, analysis };
}

/** The map and the analysis form a column beside the videos, and one timeline runs under both. */
export function layOutWide(input: PlayerLayoutInput): PlayerLayout {
  const { isDirecting } = input;
  const [header, belowHeader] = splitTop(insetSides(getSafeArea(input), spacing.screen), HEADER_HEIGHT);
  const [controlRow, aboveControls] = splitBottom(belowHeader, HEIGHTS.toolbar, spacing.card);
  const [timeline, stage] = splitBottom(aboveControls, getTimelineHeight(input), 10);
  const toolbarWidth = Math.min(controlRow.width - TRANSPORT_WIDTH - spacing.screen, MAX_TOOLBAR_WIDTH);
  const [transport] = splitLeft(controlRow, TRANSPORT_WIDTH);
  const [, toolbar] = splitLeft(controlRow, controlRow.width - toolbarWidth);

  const panelWidth = clamp(stage.width * PANEL_WIDTH.fraction, PANEL_WIDTH.minimum, PANEL_WIDTH.maximum);
  const [narrowedStage, panelColumn] = splitLeft(
    stage,
    stage.width - panelWidth - spacing.card,
    spacing.card,
  );
  const videoColumn = input.isMapOpen || input.isAnalysisOpen ? narrowedStage : stage;

  const isVeryWide = videoColumn.width / videoColumn.height > MIN_SINGLE_ROW_SHAPE;
  const grid = isVeryWide ? getTileRow(input.carCameras) : chooseTileGrid(input, videoColumn);
  const gridHeight = clamp(
    videoColumn.height - videoColumn.width / input.aspectRatio,
    Math.min(getGridHeight(grid, videoColumn.width, TILE_SHAPE.preferred), videoColumn.height / 3),
    getGridHeight(grid, videoColumn.width, TILE_SHAPE.tallest),
  );
  const gap = gridHeight && (isDirecting ? spacing.panel : spacing.video);
  const [gridArea, main] = splitBottom(videoColumn, gridHeight, gap);

  return {
    ...layOutPanels(panelColumn, input),
    header,
    timeline,
    transport,
    toolbar,
    main,
    mainOverlay: main,
    tiles: layOutTiles(grid, gridArea, isDirecting),
    roundedFrame: isDirecting ? main : videoColumn,
    clusterVariant: main.width >= MIN_FULL_CLUSTER_WIDTH ? 'full' : 'compact',
  };
}
