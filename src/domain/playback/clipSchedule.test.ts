import { buildPlayableClip, buildTimeline } from '../../../test/builders/buildTimeline';
import { findClipAt, getClipTimeMs } from './clipSchedule';

test('selects the next segment exactly at the boundary', () => {
  const timeline = buildTimeline({ segmentDurationsMs: [60_000, 60_000] });

  expect(findClipAt(timeline, 'back', 59_999)?.location.filePath).toBe('0-back.mp4');
  expect(findClipAt(timeline, 'back', 60_000)?.location.filePath).toBe('1-back.mp4');
});

test('keeps the last clip at the end of the event', () => {
  expect(findClipAt(buildTimeline(), 'back', 60_000)?.location.filePath).toBe('0-back.mp4');
});

test('has no clip from the end of a truncated one', () => {
  const timeline = buildTimeline();
  Object.assign(timeline.segments[0]!.clips.back!, { durationMs: 20_000 });

  expect(findClipAt(timeline, 'back', 19_999)).not.toBeNull();
  expect(findClipAt(timeline, 'back', 20_000)).toBeNull();
});

test('has no clip for a damaged or absent camera', () => {
  const timeline = buildTimeline({ cameras: ['front'] });
  Object.assign(timeline.segments[0]!.clips.front!, { status: 'damaged' });

  expect([findClipAt(timeline, 'front', 0), findClipAt(timeline, 'back', 0)]).toEqual([null, null]);
});

test.each([
  [60_000, 0],
  [60_700, 0],
  [61_000, 300],
  [120_000, 59_299],
])('maps event time %d to time %d of a clip that starts late', (eventTimeMs, expectedClipTimeMs) => {
  expect(getClipTimeMs(buildPlayableClip({ startMs: 60_700, durationMs: 59_300 }), eventTimeMs)).toBe(
    expectedClipTimeMs,
  );
});
