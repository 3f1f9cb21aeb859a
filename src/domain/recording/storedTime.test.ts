import { buildTimeline } from '../../../test/builders/buildTimeline';
import { toEventRange, toEventTimeMs, toStoredRange, toStoredTime } from './storedTime';

const timeline = buildTimeline({ segmentDurationsMs: [60_000, 60_000] });
const extendedTimeline = buildTimeline({
  startLocalTime: '2026-11-15T08:59:00',
  segmentDurationsMs: [60_000, 60_000, 60_000],
});

test('counts a stored time from the start of its segment', () => {
  expect(toStoredTime(timeline, 65_000)).toEqual({
    sourceEventId: 'source-event',
    segmentTimestamp: '2026-11-15T09:01:00',
    atMs: 5000,
  });
});

test('keeps a time on its frame when an earlier segment is added', () => {
  expect(toEventTimeMs(extendedTimeline, toStoredTime(timeline, 65_000))).toBe(125_000);
});

test('keeps a range that crosses a segment boundary', () => {
  const storedRange = toStoredRange(timeline, { startMs: 55_000, endMs: 70_000 });

  expect(toEventRange(extendedTimeline, storedRange)).toEqual({ startMs: 115_000, endMs: 130_000 });
});

test('ends a range with the event after a split', () => {
  const storedRange = toStoredRange(timeline, { startMs: 55_000, endMs: 70_000 });

  expect(toEventRange(buildTimeline(), storedRange)).toEqual({ startMs: 55_000, endMs: 60_000 });
});

test('has no event time for a segment of another source event', () => {
  expect(toEventTimeMs(buildTimeline({ sourceEventId: 'other' }), toStoredTime(timeline, 5000))).toBeNull();
});

test.each([
  ['video-0123456789abcdef0123456789abcdef', 5000],
  ['event-2026-11-15_09-00-00', null],
])('a time in %s resolves to %s where the segment has another timestamp', (sourceEventId, expectedTimeMs) => {
  const storedTime = toStoredTime(buildTimeline({ sourceEventId }), 5000);
  const otherTimeline = buildTimeline({ sourceEventId, startLocalTime: '2026-11-15T12:00:00' });

  expect(toEventTimeMs(otherTimeline, storedTime)).toBe(expectedTimeMs);
});
