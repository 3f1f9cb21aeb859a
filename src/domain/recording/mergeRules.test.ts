import { buildEventSummary } from '../../../test/builders/buildEventSummary';
import { canMergeEvents, groupSplitParts, isRecentContinuation } from './mergeRules';

const laterEvent = buildEventSummary({ startLocalTime: '2026-11-15T09:01:00' });

test.each([
  [58_000, true],
  [57_999, false],
  [63_000, true],
  [63_001, false],
])('an event of %d ms merges with one that starts 60 s after it: %s', (durationMs, isAllowed) => {
  expect(canMergeEvents([laterEvent, buildEventSummary({ durationMs })])).toBe(isAllowed);
});

test('measures the gap from the last segment, not from the duration of the event', () => {
  const earlierEvent = buildEventSummary({
    startLocalTime: '2026-11-15T08:50:00',
    durationMs: 300_000,
    lastSegmentLocalTime: '2026-11-15T09:00:40',
    lastSegmentDurationMs: 20_000,
  });

  expect(canMergeEvents([earlierEvent, laterEvent])).toBe(true);
});

test('refuses a selection with one gap in it', () => {
  const distantEvent = buildEventSummary({ startLocalTime: '2026-11-15T09:07:00' });

  expect(canMergeEvents([buildEventSummary(), laterEvent, distantEvent])).toBe(false);
});

test('refuses a single event and an imported video', () => {
  expect(canMergeEvents([laterEvent])).toBe(false);
  expect(canMergeEvents([buildEventSummary({ kind: 'imported' }), laterEvent])).toBe(false);
});

test.each([
  ['09:00:59', false],
  ['09:01:00', true],
  ['09:01:01', true],
  ['09:01:02', false],
  ['09:00:12', true],
])('a Recent segment at %s continues a 10 s one at 09:00:00: %s', (time, isContinuation) => {
  const earlierSegment = buildEventSummary({ kind: 'recent', durationMs: 10_000 });
  const laterSegment = buildEventSummary({ kind: 'recent', startLocalTime: `2026-11-15T${time}` });

  expect(isRecentContinuation(earlierSegment, laterSegment)).toBe(isContinuation);
});

test.each([
  ['09:00:30', true],
  ['09:01:02', true],
  ['09:01:03', false],
])('an unreadable Recent segment at %s stays with a 10 s one at 09:00:00: %s', (time, isContinuation) => {
  const earlierSegment = buildEventSummary({ kind: 'recent', durationMs: 10_000 });
  const startLocalTime = `2026-11-15T${time}`;
  const laterSegment = buildEventSummary({ kind: 'recent', startLocalTime, durationMs: 0 });

  expect(isRecentContinuation(earlierSegment, laterSegment)).toBe(isContinuation);
});

test('a split leaves a source event without a readable clip with its neighbor', () => {
  const summaries = [0, 5, 5, 0, 5].map((durationMs, index) =>
    buildEventSummary({ id: String(index), durationMs }),
  );

  expect(groupSplitParts(summaries).map((part) => part.map(({ id }) => id))).toEqual([
    ['0', '1'],
    ['2', '3'],
    ['4'],
  ]);
});
