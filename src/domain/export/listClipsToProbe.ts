import { findCutCameraAt } from '../edit/directorCuts';
import { assignSlotCamera, resolveSlotCameras } from '../edit/layout';
import { resolveTrimRange } from '../edit/projectTimes';
import type { Camera } from '../recording/camera';
import type { TimelineClip, TimelineSegment } from '../recording/eventTimeline';
import { toLocalMs } from '../time/localTimestamp';
import { isTimeInRange, type TimeRange } from '../time/timeRange';
import type { ResolvedPart } from './splitOutput';

const FULL_SEGMENT_DURATION_MS = 60_000;

/** File names have a resolution of 1 s, and a clip starts up to 700 ms late. */
const DURATION_TOLERANCE_MS = 2000;

/** True if a probed clip is damaged or ends early. Only the other cameras then give the segment's duration. */
function hasShortClip(segment: TimelineSegment, nextSegment: TimelineSegment | undefined): boolean {
  const stepMs = nextSegment ? toLocalMs(nextSegment.timestamp) - toLocalMs(segment.timestamp) : Infinity;
  const minDurationMs = Math.min(stepMs, FULL_SEGMENT_DURATION_MS) - DURATION_TOLERANCE_MS;
  return Object.values(segment.clips).some((clip) =>
    clip.status === 'ok' ? clip.durationMs < minDurationMs : clip.status !== 'unprobed',
  );
}

/** Returns the unprobed clips that `part` needs, as far as the probed ones tell. Probing downloads them. */
export function listClipsToProbe(part: ResolvedPart, showsTelemetry: boolean): TimelineClip[] {
  const { project, eventData } = part;
  const { timeline } = eventData;
  const trimRange = resolveTrimRange(project, timeline);
  const layoutCameras = resolveSlotCameras(project.layoutId, project.slotCameras, timeline.cameras);
  const cuts = project.areDirectorCutsApplied
    ? eventData.cuts.filter(({ camera }) => timeline.cameras.includes(camera))
    : [];

  function listShownCameras({ startMs, endMs }: TimeRange): Camera[] {
    const laterCuts = cuts.filter(({ atMs }) => isTimeInRange(atMs, { startMs, endMs }));
    return [findCutCameraAt(cuts, startMs), ...laterCuts.map(({ camera }) => camera)].flatMap((camera) =>
      camera ? assignSlotCamera(layoutCameras, 0, camera) : layoutCameras,
    );
  }

  return timeline.segments.flatMap((segment, index) => {
    const startMs = Math.max(segment.startMs, trimRange.startMs);
    const endMs = Math.min(segment.startMs + segment.durationMs, trimRange.endMs);
    if (startMs >= endMs) return [];
    const cameras = [
      ...listShownCameras({ startMs, endMs }),
      ...(showsTelemetry ? (['front'] as const) : []),
    ];
    const needsEveryClip =
      hasShortClip(segment, timeline.segments[index + 1]) || cameras.some((camera) => !segment.clips[camera]);
    return Object.values(segment.clips).filter(
      ({ status, camera }) => status === 'unprobed' && (needsEveryClip || cameras.includes(camera)),
    );
  });
}
