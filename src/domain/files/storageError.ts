export type StorageErrorCode =
  'diskFull' | 'sourceUnavailable' | 'accessDenied' | 'notFound' | 'cancelled' | 'inputOutput';

/** The only error type that file services reject with. Screens choose their text by `code`. */
export class StorageError extends Error {
  override readonly name = 'StorageError';

  constructor(
    readonly code: StorageErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function hasStorageErrorCode(error: unknown, code: StorageErrorCode): boolean {
  return error instanceof StorageError && error.code === code;
}
