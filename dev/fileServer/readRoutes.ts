import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import type { ByteRange } from '../../src/domain/files/byteSource';
import { openNodeByteSource } from '../node/nodeFiles';
import { throwStorageError } from '../node/throwStorageError';
import type { FileUris } from './fileUris';

// Chromium opens six connections per host. Short responses keep six players from occupying all of them.
const MAX_OPEN_ENDED_RANGE_BYTES = 1 << 20;

const CONTENT_TYPES: Record<string, string> = {
  '.mp4': 'video/mp4',
  '.mov': 'video/mp4',
  '.png': 'image/png',
  '.jpg': 'image/jpeg',
};

export function registerReadRoutes(server: FastifyInstance, fileUris: FileUris): void {
  server.get('/files/*', async (request, reply) => {
    const filePath = fileUris.toReadablePath(request.url);
    const { size: sizeBytes } = await stat(filePath).catch(throwStorageError);
    reply.type(CONTENT_TYPES[path.extname(filePath).toLowerCase()] ?? 'application/octet-stream');
    reply.headers({ 'accept-ranges': 'bytes', 'cache-control': 'no-store' });

    const [, startText, endText] = /^bytes=(\d+)-(\d*)$/.exec(request.headers.range ?? '') ?? [];
    if (startText === undefined)
      return reply.header('content-length', sizeBytes).send(createReadStream(filePath));
    const start = Number(startText);
    if (start >= sizeBytes) return reply.code(416).send();
    const end = Math.min(endText ? Number(endText) : start + MAX_OPEN_ENDED_RANGE_BYTES - 1, sizeBytes - 1);
    reply.headers({
      'content-range': `bytes ${start}-${end}/${sizeBytes}`,
      'content-length': end - start + 1,
    });
    return reply.code(206).send(createReadStream(filePath, { start, end }));
  });

  server.post<{ Body: [uri: string] }>('/getSizeBytes', async ({ body: [uri] }) => {
    const { size } = await stat(fileUris.toReadablePath(uri)).catch(throwStorageError);
    return { result: size };
  });

  server.post<{ Body: [uri: string, ranges: ByteRange[]] }>(
    '/readRanges',
    async ({ body: [uri, ranges] }) => {
      const source = await openNodeByteSource(fileUris.toReadablePath(uri));
      try {
        return Buffer.concat(await source.readRanges(ranges));
      } finally {
        await source.close();
      }
    },
  );
}
