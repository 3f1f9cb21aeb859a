import { getSteppedTimeMs } from './frameStep';

const clip = { startMs: 1000, durationMs: 200, frameTimesMs: [0, 20, 30, 130, 160] };

test('visits every frame of a clip with uneven frame times once', () => {
  const visitedTimesMs = [1000];
  for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) {
    visitedTimesMs.push(getSteppedTimeMs(clip, visitedTimesMs.at(-1)!, 1));
  }

  expect(visitedTimesMs).toEqual([1000, 1025, 1080, 1145, 1180]);
});

test('steps back from anywhere inside a long frame to the previous one', () => {
  expect(getSteppedTimeMs(clip, 1129, -1)).toBe(1025);
});

test('steps from the last frame to just after the clip', () => {
  expect(getSteppedTimeMs(clip, 1180, 1)).toBe(1201);
});

test('steps from the first frame to just before the clip', () => {
  expect(getSteppedTimeMs(clip, 1010, -1)).toBe(999);
});

test.each([
  ['without video', null],
  ['before a clip that starts late', clip],
])('steps by the nominal frame duration %s', (_description, currentClip) => {
  expect(getSteppedTimeMs(currentClip, 500, 1)).toBeCloseTo(527.8, 1);
});
