import type { TransferOptions } from './fileLocation';
import { StorageError, type StorageErrorCode } from './storageError';

/** For a transfer that is neither cancellable nor shown. */
export function createSilentTransfer(signal = new AbortController().signal): TransferOptions {
  return { signal, onProgress: () => undefined };
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new StorageError('cancelled', 'signal is aborted');
}

/** An error of another type, such as a failed record write, counts as `inputOutput`. */
export function getStorageErrorCode(error: unknown): StorageErrorCode {
  return error instanceof StorageError ? error.code : 'inputOutput';
}

/** Runs `task` with a controller that also aborts when `parentSignal` does. */
export async function runWithChildController<Result>(
  parentSignal: AbortSignal,
  task: (controller: AbortController) => Promise<Result>,
): Promise<Result> {
  throwIfCancelled(parentSignal);
  const controller = new AbortController();
  const abortChild = (): void => controller.abort();
  parentSignal.addEventListener('abort', abortChild);
  try {
    return await task(controller);
  } finally {
    parentSignal.removeEventListener('abort', abortChild);
  }
}
