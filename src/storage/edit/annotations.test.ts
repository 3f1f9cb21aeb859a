import { createMemoryKeyValueStore } from '../../../dev/node/memoryKeyValueStore';
import { buildTimeline } from '../../../test/builders/buildTimeline';
import storedAnnotations from '../../../test/fixtures/storedFormats/annotations.v1.json';
import { createTestStore } from '../../../test/support/testServices';
import { createAppStore } from '../appStore';
import {
  annotationRecords,
  getAnnotationsAtom,
  saveAnnotationAtom,
  setAnnotationDeletedAtom,
} from './annotations';

const TIMELINE = buildTimeline({ segmentDurationsMs: [60_000, 20_000] });
const INPUT = { name: 'Near miss', color: '#FFD84D', startMs: 65_000, endMs: 68_000 };

function createStoreWithAnnotation() {
  const clock = { getEpochMs: jest.fn(() => 1000), getMonotonicMs: () => 0 };
  const { store, services } = createTestStore({ clock });
  store.set(saveAnnotationAtom, TIMELINE, null, INPUT);
  const [{ id }] = store.get(annotationRecords.allRecordsAtom);
  return { store, services, clock, id, getRecord: () => store.get(annotationRecords.getRecordAtom(id)) };
}

test('stores times relative to their segment', () => {
  expect(createStoreWithAnnotation().getRecord()).toMatchObject({
    sourceEventId: 'source-event',
    segmentTimestamp: '2026-11-15T09:01:00',
    startMs: 5000,
    endMs: 8000,
    updatedAt: 1000,
    deleted: false,
  });
});

test('keeps an annotation across a relaunch', () => {
  expect(
    createAppStore(createStoreWithAnnotation().services).get(getAnnotationsAtom(TIMELINE)),
  ).toMatchObject([INPUT]);
});

test.each([
  [5000, 5000],
  [1000, 1001],
  [200, 1001],
])('an edit at clock time %i has updatedAt %i', (epochMs, updatedAt) => {
  const { store, clock, id, getRecord } = createStoreWithAnnotation();
  clock.getEpochMs.mockReturnValue(epochMs);
  store.set(saveAnnotationAtom, TIMELINE, id, { ...INPUT, name: 'Cut off' });

  expect(getRecord()).toMatchObject({ name: 'Cut off', updatedAt });
});

test('a delete leaves a newer tombstone', () => {
  const { store, id, getRecord } = createStoreWithAnnotation();
  store.set(setAnnotationDeletedAtom, id, true);

  expect(store.get(getAnnotationsAtom(TIMELINE))).toEqual([]);
  expect(getRecord()).toMatchObject({ deleted: true, updatedAt: 1001 });
});

test('an undone delete is newer than its tombstone', () => {
  const { store, id, getRecord } = createStoreWithAnnotation();
  store.set(setAnnotationDeletedAtom, id, true);
  store.set(setAnnotationDeletedAtom, id, false);

  expect(getRecord()).toMatchObject({ deleted: false, updatedAt: 1002 });
});

test('refuses an invalid edit and keeps the stored annotation', () => {
  const { store, id, getRecord } = createStoreWithAnnotation();

  expect(() => store.set(saveAnnotationAtom, TIMELINE, id, { ...INPUT, name: '' })).toThrow();
  expect(getRecord()?.name).toBe('Near miss');
});

test('opens annotations stored in version 1', () => {
  const { store } = createTestStore({ keyValueStore: createMemoryKeyValueStore(storedAnnotations) });

  expect(store.get(getAnnotationsAtom(TIMELINE))).toEqual([{ id: 'kept', ...INPUT }]);
  expect(store.get(annotationRecords.getRecordAtom('removed'))?.deleted).toBe(true);
});

test.each([
  ['the same recording under a variant id', 'source-event.2000', {}, 1],
  ["another car's recording under the same id", 'source-event', { sizeBytes: 2000 }, 0],
  ['the same id with a damaged clip', 'source-event', { sizeBytes: 2000, status: 'damaged' }, 1],
  ['the same id with a repaired clip', 'source-event', { sizeBytes: 2000, repairedFrom: {} }, 1],
  ['a variant id with a damaged clip', 'source-event.2000', { status: 'damaged' }, 0],
])('matches an annotation against %s', (_title, sourceEventId, clipFields, expectedCount) => {
  const timeline = buildTimeline({ sourceEventId, segmentDurationsMs: [60_000, 20_000] });
  Object.assign(timeline.segments[1].clips.front, clipFields);

  expect(createStoreWithAnnotation().store.get(getAnnotationsAtom(timeline))).toHaveLength(expectedCount);
});
