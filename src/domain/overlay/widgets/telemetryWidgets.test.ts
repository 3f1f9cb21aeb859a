import { buildSample, buildTrack } from '../../../../test/builders/buildTelemetry';
import type { TelemetryOverlayType } from '../../edit/overlayItem';
import type { TelemetrySample } from '../../telemetry/telemetrySample';
import { colors } from '../colors';
import type { PathCommand } from '../drawCommand';
import { getDrivenPath } from './drivenPath';
import { createTelemetryDrawing, describeTelemetryWidget } from './telemetryWidgets';

const FORMAT = { distanceUnit: 'mile', temperatureUnit: 'fahrenheit', hourCycle: '12' } as const;

function drawPaths(type: TelemetryOverlayType, fields: Partial<TelemetrySample>) {
  const commands = createTelemetryDrawing(
    type,
    { width: 40, variant: 'full' },
    [buildSample(fields)],
    FORMAT,
  )(0);
  return commands.filter((command): command is PathCommand => command.type === 'path');
}

test.each([
  ['speed', { speedKph: 40.2 }, 'Speed 25 mph'],
  ['steering', { steeringDeg: -24.2 }, 'Steering 24° left'],
  ['steering', { steeringDeg: -0.3 }, 'Steering straight'],
  ['pedals', { brake: true, accelPct: 0.8 }, 'Brake on, accelerator 1%'],
  ['gear', { gear: 'R' }, 'Gear Reverse'],
  ['signals', { blinkerR: true }, 'Right turn signal on'],
  ['signals', { blinkerL: true, blinkerR: true }, 'Hazard lights on'],
  ['gforce', { ax: 3, ay: 4 }, 'G-force 0.51 g'],
  ['assist', { assistState: 'cruiseControl' }, 'Driver assist Cruise control'],
] as const)('describes %s with %j as "%s"', (type, fields, expectedText) => {
  expect(describeTelemetryWidget(type, [buildSample(fields)], FORMAT, 0)).toBe(expectedText);
});

test.each([
  ['up when braking', { ay: 4.4145 }, [20, 19]],
  ['left in a right turn', { ax: 4.4145 }, [13, 26]],
  ['no further than the outer ring', { ay: -50 }, [20, 37.2]],
])('the G-force bubble moves %s', (_name, fields, [expectedX, expectedY]) => {
  const { matrix } = drawPaths('gforce', fields).at(-1)!;

  expect(matrix.slice(4)).toEqual([expect.closeTo(expectedX!), expect.closeTo(expectedY!)]);
});

test('the wheel turns clockwise for a positive angle', () => {
  expect(drawPaths('steering', { steeringDeg: 90 })[0]!.matrix[1]).toBeCloseTo(0.88);
});

test('the left arrow lights for the left signal', () => {
  const litArrows = drawPaths('signals', { blinkerL: true }).filter(({ fill }) => fill === colors.turnSignal);

  expect(litArrows.map(({ matrix }) => Math.sign(matrix[0]))).toEqual([-1]);
});

test('the brake bar is red only while braking', () => {
  const isRed = (brake: boolean) => drawPaths('pedals', { brake }).some(({ fill }) => fill === colors.alert);

  expect([isRed(false), isRed(true)]).toEqual([false, true]);
});

test('the driven path of a car that heads east and drifts south lies ahead and to the right', () => {
  const track = buildTrack(5_000, (timeMs) => ({ headingDeg: 90, lat: -timeMs * 1e-8, lon: timeMs * 1e-7 }));

  expect(getDrivenPath(track, 0).at(-1)).toEqual({ x: expect.closeTo(4.45, 1), y: expect.closeTo(44.48, 1) });
});
