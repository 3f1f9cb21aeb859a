import type { EventData } from '../../edit/eventData';
import { REFERENCE_FRAME_SIZES, type Orientation } from '../../edit/layout';
import type { Rect } from '../../math/geometry';
import { createCenteredRect } from '../../math/rect';
import { getLocalMsAt } from '../../recording/eventTimeline';
import { findSampleAt, type Gear } from '../../telemetry/telemetrySample';
import { colors } from '../colors';
import { isDaytime } from '../daylight';
import type { DrawCommand, Matrix } from '../drawCommand';
import { drawCabin, drawSteeringWheel, WHEEL_RADIUS } from '../interiorArtwork';
import type { WidgetPart } from '../layer';
import { memoizeLast } from '../memoizeLast';
import {
  createMatrix,
  createRoundedRectPath,
  drawText,
  fillPath,
  getCenteredBaseline,
  IDENTITY_MATRIX,
} from '../shapes';
import { drawTurnArrow } from '../symbols';
import { getTurnSignalState } from '../turnSignals';

// Pixels of the reference frame.
const ARRANGEMENTS: Record<Orientation, { cabinMatrix: Matrix; x: number; y: number; wheelScale: number }> = {
  landscape: { cabinMatrix: IDENTITY_MATRIX, x: 470, y: 985, wheelScale: 1 },
  portrait: { cabinMatrix: [0.66, 0, 0, 1920 / 1080, -93.6, 0], x: 260, y: 1730, wheelScale: 0.92 },
};

const INSTRUMENT_SIZE = { width: 262, height: 66 };
const INSTRUMENT_OFFSET = 150;
const GEARS: readonly Gear[] = ['P', 'R', 'N', 'D'];
const DAYLIGHT_INTERVAL_MS = 1000;

function drawInstruments(
  rect: Rect,
  gear: Gear | null,
  isLeftLit: boolean,
  isRightLit: boolean,
): DrawCommand[] {
  const centerX = rect.x + rect.width / 2;
  const centerY = rect.y + rect.height / 2;
  return [
    fillPath(createRoundedRectPath(rect), colors.overlayBackground),
    drawTurnArrow(-1, isLeftLit, centerX - 95, centerY, 1.7),
    drawTurnArrow(1, isRightLit, centerX + 95, centerY, 1.7),
    ...GEARS.map((letter, index) => {
      const [fontSize, color] = letter === gear ? [38, colors.textPrimary] : [23, colors.textTertiary];
      return drawText(
        letter,
        centerX + (index - 1.5) * 31,
        getCenteredBaseline(centerY, fontSize),
        fontSize,
        { color },
      );
    }),
  ];
}

/** The parts are in pixels of the reference frame. */
export function createInteriorParts(
  orientation: Orientation,
  { timeline, track, location }: EventData,
): WidgetPart[] {
  const { cabinMatrix, x, y, wheelScale } = ARRANGEMENTS[orientation];
  const fallbackPosition = track.find((sample) => sample.lat !== null) ?? location;
  const checkDaytime = memoizeLast((eventTimeMs: number) => {
    const sample = findSampleAt(track, eventTimeMs);
    const position = sample && sample.lat !== null ? sample : fallbackPosition;
    return isDaytime(getLocalMsAt(timeline, eventTimeMs), timeline.utcOffsetMinutes, position);
  });
  const getCabin = memoizeLast(drawCabin);
  const getWheel = memoizeLast((steeringDeg: number, isAssistSteering: boolean) =>
    drawSteeringWheel(createMatrix(x, y, wheelScale, steeringDeg), isAssistSteering),
  );
  const getInstruments = memoizeLast(drawInstruments);
  const wheelDiameter = 2 * WHEEL_RADIUS * wheelScale;
  const instrumentRect = createCenteredRect({ x, y: y - INSTRUMENT_OFFSET * wheelScale }, INSTRUMENT_SIZE);

  const cabinPart: WidgetPart = {
    name: 'cabin',
    rect: { x: 0, y: 0, ...REFERENCE_FRAME_SIZES[orientation] },
    getCommands: (eventTimeMs) =>
      getCabin(cabinMatrix, checkDaytime(eventTimeMs - (eventTimeMs % DAYLIGHT_INTERVAL_MS))),
  };
  const instrumentPart: WidgetPart = {
    name: 'instruments',
    rect: instrumentRect,
    getCommands: (eventTimeMs) =>
      getInstruments(
        instrumentRect,
        findSampleAt(track, eventTimeMs)?.gear ?? null,
        getTurnSignalState(track, 'blinkerL', eventTimeMs) === 'lit',
        getTurnSignalState(track, 'blinkerR', eventTimeMs) === 'lit',
      ),
  };
  const wheelPart: WidgetPart = {
    name: 'wheel',
    rect: createCenteredRect({ x, y }, { width: wheelDiameter, height: wheelDiameter }),
    getCommands: (eventTimeMs) => {
      const sample = findSampleAt(track, eventTimeMs);
      const isAssistSteering = sample?.assistState === 'selfDriving' || sample?.assistState === 'autosteer';
      return getWheel(Math.round((sample?.steeringDeg ?? 0) * 2) / 2, isAssistSteering);
    },
  };
  return track.length > 0 ? [cabinPart, wheelPart, instrumentPart] : [cabinPart, wheelPart];
}
