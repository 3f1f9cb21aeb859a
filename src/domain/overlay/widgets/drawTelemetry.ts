import { G_FORCE_ALERT_THRESHOLD, G_FORCE_FULL_SCALE } from '../../analysis/gForceMeter';
import { MISSING_VALUE_TEXT } from '../../format/formatMeasurement';
import type { AssistState, Gear } from '../../telemetry/telemetrySample';
import { applyOpacity, colors } from '../colors';
import type { Color, DrawCommand } from '../drawCommand';
import { fitFontSize, measureText } from '../measureText';
import {
  createCirclePath,
  createMatrix,
  createRoundedRectPath,
  drawText,
  fillPath,
  fillRoundedPath,
  FONT,
  getCenteredBaseline,
  parsePath,
  strokePath,
} from '../shapes';
import { drawTurnArrow, drawWheelSymbol, HEADING_ARROW } from '../symbols';
import type { ClusterVariant } from '../widgetSizes';

/** The height follows from `variant`. A null value in this file means that no sample is available. */
export type TelemetryWidgetBox = { width: number; variant: ClusterVariant };

const SYMBOL_CENTER_YS: Record<ClusterVariant, number> = { full: 26, compact: 19 };
const CAPTION_BASELINE = 56.5;
const CAPTION_FONT_SIZE = 11;
const INACTIVE_COLOR = '#FFFFFF33';

const G_FORCE_RADIUS = 14;
const G_FORCE_GRID = [
  ...createCirclePath(G_FORCE_RADIUS),
  ...createCirclePath(7),
  ...parsePath('M-14 0H14M0-14V14'),
];
const G_FORCE_DOT = createCirclePath(3.2);
const G_FORCE_HALO = createCirclePath(5.6);

const ASSIST_CAPTIONS: Record<AssistState, string> = {
  off: 'Off',
  autosteer: 'Steer',
  selfDriving: 'Assist',
  cruiseControl: 'Cruise',
};

function drawCaption(
  box: TelemetryWidgetBox,
  text: string,
  color: Color = colors.textSecondary,
  x = box.width / 2,
): DrawCommand[] {
  if (box.variant === 'compact') return [];
  return [drawText(text, x, CAPTION_BASELINE, CAPTION_FONT_SIZE, { color, fontIndex: FONT.medium })];
}

export function drawGear(box: TelemetryWidgetBox, gear: Gear | null): DrawCommand[] {
  const fontSize = box.variant === 'full' ? 22 : 17;
  const baseline = getCenteredBaseline(SYMBOL_CENTER_YS[box.variant], fontSize);
  return [
    drawText(gear ?? MISSING_VALUE_TEXT, box.width / 2, baseline, fontSize),
    ...drawCaption(box, 'Gear'),
  ];
}

function drawPedalBar(
  variant: ClusterVariant,
  centerX: number,
  fraction: number,
  color: Color,
): DrawCommand[] {
  const [width, height, radius] = variant === 'full' ? [12, 30, 5] : [8, 22, 4];
  const rect = { x: centerX - width / 2, y: SYMBOL_CENTER_YS[variant] - height / 2, width, height };
  const track = fillPath(createRoundedRectPath(rect, radius), INACTIVE_COLOR);
  if (fraction <= 0) return [track];
  const levelHeight = radius + (height - radius) * Math.min(fraction, 1);
  const levelRect = { ...rect, y: rect.y + height - levelHeight, height: levelHeight };
  return [track, fillPath(createRoundedRectPath(levelRect, radius), color)];
}

/** The compact variant has one bar: red while braking, otherwise the accelerator. */
export function drawPedals(box: TelemetryWidgetBox, isBraking: boolean, accelPct: number): DrawCommand[] {
  const { width, variant } = box;
  if (variant === 'compact') {
    return isBraking
      ? drawPedalBar(variant, width / 2, 1, colors.alert)
      : drawPedalBar(variant, width / 2, accelPct / 100, colors.textPrimary);
  }
  return [
    ...drawPedalBar(variant, width * 0.25, Number(isBraking), colors.alert),
    ...drawCaption(box, 'Brake', isBraking ? colors.alert : colors.textSecondary, width * 0.25),
    ...drawPedalBar(variant, width * 0.75, accelPct / 100, colors.textPrimary),
    ...drawCaption(box, 'Accel', colors.textSecondary, width * 0.75),
  ];
}

