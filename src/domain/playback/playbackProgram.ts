import { isTimeInRange, type TimeRange } from '../time/timeRange';

export type RateRange = TimeRange & { rate: number };

/** Which part of an event plays, and how fast. */
export type PlaybackProgram = {
  /** Playing stops at its end, and restarts at its start from any time outside it. Seeks can leave it. */
  range: TimeRange;
  /** Inside one of these, its `rate` multiplies the selected rate. */
  rateRanges: readonly RateRange[];
  isLooping: boolean;
};

export function getProgramRate(program: PlaybackProgram, eventTimeMs: number): number {
  return program.rateRanges.find((range) => isTimeInRange(eventTimeMs, range))?.rate ?? 1;
}
