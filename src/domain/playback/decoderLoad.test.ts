import { getReducedPlayerCount, isDecoderOverloaded } from './decoderLoad';

test.each([
  [1_200, 3, false],
  [1_201, 0, true],
  [0, 4, true],
])(
  '6 s with %d ms lost and %d corrective seeks is an overload: %s',
  (lostMs, correctiveSeekCount, expected) => {
    expect(isDecoderOverloaded({ elapsedMs: 6_000, lostMs, correctiveSeekCount })).toBe(expected);
  },
);

test('always leaves one player', () => {
  expect([6, 4, 3, 2, 1].map(getReducedPlayerCount)).toEqual([4, 2, 2, 1, 1]);
});
