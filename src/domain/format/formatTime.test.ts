import { toLocalMs } from '../time/localTimestamp';
import {
  formatClockTime,
  formatDuration,
  formatHundredths,
  formatRelativeDay,
  formatRemainingTime,
  formatTimecode,
} from './formatTime';

test.each([
  [0, '0:00'],
  [59_999, '0:59'],
  [3_599_999, '59:59'],
  [3_723_000, '1:02:03'],
])('formats %d ms as the timecode %s', (timeMs, expectedText) => {
  expect(formatTimecode(timeMs)).toBe(expectedText);
});

test('rounds hundredths down, as the timecode does', () => {
  expect(formatHundredths(19_999)).toBe('.99');
});

test('rounds a duration to the nearest second', () => {
  expect(formatDuration(59_600)).toBe('1:00');
});

test.each([
  [200, 'About 1 second left'],
  [59_000, 'About 59 seconds left'],
  [59_600, 'About 1 minute left'],
])('formats %d remaining ms as "%s"', (remainingMs, expectedText) => {
  expect(formatRemainingTime(remainingMs)).toBe(expectedText);
});

test.each([
  ['2026-09-14T00:05:00', '12', '12:05 AM'],
  ['2026-09-14T12:05:00', '12', '12:05 PM'],
  ['2026-09-14T00:05:00', '24', '00:05'],
])('formats %s on a %s-hour clock as %s', (timestamp, hourCycle, expectedText) => {
  expect(formatClockTime(toLocalMs(timestamp), { hourCycle })).toBe(expectedText);
});

test.each([
  ['2026-09-14T00:00:00', 'Today'],
  ['2026-09-13T23:59:59', 'Yesterday'],
  ['2026-09-12T23:59:59', 'Sep 12'],
  ['2025-09-14T12:00:00', 'Sep 14, 2025'],
])('names the day of %s "%s" on September 14, 2026', (timestamp, expectedText) => {
  expect(formatRelativeDay(toLocalMs(timestamp), toLocalMs('2026-09-14T00:30:00'))).toBe(expectedText);
});
