import { z } from 'zod';
import { clamp } from '../math/clamp';
import { findLastIndexAtOrBefore } from '../math/findLastIndexAtOrBefore';
import { cameraSchema, type Camera } from '../recording/camera';
import type { EventTimeline } from '../recording/eventTimeline';
import { storedTimeSchema, toEventTimeMs } from '../recording/storedTime';
import type { TimeRange } from '../time/timeRange';

export const storedCutSchema = storedTimeSchema.extend({ camera: cameraSchema });

export type StoredCut = z.infer<typeof storedCutSchema>;

/** `camera` plays from `atMs`, in event time, until the next cut. Lists are ordered by a unique `atMs`. */
export type DirectorCut = { atMs: number; camera: Camera };

export type DirectorBand = TimeRange & { camera: Camera };

/** A dragged boundary stops this far from its neighbors, so that no band disappears. */
const MIN_BAND_DURATION_MS = 100;

/** Leaves out the cuts whose segment is not part of `timeline`. */
export function resolveDirectorCuts(
  timeline: EventTimeline,
  storedCuts: readonly StoredCut[],
): DirectorCut[] {
  return storedCuts.reduce<DirectorCut[]>((cuts, storedCut) => {
    const atMs = toEventTimeMs(timeline, storedCut);
    return atMs === null ? cuts : addCut(cuts, { atMs, camera: storedCut.camera });
  }, []);
}

/** Returns -1 before the first cut. */
export function findCutIndexAt(cuts: readonly DirectorCut[], eventTimeMs: number): number {
  return findLastIndexAtOrBefore(cuts, eventTimeMs, (cut) => cut.atMs);
}

/** Returns null before the first cut. */
export function findCutCameraAt(cuts: readonly DirectorCut[], eventTimeMs: number): Camera | null {
  return cuts[findCutIndexAt(cuts, eventTimeMs)]?.camera ?? null;
}

/** Replaces a cut with the same `atMs`. */
export function addCut(cuts: readonly DirectorCut[], newCut: DirectorCut): DirectorCut[] {
  return [...cuts.filter((cut) => cut.atMs !== newCut.atMs), newCut].sort(
    (first, second) => first.atMs - second.atMs,
  );
}

export function removeCut(cuts: readonly DirectorCut[], cutIndex: number): DirectorCut[] {
  return cuts.filter((_cut, index) => index !== cutIndex);
}

/** Clamps `atMs` between the neighboring cuts, so the order of the cuts never changes. */
export function moveCut(
  cuts: readonly DirectorCut[],
  cutIndex: number,
  atMs: number,
  durationMs: number,
): DirectorCut[] {
  const previousCut = cuts[cutIndex - 1];
  const earliestMs = previousCut ? previousCut.atMs + MIN_BAND_DURATION_MS : 0;
  const latestMs = (cuts[cutIndex + 1]?.atMs ?? durationMs) - MIN_BAND_DURATION_MS;
  return cuts.map((cut, index) =>
    index === cutIndex && earliestMs <= latestMs ? { ...cut, atMs: clamp(atMs, earliestMs, latestMs) } : cut,
  );
}

/** Returns one band per cut, with the same index. */
export function getDirectorBands(cuts: readonly DirectorCut[], durationMs: number): DirectorBand[] {
  return cuts.map(({ atMs, camera }, index) => ({
    camera,
    startMs: atMs,
    endMs: cuts[index + 1]?.atMs ?? durationMs,
  }));
}
