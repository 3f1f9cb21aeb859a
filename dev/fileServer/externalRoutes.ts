import { PassThrough } from 'node:stream';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FastifyInstance } from 'fastify';
import { resolveInside } from '../node/nodeContainerFiles';
import { createNodeExternalStorage } from '../node/nodeExternalStorage';
import type { FileUris } from './fileUris';
import { serializeError } from './serializeError';
import type { FileServerFaults } from './startFileServer';

export function registerExternalRoutes(
  server: FastifyInstance,
  fileUris: FileUris,
  dataDirectory: string,
  faults: FileServerFaults,
): void {
  const storage = createNodeExternalStorage(() => null);

  server.post<{ Body: [bookmark: string] }>('/resolveDirectory', async ({ body: [bookmark] }) => {
    const directory = await storage.resolveDirectory(bookmark);
    return { result: { ...directory, uri: fileUris.toHttpUri(directory.uri) } };
  });

  server.post<{ Body: [directoryUri: string] }>('/listDirectory', async ({ body: [directoryUri] }) => {
    const fileUri = fileUris.toFileUri(directoryUri);
    await faults.beforeList?.(fileURLToPath(fileUri));
    const entries = await storage.listDirectory(fileUri);
    return { result: entries.map((entry) => ({ ...entry, uri: fileUris.toHttpUri(entry.uri) })) };
  });

  // The response has one JSON line per progress report, and a last line with `error` if the copy fails.
  server.post<{ Body: [sourceUri: string, destinationUri: string] }>('/copyFile', ({ body }, reply) => {
    const sourcePath = fileUris.toReadablePath(body[0]);
    const destinationPath = resolveInside(dataDirectory, fileURLToPath(fileUris.toFileUri(body[1])));
    const lines = new PassThrough();
    const writeLine = (message: object): void => void lines.write(`${JSON.stringify(message)}\n`);
    const abortController = new AbortController();
    reply.raw.on('close', () => abortController.abort());

    async function copyFile(): Promise<void> {
      await faults.beforeCopy?.(sourcePath);
      abortController.signal.throwIfAborted();
      await storage.copyFile(pathToFileURL(sourcePath).href, pathToFileURL(destinationPath).href, {
        signal: abortController.signal,
        onProgress: (transferredBytes) => writeLine({ transferredBytes }),
      });
    }

    void copyFile()
      .catch((error: unknown) => writeLine({ error: serializeError(error) }))
      .finally(() => lines.end());
    return lines;
  });
}
