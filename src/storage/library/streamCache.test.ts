import { createLibraryServices, launchLibrary } from '../../../test/support/libraryFixture';
import { createSilentTransfer } from '../../domain/files/transfer';
import type { FootageSource } from '../sources/footageSource';
import { fetchToCache, findCachedPath, MAX_STREAM_CACHE_BYTES } from './streamCache';

const FILE_BYTES = MAX_STREAM_CACHE_BYTES / 2;

/** Every file reports half the size of the cache, and is nearly empty on disk. */
async function createCache() {
  const services = createLibraryServices();
  services.files.getFileSize = async () => FILE_BYTES;
  services.files.getCapacity = async () => ({ availableBytes: 64e9, totalBytes: 64e9 });
  const copyFile = jest.fn((_filePath: string, destinationPath: string) =>
    services.files.writeText(destinationPath, ''),
  );
  const source = { rootId: 'cloud-1', copyFile } as unknown as FootageSource;
  const store = await launchLibrary(services);
  return {
    copyFile,
    fetchFile: (filePath: string) =>
      fetchToCache(store, source, filePath, FILE_BYTES, createSilentTransfer()),
    isCached: (filePath: string) => findCachedPath(store, source, filePath) !== null,
  };
}

test('downloads a file once for simultaneous requests', async () => {
  const { copyFile, fetchFile } = await createCache();

  await Promise.all([fetchFile('a'), fetchFile('a')]);

  expect(copyFile).toHaveBeenCalledTimes(1);
});

test('evicts the least recently used file', async () => {
  const { fetchFile, isCached } = await createCache();

  for (const filePath of ['a', 'b', 'a', 'c']) await fetchFile(filePath);

  expect(['a', 'b', 'c'].map(isCached)).toEqual([true, false, true]);
});
