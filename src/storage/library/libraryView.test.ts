import { buildEventSummary } from '../../../test/builders/buildEventSummary';
import { createTestStore } from '../../../test/support/testServices';
import { getDayIndex } from '../../domain/library/dateFilter';
import { DEFAULT_LIBRARY_FILTER } from '../../domain/library/libraryFilter';
import { convertLocalToEpochMs, toLocalMs } from '../../domain/time/localTimestamp';
import { summaryRecords } from './eventSummaries';
import {
  getAdjacentEventsAtom,
  libraryFilterAtom,
  libraryQueryAtom,
  libraryRowsAtom,
  libraryTabAtom,
  matchingEntriesAtom,
  revealEventsAtom,
  visibleEntriesAtom,
} from './libraryView';
import { setReviewStateAtom } from './reviewState';

const SUMMARIES = [
  {
    id: 'motion',
    startLocalTime: '2026-09-14T00:00:00',
    reason: 'sentry_aware_object_detection',
    triggerCamera: 'front',
    city: 'Oakland',
  },
  {
    id: 'weak',
    startLocalTime: '2026-09-13T23:59:59',
    reason: 'sentry_aware_accel_9.5',
    triggerCamera: 'leftRepeater',
    city: 'San José',
  },
  {
    id: 'strong',
    startLocalTime: '2026-09-13T00:00:00',
    reason: 'sentry_panic_accel_10.25',
    triggerCamera: 'leftPillar',
  },
  { id: 'unknown', startLocalTime: '2026-09-12T23:59:59' },
  { id: 'saved', kind: 'saved', startLocalTime: '2026-09-13T12:00:00', street: 'San Jose Ave' },
].map((overrides) => buildEventSummary({ kind: 'sentry', ...overrides }));
const SEPTEMBER_13_INDEX = getDayIndex(toLocalMs('2026-09-13T00:00:00'));

function createLibrary(filter = {}) {
  const epochMs = convertLocalToEpochMs(toLocalMs('2026-09-14T17:08:00'), null);
  const { store } = createTestStore({ clock: { getEpochMs: () => epochMs, getMonotonicMs: () => 0 } });
  store.set(summaryRecords.saveRecordsAtom, SUMMARIES);
  store.set(libraryFilterAtom, { ...DEFAULT_LIBRARY_FILTER, ...filter });
  return store;
}

const listVisibleIds = (store) => store.get(visibleEntriesAtom).map((entry) => entry.summary.id);
const describeRows = (store) =>
  store
    .get(libraryRowsAtom)
    .map((row) =>
      row.type === 'day'
        ? `${row.unreviewedCount} of ${row.eventCount}`
        : `${row.type} ${row.entry.summary.id}`,
    );

test.each([
  [{}, ['motion', 'weak', 'strong', 'unknown']],
  [{ sortOrder: 'oldest' }, ['unknown', 'strong', 'weak', 'motion']],
  [{ sortOrder: 'impact' }, ['strong', 'weak', 'motion', 'unknown']],
  [{ dates: 'lastDay' }, ['motion', 'weak']],
  [{ dates: { firstDayIndex: SEPTEMBER_13_INDEX, lastDayIndex: SEPTEMBER_13_INDEX } }, ['weak', 'strong']],
  [{ reasonTypes: ['motion', 'alarm'] }, ['motion', 'strong']],
  [{ reasonTypes: ['other'] }, ['unknown']],
  [{ sides: ['left'] }, ['weak', 'strong']],
  [{ sides: ['left'], dates: 'lastDay' }, ['weak']],
  [{ sides: ['right', 'back'] }, []],
])('the filter %j shows %j', (filter, expectedIds) => {
  expect(listVisibleIds(createLibrary(filter))).toEqual(expectedIds);
});

test.each([
  ['unreviewed', ['strong', 'unknown']],
  ['starred', ['weak']],
])('the review filter %s shows %j', (review, expectedIds) => {
  const store = createLibrary({ review });

  store.set(setReviewStateAtom, ['motion', 'weak'], { isReviewed: true });
  store.set(setReviewStateAtom, ['weak'], { isStarred: true });

  expect(listVisibleIds(store)).toEqual(expectedIds);
});

test('searches cities and streets in every tab', () => {
  const store = createLibrary();

  store.set(libraryQueryAtom, 'SAN JOSE');

  expect(store.get(matchingEntriesAtom)).toMatchObject({
    sentry: [{ summary: { id: 'weak' } }],
    saved: [{ summary: { id: 'saved' } }],
    recent: [],
  });
});

test('groups by the day of the car and makes the newest unreviewed event the hero', () => {
  const store = createLibrary();

  store.set(setReviewStateAtom, ['motion', 'weak'], { isReviewed: true });

  expect(describeRows(store)).toEqual([
    '0 of 1',
    'event motion',
    '1 of 2',
    'event weak',
    'hero strong',
    '1 of 1',
    'event unknown',
  ]);
});

test('a ranking by impact has no day groups', () => {
  expect(describeRows(createLibrary({ sortOrder: 'impact', sides: ['left'] }))).toEqual([
    'event strong',
    'event weak',
  ]);
});

test('next and previous follow the sort order and stop at the ends', () => {
  const store = createLibrary({ sortOrder: 'impact', sides: ['left'] });

  expect(store.get(getAdjacentEventsAtom('strong'))).toEqual({
    previousEventId: null,
    nextEventId: 'weak',
    position: 1,
    eventCount: 2,
  });
  expect(store.get(getAdjacentEventsAtom('weak'))).toMatchObject({
    previousEventId: 'strong',
    nextEventId: null,
  });
});

test('an event keeps its neighbors after reviewing removes it from the list', () => {
  const store = createLibrary({ review: 'unreviewed' });

  store.set(setReviewStateAtom, ['weak'], { isReviewed: true });

  expect(store.get(getAdjacentEventsAtom('weak'))).toMatchObject({
    previousEventId: 'motion',
    nextEventId: 'strong',
  });
});

test('revealing events selects their tab and clears what would hide them', () => {
  const store = createLibrary({ sides: ['left'] });
  store.set(libraryQueryAtom, 'oakland');

  store.set(revealEventsAtom, ['saved']);

  expect(store.get(libraryTabAtom)).toBe('saved');
  expect(listVisibleIds(store)).toEqual(['saved']);
});
