import { createFakeNativeEvents } from '../../../test/fakeNativeEvents';
import { createNativeExternalStorage } from './nativeExternalStorage';

function createFixture(functions) {
  const nativeModule = { ...createFakeNativeEvents(), cancelCopy: jest.fn(), ...functions };
  return { nativeModule, storage: createNativeExternalStorage(nativeModule) };
}

test('returns null when the picker is dismissed', async () => {
  const { storage } = createFixture({ pickDirectory: async () => null });

  expect(await storage.pickDirectory()).toBeNull();
});

test('opens one picker at a time, also after a failure', async () => {
  const pickDirectory = jest.fn().mockRejectedValueOnce(new Error('no activity')).mockResolvedValue(null);
  const { storage } = createFixture({ pickDirectory });

  const results = await Promise.allSettled([storage.pickDirectory(), storage.pickDirectory()]);
  expect(results).toMatchObject([{ status: 'rejected' }, { value: null }]);
  expect(pickDirectory).toHaveBeenCalledTimes(1);

  await storage.pickDirectory();
  expect(pickDirectory).toHaveBeenCalledTimes(2);
});

test.each([
  ['java.lang.IllegalArgumentException: Failed to determine if a is child of b', 'sourceUnavailable'],
  ['NSCocoaErrorDomain 4: The file doesn’t exist.', 'sourceUnavailable'],
  ['java.lang.SecurityException: Permission Denial', 'accessDenied'],
])('reports the bookmark error "%s" as %s', async (message, code) => {
  const { storage } = createFixture({ resolveDirectory: () => Promise.reject(new Error(message)) });

  await expect(storage.resolveDirectory('bookmark')).rejects.toMatchObject({ code });
});

test('reports only the progress of its own copy', async () => {
  const { nativeModule, storage } = createFixture({
    async copyFile(copyId) {
      nativeModule.emitEvent('onCopyProgress', { copyId: copyId + 1, transferredBytes: 5 });
      nativeModule.emitEvent('onCopyProgress', { copyId, transferredBytes: 9 });
    },
  });
  const onProgress = jest.fn();

  await storage.copyFile('content://a', 'file:///b', { signal: new AbortController().signal, onProgress });

  expect(onProgress.mock.calls).toEqual([[9]]);
  expect(nativeModule.countListeners()).toBe(0);
});

test('cancels the native copy when the signal is aborted', async () => {
  let rejectCopy;
  const { nativeModule, storage } = createFixture({
    copyFile: () => new Promise((_resolve, reject) => (rejectCopy = reject)),
    cancelCopy: jest.fn(() => rejectCopy(new Error('android.os.OperationCanceledException'))),
  });
  const controller = new AbortController();

  const copying = storage.copyFile('content://a', 'file:///b', {
    signal: controller.signal,
    onProgress: jest.fn(),
  });
  controller.abort();

  await expect(copying).rejects.toMatchObject({ code: 'cancelled' });
  expect(nativeModule.cancelCopy).toHaveBeenCalledWith(1);
});

test('starts no copy when the signal is already aborted', async () => {
  const { nativeModule, storage } = createFixture({ copyFile: jest.fn() });

  const copying = storage.copyFile('content://a', 'file:///b', {
    signal: AbortSignal.abort(),
    onProgress: jest.fn(),
  });

  await expect(copying).rejects.toMatchObject({ code: 'cancelled' });
  expect(nativeModule.copyFile).not.toHaveBeenCalled();
});
