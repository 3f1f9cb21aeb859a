import { buildTimeline } from '../../../test/builders/buildTimeline';
import { createDefaultProject } from './createProject';
import {
  findFreeRange,
  moveRangeEdge,
  proposeSpeedRange,
  putSpeedRange,
  setRangeEdge,
  snapHandleTime,
} from './editRanges';
import { getProjectTimeMapping, setTrimRange } from './projectTimes';

const LIMITS = { startMs: 0, endMs: 60_000 };
const RANGE = { startMs: 10_000, endMs: 40_000 };

const timeline = buildTimeline();
const project = putSpeedRange(createDefaultProject(timeline), timeline, { id: 'first', speed: 8, ...RANGE });

test.each([
  [8, 33_750],
  [0.5, 90_000],
])('30 s of a minute at %dx give a length of %i ms', (speed, expectedMs) => {
  const changedProject = putSpeedRange(project, timeline, { id: 'first', speed, ...RANGE });

  expect(getProjectTimeMapping(changedProject, timeline).outputDurationMs).toBe(expectedMs);
});

test.each([
  [5_000, { startMs: 5_000, endMs: 10_000 }],
  [10_000, null],
  [39_999, null],
  [40_000, { startMs: 40_000, endMs: 50_000 }],
  [60_000, { startMs: 50_000, endMs: 60_000 }],
])('a range that is added at %i ms avoids the existing one', (eventTimeMs, expectedRange) => {
  expect(proposeSpeedRange(project, timeline, eventTimeMs, 'new')).toEqual(
    expectedRange && { id: 'new', speed: 8, ...expectedRange },
  );
});

test('a new range lies inside the trim', () => {
  const trimmedProject = setTrimRange(project, timeline, { startMs: 45_000, endMs: 48_000 });

  expect(proposeSpeedRange(trimmedProject, timeline, 0, 'new')).toMatchObject({
    startMs: 45_000,
    endMs: 48_000,
  });
});

test('a range can grow as far as its neighbor', () => {
  const changedProject = putSpeedRange(project, timeline, {
    id: 'second',
    speed: 2,
    startMs: 50_000,
    endMs: 55_000,
  });

  expect(findFreeRange(changedProject, timeline, 50_000, 'second')).toEqual({
    startMs: 40_000,
    endMs: 60_000,
  });
});

test.each([
  ['startMs', 45_000, { startMs: 39_500, endMs: 40_000 }],
  ['startMs', -5_000, { startMs: 0, endMs: 40_000 }],
  ['endMs', 0, { startMs: 10_000, endMs: 10_500 }],
  ['endMs', 70_000, { startMs: 10_000, endMs: 60_000 }],
] as const)('dragging %s to %i ms stops in time', (edge, timeMs, expectedRange) => {
  expect(moveRangeEdge(RANGE, edge, timeMs, LIMITS)).toEqual(expectedRange);
});

test('a start that is set after the end moves the end to its limit', () => {
  expect(setRangeEdge(RANGE, 'startMs', 45_000, LIMITS)).toEqual({ startMs: 45_000, endMs: 60_000 });
});

test.each([
  [10_400, 360, 10_000],
  [10_440, 3_600, 10_400],
  [31_200, 360, 30_250],
  [31_300, 360, 31_000],
  [61_000, 360, 60_000],
])('a handle at %i ms on a track of %i points snaps to %i ms', (timeMs, width, expectedMs) => {
  expect(snapHandleTime(timeMs, 30_250, { range: LIMITS, width })).toBe(expectedMs);
});
