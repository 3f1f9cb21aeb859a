import { toLocalMs } from '../time/localTimestamp';
import { isDaytime } from './daylight';

const OAKLAND = { lat: 37.8, lon: -122.27 };
const TROMSO = { lat: 69.65, lon: 18.96 };

test.each([
  ['2026-09-13T19:10:00', -420, OAKLAND, true],
  ['2026-09-13T19:30:00', -420, OAKLAND, false],
  ['2026-12-21T06:30:00', -480, OAKLAND, false],
  ['2026-06-21T00:30:00', 120, TROMSO, true],
])('at %s (UTC offset %i) and %j the sun is up: %s', (localTime, utcOffsetMinutes, position, expected) => {
  expect(isDaytime(toLocalMs(localTime), utcOffsetMinutes, position)).toBe(expected);
});

test.each([
  ['05:59:59', false],
  ['06:00:00', true],
  ['18:59:59', true],
  ['19:00:00', false],
])('without a position, %s is day: %s', (time, expected) => {
  expect(isDaytime(toLocalMs(`2026-09-13T${time}`), null, { lat: null, lon: null })).toBe(expected);
});
