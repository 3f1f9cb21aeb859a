import { groupBy } from '../collections/groupBy';
import { joinPath } from '../files/filePath';
import { clamp } from '../math/clamp';
import { parseClipName } from '../recording/fileNames';
import { MAX_CONTINUOUS_NAME_STEP_MS, NOMINAL_NAME_STEPS_MS } from '../recording/mergeRules';
import { toLocalMs, type LocalTimestamp } from '../time/localTimestamp';
import type { ListedClip, ListedDirectory, ListedEvent } from './listing';

const NOMINAL_SEGMENT_MS = 60_000;
const MIN_SEGMENT_MS = 1_000;
const MAX_SEGMENT_MS = 63_000;

type NamedClip = Omit<ListedClip, 'estimatedDurationMs'>;

export type ListedSegment = { timestamp: LocalTimestamp; localMs: number; clips: NamedClip[] };

function compareLargestFirst(first: NamedClip, second: NamedClip): number {
  return (second.sizeBytes ?? 0) - (first.sizeBytes ?? 0);
}

export function sortSegments(segments: ListedSegment[]): ListedSegment[] {
  return segments.sort((first, second) => first.localMs - second.localMs);
}

/** Returns the directory's segments in order. Of two name forms for one camera, the larger file counts. */
export function listSegments({ directoryPath, files }: ListedDirectory): ListedSegment[] {
  const clips: NamedClip[] = [];
  for (const { name, sizeBytes } of files) {
    const clipName = parseClipName(name);
    if (!clipName) continue;
    const filePath = joinPath(directoryPath, name);
    clips.push({ filePath, sizeBytes, segmentTimestamp: clipName.timestamp, camera: clipName.camera });
  }
  const segments = [...groupBy(clips, (clip) => clip.segmentTimestamp)].map(([timestamp, segmentClips]) => ({
    timestamp,
    localMs: toLocalMs(timestamp),
    clips: segmentClips
      .sort(compareLargestFirst)
      .filter((clip, index) => segmentClips.findIndex(({ camera }) => camera === clip.camera) === index),
  }));
  return sortSegments(segments);
}

/** Splits ordered segments wherever the names are too far apart for the recording to be continuous. */
export function splitIntoRuns(segments: readonly ListedSegment[]): ListedSegment[][] {
  const runs: ListedSegment[][] = [];
  let previousLocalMs = -Infinity;
  for (const segment of segments) {
    if (segment.localMs - previousLocalMs > MAX_CONTINUOUS_NAME_STEP_MS) runs.push([]);
    runs.at(-1)?.push(segment);
    previousLocalMs = segment.localMs;
  }
  return runs;
}

/** Scales the previous duration by the file sizes, because the bit rate is nearly constant. */
function estimateFromSize(
  segment: ListedSegment,
  previousSegment: ListedSegment | undefined,
  previousMs: number,
): number {
  const sizeBytes = segment.clips[0]?.sizeBytes;
  const previousSizeBytes = previousSegment?.clips[0]?.sizeBytes;
  if (!sizeBytes || !previousSizeBytes) return NOMINAL_SEGMENT_MS;
  const scaledMs = Math.round((previousMs * sizeBytes) / previousSizeBytes);
  return clamp(scaledMs, MIN_SEGMENT_MS, NOMINAL_SEGMENT_MS);
}

/**
 * Returns each segment's clips with a duration estimated from the names. `saveLocalTime` is the timestamp of
 * the event directory, which the car writes as the last segment ends.
 */
export function estimateDurations(
  segments: readonly ListedSegment[],
  saveLocalTime: LocalTimestamp | null,
): ListedClip[][] {
  const startTimes = new Set(segments.map((segment) => segment.localMs));
  const saveLocalMs = saveLocalTime === null ? Infinity : toLocalMs(saveLocalTime);
  let previousMs = NOMINAL_SEGMENT_MS;
  return segments.map((segment, index) => {
    // The nominal step comes first, because the repeated hour of a clock change interleaves two recordings.
    const stepMs =
      NOMINAL_NAME_STEPS_MS.find((nominalStepMs) => startTimes.has(segment.localMs + nominalStepMs)) ??
      (segments[index + 1]?.localMs ?? saveLocalMs) - segment.localMs;
    const isStepPlausible = stepMs > 0 && stepMs <= MAX_SEGMENT_MS;
    const estimatedDurationMs = isStepPlausible
      ? stepMs
      : estimateFromSize(segment, segments[index - 1], previousMs);
    previousMs = estimatedDurationMs;
    return segment.clips.map((clip) => ({ ...clip, estimatedDurationMs }));
  });
}

/**
 * Whether the names leave open which event the Recent segment at `index` belongs to: its duration decides if
 * no segment follows at a nominal step, and only its header shows that a drive is encrypted.
 */
export function needsProbeToGroup(listedEvent: ListedEvent, index: number): boolean {
  const listed = listedEvent[index];
  if (listed?.category !== 'recent') return false;
  const hasNominalStep = listed.clips.some((clip) =>
    NOMINAL_NAME_STEPS_MS.includes(clip.estimatedDurationMs),
  );
  return index === 0 || index === listedEvent.length - 1 || !hasNominalStep;
}
