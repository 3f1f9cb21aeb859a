import { sendHubRequest } from '../../src/adapters/hub/sendHubRequest';
import { StorageError } from '../../src/domain/files/storageError';
import { throwIfCancelled } from '../../src/domain/files/transfer';
import { createStatusError } from '../../src/domain/hub/hubHttp';
import type { ContainerFiles } from '../../src/services/containerFiles';
import type { HubNetwork } from '../../src/services/hubNetwork';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];
/** A write is a request in the preview, so chunks are collected first. */
const WRITE_BATCH_BYTES = 1 << 20;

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
  let batch: Uint8Array[] = [];
  let batchOffset = 0;
  let receivedBytes = 0;
  let pendingWrite = Promise.resolve();

  /** One write runs while the next batch arrives. */
  async function startWrite(): Promise<void> {
    const bytes = new Uint8Array(receivedBytes - batchOffset);
    let chunkOffset = 0;
    for (const chunk of batch) {
      bytes.set(chunk, chunkOffset);
      chunkOffset += chunk.length;
    }
    await pendingWrite;
    pendingWrite = sink.writeBytes(batchOffset, bytes);
    // The failure surfaces at the next `await pendingWrite`.
    pendingWrite.catch(() => undefined);
    batch = [];
    batchOffset = receivedBytes;
  }

  try {
    for await (const chunk of body) {
      batch.push(chunk);
      receivedBytes += chunk.length;
      onProgress(receivedBytes);
      if (receivedBytes - batchOffset >= WRITE_BATCH_BYTES) await startWrite();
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
