import { createMemoryKeyValueStore } from '../../../dev/node/memoryKeyValueStore';
import { writeDrive } from '../../../test/builders/writeDrive';
import storedTexts from '../../../test/fixtures/storedFormats/reviewState.v1.json';
import { importDrive } from '../../../test/support/importDrive';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { createTestStore } from '../../../test/support/testServices';
import { createAppStore } from '../appStore';
import { mergeEventsAtom, splitEventAtom } from './editLibrary';
import { getReviewStateAtom, reviewIndexAtom, setReviewStateAtom } from './reviewState';

async function importAdjacentEvents() {
  const { store, services } = createTestStore();
  const events = ['2026-11-15T09:00:00', '2026-11-15T09:00:04'].map((startLocalTime) => ({
    startLocalTime,
    cameras: ['front'],
  }));
  const [second, first] = await importDrive(store, writeDrive(createTemporaryDirectory(), events));
  return { store, services, firstId: first.id, secondId: second.id };
}

test('changes one flag without the other, and keeps both across a relaunch', async () => {
  const { store, services, firstId } = await importAdjacentEvents();

  store.set(setReviewStateAtom, [firstId], { isStarred: true });
  store.set(setReviewStateAtom, [firstId], { isReviewed: true });

  expect(createAppStore(services).get(getReviewStateAtom(firstId))).toEqual({
    isReviewed: true,
    isStarred: true,
  });
});

test('a merged event is starred by any part and reviewed only with all parts', async () => {
  const { store, firstId, secondId } = await importAdjacentEvents();
  store.set(setReviewStateAtom, [secondId], { isReviewed: true, isStarred: true });

  const mergedId = await store.set(mergeEventsAtom, [firstId, secondId]);

  expect(store.get(getReviewStateAtom(mergedId))).toEqual({ isReviewed: false, isStarred: true });
});

test('a split gives each part its own star and the review of the merged event', async () => {
  const { store, firstId, secondId } = await importAdjacentEvents();
  store.set(setReviewStateAtom, [secondId], { isStarred: true });
  const mergedId = await store.set(mergeEventsAtom, [firstId, secondId]);
  store.set(setReviewStateAtom, [mergedId], { isReviewed: true });

  await store.set(splitEventAtom, mergedId);

  expect(store.get(getReviewStateAtom(firstId))).toEqual({ isReviewed: true, isStarred: false });
  expect(store.get(getReviewStateAtom(secondId))).toEqual({ isReviewed: true, isStarred: true });
});

test('opens version 1 of the stored format', () => {
  const keyValueStore = createMemoryKeyValueStore();
  for (const [key, text] of Object.entries(storedTexts)) keyValueStore.setString(key, text);

  expect(createTestStore({ keyValueStore }).store.get(reviewIndexAtom)).toEqual({
    reviewedIds: new Set(['first']),
    starredIds: new Set(),
  });
});
