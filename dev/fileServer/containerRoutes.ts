import { open } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import type { ContainerFiles } from '../../src/services/containerFiles';
import { createNodeContainerFiles, resolveInside } from '../node/nodeContainerFiles';
import { throwStorageError } from '../node/throwStorageError';
import type { FileServerFaults } from './startFileServer';

const REMOTE_FUNCTION_NAMES = [
  'listDirectory',
  'getFileSize',
  'createDirectory',
  'moveFile',
  'deletePath',
  'writeText',
  'computeSha256',
] as const satisfies (keyof ContainerFiles)[];

type ContainerParams = { containerId: string };

export function registerContainerRoutes(
  server: FastifyInstance,
  dataDirectory: string,
  faults: FileServerFaults,
): void {
  const getDirectory = ({ containerId }: ContainerParams): string =>
    resolveInside(dataDirectory, containerId);

  for (const functionName of REMOTE_FUNCTION_NAMES) {
    server.post<{ Params: ContainerParams; Body: [string, string] }>(
      `/containers/:containerId/${functionName}`,
      async ({ params, body }) => ({
        result: await createNodeContainerFiles(getDirectory(params))[functionName](...body),
      }),
    );
  }

  server.post<{ Params: ContainerParams }>('/containers/:containerId/getCapacity', async ({ params }) => ({
    result: faults.capacity ?? (await createNodeContainerFiles(getDirectory(params)).getCapacity()),
  }));

  server.post<{ Params: ContainerParams; Querystring: { path: string; offset: string }; Body: Buffer }>(
    '/containers/:containerId/writeBytes',
    async ({ params, query, body }) => {
      await faults.beforeWrite?.(query.path);
      const fileHandle = await open(resolveInside(getDirectory(params), query.path), 'r+').catch(
        throwStorageError,
      );
      try {
        await fileHandle.write(body, 0, body.length, Number(query.offset)).catch(throwStorageError);
      } finally {
        await fileHandle.close();
      }
      return {};
    },
  );
}
