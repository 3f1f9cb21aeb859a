import { getRetryDelayMs } from './syncSchedule';

test('doubles from 2 s up to 40 s', () => {
  expect([1, 2, 3, 5, 6, 2_000].map((failureCount) => getRetryDelayMs(failureCount, 0, 0))).toEqual([
    2_000, 4_000, 8_000, 32_000, 40_000, 40_000,
  ]);
});

test('jitter shortens the backoff by at most a half', () => {
  expect(getRetryDelayMs(2, 0, 1)).toBe(2_000);
});

test('is never shorter than Retry-After', () => {
  expect(getRetryDelayMs(1, 90_000, 1)).toBe(90_000);
});
