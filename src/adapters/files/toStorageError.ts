import { StorageError, type StorageErrorCode } from '../../domain/files/storageError';

/**
 * Our modules report "<domain> <code>:" on iOS and exception classes with errno names on Android.
 * expo-file-system reports only Foundation's description on iOS, which is English as the app is.
 * The first match applies, because Android wraps every errno of `open` in `FileNotFoundException`.
 */
const MESSAGE_PATTERNS: [StorageErrorCode, RegExp[]][] = [
  [
    'diskFull',
    [
      /NSCocoaErrorDomain 640:|NSPOSIXErrorDomain 28:|AVFoundationErrorDomain -11807:/,
      /\bENOSPC\b|No space left on device|isn.t enough space/,
    ],
  ],
  [
    'sourceUnavailable',
    [
      /NSPOSIXErrorDomain (5|6|19|57|60):|NSCocoaErrorDomain 435[35]:|NSURLErrorDomain|NSFileProviderErrorDomain/,
      /\b(EIO|ENXIO|ENODEV|ENOTCONN)\b|No root for|TimeoutException/,
    ],
  ],
  [
    'accessDenied',
    [
      /NSCocoaErrorDomain (257|513):|NSPOSIXErrorDomain (1|13):/,
      /\b(EACCES|EPERM|SecurityException)\b|don.t have permission/,
    ],
  ],
  [
    'notFound',
    [
      /NSCocoaErrorDomain (4|260):|NSPOSIXErrorDomain 2:/,
      /\b(ENOENT|FileNotFoundException|NoSuchFileException)\b|does(n.t| not) exist|no such file/,
    ],
  ],
];

/** Classifies an error of a native module. After `signal` is aborted, every error means `cancelled`. */
export function toStorageError(error: unknown, signal?: AbortSignal): StorageError {
  if (error instanceof StorageError) return error;
  const message = error instanceof Error ? error.message : String(error);
  const match = MESSAGE_PATTERNS.find(([, patterns]) => patterns.some((pattern) => pattern.test(message)));
  const code = signal?.aborted ? 'cancelled' : (match?.[0] ?? 'inputOutput');
  return new StorageError(code, message, { cause: error });
}

export async function runFileOperation<Value>(
  operation: () => Value | Promise<Value>,
  signal?: AbortSignal,
): Promise<Value> {
  try {
    return await operation();
  } catch (error) {
    throw toStorageError(error, signal);
  }
}
