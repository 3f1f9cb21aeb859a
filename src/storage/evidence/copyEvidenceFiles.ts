import { sumBy } from '../../domain/collections/sumBy';
import { estimateFileBytes, type EvidenceFile } from '../../domain/evidence/planEvidence';
import { CONTAINER_ROOT_ID, type TransferOptions } from '../../domain/files/fileLocation';
import { hasStorageErrorCode } from '../../domain/files/storageError';
import { throwIfCancelled } from '../../domain/files/transfer';
import { getServices } from '../../services/services';
import { copyToContainerAtom } from '../library/mediaAccess';
import type { PreparationOptions } from '../library/probeStoredClips';
import { getSource } from '../sources/getSource';
import type { StoreAccess } from '../storeAccess';

/** Returns false if the file is missing, or if another recording has taken its name. */
async function copyFile(
  store: StoreAccess,
  { location, sizeBytes }: EvidenceFile,
  destinationPath: string,
  options: TransferOptions,
): Promise<boolean> {
  const { files } = getServices(store.get);
  try {
    await store.set(copyToContainerAtom, location, destinationPath, options);
  } catch (error) {
    if (!hasStorageErrorCode(error, 'notFound')) throw error;
    // Rejects if the whole source is unavailable, which is not a missing file.
    if (location.rootId !== CONTAINER_ROOT_ID) await getSource(store, location.rootId).connect();
    return false;
  }
  const hasRecordedSize = sizeBytes === null || sizeBytes === (await files.getFileSize(destinationPath));
  if (!hasRecordedSize) await files.deletePath(destinationPath);
  return hasRecordedSize;
}

/** Copies `evidenceFiles` into `directoryPath`, and returns those that still exist. */
export async function copyEvidenceFiles(
  store: StoreAccess,
  evidenceFiles: readonly EvidenceFile[],
  directoryPath: string,
  { signal, onProgress }: PreparationOptions,
): Promise<EvidenceFile[]> {
  const totalBytes = Math.max(sumBy(evidenceFiles, estimateFileBytes), 1);
  const copiedFiles: EvidenceFile[] = [];
  let finishedBytes = 0;
  for (const file of evidenceFiles) {
    throwIfCancelled(signal);
    const fileBytes = estimateFileBytes(file);
    const isCopied = await copyFile(store, file, `${directoryPath}/${file.archivePath}`, {
      signal,
      onProgress: (copiedBytes) =>
        onProgress((finishedBytes + Math.min(copiedBytes, fileBytes)) / totalBytes),
    });
    if (isCopied) copiedFiles.push(file);
    finishedBytes += fileBytes;
  }
  return copiedFiles;
}
