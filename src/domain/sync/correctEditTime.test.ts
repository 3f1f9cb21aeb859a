import { correctEditTime } from './correctEditTime';

test.each([
  ['keeps the time of a correct clock', 900, null, 1_000, 900],
  ["subtracts the clock's lead", 5_900, null, 6_000, 900],
  ['caps a time from a clock that has since been set back', 5_900, null, 1_000, 1_000],
  ['keeps the time of a clock that is behind', 100, null, 200, 100],
  ['follows the edited version when the clock is behind', 100, 800, 200, 801],
  ['is never negative', 100, null, 6_000, 0],
])('%s', (_title, updatedAt, previousUpdatedAt, deviceEpochMs, expectedUpdatedAt) => {
  expect(correctEditTime(updatedAt, previousUpdatedAt, { deviceEpochMs, serverEpochMs: 1_000 })).toBe(
    expectedUpdatedAt,
  );
});
