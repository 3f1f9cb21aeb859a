import { buildEventSummary } from '../../../test/builders/buildEventSummary';
import { createTestStore } from '../../../test/support/testServices';
import {
  eventSummariesAtom,
  getEventSummaryAtom,
  summaryRecords,
  throttleListUpdates,
} from './eventSummaries';

function createObservedStore() {
  const { store } = createTestStore();
  const listLengths: number[] = [];
  store.sub(eventSummariesAtom, () => listLengths.push(store.get(eventSummariesAtom).length));
  const saveEvent = (id: string) => store.set(summaryRecords.saveRecordsAtom, [buildEventSummary({ id })]);
  return { store, listLengths, saveEvent };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a throttled list updates after each interval and at the end', async () => {
  const { store, listLengths, saveEvent } = createObservedStore();

  await throttleListUpdates(store, async () => {
    ['a', 'b', 'c'].forEach(saveEvent);
    jest.advanceTimersByTime(200);
    ['d', 'e'].forEach(saveEvent);
  });

  expect(listLengths).toEqual([3, 5]);
});

test('a single event is current while the list is throttled', async () => {
  const { store, saveEvent } = createObservedStore();

  await throttleListUpdates(store, async () => {
    saveEvent('a');
    expect(store.get(getEventSummaryAtom('a'))?.id).toBe('a');
  });
});

test('the list follows every write again after a failed operation', async () => {
  const { store, listLengths, saveEvent } = createObservedStore();
  await expect(throttleListUpdates(store, () => Promise.reject(new Error('failed')))).rejects.toThrow(
    'failed',
  );

  ['a', 'b'].forEach(saveEvent);

  expect(listLengths).toEqual([1, 2]);
});
