import { StorageError } from '../../domain/files/storageError';
import { createStatusError } from '../../domain/hub/hubHttp';
import { toStorageError } from '../files/toStorageError';

/** expo-file-system reports "response has status 404" on iOS and "response has status: 404" on Android. */
export function toDownloadError(error: unknown, url: string, signal: AbortSignal): StorageError {
  const storageError = toStorageError(error, signal);
  if (storageError.code === 'cancelled' || storageError.code === 'diskFull') return storageError;
  const statusText = /response has status:? (\d{3})/.exec(storageError.message)?.[1];
  if (statusText) return createStatusError(Number(statusText), url);
  return new StorageError('sourceUnavailable', `GET ${url} failed: ${storageError.message}`, {
    cause: error,
  });
}
