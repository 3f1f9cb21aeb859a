import { buildClip, type ClipOptions } from '../../../test/builders/buildClip';
import { buildTimeline } from '../../../test/builders/buildTimeline';
import { createMemoryByteSource } from '../../../test/support/memoryByteSource';
import type { EventTimeline } from '../recording/eventTimeline';
import { readEventTelemetry } from './readEventTelemetry';
import { splitAtGaps } from './telemetrySample';

const buildSteeringOptions = (steeringDeg: number): ClipOptions => ({ telemetry: () => ({ steeringDeg }) });

function readTrack(timeline: EventTimeline, optionsByPath: Record<string, ClipOptions>) {
  return readEventTelemetry(timeline, async ({ filePath }) =>
    createMemoryByteSource(buildClip({ durationMs: 1000, frameRate: 10, ...optionsByPath[filePath] })),
  );
}

test('prefers the front clip, and takes another camera in a segment whose front clip has none', async () => {
  const track = await readTrack(buildTimeline({ segmentDurationsMs: [1000, 1000] }), {
    '0-front.mp4': buildSteeringOptions(1),
    '0-back.mp4': buildSteeringOptions(2),
    '1-rightRepeater.mp4': buildSteeringOptions(3),
  });

  expect(track).toHaveLength(20);
  expect([track[0], track[10]]).toMatchObject([
    { eventTimeMs: 0, steeringDeg: 1 },
    { eventTimeMs: 1000, steeringDeg: 3 },
  ]);
});

test('shifts the samples of a clip that starts late', async () => {
  const timeline = buildTimeline({ segmentDurationsMs: [1350] });
  Object.assign(timeline.segments[0].clips.front!, { startMs: 350 });

  expect((await readTrack(timeline, { '0-front.mp4': buildSteeringOptions(1) }))[0].eventTimeMs).toBe(350);
});

test('is empty if no clip has telemetry', async () => {
  expect(await readTrack(buildTimeline(), {})).toEqual([]);
});

test.each([
  ['2026-11-15T09:00:03', 1],
  ['2026-11-15T09:00:04', 2],
])('a segment named %s, after one that ends at 09:00:01, gives %i runs', async (timestamp, runCount) => {
  const timeline = buildTimeline({ segmentDurationsMs: [1000, 1000] });
  timeline.segments[1].timestamp = timestamp;
  const track = await readTrack(timeline, {
    '0-front.mp4': buildSteeringOptions(1),
    '1-front.mp4': buildSteeringOptions(1),
  });

  expect(splitAtGaps(track)).toHaveLength(runCount);
});
