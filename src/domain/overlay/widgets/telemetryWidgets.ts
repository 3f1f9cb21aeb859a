import type { TelemetryOverlayType } from '../../edit/overlayItem';
import type { DisplayFormat } from '../../format/displayFormat';
import { formatSpeedValue, getSpeedUnitLabel, MISSING_VALUE_TEXT } from '../../format/formatMeasurement';
import {
  findSampleAt,
  getGForce,
  type AssistState,
  type Gear,
  type TelemetrySample,
  type TelemetryTrack,
} from '../../telemetry/telemetrySample';
import type { Drawing } from '../layer';
import { memoizeLast } from '../memoizeLast';
import { getTurnSignalState } from '../turnSignals';
import {
  drawAssist,
  drawGear,
  drawGForce,
  drawPedals,
  drawSpeed,
  drawSteering,
  drawTurnSignals,
  type TelemetryWidgetBox,
} from './drawTelemetry';

export const ASSIST_STATE_LABELS: Record<AssistState, string> = {
  off: 'Off',
  autosteer: 'Autosteer',
  selfDriving: 'Self-driving',
  cruiseControl: 'Cruise control',
};

export const TELEMETRY_WIDGET_NAMES: Record<TelemetryOverlayType, string> = {
  gear: 'Gear',
  pedals: 'Pedals',
  signals: 'Turn signals',
  speed: 'Speed',
  steering: 'Steering',
  gforce: 'G-force',
  assist: 'Driver assist',
};

const GEAR_LABELS: Record<Gear, string> = { P: 'Park', R: 'Reverse', N: 'Neutral', D: 'Drive' };

export function formatSampleSpeed(sample: TelemetrySample | null, format: DisplayFormat): string {
  return sample ? formatSpeedValue(sample.speedKph, format) : MISSING_VALUE_TEXT;
}

/** Values are rounded to what the widget can show, so that sensor noise does not redraw it. */
export function createTelemetryDrawing(
  type: TelemetryOverlayType,
  box: TelemetryWidgetBox,
  track: TelemetryTrack,
  format: DisplayFormat,
): Drawing {
  function bindSample<Values extends unknown[]>(
    drawWidget: (box: TelemetryWidgetBox, ...values: Values) => ReturnType<Drawing>,
    getValues: (sample: TelemetrySample | null, eventTimeMs: number) => NoInfer<Values>,
  ): Drawing {
    const draw = memoizeLast(drawWidget);
    return (eventTimeMs) => draw(box, ...getValues(findSampleAt(track, eventTimeMs), eventTimeMs));
  }

  switch (type) {
    case 'gear':
      return bindSample(drawGear, (sample) => [sample?.gear ?? null] as const);
    case 'pedals':
      return bindSample(
        drawPedals,
        (sample) => [sample?.brake ?? false, Math.round(sample?.accelPct ?? 0)] as const,
      );
    case 'signals':
      return bindSample(
        drawTurnSignals,
        (_sample, eventTimeMs) =>
          [
            getTurnSignalState(track, 'blinkerL', eventTimeMs) === 'lit',
            getTurnSignalState(track, 'blinkerR', eventTimeMs) === 'lit',
          ] as const,
      );
    case 'speed':
      return bindSample(
        drawSpeed,
        (sample) => [formatSampleSpeed(sample, format), getSpeedUnitLabel(format)] as const,
      );
    case 'steering':
      return bindSample(drawSteering, (sample) => [sample && Math.round(sample.steeringDeg)] as const);
    case 'gforce':
      return bindSample(drawGForce, getBubblePosition);
    case 'assist':
      return bindSample(drawAssist, (sample) => [sample?.assistState ?? null] as const);
  }
}

function getBubblePosition(sample: TelemetrySample | null): [gForce: number | null, directionDeg: number] {
  if (!sample) return [null, 0];
  const gForce = Math.round(getGForce(sample) * 100) / 100;
  const directionDeg = (Math.atan2(-sample.ax, sample.ay) * 180) / Math.PI;
  // Near the center, a change of direction moves the bubble by less than a pixel.
  const stepDeg = gForce < 0.05 ? 45 : 3;
  return [gForce, Math.round(directionDeg / stepDeg) * stepDeg];
}

/** Returns the text that a screen reader speaks for the widget. */
export function describeTelemetryWidget(
  type: TelemetryOverlayType,
  track: TelemetryTrack,
  format: DisplayFormat,
  eventTimeMs: number,
): string {
  const sample = findSampleAt(track, eventTimeMs);
  if (!sample) return `${TELEMETRY_WIDGET_NAMES[type]} unknown`;
  switch (type) {
    case 'gear':
      return `Gear ${GEAR_LABELS[sample.gear]}`;
    case 'pedals':
      return `Brake ${sample.brake ? 'on' : 'off'}, accelerator ${Math.round(sample.accelPct)}%`;
    case 'signals': {
      const isLeftOn = getTurnSignalState(track, 'blinkerL', eventTimeMs) !== 'off';
      const isRightOn = getTurnSignalState(track, 'blinkerR', eventTimeMs) !== 'off';
      if (isLeftOn === isRightOn) return isLeftOn ? 'Hazard lights on' : 'Turn signals off';
      return `${isLeftOn ? 'Left' : 'Right'} turn signal on`;
    }
    case 'speed':
      return `Speed ${formatSampleSpeed(sample, format)} ${getSpeedUnitLabel(format)}`;
    case 'steering': {
      const angleDeg = Math.round(sample.steeringDeg);
      return angleDeg === 0
        ? 'Steering straight'
        : `Steering ${Math.abs(angleDeg)}° ${angleDeg < 0 ? 'left' : 'right'}`;
    }
    case 'gforce':
      return `G-force ${getGForce(sample).toFixed(2)} g`;
    case 'assist':
      return `Driver assist ${ASSIST_STATE_LABELS[sample.assistState]}`;
  }
}
