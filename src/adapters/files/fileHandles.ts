import type { FileHandle } from 'expo-file-system';
import type { ByteRange, ByteSink, ByteSource } from '../../domain/files/byteSource';
import { StorageError } from '../../domain/files/storageError';
import { runFileOperation } from './toStorageError';

export function createByteSource(handle: FileHandle): ByteSource {
  const sizeBytes = handle.size;
  if (sizeBytes === null) {
    handle.close();
    throw new StorageError('inputOutput', 'handle.size is null: the file is not seekable');
  }

  /** An asynchronous read costs a thread switch, so only the last one is: it yields to the event loop. */
  async function readRanges(ranges: readonly ByteRange[]): Promise<Uint8Array[]> {
    const results: Uint8Array[] = [];
    for (const [index, { offset, length }] of ranges.entries()) {
      handle.offset = offset;
      results.push(index < ranges.length - 1 ? handle.readBytesSync(length) : await handle.readBytes(length));
    }
    return results;
  }

  return {
    sizeBytes,
    readRanges: (ranges) => runFileOperation(() => readRanges(ranges)),
    close: () => runFileOperation(() => handle.close()),
  };
}

export function createByteSink(handle: FileHandle): ByteSink {
  return {
    writeBytes: (offset, bytes) =>
      runFileOperation(() => {
        handle.offset = offset;
        return handle.writeBytes(bytes);
      }),
    close: () => runFileOperation(() => handle.close()),
  };
}
