import { buildSample, buildTrack } from '../../../test/builders/buildTelemetry';
import { analyzeDrive } from './analyzeDrive';
import { rateSmoothness } from './smoothness';

test('an empty track has no analysis', () => {
  expect(analyzeDrive([])).toBeNull();
});

test('one sample gives finite figures and no score', () => {
  expect(analyzeDrive([buildSample()])).toMatchObject({
    distanceKm: 0,
    meanSpeedKph: 50,
    smoothnessScore: null,
    assistRanges: [],
  });
});

test('distance and mean speed leave out a gap', () => {
  const analysis = analyzeDrive(
    buildTrack(60_025, (timeMs) => (timeMs > 10_000 && timeMs < 40_000 ? null : { speedKph: 120 })),
  )!;

  expect(analysis.distanceKm).toBeCloseTo(1);
  expect(analysis.meanSpeedKph).toBeCloseTo(120);
});

test('finds the top speed and the peak G-force with their times', () => {
  const track = buildTrack(5000, (timeMs) => ({
    speedKph: timeMs === 1200 ? 88 : 50,
    ax: timeMs === 3000 ? -9.81 : 1,
  }));

  expect(analyzeDrive(track)).toMatchObject({
    topSpeed: { speedKph: 88, eventTimeMs: 1200 },
    peakGForce: { gForce: 1, eventTimeMs: 3000 },
  });
});

test('assist ranges end at a gap, and their shares count only measured time', () => {
  const track = buildTrack(10_025, (timeMs) =>
    timeMs > 2000 && timeMs < 8000 ? null : { assistState: timeMs < 9000 ? 'autosteer' : 'off' },
  );

  expect(analyzeDrive(track)).toMatchObject({
    assistRanges: [
      { assistState: 'autosteer', startMs: 0, endMs: 2000 },
      { assistState: 'autosteer', startMs: 8000, endMs: 9000 },
      { assistState: 'off', startMs: 9000, endMs: 10_000 },
    ],
    assistShares: { autosteer: 0.75, off: 0.25, selfDriving: 0, cruiseControl: 0 },
  });
});

describe('the smoothness score', () => {
  test('is 100 minus ten times the mean jerk between 500 ms windows', () => {
    const track = buildTrack(5500, (timeMs) => (timeMs < 2000 ? {} : { ax: 3, ay: 4 }));

    expect(analyzeDrive(track)?.smoothnessScore).toBe(90);
  });

  test('ignores noise between frames', () => {
    expect(analyzeDrive(buildTrack(5000, (timeMs) => ({ ay: timeMs % 50 ? 2 : -2 })))?.smoothnessScore).toBe(
      100,
    );
  });

  test('ignores a change across a gap, also between adjacent windows', () => {
    const track = buildTrack(4000, (timeMs) =>
      timeMs > 1100 && timeMs < 1900 ? null : { ax: timeMs < 1500 ? 0 : 3 },
    );

    expect(analyzeDrive(track)?.smoothnessScore).toBe(100);
  });

  test('does not fall below 0', () => {
    expect(
      analyzeDrive(buildTrack(5000, (timeMs) => ({ ax: timeMs % 1000 < 500 ? 8 : -8 })))?.smoothnessScore,
    ).toBe(0);
  });

  test('has a word for each range', () => {
    expect([90, 89, 75, 74, 50, 49].map(rateSmoothness)).toEqual([
      'Great',
      'Good',
      'Good',
      'Fair',
      'Fair',
      'Rough',
    ]);
  });
});
