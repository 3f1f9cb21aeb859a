import type { TransferOptions } from '../../domain/files/fileLocation';
import { hasStorageErrorCode, StorageError } from '../../domain/files/storageError';
import { runWithChildController, throwIfCancelled } from '../../domain/files/transfer';
import { createAuthorizationHeaders, createStatusError } from '../../domain/hub/hubHttp';
import { HUB_PROTOCOLS, MAX_LISTING_BYTES } from '../../domain/hub/hubProtocols';
import type { HubRequest, HubResponse } from '../../services/hubNetwork';
import { getServices } from '../../services/services';
import { hubRecords, readHubCredentials, type SavedHub } from '../hub/savedHubs';
import type { StoreAccess } from '../storeAccess';
import type { FootageSource, ListingVisitor } from './footageSource';

export const HUB_REQUEST_TIMEOUT_MS = 10_000;
/** teslausb walks its whole archive on a small computer before it answers. */
export const HUB_LISTING_TIMEOUT_MS = 90_000;
export const DOWNLOAD_STALL_TIMEOUT_MS = 20_000;
const DOWNLOAD_RETRY_DELAYS_MS = [250, 1_000];
/** The listing is already in memory, so nothing else would let the screen update during a scan. */
const ENTRIES_PER_STEP = 100;

function waitForTimeout(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** A `filePath` is the file's percent-encoded URL path. */
export function createHubSource({ get, set }: StoreAccess, rootId: string): FootageSource {
  const { clock, hubNetwork } = getServices(get);
  const { signal: unabortableSignal } = new AbortController();

  function getHub(): SavedHub {
    const hub = get(hubRecords.getRecordAtom(rootId));
    if (!hub) throw new StorageError('sourceUnavailable', `rootId ${rootId} has no record`);
    return hub;
  }

  function recordContact(): void {
    set(hubRecords.saveRecordsAtom, [{ ...getHub(), lastSeenAt: clock.getEpochMs() }]);
  }

  async function createRequest(urlPath: string): Promise<HubRequest> {
    const headers = createAuthorizationHeaders(await readHubCredentials(get, rootId));
    return { url: `${getHub().url}/${urlPath}`, headers };
  }

  async function sendHead(urlPath: string): Promise<HubResponse & { url: string }> {
    const request = await createRequest(urlPath);
    const limits = { timeoutMs: HUB_REQUEST_TIMEOUT_MS, maxBodyBytes: 0 };
    return {
      ...(await hubNetwork.sendRequest({ ...request, ...limits, method: 'HEAD' }, unabortableSignal)),
      url: request.url,
    };
  }

  async function connect(): Promise<void> {
    const { status, url } = await sendHead(HUB_PROTOCOLS[getHub().protocol].identityPath);
    const statusError = createStatusError(status, url);
    if (statusError.code === 'accessDenied') throw statusError;
    recordContact();
  }

  async function listDirectories(visitor: ListingVisitor, signal: AbortSignal): Promise<void> {
    // An absent hub fails here in seconds, not after the listing's timeout.
    await connect();
    const { listingPath, parseListing } = HUB_PROTOCOLS[getHub().protocol];
    const request = await createRequest(listingPath);
    const limits = { timeoutMs: HUB_LISTING_TIMEOUT_MS, maxBodyBytes: MAX_LISTING_BYTES };
    const { status, text } = await hubNetwork.sendRequest({ ...request, ...limits, method: 'GET' }, signal);
    if (status !== 200) throw createStatusError(status, request.url);
    for (const [index, parseEntry] of parseListing(text).entries()) {
      if (index % ENTRIES_PER_STEP === ENTRIES_PER_STEP - 1) await waitForTimeout(0);
      throwIfCancelled(signal);
      const directory = parseEntry();
      if (directory) await visitor.onDirectory(directory);
      else visitor.onUnreadableDirectory();
    }
  }

  async function getFileSize(filePath: string): Promise<number | null> {
    const { status, contentLength, url } = await sendHead(filePath);
    if (status === 404) return null;
    if (status !== 200) throw createStatusError(status, url);
    if (contentLength === null)
      throw new StorageError('inputOutput', `url ${url} returned no Content-Length`);
    return contentLength;
  }

  function downloadUntilStall(
    request: HubRequest,
    destinationPath: string,
    options: TransferOptions,
  ): Promise<void> {
    return runWithChildController(options.signal, async (controller) => {
      const startTimeout = (): ReturnType<typeof setTimeout> =>
        setTimeout(() => controller.abort(), DOWNLOAD_STALL_TIMEOUT_MS);
      let timeout = startTimeout();
      const onProgress = (transferredBytes: number): void => {
        clearTimeout(timeout);
        timeout = startTimeout();
        options.onProgress(transferredBytes);
      };
      try {
        await hubNetwork.downloadFile(request, destinationPath, { signal: controller.signal, onProgress });
      } catch (error) {
        if (!controller.signal.aborted || options.signal.aborted) throw error;
        throw new StorageError(
          'sourceUnavailable',
          `url ${request.url} sent nothing for ${DOWNLOAD_STALL_TIMEOUT_MS} ms`,
        );
      } finally {
        clearTimeout(timeout);
      }
    });
  }

  /** The platforms cannot resume a download after a dropped connection, so the file starts again. */
  async function copyFile(
    filePath: string,
    destinationPath: string,
    options: TransferOptions,
  ): Promise<void> {
    const request = await createRequest(filePath);
    for (const delayMs of DOWNLOAD_RETRY_DELAYS_MS) {
      try {
        return await downloadUntilStall(request, destinationPath, options);
      } catch (error) {
        if (!hasStorageErrorCode(error, 'sourceUnavailable')) throw error;
        await waitForTimeout(delayMs);
      }
    }
    return downloadUntilStall(request, destinationPath, options);
  }

  return { rootId, kind: 'hub', connect, listDirectories, getFileSize, copyFile, getLocalUri: null };
}
