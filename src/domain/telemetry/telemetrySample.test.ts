import { buildSample } from '../../../test/builders/buildTelemetry';
import { findSampleAt, getGForce, splitAtGaps } from './telemetrySample';

const buildSamples = (...timesMs: number[]) => timesMs.map((eventTimeMs) => buildSample({ eventTimeMs }));

test.each([
  [99, undefined],
  [100, 100],
  [199, 100],
  [200, 200],
  [700, 200],
  [701, undefined],
])('the lookup at %i ms finds the sample at %s ms', (eventTimeMs, expectedTimeMs) => {
  expect(findSampleAt(buildSamples(100, 200, 5000), eventTimeMs)?.eventTimeMs).toBe(expectedTimeMs);
});

test('splits where samples are more than 500 ms apart', () => {
  expect(splitAtGaps(buildSamples(0, 500, 1001, 1100))).toEqual([
    buildSamples(0, 500),
    buildSamples(1001, 1100),
  ]);
});

test('an empty track has no run', () => {
  expect(splitAtGaps([])).toEqual([]);
});

test('G-force leaves out the vertical axis', () => {
  expect(getGForce(buildSample({ ax: -3, ay: 4, az: 9.81 }))).toBeCloseTo(0.5097, 4);
});
