import { sendHubRequest } from '../../src/adapters/hub/sendHubRequest';
import { StorageError } from '../../src/domain/files/storageError';
import { throwIfCancelled } from '../../src/domain/files/transfer';
import { createStatusError } from '../../src/domain/hub/hubHttp';
import type { ContainerFiles } from '../../src/services/containerFiles';
import type { HubNetwork } from '../../src/services/hubNetwork';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];
/** A write is a request in the preview, so chunks are collected first. */
const WRITE_BUFFER_BYTES = 1 << 20;

function assertLoopback(url: string): void {
  if (!LOOPBACK_HOSTNAMES.includes(new URL(url).hostname)) {
    throw new StorageError('sourceUnavailable', `url ${url} is not on loopback`);
  }
}

async function writeBody(
  files: ContainerFiles,
  body: ReadableStream<Uint8Array>,
  destinationPath: string,
  onProgress: (transferredBytes: number) => void,
): Promise<void> {
  const sink = await files.openByteSink(destinationPath);
  // One buffer fills while the other is written.
  let [fillingBuffer, writingBuffer] = [
    new Uint8Array(WRITE_BUFFER_BYTES),
    new Uint8Array(WRITE_BUFFER_BYTES),
  ];
  let filledBytes = 0;
  let writtenBytes = 0;
  let pendingWrite = Promise.resolve();

  async function startWrite(): Promise<void> {
    await pendingWrite;
    [fillingBuffer, writingBuffer] = [writingBuffer, fillingBuffer];
    pendingWrite = sink.writeBytes(writtenBytes, writingBuffer.subarray(0, filledBytes));
    // The failure surfaces at the next `await pendingWrite`.
    pendingWrite.catch(() => undefined);
    writtenBytes += filledBytes;
    filledBytes = 0;
  }

  try {
    for await (let chunk of body) {
      while (chunk.length > 0) {
        const fittingBytes = chunk.subarray(0, WRITE_BUFFER_BYTES - filledBytes);
        fillingBuffer.set(fittingBytes, filledBytes);
        filledBytes += fittingBytes.length;
        chunk = chunk.subarray(fittingBytes.length);
        if (filledBytes === WRITE_BUFFER_BYTES) await startWrite();
      }
      onProgress(writtenBytes + filledBytes);
    }
    await startWrite();
  } finally {
    await pendingWrite.finally(() => sink.close());
  }
}

/** The network of the preview, tests and benchmarks. Discovery finds `hubUrls`, and only loopback is reachable. */
export function createLoopbackHubNetwork(
  files: ContainerFiles,
  hubUrls: readonly string[] = [],
  isPermitted = true,
): HubNetwork {
  return {
    requestPermission: async () => isPermitted,
    async discoverCandidates(onCandidate) {
      for (const url of hubUrls) onCandidate({ url, name: 'Dashcam hub' });
    },
    async sendRequest(request, signal) {
      assertLoopback(request.url);
      return sendHubRequest(request, signal);
    },
    async downloadFile({ url, headers }, destinationPath, { signal, onProgress }) {
      assertLoopback(url);
      try {
        const response = await fetch(url, { headers, signal, redirect: 'manual', cache: 'no-store' });
        if (response.status !== 200 || !response.body) throw createStatusError(response.status, url);
        await writeBody(files, response.body, destinationPath, onProgress);
      } catch (error) {
        throwIfCancelled(signal);
        if (error instanceof StorageError) throw error;
        throw new StorageError('sourceUnavailable', `GET ${url} failed`, { cause: error });
      }
    },
  };
}
