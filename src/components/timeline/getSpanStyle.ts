import { clamp } from '../../domain/math/clamp';
import { convertTimeToX, type TimeScale } from '../../domain/playback/timeScale';
import type { TimeRange } from '../../domain/time/timeRange';

/** Returns the part of `range` that `scale` shows, in points. */
export function getSpanStyle(scale: TimeScale, range: TimeRange): { left: number; width: number } {
  const left = clamp(convertTimeToX(scale, range.startMs), 0, scale.width);
  return { left, width: clamp(convertTimeToX(scale, range.endMs), left, scale.width) - left };
}
