import { getProjectTimeMapping } from '../edit/projectTimes';
import type { FileLocation } from '../files/fileLocation';
import { doRangesOverlap } from '../time/timeRange';
import type { ResolvedPart } from './splitOutput';

export type SoundOmissionReason = 'speedChange' | 'severalClips' | 'unsupportedFormat';

/** `startTimeMs` is the clip's position at the first output frame. */
export type SoundPlan =
  | { status: 'none' }
  | { status: 'copied'; location: FileLocation; startTimeMs: number }
  | { status: 'omitted'; reason: SoundOmissionReason };

/** Sound is copied and never encoded, so it survives only one unbroken range of one clip at normal speed. */
export function planSound(parts: readonly ResolvedPart[]): SoundPlan {
  const shownSegments = parts.flatMap(({ project, eventData: { timeline } }) => {
    const { spans } = getProjectTimeMapping(project, timeline);
    return timeline.segments
      .filter(({ startMs, durationMs }) =>
        spans.some((span) => doRangesOverlap(span, { startMs, endMs: startMs + durationMs })),
      )
      .map(({ clips }) => ({
        spans,
        clip: Object.values(clips).find((clip) => clip.status === 'ok' && clip.hasAudio),
      }));
  });
  const { spans, clip } = shownSegments.find((segment) => segment.clip) ?? {};
  if (!spans || clip?.status !== 'ok') return { status: 'none' };
  if (shownSegments.length > 1) return { status: 'omitted', reason: 'severalClips' };
  if (spans.some(({ speed }) => speed !== 1)) return { status: 'omitted', reason: 'speedChange' };
  const startTimeMs = clip.firstFrameTimeMs + spans[0].startMs - clip.startMs;
  return { status: 'copied', location: clip.location, startTimeMs };
}
