import { buildTimeline } from '../../../test/builders/buildTimeline';
import { getOpeningCamera, getOpeningTimeMs } from './openingPosition';

test.each([
  [45_000, 35_000],
  [4_000, 0],
  [null, 0],
])('opens an event with the trigger at %s at %d ms', (triggerEventTimeMs, expectedTimeMs) => {
  expect(getOpeningTimeMs(buildTimeline({ triggerEventTimeMs }))).toBe(expectedTimeMs);
});

test('opens on the trigger camera', () => {
  expect(getOpeningCamera(buildTimeline({ triggerCamera: 'back' }), 0)).toBe('back');
});

test('opens on the front camera if the trigger camera is damaged', () => {
  const timeline = buildTimeline({ triggerCamera: 'back' });
  Object.assign(timeline.segments[0]!.clips.back!, { status: 'damaged' });

  expect(getOpeningCamera(timeline, 0)).toBe('front');
});
