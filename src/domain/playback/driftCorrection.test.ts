import {
  getClockAdvanceMs,
  getCorrectedRate,
  getReferenceDriftMs,
  getSeekLeadMs,
  isDriftExcessive,
  shouldSeekToCorrect,
} from './driftCorrection';

test.each([
  [50, 1, false],
  [51, 1, true],
  [-51, 0.25, true],
  [400, 8, false],
  [401, 8, true],
])('a drift of %d ms at rate %d is excessive: %s', (driftMs, rate, expected) => {
  expect(isDriftExcessive(driftMs, rate)).toBe(expected);
});

test.each([
  [100, 300, true],
  [99, 300, false],
  [100, 299, false],
])(
  'seeks after %d ms of excessive drift and %d ms of playing: %s',
  (driftDurationMs, playingDurationMs, expected) => {
    expect(shouldSeekToCorrect(driftDurationMs, playingDurationMs)).toBe(expected);
  },
);

test.each([
  [6, 1, 1],
  [7, 1, 0.975],
  [-30, 1, 1.1],
  [-5_000, 1, 1.25],
  [-5_000, 16, 16],
])('corrects a drift of %d ms at rate %d with rate %d', (driftMs, rate, expectedRate) => {
  expect(getCorrectedRate(driftMs, rate)).toBeCloseTo(expectedRate, 5);
});

test('lengthens the lead from the fourth seek in a row', () => {
  expect([0, 1, 2, 3, 9].map((seekCount) => getSeekLeadMs(1, seekCount))).toEqual([
    350, 350, 350, 1_000, 1_000,
  ]);
});

test('ignores one stalled player among three', () => {
  expect(getReferenceDriftMs([-900, 4, -2])).toBe(-2);
});

test('follows the primary player of two', () => {
  expect(getReferenceDriftMs([-900, 4])).toBe(-900);
});

test('never moves the clock backwards', () => {
  expect([getClockAdvanceMs(20, 1, -100), getClockAdvanceMs(20, 1, -5_000)]).toEqual([10, 0]);
});
