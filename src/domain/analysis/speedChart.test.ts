import { buildSample } from '../../../test/builders/buildTelemetry';
import { buildSpeedChartPoints, getSpeedAxisMaximum } from './speedChart';

const METRIC = { distanceUnit: 'kilometer', temperatureUnit: 'celsius', hourCycle: '24' } as const;
const SCALE = { range: { startMs: 0, endMs: 3000 }, width: 300 };

test.each([
  [0, 20],
  [60, 60],
  [61, 80],
])('a top speed of %i km/h has an axis to %i', (topSpeedKph, axisMaximum) => {
  expect(getSpeedAxisMaximum(topSpeedKph, METRIC)).toBe(axisMaximum);
});

test('the axis uses the display unit', () => {
  expect(getSpeedAxisMaximum(100, { ...METRIC, distanceUnit: 'mile' })).toBe(80);
});

test('marks braking, and crosses a gap on the axis without a stroke', () => {
  const track = [
    [0, 50],
    [500, 50],
    [1000, 20],
    [2500, 30],
    [2900, 40],
  ].map(([eventTimeMs, speedKph]) => buildSample({ eventTimeMs, speedKph }));
  const points = buildSpeedChartPoints(track, [{ startMs: 500, endMs: 1000 }], SCALE, METRIC);

  expect(points.map(({ x, speed, stroke }) => `${x} ${speed} ${stroke}`)).toEqual([
    '0 0 none',
    '0 50 normal',
    '50 50 braking',
    '100 20 none',
    '100 0 none',
    '250 0 none',
    '250 30 normal',
    '290 40 none',
    '290 0 none',
  ]);
});
