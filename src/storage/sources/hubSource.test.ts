import { createLibraryServices, launchLibrary } from '../../../test/support/libraryFixture';
import { StorageError } from '../../domain/files/storageError';
import { createSilentTransfer } from '../../domain/files/transfer';
import type { HubNetwork } from '../../services/hubNetwork';
import { hubRecords } from '../hub/savedHubs';
import { createHubSource, DOWNLOAD_STALL_TIMEOUT_MS } from './hubSource';

afterEach(() => jest.useRealTimers());

test('gives up on a download that stalls three times', async () => {
  const downloadFile = jest.fn(
    (_request, _destinationPath, { signal }) =>
      new Promise<void>((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new StorageError('cancelled', 'aborted'))),
      ),
  );
  const store = await launchLibrary(
    createLibraryServices({ hubNetwork: { downloadFile } as unknown as HubNetwork }),
  );
  store.set(hubRecords.saveRecordsAtom, [
    { id: 'hub-1', name: 'Hub', url: 'http://127.0.0.1', protocol: 'events', lastSeenAt: 0 },
  ]);
  jest.useFakeTimers();

  const failure = createHubSource(store, 'hub-1')
    .copyFile('clip.mp4', 'clip.mp4', createSilentTransfer())
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(DOWNLOAD_STALL_TIMEOUT_MS * 4);

  expect([(await failure).code, downloadFile.mock.calls.length]).toEqual(['sourceUnavailable', 3]);
});
