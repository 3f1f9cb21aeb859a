import { buildTimeline } from '../../../test/builders/buildTimeline';
import { convertRange, getRangeAround, listSegmentsInRange } from './evidenceSelection';

const THREE_MINUTES = buildTimeline({ segmentDurationsMs: [60_000, 60_000, 60_000] });

function resizeSegments(durationsMs: number[]) {
  const timeline = buildTimeline({ segmentDurationsMs: durationsMs });
  const segments = timeline.segments.map((segment, index) => ({
    ...segment,
    timestamp: THREE_MINUTES.segments[index].timestamp,
  }));
  return { ...timeline, segments };
}

test.each([
  [90_000, 60_000, 120_000],
  [5_000, 0, 60_000],
  [179_000, 120_000, 180_000],
])('selects one minute around %i ms', (eventTimeMs, startMs, endMs) => {
  expect(getRangeAround(THREE_MINUTES, eventTimeMs)).toEqual({ startMs, endMs });
});

test('selects all of a shorter event', () => {
  expect(getRangeAround(buildTimeline({ segmentDurationsMs: [8000] }), 7000)).toEqual({
    startMs: 0,
    endMs: 8000,
  });
});

test.each([
  [60_000, 120_000, [60_000]],
  [59_999, 120_001, [0, 60_000, 120_000]],
])('lists the segments that overlap %i to %i ms', (startMs, endMs, expectedStartsMs) => {
  const segments = listSegmentsInRange(THREE_MINUTES, { startMs, endMs });

  expect(segments.map((segment) => segment.startMs)).toEqual(expectedStartsMs);
});

test.each([
  [120_000, 2],
  [119_999, 1],
])('includes a damaged last segment only if the range reaches it (%i ms)', (endMs, expectedCount) => {
  const timeline = resizeSegments([60_000, 60_000, 0]);

  expect(listSegmentsInRange(timeline, { startMs: 60_000, endMs })).toHaveLength(expectedCount);
});

test('keeps a range on its footage when an earlier segment turns out shorter', () => {
  const range = convertRange(
    { startMs: 70_000, endMs: 80_000 },
    THREE_MINUTES,
    resizeSegments([55_000, 60_000, 60_000]),
  );

  expect(range).toEqual({ startMs: 65_000, endMs: 75_000 });
});

test('extends a range over a segment that is repaired', () => {
  const range = convertRange(
    { startMs: 70_000, endMs: 120_000 },
    resizeSegments([60_000, 60_000, 0]),
    THREE_MINUTES,
  );

  expect(range).toEqual({ startMs: 70_000, endMs: 180_000 });
});
