import { distance } from '@turf/distance';
import { buildTrack, getWindingDriveFields } from '../../../test/builders/buildTelemetry';
import { findNearestRouteSample } from './findNearestRouteSample';
import { buildRoute, getTrail, type Route } from './route';

/** About 11 m a second. */
const getNorthboundPosition = (timeMs: number) => ({ lat: 50 + timeMs * 1e-7, lon: 8 });
const getTimes = (route: Route) => route.map((line) => line.map((point) => point.eventTimeMs));
const isInGap = (timeMs: number) => timeMs > 3000 && timeMs < 6000;

describe('buildRoute', () => {
  test('reduces straight roads to their ends and the corner', () => {
    const track = buildTrack(10_000, (timeMs) => ({
      lat: 50 + Math.min(timeMs, 4000) * 1e-7,
      lon: 8 + Math.max(timeMs - 4000, 0) * 1e-7,
    }));

    expect(getTimes(buildRoute(track))).toEqual([[0, 4000, 9975]]);
  });

  test('keeps the turning point of a drive out and back', () => {
    expect(
      getTimes(
        buildRoute(buildTrack(6000, (timeMs) => getNorthboundPosition(4000 - Math.abs(timeMs - 4000)))),
      ),
    ).toEqual([[0, 4000, 5975]]);
  });

  test.each([
    ['telemetry', null],
    ['position', { lat: null, lon: null }],
  ])('splits at a gap in %s', (_, gapFields) => {
    const track = buildTrack(10_000, (timeMs) =>
      isInGap(timeMs) ? gapFields : getNorthboundPosition(timeMs),
    );

    expect(getTimes(buildRoute(track))).toEqual([
      [0, 3000],
      [6000, 9975],
    ]);
  });

  test('leaves out a single position far from the others', () => {
    const track = buildTrack(2000, (timeMs) =>
      timeMs === 1000 ? { lat: 10, lon: 10 } : getNorthboundPosition(timeMs),
    );

    expect(getTimes(buildRoute(track))).toEqual([
      [0, 975],
      [1025, 1975],
    ]);
  });

  test('keeps one line at 200 km/h if the position updates once a second', () => {
    const track = buildTrack(5000, (timeMs) => ({ lat: 69, lon: 19 + Math.floor(timeMs / 1000) * 0.0014 }));

    expect(buildRoute(track)).toHaveLength(1);
  });

  test('is empty without a position', () => {
    expect(buildRoute(buildTrack(1000, () => ({ lat: null, lon: null })))).toEqual([]);
  });

  test('draws an hour with 400 points and keeps its westernmost bend within a meter', () => {
    const points = buildRoute(buildTrack(3_600_000, getWindingDriveFields)).flat();

    expect(points).toHaveLength(400);
    expect(
      distance([Math.min(...points.map(({ lon }) => lon)), 38], [-122.271, 38], { units: 'meters' }),
    ).toBeLessThan(1);
  });

  test('stays bounded with a thousand gaps', () => {
    const track = buildTrack(1_000_000, (timeMs) =>
      timeMs % 1000 < 200 ? getNorthboundPosition(timeMs) : null,
    );

    expect(buildRoute(track).flat().length).toBeLessThanOrEqual(400);
  });
});

describe('getTrail', () => {
  const route = buildRoute(
    buildTrack(10_000, (timeMs) => (isInGap(timeMs) ? null : getNorthboundPosition(timeMs))),
  );

  test('ends at the car', () => {
    expect(getTimes(getTrail(route, 7000, getNorthboundPosition(7000)))).toEqual([
      [0, 3000],
      [6000, 7000],
    ]);
  });

  test('stops at the start of a gap', () => {
    expect(getTimes(getTrail(route, 5000, null))).toEqual([[0, 3000]]);
  });
});

describe('findNearestRouteSample', () => {
  test('finds the time on a straight road after a stop', () => {
    const track = buildTrack(20_000, (timeMs) => getNorthboundPosition(Math.max(timeMs - 10_000, 0)));
    const nearest = findNearestRouteSample(buildRoute(track), track, {
      ...getNorthboundPosition(5000),
      lon: 8.0001,
    })!;

    expect(nearest.sample.eventTimeMs).toBe(15_000);
    expect(nearest.distanceMeters).toBeCloseTo(7.1, 1);
  });

  test('takes the nearer side of a gap', () => {
    const track = buildTrack(10_000, (timeMs) => (isInGap(timeMs) ? null : getNorthboundPosition(timeMs)));

    expect(
      findNearestRouteSample(buildRoute(track), track, getNorthboundPosition(5000))?.sample.eventTimeMs,
    ).toBe(6000);
  });

  test('finds the end for a point beyond it', () => {
    const track = buildTrack(5000, getNorthboundPosition);

    expect(
      findNearestRouteSample(buildRoute(track), track, getNorthboundPosition(9000))?.sample.eventTimeMs,
    ).toBe(4975);
  });

  test('finds the start for a car that never moves', () => {
    const track = buildTrack(1000);

    expect(
      findNearestRouteSample(buildRoute(track), track, { lat: 37.9, lon: -122 })?.sample.eventTimeMs,
    ).toBe(0);
  });

  test('is null for an empty route', () => {
    expect(findNearestRouteSample([], [], { lat: 1, lon: 1 })).toBeNull();
  });
});
