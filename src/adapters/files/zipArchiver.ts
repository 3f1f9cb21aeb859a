import { cancel, NO_COMPRESSION, subscribe, zip } from 'react-native-zip-archive';
import { getParentPath } from '../../domain/files/filePath';
import type { Archiver } from '../../services/archiver';
import type { ContainerFiles } from '../../services/containerFiles';
import { runCancellable } from '../runCancellable';
import { toStorageError } from './toStorageError';

/**
 * On Android the library reports progress and notices a cancellation only between the direct children of
 * `directoryPath`. On iOS it reports progress per file and notices a cancellation only at the end.
 */
export function createZipArchiver(files: ContainerFiles): Archiver {
  // The library removes the scheme of a URI but does not decode it.
  const getSystemPath = (path: string): string =>
    decodeURIComponent(files.getUri(path).replace('file://', ''));

  return {
    async createZip(directoryPath, outputPath, onProgress, signal) {
      // On Android the library appends to an existing archive and creates no parent directory.
      await files.deletePath(outputPath);
      await files.createDirectory(getParentPath(outputPath));
      // The library's own `signal` option rejects while the native side is still writing.
      const operation = {
        subscribeToProgress: () => subscribe((event) => onProgress(event.progress)),
        start: () => zip(getSystemPath(directoryPath), getSystemPath(outputPath), NO_COMPRESSION),
        cancel: () => void cancel(),
      };
      try {
        await runCancellable(operation, signal);
      } catch (error) {
        await files.deletePath(outputPath);
        throw toStorageError(error, signal);
      }
    },
  };
}
