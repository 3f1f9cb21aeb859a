import type { ByteSource } from '../files/byteSource';
import type { FileLocation } from '../files/fileLocation';
import { CAMERAS } from '../recording/camera';
import type { EventTimeline, PlayableClip, TimelineSegment } from '../recording/eventTimeline';
import { toLocalMs } from '../time/localTimestamp';
import { readClipTelemetry } from './readClipTelemetry';
import type { TelemetrySample, TelemetryTrack } from './telemetrySample';

export type OpenByteSource = (location: FileLocation) => Promise<ByteSource>;

/** File names have a resolution of one second, so consecutive segments can appear this far apart. */
const MAX_CONTINUOUS_SEGMENT_GAP_MS = 2000;

/** Returns the clips that can hold the segment's telemetry, in order of preference: the front one first. */
export function listTelemetryClips(segment: TimelineSegment): PlayableClip[] {
  return CAMERAS.map((camera) => segment.clips[camera]).filter((clip) => clip?.status === 'ok');
}

/** Returns the samples of the first clip that has any. */
export async function readSegmentTelemetry(
  segment: TimelineSegment,
  openByteSource: OpenByteSource,
  signal?: AbortSignal,
): Promise<TelemetryTrack> {
  for (const clip of listTelemetryClips(segment)) {
    const source = await openByteSource(clip.location);
    const samples = await readClipTelemetry(source, clip.startMs, signal).finally(() => source.close());
    if (samples.length > 0) return samples;
  }
  return [];
}

/** `segmentTracks` is indexed like `timeline.segments`, and undefined for a segment that is not read. */
export function joinSegmentTracks(
  { segments }: EventTimeline,
  segmentTracks: readonly (TelemetryTrack | undefined)[],
): TelemetryTrack {
  const track: TelemetrySample[] = [];
  let previousEndLocalMs = Infinity;
  segments.forEach((segment, segmentIndex) => {
    const samples = segmentTracks[segmentIndex];
    if (!samples?.[0]) return;
    const startLocalMs = toLocalMs(segment.timestamp);
    const startIndex = track.length;
    samples.forEach((sample) => track.push(sample));
    if (startLocalMs - previousEndLocalMs > MAX_CONTINUOUS_SEGMENT_GAP_MS) {
      track[startIndex] = { ...samples[0], followsRecordingGap: true };
    }
    previousEndLocalMs = startLocalMs + segment.durationMs;
  });
  return track;
}

/** Reads every probed segment without a cache. The track is empty if the event has no telemetry. */
export async function readEventTelemetry(
  timeline: EventTimeline,
  openByteSource: OpenByteSource,
): Promise<TelemetryTrack> {
  const segmentTracks: TelemetryTrack[] = [];
  for (const segment of timeline.segments)
    segmentTracks.push(await readSegmentTelemetry(segment, openByteSource));
  return joinSegmentTracks(timeline, segmentTracks);
}
