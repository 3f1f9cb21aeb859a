import type { ExternalStorageModule } from '../../../modules/external-storage/externalStorageModule';
import { StorageError } from '../../domain/files/storageError';
import type { ExternalDirectory, ExternalStorage } from '../../services/externalStorage';
import { runCancellable } from '../runCancellable';
import { runFileOperation, toStorageError } from './toStorageError';

export function createNativeExternalStorage(nativeModule: ExternalStorageModule): ExternalStorage {
  let nextCopyId = 1;
  let isPickerOpen = false;

  async function resolveDirectory(bookmark: string): Promise<ExternalDirectory> {
    try {
      return await nativeModule.resolveDirectory(bookmark);
    } catch (error) {
      // Providers report an absent drive with many different errors.
      const { code, message } = toStorageError(error);
      throw new StorageError(code === 'accessDenied' ? code : 'sourceUnavailable', message, { cause: error });
    }
  }

  return {
    async pickDirectory() {
      // The picker appears after a delay, in which a second tap would stack another one on top of it.
      if (isPickerOpen) return null;
      isPickerOpen = true;
      const bookmark = await runFileOperation(() => nativeModule.pickDirectory()).finally(() => {
        isPickerOpen = false;
      });
      return bookmark ? resolveDirectory(bookmark) : null;
    },
    resolveDirectory,
    listDirectory: (directoryUri) => runFileOperation(() => nativeModule.listDirectory(directoryUri)),
    copyFile(sourceUri, destinationUri, { signal, onProgress }) {
      const copyId = nextCopyId++;
      const operation = {
        subscribeToProgress: () =>
          nativeModule.addListener('onCopyProgress', (event) => {
            if (event.copyId === copyId) onProgress(event.transferredBytes);
          }),
        start: () => nativeModule.copyFile(copyId, sourceUri, destinationUri),
        cancel: () => nativeModule.cancelCopy(copyId),
      };
      return runFileOperation(() => runCancellable(operation, signal), signal);
    },
  };
}
