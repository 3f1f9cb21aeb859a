import { sendHubRequest } from '../../src/adapters/hub/sendHubRequest';
import { StorageError } from '../../src/domain/files/storageError';
import { throwIfCancelled } from '../../src/domain/files/transfer';
import { createStatusError } from '../../src/domain/hub/hubHttp';
import type { ContainerFiles } from '../../src/services/containerFiles';
import type { HubNetwork } from '../../src/services/hubNetwork';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];
/** A write is a request in the preview, so chunks are collected first. */
const WRITE_BUFFER_BYTES = 2 << 20;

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
  const buffer = new Uint8Array(WRITE_BUFFER_BYTES);
  let writtenBytes = 0;
  let bufferedBytes = 0;

  async function writeBytes(bytes: Uint8Array): Promise<void> {
    await sink.writeBytes(writtenBytes, bytes);
    writtenBytes += bytes.length;
  }

  try {
    for await (const chunk of body) {
      if (bufferedBytes + chunk.length <= buffer.length) {
        buffer.set(chunk, bufferedBytes);
        bufferedBytes += chunk.length;
      } else {
        await writeBytes(buffer.subarray(0, bufferedBytes));
        await writeBytes(chunk);
        bufferedBytes = 0;
      }
      onProgress(writtenBytes + bufferedBytes);
    }
    await writeBytes(buffer.subarray(0, bufferedBytes));
  } finally {
    await sink.close();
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
