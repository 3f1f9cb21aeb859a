import { randomUUID } from 'node:crypto';
import { pathToFileURL } from 'node:url';
import cors from '@fastify/cors';
import Fastify from 'fastify';
import type { StorageCapacity } from '../../src/services/containerFiles';
import { registerContainerRoutes } from './containerRoutes';
import { registerExternalRoutes } from './externalRoutes';
import { createFileUris } from './fileUris';
import { registerReadRoutes } from './readRoutes';
import { serializeError } from './serializeError';

/** Tests assign these at any time. A hook can delay an operation, or fail it with a `StorageError`. */
export type FileServerFaults = {
  capacity?: StorageCapacity;
  beforeList?: (directoryPath: string) => void | Promise<void>;
  beforeCopy?: (sourcePath: string) => void | Promise<void>;
  beforeWrite?: (containerPath: string) => void | Promise<void>;
};

export type FileServer = {
  url: string;
  dataDirectoryUri: string;
  faults: FileServerFaults;
  close(): Promise<void>;
};

const MAX_BODY_BYTES = 256 << 20;

/**
 * Gives the browser preview a file system. It reads footage anywhere on the computer and writes only
 * inside `dataDirectory`, which holds one container per browser profile. The random first segment of
 * `url` keeps other web pages out.
 */
export async function startFileServer(dataDirectory: string): Promise<FileServer> {
  const prefix = `/${randomUUID()}`;
  const server = Fastify({ bodyLimit: MAX_BODY_BYTES, forceCloseConnections: true });
  const getUrl = (): string => server.listeningOrigin + prefix;
  const fileUris = createFileUris(getUrl, dataDirectory);
  const faults: FileServerFaults = {};

  await server.register(cors, { maxAge: 3600, exposedHeaders: ['content-range'] });
  server.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  server.setErrorHandler((error, _request, reply) =>
    reply.code(400).type('application/json').send(serializeError(error)),
  );
  await server.register(
    async (scope) => {
      registerReadRoutes(scope, fileUris);
      registerContainerRoutes(scope, dataDirectory, faults);
      registerExternalRoutes(scope, fileUris, dataDirectory, faults);
    },
    { prefix },
  );
  await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    url: getUrl(),
    dataDirectoryUri: fileUris.toHttpUri(pathToFileURL(dataDirectory).href),
    faults,
    close: () => server.close(),
  };
}
