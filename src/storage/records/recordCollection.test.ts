import { z } from 'zod';
import { createMemoryKeyValueStore } from '../../../dev/node/memoryKeyValueStore';
import { createTestStore } from '../../../test/support/testServices';
import { createAppStore } from '../appStore';
import { createRecordCollection } from './recordCollection';

const schema = z.object({ id: z.string(), title: z.string() });
const notes = createRecordCollection({ name: 'note', schema });

function createStoreWith(storedValues: Record<string, string>) {
  return createTestStore({ keyValueStore: createMemoryKeyValueStore(storedValues) });
}

test('reads a saved record after a relaunch', () => {
  const { store, services } = createTestStore();
  store.set(notes.saveRecordsAtom, [{ id: 'a', title: 'First' }]);

  expect(createAppStore(services).get(notes.allRecordsAtom)).toEqual([{ id: 'a', title: 'First' }]);
});

test('notifies the subscriber of a record when it is deleted', () => {
  const { store } = createTestStore();
  store.set(notes.saveRecordsAtom, [{ id: 'a', title: 'First' }]);
  const observedValues: unknown[] = [];
  store.sub(notes.getRecordAtom('a'), () => observedValues.push(store.get(notes.getRecordAtom('a'))));

  store.set(notes.deleteRecordsAtom, ['a']);

  expect(observedValues).toEqual([null]);
});

test('lists the readable records beside a corrupt one', () => {
  const { store } = createStoreWith({
    'note/a': '{"version":1,"da',
    'note/b': '{"version":1,"data":{"id":"b","title":"Second"}}',
  });

  expect(store.get(notes.allRecordsAtom)).toEqual([{ id: 'b', title: 'Second' }]);
  expect(store.get(notes.corruptIdsAtom)).toEqual(['a']);
});

test('preserves the text of a corrupt record when its id is saved again', () => {
  const { store, services } = createStoreWith({ 'note/a': '{"version":1,"da' });

  store.set(notes.saveRecordsAtom, [{ id: 'a', title: 'First' }]);

  expect(services.keyValueStore.getString('quarantine/note/a/0')).toBe('{"version":1,"da');
});

test('does not read a record of a later version', () => {
  const { store } = createStoreWith({ 'note/a': '{"version":2,"data":{"id":"a","title":"First"}}' });

  expect(store.get(notes.corruptIdsAtom)).toEqual(['a']);
});

test('migrates a record of an earlier version', () => {
  const renameField = (data) => ({ id: data.id, title: data.name });
  const migratedNotes = createRecordCollection({ name: 'note', schema, migrations: [renameField] });
  const { store } = createStoreWith({ 'note/a': '{"version":1,"data":{"id":"a","name":"First"}}' });

  expect(store.get(migratedNotes.getRecordAtom('a'))).toEqual({ id: 'a', title: 'First' });
});

test('stores nothing for a record that fails validation', () => {
  const { store, services } = createTestStore();

  expect(() => store.set(notes.saveRecordsAtom, [{ id: 'a', title: 5 }])).toThrow('title');
  expect(services.keyValueStore.listKeys()).toEqual([]);
});

test('finds a record under its current index keys only', () => {
  const indexedNotes = createRecordCollection({
    name: 'note',
    schema,
    listIndexKeys: ({ title }) => [title],
  });
  const { store } = createStoreWith({ 'note/a': '{"version":1,"data":{"id":"a","title":"First"}}' });
  const { findRecords } = store.get(indexedNotes.indexAtom);
  expect(findRecords('First')).toEqual([{ id: 'a', title: 'First' }]);

  store.set(indexedNotes.saveRecordsAtom, [{ id: 'a', title: 'Second' }]);

  expect([findRecords('First'), findRecords('Second')]).toEqual([[], [{ id: 'a', title: 'Second' }]]);
});
