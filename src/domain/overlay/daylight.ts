import { getPosition } from 'suncalc';
import { convertLocalToEpochMs } from '../time/localTimestamp';

const FIRST_DAY_HOUR = 6;
const FIRST_NIGHT_HOUR = 19;

/** Day is when the sun is above the horizon at `position`, or 06:00 to 19:00 without a position. */
export function isDaytime(
  localMs: number,
  utcOffsetMinutes: number | null,
  position: { lat: number | null; lon: number | null },
): boolean {
  if (position.lat === null || position.lon === null) {
    const hour = new Date(localMs).getUTCHours();
    return hour >= FIRST_DAY_HOUR && hour < FIRST_NIGHT_HOUR;
  }
  const date = new Date(convertLocalToEpochMs(localMs, utcOffsetMinutes));
  return getPosition(date, position.lat, position.lon).altitude > 0;
}
