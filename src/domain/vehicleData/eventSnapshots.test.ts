import * as fc from 'fast-check';
import { buildTimeline } from '../../../test/builders/buildTimeline';
import { findSnapshotAt, trimSnapshots } from './eventSnapshots';
import { findNearestSnapshot } from './vehicleDataSnapshot';

const buildSnapshots = (...epochTimesMs: number[]) => epochTimesMs.map((epochMs) => ({ epochMs }));

test.each([
  [399_999, null],
  [400_000, 1_000_000],
  [1_049_999, 1_000_000],
  [1_050_000, 1_100_000],
  [1_700_000, 1_100_000],
  [1_700_001, null],
])('at %d ms the nearest snapshot within 10 minutes is %p', (epochMs, expectedEpochMs) => {
  expect(findNearestSnapshot(buildSnapshots(1_000_000, 1_100_000), epochMs)?.epochMs ?? null).toBe(
    expectedEpochMs,
  );
});

test('finds nothing in an empty list', () => {
  expect(findNearestSnapshot([], 0)).toBeNull();
});

test("matches event time through the car's UTC offset", () => {
  const timeline = buildTimeline({ startLocalTime: '2026-09-14T16:42:00', utcOffsetMinutes: -420 });
  const snapshots = buildSnapshots(
    ...['16:42:30', '23:42:00', '23:42:30'].map((time) => Date.parse(`2026-09-14T${time}Z`)),
  );

  expect(findSnapshotAt(snapshots, timeline, 20_000)).toBe(snapshots[2]);
});

test('trimming changes no match within the recorded range', () => {
  const recordedRange = { startEpochMs: 40, endEpochMs: 60 };
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(100)), fc.integer({ min: 40, max: 60 }), (epochTimesMs, epochMs) => {
      const snapshots = buildSnapshots(...epochTimesMs.sort((first, second) => first - second));

      expect(findNearestSnapshot(trimSnapshots(snapshots, recordedRange), epochMs)).toBe(
        findNearestSnapshot(snapshots, epochMs),
      );
    }),
    { seed: 1 },
  );
});
