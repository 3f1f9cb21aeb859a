import * as fc from 'fast-check';
import { buildEventData, composeReferenceFrame, listFrameTexts } from '../../../test/builders/buildEventData';
import { buildPlayableClip, buildTimeline } from '../../../test/builders/buildTimeline';
import { intersectRects } from '../math/rect';
import { CAMERAS, type Camera } from '../recording/camera';
import { createFrameComposer } from './composeFrame';
import { createDefaultProject, createEvidenceProject, createSingleCameraProject } from './createProject';
import { adjustCrop } from './editCrop';
import { setLayout, setOrientation } from './editStyle';
import { LAYOUT, LAYOUT_IDS, REFERENCE_FRAME_SIZES, type LayoutId } from './layout';
import { projectSchema } from './project';
import { getProjectTimeMapping } from './projectTimes';
import { hasInsetSlots } from './slotRects';

const FOUR_CAMERAS: Camera[] = ['front', 'back', 'leftRepeater', 'rightRepeater'];
const THREE_CAMERAS: Camera[] = ['front', 'leftRepeater', 'rightRepeater'];

const timeline = buildTimeline();
const eventData = buildEventData({ timeline });
const project = createDefaultProject(timeline);

function listCameras(layoutId: LayoutId, cameras: Camera[]) {
  const frame = composeReferenceFrame(
    setLayout(project, layoutId),
    buildEventData({ timeline: buildTimeline({ cameras }) }),
  );
  return frame.sources.map(({ camera }) => camera);
}

test('shows the front camera over three others by default', () => {
  const { sources } = composeReferenceFrame(project, eventData);

  expect(sources.map(({ camera, destinationRect }) => [camera, destinationRect])).toEqual([
    ['front', { x: 0, y: 0, width: 1920, height: 733 }],
    ['leftRepeater', { x: 0, y: 737, width: 637, height: 343 }],
    ['back', { x: 641, y: 737, width: 638, height: 343 }],
    ['rightRepeater', { x: 1283, y: 737, width: 637, height: 343 }],
  ]);
});

test.each([
  [LAYOUT.sixGrid, FOUR_CAMERAS, ['front', 'leftRepeater', 'back', 'rightRepeater']],
  [LAYOUT.threeAcross, FOUR_CAMERAS, THREE_CAMERAS],
  [LAYOUT.frontOverThree, THREE_CAMERAS, THREE_CAMERAS],
  [LAYOUT.backInset, THREE_CAMERAS, ['front', 'leftRepeater']],
  [LAYOUT.interior, THREE_CAMERAS, ['front']],
  [LAYOUT.single, ['back'], ['back']],
] as [LayoutId, Camera[], Camera[]][])(
  'layout %i with %j has no empty slot',
  (layoutId, cameras, expectedCameras) => {
    expect(listCameras(layoutId, cameras)).toEqual(expectedCameras);
  },
);

