import { toStorageError } from './toStorageError';

test.each([
  ['NSCocoaErrorDomain 640: The file couldn’t be saved.', 'diskFull'],
  ['AVFoundationErrorDomain -11807: Disk Full', 'diskFull'],
  ['The file couldn’t be saved because there isn’t enough space.', 'diskFull'],
  ['java.io.FileNotFoundException: a.mp4: open failed: ENOSPC (No space left on device)', 'diskFull'],
  ['NSCocoaErrorDomain 256: Unreadable; NSPOSIXErrorDomain 6: Device not configured', 'sourceUnavailable'],
  ['NSCocoaErrorDomain 256: Unreadable; NSURLErrorDomain -1009: Offline', 'sourceUnavailable'],
  ['java.io.IOException: read failed: EIO (I/O error)', 'sourceUnavailable'],
  ['NSCocoaErrorDomain 257: The file couldn’t be opened.', 'accessDenied'],
  ['java.lang.SecurityException: Permission Denial', 'accessDenied'],
  ['java.io.FileNotFoundException: a.mp4: open failed: EACCES (Permission denied)', 'accessDenied'],
  ['NSCocoaErrorDomain 260: The file couldn’t be opened.', 'notFound'],
  ['java.io.FileNotFoundException: Missing file', 'notFound'],
  ['NSPOSIXErrorDomain 22: Invalid argument', 'inputOutput'],
])('classifies "%s" as %s', (message, expectedCode) => {
  expect(toStorageError(new Error(message))).toMatchObject({ code: expectedCode, message });
});

test('classifies any error as cancelled after the signal is aborted', () => {
  expect(toStorageError(new Error('EIO'), AbortSignal.abort()).code).toBe('cancelled');
});
