import { buildTimeline } from '../../../test/builders/buildTimeline';
import { toLocalTimestamp } from '../time/localTimestamp';
import { findSegmentAt, getLocalMsAt } from './eventTimeline';

test.each([
  [-1, 1],
  [0, 1],
  [999, 1],
  [1000, 3],
  [9000, 3],
])('finds the segment at %d ms, never one of duration 0', (eventTimeMs, segmentIndex) => {
  const timeline = buildTimeline({ segmentDurationsMs: [0, 1000, 0, 1000, 0] });

  expect(timeline.segments.indexOf(findSegmentAt(timeline, eventTimeMs))).toBe(segmentIndex);
});

test("counts the wall clock from the segment's own timestamp", () => {
  const timeline = buildTimeline({ segmentDurationsMs: [60_000, 60_000] });
  timeline.segments[1].timestamp = '2026-11-15T09:05:00';

  expect(toLocalTimestamp(getLocalMsAt(timeline, 62_000))).toBe('2026-11-15T09:05:02');
});
