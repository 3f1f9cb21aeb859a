import type { Camera } from '../recording/camera';
import { findSegmentAt, type EventTimeline, type PlayableClip } from '../recording/eventTimeline';
import { findClipAt, getClipKey } from './clipSchedule';

/** How long before a segment boundary, in real time, the next clips start to load. */
const PRELOAD_LEAD_MS = 2_500;

export type PlayerPlanInput = {
  timeline: EventTimeline;
  eventTimeMs: number;
  /** 0 while the clock stands, which preloads nothing. */
  rate: number;
  /** In descending priority. */
  cameras: readonly Camera[];
  maxPlayerCount: number;
  failedClipKeys: ReadonlySet<string>;
};

/** Each list is in descending priority. `stillClips` get no player. */
export type PlayerPlan = {
  liveClips: PlayableClip[];
  stillClips: PlayableClip[];
  upcomingClips: PlayableClip[];
};

export function planPlayers(input: PlayerPlanInput): PlayerPlan {
  const { timeline, eventTimeMs, rate, cameras, maxPlayerCount, failedClipKeys } = input;
  const findClips = (timeMs: number): PlayableClip[] =>
    cameras.flatMap((camera) => {
      const clip = findClipAt(timeline, camera, timeMs);
      return clip && !failedClipKeys.has(getClipKey(clip)) ? [clip] : [];
    });

  const currentClips = findClips(eventTimeMs);
  const liveClips = currentClips.slice(0, maxPlayerCount);
  const segment = findSegmentAt(timeline, eventTimeMs);
  const boundaryMs = segment.startMs + segment.durationMs;
  const isBoundaryNear =
    boundaryMs < timeline.durationMs && boundaryMs - eventTimeMs <= PRELOAD_LEAD_MS * rate;
  return {
    liveClips,
    stillClips: currentClips.slice(maxPlayerCount),
    upcomingClips: isBoundaryNear ? findClips(boundaryMs).slice(0, maxPlayerCount - liveClips.length) : [],
  };
}
