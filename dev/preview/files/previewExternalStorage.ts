import { StorageError } from '../../../src/domain/files/storageError';
import type { ExternalStorage } from '../../../src/services/externalStorage';
import type { SerializedError } from '../../fileServer/serializeError';
import type { PreviewConfig } from '../previewConfig';
import { showDirectoryDialog } from './directoryDialog';
import { callFileServer, postToFileServer, throwTransportError } from './fileServerClient';

type CopyMessage = { transferredBytes: number } | { error: SerializedError };

async function* readCopyMessages(response: Response): AsyncGenerator<CopyMessage> {
  const reader = (response.body as ReadableStream<BufferSource>)
    .pipeThrough(new TextDecoderStream())
    .getReader();
  let incompleteLine = '';
  for (;;) {
    const { done, value } = await reader.read().catch(throwTransportError);
    if (done) return;
    const lines = (incompleteLine + value).split('\n');
    incompleteLine = lines.pop() ?? '';
    yield* lines.map((line) => JSON.parse(line) as CopyMessage);
  }
}

export function createPreviewExternalStorage(config: PreviewConfig): ExternalStorage {
  const { fileServerUrl } = config;

  const storage: ExternalStorage = {
    pickDirectory: () => showDirectoryDialog(storage, config),
    resolveDirectory: (bookmark) => callFileServer(`${fileServerUrl}/resolveDirectory`, bookmark),
    listDirectory: (directoryUri) => callFileServer(`${fileServerUrl}/listDirectory`, directoryUri),
    async copyFile(sourceUri, destinationUri, { signal, onProgress }) {
      const response = await postToFileServer(
        `${fileServerUrl}/copyFile`,
        [sourceUri, destinationUri],
        signal,
      );
      for await (const message of readCopyMessages(response)) {
        if ('error' in message) throw new StorageError(message.error.code, message.error.message);
        onProgress(message.transferredBytes);
      }
    },
  };
  return storage;
}
