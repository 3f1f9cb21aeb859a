import { createMemoryKeyValueStore } from '../../../dev/node/memoryKeyValueStore';
import { buildTimeline } from '../../../test/builders/buildTimeline';
import storedTexts from '../../../test/fixtures/storedFormats/template.v1.json';
import { createTestStore } from '../../../test/support/testServices';
import { createDefaultProject } from '../../domain/edit/createProject';
import {
  createTemplateAtom,
  deleteTemplateAtom,
  renameTemplateAtom,
  savedTemplatesAtom,
  templateCollection,
} from './templates';

function createStoreWithTemplate() {
  const clock = { getEpochMs: () => 1_000, getMonotonicMs: () => 0 };
  const { store } = createTestStore({ clock, keyValueStore: createMemoryKeyValueStore(storedTexts) });
  return { store, template: store.get(savedTemplatesAtom)[0]! };
}

test('opens a template of version 1', () => {
  expect(createStoreWithTemplate().template).toMatchObject({
    name: 'My reel',
    layoutId: 4,
    overlays: [{ x: 0.1, y: 0.2 }],
  });
});

test('a template holds nothing of the footage', () => {
  const { store } = createTestStore();

  store.set(createTemplateAtom, 'Mine', createDefaultProject(buildTimeline()));

  expect(Object.keys(store.get(savedTemplatesAtom)[0]!).sort().join()).toBe(
    'areCameraLabelsShown,deleted,id,layoutId,name,orientation,overlays,slotCameras,updatedAt',
  );
});

test('a rename is newer than the version that it replaces, even if the clock is behind', () => {
  const { store, template } = createStoreWithTemplate();

  store.set(renameTemplateAtom, template, 'Reel');

  expect(store.get(savedTemplatesAtom)).toMatchObject([{ name: 'Reel', updatedAt: 1_794_733_200_001 }]);
});

test('a delete leaves a tombstone', () => {
  const { store, template } = createStoreWithTemplate();

  store.set(deleteTemplateAtom, template);

  expect(store.get(savedTemplatesAtom)).toEqual([]);
  expect(store.get(templateCollection.allRecordsAtom)).toMatchObject([{ id: 'reel', deleted: true }]);
});

test('refuses a name of 41 characters and keeps the old one', () => {
  const { store, template } = createStoreWithTemplate();

  expect(() => store.set(renameTemplateAtom, template, 'x'.repeat(41))).toThrow();
  expect(store.get(savedTemplatesAtom)).toMatchObject([{ name: 'My reel' }]);
});
