import { CAMERAS, type Camera } from '../../src/domain/recording/camera';
import type { EventTimeline, PlayableClip } from '../../src/domain/recording/eventTimeline';
import { toLocalMs, toLocalTimestamp } from '../../src/domain/time/localTimestamp';

type TimelineOptions = Partial<Omit<EventTimeline, 'segments' | 'durationMs'>> & {
  segmentDurationsMs?: number[];
  startLocalTime?: string;
  sourceEventId?: string;
};

export function buildPlayableClip(overrides: Partial<PlayableClip> = {}): PlayableClip {
  return {
    status: 'ok',
    camera: 'front',
    location: { rootId: 'container', filePath: 'front.mp4' },
    sizeBytes: 1000,
    startMs: 0,
    durationMs: 60_000,
    firstFrameTimeMs: 0,
    width: 1448,
    height: 938,
    frameRate: 36,
    hasAudio: false,
    repairedFrom: null,
    ...overrides,
  };
}

/** Every camera has a full-length clip named `<segment index>-<camera>.mp4` in every segment. */
export function buildTimeline({
  segmentDurationsMs = [60_000],
  startLocalTime = '2026-11-15T09:00:00',
  sourceEventId = 'source-event',
  cameras = [...CAMERAS],
  ...overrides
}: TimelineOptions = {}): EventTimeline {
  let nextStartMs = 0;
  const segments = segmentDurationsMs.map((durationMs, index) => {
    const startMs = nextStartMs;
    nextStartMs += durationMs;
    const buildEntry = (camera: Camera) => {
      const location = { rootId: 'container', filePath: `${index}-${camera}.mp4` };
      return [camera, buildPlayableClip({ camera, location, startMs, durationMs })];
    };
    const timestamp = toLocalTimestamp(toLocalMs(startLocalTime) + startMs);
    return {
      sourceEventId,
      timestamp,
      startMs,
      durationMs,
      clips: Object.fromEntries(cameras.map(buildEntry)),
    };
  });
  return {
    durationMs: nextStartMs,
    cameras,
    segments,
    triggerEventTimeMs: null,
    triggerCamera: null,
    utcOffsetMinutes: 0,
    ...overrides,
  };
}
