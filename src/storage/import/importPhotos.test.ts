import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { buildClip } from '../../../test/builders/buildClip';
import {
  createLibraryServices,
  launchLibrary,
  listContainerFiles,
  listReferencedFiles,
} from '../../../test/support/libraryFixture';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import type { PhotoLibrary } from '../../services/photoLibrary';
import { eventSummariesAtom } from '../library/eventSummaries';
import { requireOpenedEventAtom } from '../library/openedEvent';
import { importJobAtom } from './importJob';
import { importPhotosAtom } from './importPhotos';

/** Each element of `picks` is one use of the picker: the content of the chosen files by name. */
async function importVideos(...picks: Record<string, Uint8Array>[]) {
  const remainingPicks = [...picks];
  const pickVideos = async () =>
    Object.entries(remainingPicks.shift() ?? {}).map(([fileName, bytes]) => {
      const temporaryPath = path.join(createTemporaryDirectory(), 'picked');
      writeFileSync(temporaryPath, bytes);
      return { fileName, temporaryUri: pathToFileURL(temporaryPath).href };
    });
  const store = await launchLibrary(createLibraryServices({ photoLibrary: { pickVideos } as PhotoLibrary }));
  while (remainingPicks.length > 0) await store.set(importPhotosAtom);
  return { store, summaries: store.get(eventSummariesAtom) };
}

test('imports a rotated video with sound', async () => {
  const { store, summaries } = await importVideos({
    'IMG_0001.MOV': buildClip({ rotationDeg: 90, hasAudio: true }),
  });

  const { timeline } = await store.set(requireOpenedEventAtom, summaries[0].id);
  expect(summaries).toMatchObject([
    { kind: 'imported', durationMs: 2000, id: expect.stringMatching(/^video-[\da-f]{32}$/) },
  ]);
  expect(timeline.segments[0].clips.front).toMatchObject({ width: 240, height: 368, hasAudio: true });
});

test("takes the time from a dashcam clip's name", async () => {
  const { summaries } = await importVideos({ '2026-11-15_09-00-00-front.mp4': buildClip({}) });

  expect(summaries[0].startLocalTime).toBe('2026-11-15T09:00:00');
});

test('stores the same content once, whatever its name', async () => {
  const { store, summaries } = await importVideos(
    { 'first.mp4': buildClip({}) },
    { '2026-11-15_09-00-00-front.mp4': buildClip({}) },
  );

  expect(summaries).toMatchObject([{ durationMs: 2000 }]);
  expect(listContainerFiles(store)).toHaveLength(1);
});

test("keeps a file name inside the event's directory", async () => {
  const { store, summaries } = await importVideos({ '../../my video?.mov': buildClip({}) });

  expect(listContainerFiles(store)).toEqual([`events/${summaries[0].id}/_my_video_.mov`]);
});

test('skips a file that is no video and imports the next', async () => {
  const { store, summaries } = await importVideos({
    'notes.mp4': Buffer.from('not a video'),
    'video.mp4': buildClip({}),
  });

  expect(summaries).toHaveLength(1);
  expect(store.get(importJobAtom)).toMatchObject({
    status: 'completed',
    skippedEvents: [{ reason: 'unreadable' }],
  });
  expect(listContainerFiles(store)).toEqual(listReferencedFiles(store));
});

test('starts no job if the picker is dismissed', async () => {
  const { store } = await importVideos({});

  expect(store.get(importJobAtom)).toBeNull();
});
