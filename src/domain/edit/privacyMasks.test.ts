import * as fc from 'fast-check';
import { buildEventData, composeReferenceFrame } from '../../../test/builders/buildEventData';
import { buildTimeline } from '../../../test/builders/buildTimeline';
import type { Point, Rect } from '../math/geometry';
import type { PathCommand } from '../overlay/drawCommand';
import { CAMERAS, type Camera } from '../recording/camera';
import type { PlayableClip } from '../recording/eventTimeline';
import type { ComposedFrame } from './composeFrame';
import { createDefaultProject } from './createProject';
import { addMask, removeMaskKeyframe, setMaskKeyframe, setMaskRange } from './editMasks';
import { setLayout, setOrientation } from './editStyle';
import { LAYOUT, LAYOUT_IDS } from './layout';
import { getMaskRectAt } from './privacyMasks';
import { resolveMasks } from './projectTimes';

const PLATE = { x: 0.5, y: 0.5, width: 0.1, height: 0.05 };

const timeline = buildTimeline();
const eventData = buildEventData({ timeline });
const singleProject = setLayout(createDefaultProject(timeline), LAYOUT.single);

function createMaskedProject(rect: Rect, camera: Camera = 'front') {
  const [source] = composeReferenceFrame(singleProject, eventData).sources;
  const project = addMask(singleProject, timeline, 'plate', { ...source!, camera }, 0);
  return setMaskKeyframe(project, timeline, 'plate', 0, rect);
}

function containsPoint({ x, y, width, height }: Rect, point: Point) {
  return point.x >= x && point.x < x + width && point.y >= y && point.y < y + height;
}

/** Applies the even-odd rule to the rectangles of the mask's path, within the bounds of its layer. */
function isCovered({ layers }: ComposedFrame, point: Point) {
  const layer = layers.find(({ id }) => id === 'mask-plate');
  const command = layer?.commands[0] as PathCommand | undefined;
  if (!layer || !command || !containsPoint(layer.bounds, point)) return false;
  const [offsetX, offsetY] = [layer.bounds.x + command.matrix[4], layer.bounds.y + command.matrix[5]];
  const rects = command.segments.flatMap((segment, index) => {
    if (segment[0] !== 'M') return [];
    const [, right, bottom] = command.segments[index + 2] as ['L', number, number];
    return {
      x: segment[1] + offsetX,
      y: segment[2] + offsetY,
      width: right - segment[1],
      height: bottom - segment[2],
    };
  });
  return rects.filter((rect) => containsPoint(rect, point)).length % 2 === 1;
}

test('is opaque', () => {
  const layer = composeReferenceFrame(createMaskedProject(PLATE), eventData).layers.find(
    ({ id }) => id === 'mask-plate',
  );

  expect(layer).toMatchObject({
    opacity: 1,
    bounds: { x: 958, y: 538, width: 196, height: 66 },
    commands: [{ fill: '#15171A' }],
  });
});

