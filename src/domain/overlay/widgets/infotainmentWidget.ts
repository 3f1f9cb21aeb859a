import type { EventData } from '../../edit/eventData';
import type { DisplayFormat } from '../../format/displayFormat';
import { getSpeedUnitLabel, MISSING_VALUE_TEXT } from '../../format/formatMeasurement';
import { clamp } from '../../math/clamp';
import type { Rect } from '../../math/geometry';
import { expandRect } from '../../math/rect';
import { findSampleAt, type AssistState } from '../../telemetry/telemetrySample';
import { findSnapshotAt } from '../../vehicleData/eventSnapshots';
import type { VehicleDataSnapshot } from '../../vehicleData/vehicleDataSnapshot';
import { colors } from '../colors';
import type { DrawCommand } from '../drawCommand';
import { createStaticDrawing, type WidgetPart } from '../layer';
import { measureText } from '../measureText';
import { memoizeLast } from '../memoizeLast';
import {
  createMatrix,
  createRoundedRectPath,
  drawText,
  fillPath,
  FONT,
  parsePath,
  strokePath,
  transformCommands,
} from '../shapes';
import { VEHICLE_DATA_ICONS } from '../symbols';
import { getPillWidth } from '../widgetSizes';
import { drawAssistPill, drawPill } from './drawLabels';
import { formatPower, formatVehicleDataField } from './drawVehicleData';
import { CAR, CAR_POSITION, drawDrivenPath, getDrivenPath, PATH_RECT } from './drivenPath';
import { createRouteMap } from './routeMap';
import { ASSIST_STATE_LABELS, formatSampleSpeed } from './telemetryWidgets';

// Design points of INFOTAINMENT_SIZE.
const MAP_RECT: Rect = { x: 208, y: 13, width: 153, height: 204 };
const ROUTE_RECT: Rect = { x: 236, y: 72, width: 98, height: 116 };
const STATUS_RECT: Rect = { x: 12, y: 12, width: 350, height: 86 };
const POWER_BAR = { x: 126, y: 51, width: 70, height: 4, zeroX: 148, kilowattsPerPoint: 2.5 };

const PATH_INTERVAL_MS = 100;

const LANE_LINES = parsePath('M20 204Q66 160 84 104M196 204Q150 160 132 104');
const SECONDARY_TEXT = { color: colors.textSecondary, fontIndex: FONT.medium };

function drawScreen(rect: Rect): DrawCommand[] {
  return [
    { ...strokePath(createRoundedRectPath(expandRect(rect, -1), 15), '#FFFFFF47', 1), fill: '#050506' },
    fillPath(createRoundedRectPath(expandRect(rect, -7), 10), '#0D0E11'),
    fillPath(createRoundedRectPath(MAP_RECT, 8), '#1B1D22'),
    strokePath(LANE_LINES, '#FFFFFF4D', 1.2),
  ];
}

function drawEnergy(snapshot: VehicleDataSnapshot | null, format: DisplayFormat): DrawCommand[] {
  const powerKw = snapshot?.powerKw ?? null;
  const { x, y, width, height, zeroX, kilowattsPerPoint } = POWER_BAR;
  const levelX = clamp(zeroX + (powerKw ?? 0) / kilowattsPerPoint, x, x + width);
  const levelRect = { x: Math.min(levelX, zeroX), y, width: Math.abs(levelX - zeroX), height };
  const batteryText = `${formatVehicleDataField('battery', snapshot, format)} · ${formatVehicleDataField('range', snapshot, format)}`;
  const batteryIcon = strokePath(
    VEHICLE_DATA_ICONS.battery,
    colors.textPrimary,
    2,
    createMatrix(17, 14, 0.72),
  );
  return [
    drawText(powerKw === null ? MISSING_VALUE_TEXT : formatPower(powerKw), 175, 42, 18, { anchor: 'end' }),
    drawText('kW', x + width, 42, 11, { ...SECONDARY_TEXT, anchor: 'end' }),
    fillPath(createRoundedRectPath(POWER_BAR), colors.track),
    fillPath(createRoundedRectPath(levelRect), levelX < zeroX ? colors.accent : colors.textPrimary),
    fillPath(
      createRoundedRectPath({ x: zeroX - 0.75, y: y - 3, width: 1.5, height: 10 }),
      colors.textPrimary,
    ),
    ...transformCommands(
      drawPill(Math.min(getPillWidth(batteryText, true), 166), batteryText, { icon: [batteryIcon] }),
      0.82,
      216,
      22,
    ),
  ];
}

