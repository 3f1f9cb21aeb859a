import { sumBy } from '../collections/sumBy';
import type { EventData } from '../edit/eventData';
import type { Project } from '../edit/project';
import { getProjectTimeMapping } from '../edit/projectTimes';
import { findSpanAtEventTime, mapEventToOutputTimeMs } from '../edit/timeMapping';

/** A part of an export request with everything that its frames depend on. */
export type ResolvedPart = { project: Project; eventData: EventData };

/** Consecutive output frames with one speed, one arrangement of cameras and one clip per camera. */
export type OutputSegment = {
  part: ResolvedPart;
  startFrameIndex: number;
  frameCount: number;
  /** Event time of the first frame. */
  startEventTimeMs: number;
  speed: number;
};

// They bound the work that an interruption loses, and the size of a plan.
const MAX_SEGMENT_OUTPUT_SECONDS = 5;
const MAX_SEGMENT_SOURCE_SECONDS = 20;

/** Keeps a frame that lies exactly on a boundary after it, despite rounding errors. */
const FRAME_INDEX_TOLERANCE = 1e-6;

export function getOutputDurationMs(parts: readonly ResolvedPart[]): number {
  return sumBy(
    parts,
    ({ project, eventData }) => getProjectTimeMapping(project, eventData.timeline).outputDurationMs,
  );
}

export function getOutputFrameCount(parts: readonly ResolvedPart[], frameRate: number): number {
  return Math.max(1, Math.round((getOutputDurationMs(parts) * frameRate) / 1000));
}

/** Numbers the frames across all parts. A new segment starts where the camera, speed or clip changes. */
export function splitOutput(parts: readonly ResolvedPart[], frameRate: number): OutputSegment[] {
  const totalFrameCount = getOutputFrameCount(parts, frameRate);
  const segments: OutputSegment[] = [];
  let partStartMs = 0;
  let frameIndex = 0;

  for (const part of parts) {
    const { timeline, cuts } = part.eventData;
    const mapping = getProjectTimeMapping(part.project, timeline);
    const boundariesMs = [
      ...mapping.spans.map(({ endMs }) => endMs),
      ...timeline.segments.map(({ startMs }) => startMs),
      ...(part.project.areDirectorCutsApplied ? cuts.map(({ atMs }) => atMs) : []),
    ].sort((first, second) => first - second);

    let startMs = mapping.spans[0].startMs;
    for (const endMs of boundariesMs) {
      if (endMs <= startMs) continue;
      const { speed } = findSpanAtEventTime(mapping, startMs);
      const outputStartMs = partStartMs + mapEventToOutputTimeMs(mapping, startMs);
      const outputEndMs = partStartMs + mapEventToOutputTimeMs(mapping, endMs);
      const endFrameIndex = Math.min(
        totalFrameCount,
        Math.ceil((outputEndMs * frameRate) / 1000 - FRAME_INDEX_TOLERANCE),
      );
      const maxFrameCount = Math.floor(
        frameRate * Math.min(MAX_SEGMENT_OUTPUT_SECONDS, MAX_SEGMENT_SOURCE_SECONDS / speed),
      );
      while (frameIndex < endFrameIndex) {
        const frameCount = Math.min(maxFrameCount, endFrameIndex - frameIndex);
        const startEventTimeMs =
          startMs + Math.max(0, (frameIndex * 1000) / frameRate - outputStartMs) * speed;
        segments.push({ part, startFrameIndex: frameIndex, frameCount, startEventTimeMs, speed });
        frameIndex += frameCount;
      }
      startMs = endMs;
    }
    partStartMs += mapping.outputDurationMs;
  }
  return segments;
}
