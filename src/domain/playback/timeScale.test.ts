import { convertTimeToX, convertXToTime, followPlayhead, computeVisibleRange } from './timeScale';

const range = { startMs: 10_000, endMs: 20_000 };

test('converts between event time and x', () => {
  expect(convertTimeToX({ range, width: 400 }, 12_500)).toBe(100);
  expect(convertXToTime({ range, width: 400 }, 100)).toBe(12_500);
});

test('zooms an 11-minute event down to one second around the anchor', () => {
  expect(computeVisibleRange(5, 300_000, 0.25, 660_000)).toEqual({ startMs: 299_750, endMs: 300_750 });
});

test('keeps the visible range inside the event', () => {
  expect(computeVisibleRange(10_000, 59_000, 0.5, 60_000)).toEqual({ startMs: 50_000, endMs: 60_000 });
  expect(computeVisibleRange(90_000, 0, 0.5, 600)).toEqual({ startMs: 0, endMs: 600 });
});

test('keeps the range while it holds the playhead', () => {
  expect(followPlayhead(range, 20_000, false, 60_000)).toBe(range);
});

test('turns a page when playback leaves the range', () => {
  expect(followPlayhead(range, 20_010, false, 60_000)).toEqual({ startMs: 19_010, endMs: 29_010 });
});

test('is pushed along by a drag', () => {
  expect(followPlayhead(range, 9_800, true, 60_000)).toEqual({ startMs: 9_800, endMs: 19_800 });
});