export function drawTurnSignals(
  { width, variant }: TelemetryWidgetBox,
  isLeftLit: boolean,
  isRightLit: boolean,
): DrawCommand[] {
  const [inset, y, scale] = variant === 'full' ? [19, 27.5, 0.88] : [10, 19, 0.7];
  return [
    drawTurnArrow(-1, isLeftLit, inset, y, scale),
    drawTurnArrow(1, isRightLit, width - inset, y, scale),
  ];
}

export function drawSpeed(box: TelemetryWidgetBox, valueText: string, unitLabel: string): DrawCommand[] {
  if (box.variant === 'full') {
    const fontSize = fitFontSize(valueText, 40, box.width - 2);
    return [
      drawText(valueText, box.width / 2, getCenteredBaseline(26, fontSize), fontSize),
      ...drawCaption(box, unitLabel),
    ];
  }
  const unitWidth = measureText(unitLabel, 11) + 3;
  const fontSize = fitFontSize(valueText, 22, box.width - unitWidth - 2);
  const valueEndX = (box.width + measureText(valueText, fontSize) - unitWidth) / 2;
  return [
    drawText(valueText, valueEndX, 27, fontSize, { anchor: 'end' }),
    drawText(unitLabel, valueEndX + 3, 27, 11, { anchor: 'start', fontIndex: FONT.medium }),
  ];
}

/** `steeringDeg` is a whole number. */
export function drawSteering(box: TelemetryWidgetBox, steeringDeg: number | null): DrawCommand[] {
  const scale = box.variant === 'full' ? 0.88 : 0.7;
  const matrix = createMatrix(box.width / 2, SYMBOL_CENTER_YS[box.variant], scale, steeringDeg ?? 0);
  if (steeringDeg === null) {
    return [...drawWheelSymbol(colors.textTertiary, matrix), ...drawCaption(box, MISSING_VALUE_TEXT)];
  }
  const sideText = steeringDeg === 0 ? '' : ` ${steeringDeg < 0 ? 'L' : 'R'}`;
  return [
    ...drawWheelSymbol(colors.textPrimary, matrix),
    ...drawCaption(box, `${Math.abs(steeringDeg)}°${sideText}`),
  ];
}

/** The bubble moves as a passenger does: forward when braking, and to the outside of a turn. */
export function drawGForce(
  box: TelemetryWidgetBox,
  gForce: number | null,
  directionDeg: number,
): DrawCommand[] {
  const scale = box.variant === 'full' ? 1 : 0.78;
  const centerX = box.width / 2;
  const centerY = SYMBOL_CENTER_YS[box.variant];
  const grid = strokePath(G_FORCE_GRID, INACTIVE_COLOR, 1, createMatrix(centerX, centerY, scale));
  if (gForce === null) return [grid, ...drawCaption(box, MISSING_VALUE_TEXT)];
  const distance = Math.min(gForce / G_FORCE_FULL_SCALE, 0.8) * G_FORCE_RADIUS * scale;
  const angle = (directionDeg * Math.PI) / 180;
  const matrix = createMatrix(
    centerX + Math.sin(angle) * distance,
    centerY - Math.cos(angle) * distance,
    scale,
  );
  const color = gForce >= G_FORCE_ALERT_THRESHOLD ? colors.alert : colors.textPrimary;
  return [
    grid,
    fillPath(G_FORCE_HALO, applyOpacity(color, 0.25), matrix),
    fillPath(G_FORCE_DOT, color, matrix),
    ...drawCaption(box, `${gForce.toFixed(2)} g`),
  ];
}

export function drawAssist(box: TelemetryWidgetBox, state: AssistState | null): DrawCommand[] {
  const matrix = createMatrix(box.width / 2, SYMBOL_CENTER_YS[box.variant], box.variant === 'full' ? 1 : 0.8);
  const isActive = state !== null && state !== 'off';
  const color = isActive ? colors.assist : colors.textSecondary;
  const isSteering = state === 'selfDriving' || state === 'autosteer';
  return [
    isSteering
      ? fillRoundedPath(HEADING_ARROW, color, 2, matrix)
      : strokePath(HEADING_ARROW, color, 1.7, matrix),
    ...drawCaption(box, state ? ASSIST_CAPTIONS[state] : MISSING_VALUE_TEXT, color),
  ];
}
