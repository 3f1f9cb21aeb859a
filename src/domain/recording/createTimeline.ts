import { groupBy } from '../collections/groupBy';
import { sumBy } from '../collections/sumBy';
import { clamp } from '../math/clamp';
import { toLocalMs } from '../time/localTimestamp';
import { CAMERAS, type Camera } from './camera';
import type { EventTimeline, TimelineClip, TimelineSegment } from './eventTimeline';
import { getPlayedFile, getReadableProbe, type Manifest, type StoredClip } from './manifest';

const MAX_START_DELAY_MS = 700;
const UTC_OFFSET_STEP_MINUTES = 15;
const MIN_UTC_OFFSET_MINUTES = -12 * 60;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

const SAME_SIDE_REPEATERS: Partial<Record<Camera, Camera>> = {
  leftPillar: 'leftRepeater',
  rightPillar: 'rightRepeater',
};

function getSegmentDurationMs(clips: readonly StoredClip[]): number {
  const measuredDurationMs = Math.max(...clips.map((clip) => getReadableProbe(clip)?.durationMs ?? 0));
  if (measuredDurationMs > 0) return measuredDurationMs;
  return clips.find((clip) => clip.probe === null)?.estimatedDurationMs ?? 0;
}

function createTimelineClip(
  clip: StoredClip,
  segmentStartMs: number,
  segmentDurationMs: number,
): TimelineClip {
  const { camera, location, sizeBytes, repairedCopy } = clip;
  const probe = getReadableProbe(clip);
  if (!probe) {
    const status =
      clip.probe === null ? 'unprobed' : clip.probe.status === 'encrypted' ? 'encrypted' : 'damaged';
    return { status, camera, location, sizeBytes };
  }
  // The clips of a segment end together. One that is shorter than a start delay explains was truncated.
  const shortfallMs = segmentDurationMs - probe.durationMs;
  return {
    status: 'ok',
    camera,
    ...getPlayedFile(clip),
    startMs: segmentStartMs + (shortfallMs <= MAX_START_DELAY_MS && !repairedCopy ? shortfallMs : 0),
    durationMs: probe.durationMs,
    firstFrameTimeMs: probe.firstFrameTimeMs,
    width: probe.width,
    height: probe.height,
    frameRate: probe.frameRate,
    hasAudio: probe.hasAudio,
    repairedFrom: repairedCopy ? location : null,
  };
}

function createSegments(manifests: readonly Manifest[]): TimelineSegment[] {
  let nextStartMs = 0;
  return manifests.flatMap((manifest) =>
    [...groupBy(manifest.clips, (clip) => clip.segmentTimestamp)]
      .sort(([firstTimestamp], [secondTimestamp]) => (firstTimestamp < secondTimestamp ? -1 : 1))
      .map(([timestamp, clips]) => {
        const startMs = nextStartMs;
        const durationMs = getSegmentDurationMs(clips);
        nextStartMs += durationMs;
        const clipEntries = clips.map((clip) => [clip.camera, createTimelineClip(clip, startMs, durationMs)]);
        return {
          sourceEventId: manifest.id,
          timestamp,
          startMs,
          durationMs,
          clips: Object.fromEntries(clipEntries),
        };
      }),
  );
}

/** A trigger before the first segment is located at that segment's start. */
function locateTrigger(segments: readonly TimelineSegment[], triggerLocalTime: string): number {
  const startedSegments = segments.filter(({ timestamp }) => timestamp <= triggerLocalTime);
  const segment = startedSegments.at(-1) ?? (segments[0] as TimelineSegment);
  const offsetMs = toLocalMs(triggerLocalTime) - toLocalMs(segment.timestamp);
  return segment.startMs + clamp(offsetMs, 0, segment.durationMs);
}

function chooseTriggerCamera(reportedCamera: Camera, segments: readonly TimelineSegment[]): Camera | null {
  const playableCameras = CAMERAS.filter((camera) =>
    segments.some(({ clips }) => clips[camera]?.status === 'ok' || clips[camera]?.status === 'unprobed'),
  );
  const preferredCameras = [reportedCamera, SAME_SIDE_REPEATERS[reportedCamera], ...playableCameras];
  return preferredCameras.find((camera) => camera && playableCameras.includes(camera)) ?? null;
}

function findUtcOffsetMinutes(manifests: readonly Manifest[]): number | null {
  for (const clip of manifests.flatMap((manifest) => manifest.clips)) {
    if (clip.probe?.status !== 'ok' || clip.probe.creationEpochMs === null) continue;
    const exactMinutes = (toLocalMs(clip.segmentTimestamp) - clip.probe.creationEpochMs) / 60_000;
    // Adding 0 turns -0 into 0.
    const offsetMinutes = Math.round(exactMinutes / UTC_OFFSET_STEP_MINUTES) * UTC_OFFSET_STEP_MINUTES + 0;
    if (offsetMinutes >= MIN_UTC_OFFSET_MINUTES && offsetMinutes <= MAX_UTC_OFFSET_MINUTES)
      return offsetMinutes;
  }
  return null;
}

/** Lays out the source events of one event, in the given order. The first event.json gives the trigger. */
export function createTimeline(manifests: readonly Manifest[]): EventTimeline {
  const segments = createSegments(manifests);
  const describedManifest = manifests.find((manifest) => manifest.info !== null);
  const describedSegments = segments.filter((segment) => segment.sourceEventId === describedManifest?.id);
  const { triggerLocalTime, camera: reportedCamera } = describedManifest?.info ?? {};
  return {
    durationMs: sumBy(segments, (segment) => segment.durationMs),
    cameras: CAMERAS.filter((camera) => segments.some((segment) => segment.clips[camera])),
    segments,
    triggerEventTimeMs: triggerLocalTime ? locateTrigger(describedSegments, triggerLocalTime) : null,
    triggerCamera: reportedCamera ? chooseTriggerCamera(reportedCamera, describedSegments) : null,
    utcOffsetMinutes: findUtcOffsetMinutes(manifests),
  };
}
