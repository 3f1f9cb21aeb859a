import { readdirSync, readSync, statSync } from 'node:fs';
import { open } from 'node:fs/promises';
import path from 'node:path';
import type { ByteSource } from '../../src/domain/files/byteSource';
import type { DirectoryEntry } from '../../src/domain/files/fileLocation';
import { throwStorageError } from './throwStorageError';

export async function openNodeByteSource(filePath: string): Promise<ByteSource> {
  const fileHandle = await open(filePath, 'r').catch(throwStorageError);
  const { size: sizeBytes } = await fileHandle.stat();
  return {
    sizeBytes,
    async readRanges(ranges) {
      try {
        return ranges.map(({ offset, length }) => {
          const bytes = new Uint8Array(Math.max(0, Math.min(length, sizeBytes - offset)));
          return bytes.subarray(0, readSync(fileHandle.fd, bytes, 0, bytes.length, offset));
        });
      } catch (error) {
        return throwStorageError(error);
      }
    },
    close: () => fileHandle.close(),
  };
}

/** Follows symbolic links, and omits an entry whose target is absent. */
export async function listNodeDirectory(directoryPath: string): Promise<DirectoryEntry[]> {
  try {
    return readdirSync(directoryPath).flatMap((name) => {
      const stats = statSync(path.join(directoryPath, name), { throwIfNoEntry: false });
      if (!stats) return [];
      return [{ name, isDirectory: stats.isDirectory(), sizeBytes: stats.isDirectory() ? 0 : stats.size }];
    });
  } catch (error) {
    return throwStorageError(error);
  }
}
