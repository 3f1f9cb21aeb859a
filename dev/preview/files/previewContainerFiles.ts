import type { ByteSource } from '../../../src/domain/files/byteSource';
import type { ContainerFiles } from '../../../src/services/containerFiles';
import type { PreviewConfig } from '../previewConfig';
import { callFileServer, postToFileServer } from './fileServerClient';

const UPLOAD_CHUNK_BYTES = 16 << 20;

export async function writeBlob(files: ContainerFiles, path: string, blob: Blob): Promise<void> {
  const sink = await files.openByteSink(path);
  for (let offset = 0; offset < blob.size; offset += UPLOAD_CHUNK_BYTES) {
    await sink.writeBytes(offset, await blob.slice(offset, offset + UPLOAD_CHUNK_BYTES).bytes());
  }
  await sink.close();
}

async function openRemoteByteSource(fileServerUrl: string, uri: string): Promise<ByteSource> {
  const sizeBytes = await callFileServer<number>(`${fileServerUrl}/getSizeBytes`, uri);
  return {
    sizeBytes,
    async readRanges(ranges) {
      const response = await postToFileServer(`${fileServerUrl}/readRanges`, [uri, ranges]);
      const concatenatedBytes = await response.bytes();
      let endIndex = 0;
      return ranges.map(({ offset, length }) => {
        const startIndex = endIndex;
        endIndex += Math.max(0, Math.min(length, sizeBytes - offset));
        return concatenatedBytes.slice(startIndex, endIndex);
      });
    },
    close: async () => undefined,
  };
}

export function createPreviewContainerFiles(config: PreviewConfig, containerId: string): ContainerFiles {
  const containerUrl = `${config.fileServerUrl}/containers/${containerId}`;

  const files: ContainerFiles = {
    getUri: (path) =>
      `${config.dataDirectoryUri}/${containerId}/${path.split('/').map(encodeURIComponent).join('/')}`,
    listDirectory: (path) => callFileServer(`${containerUrl}/listDirectory`, path),
    getFileSize: (path) => callFileServer(`${containerUrl}/getFileSize`, path),
    createDirectory: (path) => callFileServer(`${containerUrl}/createDirectory`, path),
    moveFile: (sourcePath, destinationPath) =>
      callFileServer(`${containerUrl}/moveFile`, sourcePath, destinationPath),
    async adoptFile(temporaryUri, destinationPath) {
      await writeBlob(files, destinationPath, await (await fetch(temporaryUri)).blob());
      URL.revokeObjectURL(temporaryUri);
    },
    deletePath: (path) => callFileServer(`${containerUrl}/deletePath`, path),
    writeText: (path, text) => callFileServer(`${containerUrl}/writeText`, path, text),
    async openByteSink(path) {
      await files.writeText(path, '');
      return {
        async writeBytes(offset, bytes) {
          const query = new URLSearchParams({ path, offset: String(offset) });
          await postToFileServer(`${containerUrl}/writeBytes?${query}`, bytes);
        },
        close: async () => undefined,
      };
    },
    openByteSource: (uri) => openRemoteByteSource(config.fileServerUrl, uri),
    computeSha256: (path) => callFileServer(`${containerUrl}/computeSha256`, path),
    getCapacity: () => callFileServer(`${containerUrl}/getCapacity`),
  };
  return files;
}
