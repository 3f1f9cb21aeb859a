import { StorageError } from '../../src/domain/files/storageError';

/** Opens a `ByteSink` whose every write rejects with `diskFull`. */
export async function openFullDiskSink() {
  return {
    writeBytes: () => Promise.reject(new StorageError('diskFull', 'no space')),
    close: async () => undefined,
  };
}
