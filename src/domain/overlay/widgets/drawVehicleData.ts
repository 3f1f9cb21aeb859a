import { sumBy } from '../../collections/sumBy';
import type { VehicleDataField } from '../../edit/overlayItem';
import type { DisplayFormat } from '../../format/displayFormat';
import { formatDistance, formatTemperature, MISSING_VALUE_TEXT } from '../../format/formatMeasurement';
import type { Rect } from '../../math/geometry';
import type { VehicleDataSnapshot } from '../../vehicleData/vehicleDataSnapshot';
import { colors } from '../colors';
import type { DrawCommand } from '../drawCommand';
import { fitFontSize, measureText } from '../measureText';
import {
  createMatrix,
  createRectPath,
  drawText,
  fillPath,
  FONT,
  getCenteredBaseline,
  strokePath,
  transformCommands,
} from '../shapes';
import { VEHICLE_DATA_ICONS } from '../symbols';
import { drawPanel, formatAssistVersion } from './drawLabels';

const VEHICLE_DATA_LABELS: Record<VehicleDataField, string> = {
  battery: 'Battery',
  range: 'Range',
  power: 'Power',
  temperature: 'Outside',
  odometer: 'Odometer',
  version: 'Assist version',
};

/** Cells keep these proportions, so that a changing value moves no other field. */
const TYPICAL_FIELD_WIDTHS: Record<VehicleDataField, number> = {
  battery: 160,
  range: 175,
  power: 185,
  temperature: 165,
  odometer: 235,
  version: 220,
};

const VALUE_FONT_SIZE = 19;
const LABEL_FONT_SIZE = 12;
const ICON_WIDTH = 24;
const LABEL_GAP = 8;
const STRIP_PADDING = 8;

/** A narrower widget is a grid without labels. */
const MIN_STRIP_WIDTH = 600;
const GRID_COLUMN_COUNT = 3;

export function formatPower(powerKw: number): string {
  return String(Math.round(powerKw)).replace('-', '−');
}

export function formatVehicleDataField(
  field: VehicleDataField,
  snapshot: VehicleDataSnapshot | null,
  format: DisplayFormat,
): string {
  const formatNumber = (value: number | null | undefined, formatValue: (value: number) => string): string =>
    typeof value === 'number' ? formatValue(value) : MISSING_VALUE_TEXT;
  switch (field) {
    case 'battery':
      return formatNumber(snapshot?.batteryPct, (value) => `${Math.round(value)}%`);
    case 'range':
      return formatNumber(snapshot?.rangeKm, (value) => formatDistance(value, format));
    case 'power':
      return formatNumber(snapshot?.powerKw, (value) => `${formatPower(value)} kW`);
    case 'temperature':
      return formatNumber(snapshot?.tempC, (value) => formatTemperature(value, format));
    case 'odometer':
      return formatNumber(snapshot?.odometerKm, (value) => formatDistance(value, format));
    case 'version':
      return formatAssistVersion(snapshot?.assistVersion, '') ?? MISSING_VALUE_TEXT;
  }
}

/** Starts at the origin, vertically centered on it. */
function drawField(field: VehicleDataField, valueText: string, fontSize: number): DrawCommand[] {
  return [
    strokePath(VEHICLE_DATA_ICONS[field], colors.textSecondary, 1.8, createMatrix(8, 0, 0.72)),
    drawText(valueText, ICON_WIDTH, getCenteredBaseline(0, fontSize), fontSize, { anchor: 'start' }),
  ];
}

export function drawVehicleData(
  rect: Rect,
  fields: readonly VehicleDataField[],
  snapshot: VehicleDataSnapshot | null,
  format: DisplayFormat,
): DrawCommand[] {
  if (fields.length === 0) return [];
  const values = fields.map((field) => ({ field, text: formatVehicleDataField(field, snapshot, format) }));
  return rect.width >= MIN_STRIP_WIDTH ? drawStrip(rect, values) : drawGrid(rect, values);
}

type FieldValue = { field: VehicleDataField; text: string };

function drawStrip(rect: Rect, values: readonly FieldValue[]): DrawCommand[] {
  const getTypicalWidth = (count: number): number =>
    sumBy(values.slice(0, count), ({ field }) => TYPICAL_FIELD_WIDTHS[field]);
  const widthScale = (rect.width - 2 * STRIP_PADDING) / getTypicalWidth(values.length);
  const fieldCommands = values.flatMap(({ field, text }, index) => {
    const label = VEHICLE_DATA_LABELS[field];
    const labelX = ICON_WIDTH + measureText(text, VALUE_FONT_SIZE) + LABEL_GAP;
    const width = labelX + measureText(label, LABEL_FONT_SIZE);
    const cellWidth = TYPICAL_FIELD_WIDTHS[field] * widthScale;
    const scale = Math.min(1, cellWidth / (width + LABEL_GAP));
    const commands = [
      ...drawField(field, text, VALUE_FONT_SIZE),
      drawText(label, labelX, 6, LABEL_FONT_SIZE, {
        anchor: 'start',
        color: colors.textSecondary,
        fontIndex: FONT.medium,
      }),
    ];
    const x = STRIP_PADDING + getTypicalWidth(index) * widthScale + (cellWidth - width * scale) / 2;
    return transformCommands(commands, scale, x, rect.height / 2);
  });
  return [fillPath(createRectPath(rect), colors.background), ...fieldCommands];
}

function drawGrid(rect: Rect, values: readonly FieldValue[]): DrawCommand[] {
  const scale = 0.68;
  const padding = 12;
  const rowCount = Math.ceil(values.length / GRID_COLUMN_COUNT);
  const columnCount = Math.ceil(values.length / rowCount);
  const cellWidth = (rect.width - 2 * padding) / columnCount;
  const fieldCommands = values.flatMap(({ field, text }, index) => {
    const fontSize = fitFontSize(text, 17, cellWidth / scale - ICON_WIDTH - 12);
    const y = rect.height / 2 + (Math.floor(index / columnCount) - (rowCount - 1) / 2) * 18;
    return transformCommands(
      drawField(field, text, fontSize),
      scale,
      padding + (index % columnCount) * cellWidth,
      y,
    );
  });
  return [drawPanel(rect, 12), ...fieldCommands];
}
