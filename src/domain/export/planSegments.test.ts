import * as fc from 'fast-check';
import { buildPart, setSpeed } from '../../../test/builders/buildExportPart';
import { buildTrack } from '../../../test/builders/buildTelemetry';
import { buildPlayableClip, buildTimeline } from '../../../test/builders/buildTimeline';
import { createFrameComposer } from '../edit/composeFrame';
import { getProjectTimeMapping, setTrimRange } from '../edit/projectTimes';
import { mapOutputToEventTimeMs } from '../edit/timeMapping';
import { CAMERAS } from '../recording/camera';
import { getEncoderConfig } from './exportQuality';
import { planSegments } from './planSegments';
import type { ResolvedPart } from './splitOutput';

function createPlans(part: ResolvedPart, frameRate: 30 | 60 = 30) {
  const config = getEncoderConfig({ resolution: '720p', frameRate }, 'landscape');
  return planSegments([part], config).map(({ createPlan }) =>
    createPlan({ outputUri: '', fontUris: [], getClipUri: ({ filePath }) => filePath }),
  );
}

function summarizePlans(part: ResolvedPart) {
  return createPlans(part).map(({ frameCount, sources }) => [
    frameCount,
    sources[0]?.uri,
    sources[0]?.startTimeUs,
  ]);
}

test('splits at 5 s of output, at a cut and at a clip boundary', () => {
  const timeline = buildTimeline({ segmentDurationsMs: [8000, 1000] });

  expect(summarizePlans(buildPart({ timeline, cuts: [{ atMs: 6000, camera: 'back' }] }))).toEqual([
    [150, '0-front.mp4', 0],
    [30, '0-front.mp4', 5_000_000],
    [60, '0-back.mp4', 6_000_000],
    [30, '1-back.mp4', 0],
  ]);
});

test('splits a hyperlapse at 20 s of source', () => {
  const part = setSpeed(
    buildPart({ timeline: buildTimeline({ segmentDurationsMs: [32_000] }) }),
    0,
    32_000,
    32,
  );

  expect(summarizePlans(part)).toEqual([
    [18, '0-front.mp4', 0],
    [12, '0-front.mp4', 19_200_000],
  ]);
});

test('keeps the frame grid across a boundary that falls between two frames', () => {
  expect(summarizePlans(buildPart({ timeline: buildTimeline({ segmentDurationsMs: [1010, 990] }) }))).toEqual(
    [
      [31, '0-front.mp4', 0],
      [29, '1-front.mp4', 23_333],
    ],
  );
});

test.each([
  ['starts late', { startMs: 400, durationMs: 5600 }, [-400_000, 4_600_000]],
  ['has a first timestamp above 0', { firstFrameTimeMs: 80, durationMs: 6000 }, [80_000, 5_080_000]],
  ['is truncated', { durationMs: 2000 }, [0, undefined]],
])('positions a clip that %s', (_description, clipOverrides, expectedStartTimesUs) => {
  const timeline = buildTimeline({ segmentDurationsMs: [6000], cameras: ['front'] });
  timeline.segments[0].clips.front = buildPlayableClip(clipOverrides);

  expect(createPlans(buildPart({ timeline })).map(({ sources }) => sources[0]?.startTimeUs)).toEqual(
    expectedStartTimesUs,
  );
});

test('gives a static layer one keyframe, and the timestamp one per second', () => {
  const [{ layers }] = createPlans(
    buildPart({ timeline: buildTimeline({ segmentDurationsMs: [3000], cameras: ['front'] }) }),
  );

  expect(layers.map(({ keyframes }) => keyframes.map(({ frameIndex }) => frameIndex))).toEqual([
    [0, 30, 60],
    [0],
  ]);
});

test('every frame of any edit shows what the preview composes for its output time', () => {
  const timeArbitrary = fc.nat(9000);
  const editArbitrary = fc.record({
    segmentDurationsMs: fc.array(fc.integer({ min: 1500, max: 4000 }), { minLength: 1, maxLength: 3 }),
    cutTimesMs: fc.uniqueArray(timeArbitrary, { maxLength: 3 }),
    trimStartMs: fc.nat(1000),
    speedRange: fc.tuple(timeArbitrary, timeArbitrary, fc.constantFrom(0.25, 0.5, 2, 8, 32)),
    frameRate: fc.constantFrom(30 as const, 60 as const),
  });
  const track = buildTrack(12_000, (eventTimeMs) => ({ speedKph: eventTimeMs / 100 }));

  const property = fc.property(
    editArbitrary,
    ({ segmentDurationsMs, cutTimesMs, trimStartMs, speedRange, frameRate }) => {
      const timeline = buildTimeline({ segmentDurationsMs });
      const cuts = cutTimesMs
        .sort((first, second) => first - second)
        .map((atMs, index) => ({ atMs, camera: CAMERAS[index + 1] }));
      const [speedStartMs, speedDurationMs, speed] = speedRange;
      const { eventData, ...part } = setSpeed(
        buildPart({ timeline, cuts, track }),
        speedStartMs,
        speedStartMs + speedDurationMs,
        speed,
      );
      const project = setTrimRange(part.project, timeline, {
        startMs: trimStartMs,
        endMs: timeline.durationMs,
      });
      const mapping = getProjectTimeMapping(project, timeline);
      const composer = createFrameComposer(eventData, { width: 1280, height: 720 });

      const frames = createPlans({ project, eventData }, frameRate).flatMap((plan) =>
        Array.from({ length: plan.frameCount }, (_value, index) => ({
          uris: plan.sources.map(({ uri }) => uri).join(),
          clipTimeMs: plan.sources[0].startTimeUs / 1000 + (index * plan.playbackRate * 1000) / frameRate,
        })),
      );

      expect(Math.abs(frames.length - (mapping.outputDurationMs * frameRate) / 1000)).toBeLessThanOrEqual(1);
      const mismatchedFrames = frames.filter(({ uris, clipTimeMs }, frameIndex) => {
        const eventTimeMs = mapOutputToEventTimeMs(mapping, (frameIndex * 1000) / frameRate) + 1e-6;
        const clips = composer.getScene(project, eventTimeMs).sources.map(({ clip }) => clip!);
        const expectedUris = clips.map(({ location }) => location.filePath).join();
        return uris !== expectedUris || Math.abs(clips[0].startMs + clipTimeMs - eventTimeMs) > 0.01;
      });
      expect(mismatchedFrames).toEqual([]);
    },
  );
  fc.assert(property, { seed: 4, numRuns: 100 });
});
