import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory';
import { createPreviewContainerFiles } from '../preview/files/previewContainerFiles';
import { createPreviewExternalStorage } from '../preview/files/previewExternalStorage';
import { startFileServer, type FileServer } from './startFileServer';

let server: FileServer;

afterEach(() => server.close());

async function setUpPreviewFiles(driveFiles: Record<string, string>) {
  const dataDirectory = createTemporaryDirectory();
  const driveDirectory = createTemporaryDirectory();
  for (const [name, text] of Object.entries(driveFiles)) writeFileSync(path.join(driveDirectory, name), text);
  server = await startFileServer(dataDirectory);
  const config = { fileServerUrl: server.url, dataDirectoryUri: server.dataDirectoryUri };
  const storage = createPreviewExternalStorage(config);
  const [entry] = await storage.listDirectory((await storage.resolveDirectory(driveDirectory)).uri);
  return { dataDirectory, storage, entry, files: createPreviewContainerFiles(config, 'profile') };
}

const createTransferOptions = () => ({ signal: new AbortController().signal, onProgress: jest.fn() });

test('reads ranges of a file whose name has reserved characters', async () => {
  const { files, entry } = await setUpPreviewFiles({ 'a #1 100%?.mp4': '0123456789' });
  const source = await files.openByteSource(entry.uri);

  const ranges = await source.readRanges([
    { offset: 8, length: 5 },
    { offset: 1, length: 2 },
  ]);

  expect(ranges.map((bytes) => Buffer.from(bytes).toString())).toEqual(['89', '12']);
});

test('serves a byte range to a video element', async () => {
  const { entry } = await setUpPreviewFiles({ 'front clip.mp4': '0123456789' });

  const response = await fetch(entry.uri, { headers: { range: 'bytes=4-' } });

  expect([response.status, await response.text()]).toEqual([206, '456789']);
});

test('copies a file into the container', async () => {
  const { dataDirectory, storage, files, entry } = await setUpPreviewFiles({ 'front.mp4': '0123456789' });
  await files.createDirectory('events');

  await storage.copyFile(entry.uri, files.getUri('events/front.mp4'), createTransferOptions());

  expect(readFileSync(path.join(dataDirectory, 'profile/events/front.mp4'), 'utf8')).toBe('0123456789');
});

test('refuses to read a file that is not footage', async () => {
  const { files, entry } = await setUpPreviewFiles({ 'notes.txt': 'private' });

  await expect(files.openByteSource(entry.uri)).rejects.toMatchObject({ code: 'accessDenied' });
});

test('refuses to write to a drive', async () => {
  const { storage, entry } = await setUpPreviewFiles({ 'front.mp4': '0123456789' });

  await expect(storage.copyFile(entry.uri, entry.uri, createTransferOptions())).rejects.toMatchObject({
    code: 'accessDenied',
  });
});
