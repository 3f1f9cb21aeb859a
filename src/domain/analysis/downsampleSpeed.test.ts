import * as fc from 'fast-check';
import { buildSample, buildTrack, getWindingDriveFields } from '../../../test/builders/buildTelemetry';
import { splitAtGaps } from '../telemetry/telemetrySample';
import { downsampleSpeed } from './downsampleSpeed';

const getTimes = (lines: ReturnType<typeof downsampleSpeed>) =>
  lines.map((line) => line.map((sample) => sample.eventTimeMs));

test.each([1, 60])('keeps two samples a bucket and both ends of %i minutes', (minuteCount) => {
  const durationMs = minuteCount * 60_000;
  const lines = downsampleSpeed(
    buildTrack(durationMs, getWindingDriveFields),
    { startMs: 0, endMs: durationMs },
    50,
  );

  expect(lines).toHaveLength(1);
  expect(lines[0].length).toBeLessThanOrEqual(102);
});

test('keeps a spike and a dip of one sample', () => {
  const track = buildTrack(60_000, (timeMs) => ({ speedKph: { 20_025: 130, 20_050: 3 }[timeMs] ?? 50 }));

  expect(getTimes(downsampleSpeed(track, { startMs: 0, endMs: 60_000 }, 1))).toEqual([
    [0, 20_025, 20_050, 59_975],
  ]);
});

test('ends lines exactly at a gap inside a bucket', () => {
  const track = buildTrack(10_000, (timeMs) => (timeMs > 3000 && timeMs < 4000 ? null : {}));

  expect(getTimes(downsampleSpeed(track, { startMs: 0, endMs: 10_000 }, 1))).toEqual([
    [0, 3000],
    [4000, 9975],
  ]);
});

test('reaches both edges of a zoomed range', () => {
  expect(getTimes(downsampleSpeed(buildTrack(10_000), { startMs: 1010, endMs: 1060 }, 50))).toEqual([
    [1000, 1025, 1050, 1075],
  ]);
});

test('an empty track has no line', () => {
  expect(downsampleSpeed([], { startMs: 0, endMs: 1000 }, 10)).toEqual([]);
});

test('for any track, it is bounded, keeps the extremes and bridges no gap', () => {
  const step = fc.tuple(fc.constantFrom(25, 25, 25, 500, 501, 4000), fc.nat(200));
  fc.assert(
    fc.property(fc.array(step, { minLength: 1, maxLength: 300, size: 'max' }), (steps) => {
      let eventTimeMs = 0;
      const track = steps.map(([stepMs, speedKph]) =>
        buildSample({ eventTimeMs: (eventTimeMs += stepMs), speedKph }),
      );
      const lines = downsampleSpeed(track, { startMs: 0, endMs: eventTimeMs + 1 }, 8);
      const [keptSpeeds, allSpeeds] = [lines.flat(), track].map((samples) =>
        samples.map((sample) => sample.speedKph),
      );
      const runs = splitAtGaps(track);

      expect(keptSpeeds.length).toBeLessThanOrEqual(34);
      expect([Math.min(...keptSpeeds), Math.max(...keptSpeeds)]).toEqual([
        Math.min(...allSpeeds),
        Math.max(...allSpeeds),
      ]);
      expect(lines.every((line) => runs.some((run) => line.every((sample) => run.includes(sample))))).toBe(
        true,
      );
    }),
    { seed: 3, numRuns: 200 },
  );
});
