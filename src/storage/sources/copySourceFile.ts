import type { TransferOptions } from '../../domain/files/fileLocation';
import { getFileName, getParentPath } from '../../domain/files/filePath';
import { StorageError } from '../../domain/files/storageError';
import { runWithChildController, throwIfCancelled } from '../../domain/files/transfer';
import { parseClipName } from '../../domain/recording/fileNames';
import type { ContainerFiles } from '../../services/containerFiles';
import type { FootageSource } from './footageSource';

/** Copying clips stops short of a full disk, so that records can be written and events linked. */
export const RESERVED_BYTES = 50e6;

export type SourceFile = { filePath: string; sizeBytes: number };

/** Copies a file into the container. `destinationPath` appears only once it has the expected size. */
export async function copySourceFile(
  files: ContainerFiles,
  source: FootageSource,
  { filePath, sizeBytes }: SourceFile,
  destinationPath: string,
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  const partialPath = `${destinationPath}.partial`;
  const createSizeError = (actualBytes: number | null): StorageError =>
    new StorageError('inputOutput', `filePath ${filePath} has ${actualBytes} bytes, expected ${sizeBytes}`);
  const { availableBytes } = await files.getCapacity();
  const isClip = parseClipName(getFileName(filePath)) !== null;
  if (availableBytes < sizeBytes + (isClip ? RESERVED_BYTES : 0)) {
    throw new StorageError(
      'diskFull',
      `sizeBytes ${sizeBytes} does not fit availableBytes ${availableBytes}`,
    );
  }
  let receivedBytes = 0;
  try {
    await files.createDirectory(getParentPath(destinationPath));
    await runWithChildController(signal, (controller) =>
      source.copyFile(filePath, partialPath, {
        signal: controller.signal,
        onProgress(transferredBytes) {
          receivedBytes = transferredBytes;
          // Stops a source that sends more than it listed before it fills the disk.
          if (transferredBytes > sizeBytes) controller.abort();
          else onProgress(transferredBytes);
        },
      }),
    );
    const copiedBytes = await files.getFileSize(partialPath);
    if (copiedBytes !== sizeBytes) throw createSizeError(copiedBytes);
    await files.moveFile(partialPath, destinationPath);
  } catch (error) {
    await files.deletePath(partialPath);
    throwIfCancelled(signal);
    throw receivedBytes > sizeBytes ? createSizeError(receivedBytes) : error;
  }
}
