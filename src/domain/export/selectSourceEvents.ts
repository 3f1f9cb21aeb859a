import { CAMERAS } from '../recording/camera';
import type { EventTimeline, TimelineSegment } from '../recording/eventTimeline';

function moveSegment(segment: TimelineSegment, startMs: number): TimelineSegment {
  const offsetMs = startMs - segment.startMs;
  const clipEntries = Object.values(segment.clips).map((clip) => [
    clip.camera,
    clip.status === 'ok' ? { ...clip, startMs: clip.startMs + offsetMs } : clip,
  ]);
  return { ...segment, startMs, clips: Object.fromEntries(clipEntries) };
}

/** Returns the timeline of `sourceEventIds` alone, however `timelines` group them now. It has no trigger. */
export function selectSourceEvents(
  timelines: readonly EventTimeline[],
  sourceEventIds: readonly string[],
): EventTimeline {
  let durationMs = 0;
  const segments = timelines
    .flatMap((timeline) => timeline.segments)
    .filter(({ sourceEventId }) => sourceEventIds.includes(sourceEventId))
    .map((segment) => {
      const movedSegment = moveSegment(segment, durationMs);
      durationMs += segment.durationMs;
      return movedSegment;
    });
  return {
    durationMs,
    cameras: CAMERAS.filter((camera) => segments.some(({ clips }) => clips[camera])),
    segments,
    triggerEventTimeMs: null,
    triggerCamera: null,
    utcOffsetMinutes:
      timelines.find(({ utcOffsetMinutes }) => utcOffsetMinutes !== null)?.utcOffsetMinutes ?? null,
  };
}
