import { StorageError, type StorageErrorCode } from '../../src/domain/files/storageError';

const STORAGE_CODES_BY_SYSTEM_CODE: Record<string, StorageErrorCode> = {
  ENOSPC: 'diskFull',
  ENOENT: 'notFound',
  ENOTDIR: 'notFound',
  EACCES: 'accessDenied',
  EPERM: 'accessDenied',
  ABORT_ERR: 'cancelled',
};

/** Rethrows an error of `node:fs` as a `StorageError`. */
export function throwStorageError(error: unknown): never {
  if (error instanceof StorageError) throw error;
  const { code = '', message } = error as NodeJS.ErrnoException;
  throw new StorageError(STORAGE_CODES_BY_SYSTEM_CODE[code] ?? 'inputOutput', message, { cause: error });
}
