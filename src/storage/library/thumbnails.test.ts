import path from 'node:path';
import { importDrive } from '../../../test/support/importDrive';
import {
  createDrive,
  createLibraryServices,
  launchLibrary,
  listContainerFiles,
} from '../../../test/support/libraryFixture';
import type { FrameRequest } from '../../services/frameExtractor';
import { deleteEventsAtom } from './editLibrary';
import { requireOpenedEventAtom } from './openedEvent';
import { loadStillAtom } from './stills';
import { loadThumbnailAtom } from './thumbnails';

async function importEvent(mode: 'copy' | 'link' = 'copy', sourceKind: 'drive' | 'cloud' = 'drive') {
  const services = createLibraryServices();
  const extractFrame = jest.fn(({ outputPath }: FrameRequest) =>
    services.files.writeText(outputPath, 'jpeg'),
  );
  const store = await launchLibrary({ ...services, frameExtractor: { extractFrame } });
  const [summary] = await importDrive(store, createDrive({ eventJson: { camera: '7' } }), mode, sourceKind);

  async function loadFileNames(signal = new AbortController().signal) {
    const uris: string[] = [];
    await store.set(loadThumbnailAtom, summary, (uri) => uris.push(uri), signal);
    return uris.map((uri) => path.basename(uri));
  }
  return { services, store, summary, extractFrame, loadFileNames };
}

test.each(['copy', 'link'] as const)(
  "shows thumb.png, then the trigger camera's frame at the trigger, in %s mode",
  async (mode) => {
    const { extractFrame, loadFileNames } = await importEvent(mode);
    expect(extractFrame).not.toHaveBeenCalled();

    expect(await loadFileNames()).toEqual(['thumb.png', 'cover20261115090002.jpg']);
    expect(await loadFileNames()).toEqual(['cover20261115090002.jpg']);
    expect(extractFrame.mock.calls).toMatchObject([
      [{ media: { uri: expect.stringContaining('back.mp4') }, clipTimeMs: 2000 }],
    ]);
  },
);

test('downloads no cloud clip for a thumbnail', async () => {
  const { store, loadFileNames } = await importEvent('link', 'cloud');

  expect(await loadFileNames()).toEqual(['thumb.png']);
  expect(listContainerFiles(store).filter((filePath) => filePath.endsWith('.mp4'))).toEqual([]);
});

test('keeps thumb.png if the frame cannot be decoded', async () => {
  const { extractFrame, loadFileNames } = await importEvent();
  extractFrame.mockRejectedValue(new Error('decoder failed'));

  expect(await loadFileNames()).toEqual(['thumb.png']);
});

test('extracts nothing for a card that has gone', async () => {
  const { extractFrame, loadFileNames } = await importEvent();

  await loadFileNames(AbortSignal.abort());

  expect(extractFrame).not.toHaveBeenCalled();
});

test('leaves no file if the event is deleted during the extraction', async () => {
  const { services, store, summary, extractFrame, loadFileNames } = await importEvent();
  extractFrame.mockImplementation(async ({ outputPath }) => {
    await store.set(deleteEventsAtom, [summary.id]);
    await services.files.writeText(outputPath, 'jpeg');
  });

  await loadFileNames();

  expect(listContainerFiles(store)).toEqual([]);
});

test('extracts a still once per clip time', async () => {
  const { store, summary, extractFrame } = await importEvent();
  const { timeline } = await store.set(requireOpenedEventAtom, summary.id);
  const request = { sourceEventId: summary.id, clip: timeline.segments[0].clips.front!, maxWidth: 100 };

  const uris = await Promise.all(
    [0, 1000, 0].map((clipTimeMs) =>
      store.set(loadStillAtom, { ...request, clipTimeMs }, new AbortController().signal),
    ),
  );

  expect([new Set(uris).size, extractFrame.mock.calls.length]).toEqual([2, 2]);
});
