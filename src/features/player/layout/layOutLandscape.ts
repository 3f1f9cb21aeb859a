import { clamp } from '../../../domain/math/clamp';
import { spacing } from '../../../ui/tokens';
import { getTileGrid } from './cameraSlots';
import {
  getGridHeight,
  getSafeArea,
  getTelemetryRowHeight,
  HEIGHTS,
  layOutTiles,
  TILE_SHAPE,
  type PlayerLayout,
  type PlayerLayoutInput,
} from './playerLayout';
import { insetSides, splitBottom, splitLeft, splitTop } from './rectSplits';

const MIN_COLUMN_WIDTH = 300;
const MAX_COLUMN_WIDTH = 400;
const TRANSPORT_WIDTH_FRACTION = 0.47;
const MIN_GRID_HEIGHT = 130;

/** The header and the tiles, or a panel, form a column beside the main video. */
export function layOutLandscape(input: PlayerLayoutInput): PlayerLayout {
  const { isDirecting, isMapOpen, isAnalysisOpen, insets } = input;
  const safeArea = insetSides(getSafeArea(input), insets.left + insets.right > 0 ? 0 : spacing.card);
  const [controlRow, aboveControls] = splitBottom(safeArea, HEIGHTS.toolbar, 2);
  const timelineHeight = isDirecting ? HEIGHTS.compactDirectorTimeline : HEIGHTS.compactTimeline;
  const [timeline, stage] = splitBottom(aboveControls, timelineHeight, 4);
  const [transport, toolbar] = splitLeft(
    controlRow,
    controlRow.width * TRANSPORT_WIDTH_FRACTION,
    spacing.card,
  );
  const controls = {
    transport,
    toolbar,
    timeline: insetSides(timeline, 4),
    clusterVariant: 'compact',
  } as const;

  const grid = getTileGrid(input.carCameras);
  if (grid.cameras.length === 0 && !isMapOpen && !isAnalysisOpen) {
    const [header, main] = splitTop(stage, HEIGHTS.header);
    return { ...controls, header, main, mainOverlay: main, tiles: [] };
  }

  const columnWidth = clamp(
    stage.width - stage.height * input.aspectRatio - spacing.card,
    MIN_COLUMN_WIDTH,
    MAX_COLUMN_WIDTH,
  );
  const [column, main] = splitLeft(stage, columnWidth, spacing.card);
  const [header, belowHeader] = splitTop(column, HEIGHTS.header);
  const frame = { ...controls, header, main, mainOverlay: main };
  if (isMapOpen || isAnalysisOpen)
    return { ...frame, tiles: [], [isAnalysisOpen ? 'analysis' : 'map']: belowHeader };

  const rowHeight = getTelemetryRowHeight(input);
  const hasRow = rowHeight > 0 && belowHeader.height - rowHeight - spacing.panel >= MIN_GRID_HEIGHT;
  const [telemetryRow, aboveRow] = hasRow
    ? splitBottom(belowHeader, rowHeight, spacing.panel)
    : [undefined, belowHeader];
  const [gridArea] = splitTop(
    aboveRow,
    Math.min(aboveRow.height, getGridHeight(grid, columnWidth, TILE_SHAPE.tallest)),
  );
  return { ...frame, telemetryRow, tiles: layOutTiles(grid, gridArea, isDirecting) };
}