function drawDrivingStatus(
  speedText: string | null,
  unitLabel: string,
  state: AssistState | null,
): DrawCommand[] {
  const isManual = state === null || state === 'off';
  const stateText = isManual ? (state ? 'Manual' : MISSING_VALUE_TEXT) : ASSIST_STATE_LABELS[state];
  const pillWidth = getPillWidth(stateText, !isManual);
  const pill = isManual
    ? drawPill(pillWidth, stateText, { backgroundColor: colors.surfaceRaised })
    : drawAssistPill(pillWidth, stateText, '#1A2A40');
  const statusCommands = transformCommands(pill, 0.82, 21, 70);
  if (speedText === null) return statusCommands;
  const fontSize = speedText.length > 2 ? 36 : 44;
  return [
    drawText(speedText, 21, 60, fontSize, { anchor: 'start' }),
    drawText(unitLabel, 24 + measureText(speedText, fontSize), 60, 11, {
      ...SECONDARY_TEXT,
      anchor: 'start',
    }),
    ...statusCommands,
  ];
}

/** The center-screen widget. The driven path is hidden with the location, since it shows the road's shape. */
export function createInfotainmentParts(
  rect: Rect,
  eventData: EventData,
  isSpeedAndLocationHidden: boolean,
): WidgetPart[] {
  const { timeline, track, snapshots, format } = eventData;
  const routeMap = isSpeedAndLocationHidden ? null : createRouteMap(track, ROUTE_RECT);
  const noMapText = isSpeedAndLocationHidden ? 'Location hidden' : 'No position';
  const backgroundCommands = [
    ...drawScreen(rect),
    ...(routeMap
      ? [...routeMap.staticCommands, drawText('Estimated path', CAR_POSITION.x, 215, 11, SECONDARY_TEXT)]
      : [drawText(noMapText, MAP_RECT.x + MAP_RECT.width / 2, 128, 12, SECONDARY_TEXT), ...CAR]),
  ];
  const getStatus = memoizeLast(
    (speedText: string | null, state: AssistState | null, snapshot: VehicleDataSnapshot | null) => [
      ...drawDrivingStatus(speedText, getSpeedUnitLabel(format), state),
      ...drawEnergy(snapshot, format),
    ],
  );
  const getPath = memoizeLast((eventTimeMs: number) =>
    drawDrivenPath(
      getDrivenPath(track, eventTimeMs),
      (findSampleAt(track, eventTimeMs)?.assistState ?? 'off') !== 'off',
    ),
  );

  const statusPart: WidgetPart = {
    name: 'status',
    rect: STATUS_RECT,
    getCommands: (eventTimeMs) => {
      const sample = findSampleAt(track, eventTimeMs);
      const speedText = isSpeedAndLocationHidden ? null : formatSampleSpeed(sample, format);
      return getStatus(
        speedText,
        sample?.assistState ?? null,
        findSnapshotAt(snapshots, timeline, eventTimeMs),
      );
    },
  };
  const locationParts: WidgetPart[] = routeMap
    ? [
        {
          name: 'path',
          rect: PATH_RECT,
          getCommands: (eventTimeMs) => getPath(eventTimeMs - (eventTimeMs % PATH_INTERVAL_MS)),
        },
        { name: 'route', rect: expandRect(ROUTE_RECT, 16), getCommands: routeMap.getProgressCommands },
      ]
    : [];
  return [
    { name: 'background', rect, getCommands: createStaticDrawing(backgroundCommands) },
    statusPart,
    ...locationParts,
  ];
}