test('covers its subject in every layout, crop, cut and mirroring, and no other camera', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const property = fc.property(
    fc.record({
      layoutId: fc.constantFrom(...LAYOUT_IDS),
      orientation: fc.constantFrom('portrait' as const, 'landscape' as const),
      camera: fc.constantFrom(...CAMERAS),
      cutCamera: fc.constantFrom(...CAMERAS),
      areRearCamerasMirrored: fc.boolean(),
      crop: fc.record({ zoom: fraction.map((value) => value * 3), centerX: fraction, centerY: fraction }),
      origin: fc.record({ x: fraction.map((value) => value * 0.6), y: fraction.map((value) => value * 0.6) }),
      subject: fc.record({ x: fraction, y: fraction }),
    }),
    ({ layoutId, orientation, camera, cutCamera, areRearCamerasMirrored, crop, origin, subject }) => {
      const maskedProject = createMaskedProject({ ...origin, width: 0.4, height: 0.4 }, camera);
      const project = {
        ...setOrientation(setLayout(maskedProject, layoutId), orientation),
        crops: { [camera]: crop },
      };
      const settings = { areRearCamerasMirrored, assistVersion: '' };
      const frame = composeReferenceFrame(
        project,
        { ...eventData, settings, cuts: [{ atMs: 0, camera: cutCamera }] },
        1_000,
      );
      const source = frame.sources.find((candidate) => candidate.camera === camera);
      fc.pre(source !== undefined);

      const { cropRect, destinationRect, isMirrored } = source;
      const x = (origin.x + subject.x * 0.4 - cropRect.x) / cropRect.width;
      const y = (origin.y + subject.y * 0.4 - cropRect.y) / cropRect.height;
      const point = {
        x: destinationRect.x + (isMirrored ? 1 - x : x) * destinationRect.width,
        y: destinationRect.y + y * destinationRect.height,
      };
      const topSource = frame.sources.findLast((candidate) =>
        containsPoint(candidate.destinationRect, point),
      );
      expect(isCovered(frame, point)).toBe(topSource === source);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test.each([
  [9_949, false],
  [9_950, true],
  [20_049, true],
  [20_050, false],
])('a mask from 10 s to 20 s, with a margin of one frame, covers at %i ms: %s', (eventTimeMs, expected) => {
  const project = setMaskRange(createMaskedProject(PLATE), timeline, 'plate', {
    startMs: 10_000,
    endMs: 20_000,
  });

  expect(isCovered(composeReferenceFrame(project, eventData, eventTimeMs), { x: 1000, y: 560 })).toBe(
    expected,
  );
});

test('a new mask lasts to the last instant of an event of fractional duration', () => {
  const fractionalTimeline = buildTimeline({ segmentDurationsMs: [59_972.2] });
  const [source] = composeReferenceFrame(singleProject, eventData).sources;

  const project = addMask(singleProject, fractionalTimeline, 'plate', source!, 30_000);

  expect(resolveMasks(project, fractionalTimeline)).toMatchObject([{ startMs: 0, endMs: 59_972.2 }]);
});

test('covers its subject along the whole way between two keyframes', () => {
  const project = setMaskKeyframe(createMaskedProject(PLATE), timeline, 'plate', 10_000, {
    ...PLATE,
    x: 0.1,
  });

  const frame = composeReferenceFrame(project, eventData, 5_000);

  expect([300, 670, 1050].map((x) => isCovered(frame, { x, y: 560 }))).toEqual([false, true, false]);
});

test.each([
  [0, 0.25],
  [1_500, 0.5],
  [9_000, 0.75],
])('holds the first and last keyframe and interpolates between them, at %i ms', (eventTimeMs, expectedX) => {
  const keyframes = [
    { eventTimeMs: 1_000, rect: { ...PLATE, x: 0.25 } },
    { eventTimeMs: 2_000, rect: { ...PLATE, x: 0.75 } },
  ];

  expect(getMaskRectAt(keyframes, eventTimeMs).x).toBe(expectedX);
});

test.each([
  [14, 1],
  [15, 2],
])('a change %i ms after a keyframe leaves %i keyframes', (eventTimeMs, expectedCount) => {
  const project = setMaskKeyframe(createMaskedProject(PLATE), timeline, 'plate', eventTimeMs, PLATE);

  expect(project.masks[0]!.keyframes).toHaveLength(expectedCount);
});

test('keeps the only keyframe', () => {
  expect(
    removeMaskKeyframe(createMaskedProject(PLATE), timeline, 'plate', 0).masks[0]!.keyframes,
  ).toHaveLength(1);
});

describe('while one source frame is held', () => {
  // The subject crosses half of the picture, 960 px, in 500 ms.
  const movingProject = setMaskKeyframe(
    createMaskedProject({ ...PLATE, x: 0 }),
    timeline,
    'plate',
    500,
    PLATE,
  );

  function buildEventDataWithClip(overrides: Partial<PlayableClip>) {
    const changedTimeline = buildTimeline();
    Object.assign(changedTimeline.segments[0]!.clips.front!, overrides);
    return buildEventData({ timeline: changedTimeline });
  }

  test('covers the position of a fast subject in that frame', () => {
    // The frame of 250 ms is shown until 277.8 ms, and the subject's left edge is at 480 px in it.
    const frame = composeReferenceFrame(movingProject, eventData, 277);

    expect([481, 420].map((x) => isCovered(frame, { x, y: 560 }))).toEqual([true, false]);
  });

  test('covers every frame of its range in a video of 5 fps', () => {
    const range = { startMs: 10_190, endMs: 20_000 };
    const project = setMaskRange(createMaskedProject(PLATE), timeline, 'plate', range);

    const frame = composeReferenceFrame(project, buildEventDataWithClip({ frameRate: 5 }), 10_000);

    expect(isCovered(frame, { x: 1000, y: 560 })).toBe(true);
  });

  test('covers the first frame of a late clip for as long as it stands in for the start', () => {
    const range = { startMs: 600, endMs: 20_000 };
    const project = setMaskRange(createMaskedProject(PLATE), timeline, 'plate', range);

    const frame = composeReferenceFrame(project, buildEventDataWithClip({ startMs: 600 }), 0);

    expect(isCovered(frame, { x: 1000, y: 560 })).toBe(true);
  });
});
