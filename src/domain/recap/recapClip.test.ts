import { buildTimeline } from '../../../test/builders/buildTimeline';
import { DEFAULT_RECAP_VIEW, planRecapClip } from './recapClip';

function buildSentryTimeline(overrides, segmentDurationsMs = [60_000, 60_000, 30_000]) {
  return {
    ...buildTimeline({ segmentDurationsMs }),
    triggerEventTimeMs: 70_000,
    triggerCamera: 'leftPillar',
    ...overrides,
  };
}

test.each([
  ['centers 5 s on the trigger', 70_000, 5_000, { startMs: 67_500, endMs: 72_500 }],
  ['centers a longer window', 70_000, 30_000, { startMs: 55_000, endMs: 85_000 }],
  ['keeps its length at the start', 1_000, 5_000, { startMs: 0, endMs: 5_000 }],
  ['keeps its length at the end', 150_000, 5_000, { startMs: 145_000, endMs: 150_000 }],
  ['falls back to 60 s before the end', null, 5_000, { startMs: 87_500, endMs: 92_500 }],
])('%s', (_name, triggerEventTimeMs, windowMs, expectedRange) => {
  expect(
    planRecapClip(buildSentryTimeline({ triggerEventTimeMs }), { camera: null, windowMs }).range,
  ).toEqual(expectedRange);
});

test('plays the whole of an event that is shorter than the window', () => {
  const timeline = buildSentryTimeline({ triggerEventTimeMs: null }, [3_000]);

  expect(planRecapClip(timeline, DEFAULT_RECAP_VIEW).range).toEqual({ startMs: 0, endMs: 3_000 });
});

test.each([
  [[], 'leftPillar'],
  [['leftPillar'], 'leftRepeater'],
  [['leftPillar', 'leftRepeater'], 'front'],
])('with %p damaged at the trigger it plays %s', (damagedCameras, expectedCamera) => {
  const timeline = buildSentryTimeline();
  for (const camera of damagedCameras) timeline.segments[1].clips[camera].status = 'damaged';

  expect(planRecapClip(timeline, DEFAULT_RECAP_VIEW)).toMatchObject({
    camera: expectedCamera,
    hasVideo: true,
  });
});

test('plays the front of an event without a trigger camera', () => {
  expect(planRecapClip(buildSentryTimeline({ triggerCamera: null }), DEFAULT_RECAP_VIEW).camera).toBe(
    'front',
  );
});

test('never replaces a held camera that has no video', () => {
  const timeline = buildSentryTimeline();
  delete timeline.segments[1].clips.back;

  expect(planRecapClip(timeline, { camera: 'back', windowMs: 5_000 })).toMatchObject({
    camera: 'back',
    hasVideo: false,
  });
});

test('counts a clip that is not yet downloaded as video', () => {
  const timeline = buildSentryTimeline();
  timeline.segments[1].clips.leftPillar.status = 'unprobed';

  expect(planRecapClip(timeline, DEFAULT_RECAP_VIEW)).toMatchObject({ camera: 'leftPillar', hasVideo: true });
});
