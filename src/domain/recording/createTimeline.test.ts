import { buildManifest, buildProbe, buildStoredClip } from '../../../test/builders/buildManifest';
import { createTimeline } from './createTimeline';

const DAMAGED = { status: 'damaged' } as const;
const SECOND_MINUTE = '2026-11-15T09:01:01';

test('plays segments back to back, each as long as its longest readable clip', () => {
  const timeline = createTimeline([
    buildManifest([
      buildStoredClip({ segmentTimestamp: SECOND_MINUTE, durationMs: 20_000 }),
      buildStoredClip({ durationMs: 59_000 }),
      buildStoredClip({ camera: 'back', durationMs: 59_400 }),
    ]),
  ]);

  expect(timeline).toMatchObject({
    durationMs: 79_400,
    cameras: ['front', 'back'],
    segments: [
      { startMs: 0, durationMs: 59_400 },
      { startMs: 59_400, durationMs: 20_000 },
    ],
  });
});

test.each([
  [59_300, 700],
  [59_299, 0],
])('starts a clip of %d ms at %d ms of a 60 s segment', (durationMs, startMs) => {
  const timeline = createTimeline([
    buildManifest([buildStoredClip(), buildStoredClip({ camera: 'back', durationMs })]),
  ]);

  expect(timeline.segments[0].clips.back).toMatchObject({ startMs, durationMs });
});

test('keeps a segment without a readable clip, with duration 0', () => {
  const timeline = createTimeline([
    buildManifest([buildStoredClip(), buildStoredClip({ segmentTimestamp: SECOND_MINUTE, probe: DAMAGED })]),
  ]);

  expect(timeline.segments[1]).toMatchObject({ durationMs: 0, clips: { front: { status: 'damaged' } } });
});

test('uses the estimate for an unprobed segment', () => {
  const timeline = createTimeline([
    buildManifest([buildStoredClip({ probe: null, estimatedDurationMs: 21_000 })]),
  ]);

  expect(timeline.segments[0]).toMatchObject({
    durationMs: 21_000,
    clips: { front: { status: 'unprobed' } },
  });
});

test('plays the repaired copy of a damaged clip from the start of its segment', () => {
  const repairedCopy = {
    filePath: 'repaired.mp4',
    sizeBytes: 900,
    probe: buildProbe({ durationMs: 59_500 }),
  };
  const timeline = createTimeline([
    buildManifest([buildStoredClip(), buildStoredClip({ camera: 'back', probe: DAMAGED, repairedCopy })]),
  ]);

  expect(timeline.segments[0].clips.back).toMatchObject({
    status: 'ok',
    startMs: 0,
    location: { filePath: 'repaired.mp4' },
    repairedFrom: { filePath: 'clip.mp4' },
  });
});

test.each([
  ['2026-11-15T08:59:50', 0],
  ['2026-11-15T09:00:30', 30_000],
  ['2026-11-15T09:01:00', 59_000],
  ['2026-11-15T09:01:06', 64_000],
  ['2026-11-15T09:05:00', 79_000],
  [null, null],
])('locates the trigger %s at %s ms', (triggerLocalTime, triggerEventTimeMs) => {
  const clips = [
    buildStoredClip({ durationMs: 59_000 }),
    buildStoredClip({ segmentTimestamp: SECOND_MINUTE, durationMs: 20_000 }),
  ];

  expect(createTimeline([buildManifest(clips, { triggerLocalTime })]).triggerEventTimeMs).toBe(
    triggerEventTimeMs,
  );
});

test('takes the trigger of a merged event from its first event.json', () => {
  const timeline = createTimeline([
    buildManifest([buildStoredClip()], undefined, 'first'),
    buildManifest(
      [buildStoredClip({ segmentTimestamp: SECOND_MINUTE })],
      { triggerLocalTime: '2026-11-15T09:01:11' },
      'second',
    ),
  ]);

  expect(timeline.triggerEventTimeMs).toBe(70_000);
});

test.each([
  [['front', 'leftRepeater', 'leftPillar'], 'leftPillar'],
  [['front', 'leftRepeater'], 'leftRepeater'],
  [['front', 'rightRepeater'], 'front'],
] as const)('with the cameras %j, a left pillar trigger selects %s', (cameras, triggerCamera) => {
  const clips = cameras.map((camera) => buildStoredClip({ camera }));

  expect(createTimeline([buildManifest(clips, { camera: 'leftPillar' })]).triggerCamera).toBe(triggerCamera);
});

test.each([
  ['2026-11-15T17:00:03Z', -480],
  ['2026-11-15T09:00:02Z', 0],
  ['2026-11-15T03:15:00Z', 345],
  ['2026-11-15T21:00:00Z', -720],
  ['2026-11-15T21:15:00Z', null],
  ['2026-11-14T19:00:00Z', 840],
  ['2026-11-14T18:45:00Z', null],
])('gives a 09:00 clip created at %s the UTC offset %s', (creationTime, utcOffsetMinutes) => {
  const clip = buildStoredClip({ probe: buildProbe({ creationEpochMs: Date.parse(creationTime) }) });

  expect(createTimeline([buildManifest([clip])]).utcOffsetMinutes).toBe(utcOffsetMinutes);
});
