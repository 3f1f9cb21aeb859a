import { DAY_MS } from '../time/timeUnits';
import { getRemainingDayCount } from './remainingAccess';

test.each([
  [14 * DAY_MS + 60_000, 14],
  [14 * DAY_MS, 14],
  [13.5 * DAY_MS, 14],
  [13 * DAY_MS, 13],
  [1, 1],
  [0, 0],
  [-DAY_MS, 0],
])('%d remaining milliseconds are %d days', (remainingMs, expectedDayCount) => {
  expect(getRemainingDayCount(remainingMs, 0)).toBe(expectedDayCount);
});