test('every layout keeps its pictures undistorted, inside the frame and apart', () => {
  const property = fc.property(
    fc.constantFrom(...LAYOUT_IDS),
    fc.constantFrom('portrait' as const, 'landscape' as const),
    fc.subarray([...CAMERAS], { minLength: 1 }),
    fc.record({
      zoom: fc.double({ min: 0, max: 4, noNaN: true }),
      centerX: fc.constantFrom(0, 0.3, 1),
      centerY: fc.constantFrom(0, 0.6, 1),
    }),
    (layoutId, orientation, cameras, crop) => {
      const styledProject = {
        ...setOrientation(setLayout(project, layoutId), orientation),
        crops: { front: crop },
      };
      const { sources } = composeReferenceFrame(
        styledProject,
        buildEventData({ timeline: buildTimeline({ cameras }) }),
      );
      const frameRect = { x: 0, y: 0, ...REFERENCE_FRAME_SIZES[orientation] };

      expect(projectSchema.safeParse(styledProject).error).toBeUndefined();
      for (const [index, { cropRect, destinationRect }] of sources.entries()) {
        const aspectRatio = (cropRect.width * 1448) / (cropRect.height * 938);
        expect(aspectRatio / (destinationRect.width / destinationRect.height)).toBeCloseTo(1, 1.5);
        expect(intersectRects(destinationRect, frameRect)).toEqual(destinationRect);
        expect(Math.max(cropRect.x + cropRect.width, cropRect.y + cropRect.height)).toBeLessThanOrEqual(1);
        const earlierSources = sources.slice(hasInsetSlots(layoutId) ? 1 : 0, index);
        expect(
          earlierSources.filter((source) => intersectRects(source.destinationRect, destinationRect)),
        ).toEqual([]);
      }
    },
  );

  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('falls back to the cameras of the layout when the event lacks a chosen one', () => {
  const pillarProject = {
    ...setLayout(project, LAYOUT.sideBySide),
    slotCameras: ['leftPillar', 'front'] as Camera[],
  };

  const frame = composeReferenceFrame(
    pillarProject,
    buildEventData({ timeline: buildTimeline({ cameras: FOUR_CAMERAS }) }),
  );

  expect(frame.sources.map(({ camera }) => camera)).toEqual(['front', 'back']);
});

test.each([
  [9_999, ['front', 'leftRepeater', 'back', 'rightRepeater']],
  [10_000, ['back', 'leftRepeater', 'front', 'rightRepeater']],
  [20_000, ['leftPillar', 'leftRepeater', 'back', 'rightRepeater']],
])(
  'a cut takes the primary slot, swapping with a visible camera, at %i ms',
  (eventTimeMs, expectedCameras) => {
    const cuts = [
      { atMs: 10_000, camera: 'back' },
      { atMs: 20_000, camera: 'leftPillar' },
    ] as const;

    const { sources } = composeReferenceFrame(project, { ...eventData, cuts }, eventTimeMs);

    expect(sources.map(({ camera }) => camera)).toEqual(expectedCameras);
  },
);

test.each([
  [29_999, []],
  [30_000, ['No video']],
])('a clip that is truncated at 30 s draws at %i ms: %j', (eventTimeMs, expectedTexts) => {
  const truncatedTimeline = buildTimeline();
  truncatedTimeline.segments[0]!.clips.back = buildPlayableClip({ camera: 'back', durationMs: 30_000 });

  const frame = composeReferenceFrame(project, buildEventData({ timeline: truncatedTimeline }), eventTimeMs);

  expect(listFrameTexts(frame, 'noVideo')).toEqual(expectedTexts);
});

test('scales the slots with the output size', () => {
  const { sources } = createFrameComposer(eventData, { width: 1280, height: 720 }).composeFrame(project, 0);

  expect(sources[3]!.destinationRect).toEqual({ x: 855, y: 491, width: 425, height: 229 });
});

test('a vertical single video starts in portrait with its whole picture', () => {
  const videoTimeline = buildTimeline({ cameras: ['front'] });
  videoTimeline.segments[0]!.clips.front = buildPlayableClip({ width: 1080, height: 1440 });

  const { sources } = composeReferenceFrame(
    createDefaultProject(videoTimeline),
    buildEventData({ timeline: videoTimeline }),
  );

  expect(sources).toMatchObject([
    {
      cropRect: { x: 0, y: 0, width: 1, height: 1 },
      destinationRect: { x: 0, y: 240, width: 1080, height: 1440 },
    },
  ]);
});

describe('crop', () => {
  const singleProject = setLayout(project, LAYOUT.single);
  const [source] = composeReferenceFrame(singleProject, eventData).sources;

  test('follows the finger', () => {
    const { crops } = adjustCrop(singleProject, source!, { x: 384, y: 0 }, 2);

    expect(crops.front).toEqual({ zoom: 2, centerX: 0.4, centerY: 0.5 });
  });

  test('follows the finger on a mirrored camera', () => {
    const { crops } = adjustCrop(singleProject, { ...source!, isMirrored: true }, { x: 384, y: 0 }, 2);

    expect(crops.front?.centerX).toBe(0.6);
  });

  test('stops at the edge of the picture and at the largest zoom', () => {
    const { crops } = adjustCrop(singleProject, source!, { x: 50_000, y: 0 }, 10);

    expect(crops.front).toMatchObject({ zoom: 4, centerX: 0.125 });
  });
});

describe('generated projects', () => {
  const range = { startMs: 10_000, endMs: 15_000 };
  const editedEventData = buildEventData({
    cuts: [{ atMs: 0, camera: 'front' }],
    annotations: [{ id: 'note', name: 'Near miss', color: '#FFFFFF', ...range }],
    settings: { areRearCamerasMirrored: true, assistVersion: '13' },
  });

  test('a recap part shows its camera and label in spite of cuts', () => {
    const recapProject = createSingleCameraProject(timeline, {
      camera: 'back',
      range,
      label: 'Impact · Back',
    });

    const frame = composeReferenceFrame(recapProject, editedEventData, 10_000);

    expect(frame.sources.map(({ camera }) => camera)).toEqual(['back']);
    expect(listFrameTexts(frame)).toContain('Impact · Back');
  });

  test('an evidence copy is uncropped, unmirrored and in real time', () => {
    const evidenceProject = createEvidenceProject(timeline, { cameras: ['back', 'leftRepeater'], range });

    const frame = composeReferenceFrame(evidenceProject, editedEventData, 10_000);

    const wholePicture = {
      isMirrored: false,
      cropRect: { width: expect.closeTo(1), height: expect.closeTo(1) },
    };
    expect(frame.sources).toMatchObject([
      { camera: 'back', ...wholePicture },
      { camera: 'leftRepeater', ...wholePicture },
    ]);
    expect(listFrameTexts(frame)).toEqual(['Back', 'Left repeater', '09:00:10', 'Nov 15, 2026']);
    expect(getProjectTimeMapping(evidenceProject, timeline).outputDurationMs).toBe(5_000);
  });
});
