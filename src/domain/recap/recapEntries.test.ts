import { buildEventSummary } from '../../../test/builders/buildEventSummary';
import { createEntryIndexer } from '../library/libraryEntry';
import { toLocalMs } from '../time/localTimestamp';
import {
  filterRecapEntries,
  findNextPlayableIndex,
  getDefaultRecapFilter,
  toRecapEntries,
} from './recapEntries';
import { formatSpanLabels, getRecapSpan } from './recapScale';

const ENTRIES = toRecapEntries(
  [
    {
      id: 'impact',
      startLocalTime: '2026-09-13T23:55:00',
      triggerLocalTime: '2026-09-14T00:04:00',
      reason: 'sentry_aware_accel_0.5',
    },
    {
      id: 'motion',
      startLocalTime: '2026-09-13T20:00:00',
      triggerLocalTime: '2026-09-13T20:09:00',
      reason: 'sentry_aware_object_detection',
    },
    { id: 'untimed', startLocalTime: '2026-09-10T08:00:00', durationMs: 600_000 },
  ]
    .map(buildEventSummary)
    .map(createEntryIndexer()),
);
const CURRENT_LOCAL_MS = toLocalMs('2026-09-14T17:08:00');

const listIds = (filter, currentLocalMs = CURRENT_LOCAL_MS) =>
  filterRecapEntries(ENTRIES, filter, currentLocalMs).map((entry) => entry.summary.id);

test('orders events by trigger, oldest first', () => {
  expect(listIds({ dates: 'allTime', reasonType: null })).toEqual(['untimed', 'motion', 'impact']);
});

test('places an event without a trigger 60 s before its end', () => {
  expect(ENTRIES[0].triggerLocalMs).toBe(toLocalMs('2026-09-10T08:09:00'));
});

test('filters by reason', () => {
  expect(listIds({ dates: 'allTime', reasonType: 'motion' })).toEqual(['motion']);
});

test('filters by the time of the trigger, not of the start', () => {
  expect(listIds({ dates: 'lastDay', reasonType: null }, toLocalMs('2026-09-15T00:00:00'))).toEqual([
    'impact',
  ]);
});

test.each([
  '2026-09-13T12:00:00',
  '2026-09-14T17:08:00',
  '2026-09-19T00:00:00',
  '2026-10-10T00:00:00',
  '2030-01-01T00:00:00',
])('the default range holds the newest event at %s', (currentLocalTime) => {
  const currentLocalMs = toLocalMs(currentLocalTime);

  expect(listIds(getDefaultRecapFilter(ENTRIES, currentLocalMs), currentLocalMs)).toContain('impact');
});

test.each([
  ['lastDay', '12', ['5 PM', '11 PM', '5 AM', '11 AM', 'Now']],
  ['lastDay', '24', ['17:00', '23:00', '05:00', '11:00', 'Now']],
  ['allTime', '12', ['Sep 10', 'Sep 11', 'Sep 12', 'Sep 13', 'Sep 14']],
])('labels the time strip of %s on a %s-hour clock', (dates, hourCycle, expectedLabels) => {
  expect(
    formatSpanLabels(getRecapSpan(ENTRIES, dates, CURRENT_LOCAL_MS), { hourCycle }, CURRENT_LOCAL_MS),
  ).toEqual(expectedLabels);
});

test.each([
  [['drive', 'drive', 'device'], true, 2],
  [['drive', 'drive', 'hub'], true, 2],
  [['drive', 'drive', 'drive'], true, -1],
  [['drive', 'drive', 'drive'], false, 1],
  [['device'], false, -1],
] as const)(
  'after the first of %j with isSourceAbsent %s, the next index is %i',
  (kinds, isSourceAbsent, expectedIndex) => {
    const entries = kinds.map((storageKind) => ({
      ...ENTRIES[0]!,
      summary: buildEventSummary({ storageKind }),
    }));

    expect(findNextPlayableIndex(entries, 0, isSourceAbsent)).toBe(expectedIndex);
  },
);
