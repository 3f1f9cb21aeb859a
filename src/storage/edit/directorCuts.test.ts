import { createMemoryKeyValueStore } from '../../../dev/node/memoryKeyValueStore';
import { buildTimeline } from '../../../test/builders/buildTimeline';
import storedTexts from '../../../test/fixtures/storedFormats/directorCuts.v1.json';
import { createTestStore } from '../../../test/support/testServices';
import { createAppStore } from '../appStore';
import { getDirectorCutsAtom, saveDirectorCutsAtom } from './directorCuts';

const firstTimeline = buildTimeline({ sourceEventId: 'first' });
const secondTimeline = buildTimeline({ sourceEventId: 'second', startLocalTime: '2026-11-15T09:01:00' });
const mergedTimeline = buildTimeline({ sourceEventId: 'first', segmentDurationsMs: [60_000, 60_000] });
mergedTimeline.segments[1]!.sourceEventId = 'second';

test('keeps cuts across a relaunch', () => {
  const { store, services } = createTestStore();

  store.set(saveDirectorCutsAtom, firstTimeline, [{ atMs: 10_000, camera: 'back' }]);

  expect(createAppStore(services).get(getDirectorCutsAtom(firstTimeline))).toEqual([
    { atMs: 10_000, camera: 'back' },
  ]);
});

test('shifts the cuts of the later event in a merge', () => {
  const { store } = createTestStore();

  store.set(saveDirectorCutsAtom, firstTimeline, [{ atMs: 10_000, camera: 'back' }]);
  store.set(saveDirectorCutsAtom, secondTimeline, [{ atMs: 5_000, camera: 'leftPillar' }]);

  expect(store.get(getDirectorCutsAtom(mergedTimeline))).toEqual([
    { atMs: 10_000, camera: 'back' },
    { atMs: 65_000, camera: 'leftPillar' },
  ]);
});

test('gives each event its own cuts after a split', () => {
  const { store } = createTestStore();

  store.set(saveDirectorCutsAtom, mergedTimeline, [{ atMs: 65_000, camera: 'leftPillar' }]);

  expect(store.get(getDirectorCutsAtom(firstTimeline))).toEqual([]);
  expect(store.get(getDirectorCutsAtom(secondTimeline))).toEqual([{ atMs: 5_000, camera: 'leftPillar' }]);
});

test('keeps the cuts of a segment that is absent while saving', () => {
  const { store } = createTestStore();
  const longerTimeline = buildTimeline({ sourceEventId: 'first', segmentDurationsMs: [60_000, 60_000] });
  store.set(saveDirectorCutsAtom, longerTimeline, [{ atMs: 70_000, camera: 'back' }]);

  store.set(saveDirectorCutsAtom, firstTimeline, []);

  expect(store.get(getDirectorCutsAtom(longerTimeline))).toEqual([{ atMs: 70_000, camera: 'back' }]);
});

test('opens version 1 of the stored format', () => {
  const { store } = createTestStore({ keyValueStore: createMemoryKeyValueStore(storedTexts) });

  expect(store.get(getDirectorCutsAtom(firstTimeline))).toEqual([{ atMs: 10_000, camera: 'back' }]);
});
