import { createFrameComposer, type Scene } from '../edit/composeFrame';
import type { FrameSource } from '../edit/frameSources';
import { CONTAINER_ROOT_ID, type FileLocation } from '../files/fileLocation';
import { clamp } from '../math/clamp';
import type { AnimatedLayer } from '../overlay/layer';
import { memoizeLast } from '../overlay/memoizeLast';
import { findSegmentAt, type TimelineClip } from '../recording/eventTimeline';
import type { EncoderConfig, PlanLayer, PlanSource, SegmentPlan } from './segmentPlan';
import { splitOutput, type OutputSegment, type ResolvedPart } from './splitOutput';

type PlanFiles = {
  outputUri: string;
  fontUris: string[];
  getClipUri: (location: FileLocation) => string;
  /** The clips at these uris count as damaged. */
  undecodableUris?: readonly string[];
};

export type PlannedSegment = Pick<OutputSegment, 'startFrameIndex' | 'frameCount'> & {
  /** The clips that the segment shows. One that is unprobed is listed, but cannot be planned yet. */
  clips: TimelineClip[];
  /** Draws the overlays of every frame, so only the plan that is being rendered takes memory. */
  createPlan: (files: PlanFiles) => SegmentPlan;
};

function planSource(source: FrameSource, eventTimesMs: number[], files: PlanFiles): PlanSource[] {
  const { clip, cropRect, destinationRect, isMirrored } = source;
  if (!clip) return [];
  const startClipTimeMs = (eventTimesMs[0] as number) - clip.startMs;
  if (startClipTimeMs >= clip.durationMs) return [];
  const endClipTimeMs = clamp((eventTimesMs.at(-1) as number) - clip.startMs, 0, clip.durationMs);
  return [
    {
      uri: files.getClipUri(clip.location),
      startTimeUs: Math.round((clip.firstFrameTimeMs + startClipTimeMs) * 1000),
      endTimeUs: Math.round((clip.firstFrameTimeMs + endClipTimeMs) * 1000),
      cropRect,
      destinationRect,
      isMirrored,
    },
  ];
}

function planLayer({ bounds, opacity, getCommands }: AnimatedLayer, eventTimesMs: number[]): PlanLayer[] {
  const keyframes: PlanLayer['keyframes'] = [];
  eventTimesMs.forEach((eventTimeMs, frameIndex) => {
    const commands = getCommands(eventTimeMs);
    if (commands !== keyframes[keyframes.length - 1]?.commands) keyframes.push({ frameIndex, commands });
  });
  return keyframes.some(({ commands }) => commands.length > 0) ? [{ bounds, opacity, keyframes }] : [];
}

function createPlan(
  segment: OutputSegment,
  scene: Scene,
  config: EncoderConfig,
  files: PlanFiles,
): SegmentPlan {
  const { frameCount, startEventTimeMs, speed } = segment;
  const eventTimesMs = Array.from(
    { length: frameCount },
    (_value, frameIndex) => startEventTimeMs + (frameIndex * speed * 1000) / config.frameRate,
  );
  return {
    ...config,
    outputUri: files.outputUri,
    fontUris: files.fontUris,
    frameCount,
    playbackRate: speed,
    sources: scene.sources.flatMap((source) => planSource(source, eventTimesMs, files)),
    layers: scene.layers.flatMap((layer) => planLayer(layer, eventTimesMs)),
  };
}

/** Returns a copy of `part` in which `damagedClips` show "No video". */
function markClipsDamaged(part: ResolvedPart, damagedClips: readonly TimelineClip[]): ResolvedPart {
  const { timeline } = part.eventData;
  const segments = timeline.segments.map((segment) => {
    const entries = Object.values(segment.clips).map((clip) => [
      clip.camera,
      damagedClips.includes(clip) ? { ...clip, status: 'damaged' } : clip,
    ]);
    return { ...segment, clips: Object.fromEntries(entries) };
  });
  return { ...part, eventData: { ...part.eventData, timeline: { ...timeline, segments } } };
}

/** Returns the segments whose concatenation is the output. The projects have passed `applyEntitlement`. */
export function planSegments(parts: readonly ResolvedPart[], config: EncoderConfig): PlannedSegment[] {
  const getComposer = memoizeLast(({ eventData }: ResolvedPart) => createFrameComposer(eventData, config));
  const getScene = ({ part, startEventTimeMs }: OutputSegment): Scene =>
    getComposer(part).getScene(part.project, startEventTimeMs);

  return splitOutput(parts, config.frameRate).map((segment) => {
    const { clips } = findSegmentAt(segment.part.eventData.timeline, segment.startEventTimeMs);
    const shownClips = getScene(segment)
      .sources.flatMap(({ camera }) => clips[camera] ?? [])
      .filter(({ status }) => status === 'ok' || status === 'unprobed');
    return {
      startFrameIndex: segment.startFrameIndex,
      frameCount: segment.frameCount,
      clips: shownClips,
      createPlan(files) {
        const damagedClips = shownClips.filter(({ location }) =>
          files.undecodableUris?.includes(files.getClipUri(location)),
        );
        const part = damagedClips.length > 0 ? markClipsDamaged(segment.part, damagedClips) : segment.part;
        return createPlan(segment, getScene({ ...segment, part }), config, files);
      },
    };
  });
}

/** Returns each clip of `segments` that lies outside the container, once. */
export function listClipsToCopy(segments: readonly PlannedSegment[]): TimelineClip[] {
  const clips = new Set(segments.flatMap((segment) => segment.clips));
  return [...clips].filter(({ location }) => location.rootId !== CONTAINER_ROOT_ID);
}
