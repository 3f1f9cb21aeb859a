import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { StorageError } from '../../src/domain/files/storageError';
import type { ExternalDirectory, ExternalStorage } from '../../src/services/externalStorage';
import { listNodeDirectory } from './nodeFiles';
import { throwStorageError } from './throwStorageError';

const COPY_CHUNK_BYTES = 1 << 20;

/** A bookmark is the directory's absolute path. */
async function resolveDirectory(bookmark: string): Promise<ExternalDirectory> {
  if (!existsSync(bookmark)) throw new StorageError('sourceUnavailable', `directory ${bookmark} is absent`);
  return { bookmark, uri: pathToFileURL(bookmark).href, name: path.basename(bookmark) };
}

/** Directories of the computer in the role of drives. `getPickedPath` stands in for the picker. */
export function createNodeExternalStorage(getPickedPath: () => string | null): ExternalStorage {
  return {
    async pickDirectory() {
      const pickedPath = getPickedPath();
      return pickedPath === null ? null : resolveDirectory(path.resolve(pickedPath));
    },
    resolveDirectory,
    async listDirectory(directoryUri) {
      const directoryPath = fileURLToPath(directoryUri);
      const uriPrefix = directoryUri.replace(/\/?$/, '/');
      const entries = await listNodeDirectory(directoryPath);
      return entries.map((entry) => ({ ...entry, uri: uriPrefix + encodeURIComponent(entry.name) }));
    },
    async copyFile(sourceUri, destinationUri, { signal, onProgress }) {
      const readStream = createReadStream(fileURLToPath(sourceUri), { highWaterMark: COPY_CHUNK_BYTES });
      const copying = pipeline(readStream, createWriteStream(fileURLToPath(destinationUri)), { signal });
      readStream.on('data', () => onProgress(readStream.bytesRead));
      await copying.catch(throwStorageError);
    },
  };
}
