import { StorageError, type StorageErrorCode } from '../../src/domain/files/storageError';

export type SerializedError = { code: StorageErrorCode; message: string };

export function serializeError(error: unknown): SerializedError {
  return error instanceof StorageError
    ? { code: error.code, message: error.message }
    : { code: 'inputOutput', message: String(error) };
}
