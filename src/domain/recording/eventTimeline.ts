import type { FileLocation } from '../files/fileLocation';
import { findLastIndexAtOrBefore } from '../math/findLastIndexAtOrBefore';
import { toLocalMs, type LocalTimestamp } from '../time/localTimestamp';
import type { Camera } from './camera';

type ClipFile = { camera: Camera; location: FileLocation; sizeBytes: number };

export type PlayableClip = ClipFile & {
  status: 'ok';
  /** Event time of the clip's first frame: up to 700 ms after the start of its segment. */
  startMs: number;
  durationMs: number;
  /** A video player's position at the first frame. It is above 0 only in some remuxed files. */
  firstFrameTimeMs: number;
  /** Displayed size in pixels, after the track's rotation. */
  width: number;
  height: number;
  /** Mean frames per second. */
  frameRate: number;
  hasAudio: boolean;
  /** The damaged original, if this clip is its repaired copy and therefore has estimated timing. */
  repairedFrom: FileLocation | null;
};

/** `unprobed` occurs only in events linked to a cloud directory or a hub. */
export type TimelineClip = PlayableClip | (ClipFile & { status: 'damaged' | 'encrypted' | 'unprobed' });

export type TimelineSegment = {
  sourceEventId: string;
  timestamp: LocalTimestamp;
  /** Event time. */
  startMs: number;
  /** 0 without a readable clip; an estimate while the clips are unprobed. */
  durationMs: number;
  clips: Partial<Record<Camera, TimelineClip>>;
};

/** An event laid out in event time. It is derived from the stored clips and never stored. */
export type EventTimeline = {
  durationMs: number;
  /** Every camera with at least one clip, in the order of `CAMERAS`. */
  cameras: Camera[];
  /** Back to back, ordered by `startMs`. */
  segments: TimelineSegment[];
  triggerEventTimeMs: number | null;
  triggerCamera: Camera | null;
  utcOffsetMinutes: number | null;
};

/** Returns the segment that plays at `eventTimeMs`. Times outside the event give the first or last one. */
export function findSegmentAt(timeline: EventTimeline, eventTimeMs: number): TimelineSegment {
  const { segments } = timeline;
  let index = findLastIndexAtOrBefore(segments, Math.max(eventTimeMs, 0), (segment) => segment.startMs);
  while (index > 0 && segments[index]?.durationMs === 0) index -= 1;
  const segment = segments[index];
  if (!segment) throw new RangeError(`timeline has no segment at eventTimeMs ${eventTimeMs}`);
  return segment;
}

/** Returns the car's wall clock at `eventTimeMs`, in local milliseconds. */
export function getLocalMsAt(timeline: EventTimeline, eventTimeMs: number): number {
  const segment = findSegmentAt(timeline, eventTimeMs);
  return toLocalMs(segment.timestamp) + eventTimeMs - segment.startMs;
}
